import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { closeSheet } from '../../dev/browser/viewer';

/** Presses `button` and returns the bytes that the preview's exporter hands over. */
export async function downloadExport(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}

/** Exports the map that the Map Viewer shows, and returns the file's text. */
export async function exportText(page: Page, format: 'json' | 'gazetteer') {
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId(`export-format-${format}`).click();
  const bytes = await downloadExport(page.getByTestId('export-share'));
  await closeSheet(page);
  return bytes.toString();
}

export async function exportJson(page: Page) {
  return JSON.parse(await exportText(page, 'json'));
}
