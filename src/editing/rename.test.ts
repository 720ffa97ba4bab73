import { getEntities, getEntityName, NAMED_ENTITY_KINDS } from '@model/entities';

import { createTinyMap } from '../../test/fakes/tinyMap';
import { catchRefusal, createBlockMap } from '../../test/fixtures/blockMap';
import { renameEntity } from './rename';

const map = createBlockMap(['Aa1* Ba1*']);

function renameTown(source, unitId, name) {
  return renameEntity(source, { unitLevel: 'settlement', unitId, name });
}

test.each(NAMED_ENTITY_KINDS)('a %s can be renamed', (kind) => {
  const tinyMap = createTinyMap();
  const [feature] = tinyMap.terrain.features;
  tinyMap.terrain.features = [
    { ...feature, id: 0, kind: 'range' },
    { ...feature, id: 1, kind: 'sea' },
  ];
  tinyMap.terrain.lakes = [{ id: 0, rings: [], areaKm2: 4, hasOutlet: true }];
  const [{ id }] = getEntities(tinyMap, kind);
  const renamed = renameEntity(tinyMap, { unitLevel: kind, unitId: id, name: 'Eldmere' });
  expect(getEntityName(renamed, { kind, id })).toBe('Eldmere');
});

test('a name is stored trimmed and composed, and marks the settlement as the user’s', () => {
  expect(renameTown(map, 0, '  Cafe\u0301  Royal ').politics.settlements[0]).toMatchObject({
    name: 'Caf\u00e9 Royal',
    isUserEdited: true,
  });
});

test('a name that differs from another only in case, spacing and composition is a duplicate', () => {
  const renamed = renameTown(map, 0, 'Caf\u00e9');
  expect(catchRefusal(() => renameTown(renamed, 1, ' CAFE\u0301 '))).toEqual({
    reason: 'duplicate',
  });
});

test('an entity can take its own name in another case', () => {
  expect(renameTown(map, 0, 'TOWN 0').politics.settlements[0].name).toBe('TOWN 0');
});

test('a settlement can share its name with a country', () => {
  expect(renameTown(map, 0, 'B').politics.settlements[0].name).toBe('B');
});

test.each([
  ['   ', 'empty'],
  ['🏰'.repeat(40), undefined],
  ['🏰'.repeat(41), 'tooLong'],
])('length is counted in characters after trimming (case %#)', (name, expectedReason) => {
  expect(catchRefusal(() => renameTown(map, 0, name))?.reason).toBe(expectedReason);
});

test('a country takes a new colour with its name', () => {
  const renamed = renameEntity(map, {
    unitLevel: 'country',
    unitId: 1,
    name: 'B',
    color: '#AABBCC',
  });
  expect(renamed.politics.countries[1]).toMatchObject({ color: '#aabbcc', isUserEdited: true });
});
