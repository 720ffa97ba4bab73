import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

import { CONTINENTAL_CRUST, type PlateState } from '../types';
import { createColorRamp, packPixel } from './colors';

const CONTINENT_COLORS = [0xd3bf8c, 0x9dbb82, 0xd6b08c, 0xbcc58a, 0x8fb99d, 0xe0cd96, 0xc2ad9c];
const OCEAN_COLORS = [0x2a6093, 0x245486, 0x2c6a97, 0x2e5b96, 0x26638a, 0x215b8f, 0x306399];
const COLOR_COUNT = CONTINENT_COLORS.length;
const EDGE_SHADE = -0.4;
const SHELF_SHADE = 0.16;
const INTERIOR_SHADE = -0.09;
const INTERIOR_CRUST = 0.25;

/** By plate colour, the pixels of the ocean, the shelf, the coastland and the interior. */
function createZonePixels(shade: number): number[][] {
  return CONTINENT_COLORS.map((color, index) => [
    packPixel(OCEAN_COLORS[index], shade),
    packPixel(OCEAN_COLORS[index], shade + SHELF_SHADE),
    packPixel(color, shade),
    packPixel(color, shade + INTERIOR_SHADE),
  ]);
}

const BODY_PIXELS = createZonePixels(0);
const EDGE_PIXELS = createZonePixels(EDGE_SHADE);

const getOverlapPixel = createColorRamp(
  [
    [0, 0xcf9f66],
    [0.9, 0xa8482b],
    [1.8, 0xf3dcc0],
  ],
  packPixel,
);

/** Each plate in its own colour with a dark edge, and overlapping continents in red. */
export function drawPlateFrame(
  { width, height }: GridSize,
  { plateId, crust, overlapCount }: Pick<PlateState, 'plateId' | 'crust' | 'overlapCount'>,
): RgbaImage {
  const pixels = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowEnd = (row + 1) * width;
    const northOffset = row > 0 ? -width : 0;
    let westId = plateId[row * width];
    for (let index = row * width; index < rowEnd; index++) {
      const id = plateId[index];
      const buoyancy = crust[index];
      const zone =
        buoyancy <= CONTINENTAL_CRUST ? 0 : buoyancy <= 0 ? 1 : buoyancy <= INTERIOR_CRUST ? 2 : 3;
      const palette =
        id === westId && id === plateId[index + northOffset] ? BODY_PIXELS : EDGE_PIXELS;
      pixels[index] =
        overlapCount[index] > 0
          ? getOverlapPixel(overlapCount[index])
          : palette[id % COLOR_COUNT][zone];
      westId = id;
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
