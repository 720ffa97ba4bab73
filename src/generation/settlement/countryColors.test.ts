import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  rgb,
} from 'culori';
import { range } from 'es-toolkit';

import { createRandom } from '@generation/random';

import { chooseCountryColor, colorCountries, COUNTRY_COLORS } from './countryColors';
import { findNeighborPairs } from './triangulate';

const MIN_DIFFERENCE = 8;
const VISION_FILTERS = [
  (color) => color,
  filterDeficiencyProt(1),
  filterDeficiencyDeuter(1),
  filterDeficiencyTrit(1),
];

function getLeastDifference(first, second) {
  const getDifference = differenceCiede2000();
  return Math.min(
    ...VISION_FILTERS.map((filter) => getDifference(filter(rgb(first)), filter(rgb(second)))),
  );
}

test.each(COUNTRY_COLORS)(
  'every reader can tell %s from any colour chosen beside it',
  (neighborColor) => {
    for (const unusedColor of COUNTRY_COLORS) {
      const usedColors = COUNTRY_COLORS.filter((color) => color !== unusedColor);
      const chosenColor = chooseCountryColor([neighborColor], usedColors);
      expect(getLeastDifference(chosenColor, neighborColor)).toBeGreaterThan(MIN_DIFFERENCE);
    }
  },
);

test('a country without neighbours gets a colour that is not in use', () => {
  expect(chooseCountryColor([], COUNTRY_COLORS.slice(0, -1))).toBe(COUNTRY_COLORS.at(-1));
});

test.each(range(10))('no neighbours clash among 50 countries on one landmass, seed %i', (seed) => {
  const random = createRandom(seed, 'test');
  const centers = range(50).map((index) => ({
    index,
    x: random.nextFloat(),
    y: random.nextFloat(),
  }));
  const pairs = findNeighborPairs(centers).map(({ from, to }) => [from.index, to.index]);
  const neighborIndices = centers.map(({ index }) =>
    pairs.filter((pair) => pair.includes(index)).map(([first, second]) => first + second - index),
  );
  const colors = colorCountries(
    neighborIndices,
    centers.map(() => undefined),
    random,
  );
  const differences = pairs.map(([first, second]) =>
    getLeastDifference(colors[first], colors[second]),
  );
  expect(Math.min(...differences)).toBeGreaterThan(MIN_DIFFERENCE);
});
