import { range } from 'es-toolkit';

import { getRiverLines } from './riverLines';

const KM_PER_CELL = 2;
const viewport = { x: 0, y: 0, scale: 4, width: 400, height: 400 };

function createRiver(mouthDischarge) {
  return {
    points: range(41).map((index) => [2 * index, 10]),
    pointDischarges: range(41).map((index) => (mouthDischarge * (index + 1)) / 41),
  };
}

test('a river widens towards its mouth in reaches that join end to end', () => {
  const reaches = getRiverLines([createRiver(900)], KM_PER_CELL, viewport).flatMap(
    ({ lines }) => lines,
  );
  expect(reaches.length).toBeGreaterThan(4);
  expect(reaches.slice(1).map((line) => line[0])).toEqual(
    reaches.slice(0, -1).map((line) => line.at(-1)),
  );
});

test('the widest reach ends at the mouth', () => {
  const widest = getRiverLines([createRiver(900)], KM_PER_CELL, viewport).at(-1);
  expect(widest.lines[0].at(-1)).toEqual([320, 40]);
});

test('a delta branch starts at its full width', () => {
  const branch = { ...createRiver(900), pointDischarges: range(41).map(() => 900) };
  expect(getRiverLines([branch], KM_PER_CELL, viewport)).toHaveLength(1);
});

test('a stream shows only in a close view', () => {
  const isShown = (scale) =>
    getRiverLines([createRiver(3)], KM_PER_CELL, { ...viewport, scale }).length > 0;
  expect([0.4, 8].map(isShown)).toEqual([false, true]);
});

test('a river outside the viewport is culled', () => {
  expect(getRiverLines([createRiver(900)], KM_PER_CELL, { ...viewport, y: 200 })).toEqual([]);
});
