import type { Page } from '@playwright/test';

import { chooseMode, submitParameters } from './createMap';
import { dragFinger, type ScreenPoint } from './gestures';
import { waitForCamera } from './viewer';

/** The width on screen to which the camera enlarges a new frame, in points. */
export const NEW_FRAME_WIDTH = 150;

export async function createPlanet(page: Page, seed = 42): Promise<void> {
  await chooseMode(page, 'planet');
  await submitParameters(page, { seed });
}

/** A point relative to the middle of the screen, where the camera puts a new frame. */
export function getViewPoint(page: Page, offsetX = 0, offsetY = 0): ScreenPoint {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  return { x: width / 2 + offsetX, y: height / 2 + offsetY };
}

export async function tapPlanet(page: Page, offsetX = 0, offsetY = 0): Promise<void> {
  const { x, y } = getViewPoint(page, offsetX, offsetY);
  await page.touchscreen.tap(x, y);
  await waitForCamera(page);
}

/** Drags one finger between two offsets from the middle of the screen. */
export async function dragOnPlanet(page: Page, from: ScreenPoint, to: ScreenPoint): Promise<void> {
  const path = [0, 0.25, 0.5, 0.75, 1].map((share) =>
    getViewPoint(page, from.x + share * (to.x - from.x), from.y + share * (to.y - from.y)),
  );
  await dragFinger(page, path);
}

/** Presses a control that moves the camera, and waits until the move has been drawn. */
export async function pressCameraControl(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).click();
  await waitForCamera(page);
}

/** Goes from a placed frame to the Map Viewer of its region. */
export async function submitFrame(page: Page): Promise<void> {
  await page.getByTestId('frame-submit').click();
  await submitParameters(page);
}

export async function returnToPlanet(page: Page): Promise<void> {
  await page.getByTestId('back').filter({ visible: true }).click();
  await page.getByTestId('planet-newRegion').waitFor();
}
