import type { Page } from '@playwright/test';

import type { MapStyleName } from '@model/viewSettings';

import type { ScreenPoint } from './gestures';

/** Covers the opening of a sheet, the camera's move and the redraw that follows. */
const CAMERA_SETTLE_MS = 1200;
/** A sheet's handle lies above its dialog, in points. */
const SHEET_HANDLE_HEIGHT = 20;

export function waitForCamera(page: Page): Promise<void> {
  return page.waitForTimeout(CAMERA_SETTLE_MS);
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByTestId('sheet-close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function chooseStyle(page: Page, styleName: MapStyleName): Promise<void> {
  await page.getByTestId('open-style').click();
  await page.getByTestId(`style-${styleName}`).click();
  await closeSheet(page);
}

/** Opens the card of the first settlement that matches `query`, and returns where the view puts it. */
export async function goToSettlement(page: Page, query: string): Promise<ScreenPoint> {
  await page.getByTestId('open-search').click();
  await page.getByTestId('search-field').fill(query);
  await page.getByTestId('settlement-row').filter({ hasText: query }).first().click();
  await page.getByTestId('card-title').waitFor();
  await waitForCamera(page);
  const header = await page.getByTestId('status-card').boundingBox();
  const card = await page.getByRole('dialog').boundingBox();
  if (!header || !card) throw new Error(`The card of "${query}" is not on screen`);
  return {
    x: header.x + header.width / 2,
    y: (header.y + header.height + card.y - SHEET_HANDLE_HEIGHT) / 2,
  };
}
