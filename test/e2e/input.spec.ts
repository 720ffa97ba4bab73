import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { measureLandShare } from '@imaging/maskGrid';
import { MASK_CLASS } from '@model/project';
import { createProjectStore } from '@storage/projectStore';

import { chooseMode, startGenerating, submitParameters } from '../../dev/browser/createMap';
import { getCenter } from '../../dev/browser/elements';
import { dragFinger, holdFinger, pinchFingers } from '../../dev/browser/gestures';
import {
  convertToSharp,
  drawBlob,
  pickImageFile,
  waitForUsableMask,
} from '../../dev/browser/input';
import { waitForCamera } from '../../dev/browser/viewer';
import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { drawSampleMap, drawSampleSketch } from '../../dev/sampleImages';
import { createMemoryReader } from '../fakes/memoryFiles';
import { downloadExport, expect, test } from './fixtures';

/** Goes from the viewer to the Library, and reads the only map there through its backup. */
async function readSavedMap(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await holdFinger(page, await getCenter(page, 'map-card'));
  await page.getByTestId('back-up-map').click();
  const { bytes } = await downloadExport(page.getByRole('button', { name: 'Share' }));
  const store = createProjectStore({
    fileSystem: createKeyValueFileSystem(new Map()),
    createId: randomUUID,
    findMapDefects: async () => [],
  });
  const [{ id }] = await store.importBackup(createMemoryReader(bytes));
  return { ...(await store.get(id)), mask: await store.getMask(id) };
}

async function startDrawing(page: Page, query = '') {
  await page.goto(`/?${query}`);
  await chooseMode(page, 'outline');
  await page.getByRole('button', { name: 'Draw' }).click();
}

test('a drawn blob becomes the coastline, cell for cell', async ({ page }) => {
  await startDrawing(page);
  await drawBlob(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await submitParameters(page, { seed: 42 });

  const { map, mask } = await readSavedMap(page);
  const { elevation } = map.terrain.layers;
  const mismatches = mask.cells.filter(
    (value, index) => (value === MASK_CLASS.sea) !== elevation[index] <= map.seaLevel,
  );
  expect(mismatches.length).toBe(0);
  // The blob's area in points, over that of the canvas on this screen.
  expect(measureLandShare(mask.cells)).toBeCloseTo(27_700 / (366 * 274.5), 2);
});

test('a denied camera is explained, and Draw remains usable', async ({ page }) => {
  await page.goto('/?camera=denied');
  await chooseMode(page, 'outline');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('alert')).toContainText('needs camera access');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await page.getByRole('button', { name: 'Draw' }).click();
  await drawBlob(page);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('an empty drawing says why it cannot continue, also after a pinch', async ({ page }) => {
  await startDrawing(page);
  await pinchFingers(page, await getCenter(page, 'mask-canvas'), 2);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await expect(page.getByTestId('mask-status')).toHaveText(
    'Add more land: at least 2% of the map.',
  );
});

test('the drawing outlasts a cancelled generation and Back to Create', async ({ page }) => {
  await startDrawing(page, 'generator=slow');
  await drawBlob(page);
  const expectedStatus = await page.getByTestId('mask-status').innerText();
  await page.getByRole('button', { name: 'Continue' }).click();
  await startGenerating(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  for (const testId of ['generate', 'mask-canvas', 'source-resume']) {
    await page.getByTestId(testId).waitFor();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await page.getByTestId('mode-outline').click();
  await page.getByTestId('source-resume').click();
  await expect(page.getByTestId('mask-status')).toHaveText(expectedStatus);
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
