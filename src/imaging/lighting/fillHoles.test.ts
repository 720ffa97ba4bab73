import { fillHoles } from './fillHoles';

const SIZE = { width: 5, height: 3 };
const RIM = [7, 7, 7, 7, 7];

const fillMiddleRow = (row) => Array.from(fillHoles(SIZE, [...RIM, ...row, ...RIM]).slice(5, 10));

test('an enclosed dark area rises to the lowest point of its rim', () => {
  expect(fillMiddleRow([7, 1, 2, 1, 5])).toEqual([7, 5, 5, 5, 5]);
});

test('a dark area that reaches the border stays', () => {
  expect(fillMiddleRow([7, 3, 2, 1, 1])).toEqual([7, 3, 2, 1, 1]);
});
