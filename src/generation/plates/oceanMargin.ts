import { doubleField, scaleGrid } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

import { createFractalNoise } from '../noise';
import { createRandom } from '../random';
import type { ModeSetup } from '../types';

/** Mean width of the margin, and the least that noise leaves of it, as shares of the height. */
const MARGIN_SHARE = 0.14;
const MIN_MARGIN_SHARE = 0.06;
const MARGIN_DEVIATION_SHARE = 0.06;
/** The broadest octave of the noise spans this share of the coarse grid's columns. */
const NOISE_WAVELENGTH_SHARE = 1 / 32;
const NOISE_PERSISTENCE = 0.7;
const EDGE_CRUST = -0.6;

/** Fades `crust`, on `grid`, into deep ocean toward the edges, so that the frame cuts no coast. */
export function sinkOceanMargin(
  { coarseGrid }: ModeSetup,
  grid: MapGrid,
  crust: Float32Array,
  seed: number,
): void {
  const { width, height } = grid;
  const halfGrid = scaleGrid(grid, 1 / 2);
  const noise = doubleField(
    halfGrid,
    createFractalNoise(halfGrid, createRandom(seed, 'margin'), {
      wavelengthCells: NOISE_WAVELENGTH_SHARE * coarseGrid.width,
      persistence: NOISE_PERSISTENCE,
    }),
  );
  for (let row = 0; row < height; row++) {
    const rowDistance = Math.min(row, height - 1 - row);
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const marginCells =
        height * Math.max(MIN_MARGIN_SHARE, MARGIN_SHARE + MARGIN_DEVIATION_SHARE * noise[index]);
      const columnDistance = column < width / 2 ? column : width - 1 - column;
      if (rowDistance > marginCells && columnDistance > marginCells) continue;
      const weight = easeOut(rowDistance / marginCells) * easeOut(columnDistance / marginCells);
      crust[index] = EDGE_CRUST + (crust[index] - EDGE_CRUST) * weight;
    }
  }
}

function easeOut(share: number): number {
  return share < 1 ? share * (2 - share) : 1;
}
