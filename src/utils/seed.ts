import { randomInt } from 'es-toolkit';

import { MAX_SEED } from '@model/limits';

import { parseWholeNumber, type WholeNumberResult } from './wholeNumber';

/** Rolled seeds stay short enough to read aloud; a typed one may be as large as `MAX_SEED`. */
const ROLLED_SEED_LIMIT = 1_000_000;

export function parseSeed(typedText: string): WholeNumberResult {
  return parseWholeNumber(typedText, MAX_SEED);
}

export function rollSeed(): number {
  return randomInt(ROLLED_SEED_LIMIT);
}
