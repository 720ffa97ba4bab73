import { findNameProblem, normalizeName } from './names';

test.each([
  ['surrounding spaces', '  Ash\u3000', 'Ash'],
  ['a pasted line break', 'Ash\r\nFord', 'Ash Ford'],
  ['pasted direction marks', '\u202aAsh\u202c', 'Ash'],
  ['a name of invisible characters', '\u3164\u200d\u2060', ''],
  ['a joiner only outside an emoji', '🏴\u200d☠️\u200d', '🏴\u200d☠️'],
  ['a decomposed accent', 'Cafe\u0301', 'Café'],
])('normalizeName cleans %s', (_description, typedName, expectedName) => {
  expect(normalizeName(typedName)).toBe(expectedName);
});

test('an empty name is refused', () => {
  expect(findNameProblem('', [])).toBe('empty');
});

test('40 characters outside the basic plane are within the limit', () => {
  expect(findNameProblem('𠮷'.repeat(40), [])).toBeUndefined();
});

test('41 characters are too long', () => {
  expect(findNameProblem('a'.repeat(41), [])).toBe('tooLong');
});

test('names that differ only in case are duplicates', () => {
  expect(findNameProblem('STRASSE', ['Straße'])).toBe('duplicate');
});
