import { expect, type Page } from '@playwright/test';

import { uploadFile } from './elements';

/** The preview's file system is idb-keyval's default table. */
const FILE_TABLE = { databaseName: 'keyval-store', storeName: 'keyval' };

export async function writeStoredFiles(
  page: Page,
  contentsByPath: Record<string, string | Uint8Array>,
): Promise<void> {
  await page.evaluate(
    async ({ databaseName, storeName, files }) => {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () => request.result.createObjectStore(storeName);
      await new Promise((resolve) => request.addEventListener('success', resolve));
      const transaction = request.result.transaction(storeName, 'readwrite');
      for (const [path, content] of files) transaction.objectStore(storeName).put(content, path);
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    { ...FILE_TABLE, files: Object.entries(contentsByPath) },
  );
}

function listStoredPaths(page: Page): Promise<string[]> {
  return page.evaluate(async ({ databaseName, storeName }) => {
    const request = indexedDB.open(databaseName);
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const keysRequest = request.result.transaction(storeName).objectStore(storeName).getAllKeys();
    await new Promise((resolve) => keysRequest.addEventListener('success', resolve));
    return keysRequest.result.map(String);
  }, FILE_TABLE);
}

/** For work that the app shows first and stores afterward. */
export async function waitForStoredFile(page: Page, fileName: string): Promise<void> {
  await expect.poll(() => listStoredPaths(page)).toContainEqual(expect.stringContaining(fileName));
}

/** Replaces each stored file named `fileName` with text that is not JSON. */
export async function damageStoredFiles(page: Page, fileName: string): Promise<void> {
  const paths = (await listStoredPaths(page)).filter((path) => path.endsWith(fileName));
  await writeStoredFiles(page, Object.fromEntries(paths.map((path) => [path, '{'])));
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
