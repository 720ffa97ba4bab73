import { createFormatters } from '@i18n/formatters';
import { getEntities, NAMED_ENTITY_KINDS } from '@model/entities';
import { getCountyOwners } from '@model/ownership';

import { generateTestMap } from '../../../../test/fixtures/generateTestMap';
import { describeEconomy } from '../describeEntity';

import { listEntityStats } from './entityStats';

const landmarks = [{ id: 0, kind: 'ruin' as const, name: 'Old Keep', x: 256, y: 192 }];
const formatters = createFormatters('en', 'km');

test('a settlement’s card gives its population, nation and province', () => {
  const map = generateTestMap();
  const [{ id, population, countyId }] = map.politics.settlements;
  const { country, province } = getCountyOwners(map.politics, countyId);
  expect(listEntityStats(map, { kind: 'settlement', id }, formatters)).toMatchObject([
    { label: 'Population', value: population.toLocaleString('en') },
    { label: 'Nation', value: country.name },
    { label: 'Province', value: province.name },
  ]);
});

test('a settlement is described by its economy and its river', () => {
  const map = generateTestMap();
  const river = map.terrain.rivers.find(({ name }) => name !== undefined);
  const town = {
    ...map.politics.settlements[0],
    id: -1,
    kind: 'town',
    economy: 'mining',
    riverId: river.id,
  };
  expect(describeEconomy(map, town)).toBe(`Mining town on the ${river.name}`);
});

test.each([...NAMED_ENTITY_KINDS, 'deposit'] as const)('every %s has readable figures', (kind) => {
  const map = { ...generateTestMap(), landmarks };
  const stats = getEntities(map, kind).flatMap(({ id }) =>
    listEntityStats(map, { kind, id }, formatters),
  );
  expect(stats.length).toBeGreaterThan(0);
  expect(stats.filter(({ value }) => /^$|NaN|undefined|\{\{/.test(value))).toEqual([]);
});

test('a landmark at sea gives its depth, in feet beside miles', () => {
  const map = { ...generateTestMap(), landmarks: [{ ...landmarks[0], x: 1, y: 1 }] };
  const [stat] = listEntityStats(map, { kind: 'landmark', id: 0 }, createFormatters('en', 'mi'));
  expect(stat).toEqual({ label: 'Depth', value: expect.stringMatching(/^[\d,]+ ft$/) });
});
