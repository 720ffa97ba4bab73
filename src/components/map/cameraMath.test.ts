import { getCenteredPose, getFitPose, isPointClear } from './cameraMath';

const viewSize = { width: 400, height: 800 };
const sheetInsets = { top: 100, right: 0, bottom: 500, left: 0 };

test('a fitted rectangle takes the height that the insets leave', () => {
  expect(getFitPose({ x: 0, y: 0, width: 100, height: 100 }, viewSize, sheetInsets).scale).toBe(2);
});

test('insets that cover the whole view still give a positive scale', () => {
  const insets = { ...sheetInsets, bottom: 800 };
  expect(
    getFitPose({ x: 0, y: 0, width: 100, height: 100 }, viewSize, insets).scale,
  ).toBeGreaterThan(0);
});

test('a centred point lies midway between the header and the sheet', () => {
  const { centerY, scale } = getCenteredPose([50, 50], 4, sheetInsets);
  expect(viewSize.height / 2 + (50 - centerY) * scale).toBe(200);
});

test('a point under the sheet is not clear', () => {
  expect(isPointClear([100, 200], { x: 0, y: 0, scale: 2, ...viewSize }, sheetInsets)).toBe(false);
});
