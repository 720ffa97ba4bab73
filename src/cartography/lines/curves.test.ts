import { generalizeLines, roughenLine } from './curves';

const straightLine = [
  [10, 20],
  [25, 20],
  [50, 20],
];

test('roughening keeps every vertex, so that lines which met still meet', () => {
  expect(roughenLine(straightLine)).toEqual(expect.arrayContaining(straightLine));
});

test('roughening bends a straight line by less than a cell', () => {
  const maxOffset = Math.max(...roughenLine(straightLine).map(([, y]) => Math.abs(y - 20)));
  expect(maxOffset).toBeGreaterThan(0.1);
  expect(maxOffset).toBeLessThan(1);
});

test('generalizing joins touching lines and keeps separate ones apart', () => {
  const lines = [
    [
      [0, 0],
      [1, 0],
    ],
    [
      [1, 0],
      [9, 0],
    ],
    [
      [0, 5],
      [1, 5],
    ],
  ];
  expect(generalizeLines(lines, 3)).toEqual([
    [
      [0, 0],
      [9, 0],
    ],
    [
      [0, 5],
      [1, 5],
    ],
  ]);
});
