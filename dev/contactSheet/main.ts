import { Option, program } from 'commander';
import sharp from 'sharp';

import { generatePhysicalWorld } from '@generation/pipeline';
import { SILENT_CONTEXT } from '@model/jobContext';
import { GRID_SIZES } from '@model/limits';

import { createIntegerParser } from '../optionParsers';
import { addSeedOptions, createSeedRequests, type SeedOptions } from '../seedOptions';
import { COLOR_LAYERS, drawTerrain, type ColorLayer } from './drawTerrain';

const DEFAULT_SEED_COUNT = 12;
const DEFAULT_TILE_WIDTH = 512;
const MIN_TILE_WIDTH = 64;
const MAX_TILE_WIDTH = 4096;

interface Options extends SeedOptions {
  outputFile: string;
  colorLayer: ColorLayer;
  tileWidth: number;
}

async function writeContactSheet(options: Options): Promise<void> {
  const { outputFile, size, colorLayer, seedCount, tileWidth } = options;
  const zoom = tileWidth / GRID_SIZES[size].width;
  const tileHeight = Math.ceil(GRID_SIZES[size].height * zoom);
  const columnCount = Math.ceil(Math.sqrt(seedCount));
  const tiles = [];
  for (const [index, request] of createSeedRequests(options).entries()) {
    const world = generatePhysicalWorld(request, SILENT_CONTEXT);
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

void addSeedOptions(program, DEFAULT_SEED_COUNT)
  .description('Draws the terrain of consecutive seeds side by side.')
  .requiredOption('--output-file <file>', 'a .png or .jpg file')
  .addOption(new Option('--color-layer <layer>').choices(COLOR_LAYERS).default('biome'))
  .option(
    '--tile-width <pixels>',
    'the width of one map',
    createIntegerParser(MIN_TILE_WIDTH, MAX_TILE_WIDTH),
    DEFAULT_TILE_WIDTH,
  )
  .action(writeContactSheet)
  .parseAsync();
