import { createRandomMap } from '../../dev/browser/createMap';
import { PREVIEW_URL } from '../../dev/browser/previewAddress';
import { chooseStyle, closeSheet } from '../../dev/browser/viewer';
import { downloadExport } from './downloads';
import { expect, test } from './fixtures';

/** What a phone has inside the app: its code, Skia, fonts and pictures. */
const BUNDLED_FILE_PATH = /^\/($|.*\.bundle$|canvaskit\.wasm$|assets\/)/;

test('acceptance 12: the full workflow requests nothing but bundled files', async ({ page }) => {
  const networkUrls = [];
  await page.context().route(
    ({ origin, pathname }) => origin !== PREVIEW_URL || !BUNDLED_FILE_PATH.test(pathname),
    (route) => {
      networkUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );

  await page.goto('/');
  await createRandomMap(page, { nameLanguage: 'ko' });
  await chooseStyle(page, 'sepia');
  await page.getByTestId('toolbar-settlements').click();
  await page.getByTestId('fill-villages').click();
  await page.getByTestId('fill-villages').waitFor({ state: 'detached' });

  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-scale-1').click();
  await downloadExport(page.getByTestId('export-share'));
  await page.getByTestId('export-format-json').click();
  await downloadExport(page.getByTestId('export-share'));
  await closeSheet(page);
  await page.getByTestId('back').click();
  await page.getByTestId('tab-Settings').click();
  await page.getByText(/\d MB/).waitFor();

  expect(networkUrls).toEqual([]);
});
