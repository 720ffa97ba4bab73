import type { Page } from '@playwright/test';

import type { MapStyleName } from '@model/viewSettings';

import { getBoundingRect } from './elements';
import type { ScreenPoint } from './gestures';

/** At 60 Hz, longer than a tap's delay, or a camera move and the redraw that follows it. */
const SETTLE_FRAME_COUNT = 36;
/** A sheet's handle lies above its dialog, in points. */
const SHEET_HANDLE_HEIGHT = 20;

/**
 * Counts frames and not milliseconds, so that the wait is longer on a slow machine. Frames go on
 * while the map is drawn, so a slow redraw can outlast the wait: poll for what it should show.
 */
export async function waitForCamera(page: Page): Promise<void> {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function closeSheet(page: Page): Promise<void> {
  // A sheet that was above this one may still be closing.
  await page.getByTestId('sheet-close').nth(1).waitFor({ state: 'detached' });
  await page.getByTestId('sheet-close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function chooseStyle(page: Page, styleName: MapStyleName): Promise<void> {
  await page.getByTestId('open-style').click();
  await page.getByTestId(`style-${styleName}`).click();
  await closeSheet(page);
}

/** Where the view puts a place that was chosen from a list: amid the map that its card leaves. */
export async function findSelection(page: Page): Promise<ScreenPoint> {
  await page.getByTestId('card-title').waitFor();
  await waitForCamera(page);
  const card = await getBoundingRect(page.getByRole('dialog'));
  const statusCard = page.getByTestId('status-card').filter({ visible: true });
  if (!(await statusCard.isVisible())) {
    // On a phone in landscape, the map lies between the card and the round buttons.
    const button = await getBoundingRect(page.getByTestId('fit-map'));
    return { x: (card.x + card.width + button.x) / 2, y: (card.y + card.height) / 2 };
  }
  const header = await getBoundingRect(statusCard);
  const isCardBesideMap = card.x + card.width <= header.x;
  const mapBottom = isCardBesideMap ? card.y + card.height : card.y - SHEET_HANDLE_HEIGHT;
  return { x: header.x + header.width / 2, y: (header.y + header.height + mapBottom) / 2 };
}

/** Opens the card of the first settlement that matches `query`, and returns its position. */
export async function goToSettlement(page: Page, query: string): Promise<ScreenPoint> {
  await page.getByTestId('open-search').click();
  await page.getByTestId('search-field').fill(query);
  await page.getByTestId('settlement-row').filter({ hasText: query }).first().click();
  return findSelection(page);
}
