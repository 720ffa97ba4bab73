import { meanBy, sumBy } from 'es-toolkit';

/** One row of the realism table. */
export interface Measure<Subject> {
  name: string;
  min: number;
  max: number;
  compute: (subject: Subject) => number;
}

/** The exponent of the power law that fits the positive pairs best, by least squares on logarithms. */
export function fitExponent(pairs: (readonly [x: number, y: number])[]): number {
  const points = pairs.map(([x, y]) => ({ x: Math.log(x), y: Math.log(y) }));
  const meanX = meanBy(points, ({ x }) => x);
  return sumBy(points, ({ x, y }) => (x - meanX) * y) / sumBy(points, ({ x }) => (x - meanX) ** 2);
}
