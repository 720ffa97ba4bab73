import type { RgbaImage } from '@model/generationRequest';

import { readBrightness } from './brightness';
import { getQuantile } from './quantile';

/** The focus is measured on runs of this many pixels, on rows equally far apart. */
const FOCUS_RUN_LENGTH = 16;
/** A run whose brightness varies less holds only grain. */
const MIN_DETAIL_CONTRAST = 60;
/** The edges of a shadow may outnumber those of a sparse drawing. */
const FOCUS_QUANTILE = 0.85;
/** A lower result means that the image has no detail besides its shadows. */
const MIN_FOCUS = 0.6;

/** Pixels from `firstIndex` to `lastIndex`: part of a row when `stride` is 1, otherwise of a column. */
interface PixelRun {
  firstIndex: number;
  lastIndex: number;
  stride: number;
}

/**
 * The greatest changes of brightness within two pixels of the run, with `step` and against it, as
 * shares of it. An edge in focus has a sharpness near 1, and a penumbra far less and no reversal.
 */
export function measureEdge(
  image: RgbaImage,
  { firstIndex, lastIndex, stride }: PixelRun,
  step: number,
): { sharpness: number; reversal: number } {
  let sharpness = 0;
  let reversal = 0;
  let edgeIndex = firstIndex;
  let first = readBrightness(image, firstIndex);
  let second = readBrightness(image, firstIndex + stride);
  for (let index = firstIndex + 2 * stride; index <= lastIndex; index += stride) {
    const third = readBrightness(image, index);
    const share = (third - first) / step;
    if (share > sharpness) {
      sharpness = share;
      edgeIndex = index - stride;
    }
    if (-share > reversal) reversal = -share;
    first = second;
    second = third;
  }
  // An edge that crosses the run obliquely is as sharp as its whole gradient.
  const sideStride = stride === 1 ? image.width : 1;
  const sideChange =
    readBrightness(image, edgeIndex + sideStride) - readBrightness(image, edgeIndex - sideStride);
  return { sharpness: Math.min(1, Math.hypot(sharpness, sideChange / step)), reversal };
}

function measureContrast(image: RgbaImage, { firstIndex, lastIndex, stride }: PixelRun): number {
  let min = Infinity;
  let max = 0;
  for (let index = firstIndex; index <= lastIndex; index += stride) {
    const brightness = readBrightness(image, index);
    if (brightness < min) min = brightness;
    if (brightness > max) max = brightness;
  }
  return max - min;
}

/** The sharpness of the image's sharpest details, from 0 to 1. It is low for an enlarged image. */
export function measureFocus(image: RgbaImage): number {
  const { width, height } = image;
  const sharpnesses: number[] = [];
  for (let y = 1; y < height - 1; y += FOCUS_RUN_LENGTH) {
    for (let x = 0; x + FOCUS_RUN_LENGTH < width; x += FOCUS_RUN_LENGTH) {
      const firstIndex = y * width + x;
      const run = { firstIndex, lastIndex: firstIndex + FOCUS_RUN_LENGTH, stride: 1 };
      const contrast = measureContrast(image, run);
      if (contrast < MIN_DETAIL_CONTRAST) continue;
      const { sharpness, reversal } = measureEdge(image, run, contrast);
      sharpnesses.push(Math.max(sharpness, reversal));
    }
  }
  return sharpnesses.length > 0 ? Math.max(MIN_FOCUS, getQuantile(sharpnesses, FOCUS_QUANTILE)) : 1;
}
