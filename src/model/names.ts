import { MAX_NAME_LENGTH } from './limits';

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

/** Soft hyphens, direction marks and word joiners, which come along with pasted text. */
const FORMAT_CHARACTERS = /[\u00ad\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
/** White space, control characters, the zero-width space and the Hangul fillers. */
const BLANK_RUNS = /[\s\p{Cc}\u200b\u3164\uffa0]+/gu;
/** A zero-width joiner or non-joiner has an effect only between two characters. */
const OUTER_BLANKS = /^( |\u200c|\u200d)+|( |\u200c|\u200d)+$/g;

/** The stored form of a typed name: NFC, trimmed, with single spaces and nothing invisible. */
export function normalizeName(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .normalize('NFC')
    .replace(BLANK_RUNS, ' ')
    .replace(OUTER_BLANKS, '');
}

/** Normalized names with equal keys are duplicates. Upper-casing first folds ß and ς too. */
export function getNameKey(name: string): string {
  return name.toUpperCase().toLowerCase();
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Checks a normalized `name` against the length limits and the other names of its level. */
export function findNameProblem(
  name: string,
  otherNames: readonly string[],
): NameProblem | undefined {
  if (name === '') return 'empty';
  if (countCharacters(name) > MAX_NAME_LENGTH) return 'tooLong';
  const key = getNameKey(name);
  return otherNames.some((otherName) => getNameKey(otherName) === key) ? 'duplicate' : undefined;
}
