import { findMaskProblem, fitInside, MASK_SIZE, padWithSea } from './maskGrid';

test.each([
  [0.019, 'tooLittleLand'],
  [0.02, undefined],
  [0.98, undefined],
  [0.981, 'tooLittleSea'],
])('a land share of %d has the problem %s', (landShare, expected) => {
  expect(findMaskProblem(landShare)).toBe(expected);
});

test.each([
  [
    { width: 5400, height: 2700 },
    { width: 1024, height: 512 },
  ],
  [
    { width: 32, height: 32 },
    { width: 768, height: 768 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 1024, height: 1 },
  ],
])('an image of %j fits the mask grid as %j', (size, expected) => {
  expect(fitInside(size, MASK_SIZE)).toMatchObject(expected);
});

test('a narrow image is centred between strips of sea', () => {
  const { cells } = padWithSea({ width: 24, height: 768 }, new Uint8Array(24 * 768).fill(1));
  expect([cells.indexOf(1), cells.indexOf(0, 500)]).toEqual([500, 524]);
});
