import { createAppError } from '@model/errors';
import type { GridSize } from '@model/geometry';

/** Admits the 50-megapixel photos of current phones, whose decoded size is about 200 MB. */
const MAX_IMAGE_PIXELS = 52_000_000;

/** Throws `imageTooLarge` for an image that is too large to decode safely. */
export function assertImageSize({ width, height }: GridSize): void {
  if (width * height <= MAX_IMAGE_PIXELS) return;
  throw createAppError(
    'imageTooLarge',
    `Image of ${width}×${height} pixels exceeds the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels`,
  );
}
