import { hashCoordinates } from '@generation/random';
import { getPointDistance } from '@grid/points';
import type { Point } from '@model/geometry';

/** From this scale, in screen points per cell, natural lines get detail finer than a cell. */
export const MIN_ROUGHENED_SCALE = 5;

const MAX_STRAIGHT_CELLS = 1.3;
/** How far the middle of a segment may move: a share of its length, up to a limit in cells. */
const DISPLACEMENT = { share: 0.17, maxCells: 0.3 };
const HASH_STEPS_PER_CELL = 16;

/** The Bézier control point on the `next` side of `vertex`. The shorter segment limits its reach. */
export function getControlPoint(previous: Point | undefined, vertex: Point, next: Point): Point {
  if (!previous) return vertex;
  const lengthBefore = getPointDistance(previous, vertex);
  const lengthAfter = getPointDistance(vertex, next);
  if (lengthBefore === 0 || lengthAfter === 0) return vertex;
  const reach = Math.min(lengthAfter, 2 * lengthBefore) / 6;
  const before = reach / lengthBefore;
  const after = reach / lengthAfter;
  return [
    vertex[0] + before * (vertex[0] - previous[0]) + after * (next[0] - vertex[0]),
    vertex[1] + before * (vertex[1] - previous[1]) + after * (next[1] - vertex[1]),
  ];
}

/** The points after `from` up to `to`, in cells, bent a little in a way that never changes. */
export function roughenSegment(from: Point, to: Point): Point[] {
  const length = getPointDistance(from, to);
  if (length <= MAX_STRAIGHT_CELLS) return [to];
  const x = (from[0] + to[0]) / 2;
  const y = (from[1] + to[1]) / 2;
  const noise = 2 * hashCoordinates(0, x * HASH_STEPS_PER_CELL, y * HASH_STEPS_PER_CELL) - 1;
  const shift = noise * Math.min(DISPLACEMENT.share, DISPLACEMENT.maxCells / length);
  const middle: Point = [x - (to[1] - from[1]) * shift, y + (to[0] - from[0]) * shift];
  return roughenSegment(from, middle).concat(roughenSegment(middle, to));
}

/** Breaks up the straight segments of a line in cells. Its vertices stay. */
export function roughenLine(points: readonly Point[]): Point[] {
  return points.flatMap((point, index) =>
    index === 0 ? [point] : roughenSegment(points[index - 1], point),
  );
}

/** Joins each line that starts where the previous one ends, and keeps vertices `spacing` apart. */
export function generalizeLines(lines: readonly (readonly Point[])[], spacing: number): Point[][] {
  const chains: Point[][] = [];
  let chain: Point[] = [];
  lines.forEach((line, lineIndex) => {
    if (chain.length === 0) chain.push(line[0]);
    for (let index = 1; index < line.length; index++) {
      if (getPointDistance(chain[chain.length - 1], line[index]) >= spacing)
        chain.push(line[index]);
    }
    const end = line[line.length - 1];
    if (lineIndex + 1 < lines.length && getPointDistance(end, lines[lineIndex + 1][0]) === 0)
      return;
    chains.push(chain[chain.length - 1] === end ? chain : [...chain, end]);
    chain = [];
  });
  return chains;
}
