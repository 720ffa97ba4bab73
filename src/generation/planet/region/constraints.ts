import { memoize } from 'es-toolkit';

import { createMaskConstraint } from '@generation/maskMode';
import type { Constraints } from '@generation/types';
import type { MapGrid } from '@model/geometry';

import type { Channel } from './channels';
import { blendEdges } from './edges';
import type { Shores } from './shores';

/** In metres, by cell index of one level. */
interface PinnedElevations {
  edges: Map<number, number>;
  water: Map<number, number>;
}

/** Holds the coast, the edges, the planet's lakes and its streams in place at every level of erosion. */
export function createRegionConstraints(
  grid: MapGrid,
  shores: Shores,
  channels: Channel[],
  edgeElevations: Map<number, number>,
): Constraints {
  const imposeMask = createMaskConstraint(grid, { ...grid, cells: shores.mask });
  const waterElevations = new Map(shores.lakeSurfaces);
  for (const { cells } of channels)
    cells.forEach(({ index, bedM }) => waterElevations.set(index, bedM));
  const getLevelElevations = memoize((width: number): PinnedElevations => {
    if (width === grid.width) return { edges: edgeElevations, water: waterElevations };
    const { edges, water } = getLevelElevations(2 * width);
    return { edges: halveCells(2 * width, edges), water: halveCells(2 * width, water) };
  });
  return {
    constrainElevation: (levelGrid, elevation) => {
      const { edges, water } = getLevelElevations(levelGrid.width);
      imposeMask(levelGrid, elevation);
      blendEdges(levelGrid, elevation, edges);
      for (const pinned of [edges, water]) {
        pinned.forEach((elevationM, index) => {
          elevation[index] = elevationM;
        });
      }
    },
    getFixedCellIndices: ({ width }) => {
      const { edges, water } = getLevelElevations(width);
      // A fixed cell takes in water, so edges fixed at the coarse levels would become valleys.
      return width === grid.width ? [...water.keys(), ...edges.keys()] : [...water.keys()];
    },
  };
}

/** Averages the `values` within each block of 2×2 cells of a grid of `width` columns. */
function halveCells(width: number, values: Map<number, number>): Map<number, number> {
  const blocks = new Map<number, { sum: number; count: number }>();
  values.forEach((value, index) => {
    const blockIndex = ((index / width) >> 1) * (width / 2) + ((index % width) >> 1);
    const block = blocks.get(blockIndex);
    if (block) {
      block.sum += value;
      block.count++;
    } else {
      blocks.set(blockIndex, { sum: value, count: 1 });
    }
  });
  const means = new Map<number, number>();
  blocks.forEach(({ sum, count }, blockIndex) => means.set(blockIndex, sum / count));
  return means;
}
