import type { Point } from '@model/geometry';
import type { Road } from '@model/politics';

/** Above twice any grid width, so that x and y of a segment do not overlap in its key. */
const KEY_STRIDE = 0x10000;

/** From the segment's midpoint and slope, which are the same in both directions. */
function getSegmentKey(from: Point, to: Point): number {
  const angle = Math.atan((to[1] - from[1]) / (to[0] - from[0]));
  return (from[1] + to[1]) * KEY_STRIDE + (from[0] + to[0]) + (from[0] === to[0] ? Math.PI : angle);
}

/** The runs of `points` whose segments are not in `usedKeys`, which gains them. */
function takeUnusedStretches(points: readonly Point[], usedKeys: Set<number>): Point[][] {
  const stretches: Point[][] = [];
  let start = 0;
  for (let index = 1; index < points.length; index++) {
    const key = getSegmentKey(points[index - 1], points[index]);
    if (usedKeys.has(key)) {
      if (index - start > 1) stretches.push(points.slice(start, index));
      start = index;
    }
    usedKeys.add(key);
  }
  if (points.length - start > 1) stretches.push(points.slice(start));
  return stretches;
}

/** The road network with every segment once, so that dashes do not fill in where roads overlap. */
export function getRoadStretches(roads: readonly Road[]): Record<Road['rank'], Point[][]> {
  const usedKeys = new Set<number>();
  const takeStretches = (rank: Road['rank']): Point[][] =>
    roads
      .filter((road) => road.rank === rank)
      .flatMap((road) => takeUnusedStretches(road.points, usedKeys));
  const major = takeStretches('major');
  return { major, minor: takeStretches('minor') };
}
