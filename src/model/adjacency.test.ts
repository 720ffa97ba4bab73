import { createBlockMap } from '../../test/fixtures/blockMap';
import { getUnitBorders, getUnitParts } from './adjacency';

test('a unit’s border length is summed over its counties', () => {
  const map = createBlockMap(['Aa1* Ba1* Aa1']);
  expect([...getUnitBorders(map, 'country', 0)]).toEqual([[1, 2 * 32]]);
});

test('an island is a part of its own', () => {
  const map = createBlockMap(['Aa1* Aa1 ... Aa1']);
  expect(getUnitParts(map, 'country', 0)).toEqual([[0, 1], [2]]);
});
