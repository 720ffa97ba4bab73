import { connectSettlements } from '@editing/routing';
import { createSettlement } from '@generation/settlement/createSettlement';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { countSplitLandmasses, findWetRoadIds } from '../../../test/fixtures/roadChecks';
import { updateRoads } from './updateRoads';

const baseMap = generateTestMap();
const { settlements, roads } = baseMap.politics;
const cityIds = settlements
  .filter(({ kind }) => kind === 'city')
  .map(({ id }) => id)
  .slice(0, 4);
const villages = settlements.filter(({ kind }) => kind === 'village');
const towns = settlements.filter(({ kind }) => kind !== 'village');
const [{ x, y }] = villages.slice(villages.length / 2);

const replacePolitics = (map, changes) => ({ ...map, politics: { ...map.politics, ...changes } });
const listOwnRoads = (map, id) =>
  map.politics.roads.filter(({ fromId, toId }) => fromId === id || toId === id);

function applyChange(changedSettlements, id) {
  const map = replacePolitics(baseMap, { settlements: changedSettlements });
  return replacePolitics(map, { roads: updateRoads(map, id) });
}

describe('an added town', () => {
  const town = createSettlement(baseMap, { x, y, kind: 'town' });
  const map = applyChange([...towns, town], town.id);

  test('joins the network of its landmass', () => {
    expect(countSplitLandmasses(map)).toBe(0);
  });

  test('leaves the other roads as they are', () => {
    expect(map.politics.roads.slice(0, roads.length)).toEqual(roads);
  });
});

describe.each(cityIds)('city %i', (id) => {
  const movedMap = applyChange(
    towns.map((town) => (town.id === id ? { ...town, x, y } : town)),
    id,
  );
  const deletedMap = applyChange(
    towns.filter((town) => town.id !== id),
    id,
  );

  test('takes its roads along when it moves', () => {
    expect(
      listOwnRoads(movedMap, id).filter(({ points: [start] }) => start[0] !== x || start[1] !== y),
    ).toEqual([]);
  });

  test('has no roads once it is deleted', () => {
    expect(listOwnRoads(deletedMap, id)).toEqual([]);
  });

  test('leaves the network connected when it moves or is deleted', () => {
    expect([movedMap, deletedMap].map(countSplitLandmasses)).toEqual([0, 0]);
  });

  test('causes no road over water', () => {
    expect([movedMap, deletedMap].flatMap(findWetRoadIds)).toEqual([]);
  });
});

test('a settlement that has not moved keeps its roads', () => {
  expect(updateRoads(baseMap, roads[0].fromId)).toBe(roads);
});

test('several new towns are connected in one call', () => {
  const newTowns = villages.map((village) => ({ ...village, kind: 'town' }));
  const map = replacePolitics(baseMap, { settlements: [...towns, ...newTowns] });
  const connectedRoads = connectSettlements(
    map,
    newTowns.map(({ id }) => id),
  ).politics.roads;
  expect(countSplitLandmasses(replacePolitics(map, { roads: connectedRoads }))).toBe(0);
});
