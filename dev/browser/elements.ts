import type { Locator, Page } from '@playwright/test';

import type { Rect } from '@model/geometry';

import type { ScreenPoint } from './gestures';

/** Throws if the element is not visible. */
export async function getBoundingRect(element: Locator): Promise<Rect> {
  const rect = await element.boundingBox();
  if (!rect) throw new Error(`The element ${element} is not visible`);
  return rect;
}

export async function getCenter(page: Page, testId: string): Promise<ScreenPoint> {
  const { x, y, width, height } = await getBoundingRect(page.getByTestId(testId));
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses `button` and answers the file dialog that it opens. */
export async function uploadFile(
  button: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}
