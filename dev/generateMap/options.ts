import { existsSync, statSync } from 'node:fs';

import { Command, Option } from 'commander';

import type { RegionRect } from '@model/geometry';
import {
  MAX_INLAND_RANGES,
  MAX_MASSIF_STRENGTH,
  MAX_SEA_LEVEL,
  MAX_SEED,
  MAX_WIND_DIRECTION_DEG,
  MIN_SEA_LEVEL,
} from '@model/limits';
import { VILLAGE_DENSITIES, type VillageDensity } from '@model/politics';
import {
  DEFAULT_PARAMS,
  MAP_MODES,
  MAP_SIZES,
  NAME_LANGUAGES,
  type MapMode,
  type MapSize,
  type NameLanguage,
} from '@model/project';
import { MAP_STYLE_NAMES, type MapStyleName } from '@model/viewSettings';

import { createIntegerParser } from '../optionParsers';
import { parsePath } from './parsePath';
import { parseRegion } from './parseRegion';

export interface Options {
  outputDirectory: string;
  mode: MapMode;
  seed?: number;
  size?: MapSize;
  massifStrength: number;
  inlandRanges: number;
  windDirection: number;
  nameLanguage: NameLanguage;
  image?: string;
  region?: RegionRect;
  seaLevel: number;
  regeneratePolitics?: boolean;
  villageDensity?: VillageDensity;
  operationsFile?: string;
  style?: MapStyleName;
  scale: string;
}

/** Prints the cause and exits with status 1 if an option is invalid. */
export function parseOptions(): Options {
  const command = new Command('npm run generate-map --')
    .requiredOption('--output-directory <directory>', 'created if it is missing', parsePath)
    .addOption(new Option('--mode <mode>').choices(MAP_MODES).default('random'))
    .option('--seed <integer>', 'random if omitted', createIntegerParser(0, MAX_SEED))
    .addOption(
      new Option('--size <size>', 'random mode only; medium if omitted').choices(MAP_SIZES),
    )
    .option(
      '--massif-strength <integer>',
      `0 to ${MAX_MASSIF_STRENGTH}`,
      createIntegerParser(0, MAX_MASSIF_STRENGTH),
      DEFAULT_PARAMS.massifStrength,
    )
    .option(
      '--inland-ranges <integer>',
      `0 to ${MAX_INLAND_RANGES}`,
      createIntegerParser(0, MAX_INLAND_RANGES),
      DEFAULT_PARAMS.inlandRanges,
    )
    .option(
      '--wind-direction <degrees>',
      'where the wind comes from',
      createIntegerParser(0, MAX_WIND_DIRECTION_DEG),
      DEFAULT_PARAMS.windDirDeg,
    )
    .addOption(new Option('--name-language <code>').choices(NAME_LANGUAGES).default('en'))
    .option('--image <file>', 'outline and fromMap modes only', parsePath)
    .option('--region <lon0,lat0,lon1,lat1>', 'planetRegion mode only', parseRegion)
    .option(
      '--sea-level <metres>',
      `${MIN_SEA_LEVEL} to ${MAX_SEA_LEVEL}`,
      createIntegerParser(MIN_SEA_LEVEL, MAX_SEA_LEVEL),
      0,
    )
    .option('--regenerate-politics', 're-place nations and cities')
    .addOption(new Option('--village-density <density>').choices(VILLAGE_DENSITIES))
    .option('--operations-file <file>', 'JSON array of edit operations', parsePath)
    .addOption(new Option('--style <name>', 'also write <name>.png').choices(MAP_STYLE_NAMES))
    .addOption(
      new Option('--scale <factor>', 'of the picture').choices(['1', '2', '4']).default('1'),
    )
    .parse();

  const options = command.opts<Options>();
  const modesByOption = { image: ['outline', 'fromMap'], region: ['planetRegion'] };
  for (const [name, modes] of Object.entries(modesByOption)) {
    if (name in options && !modes.includes(options.mode))
      command.error(`error: --${name} requires --mode=${modes.join(' or ')}`);
  }
  if (existsSync(options.outputDirectory) && statSync(options.outputDirectory).isFile())
    command.error(`error: --output-directory ${options.outputDirectory} is a file`);
  if (options.size && options.mode !== 'random')
    console.warn(`warning: --size has no effect on --mode=${options.mode}, whose size is fixed`);
  if (options.scale !== '1' && !options.style)
    console.warn('warning: --scale has no effect without --style, since no picture is written');
  return options;
}
