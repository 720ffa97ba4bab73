import { randomInt } from 'es-toolkit';

import { MAX_SEED } from '@model/limits';

import { parseWholeNumber, type WholeNumberResult } from './wholeNumber';

/** Random seeds stay short enough to read aloud; a typed one may be as large as `MAX_SEED`. */
const RANDOM_SEED_LIMIT = 1_000_000;

export function parseSeed(typedText: string): WholeNumberResult {
  return parseWholeNumber(typedText, MAX_SEED);
}

export function createRandomSeed(): number {
  return randomInt(RANDOM_SEED_LIMIT);
}
