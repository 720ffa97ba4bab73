import { Option, type Command } from 'commander';
import { range } from 'es-toolkit';

import type { GenerationRequest } from '@model/generationRequest';
import { MAX_SEED } from '@model/limits';
import { DEFAULT_PARAMS, MAP_SIZES, type MapSize } from '@model/project';

import { createIntegerParser } from './optionParsers';

const MAX_SEED_COUNT = 100;

/** Selects Random maps of consecutive seeds, with the default parameters. */
export interface SeedOptions {
  size: MapSize;
  firstSeed: number;
  seedCount: number;
}

export function addSeedOptions(command: Command, defaultSeedCount: number): Command {
  return command
    .addOption(new Option('--size <size>').choices(MAP_SIZES).default(DEFAULT_PARAMS.size))
    .option(
      '--first-seed <seed>',
      'the first of the consecutive seeds',
      createIntegerParser(0, MAX_SEED),
      1,
    )
    .option(
      '--seed-count <count>',
      'the number of maps',
      createIntegerParser(1, MAX_SEED_COUNT),
      defaultSeedCount,
    );
}

export function createSeedRequests({
  size,
  firstSeed,
  seedCount,
}: SeedOptions): GenerationRequest[] {
  return range(firstSeed, firstSeed + seedCount).map((seed) => ({
    mode: 'random',
    params: { ...DEFAULT_PARAMS, size, seed },
    nameLanguage: 'en',
  }));
}
