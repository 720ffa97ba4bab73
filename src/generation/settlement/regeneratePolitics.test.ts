import { maxBy, minBy, pick } from 'es-toolkit';

import { traceTopology } from '@grid/topology/traceTopology';
import { getUnitParts, hasDryLand } from '@model/adjacency';
import { getCellIndex } from '@model/geometry';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { getById } from '@model/memoize';
import { getCountyOwnerIds, getCountyOwners, getUnitCountyIds } from '@model/ownership';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { assignPlanetIds } from '../planet/planetIds';
import { regeneratePolitics } from './regeneratePolitics';

const baseMap = generateTestMap();
const { grid, terrain, politics: basePolitics } = baseMap;
const getElevation = ({ x, y }) => terrain.layers.elevation[getCellIndex(grid, x, y)];

function editEntity(map, listName, id, changes) {
  const entities = map.politics[listName].map((entity) =>
    entity.id === id ? { ...entity, ...changes, isUserEdited: true } : entity,
  );
  return { ...map, politics: { ...map.politics, [listName]: entities } };
}

function regenerateMap(map, seaLevel = 0) {
  const leveledMap = {
    ...map,
    seaLevel,
    topology: seaLevel === 0 ? map.topology : traceTopology(grid, terrain.layers, seaLevel),
  };
  return { ...leveledMap, politics: regeneratePolitics(leveledMap, SILENT_CONTEXT) };
}

describe.each([-400, 0, 100, 400])('at a sea level of %i m', (seaLevel) => {
  test('the map is valid', () => {
    expect(findInvariantViolations(regenerateMap(baseMap, seaLevel))).toEqual([]);
  });

  test.each([1, 3])('the map is valid when one entity in %i is edited', (interval) => {
    let map = baseMap;
    for (const listName of ['countries', 'provinces', 'commanderies', 'settlements']) {
      const editedEntities = basePolitics[listName].filter(({ id }) => id % interval === 0);
      for (const { id } of editedEntities) map = editEntity(map, listName, id, {});
    }
    expect(findInvariantViolations(regenerateMap(map, seaLevel))).toEqual([]);
  });
});

test('counties that were flooded during Re-place adjoin their country when the sea falls', () => {
  const raised = regenerateMap(baseMap, 400);
  const lowered = { ...baseMap, politics: raised.politics };
  const wasFlooded = (countyId) => !hasDryLand(raised.topology, countyId);
  const exclaveIds = raised.politics.countries
    .flatMap(({ id }) => getUnitParts(lowered, 'country', id))
    .filter((countyIds) => countyIds.every(wasFlooded))
    .flat();
  const floodedCounties = raised.politics.counties.filter(({ id }) => wasFlooded(id));
  expect(exclaveIds.length / floodedCounties.length).toBeLessThan(0.3);
});

test('an inherited province keeps its flooded counties', () => {
  const region = assignPlanetIds(baseMap);
  const { politics } = regenerateMap(region, 200);
  const provinceIds = getCountyOwnerIds(politics, 'province');
  const movedIds = politics.provinces.flatMap(({ id }) =>
    getUnitCountyIds(region.politics, 'province', id).filter(
      (countyId) => provinceIds[countyId] !== id,
    ),
  );
  expect(movedIds).toEqual([]);
});

test('the same map gives the same politics', () => {
  expect(regenerateMap(baseMap).politics).toEqual(regenerateMap(baseMap).politics);
});

test('a second Re-place gives another arrangement', () => {
  const firstMap = regenerateMap(baseMap);
  expect(regenerateMap(firstMap).politics.counties).not.toEqual(firstMap.politics.counties);
});

test('an edited settlement keeps its position, name, kind, population and note', () => {
  const village = basePolitics.settlements.find(({ kind }) => kind === 'village');
  const changes = { name: 'Quillon', kind: 'town', population: 1234, note: 'The inn' };
  const { politics } = regenerateMap(editEntity(baseMap, 'settlements', village.id, changes));
  expect(getById(politics.settlements, village.id)).toMatchObject({
    ...pick(village, ['x', 'y']),
    ...changes,
  });
});

test('an edited settlement under water is removed', () => {
  const { id } = minBy(basePolitics.settlements, getElevation);
  const { politics } = regenerateMap(
    editEntity(baseMap, 'settlements', id, { name: 'Quillon' }),
    100,
  );
  expect(politics.settlements.map(({ name }) => name)).not.toContain('Quillon');
});

test('an edited country regrows from its seat with its name, colour, note and culture', () => {
  const { id, seatCountyId, cultureId } = basePolitics.countries[1];
  const changes = { name: 'Quillon', color: '#123456', note: 'At war' };
  const { politics } = regenerateMap(editEntity(baseMap, 'countries', id, changes));
  expect(getById(politics.countries, id)).toMatchObject({ ...changes, seatCountyId, cultureId });
});

test.each(['provinces', 'commanderies'])(
  'edited %s regrow from their seats with their names',
  (listName) => {
    const { id, seatCountyId } = basePolitics[listName].at(-1);
    const { politics } = regenerateMap(editEntity(baseMap, listName, id, { name: 'Quillon' }));
    expect(getById(politics[listName], id)).toMatchObject({ name: 'Quillon', seatCountyId });
  },
);

test('an edited province stays in its edited country', () => {
  const { id, countryId } = basePolitics.provinces.at(-1);
  const map = editEntity(editEntity(baseMap, 'provinces', id, {}), 'countries', countryId, {});
  expect(getById(regenerateMap(map).politics.provinces, id).countryId).toBe(countryId);
});

test('a capital that the user chose stays the capital', () => {
  const { id, countyId } = maxBy(basePolitics.settlements, getElevation);
  const { country } = getCountyOwners(basePolitics, countyId);
  const map = editEntity(editEntity(baseMap, 'settlements', id, {}), 'countries', country.id, {
    capitalSettlementId: id,
  });
  expect(getById(regenerateMap(map).politics.countries, country.id).capitalSettlementId).toBe(id);
});

test('a kept name is not generated again', () => {
  const regenerateNames = (name) =>
    regenerateMap(editEntity(baseMap, 'countries', 0, { name })).politics.countries.map(
      (country) => country.name,
    );
  const generatedName = regenerateNames('Quillon')[1];
  expect(regenerateNames(generatedName.toUpperCase())).not.toContain(generatedName);
});

test('villages are filled again at the chosen density', () => {
  const { politics } = regenerateMap({
    ...baseMap,
    politics: { ...basePolitics, villageDensity: 'low' },
  });
  expect(politics.settlements.some(({ isFillVillage }) => isFillVillage)).toBe(true);
});
