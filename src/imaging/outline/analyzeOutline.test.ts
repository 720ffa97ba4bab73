import { range } from 'es-toolkit';

import { SILENT_CONTEXT } from '@model/jobContext';
import { MASK_CLASS } from '@model/project';

import { getClassAtPixel, measureLandIou } from '../../../test/fixtures/maskComparison';
import {
  drawGreyImage,
  drawInk,
  extractMask,
  isCoast,
  isIsland,
  PAPER,
  SIZE,
} from '../../../test/fixtures/outlineDrawing';
import { applyMaskEdit } from '../maskEditing/applyMaskEdit';
import { getImageRect, measureLandShare } from '../maskGrid';
import { analyzeOutline, GAP_WIDTH_RANGE, THRESHOLD_RANGE } from './analyzeOutline';
import { extractOutlineMask, traceLand } from './traceLand';

const MIN_IOU = 0.93;

const isInsideMargin = (x, y, margin) => Math.min(x, y, SIZE.width - x, SIZE.height - y) < margin;
const getAngle = (x, y) => Math.atan2(y - SIZE.height / 2, x - SIZE.width / 2) + Math.PI;
const isCompassLine = (x, y) =>
  range(8).some((step) => {
    const angle = 0.07 + (step * Math.PI) / 8;
    return Math.abs((x - 420) * Math.sin(angle) - (y - 290) * Math.cos(angle)) < 0.9;
  });

describe('the island is found', () => {
  test.each([
    ['inside a closed line', drawInk(isCoast)],
    ['inside a line with a gap', drawInk((x, y) => isCoast(x, y) && Math.abs(x - 240) > 5)],
    ['as a solid shape', drawInk(isIsland)],
    ['as hatching', drawInk((x, y) => isCoast(x, y) || (isIsland(x, y) && (x + y) % 9 < 2))],
    ['in chalk on a dark board', (x, y) => (isCoast(x, y) ? 220 : 45)],
    ['as a light shape on black', (x, y) => (isIsland(x, y) ? 255 : 0)],
    ['in faint pencil under uneven light', (x, y) => (isCoast(x, y) ? 195 : PAPER) * (1 - x / 900)],
    [
      'on tilted graph paper nearly as dark as the pencil',
      (x, y) => {
        if (isCoast(x, y)) return 140;
        return (y + x * 0.04) % 24 < 1.5 || (x + 48 - y * 0.04) % 24 < 1.5 ? 170 : PAPER;
      },
    ],
    [
      'inside a drawn frame',
      drawInk((x, y) => isCoast(x, y) || (isInsideMargin(x, y, 16) && !isInsideMargin(x, y, 12))),
    ],
    [
      'on a tilted sheet on a dark table',
      drawInk(
        (x, y) => isCoast(x, y) || isInsideMargin(x + (y - 180) * 0.05, y - (x - 240) * 0.05, 20),
      ),
    ],
    ['among compass lines', drawInk((x, y) => isCoast(x, y) || isCompassLine(x, y))],
    [
      'on graph paper at a steep angle',
      drawInk(
        (x, y) => isCoast(x, y) || (y + x * 0.45) % 30 < 1.5 || (x + 300 - y * 0.45) % 30 < 1.5,
      ),
    ],
    ['inside a dotted line', drawInk((x, y) => isCoast(x, y) && getAngle(x, y) % 0.1 < 0.035)],
    [
      'among specks',
      drawInk((x, y) => isCoast(x, y) || ((x + 5 * Math.floor(y / 17)) % 23 < 3 && y % 17 < 3)),
    ],
  ])('%s', (_, getLevel) => {
    expect(measureLandIou(extractMask(getLevel), SIZE, isIsland)).toBeGreaterThan(MIN_IOU);
  });
});

test('a coast that runs off the edge makes its smaller side land', () => {
  const getCoastDistance = (x, y) => 150 + 40 * Math.sin(y / 30) - x;
  const mask = extractMask(drawInk((x, y) => Math.abs(getCoastDistance(x, y)) < 2));
  expect(measureLandIou(mask, SIZE, (x, y) => getCoastDistance(x, y) > 0)).toBeGreaterThan(MIN_IOU);
});

