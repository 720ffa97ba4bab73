import type { Page } from '@playwright/test';

import type { MapSize, NameLanguage } from '@model/project';

const GENERATION_TIMEOUT_MS = 120_000;

interface MapOptions {
  seed?: number;
  size?: MapSize;
  nameLanguage?: NameLanguage;
}

/** Goes from any tab to the first step of `mode`. */
export async function chooseMode(
  page: Page,
  mode: 'random' | 'outline' | 'fromMap' | 'planet',
): Promise<void> {
  await page.getByTestId('tab-Create').click();
  await page.getByTestId(`mode-${mode}`).click();
}

/** Fills in Parameters and taps Generate. An omitted option keeps the value on the screen. */
export async function startGenerating(
  page: Page,
  { seed, size, nameLanguage }: MapOptions = {},
): Promise<void> {
  if (seed !== undefined) await page.getByTestId('seed').fill(String(seed));
  if (size) await page.getByTestId(`size-${size}`).click();
  if (nameLanguage) await page.getByTestId(`name-language-${nameLanguage}`).click();
  await page.getByTestId('generate').click();
}

export async function waitForViewer(page: Page): Promise<void> {
  const viewer = page.getByTestId(/^(map|planet)-viewer$/).filter({ visible: true });
  await viewer.waitFor({ timeout: GENERATION_TIMEOUT_MS });
}

/** Generates from the Parameters screen and waits until the map or planet is drawn. */
export async function submitParameters(page: Page, options: MapOptions = {}): Promise<void> {
  await startGenerating(page, options);
  await waitForViewer(page);
}

/** Goes from any tab to the viewer of a new random map. */
export async function createRandomMap(
  page: Page,
  { seed = 42, size = 'small', nameLanguage }: MapOptions = {},
): Promise<void> {
  await chooseMode(page, 'random');
  await submitParameters(page, { seed, size, nameLanguage });
}
