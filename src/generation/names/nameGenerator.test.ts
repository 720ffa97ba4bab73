import { intersection, range } from 'es-toolkit';

import { createRandom } from '@generation/random';
import { getNameKey } from '@model/names';

import { CULTURES } from './cultures';
import { ENGLISH } from './english/english';
import { KOREAN } from './korean/korean';
import { createNameGenerator } from './nameGenerator';

const ANGLIC_CULTURE_ID = 0;
const NORDIC_CULTURE_ID = 1;
const PLACE_TOPICS =
  'country province commandery city town village mouth harbor ford lakeside oasis mine hill forest'.split(
    ' ',
  );

function createNames(nameLanguage, cultureId, topic, count, reservedKeySets = []) {
  const names = createNameGenerator(nameLanguage, createRandom(1, 'test'), reservedKeySets);
  return range(count).map(() => names.createPlaceName(cultureId, topic));
}

describe.each([
  ['en', ENGLISH, /^[A-Z][a-z]+([ -][A-Za-z][a-z]+)*$/],
  ['ko', KOREAN, /^[가-힣]+( [가-힣]+)*$/],
])('in %s', (nameLanguage, language, expectedForm) => {
  const isMalformed = (name) => !expectedForm.test(name) || name.length > 40;

  describe('20,000 villages of one culture', () => {
    const names = createNames(nameLanguage, ANGLIC_CULTURE_ID, 'village', 20_000);

    test('all have different names', () => {
      expect(new Set(names.map(getNameKey)).size).toBe(names.length);
    });

    test('need no numbers and no more than 40 characters', () => {
      expect(names.filter(isMalformed)).toEqual([]);
    });
  });

  test.each([...CULTURES.keys()])(
    'culture %i has well-formed names for every topic',
    (cultureId) => {
      const generator = createNameGenerator(nameLanguage, createRandom(2, 'test'), []);
      const names = range(30).flatMap(() => [
        ...PLACE_TOPICS.map((topic) => generator.createPlaceName(cultureId, topic)),
        ...Object.keys(language.features).map((topic) =>
          generator.createFeatureName(cultureId, topic),
        ),
      ]);
      expect(names.filter(isMalformed)).toEqual([]);
    },
  );

  test('two cultures share no town names', () => {
    const [first, second] = [ANGLIC_CULTURE_ID, NORDIC_CULTURE_ID].map((cultureId) =>
      createNames(nameLanguage, cultureId, 'town', 100),
    );
    expect(intersection(first, second)).toEqual([]);
  });
});

test.each([
  ['en', 'ford', /(ford|bridge|bourne|brook|weir)$/],
  ['en', 'harbor', /(haven|port|sea|hithe|quay|strand)$/],
  ['en', 'mine', /(delve|forge|lode|Mine)$/],
  ['ko', 'ford', /(나루|여울|내|다리)$/],
  ['ko', 'hill', /(재|뫼|고개|마루)$/],
])('a name in %s for a %s has a fitting ending', (nameLanguage, topic, expectedEnding) => {
  for (const name of createNames(nameLanguage, ANGLIC_CULTURE_ID, topic, 20))
    expect(name).toMatch(expectedEnding);
});

test('a town at the mouth of a river shares its stem', () => {
  const names = createNameGenerator('en', createRandom(1, 'test'), []);
  const riverName = names.createFeatureName(ANGLIC_CULTURE_ID, 'river');
  const stem = riverName.replace('River', '').trim();
  expect(names.createPlaceName(ANGLIC_CULTURE_ID, 'mouth', riverName)).toMatch(
    new RegExp(`^${stem}`),
  );
});

test('reserved names are not generated', () => {
  const firstNames = createNames('en', ANGLIC_CULTURE_ID, 'city', 50);
  const secondNames = createNames('en', ANGLIC_CULTURE_ID, 'city', 50, [
    new Set(firstNames.map(getNameKey)),
  ]);
  expect(intersection(firstNames, secondNames)).toEqual([]);
});

test.each([
  ['an obscenity across two elements', ENGLISH, 'Rushithe'],
  ['a name from a well-known book', ENGLISH, 'Winterfell'],
  ['a repeated element', ENGLISH, 'Holtholt'],
  ['a Korean obscenity', KOREAN, '나루자지'],
  ['a real Korean river', KOREAN, '한강'],
])('%s is refused', (_description, language, name) => {
  expect(language.isAcceptable(name)).toBe(false);
});

test.each([
  ['*ton', 'Hart', 'Harton'],
  ['*enay', 'Roche', 'Rochenay'],
  ['Aber*', 'Farran', 'Aberfarran'],
  ['Caer *', 'Idris', 'Caer Idris'],
])('the pattern %s makes %s into %s', (pattern, stem, expectedName) => {
  expect(ENGLISH.applyPattern(pattern, stem)).toBe(expectedName);
});
