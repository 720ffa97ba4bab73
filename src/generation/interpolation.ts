/** Pairs of input and output, in ascending order of input. */
export type Curve = readonly (readonly [input: number, output: number])[];

/** Interpolates linearly between the points of `curve`, and is constant beyond its ends. */
export function evaluateCurve(curve: Curve, input: number): number {
  let previous = curve[0];
  if (input <= previous[0]) return previous[1];
  const pointCount = curve.length;
  for (let index = 1; index < pointCount; index++) {
    const next = curve[index];
    if (input <= next[0]) {
      return (
        previous[1] + ((next[1] - previous[1]) * (input - previous[0])) / (next[0] - previous[0])
      );
    }
    previous = next;
  }
  return previous[1];
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `start` may be the greater of the two. */
export function smoothStep(start: number, end: number, input: number): number {
  const share = (input - start) / (end - start);
  if (share <= 0) return 0;
  return share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** Leaves `value` as it is up to `knee`, and compresses the excess so that it stays below `limit`. */
export function limitSoftly(value: number, knee: number, limit: number): number {
  const excess = value - knee;
  return excess > 0 ? knee + excess / (1 + excess / (limit - knee)) : value;
}
