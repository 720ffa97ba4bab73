import { decode } from 'fast-png';

import { encodeGrayscalePng } from './grayscalePng';

test('an image of several deflate blocks decodes to its samples, with valid checksums', () => {
  const size = { width: 301, height: 400 };
  const samples = new Uint16Array(size.width * size.height).map((_, index) => index * 7919);
  const png = encodeGrayscalePng(size, (row) =>
    samples.subarray(row * size.width, (row + 1) * size.width),
  );
  const { data } = decode(png, { checkCrc: true });
  expect(data.join()).toBe(samples.join());
});
