import type { Page } from '@playwright/test';

import { exportText } from './exportText';

/** Exports the map that the Map Viewer shows, and returns the parsed file. */
export async function exportJson(page: Page) {
  return JSON.parse(await exportText(page, 'json'));
}
