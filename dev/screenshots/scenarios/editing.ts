import type { Page } from '@playwright/test';

import { createRandomMap } from '../../browser/createMap';
import {
  dragSeaLevel,
  openCountryRename,
  openEditRegions,
  openSeaLevel,
  selectUnit,
  tapMap,
} from '../../browser/editMap';
import { dragFinger, type ScreenPoint } from '../../browser/gestures';
import { closeSheet, findSelection, waitForCamera } from '../../browser/viewer';
import type { Scenario } from '../scenario';

const LONGEST_NAME = 'The Most Serene Commonwealth of Westmark';

/** Opens the cards of the capitals in turn, until one warns that it is under water. */
async function openFloodedSettlement(page: Page): Promise<void> {
  for (let index = 0; ; index++) {
    await page.getByTestId('open-search').click();
    await page.getByTestId('settlement-row').nth(index).click();
    await findSelection(page);
    if (await page.getByRole('alert').isVisible()) return;
    await closeSheet(page);
  }
}

/** Removes whichever country owns `point`, until the owner has no neighbour to take its land. */
async function removeUntilRefused(page: Page, point: ScreenPoint): Promise<void> {
  while (await page.getByTestId('regions-clear-selection').isVisible()) {
    await tapMap(page, point);
    await waitForCamera(page);
    await tapMap(page, point);
    await waitForCamera(page);
  }
}

export const EDITING_SCENARIOS: Scenario[] = [
  {
    name: 'rename',
    async run(page, capture) {
      await createRandomMap(page);
      await openCountryRename(page);
      await waitForCamera(page);
      await capture('country');
      await page
        .getByTestId('rename-name')
        .fill('The Most Serene and Everlasting Republic of the Reach');
      await capture('invalid');
      await page.getByTestId('sheet-close').click();
      await capture('discard');
      await page.getByTestId('dialog-cancel').click();
      await page.getByTestId('rename-suggestion').first().click();
      await page.getByTestId('country-color').last().click();
      await page.getByTestId('rename-save').click();
      await page.getByTestId('toast-action').waitFor();
      await waitForCamera(page);
      await capture('saved');
    },
  },
  {
    name: 'long-names',
    async run(page, capture) {
      await createRandomMap(page);
      await page.getByTestId('toolbar-info').click();
      await page.getByTestId('rename-map').click();
      await page.getByTestId('map-name').fill(LONGEST_NAME);
      await page.getByTestId('save-map-name').click();
      await page.getByTestId('rename-map').waitFor();
      await capture('info');
      await closeSheet(page);
      await openCountryRename(page);
      await page.getByTestId('rename-name').fill(LONGEST_NAME);
      await page.getByTestId('rename-save').click();
      await findSelection(page);
      await capture('card');
      await closeSheet(page);
      await capture('viewer');
      await openEditRegions(page);
      await selectUnit(page, 'country', 'merge');
      await capture('edit');
      await page.getByTestId('regions-back').click();
      await page.getByTestId('back').click();
      await capture('library');
    },
  },
  {
    name: 'sea-level',
    async run(page, capture) {
      await createRandomMap(page);
      await openSeaLevel(page);
      await capture('unchanged');
      await dragSeaLevel(page, -150);
      await capture('lowered');
      await dragSeaLevel(page, 150);
      await capture('raised');
      await page.getByTestId('sea-level-apply').click();
      await page.getByTestId('toast-action').waitFor();
      await capture('applied');
      await page.getByTestId('toast-action').waitFor({ state: 'detached' });
      await page.getByTestId('toolbar-settlements').click();
      await capture('flooded-settlements');
      await closeSheet(page);
      await openFloodedSettlement(page);
      await capture('flooded-card');
      await closeSheet(page);
      await page.getByTestId('toolbar-info').click();
      await capture('undo-in-info');
      await closeSheet(page);
      await openSeaLevel(page);
      await dragSeaLevel(page, 0);
      await capture('returning');
      await dragSeaLevel(page, 350);
      await capture('highest');
      await page.getByTestId('sea-level-regenerate').click();
      await page.getByTestId('sea-level-apply').click();
      await capture('re-place');
    },
  },
  {
    name: 'settlements',
    async run(page, capture) {
      await createRandomMap(page);
      await page.getByTestId('toolbar-settlements').click();
      await capture('sheet');
      await page.getByTestId('regenerate-politics').click();
      await capture('re-place');
      await page.getByTestId('dialog-cancel').click();
      await page.getByTestId('fill-villages').click();
      await page.getByTestId('toast-action').waitFor();
      await capture('filled');
      await page.getByTestId('toolbar-settlements').click();
      await page.getByTestId('fill-villages').click();
      await page.getByTestId('toast-action').waitFor({ state: 'detached' });
      await page.getByRole('status').waitFor();
      await capture('unchanged');
      await page.getByTestId('village-density-low').click();
      await page.getByTestId('fill-villages').click();
      await page.getByTestId('toast-action').waitFor();
      await capture('lowered');
    },
  },
  {
    name: 'edit-regions',
    async run(page, capture) {
      await createRandomMap(page);
      await openEditRegions(page);
      await capture('start');
      await selectUnit(page, 'country', 'select');
      await capture('select');
      await page.getByTestId('regions-rename').click();
      await page.getByTestId('rename-suggestion').first().click();
      await capture('rename');
      await page.getByTestId('rename-save').click();
      await selectUnit(page, 'commandery', 'merge');
      await capture('merge');
      const splitPoint = await selectUnit(page, 'province', 'split');
      await tapMap(page, splitPoint);
      await capture('split');
      await page.getByTestId('regions-tool-split').click();
      await tapMap(page, splitPoint);
      await capture('refused');
      await selectUnit(page, 'province', 'remove');
      await capture('remove');
      const { x, y } = await selectUnit(page, 'commandery', 'paint');
      await capture('paint');
      await page.getByTestId('regions-fit').click();
      await waitForCamera(page);

      await dragFinger(
        page,
        [-60, -30, 0, 30].map((offset) => ({ x: x + 50, y: y + offset })),
      );
      await page.getByTestId('regions-feedback').waitFor();
      await capture('disconnected');
      await page.getByTestId('regions-revert').click();
      await capture('revert');
      await page.getByTestId('dialog-cancel').click();
      await page.getByTestId('regions-back').click();
      await capture('leave');
      await page.reload();
      await page.getByTestId('map-card').click();
      await page.getByTestId('regions-map').waitFor();
      await page.getByTestId('regions-hint').waitFor();
      await capture('restored');
      await removeUntilRefused(page, await selectUnit(page, 'country', 'remove'));
      await capture('no-neighbor');
      await page.getByTestId('regions-done').click();
      await page.getByTestId('toast-action').waitFor();
      await waitForCamera(page);
      await capture('saved');
    },
  },
  {
    name: 'sea-level-refused',
    query: 'generator=lowland',
    async run(page, capture) {
      await createRandomMap(page);
      await openSeaLevel(page);
      for (let level = 10; level < 200 && (await page.getByRole('alert').isHidden()); level += 5) {
        await dragSeaLevel(page, level);
        await waitForCamera(page);
      }
      await capture('nation-flooded');
      await dragSeaLevel(page, 200);
      await capture('too-little-land');
    },
  },
];
