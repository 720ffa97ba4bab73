import type { Page } from '@playwright/test';

import { chooseMode, createRandomMap } from '../../browser/createMap';
import { openEditRegions, selectUnit, tapMap } from '../../browser/editMap';
import { convertToSharp, pickImageFile, waitForUsableMask } from '../../browser/input';
import { damageStoredFiles, waitForStoredFile } from '../../browser/library';
import { drawSampleSketch } from '../../sampleImages';
import type { Scenario } from '../scenario';

async function pickSketch(page: Page): Promise<void> {
  await chooseMode(page, 'outline');
  await pickImageFile(page, await convertToSharp(drawSampleSketch()).png().toBuffer());
}

/** No job answers, until the page is reloaded. */
async function stallJobs(page: Page): Promise<void> {
  await page.evaluate('void (Worker.prototype.postMessage = () => {})');
}

/** Every job throws, until the page is reloaded. */
async function causeJobErrors(page: Page): Promise<void> {
  await page.evaluate('Worker.prototype.postMessage = undefined');
}

/** No read of a stored file ends, until the page is reloaded. */
async function stallReads(page: Page): Promise<void> {
  await page.evaluate('void (IDBObjectStore.prototype.get = () => ({}))');
}

/** States that need a stalled or failing job, or a stalled or damaged file. */
export const FAULT_SCENARIOS: Scenario[] = [
  {
    name: 'fault-detection',
    async run(page, capture) {
      await pickSketch(page);
      await stallJobs(page);
      await page.getByTestId('crop-next').click();
      await capture('busy');
      await page.reload();
      await pickSketch(page);
      await page.getByTestId('crop-next').click();
      await waitForUsableMask(page);
      await causeJobErrors(page);
      await page.getByTestId('outline-threshold').click({ position: { x: 30, y: 20 } });
      await page.getByTestId('retry').waitFor();
      await capture('failed');
    },
  },
  {
    name: 'fault-map',
    async run(page, capture) {
      await createRandomMap(page);
      await page.reload();
      await page.getByTestId('map-card').waitFor();
      await stallReads(page);
      await page.getByTestId('map-card').click();
      await capture('opening');
      await damageStoredFiles(page, 'world.json');
      await page.reload();
      await page.getByTestId('map-card').click();
      await page.getByTestId('delete-damaged-map').click();
      await capture('delete-damaged');
      await page.getByTestId('dialog-choice-0').click();
      await page.getByTestId('import-backup').waitFor();
      await capture('deleted');
    },
  },
  {
    name: 'fault-edit-session',
    async run(page, capture) {
      await createRandomMap(page);
      await openEditRegions(page);
      await tapMap(page, await selectUnit(page, 'province', 'remove'));
      await waitForStoredFile(page, 'operations.json');
      await damageStoredFiles(page, 'operations.json');
      await page.reload();
      await page.getByTestId('map-card').click();
      await page.getByRole('alertdialog').waitFor();
      await capture('unreadable');
    },
  },
];
