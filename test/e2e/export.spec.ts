import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createRandomMap } from '../../dev/browser/createMap';
import { closeSheet } from '../../dev/browser/viewer';
import { downloadExport, expect, test } from './fixtures';

const JSON_SECTIONS = ['nations', 'cities', 'deposits', 'roads', 'rivers'];

async function sharePixels(page: Page) {
  const { bytes } = await downloadExport(page.getByTestId('export-share'));
  return sharp(bytes).raw().toBuffer({ resolveWithObject: true });
}

/** Generates a medium map, exports its 1× picture and its heightmap, and returns to the Library. */
async function exportMediumMap(page: Page, seed: number) {
  await createRandomMap(page, { seed, size: 'medium' });
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-scale-1').click();
  const picture = await sharePixels(page);
  await page.getByTestId('export-format-heightmapPng').click();
  const heightmap = await sharePixels(page);
  await page.getByTestId('export-back').click();
  await closeSheet(page);
  await page.getByTestId('back').click();
  return { picture, heightmap };
}

test('acceptance 2 and 3: seed 42 repeats pixel for pixel, and seed 43 has other terrain', async ({
  page,
}) => {
  await page.goto('/');
  const original = await exportMediumMap(page, 42);
  const repeated = await exportMediumMap(page, 42);
  const reseeded = await exportMediumMap(page, 43);

  expect(original.picture.info).toMatchObject({ width: 1024, height: 768 });
  expect(repeated.picture.data.equals(original.picture.data)).toBe(true);
  expect(reseeded.picture.data.equals(original.picture.data)).toBe(false);
  expect(reseeded.heightmap.data.equals(original.heightmap.data)).toBe(false);
});

test('acceptance 11: the JSON export with every box checked has every array', async ({ page }) => {
  await page.goto('/');
  await createRandomMap(page);
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-format-json').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(JSON_SECTIONS.length);

  const { bytes } = await downloadExport(page.getByRole('button', { name: 'Save to Files' }));
  const data = JSON.parse(bytes.toString());
  for (const section of JSON_SECTIONS) {
    expect(data[section]).toEqual(
      expect.arrayContaining([expect.objectContaining({ id: expect.any(Number) })]),
    );
  }
});
