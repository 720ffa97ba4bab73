import { findLastRunColumns, findRunStarts } from './runs';

const size = { width: 3, height: 2 };
const labels = Uint16Array.of(7, 7, 4, 4, 4, 4);

test('a run starts at each change of label and at each row', () => {
  expect(findRunStarts(size, labels)).toEqual([0, 2, 3, 6]);
});

test('each cell gets the last column of its run', () => {
  expect([...findLastRunColumns(size, labels)]).toEqual([1, 1, 2, 2, 2, 2]);
});
