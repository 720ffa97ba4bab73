import { noop, range } from 'es-toolkit';

import { snapBordersToRivers } from './riverBorders';

const SIDE = 60;
const RIVER_COLUMN = 30;
const [WEST_ID, EAST_ID] = [1, 2];
/** Five region cells to a planet cell, so a border snaps from six cells away. */
const excerpt = { regionGrid: { width: SIDE, height: SIDE }, regionRect: { height: SIDE / 5 } };
const riverCells = range(SIDE).map((row) => ({
  index: row * SIDE + RIVER_COLUMN,
  point: [RIVER_COLUMN + 0.5, row + 0.5],
}));

/** By row, the first column of the eastern province after snapping. */
function snapBorder(borderColumn) {
  const provinceIds = new Int32Array(SIDE * SIDE).map((_, index) =>
    index % SIDE < borderColumn ? WEST_ID : EAST_ID,
  );
  snapBordersToRivers(excerpt, [{ river: { id: 1 }, cells: riverCells }], provinceIds, noop);
  return range(SIDE).map((row) => provinceIds.indexOf(EAST_ID, row * SIDE) - row * SIDE);
}

test('a border beside a river moves onto it', () => {
  const borderColumn = snapBorder(RIVER_COLUMN + 4)[SIDE / 2];
  expect([RIVER_COLUMN, RIVER_COLUMN + 1]).toContain(borderColumn);
});

test('a border far from a river stays', () => {
  expect(new Set(snapBorder(RIVER_COLUMN + 12))).toEqual(new Set([RIVER_COLUMN + 12]));
});

test('a border stays where it meets the edge of the region', () => {
  expect(snapBorder(RIVER_COLUMN + 4)[0]).toBe(RIVER_COLUMN + 4);
});
