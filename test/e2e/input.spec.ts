import type { Page } from '@playwright/test';

import { measureLandShare } from '@imaging/maskGrid';
import { MASK_CLASS } from '@model/project';

import { chooseMode, startGenerating, submitParameters } from '../../dev/browser/createMap';
import { getCenter } from '../../dev/browser/elements';
import { dragFinger, holdFinger, pinchFingers } from '../../dev/browser/gestures';
import {
  convertToSharp,
  drawBlob,
  pickImageFile,
  waitForUsableMask,
} from '../../dev/browser/input';
import { waitForStoredFile } from '../../dev/browser/library';
import { waitForCamera } from '../../dev/browser/viewer';
import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { drawSampleMap, drawSampleSketch } from '../../dev/sampleImages';
import { createMemoryReader } from '../fakes/memoryFiles';
import { openStore } from '../fixtures/testLibrary';
import { downloadExport } from './downloads';
import { expect, shareScenario, test } from './fixtures';

/** The area that `drawBlob` encloses, its line included, in square points. */
const BLOB_AREA = 27_700;
/** The area of the mask on this screen, in square points. */
const CANVAS_AREA = 366 * 274.5;

/** Goes from the viewer to the Library, and reads the only map there through its backup. */
async function readSavedMap(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await holdFinger(page, await getCenter(page, 'map-card'));
  await page.getByTestId('back-up-map').click();
  const bytes = await downloadExport(page.getByRole('button', { name: 'Share' }));
  const store = openStore(createKeyValueFileSystem(new Map()));
  const [{ id }] = await store.importBackup(createMemoryReader(bytes));
  return { ...(await store.get(id)), mask: await store.getMask(id) };
}

async function startDrawing(page: Page, query = '') {
  await page.goto(`/?${query}`);
  await chooseMode(page, 'outline');
  await page.getByRole('button', { name: 'Draw' }).click();
}

test.describe('acceptance 4: a drawn blob', () => {
  const scenario = shareScenario(async (page) => {
    await startDrawing(page);
    await drawBlob(page);
    await page.getByRole('button', { name: 'Continue' }).click();
    await submitParameters(page, { seed: 42 });
    return readSavedMap(page);
  });

  test('is the land of the mask', () => {
    expect(measureLandShare(scenario.mask.cells)).toBeCloseTo(BLOB_AREA / CANVAS_AREA, 2);
  });

  test('becomes the coastline, cell for cell', () => {
    const { map, mask } = scenario;
    const { elevation } = map.terrain.layers;
    const mismatches = mask.cells.filter(
      (value, index) => (value === MASK_CLASS.sea) !== elevation[index] <= map.seaLevel,
    );
    expect(mismatches.length).toBe(0);
  });
});

test.describe('acceptance 5: with the camera denied', () => {
  const scenario = shareScenario(async (page) => {
    await page.goto('/?camera=denied');
    await chooseMode(page, 'outline');
    await page.getByRole('button', { name: 'Take a photo' }).click();
  });

  test('an explanation appears', async () => {
    await expect(scenario.page.getByRole('alert')).toContainText('needs camera access');
  });

  test('the system settings are offered', async () => {
    await expect(scenario.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('Draw remains usable', async () => {
    const { page } = scenario;
    await page.getByRole('button', { name: 'Draw' }).click();
    await drawBlob(page);
    await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

test.describe('an empty drawing', () => {
  const scenario = shareScenario(startDrawing);

  test('cannot continue', async () => {
    await expect(scenario.page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('says how much land it needs', async () => {
    await expect(scenario.page.getByTestId('mask-status')).toHaveText(
      'Add more land: at least 2% of the map.',
    );
  });

  test('gets no stroke from a pinch', async () => {
    const { page } = scenario;
    await pinchFingers(page, await getCenter(page, 'mask-canvas'), 2);
    await waitForCamera(page);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

test.describe('a drawing', () => {
  const scenario = shareScenario(async (page) => {
    await startDrawing(page, 'generator=slow');
    await drawBlob(page);
    return { expectedStatus: await page.getByTestId('mask-status').innerText() };
  });

  test('survives a cancelled generation', async () => {
    const { page, expectedStatus } = scenario;
    await page.getByRole('button', { name: 'Continue' }).click();
    await startGenerating(page);
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByTestId('generate').waitFor();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page.getByTestId('mask-status')).toHaveText(expectedStatus);
  });

  test('survives a restart', async () => {
    const { page, expectedStatus } = scenario;
    await waitForStoredFile(page, 'outline.bin');
    await page.reload();
    await chooseMode(page, 'outline');
    await page.getByTestId('source-resume').click();
    await expect(page.getByTestId('mask-status')).toHaveText(expectedStatus);
  });
});

test('the threshold decides what land a cropped photo gives', async ({ page }) => {
  await page.goto('/');
  await chooseMode(page, 'outline');
  await pickImageFile(page, await convertToSharp(drawSampleSketch()).png().toBuffer());
  const { x, y } = await page.getByTestId('crop-frame').boundingBox();
  await dragFinger(
    page,
    [0, 4, 16, 32].map((offset) => ({ x: x + offset, y: y + offset * 0.75 })),
  );
  await page.getByRole('button', { name: 'Next' }).click();
  await waitForUsableMask(page);
  // The island covers 29% of the whole photo.
  await expect(page.getByTestId('mask-status')).toHaveText(/^3[3-6]% land/);

  const slider = page.getByTestId('outline-threshold');
  await slider.click({ position: { x: (await slider.boundingBox()).width - 15, y: 22 } });
  await expect(page.getByTestId('mask-status')).toContainText('Add more land');
});

test('a sampled colour changes the class of its area', async ({ page }) => {
  await page.goto('/');
  await chooseMode(page, 'fromMap');
  await pickImageFile(page, await convertToSharp(drawSampleMap()).png().toBuffer());
  await page.getByRole('button', { name: 'Next' }).click();
  await waitForUsableMask(page);
  await expect(page.getByTestId('mask-status')).toHaveText('28% land · 72% sea');

  await page.getByTestId('hint-dismiss').click();
  await waitForCamera(page);
  // The mountain in the middle covers 4% of the map.
  await page.getByRole('radio', { name: 'Sea' }).click();
  await dragFinger(page, [await getCenter(page, 'mask-canvas')]);
  await expect(page.getByTestId('mask-status')).toHaveText('24% land · 76% sea');
});
