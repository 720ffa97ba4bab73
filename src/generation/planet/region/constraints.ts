import { mean, memoize } from 'es-toolkit';

import { createMaskConstraint } from '@generation/maskMode';
import type { Constraints } from '@generation/types';
import type { MapGrid } from '@model/geometry';

import type { Channel } from './channels';
import { blendEdges } from './edges';
import type { Shores } from './shores';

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
  const getLevelElevations = memoize((levelWidth: number) => ({
    edges: reduceCells(grid.width, edgeElevations, levelWidth),
    water: reduceCells(grid.width, waterElevations, levelWidth),
  }));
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

/** Averages the values of full-grid cells within each cell of a grid of `levelWidth` columns. */
function reduceCells(
  width: number,
  values: Map<number, number>,
  levelWidth: number,
): Map<number, number> {
  if (levelWidth === width) return values;
  const scale = levelWidth / width;
  const groups = new Map<number, number[]>();
  values.forEach((value, index) => {
    const levelIndex =
      Math.floor(Math.floor(index / width) * scale) * levelWidth +
      Math.floor((index % width) * scale);
    const group = groups.get(levelIndex);
    if (group) group.push(value);
    else groups.set(levelIndex, [value]);
  });
  return new Map(Array.from(groups, ([levelIndex, group]) => [levelIndex, mean(group)]));
}
