import type { Page } from '@playwright/test';

import { MAP_STYLE_NAMES } from '@model/viewSettings';

import { createRandomMap } from '../../browser/createMap';
import { pinchFingers, type ScreenPoint } from '../../browser/gestures';
import { chooseStyle, closeSheet, goToSettlement, waitForCamera } from '../../browser/viewer';
import type { Scenario } from '../scenario';

const PINCH_FACTOR = 3;

async function zoomToNextLevel(page: Page, focalPoint?: ScreenPoint): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  const indicator = page.getByTestId('zoom-level');
  const initialLevel = await indicator.innerText();
  while ((await indicator.innerText()) === initialLevel) {
    await pinchFingers(page, focalPoint ?? { x: width / 2, y: height / 2 }, PINCH_FACTOR);
    await waitForCamera(page);
  }
}

export const VIEWER_SCENARIOS: Scenario[] = [
  {
    name: 'viewer-zoom',
    async run(page, capture) {
      await createRandomMap(page, { size: 'medium' });
      await capture('overview');
      await page.getByTestId('hint-dismiss').click();
      await zoomToNextLevel(page);
      await capture('regional');
      const capitalPoint = await goToSettlement(page, '');
      await closeSheet(page);
      await capture('detail');
      await zoomToNextLevel(page, capitalPoint);
      await capture('village');
    },
  },
  {
    name: 'viewer-style',
    async run(page, capture) {
      await createRandomMap(page, { size: 'medium' });
      await page.getByTestId('hint-dismiss').click();
      await zoomToNextLevel(page);
      for (const styleName of MAP_STYLE_NAMES.slice(1)) {
        await chooseStyle(page, styleName);
        await capture(styleName);
      }
      await page.getByTestId('open-style').click();
      await waitForCamera(page);
      await capture('sheet');
      await page.getByTestId('hex-grid').click();
      await page.getByTestId('hex-numbers').click();
      await capture('hex-grid');
    },
  },
  {
    name: 'viewer-cards',
    async run(page, capture) {
      await page.getByTestId('tab-Settings').click();
      await page.getByTestId('distance-unit-mi').click();
      await createRandomMap(page, { nameLanguage: 'en' });
      await chooseStyle(page, 'geology');
      await page.getByTestId('open-search').click();
      await page.getByTestId('search-field').fill('ar');
      await capture('search');
      await page.getByTestId('search-field').fill('zzz');
      await capture('search-empty');
      await closeSheet(page);
      await goToSettlement(page, '');
      await capture('settlement');
      await page.getByTestId('province-link').click();
      await waitForCamera(page);
      await capture('province');
      await closeSheet(page);
      await page.getByTestId('toolbar-info').click();
      await capture('info');
      await page.getByTestId('regenerate').scrollIntoViewIfNeeded();
      await capture('info-parameters');
      await page.getByTestId('nation-row').first().click();
      await waitForCamera(page);
      await capture('nation');
      await closeSheet(page);
      await goToSettlement(page, 'Mine');
      await capture('mine-town');
      await page.getByTestId('deposit-row').first().click();
      await waitForCamera(page);
      await capture('deposit');
      for (const [kind, query] of [
        ['river', 'River'],
        ['sea', 'Sea'],
      ]) {
        await closeSheet(page);
        await page.getByTestId('open-search').click();
        await page.getByTestId('search-field').fill(query);
        await page.getByTestId(`${kind}-row`).first().click();
        await waitForCamera(page);
        await capture(kind);
      }
      await closeSheet(page);
      await page.getByTestId('toolbar-info').click();
      await page.getByTestId('regenerate').click();
      await page.getByTestId('generate').waitFor();
      await capture('regenerate');
    },
  },
  {
    name: 'viewer-export',
    query: 'save=slow',
    async run(page, capture) {
      await createRandomMap(page);
      await page.getByTestId('toolbar-export').click();
      await page.getByTestId('export-preview').waitFor();
      await capture('png');
      await page.getByTestId('export-format-json').click();
      await capture('json');
      for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
      await capture('json-empty');
      await page.getByTestId('export-format-unrealRaw').scrollIntoViewIfNeeded();
      await capture('more');
      await page.getByTestId('export-format-unityRaw').click();
      await capture('heightmap');
      await page.getByTestId('sheet-back').click();
      await page.getByTestId('export-scale-4').click();
      // The preview's exporter needs this function to offer the finished file.
      await page.evaluate(() => void Object.assign(URL, { createObjectURL: undefined }));
      await page.getByTestId('export-save').click();
      await capture('progress');
      await page.getByRole('alert').waitFor();
      await capture('error');
    },
  },
];
