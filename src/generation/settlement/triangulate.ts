import Delaunator from 'delaunator';

import type { Position } from './types';

export interface NeighborPair<Item> {
  from: Item;
  to: Item;
  /** The third corners of the one or two triangles that share the pair's edge. */
  opposites: Item[];
}

/** The edges of the Delaunay triangulation of `items`. They connect all of them. */
export function findNeighborPairs<Item extends Position>(items: Item[]): NeighborPair<Item>[] {
  const { triangles, halfedges, hull } = Delaunator.from(
    items,
    (item) => item.x,
    (item) => item.y,
  );
  // Fewer than three items, or items on one line, have no triangles. The hull lists them in order.
  if (triangles.length === 0) {
    return Array.from(hull.subarray(1), (itemIndex, hullIndex) => ({
      from: items[hull[hullIndex]],
      to: items[itemIndex],
      opposites: [],
    }));
  }
  const getCorner = (edge: number, step: number): Item =>
    items[triangles[edge - (edge % 3) + ((edge + step) % 3)]];
  const pairs: NeighborPair<Item>[] = [];
  halfedges.forEach((twin, edge) => {
    if (twin > edge) return;
    const opposites = twin < 0 ? [getCorner(edge, 2)] : [getCorner(edge, 2), getCorner(twin, 2)];
    pairs.push({ from: getCorner(edge, 0), to: getCorner(edge, 1), opposites });
  });
  return pairs;
}
