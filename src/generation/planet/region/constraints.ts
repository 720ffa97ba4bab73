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
  const beds = new Map<number, number>();
  for (const { cells } of channels) cells.forEach(({ index, bedM }) => beds.set(index, bedM));
  const getPinnedElevations = memoize((levelWidth: number) => {
    const pinned = new Map<number, number>();
    for (const elevations of [edgeElevations, shores.lakeSurfaces, beds]) {
      reduceCells(grid.width, elevations, levelWidth).forEach((elevationM, index) =>
        pinned.set(index, elevationM),
      );
    }
    return pinned;
  });
  return {
    constrainElevation: (levelGrid, elevation) => {
      const pinned = getPinnedElevations(levelGrid.width);
      imposeMask(levelGrid, elevation);
      blendEdges(levelGrid, elevation, pinned);
      pinned.forEach((elevationM, index) => {
        elevation[index] = elevationM;
      });
    },
    getFixedCellIndices: ({ width }) => Array.from(getPinnedElevations(width).keys()),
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
