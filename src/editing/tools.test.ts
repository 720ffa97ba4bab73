import { BLOCK_SIZE, createBlockMap } from '../../test/fixtures/blockMap';
import { changeTool, listTargetIds, resolveTap } from './tools';

const map = createBlockMap(['Aa1* Ab1 Ba1* Ca1* ... Da1*']);
const getBlockCenter = (column) => [(column + 0.5) * BLOCK_SIZE, BLOCK_SIZE / 2];

test('the first tap of Remove selects the unit', () => {
  const state = { level: 'province', tool: 'remove' };
  expect(resolveTap(map, state, getBlockCenter(1))).toEqual({ kind: 'select', selectedId: 1 });
});

test('a tap of Remove on the selected unit removes it', () => {
  const state = { level: 'province', tool: 'remove', selectedId: 1 };
  expect(resolveTap(map, state, getBlockCenter(1)).operation).toEqual({
    type: 'remove',
    payload: { unitLevel: 'province', unitId: 1 },
  });
});

test('Merge moves the selected unit into the tapped one', () => {
  const state = { level: 'country', tool: 'merge', selectedId: 0 };
  expect(resolveTap(map, state, getBlockCenter(2)).operation.payload).toMatchObject({
    sourceId: 0,
    targetId: 1,
  });
});

test.each([4, 9])('a tap at sea or beyond the grid (column %i) clears the selection', (column) => {
  expect(
    resolveTap(map, { level: 'country', tool: 'merge', selectedId: 0 }, getBlockCenter(column)),
  ).toEqual({ kind: 'select' });
});

test('Remove refuses an island at the first tap', () => {
  expect(resolveTap(map, { level: 'country', tool: 'remove' }, getBlockCenter(5)).refusal).toEqual({
    reason: 'noLandNeighbor',
    entityName: 'D',
  });
});

test('the targets of Merge are the neighbours of the selection', () => {
  expect(listTargetIds(map, { level: 'country', tool: 'merge', selectedId: 1 }).sort()).toEqual([
    0, 2,
  ]);
});

test('the targets of Split are the units whose parent survives', () => {
  expect(listTargetIds(map, { level: 'province', tool: 'split' })).toEqual([0, 1]);
});

test('choosing Split on the country layer moves to provinces and drops the selection', () => {
  expect(changeTool({ level: 'country', tool: 'select', selectedId: 0 }, 'split')).toEqual({
    level: 'province',
    tool: 'split',
  });
});
