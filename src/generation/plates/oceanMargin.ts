import type { MapGrid } from '@model/geometry';
import { sin } from '@model/portableMath';

import { createSmoothNoise } from '../noise';
import { createRandom, type Random } from '../random';
import type { ModeSetup } from '../types';

/** Mean width of the margin, and the least that noise leaves of it, as shares of the height. */
const MARGIN_SHARE = 0.125;
const MIN_MARGIN_SHARE = 0.06;
const MARGIN_DEVIATION_SHARE = 0.06;
/** The broadest octave of the noise spans this share of the coarse grid's columns. */
const NOISE_WAVELENGTH_SHARE = 1 / 16;
const NOISE_PERSISTENCE = 0.7;
/** The spacing and depth of the bays in the margin, as shares of the height. */
const MIN_BAY_SPACING_SHARE = 0.45;
const MAX_BAY_SPACING_SHARE = 0.8;
const BAY_DEPTH_SHARE = 0.085;
const EDGE_CRUST = -0.6;

/** Fades `crust`, on `grid`, into deep ocean toward the edges, so that the frame cuts no coast. */
export function sinkOceanMargin(
  { coarseGrid }: ModeSetup,
  grid: MapGrid,
  crust: Float32Array,
  seed: number,
): void {
  const { width, height } = grid;
  const random = createRandom(seed, 'margin');
  const noise = createSmoothNoise(grid, random, {
    wavelengthCells: NOISE_WAVELENGTH_SHARE * coarseGrid.width,
    persistence: NOISE_PERSISTENCE,
  });
  const [northBays, southBays, westBays, eastBays] = [width, width, height, height].map((length) =>
    createBayDepths(length, height, random),
  );
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const marginCells =
        height * Math.max(MIN_MARGIN_SHARE, MARGIN_SHARE + MARGIN_DEVIATION_SHARE * noise[index]);
      const rowDistance =
        row < height / 2 ? row - northBays[column] : height - 1 - row - southBays[column];
      const columnDistance =
        column < width / 2 ? column - westBays[row] : width - 1 - column - eastBays[row];
      if (rowDistance > marginCells && columnDistance > marginCells) continue;
      const weight = easeOut(rowDistance / marginCells) * easeOut(columnDistance / marginCells);
      crust[index] = EDGE_CRUST + (crust[index] - EDGE_CRUST) * weight;
    }
  }
}

/** By cell along an edge, how far the ocean reaches in. Waves keep a coast from following it. */
function createBayDepths(edgeLength: number, gridHeight: number, random: Random): Float32Array {
  const wavelengthCells =
    gridHeight * random.nextInRange(MIN_BAY_SPACING_SHARE, MAX_BAY_SPACING_SHARE);
  const phaseRad = random.nextInRange(0, 2 * Math.PI);
  return new Float32Array(edgeLength).map(
    (_, position) =>
      BAY_DEPTH_SHARE *
      gridHeight *
      Math.max(0, sin(phaseRad + (2 * Math.PI * position) / wavelengthCells)),
  );
}

function easeOut(share: number): number {
  if (share < 0) return 0;
  return share < 1 ? share * (2 - share) : 1;
}
