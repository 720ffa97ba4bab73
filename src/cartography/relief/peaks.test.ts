import { SILENT_CONTEXT } from '@model/jobContext';

import { findPeaks, getZoomStep } from './peaks';

const grid = { width: 200, height: 80 };
const RIDGE_Y = 41;

function findPeaksOf(getElevation) {
  const elevation = Float32Array.from({ length: grid.width * grid.height }, (_, index) =>
    getElevation(Math.floor(index / grid.width)),
  );
  return findPeaks(grid, elevation, SILENT_CONTEXT);
}

const ridgePeaks = findPeaksOf((y) => Math.max(10, 3000 - 200 * Math.abs(y - RIDGE_Y)));

test('peaks stand on the crest of a ridge', () => {
  const rows = Array.from(ridgePeaks.cellIndices, (index) => Math.floor(index / grid.width));
  expect(rows.length).toBeGreaterThan(10);
  expect(rows.filter((row) => Math.abs(row - RIDGE_Y) > 2)).toEqual([]);
});

test('zooming in reveals more peaks', () => {
  const countPeaks = (scale) =>
    ridgePeaks.minZoomSteps.filter((step) => step <= getZoomStep(scale)).length;
  expect(countPeaks(4)).toBeGreaterThan(2 * countPeaks(0.4));
});

test('a high plateau has no peaks', () => {
  expect(findPeaksOf(() => 4000).cellIndices).toHaveLength(0);
});
