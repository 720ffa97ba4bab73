import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { getRotatedSize, getSourceRect, type Framing } from '@imaging/framing';
import { assertImageSize } from '@imaging/imageLimits';
import { fitInside, MASK_SIZE } from '@imaging/maskGrid';
import { createAppError } from '@model/errors';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

import type { Photo } from '../imageTypes';

/** A photo is kept at this size: enough for a crop to half of each side to fill the mask grid. */
const MAX_KEPT_SIZE = { width: 2048, height: 2048 };
const DEGREES_PER_TURN = 90;

export type DeleteFile = (uri: string) => void;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Halves the image until one more step reaches the size: Android's bilinear filter skips thin lines at larger ratios. */
function resizeInSteps(
  context: ImageManipulatorContext,
  from: GridSize,
  to: GridSize,
): ImageManipulatorContext {
  const half = { width: Math.ceil(from.width / 2), height: Math.ceil(from.height / 2) };
  return half.width > to.width
    ? resizeInSteps(context.resize(half), half, to)
    : context.resize({ width: to.width, height: to.height });
}

/** Decodes an image file and composites it over white. */
async function readOpaquePixels(uri: string): Promise<RgbaImage> {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface)
    throw createAppError('notAnImage', 'Skia cannot decode the resized image');
  try {
    const size = { width: image.width(), height: image.height() };
    const canvas = surface.getCanvas();
    canvas.drawColor(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const pixels = canvas.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!pixels)
      throw new Error(`Cannot read the pixels of a ${size.width}×${size.height} surface`);
    return { ...size, pixels: new Uint8Array(pixels) };
  } finally {
    surface.dispose();
    image.dispose();
    data.dispose();
  }
}

async function readFramedPixels(
  photo: ImageRef,
  framing: Framing,
  deleteFile: DeleteFile,
): Promise<RgbaImage> {
  const { x, y, width, height } = getSourceRect(photo, framing);
  const rotatedSize = getRotatedSize({ width, height }, framing.quarterTurns);
  const context = ImageManipulator.manipulate(photo)
    .crop({ originX: x, originY: y, width, height })
    .rotate(framing.quarterTurns * DEGREES_PER_TURN);
  const framed = await renderImage(
    resizeInSteps(context, rotatedSize, fitInside(rotatedSize, MASK_SIZE)),
  );
  // The manipulator hands over pixels only as a file.
  const { uri } = await framed
    .saveAsync({ format: SaveFormat.PNG })
    .finally(() => framed.release());
  return readOpaquePixels(uri).finally(() => deleteFile(uri));
}

/** Decodes a file with the platform's decoder, which applies the EXIF orientation, and downscales it. */
export async function decodePhoto(uri: string, deleteFile: DeleteFile): Promise<Photo> {
  const original = await renderImage(ImageManipulator.manipulate(uri)).catch((cause: unknown) => {
    throw createAppError('notAnImage', 'The platform cannot decode the picked file', cause);
  });
  try {
    assertImageSize(original);
    const fittedSize = fitInside(original, MAX_KEPT_SIZE);
    const keptSize = fittedSize.width < original.width ? fittedSize : original;
    const photo = await renderImage(
      resizeInSteps(ImageManipulator.manipulate(original), original, keptSize),
    );
    return {
      width: photo.width,
      height: photo.height,
      readPixels: (framing) => readFramedPixels(photo, framing, deleteFile),
      release: () => photo.release(),
    };
  } finally {
    original.release();
  }
}
