import type { RgbaImage } from '@model/generationRequest';
import { getCellWidthKm, isWrapped, type MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';

import { OPAQUE_ALPHA } from './texels';

interface SlopePacking {
  /** The slope that packs to half of the full tilt, in metres per texel. */
  midSlope: number;
  /** Lower texels are left level, in metres. */
  minElevation: number;
}

const CHANNEL_MIDPOINT = 128;
const CHANNEL_AMPLITUDE = 127;
const LEVEL_TEXEL = CHANNEL_MIDPOINT | (CHANNEL_MIDPOINT << 8) | OPAQUE_ALPHA;
/** Cells of a planet narrow towards the poles, which steepens east-west slopes up to this factor. */
const MAX_NARROWING = 2.5;
/** Aerial perspective: contrast grows from this share at sea level to full at this many metres. */
const LOWLAND_TILT_SHARE = 0.42;
const FULL_TILT_ELEVATION = 2800;
const ROWS_PER_CANCEL_CHECK = 128;

function packRow(
  grid: MapGrid,
  elevation: Float32Array,
  { midSlope, minElevation }: SlopePacking,
  row: number,
  texels: Int32Array,
): void {
  const { sqrt } = Math;
  const factorX = Math.min(MAX_NARROWING, grid.kmPerCell / getCellWidthKm(grid, row + 0.5)) / 2;
  const lowlandAmplitude = LOWLAND_TILT_SHARE * CHANNEL_AMPLITUDE;
  const amplitudePerMetre = (CHANNEL_AMPLITUDE - lowlandAmplitude) / FULL_TILT_ELEVATION;
  const southStep = row < grid.height - 1 ? grid.width : 0;
  const first = row * grid.width;
  const last = first + grid.width - 1;
  const afterLast = isWrapped(grid) ? first : last;
  for (let index = first; index <= last; index++) {
    if (elevation[index] < minElevation) continue;
    // Along a run of cells, the eastern samples of one are the western samples of the next.
    let northWest = elevation[index];
    let southWest = elevation[index + southStep];
    for (; index <= last && northWest >= minElevation; index++) {
      const east = index < last ? index + 1 : afterLast;
      const northEast = elevation[east];
      const southEast = elevation[east + southStep];
      const diagonal = southEast - northWest;
      const antidiagonal = northEast - southWest;
      const slopeX = (diagonal + antidiagonal) * factorX;
      const slopeY = (diagonal - antidiagonal) / 2;
      const steepness = sqrt(slopeX * slopeX + slopeY * slopeY);
      const lift =
        northWest < 0 ? 0 : northWest > FULL_TILT_ELEVATION ? FULL_TILT_ELEVATION : northWest;
      const factor = (lowlandAmplitude + lift * amplitudePerMetre) / (steepness + midSlope);
      texels[index] =
        (CHANNEL_MIDPOINT + 0.5 + slopeX * factor) |
        ((CHANNEL_MIDPOINT + 0.5 + slopeY * factor) << 8) |
        ((0.5 + 2 * steepness * factor) << 16) |
        OPAQUE_ALPHA;
      northWest = northEast;
      southWest = southEast;
    }
  }
}

/**
 * The tilt at the south-east corner of each cell: the uphill vector, compressed to a length below
 * 1, in red and green, and that length in blue. Where two flanks meet, the filtered vector passes
 * through zero but the filtered length does not, which lets a shader keep the crest sharp.
 */
export function packSlopeTexture(
  grid: MapGrid,
  elevation: Float32Array,
  packing: SlopePacking,
  context: JobContext,
): RgbaImage {
  const texels = new Int32Array(grid.width * grid.height).fill(LEVEL_TEXEL);
  for (let row = 0; row < grid.height; row++) {
    if (row % ROWS_PER_CANCEL_CHECK === 0) context.throwIfCancelled();
    packRow(grid, elevation, packing, row, texels);
  }
  return { width: grid.width, height: grid.height, pixels: new Uint8Array(texels.buffer) };
}
