import type { Page } from '@playwright/test';

import type { PlaceKind } from '@editing/places/placement';

import { holdFinger, type ScreenPoint } from './gestures';
import { closeSheet, findSelection } from './viewer';

/** Far enough from a city for a free site, in points. */
const SITE_OFFSET = 36;

/** Opens the card of the first nation's capital, and returns its position. */
export async function goToFirstCapital(page: Page): Promise<ScreenPoint> {
  await page.getByTestId('open-search').click();
  await page.getByTestId('settlement-row').first().click();
  return findSelection(page);
}

/** Opens the Add sheet for a site beside the first capital. */
export async function startAddingPlace(page: Page, kind: PlaceKind): Promise<void> {
  const { x, y } = await goToFirstCapital(page);
  await closeSheet(page);
  await holdFinger(page, { x: x + SITE_OFFSET, y: y + SITE_OFFSET });
  await page.getByTestId(`place-kind-${kind}`).click();
}

/** From a card, saves `text` as its note. */
export async function writeNote(page: Page, text: string): Promise<void> {
  await page.getByTestId('action-note').click();
  await page.getByTestId('note-text').fill(text);
  await page.getByTestId('form-submit').click();
  await page.getByTestId('note-text').waitFor({ state: 'detached' });
}

/** In the Travel sheet, sets one end to the capital with `capitalIndex`. */
export async function chooseJourneyEnd(
  page: Page,
  end: 'from' | 'to',
  capitalIndex: number,
): Promise<void> {
  await page.getByTestId(`travel-${end}`).click();
  await page.getByTestId('settlement-row').nth(capitalIndex).click();
}
