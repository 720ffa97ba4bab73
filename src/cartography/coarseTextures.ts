import { blurField } from '@grid/blur';
import { scaleGrid } from '@grid/resample';
import type { RgbaImage } from '@model/generationRequest';
import { isWrapped, type MapGrid } from '@model/geometry';
import { BIOME, type TerrainLayers } from '@model/terrain';

import { BIOME_COLORS } from './biomeColors';

/** The side of a coarse texel, in cells. */
export const COARSE_TEXEL_CELLS = 4;
/** The slope that packs to three quarters of the channel's range, in metres per cell. */
export const PACKED_SLOPE_MIDPOINT = 40;
/** The ruggedness that packs to half of the channel's range, in metres. */
export const PACKED_RUGGEDNESS_MIDPOINT = 100;

const CHANNEL_MAX = 255;
const LAND_COVER_BLUR_RADIUS = 1;

function getCoarseGrid(grid: MapGrid): MapGrid {
  return scaleGrid(grid, 1 / COARSE_TEXEL_CELLS);
}

/** The value of `layer` at the cell that lies `offset` cells right of and below each texel's corner. */
function sampleLayer(grid: MapGrid, layer: ArrayLike<number>, offset: number): Float32Array {
  const { width, height } = getCoarseGrid(grid);
  const samples = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowStart = (row * COARSE_TEXEL_CELLS + offset) * grid.width + offset;
    for (let column = 0; column < width; column++) {
      samples[row * width + column] = layer[rowStart + column * COARSE_TEXEL_CELLS];
    }
  }
  return samples;
}

function packChannels({ width, height }: MapGrid, channels: Float32Array[]): RgbaImage {
  const pixels = new Uint8Array(width * height * 4).fill(CHANNEL_MAX);
  channels.forEach((values, channelIndex) => {
    for (let index = 0; index < width * height; index++) {
      pixels[index * 4 + channelIndex] = values[index] + 0.5;
    }
  });
  return { width, height, pixels };
}

function packSlope(slope: number): number {
  const magnitude = slope < 0 ? -slope : slope;
  return (CHANNEL_MAX / 2) * (1 + slope / (magnitude + PACKED_SLOPE_MIDPOINT));
}

/** The generalized slope in red and green, which lights a range as one mass; ruggedness in blue. */
export function packLandformTexture(grid: MapGrid, { elevation }: TerrainLayers): RgbaImage {
  const coarseGrid = getCoarseGrid(grid);
  const { width, height } = coarseGrid;
  const heights = sampleLayer(grid, elevation, COARSE_TEXEL_CELLS / 2);
  const means = blurField(coarseGrid, heights, 1);
  const slopesX = new Float32Array(width * height);
  const slopesY = new Float32Array(width * height);
  const ruggedness = new Float32Array(width * height);
  const edgeStep = isWrapped(grid) ? width - 1 : 0;
  for (let index = 0; index < width * height; index++) {
    const column = index % width;
    const west = column > 0 ? index - 1 : index + edgeStep;
    const east = column < width - 1 ? index + 1 : index - edgeStep;
    const north = index >= width ? index - width : index;
    const south = index < width * (height - 1) ? index + width : index;
    slopesX[index] = packSlope((means[east] - means[west]) / (2 * COARSE_TEXEL_CELLS));
    slopesY[index] = packSlope((means[south] - means[north]) / (2 * COARSE_TEXEL_CELLS));
    const deviation = Math.abs(heights[index] - means[index]);
    ruggedness[index] = (CHANNEL_MAX * deviation) / (deviation + PACKED_RUGGEDNESS_MIDPOINT);
  }
  return packChannels(coarseGrid, [slopesX, slopesY, blurField(coarseGrid, ruggedness, 1)]);
}

/** By biome value, one channel of its colour. Water takes a neutral green, which shores blend with. */
function getBiomeChannel(channelIndex: number): number[] {
  const colors: Record<string, string | undefined> = BIOME_COLORS;
  const values: number[] = [];
  for (const [name, biome] of Object.entries(BIOME)) {
    const color = colors[name] ?? BIOME_COLORS.grassland;
    values[biome] = parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16);
  }
  return values;
}

/** Biome colours that blend into each other, as in a physical atlas. */
export function packLandCoverTexture(grid: MapGrid, { biome }: TerrainLayers): RgbaImage {
  const coarseGrid = getCoarseGrid(grid);
  const biomes = sampleLayer(grid, biome, COARSE_TEXEL_CELLS / 2);
  const channels = [0, 1, 2].map((channelIndex) => {
    const valuesByBiome = getBiomeChannel(channelIndex);
    const values = biomes.map((value) => valuesByBiome[value]);
    return blurField(coarseGrid, values, LAND_COVER_BLUR_RADIUS);
  });
  return packChannels(coarseGrid, channels);
}
