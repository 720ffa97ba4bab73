import Flatbush from 'flatbush';

import type { Position } from '../types';

/** Makes a search for the nearest of `items` that `isEligible` accepts. */
export function createNearestFinder<Item extends Position>(
  items: readonly Item[],
): (position: Position, isEligible: (item: Item) => boolean) => Item | undefined {
  if (items.length === 0) return () => undefined;
  const spatialIndex = new Flatbush(items.length);
  items.forEach(({ x, y }) => spatialIndex.add(x, y));
  spatialIndex.finish();
  return ({ x, y }, isEligible) =>
    items[spatialIndex.neighbors(x, y, 1, Infinity, (index) => isEligible(items[index]))[0]];
}
