import type { Page } from '@playwright/test';

import { closeSheet } from '../../dev/browser/viewer';
import { downloadExport } from './fixtures';

/** Exports the map that the Map Viewer shows, and returns the file's text. */
export async function exportText(page: Page, format: 'json' | 'gazetteer') {
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId(`export-format-${format}`).click();
  const { bytes } = await downloadExport(page.getByTestId('export-share'));
  await closeSheet(page);
  return bytes.toString();
}
