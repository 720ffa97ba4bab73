import type { Page } from '@playwright/test';

/** Longer than the pause between a sheet's layout and its slide. */
const STILL_FRAME_COUNT = 5;
const TIMEOUT_MS = 5000;

/** Waits until the page stops changing, which a fixed delay cannot ensure on a busy machine. */
export async function waitUntilStill(page: Page): Promise<void> {
  // A task in progress stands still only once it has ended.
  if (await page.locator('[role=progressbar][aria-valuenow]').first().isVisible()) return;
  const deadline = Date.now() + TIMEOUT_MS;
  let previousMarkup = '';
  let stillFrameCount = 0;
  while (stillFrameCount < STILL_FRAME_COUNT && Date.now() < deadline) {
    const markup = await page.evaluate(() =>
      new Promise(requestAnimationFrame).then(() => document.body.innerHTML),
    );
    stillFrameCount = markup === previousMarkup ? stillFrameCount + 1 : 0;
    previousMarkup = markup;
  }
}
