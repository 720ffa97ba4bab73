import type { SkImage, SkPicture, SkSurface } from '@shopify/react-native-skia';

import { createAppError } from '@model/errors';
import type { GridSize } from '@model/geometry';

import { withDisposables } from './disposables';
import { AlphaType, ClipOp, ColorType, type SkiaApi } from './skiaApi';

/** In pixels. Every GPU allows it, and a picture up to this size never needs a new surface. */
export const MIN_SURFACE_SIDE = 1024;
const PROBE_INFO = {
  width: 1,
  height: 1,
  alphaType: AlphaType.Premul,
  colorType: ColorType.RGBA_8888,
};
const OPAQUE_ALPHA = 255;

/** One GPU surface serves every frame, thumbnail and export tile, because making one is slow. */
const gpuSurfaces = new WeakMap<SkiaApi, SkSurface>();

/** The next picture makes a new surface. */
export function disposeGpuSurface(skia: SkiaApi): void {
  gpuSurfaces.get(skia)?.dispose();
  gpuSurfaces.delete(skia);
}

function getGpuSurface(skia: SkiaApi, minSize: GridSize): SkSurface {
  const current = gpuSurfaces.get(skia);
  if (current && current.width() >= minSize.width && current.height() >= minSize.height) {
    return current;
  }
  disposeGpuSurface(skia);
  const width = Math.max(minSize.width, MIN_SURFACE_SIDE);
  const height = Math.max(minSize.height, MIN_SURFACE_SIDE);
  const surface = skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw createAppError('outOfMemory', `No GPU surface of ${width}x${height} pixels`);
  gpuSurfaces.set(skia, surface);
  return surface;
}

/** Undefined if the GPU drew nothing, as after it has lost its context. */
function tryRasterizing(skia: SkiaApi, picture: SkPicture, size: GridSize): SkImage | undefined {
  const pixelRect = { x: 0, y: 0, width: size.width, height: size.height };
  const surface = getGpuSurface(skia, size);
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(pixelRect, ClipOp.Intersect, false);
  canvas.clear(skia.Color('transparent'));
  canvas.drawPicture(picture);
  canvas.restore();
  surface.flush();
  const image = withDisposables((track) =>
    track(surface.makeImageSnapshot(pixelRect)).makeNonTextureImage(),
  );
  if (image?.readPixels(0, 0, PROBE_INFO)?.[3] === OPAQUE_ALPHA) return image;
  image?.dispose();
  disposeGpuSurface(skia);
  return undefined;
}

/**
 * Draws an opaque `picture` on the GPU and reads it back, so that any thread can use the image.
 * The caller disposes it. A blank result is retried once, on a new surface.
 */
export function rasterizePicture(skia: SkiaApi, picture: SkPicture, size: GridSize): SkImage {
  const image = tryRasterizing(skia, picture, size) ?? tryRasterizing(skia, picture, size);
  if (image) return image;
  throw createAppError('exportFailed', `The GPU left ${size.width}x${size.height} pixels blank`);
}
