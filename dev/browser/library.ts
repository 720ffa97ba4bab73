import type { Page } from '@playwright/test';

import { uploadFile } from './elements';

/** Writes text files into the preview's file system, which is idb-keyval's default table. */
export async function writeStoredFiles(
  page: Page,
  textsByPath: Record<string, string>,
): Promise<void> {
  await page.evaluate(async (files) => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    for (const [path, text] of files) transaction.objectStore('keyval').put(text, path);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, Object.entries(textsByPath));
}

/** Imports `bytes` as a backup, through the button of the empty Library. */
export async function importBackupFile(page: Page, bytes: Buffer): Promise<void> {
  await uploadFile(page.getByTestId('import-backup'), {
    name: 'maps.landfold',
    mimeType: 'application/octet-stream',
    buffer: bytes,
  });
}

/** Makes number formatting throw, then opens a screen that formats a number while rendering. */
export async function causeRenderError(page: Page): Promise<void> {
  await page.getByTestId('tab-Settings').waitFor();
  await page.evaluate(() => Object.assign(Intl, { NumberFormat: undefined }));
  await page.getByTestId('tab-Settings').click();
}

/** Makes every read of a stored file throw, until the page is reloaded. */
export async function causeReadErrors(page: Page): Promise<void> {
  await page.evaluate(() => void Object.assign(IDBObjectStore.prototype, { get: undefined }));
}
