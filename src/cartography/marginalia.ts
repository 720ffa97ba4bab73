import { minBy, range, sumBy } from 'es-toolkit';

import type { GridSize, Point, Rect } from '@model/geometry';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { convertRectToBox, doBoxesOverlap } from './labels/boxes';

/** A title, compass rose, legend or scale bar. Its size is in cells. */
interface MarginItem extends GridSize {
  /** Where it goes if all corners are equally open: 0 is left or top, 1 is right or bottom. */
  preferredAnchor: Point;
}

const ANCHORS: Point[] = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
  [0.5, 0],
  [0.5, 1],
  [0, 0.5],
  [1, 0.5],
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

/** Gives each item, in order, the free position `inset` cells from the edge that hides least land. */
export function placeMarginItems(map: WorldMap, items: MarginItem[], inset: number): Rect[] {
  const placed: Rect[] = [];
  for (const { width, height, preferredAnchor } of items) {
    const candidates = [preferredAnchor, ...ANCHORS].map((anchor) => ({
      x: inset + anchor[0] * (map.grid.width - 2 * inset - width),
      y: inset + anchor[1] * (map.grid.height - 2 * inset - height),
      width,
      height,
    }));
    const free = candidates.filter((rect) => !placed.some((other) => doRectsOverlap(rect, other)));
    const atSea = free.find((rect) => countLandProbes(map, rect) === 0);
    placed.push(atSea ?? minBy(free, (rect) => countLandProbes(map, rect)) ?? candidates[0]);
  }
  return placed;
}
