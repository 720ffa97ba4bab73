import { MASK_CLASS } from '@model/project';

import { getClassAtPixel } from '../../../test/fixtures/maskComparison';
import {
  drawInk,
  extractMask,
  isCoast,
  isIsland,
  SIZE,
} from '../../../test/fixtures/outlineDrawing';
import { applyMaskEdit } from '../maskEditing/applyMaskEdit';
import { getImageRect } from '../maskGrid';

/** Each mark is drawn around this pixel, in the open sea. */
const [CENTER_X, CENTER_Y] = [60, 50];

const isRing = (x, y) => Math.abs(Math.hypot(x, y) - 9) < 1;
const isWordWithRing = (x, y) =>
  isRing(x, y) ||
  (Math.abs(y) < 10 && [19, 31, 43].some((stemX) => Math.abs(Math.abs(x) - stemX) <= 1));
const isCrossHatching = (x, y) => (x + y + 700) % 7 < 2 || (x - y + 700) % 7 < 2;
const isDenseDrawing = (x, y) => Math.hypot(x, y) < 22 && isCrossHatching(x, y);

function extractWithMark(isMark, isMainlandInk = isCoast) {
  return extractMask(drawInk((x, y) => isMainlandInk(x, y) || isMark(x - CENTER_X, y - CENTER_Y)));
}

function fillAt(mask, x, y) {
  const rect = getImageRect(SIZE);
  return applyMaskEdit(mask, { type: 'fill', point: [rect.x + x, rect.y + y] });
}

const getMarkClass = (mask) => getClassAtPixel(mask, SIZE, CENTER_X, CENTER_Y);

test('a lone loop is an islet', () => {
  expect(getMarkClass(extractWithMark(isRing))).toBe(MASK_CLASS.land);
});

test('a dense drawing beside outlined land is sea', () => {
  expect(getMarkClass(extractWithMark(isDenseDrawing))).toBe(MASK_CLASS.sea);
});

test('a dense drawing beside hatched land is an islet', () => {
  const isHatchedLand = (x, y) => isCoast(x, y) || (isIsland(x, y) && isCrossHatching(x, y));
  expect(getMarkClass(extractWithMark(isDenseDrawing, isHatchedLand))).toBe(MASK_CLASS.land);
});

describe('a loop within a word', () => {
  const mask = extractWithMark(isWordWithRing);

  test('is sea', () => {
    expect(getMarkClass(mask)).toBe(MASK_CLASS.sea);
  });

  test('becomes an islet with one fill', () => {
    const filled = fillAt(mask, CENTER_X, CENTER_Y);
    expect([getMarkClass(filled), getClassAtPixel(filled, SIZE, 20, 300)]).toEqual([
      MASK_CLASS.land,
      MASK_CLASS.sea,
    ]);
  });

  test('leaves no pond when the sea around it is filled', () => {
    expect(getMarkClass(fillAt(mask, 20, 300))).toBe(MASK_CLASS.land);
  });
});
