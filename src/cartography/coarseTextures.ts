import { blurField } from '@grid/blur';
import { scaleGrid } from '@grid/resample';
import type { RgbaImage } from '@model/generationRequest';
import type { MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { BIOME, type BiomeName } from '@model/terrain';

import { packSlopeTexture } from './slopeTexture';
import { OPAQUE_ALPHA } from './texels';

/** The side of a coarse texel, in cells. */
export const COARSE_TEXEL_CELLS = 4;

/** In metres per coarse texel. */
const LANDFORM_MID_SLOPE = 700;
/** Channels are summed in fields of this many bits, which four samples cannot overflow. */
const FIELD_BITS = 10;

/** The slope of the smoothed surface, which lights a whole range as one mass. */
export function packLandformTexture(
  grid: MapGrid,
  elevation: Float32Array,
  context: JobContext,
): RgbaImage {
  const coarseGrid = scaleGrid(grid, 1 / COARSE_TEXEL_CELLS);
  const { width, height } = coarseGrid;
  const centerOffset = (COARSE_TEXEL_CELLS / 2) * (grid.width + 1);
  const samples = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowStart = row * COARSE_TEXEL_CELLS * grid.width + centerOffset;
    for (let column = 0; column < width; column++) {
      samples[row * width + column] = elevation[rowStart + column * COARSE_TEXEL_CELLS];
    }
  }
  const packing = { midSlope: LANDFORM_MID_SLOPE, minElevation: -Infinity };
  context.throwIfCancelled();
  const smoothed = blurField(coarseGrid, samples, 1, context.throwIfCancelled);
  return packSlopeTexture(coarseGrid, smoothed, packing, context);
}

/** By biome value, the red, green and blue of its `#rrggbb` colour in three fields. */
function spreadColors(getColor: (biome: BiomeName) => string): number[] {
  const colors: number[] = [];
  for (const name of Object.keys(BIOME) as BiomeName[]) {
    const rgb = parseInt(getColor(name).slice(1), 16);
    colors[BIOME[name]] =
      (rgb >> 16) | (((rgb >> 8) & 0xff) << FIELD_BITS) | ((rgb & 0xff) << (2 * FIELD_BITS));
  }
  return colors;
}

/** Each texel is the mean colour of four of its cells, one from each row and column. */
export function packBiomeTexture(
  grid: MapGrid,
  biome: Uint8Array,
  getColor: (biome: BiomeName) => string,
): RgbaImage {
  const { width, height } = scaleGrid(grid, 1 / COARSE_TEXEL_CELLS);
  const colors = spreadColors(getColor);
  const rowStep = grid.width;
  const texels = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const corner = (row * rowStep + column) * COARSE_TEXEL_CELLS;
      const upperSum = colors[biome[corner + 1]] + colors[biome[corner + rowStep + 3]];
      const lowerSum =
        colors[biome[corner + 2 * rowStep]] + colors[biome[corner + 3 * rowStep + 2]];
      const mean = (upperSum + lowerSum) >> 2;
      const green = (mean >> FIELD_BITS) & 0xff;
      const blue = (mean >> (2 * FIELD_BITS)) & 0xff;
      texels[row * width + column] = (mean & 0xff) | (green << 8) | (blue << 16) | OPAQUE_ALPHA;
    }
  }
  return { width, height, pixels: new Uint8Array(texels.buffer) };
}
