import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { analyzeColors } from '@imaging/colors/analyzeColors';
import { classifyColors } from '@imaging/colors/classifyColors';
import { assertImageSize } from '@imaging/imageLimits';
import { type EditableMask, findMaskProblem, fitInside, MASK_SIZE } from '@imaging/maskGrid';
import { analyzeOutline } from '@imaging/outline/analyzeOutline';
import { extractOutlineMask } from '@imaging/outline/traceLand';
import { createAppError } from '@model/errors';
import type { RgbaImage } from '@model/generationRequest';
import { SILENT_CONTEXT } from '@model/jobContext';
import { MIN_MASK_SHARE } from '@model/limits';
import type { ColorLegend, InputMask } from '@model/project';

/** Does the work of the phone's decoder: upright, over white, and fitted to the mask grid. */
async function decodeImage(path: string): Promise<RgbaImage> {
  function throwNotAnImage(cause: Error): never {
    throw createAppError('notAnImage', `${path} is not a readable image: ${cause.message}`, cause);
  }
  const bytes = await readFile(path);
  if (bytes.length === 0) throwNotAnImage(new Error('the file is empty'));
  const source = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { autoOrient: uprightSize } = await source.metadata().catch(throwNotAnImage);
  assertImageSize(uprightSize);
  const { width, height } = fitInside(uprightSize, MASK_SIZE);
  // sharp shifts an image by a fraction of a pixel when it enlarges, except by a whole factor.
  const factor = Math.ceil(width / uprightSize.width);
  const { data, info } = await source
    .flatten({ background: 'white' })
    .resize(uprightSize.width * factor, uprightSize.height * factor, { kernel: 'nearest' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwNotAnImage);
  const pixels = await sharp(data, { raw: info })
    .resize(width, height, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { width, height, pixels: new Uint8Array(pixels) };
}

function validateMask(path: string, { width, height, cells, landShare }: EditableMask): InputMask {
  if (!findMaskProblem(landShare)) return { width, height, cells };
  throw new Error(
    `The mask of ${path} is ${(landShare * 100).toFixed(1)}% land; ` +
      `it needs at least ${MIN_MASK_SHARE * 100}% land and ${MIN_MASK_SHARE * 100}% sea`,
  );
}

/** The mask that the app proposes for the uncropped image, before any correction. */
export async function readImageMask(
  path: string,
  mode: 'outline' | 'fromMap',
): Promise<{ mask: InputMask; legend?: ColorLegend }> {
  const image = await decodeImage(path);
  if (mode === 'outline') {
    const { inkMap, settings } = analyzeOutline(image, SILENT_CONTEXT);
    return { mask: validateMask(path, extractOutlineMask(inkMap, settings, SILENT_CONTEXT)) };
  }
  const { image: evenImage, detectedLegend: legend } = analyzeColors(image, SILENT_CONTEXT);
  return { mask: validateMask(path, classifyColors(evenImage, legend, SILENT_CONTEXT)), legend };
}
