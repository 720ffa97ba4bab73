import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

export interface ScreenPoint {
  x: number;
  y: number;
}

const PINCH_STEP_COUNT = 6;
/** Half the distance between the fingers at the closer end of a pinch, in points. */
const PINCH_MIN_RADIUS = 40;
export const LONG_PRESS_MS = 900;

/** Touches down at the first frame, moves through the others, and lifts after `holdMs`. */
async function playTouches(page: Page, frames: ScreenPoint[][], holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [frameIndex, points] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: frameIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
  await page.waitForTimeout(holdMs);
  // Chromium would follow the end of a long press with a click on whatever the press has opened.
  const type = holdMs >= LONG_PRESS_MS ? 'touchCancel' : 'touchEnd';
  await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
  await session.detach();
}

export function dragFinger(page: Page, path: ScreenPoint[]): Promise<void> {
  return playTouches(
    page,
    path.map((point) => [point]),
  );
}

export function holdFinger(page: Page, point: ScreenPoint): Promise<void> {
  return playTouches(page, [[point]], LONG_PRESS_MS);
}

/** A `factor` above 1 zooms in. Keep it between 1/4 and 4, so that both fingers stay on screen. */
export function pinchFingers(page: Page, { x, y }: ScreenPoint, factor: number): Promise<void> {
  const startRadius = PINCH_MIN_RADIUS / Math.min(1, factor);
  const frames = range(PINCH_STEP_COUNT + 1).map((step) => {
    const radius = startRadius * (1 + ((factor - 1) * step) / PINCH_STEP_COUNT);
    return [
      { x, y: y - radius },
      { x, y: y + radius },
    ];
  });
  return playTouches(page, frames);
}
