import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import type { TerrainLayers } from '@model/terrain';

/** The elevation that packs to zero, in metres. Deeper cells are clamped to it. */
export const MIN_PACKED_ELEVATION = -7000;
export const ELEVATION_STEPS_PER_METRE = 4;
/** The blue channel holds `rockType * CLASS_COUNT + biome`. */
export const CLASS_COUNT = 16;

const MAX_PACKED_VALUE = 0xffff;
const OPAQUE_ALPHA = 0xff << 24;
const ROWS_PER_CANCEL_CHECK = 256;

function packCells(layers: TerrainLayers, texels: Int32Array, start: number, end: number): void {
  const { elevation, rockType, biome } = layers;
  const zeroValue = -MIN_PACKED_ELEVATION * ELEVATION_STEPS_PER_METRE;
  for (let index = start; index < end; index++) {
    const steps = elevation[index] * ELEVATION_STEPS_PER_METRE;
    const truncated = steps | 0;
    let value = zeroValue + (truncated < steps ? truncated + 1 : truncated);
    if (value < 0) value = 0;
    else if (value > MAX_PACKED_VALUE) value = MAX_PACKED_VALUE;
    const classes = rockType[index] * CLASS_COUNT + biome[index];
    texels[index] = (value >> 8) | ((value & 0xff) << 8) | (classes << 16) | OPAQUE_ALPHA;
  }
}

/**
 * One texel per cell: elevation in red (high byte) and green, rock and biome in blue. Elevation is
 * rounded up, so that a whole-metre sea level classifies every cell as the model does.
 */
export function packTerrainTexture(
  { width, height }: GridSize,
  layers: TerrainLayers,
  context: JobContext,
): RgbaImage {
  const texels = new Int32Array(width * height);
  for (let row = 0; row < height; row += ROWS_PER_CANCEL_CHECK) {
    context.throwIfCancelled();
    packCells(layers, texels, row * width, Math.min(height, row + ROWS_PER_CANCEL_CHECK) * width);
  }
  return { width, height, pixels: new Uint8Array(texels.buffer) };
}
