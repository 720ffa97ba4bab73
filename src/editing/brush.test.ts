import { BLOCK_SIZE, createBlockMap } from '../../test/fixtures/blockMap';
import { listBrushedCountyIds } from './brush';

test('a fast stroke takes every county between two touch events, and no sea', () => {
  const map = createBlockMap(['Aa1* Aa1 Aa1 ... Aa1']);
  const [from, to] = [1.5, 4.5].map((column) => [column * BLOCK_SIZE, BLOCK_SIZE / 2]);
  expect(listBrushedCountyIds(map, from, to, 2)).toEqual([1, 2, 3]);
});
