import sharp from 'sharp';

import { SILENT_CONTEXT } from '@model/jobContext';

import { exportHeightmap } from './heightmapExport';

/** A slope that rises by one metre per column from -100 m. */
function exportSlope(width, height, format) {
  const elevation = new Float32Array(width * height).map((_, index) => (index % width) - 100);
  return exportHeightmap(
    { grid: { width, height, kmPerCell: 2 }, elevation },
    format,
    SILENT_CONTEXT,
  );
}

function convertToMetres(sample, nameSuffix) {
  const [min, max] = /(-?\d+)m_to_(-?\d+)m/.exec(nameSuffix).slice(1).map(Number);
  return min + (sample / 0xffff) * (max - min);
}

test('the PNG is 16-bit grey at the size of the grid', async () => {
  const metadata = await sharp(exportSlope(512, 384, 'heightmapPng').content).metadata();
  expect(metadata).toMatchObject({ width: 512, height: 384, channels: 1, depth: 'ushort' });
});

test('a PNG sample and the range in the file name give the elevation back', async () => {
  const { content, nameSuffix } = exportSlope(512, 384, 'heightmapPng');
  const samples = await sharp(content).toColourspace('grey16').raw({ depth: 'ushort' }).toBuffer();
  expect(convertToMetres(samples.readUInt16LE(2 * (512 * 10 + 300)), nameSuffix)).toBeCloseTo(
    200,
    1,
  );
});

test.each([
  [1024, 'unityRaw', 1025],
  [2048, 'unityRaw', 2049],
  [512, 'unrealRaw', 1009],
  [2048, 'unrealRaw', 2017],
])('a grid of width %i as %s is a square of %i samples', (width, format, expectedSize) => {
  const { content, nameSuffix } = exportSlope(width, 8, format);
  expect(content).toHaveLength(2 * expectedSize * expectedSize);
  expect(nameSuffix).toContain(`${expectedSize}x${expectedSize}`);
});

test('a RAW row is little-endian and padded with zeros', () => {
  const { content, nameSuffix } = exportSlope(512, 384, 'unityRaw');
  const secondRow = Buffer.from(content.buffer, 2 * 1025);
  expect(convertToMetres(secondRow.readUInt16LE(2 * 511), nameSuffix)).toBeCloseTo(411, 1);
  expect(secondRow.readUInt16LE(2 * 512)).toBe(0);
});

test('a grid wider than the square is reduced, not cropped', () => {
  const { content, nameSuffix } = exportSlope(1024, 8, 'unrealRaw');
  expect(
    convertToMetres(Buffer.from(content.buffer).readUInt16LE(2 * 1008), nameSuffix),
  ).toBeCloseTo(923, 0);
});
