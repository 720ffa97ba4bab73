import { clamp } from 'es-toolkit';
import sharp from 'sharp';

import { packPixel } from '@generation/frames/colors';
import {
  getElevationColor,
  getHillshade,
  getSeaPixel,
  WATER_COLOR,
} from '@generation/frames/reliefFrame';
import { ROCK_PROPERTIES } from '@generation/geology/rocks';
import type { PhysicalWorld } from '@generation/types';
import { getCellIndex, type Point } from '@model/geometry';
import { BIOME } from '@model/terrain';

export const COLOR_LAYERS = ['biome', 'elevation', 'rock'] as const;
export type ColorLayer = (typeof COLOR_LAYERS)[number];

const BIOME_COLORS: Record<number, number> = {
  [BIOME.ice]: 0xf4f6f8,
  [BIOME.tundra]: 0xb4b8a0,
  [BIOME.alpine]: 0xb0a596,
  [BIOME.taiga]: 0x6b9176,
  [BIOME.temperateForest]: 0x86ab6a,
  [BIOME.temperateRainforest]: 0x5c9663,
  [BIOME.grassland]: 0xb2c07c,
  [BIOME.steppe]: 0xcdc58c,
  [BIOME.desert]: 0xe5cd98,
  [BIOME.savanna]: 0xbfbd6e,
  [BIOME.tropicalForest]: 0x559a52,
  [BIOME.marsh]: 0x74a58e,
  [BIOME.saltFlat]: 0xf1ebdd,
};

/** Line width in cells for each root of a cubic metre per second, on a 1 km grid. */
const RIVER_WIDTH_FACTOR = 0.14;

/** A hillshaded PNG at `zoom` pixels per cell. It is far faster than the app's shaders on a CPU. */
export function drawTerrain(
  world: PhysicalWorld,
  colorLayer: ColorLayer,
  zoom: number,
): Promise<Buffer> {
  const { width, height } = world.grid;
  const { elevation, biome, rockType } = world.terrain.layers;
  const getLandColor = {
    biome: (index: number) => BIOME_COLORS[biome[index]],
    elevation: (index: number) => getElevationColor(elevation[index]),
    rock: (index: number) => ROCK_PROPERTIES[rockType[index]].frameColor,
  }[colorLayer];
  const pixels = Int32Array.from(elevation, (cellElevation, index) => {
    if (cellElevation <= 0) return getSeaPixel(cellElevation);
    if (biome[index] === BIOME.lake) return packPixel(WATER_COLOR);
    const getHeight = (offset: number): number =>
      Math.max(0, elevation[index + offset] ?? cellElevation);
    const riseM = getHeight(1) + getHeight(width) - getHeight(-1) - getHeight(-width);
    return packPixel(getLandColor(index), getHillshade(riseM));
  });
  return sharp(new Uint8Array(pixels.buffer), { raw: { width, height, channels: 4 } })
    .resize(width * zoom)
    .composite([{ input: Buffer.from(drawRiverSvg(world, zoom)) }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function drawRiverSvg({ grid, terrain }: PhysicalWorld, zoom: number): string {
  const isOnLand = ([x, y]: Point): boolean =>
    terrain.layers.elevation[getCellIndex(grid, x, y)] > 0;
  const lines = terrain.rivers.map(({ points, discharge }) => {
    const course = points.slice(0, points.filter(isOnLand).length + 1);
    const lineWidth = clamp((RIVER_WIDTH_FACTOR * Math.sqrt(discharge)) / grid.kmPerCell, 0.5, 1.3);
    return `<polyline points="${course.join(' ')}" stroke-width="${lineWidth}"/>`;
  });
  return `<svg width="${grid.width * zoom}" height="${Math.floor(grid.height * zoom)}" viewBox="0 0 ${grid.width} ${grid.height}"
    fill="none" stroke="#3b7fbd" stroke-linejoin="round">${lines.join('')}</svg>`;
}
