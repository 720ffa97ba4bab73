import { minBy } from 'es-toolkit';

import type { Point } from '@model/geometry';

import { getDistanceToBox } from './labels/boxes';
import type { LabelLayout, PlacedLabel, PlacedSymbol } from './labels/types';

export type MapHit =
  { part: 'symbol'; ref: PlacedSymbol['ref'] } | { part: 'label'; ref: PlacedLabel['ref'] };

/** In screen points. Both reaches make a target of about 44 points. */
const SYMBOL_REACH = 22;
const LABEL_REACH = 14;
/** A label begins right beside its symbol, and gives way to it within this radius. */
const SYMBOL_PRIORITY_RADIUS = 14;

function findNearest<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): { item: Item; distance: number } | undefined {
  const item = minBy(items, getDistance);
  if (item === undefined) return undefined;
  const distance = getDistance(item);
  return distance <= maxDistance ? { item, distance } : undefined;
}

/** The symbol or label that a finger at `point` means, on a map shown at `scale`. */
export function findHit(layout: LabelLayout, point: Point, scale: number): MapHit | undefined {
  const symbol = findNearest(
    layout.symbols,
    ({ x, y }) => Math.hypot(x - point[0], y - point[1]) * scale,
    SYMBOL_REACH,
  );
  const label = findNearest(
    layout.labels,
    ({ boxes }) => Math.min(...boxes.map((box) => getDistanceToBox(point, box))) * scale,
    LABEL_REACH,
  );
  const isOnLabel = label?.distance === 0;
  if (symbol && (!isOnLabel || symbol.distance <= SYMBOL_PRIORITY_RADIUS)) {
    return { part: 'symbol', ref: symbol.item.ref };
  }
  return label && { part: 'label', ref: label.item.ref };
}