test('a coast that stops short of the edges is continued to them', () => {
  const getCoastDistance = (x, y) => y - 250 - 25 * Math.cos((x * Math.PI) / 120);
  const isDrawn = (x) => x > 24 && x < SIZE.width - 24;
  const { inkMap, settings } = analyzeOutline(
    drawGreyImage(drawInk((x, y) => isDrawn(x) && Math.abs(getCoastDistance(x, y)) < 2)),
    SILENT_CONTEXT,
  );
  const narrowSettings = { ...settings, gapWidth: GAP_WIDTH_RANGE.min };
  const mask = extractOutlineMask(inkMap, narrowSettings, SILENT_CONTEXT);
  expect(measureLandIou(mask, SIZE, (x, y) => getCoastDistance(x, y) > 0)).toBeGreaterThan(MIN_IOU);
});

test('a coast of straight lines is not erased as compass lines', () => {
  const getCoastDistance = (x, y) => 150 - Math.abs(x - 240) * 0.8 - Math.abs(y - 180);
  const mask = extractMask(drawInk((x, y) => Math.abs(getCoastDistance(x, y)) < 1.5));
  expect(measureLandIou(mask, SIZE, (x, y) => getCoastDistance(x, y) > 0)).toBeGreaterThan(MIN_IOU);
});

test('a gentle curve that points at a compass rose is not erased', () => {
  const getCoastDistance = (x, y) => 105 - Math.hypot((x - 200) / 1.75, y - 185);
  const isRay = (x, y) => isCompassLine(x, y) && (x > 400 || y < 240);
  const mask = extractMask(drawInk((x, y) => Math.abs(getCoastDistance(x, y)) < 1 || isRay(x, y)));
  expect(measureLandIou(mask, SIZE, (x, y) => getCoastDistance(x, y) > 0)).toBeGreaterThan(MIN_IOU);
});

test('an isthmus across the page has sea on both sides', () => {
  const getCoastDistance = (x, y) => 45 - Math.abs(220 + 40 * Math.sin(y / 30) - x);
  const mask = extractMask(drawInk((x, y) => Math.abs(getCoastDistance(x, y)) < 2));
  expect(measureLandIou(mask, SIZE, (x, y) => getCoastDistance(x, y) > 0)).toBeGreaterThan(MIN_IOU);
});

test('a one-pixel strait between solid shapes stays sea', () => {
  const mask = extractMask(drawInk((x, y) => isIsland(x, y) && x !== 240));
  expect([239, 240, 241].map((x) => getClassAtPixel(mask, SIZE, x, 180))).toEqual([
    MASK_CLASS.land,
    MASK_CLASS.sea,
    MASK_CLASS.land,
  ]);
});

test('a fill inside a drawn lake stops at its shore', () => {
  const mask = extractMask(
    drawInk((x, y) => isCoast(x, y) || Math.abs(Math.hypot(x - 240, y - 180) - 30) < 1.5),
  );
  const { x, y } = getImageRect(SIZE);
  const filled = applyMaskEdit(mask, { type: 'fill', point: [x + 240, y + 180] });
  expect(getClassAtPixel(filled, SIZE, 265, 180)).toBe(MASK_CLASS.sea);
  expect(getClassAtPixel(filled, SIZE, 275, 180)).toBe(MASK_CLASS.land);
});

test('a swap makes land of a stroke that touches the frame', () => {
  const isFrame = (x, y) => isInsideMargin(x, y, 16) && !isInsideMargin(x, y, 12);
  const isStroke = (x, y) => x >= 12 && x < 60 && y >= 40 && y < 43;
  const mask = extractMask(drawInk((x, y) => isCoast(x, y) || isFrame(x, y) || isStroke(x, y)));
  const swapped = applyMaskEdit(mask, { type: 'invert' });
  const readRow = (y) => range(60).map((x) => getClassAtPixel(swapped, SIZE, x, y));
  expect(readRow(41)).toEqual(readRow(50));
});

describe('the preview', () => {
  const { previewInkMap, settings } = analyzeOutline(
    drawGreyImage(drawInk(isCoast)),
    SILENT_CONTEXT,
  );
  const measurePreviewLand = (threshold) =>
    measureLandShare(traceLand(previewInkMap, { ...settings, threshold }).cells);

  test('shows the island at the automatic threshold', () => {
    expect(measurePreviewLand(settings.threshold)).toBeGreaterThan(0.25);
  });

  test('shows no land at a threshold above the ink strength', () => {
    expect(measurePreviewLand(THRESHOLD_RANGE.max)).toBe(0);
  });
});

test.each([SIZE, { width: 1024, height: 1 }, { width: 1, height: 768 }])(
  'a blank image of $width×$height has no land',
  (size) => {
    expect(extractMask(() => PAPER, size).landShare).toBe(0);
  },
);
