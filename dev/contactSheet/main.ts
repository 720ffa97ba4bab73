import { Option, program } from 'commander';
import sharp from 'sharp';

import { generatePhysicalWorld } from '@generation/pipeline';
import { SILENT_CONTEXT } from '@model/jobContext';
import { GRID_SIZES, MAX_SEED } from '@model/limits';
import { DEFAULT_PARAMS, MAP_SIZES, type MapSize } from '@model/project';

import { createIntegerParser } from '../optionParsers';
import { COLOR_LAYERS, drawTerrain, type ColorLayer } from './drawTerrain';

const DEFAULT_SEED_COUNT = 12;
const MAX_SEED_COUNT = 100;
const DEFAULT_TILE_WIDTH = 512;
const MIN_TILE_WIDTH = 64;
const MAX_TILE_WIDTH = 4096;

interface Options {
  outputFile: string;
  size: MapSize;
  colorLayer: ColorLayer;
  firstSeed: number;
  seedCount: number;
  tileWidth: number;
}

async function writeContactSheet(options: Options): Promise<void> {
  const { outputFile, size, colorLayer, firstSeed, seedCount, tileWidth } = options;
  const zoom = tileWidth / GRID_SIZES[size].width;
  const tileHeight = Math.ceil(GRID_SIZES[size].height * zoom);
  const columnCount = Math.ceil(Math.sqrt(seedCount));
  const tiles = [];
  for (let index = 0; index < seedCount; index++) {
    const params = { ...DEFAULT_PARAMS, size, seed: firstSeed + index };
    const world = generatePhysicalWorld(
      { mode: 'random', params, nameLanguage: 'en' },
      SILENT_CONTEXT,
    );
    tiles.push({
      input: await drawTerrain(world, colorLayer, zoom),
      left: (index % columnCount) * tileWidth,
      top: Math.floor(index / columnCount) * tileHeight,
    });
  }
  const width = columnCount * tileWidth;
  const height = Math.ceil(seedCount / columnCount) * tileHeight;
  await sharp({ create: { width, height, channels: 3, background: 'black' } })
    .composite(tiles)
    .toFile(outputFile);
}

void program
  .description('Draws the terrain of consecutive seeds side by side.')
  .requiredOption('--output-file <file>', 'a .png or .jpg file')
  .addOption(new Option('--size <size>').choices(MAP_SIZES).default(DEFAULT_PARAMS.size))
  .addOption(new Option('--color-layer <layer>').choices(COLOR_LAYERS).default('biome'))
  .option(
    '--first-seed <seed>',
    'the seed of the top left map',
    createIntegerParser(0, MAX_SEED),
    1,
  )
  .option(
    '--seed-count <count>',
    'the number of maps',
    createIntegerParser(1, MAX_SEED_COUNT),
    DEFAULT_SEED_COUNT,
  )
  .option(
    '--tile-width <pixels>',
    'the width of one map',
    createIntegerParser(MIN_TILE_WIDTH, MAX_TILE_WIDTH),
    DEFAULT_TILE_WIDTH,
  )
  .action(writeContactSheet)
  .parseAsync();
