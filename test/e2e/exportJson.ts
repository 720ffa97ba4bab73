import type { Page } from '@playwright/test';

import { closeSheet } from '../../dev/browser/viewer';
import { downloadExport } from './fixtures';

/** Exports the map that the Map Viewer shows, and returns the parsed file. */
export async function exportJson(page: Page) {
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-format-json').click();
  const { bytes } = await downloadExport(page.getByTestId('export-share'));
  await closeSheet(page);
  return JSON.parse(bytes.toString());
}
