import { createRandomMap } from '../../browser/createMap';
import {
  dragSeaLevel,
  openCountryRename,
  openEditRegions,
  openSeaLevel,
  selectUnit,
  tapMap,
} from '../../browser/editMap';
import { dragFinger } from '../../browser/gestures';
import { closeSheet, waitForCamera } from '../../browser/viewer';
import type { Scenario } from '../scenario';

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
      await openSeaLevel(page);
      await dragSeaLevel(page, 0);
      await capture('returning');
      await dragSeaLevel(page, 350);
      await capture('highest');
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
      const { x, y } = await selectUnit(page, 'country', 'paint');
      await dragFinger(
        page,
        [0, 1, 2, 3].map((step) => ({ x: x - 20 * step, y: y + 30 * step })),
      );
      await capture('paint');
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
    },
  },
];
