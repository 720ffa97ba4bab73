import { SILENT_CONTEXT } from '@model/jobContext';

import { getInlandDistance } from '../../../dev/sampleImages';
import { PREVIEW_CELL_SIZE } from './analyzeOutline';
import { listEdgeCells } from './pageBounds';
import { findStableSettings } from './stableSettings';

const SIZE = { width: 120, height: 90 };
const THRESHOLDS = [50, 40, 30, 25, 20, 15];

function findThreshold(getStrength) {
  const isMargin = new Uint8Array(SIZE.width * SIZE.height);
  const levels = isMargin.map((_, index) =>
    getStrength(index % SIZE.width, Math.floor(index / SIZE.width)),
  );
  const edgeCells = listEdgeCells(SIZE, isMargin);
  const inkMap = { ...SIZE, levels, isMargin, edgeCells, cellSize: PREVIEW_CELL_SIZE };
  return findStableSettings(inkMap, THRESHOLDS, SILENT_CONTEXT)?.threshold;
}

const isCoast = (x, y) => Math.abs(getInlandDistance(SIZE, x, y)) < 1.5;

test('a faint coast outweighs a bold title that more thresholds find', () => {
  const isTitle = (x, y) => x > 4 && x < 36 && y > 2 && y < 12;
  expect(findThreshold((x, y) => (isTitle(x, y) ? 80 : Number(isCoast(x, y)) * 20))).toBeLessThan(
    20,
  );
});

test('a coast that only the lowest threshold closes is found', () => {
  expect(findThreshold((x, y) => (isCoast(x, y) ? 16 : 0))).toBe(15);
});
