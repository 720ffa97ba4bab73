import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { MIN_SEA_LEVEL } from '@model/limits';
import type { TerrainLayers } from '@model/terrain';

import { OPAQUE_ALPHA } from './texels';

/** The elevation that packs to zero, in metres. Deeper cells are clamped to it. */
export const MIN_PACKED_ELEVATION = -7000;
export const ELEVATION_STEPS_PER_METRE = 4;
/** The blue channel holds `rockType * ROCK_STRIDE + majority`. */
export const ROCK_STRIDE = 16;
/** The majority is by how many cells a cell's rock outnumbers the others in its 3 by 3 block. */
const FULL_ROCK_MAJORITY = 9;

const MAX_PACKED_VALUE = 0xffff;
const ROWS_PER_CANCEL_CHECK = 256;

function packRow(layers: TerrainLayers, row: number, width: number, texels: Int32Array): void {
  const { elevation, rockType } = layers;
  const zeroValue = -MIN_PACKED_ELEVATION * ELEVATION_STEPS_PER_METRE;
  const topSteps = MAX_PACKED_VALUE - zeroValue;
  const lowestLandValue = zeroValue + MIN_SEA_LEVEL * ELEVATION_STEPS_PER_METRE;
  const [northWest, northEast] = [-width - 1, -width + 1];
  const end = (row + 1) * width;
  for (let index = row * width; index < end; index++) {
    // Truncating the distance from the top rounds up, without a call to Math.ceil.
    let value = MAX_PACKED_VALUE - ((topSteps - elevation[index] * ELEVATION_STEPS_PER_METRE) | 0);
    if (value <= lowestLandValue) {
      if (value > 0) texels[index] = value | OPAQUE_ALPHA;
      continue;
    }
    if (value > MAX_PACKED_VALUE) value = MAX_PACKED_VALUE;
    const rock = rockType[index];
    let majority = FULL_ROCK_MAJORITY;
    if (rockType[index + northWest] !== rock) majority -= 2;
    if (rockType[index - northWest] !== rock) majority -= 2;
    if (rockType[index + northEast] !== rock) majority -= 2;
    if (rockType[index - northEast] !== rock) majority -= 2;
    // Most cells lie well inside a unit, so four equal corners count as a full block.
    if (majority < FULL_ROCK_MAJORITY) {
      if (rockType[index - 1] !== rock) majority -= 2;
      if (rockType[index + 1] !== rock) majority -= 2;
      if (rockType[index - width] !== rock) majority -= 2;
      if (rockType[index + width] !== rock) majority -= 2;
      if (majority < 0) majority = 0;
    }
    texels[index] = value | ((rock * ROCK_STRIDE + majority) << 16) | OPAQUE_ALPHA;
  }
}

/**
 * One texel per cell: elevation in red (low byte) and green, rock type in blue. Elevation is
 * rounded up, so that a whole-metre sea level classifies every cell as the model does. The rock's
 * majority lets a shader draw a smooth contact from four texels.
 */
export function packTerrainTexture(
  { width, height }: GridSize,
  layers: TerrainLayers,
  context: JobContext,
): RgbaImage {
  const texels = new Int32Array(width * height).fill(OPAQUE_ALPHA);
  for (let row = 0; row < height; row++) {
    if (row % ROWS_PER_CANCEL_CHECK === 0) context.throwIfCancelled();
    packRow(layers, row, width, texels);
  }
  return { width, height, pixels: new Uint8Array(texels.buffer) };
}
