import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

import type { RgbaImage } from '@model/generationRequest';

import { getCenter, uploadFile } from './elements';
import { dragFinger } from './gestures';

const DETECTION_TIMEOUT_MS = 60_000;

export function convertToSharp({ width, height, pixels }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Chooses a file on the first step of Outline or From Map. */
export async function pickImageFile(page: Page, buffer: Buffer): Promise<void> {
  await uploadFile(page.getByTestId(/^source-(photos|image)$/), {
    name: 'map.png',
    mimeType: 'image/png',
    buffer,
  });
}

export async function waitForUsableMask(page: Page): Promise<void> {
  await expect(page.getByTestId('input-continue')).toBeEnabled({ timeout: DETECTION_TIMEOUT_MS });
}

/** Draws a lobed loop around the middle of the mask editor, and leaves it slightly open. */
export async function drawBlob(page: Page): Promise<void> {
  const { x, y } = await getCenter(page, 'mask-canvas');
  const path = range(0, 360, 10).map((degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const radius = 80 + 16 * Math.cos(3 * angle) + 8 * Math.sin(5 * angle);
    return { x: x + 1.3 * radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
  await dragFinger(page, path);
  await waitForUsableMask(page);
}
