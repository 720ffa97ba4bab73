import { FRAME_MARGIN, getFramePixelRatio } from './frameRenderer';

test('a large phone is drawn at its own pixel ratio', () => {
  expect(getFramePixelRatio({ width: 440, height: 956 }, 3)).toBe(3);
});

test('a frame of a large tablet at pixel ratio 3 has 8 megapixels', () => {
  const pixelRatio = getFramePixelRatio({ width: 1376, height: 1032 }, 3);
  const pixelCount = (1376 + 2 * FRAME_MARGIN) * (1032 + 2 * FRAME_MARGIN) * pixelRatio ** 2;
  expect(pixelCount).toBeCloseTo(8_000_000);
});
