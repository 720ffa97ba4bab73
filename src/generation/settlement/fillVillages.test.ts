import { differenceBy } from 'es-toolkit';

import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { VILLAGE_DENSITIES } from '@model/politics';
import { isFlooded } from '@model/water';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { fillVillages } from './fillVillages';

const baseMap = generateTestMap();
const applyDensity = (map, density) => ({
  ...map,
  politics: fillVillages(map, density, SILENT_CONTEXT),
});
const listFillVillages = (map) =>
  map.politics.settlements.filter(({ isFillVillage }) => isFillVillage);
const listPositions = (map) => listFillVillages(map).map(({ x, y }) => [x, y]);
const [lowMap, mediumMap, highMap] = VILLAGE_DENSITIES.map((density) =>
  applyDensity(baseMap, density),
);

test('the highest density keeps the limits of population and spacing', () => {
  expect(findInvariantViolations(highMap)).toEqual([]);
});

test('each density has at least half as many villages again as the one below', () => {
  const [lowCount, mediumCount, highCount] = [lowMap, mediumMap, highMap].map(
    (map) => listFillVillages(map).length,
  );
  expect(Math.min(mediumCount / lowCount, highCount / mediumCount)).toBeGreaterThan(1.5);
});

test('repeating a density changes nothing', () => {
  expect(applyDensity(mediumMap, 'medium').politics).toBe(mediumMap.politics);
});

test('raising the density keeps every settlement', () => {
  const { settlements } = applyDensity(lowMap, 'high').politics;
  expect(settlements.slice(0, lowMap.politics.settlements.length)).toEqual(
    lowMap.politics.settlements,
  );
});

test.each([
  ['low', lowMap],
  ['high', highMap],
])('medium density after %s settles the same plots as medium alone', (_density, map) => {
  expect(listPositions(applyDensity(map, 'medium'))).toEqual(listPositions(mediumMap));
});

test('lowering the density keeps a village that the user edited', () => {
  const [surplusVillage] = differenceBy(
    listFillVillages(highMap),
    listFillVillages(lowMap),
    ({ id }) => id,
  );
  const editedVillage = { ...surplusVillage, isUserEdited: true };
  const settlements = highMap.politics.settlements.map((settlement) =>
    settlement === surplusVillage ? editedVillage : settlement,
  );
  const editedMap = { ...highMap, politics: { ...highMap.politics, settlements } };
  expect(applyDensity(editedMap, 'low').politics.settlements).toContain(editedVillage);
});

test.each([-100, 100])(
  'villages filled at a sea level of %i m are dry at it and at the original one',
  (seaLevel) => {
    const map = applyDensity({ ...baseMap, seaLevel }, 'high');
    const highWaterMap = { ...map, seaLevel: Math.max(seaLevel, 0) };
    expect(listFillVillages(map).filter((village) => isFlooded(highWaterMap, village))).toEqual([]);
  },
);
