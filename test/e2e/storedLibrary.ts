import type { Page } from '@playwright/test';
import { once } from 'es-toolkit';

import { prepareRenderData } from '@cartography/renderData';
import { SILENT_CONTEXT } from '@model/jobContext';

import { waitForViewer } from '../../dev/browser/createMap';
import { writeStoredFiles } from '../../dev/browser/library';
import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { createTestProject, generateTestMap } from '../fixtures/generateTestMap';
import { openStore } from '../fixtures/testLibrary';

/** A page of the dev server that shares the app's storage but does not start the app. */
const SERVER_STATUS_PATH = '/status';

/** The files of a library that holds only `generateTestMap()`. */
export const getTestMapFiles = once(async () => {
  const files = new Map();
  const map = generateTestMap();
  const content = { map, renderData: prepareRenderData(map, SILENT_CONTEXT) };
  await openStore(createKeyValueFileSystem(files)).save(createTestProject(), content);
  return Object.fromEntries(files);
});

/** Starts the app with `files` in its library. */
export async function openLibrary(page: Page, files: Record<string, string | Uint8Array>) {
  await page.goto(SERVER_STATUS_PATH);
  await writeStoredFiles(page, files);
  await page.goto('/');
}

/** Starts the app and opens `generateTestMap()`, which saves a test from generating its own map. */
export async function openTestMap(page: Page) {
  await openLibrary(page, await getTestMapFiles());
  await page.getByTestId('map-card').click();
  await waitForViewer(page);
}
