import { Option, program } from 'commander';
import sharp from 'sharp';

import { generatePhysicalWorld } from '@generation/pipeline';
import { SILENT_CONTEXT } from '@model/jobContext';
import { GRID_SIZES } from '@model/limits';
import { DEFAULT_PARAMS, MAP_SIZES, type MapSize } from '@model/project';

import { COLOR_LAYERS, drawTerrain, type ColorLayer } from './drawTerrain';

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
  const tileHeight = GRID_SIZES[size].height * zoom;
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
  .option('--first-seed <seed>', 'the seed of the top left map', Number, 1)
  .option('--seed-count <count>', 'the number of maps', Number, 12)
  .option('--tile-width <pixels>', 'the width of one map, a multiple of 4', Number, 512)
  .action(writeContactSheet)
  .parseAsync();
