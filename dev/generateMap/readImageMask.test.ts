import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { MASK_CLASS } from '@model/project';

import { readImageMask } from './readImageMask';

const DISC_ON_THE_LEFT = Buffer.from(
  '<svg width="400" height="300"><circle cx="110" cy="150" r="80" fill="#285028"/></svg>',
);

let directory: string;
beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'landfold-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function readMaskFromBytes(bytes, mode) {
  const path = join(directory, 'image');
  await writeFile(path, bytes);
  return (await readImageMask(path, mode)).mask;
}

const getSideClasses = ({ cells, width }) => [280, 744].map((x) => cells[384 * width + x]);

test('transparency counts as white paper', async () => {
  const mask = await readMaskFromBytes(await sharp(DISC_ON_THE_LEFT).png().toBuffer(), 'outline');
  expect(getSideClasses(mask)).toEqual([MASK_CLASS.land, MASK_CLASS.sea]);
});

test('the EXIF orientation is applied', async () => {
  const upsideDown = sharp(DISC_ON_THE_LEFT)
    .flatten({ background: '#4080d0' })
    .withMetadata({ orientation: 3 });
  const mask = await readMaskFromBytes(await upsideDown.jpeg().toBuffer(), 'fromMap');
  expect(getSideClasses(mask)).toEqual([MASK_CLASS.sea, MASK_CLASS.land]);
});

test.each(['', 'plain text'])('a file that holds %j is not an image', async (text) => {
  await expect(readMaskFromBytes(text, 'outline')).rejects.toMatchObject({ code: 'notAnImage' });
});

test('an image over 52 megapixels is refused', async () => {
  await expect(
    readMaskFromBytes('<svg width="8000" height="7000"/>', 'outline'),
  ).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('an image without land is refused with its land share', async () => {
  await expect(readMaskFromBytes('<svg width="400" height="30"/>', 'outline')).rejects.toThrow(
    '0.0% land',
  );
});
