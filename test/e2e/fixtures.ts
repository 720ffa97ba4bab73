import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Locator } from '@playwright/test';

import { disableHotReload } from '../../dev/browser/chromium';

export { expect };

/** Fails any test during which the app throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await disableHotReload(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Presses `button` and returns the file that the preview's exporter hands over. */
export async function downloadExport(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
