import { createTextLine, listAbbreviations, wrapText } from './text';

const countUnits = (text: string) => text.length;

test('a name wraps at the space nearest to its middle', () => {
  expect(wrapText('Vale of the Seven Kings', 15, countUnits)).toEqual([
    'Vale of the',
    'Seven Kings',
  ]);
});

test('a name without spaces wraps between characters', () => {
  expect(wrapText('ひがしのみやこ', 4, countUnits)).toEqual(['ひがし', 'のみやこ']);
});

test.each(['Éire', '한강', 'みやこ'])('the letters of %s can be spaced', (text) => {
  expect(createTextLine(text, 'regular', countUnits).pieces).toEqual([...text]);
});

test.each([
  ['joined letters', 'بغداد'],
  ['an emoji sequence', 'Cove 🏴‍☠️'],
  ['a combining mark', 'Spin\u0308al'],
  ['a surrogate pair', '𠮷野'],
])('text with %s stays in one piece', (_description, text) => {
  expect(createTextLine(text, 'regular', countUnits).pieces).toEqual([text]);
});

test.each([
  ['HARROWMARK', ['HARRO.', 'HAR.', 'H.']],
  ['KOLAND', ['KOL.', 'K.']],
  ['가람누리', ['가람…', '가…']],
  ['🐉🐉🐉🐉', []],
])('%s has the abbreviations %j', (text, expected) => {
  expect(listAbbreviations(text)).toEqual(expected);
});
