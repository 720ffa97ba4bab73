import { SILENT_CONTEXT } from '@model/jobContext';

import { createBlockMap, listUnitNames } from '../../test/fixtures/blockMap';
import { popOperation, pushOperation, replayOperations } from './history';

const map = createBlockMap(['Aa1* Ba1* Ca1*']);
const createRemoval = (unitId) => ({ type: 'remove', payload: { unitLevel: 'country', unitId } });

test('Undo takes back one operation', () => {
  const history = [createRemoval(0), createRemoval(2)].reduce(pushOperation, { map, entries: [] });
  expect(listUnitNames(popOperation(history).map, 'country')).toEqual(['B', 'C']);
});

test('a stroke that changes nothing is not recorded', () => {
  const stroke = { type: 'paint', payload: { unitLevel: 'country', targetId: 0, countyIds: [0] } };
  expect(pushOperation({ map, entries: [] }, stroke).entries).toEqual([]);
});

test('a replay skips an operation that is now refused and keeps the later ones', () => {
  const rename = { type: 'rename', payload: { unitLevel: 'country', unitId: 0, name: 'B' } };
  const history = replayOperations(map, [rename, createRemoval(2)], SILENT_CONTEXT);
  expect(listUnitNames(history.map, 'country')).toEqual(['A', 'B']);
});

test('the undo record of a removal leaves out the units that only changed their index', () => {
  const [{ undoRecord }] = pushOperation({ map, entries: [] }, createRemoval(0)).entries;
  expect(undoRecord.countries).toMatchObject({ removed: [[0, { name: 'A' }]], replaced: [] });
});
