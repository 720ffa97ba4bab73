import { MAX_NAME_LENGTH } from './limits';

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

/** The stored form of a typed name: NFC, trimmed, each run of white space one space. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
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
