import { getCountyOwners } from '@model/ownership';

import {
  catchRefusal,
  createBlockMap,
  findUnit,
  listCapitals,
  listUnitNames,
} from '../../test/fixtures/blockMap';
import { splitUnit } from './split';

function splitByName(rows, name) {
  const map = createBlockMap(rows);
  return splitUnit(map, findUnit(map, name));
}

test('a province becomes a country with a new name', () => {
  const split = splitByName(['Aa1* Ab1* Ba1*'], 'Ab');
  const { country, province } = getCountyOwners(split.politics, 1);
  expect(province.name).toBe('Ab');
  expect(listUnitNames(split, 'country')).toEqual(['A', 'B', country.name]);
});

test('the new country’s colour differs from its neighbours’', () => {
  const { countries } = splitByName(['Aa1* Ab1* Ba1*'], 'Ab').politics;
  expect(new Set(countries.map(({ color }) => color)).size).toBe(3);
});

test('when the capital splits off, each country has a capital of its own', () => {
  const split = splitByName(['Aa1** Ab1*'], 'Aa');
  expect(listCapitals(split).map(({ name }) => name)).toEqual(['Town 1', 'Town 0']);
});

test('a commandery becomes a new province of the same country', () => {
  const { politics } = splitByName(['Aa1* Aa2'], 'Aa2');
  expect(getCountyOwners(politics, 1)).toMatchObject({
    province: { id: 1 },
    country: { name: 'A' },
  });
});

test.each([
  ['a country', ['Aa1* Ab1'], 'A', 'highestLevel'],
  ['the only province', ['Aa1* Aa2'], 'Aa', 'onlyProvince'],
  ['the only province with dry land', ['Aa1* Ab1~'], 'Aa', 'onlyProvince'],
  ['the only commandery', ['Aa1* Ab1'], 'Ab1', 'onlyCommandery'],
  ['a province under water', ['Aa1* Ab1~'], 'Ab', 'underWater'],
])('splitting %s is refused', (_description, rows, name, expectedReason) => {
  expect(catchRefusal(() => splitByName(rows, name)).reason).toBe(expectedReason);
});
