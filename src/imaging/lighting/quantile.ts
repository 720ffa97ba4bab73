/** The value that `share` of `values` lie below. `share` is at least 0 and less than 1. */
export function getQuantile(values: ArrayLike<number>, share: number): number {
  return new Float32Array(values).sort()[Math.floor(values.length * share)];
}
