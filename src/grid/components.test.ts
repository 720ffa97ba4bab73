import { PLANET_BOUNDS } from '@model/geometry';

import { labelComponents } from './components';

function findIslands(rows, connectivity, bounds) {
  const size = { width: rows[0].length, height: rows.length, bounds };
  const classes = Uint8Array.from(rows.join(''), (symbol) => (symbol === '#' ? 1 : 0));
  return labelComponents(size, classes, connectivity).components.filter(({ value }) => value === 1);
}

test('two arms that meet further down are one component', () => {
  expect(findIslands(['#.#', '###'], 4)).toEqual([{ value: 1, cellCount: 5, touchesEdge: true }]);
});

test.each([
  [4, 2],
  [8, 1],
])(
  'with connectivity %d, cells that touch at a corner make %d components',
  (connectivity, expectedCount) => {
    expect(findIslands(['#.', '.#'], connectivity)).toHaveLength(expectedCount);
  },
);

test('a surrounded component does not touch the edge', () => {
  expect(findIslands(['...', '.#.', '...'], 4)[0].touchesEdge).toBe(false);
});

test('a component of a planet continues across the antimeridian', () => {
  expect(findIslands(['#.#'], 4, PLANET_BOUNDS)).toHaveLength(1);
});
