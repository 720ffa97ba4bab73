import { createNeighborOffsets, ORTHOGONAL_NEIGHBOR_COUNT } from '@grid/neighbors';

import type { Drainage } from '../types';
import type { Level } from './level';

/** Waves remove islands of fewer cells than this. */
const MIN_ISLAND_CELL_COUNT = 5;
const SHOAL_ELEVATION_M = -15;

/** The land cells that drain straight into the sea. */
export function findMouthIndices({ elevation }: Level, { receivers, order }: Drainage): number[] {
  const mouthIndices: number[] = [];
  for (let position = order.length - 1; position >= 0; position--) {
    const index = order[position];
    if (elevation[receivers[index]] <= 0 && elevation[index] > 0) mouthIndices.push(index);
  }
  return mouthIndices;
}

/** Sinks the specks of land that would make a coast look noisy. Every island has a mouth. */
export function removeIslets({ grid, elevation }: Level, mouthIndices: number[]): void {
  const offsetsByColumn = createNeighborOffsets(grid);
  for (const mouth of mouthIndices) {
    const island = [mouth];
    for (
      let position = 0;
      position < island.length && island.length < MIN_ISLAND_CELL_COUNT;
      position++
    ) {
      const offsets = offsetsByColumn[island[position] % grid.width];
      for (let direction = 0; direction < ORTHOGONAL_NEIGHBOR_COUNT; direction++) {
        const neighbor = island[position] + offsets[direction];
        if (elevation[neighbor] > 0 && !island.includes(neighbor)) island.push(neighbor);
      }
    }
    if (island.length >= MIN_ISLAND_CELL_COUNT) continue;
    for (const index of island) elevation[index] = SHOAL_ELEVATION_M;
  }
}
