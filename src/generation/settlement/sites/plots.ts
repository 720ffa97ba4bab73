import { BIOME } from '@model/terrain';

import type { Geography, Position } from '../types';

/** The cell itself, then its neighbours from near to far. */
const STEPS_X = [0, 1, -1, 0, 0, 1, -1, 1, -1];
const STEPS_Y = [0, 0, 0, 1, -1, 1, -1, -1, 1];
/** Keeps a settlement's symbol clear of the edge of the map. */
const EDGE_MARGIN_CELLS = 4;

export type PlotFinder = (x: number, y: number) => Position | undefined;

/**
 * Makes a search for a dry cell at or beside a position. The cell touches no land of another
 * county, so that the settlement's symbol stays inside the smoothed border.
 */
export function createPlotFinder({ grid, seaLevel, terrain }: Geography): PlotFinder {
  const { width, height } = grid;
  const { elevation, biome, countyId } = terrain.layers;
  const isForeign = (cell: number, neighbor: number): boolean =>
    countyId[neighbor] !== countyId[cell] && elevation[neighbor] > seaLevel;
  const isPlot = (cell: number): boolean =>
    elevation[cell] > seaLevel &&
    biome[cell] !== BIOME.lake &&
    !isForeign(cell, cell - 1) &&
    !isForeign(cell, cell + 1) &&
    !isForeign(cell, cell - width) &&
    !isForeign(cell, cell + width);

  return (x, y) => {
    if (Math.min(x, y, width - x, height - y) < EDGE_MARGIN_CELLS) return undefined;
    const firstColumn = Math.floor(x);
    const firstRow = Math.floor(y);
    for (let step = 0; step < STEPS_X.length; step++) {
      const column = firstColumn + STEPS_X[step];
      const row = firstRow + STEPS_Y[step];
      if (isPlot(row * width + column)) return { x: column + 0.5, y: row + 0.5 };
    }
    return undefined;
  };
}
