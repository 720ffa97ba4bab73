import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createRandomMap } from '../../dev/browser/createMap';
import { closeSheet } from '../../dev/browser/viewer';
import { downloadExport } from './downloads';
import { expect, shareScenario, test } from './fixtures';
import { openTestMap } from './storedLibrary';

const JSON_SECTIONS = ['nations', 'cities', 'deposits', 'roads', 'rivers'];

async function sharePixels(page: Page) {
  const bytes = await downloadExport(page.getByTestId('export-share'));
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
  await page.getByTestId('sheet-back').click();
  await closeSheet(page);
  await page.getByTestId('back').click();
  return { picture, heightmap };
}

test.describe('a medium map of seed 42', () => {
  const scenario = shareScenario(async (page) => {
    await page.goto('/');
    return exportMediumMap(page, 42);
  });

  test('has one pixel for each cell at 1×', () => {
    expect(scenario.picture.info).toMatchObject({ width: 1024, height: 768 });
  });

  test('acceptance 2: repeats pixel for pixel', async () => {
    const { picture } = await exportMediumMap(scenario.page, 42);
    expect(picture.data.equals(scenario.picture.data)).toBe(true);
  });

  test('acceptance 3: has other terrain than seed 43', async () => {
    const { heightmap } = await exportMediumMap(scenario.page, 43);
    expect(heightmap.data.equals(scenario.heightmap.data)).toBe(false);
  });
});

test('acceptance 11: the JSON export with every box checked has every array', async ({ page }) => {
  await openTestMap(page);
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-format-json').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(JSON_SECTIONS.length);

  const bytes = await downloadExport(page.getByRole('button', { name: 'Save to Files' }));
  const data = JSON.parse(bytes.toString());
  expect(JSON_SECTIONS.filter((section) => data[section]?.length > 0)).toEqual(JSON_SECTIONS);
});
