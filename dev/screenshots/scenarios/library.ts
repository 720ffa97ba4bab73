import type { Page } from '@playwright/test';

import { createRandomMap } from '../../browser/createMap';
import { causeReadErrors, importBackupFile, writeStoredFiles } from '../../browser/library';
import type { Scenario } from '../scenario';

async function chooseMapAction(page: Page, testId: string): Promise<void> {
  await page.getByTestId('map-options').first().click();
  await page.getByTestId(testId).click();
}

export const LIBRARY_SCENARIOS: Scenario[] = [
  {
    name: 'library-empty',
    async run(page, capture) {
      await page.getByTestId('import-backup').waitFor();
      await capture('start');
      await importBackupFile(page, Buffer.from('This text file is not a backup of any map.'));
      await page.getByTestId('dialog-cancel').waitFor();
      await capture('import-error');
      await writeStoredFiles(page, { 'records/damaged.json': '{' });
      await page.reload();
      await page.getByTestId('map-card').click();
      await capture('damaged-map');
    },
  },
  {
    name: 'library-unreadable',
    query: 'disk=unreadable',
    async run(page, capture) {
      await page.getByTestId('retry').waitFor();
      await capture('error');
    },
  },
  {
    name: 'library-maps',
    query: 'save=slow',
    async run(page, capture) {
      for (const seed of [42, 7]) {
        await createRandomMap(page, { seed });
        await page.getByTestId('back').click();
      }
      await page.getByTestId('map-card').first().waitFor();
      await capture('grid');
      await page.getByTestId('map-options').first().click();
      await capture('actions');
      await page.getByTestId('rename-map').click();
      await capture('rename');
      await page.getByTestId('map-name').clear();
      await capture('rename-empty');
      await page.getByTestId('form-cancel').click();
      await page.getByTestId('dialog-choice-0').click();
      await chooseMapAction(page, 'delete-map');
      await capture('delete');
      await page.getByTestId('dialog-cancel').click();
      await page.getByTestId('library-options').click();
      await capture('options');
      await page.getByTestId('back-up-library').click();
      await capture('backup');
      await page.getByTestId('share-backup').click();
      await page.getByRole('progressbar').waitFor();
      await capture('backup-progress');

      await chooseMapAction(page, 'duplicate-map');
      await page.getByRole('status').waitFor();
      await capture('duplicated');
      await page.getByTestId('library-search').click();
      await page.getByTestId('library-query').fill('Atlantis');
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await capture('no-results');
      await page.getByTestId('library-query').clear();
      await causeReadErrors(page);
      await page.getByTestId('map-card').first().click();
      await page.getByTestId('retry').waitFor();
      await capture('open-error');
    },
  },
];
