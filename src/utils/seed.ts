import { randomInt } from 'es-toolkit';

import { MAX_SEED } from '@model/limits';

type SeedProblem = 'empty' | 'negative' | 'fractional' | 'tooLarge' | 'notANumber';
type SeedResult =
  { seed: number; problem?: undefined } | { seed?: undefined; problem: SeedProblem };

/** Rolled seeds stay short enough to read aloud; a typed one may be as large as `MAX_SEED`. */
const ROLLED_SEED_LIMIT = 1_000_000;
/** Digits in groups of three, as in 4,294,967,295. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([, ]\d{3})+$/;

/** Reads a typed seed. Surrounding spaces, full-width digits and thousands separators are accepted. */
export function parseSeed(typedText: string): SeedResult {
  const text = typedText.normalize('NFKC').trim();
  if (text === '') return { problem: 'empty' };
  const digits = GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : text;
  if (/^[-−–ー]\s*[\d.,]+$/.test(digits)) return { problem: 'negative' };
  if (/^\d*[.,]\d*$/.test(digits)) return { problem: 'fractional' };
  if (!/^\d+$/.test(digits)) return { problem: 'notANumber' };
  const seed = Number(digits);
  return seed > MAX_SEED ? { problem: 'tooLarge' } : { seed };
}

export function rollSeed(): number {
  return randomInt(ROLLED_SEED_LIMIT);
}
