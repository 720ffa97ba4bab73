import type { RgbaImage } from '@model/generationRequest';
import { getCellIndex, type GridSize, type Point } from '@model/geometry';
import { BIOME, type TerrainLayers } from '@model/terrain';

import { createColorRamp, packPixel } from './colors';

const FRAME_WIDTH = 256;
/** The rise between diagonal pixels that gives half of the strongest light or shadow. */
const HALF_SHADE_RISE_M = 700;
const MAX_LIGHT = 0.45;
const MAX_SHADOW = 0.7;
export const WATER_COLOR = 0x4f97cf;

export const getSeaPixel = createColorRamp(
  [
    [-6000, 0x10294d],
    [-3000, 0x1b4573],
    [-400, 0x2f6a9b],
    [0, 0x5fa3c7],
  ],
  packPixel,
);

export const getElevationColor = createColorRamp([
  [0, 0x7fae6e],
  [400, 0xaec184],
  [1100, 0xd2c08e],
  [2200, 0xad8f72],
  [3600, 0xf0ece6],
]);

/** The shade of ground that rises by `riseM` away from the light in the north-west. */
export function getHillshade(riseM: number): number {
  return riseM > 0
    ? (MAX_LIGHT * riseM) / (HALF_SHADE_RISE_M + riseM)
    : (MAX_SHADOW * riseM) / (HALF_SHADE_RISE_M - riseM);
}

/** A hillshaded picture of `elevation`. `getLandColor` returns 0xRRGGBB for a cell of `grid`. */
export function drawReliefFrame(
  grid: GridSize,
  elevation: Float32Array,
  getLandColor = (cellIndex: number): number => getElevationColor(elevation[cellIndex]),
): RgbaImage {
  const stride = Math.ceil(grid.width / FRAME_WIDTH);
  const width = Math.floor(grid.width / stride);
  const height = Math.floor(grid.height / stride);
  const pixels = new Int32Array(width * height);
  const northwestOffset = -stride * (grid.width + 1);
  for (let row = 0; row < height; row++) {
    const rowStart = row * stride * grid.width;
    for (let column = 0; column < width; column++) {
      const cellIndex = rowStart + column * stride;
      const cellElevation = elevation[cellIndex];
      if (cellElevation <= 0) {
        pixels[row * width + column] = getSeaPixel(cellElevation);
        continue;
      }
      const rise = row && column ? cellElevation - elevation[cellIndex + northwestOffset] : 0;
      pixels[row * width + column] = packPixel(getLandColor(cellIndex), getHillshade(rise));
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** A relief frame of finished terrain. Where `getLandColor` gives no colour, elevation does. */
export function drawMapFrame(
  grid: GridSize,
  { elevation, biome }: Pick<TerrainLayers, 'elevation' | 'biome'>,
  getLandColor?: (cellIndex: number) => number | undefined,
): RgbaImage {
  return drawReliefFrame(grid, elevation, (cellIndex) =>
    biome[cellIndex] === BIOME.lake
      ? WATER_COLOR
      : (getLandColor?.(cellIndex) ?? getElevationColor(elevation[cellIndex])),
  );
}

/** Draws `points`, in cells of `grid`, as a line one pixel wide. A single point is a dot. */
export function drawFramePolyline(
  frame: RgbaImage,
  grid: GridSize,
  points: readonly Point[],
  color: number,
): void {
  const scale = frame.width / grid.width;
  const pixels = new Int32Array(frame.pixels.buffer);
  const pixel = packPixel(color);
  points.forEach((point, index) => {
    const next = points[index + 1] ?? point;
    const deltaX = (next[0] - point[0]) * scale;
    const deltaY = (next[1] - point[1]) * scale;
    const shareStep = 1 / Math.max(1, Math.abs(deltaX), Math.abs(deltaY));
    for (let share = 0; share < 1; share += shareStep) {
      const pixelIndex = getCellIndex(
        frame,
        point[0] * scale + share * deltaX,
        point[1] * scale + share * deltaY,
      );
      pixels[pixelIndex] = pixel;
    }
  });
}
