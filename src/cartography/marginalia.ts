import { memoize, minBy, range, sumBy } from 'es-toolkit';

import type { GridSize, Point, Rect } from '@model/geometry';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { convertRectToBox, doBoxesOverlap } from './labels/boxes';

/** A title, compass rose, legend or scale bar. */
interface MarginItem {
  /** The sizes that it can take, in cells, in order of preference. */
  sizes: GridSize[];
  /** Where it goes if all corners are equally open: 0 is left or top, 1 is right or bottom. */
  preferredAnchor: Point;
}

/** `sizeIndex` is the index of its size in the item's `sizes`. */
interface Position extends Rect {
  sizeIndex: number;
}

/** The corners, then the middle and the quarters of each side. */
const ANCHORS: Point[] = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
  ...[0.5, 0.25, 0.75].flatMap((share): Point[] => [
    [share, 0],
    [share, 1],
    [0, share],
    [1, share],
  ]),
];
/** As a share of the grid's height. An island that is narrower than this can go unnoticed. */
const PROBE_SPACING_SHARE = 1 / 128;

function countLandProbes(map: WorldMap, rect: Rect): number {
  const spacing = Math.ceil(map.grid.height * PROBE_SPACING_SHARE);
  const columns = range(rect.x, rect.x + rect.width, spacing);
  return sumBy(range(rect.y, rect.y + rect.height, spacing), (y) =>
    sumBy(columns, (x) => Number(!isFlooded(map, { x, y }))),
  );
}

function doRectsOverlap(first: Rect, second: Rect): boolean {
  return doBoxesOverlap(convertRectToBox(first), convertRectToBox(second));
}

function listPositions(
  grid: GridSize,
  { sizes, preferredAnchor }: MarginItem,
  inset: number,
): Position[] {
  return sizes.flatMap(({ width, height }, sizeIndex) =>
    [preferredAnchor, ...ANCHORS].map((anchor) => ({
      x: inset + anchor[0] * (grid.width - 2 * inset - width),
      y: inset + anchor[1] * (grid.height - 2 * inset - height),
      width,
      height,
      sizeIndex,
    })),
  );
}

/** Gives each item, in order, the size and free position `inset` cells from the edge that hide least land. */
export function placeMarginItems(map: WorldMap, items: MarginItem[], inset: number): Position[] {
  const placed: Position[] = [];
  const getLandCount = memoize((rect: Rect) => countLandProbes(map, rect));
  for (const item of items) {
    const candidates = listPositions(map.grid, item, inset);
    const free = candidates.filter(
      (rect) =>
        rect.width <= map.grid.width - 2 * inset &&
        !placed.some((other) => doRectsOverlap(rect, other)),
    );
    const atSea = free.find((rect) => getLandCount(rect) === 0);
    placed.push(atSea ?? minBy(free, getLandCount) ?? candidates[0]);
  }
  return placed;
}
