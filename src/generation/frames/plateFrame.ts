import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

import type { PlateState } from '../types';
import { createColorRamp, createOpaquePixels, writePixel } from './colors';

const CONTINENT_COLORS = [0xc9b687, 0x9db884, 0xcfa582, 0xb7bf8a, 0x8fb59b, 0xd6c38f, 0xbba394];
const OCEAN_COLORS = [0x2f6a9b, 0x2a6094, 0x31739e, 0x34659f, 0x2b6c92];
const EDGE_BRIGHTNESS = 0.62;
/** Change of brightness per unit of crust buoyancy. */
const CRUST_CONTRAST = 0.3;

const getOverlapColor = createColorRamp([
  [0, 0xc99a62],
  [0.7, 0xb4552f],
  [1.5, 0xf3dcc0],
]);

/** Each plate in its own colour with a dark edge, and overlapping continents in red. */
export function drawPlateFrame(
  { width, height }: GridSize,
  { plateId, crust, overlapCount }: Pick<PlateState, 'plateId' | 'crust' | 'overlapCount'>,
): RgbaImage {
  const cellCount = width * height;
  const pixels = createOpaquePixels(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const id = plateId[index];
    const buoyancy = crust[index];
    const palette = buoyancy > 0 ? CONTINENT_COLORS : OCEAN_COLORS;
    const color =
      overlapCount[index] > 0 ? getOverlapColor(overlapCount[index]) : palette[id % palette.length];
    const isEdge =
      index > width &&
      (id !== plateId[index - width] || (id !== plateId[index - 1] && index % width > 0));
    writePixel(pixels, index, color, isEdge ? EDGE_BRIGHTNESS : 1 + CRUST_CONTRAST * buoyancy);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
