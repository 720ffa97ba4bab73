import { flattenObject, isSubset } from 'es-toolkit';

import { createAppError } from '@model/errors';

import { en } from './en';
import { getErrorMessage } from './errorMessage';
import { i18n } from './i18n';
import { ja } from './ja';
import { ko } from './ko';

const englishStrings = flattenObject(en);

function listPlaceholders(text: string) {
  return text.match(/\{\{\w+/g) ?? [];
}

function findKeys(strings: object, isMatch: (text: string, key: string) => boolean) {
  return Object.entries(flattenObject(strings))
    .filter(([key, text]) => isMatch(text, key))
    .map(([key]) => key);
}

test.each([
  ['Korean', ko],
  ['Japanese', ja],
])('every %s string has the placeholders of the English one', (_language, strings) => {
  const differingKeys = findKeys(
    strings,
    (text, key) => !isSubset(listPlaceholders(text), listPlaceholders(englishStrings[key])),
  );
  expect(differingKeys).toEqual([]);
});

test('no Korean string puts a fixed particle after a placeholder', () => {
  expect(
    findKeys(ko, (text) => /\}\}[’”']?(이|가|을|를|은|는|와|과|으로|로)[\s(]/.test(text)),
  ).toEqual([]);
});

test('English strings use American spelling', () => {
  expect(
    findKeys(en, (text) => /olour|ighbour|etre|entre|icence|ancelled|grey/i.test(text)),
  ).toEqual([]);
});

test('a Korean string chooses its particle by the name', () => {
  expect(i18n.t('library.delete.title', { lng: 'ko', name: 'Varn' })).toBe('Varn을 삭제할까요?');
});

test.each([
  ['en', 1, '1 map'],
  ['en', 1200, '1,200 maps'],
  ['ko', 1, '지도 1개'],
  ['ja', 1, '1枚の地図'],
])('the %s count of %d reads %s', (lng, count, expectedText) => {
  expect(i18n.t('library.mapCount', { lng, count })).toBe(expectedText);
});

test('a name is shown as typed, even if it looks like markup', () => {
  const name = "<Ash> & {{name}} $t(common.ok) $& O'Dell";
  expect(i18n.t('library.actions.duplicated', { name })).toBe(`Added ${name}`);
});

test('the message for an oversized backup states the limits', () => {
  expect(getErrorMessage(createAppError('backupTooLarge', ''))).toMatch(/[\d,]+ maps and \d+ GB/);
});
