import type { ImageInfo, SkImage } from '@shopify/react-native-skia';

import { withDisposables } from './disposables';
import type { SkiaApi } from './skiaApi';

/** Copies tightly packed `pixels` into an image, which the caller disposes. */
export function createRasterImage(
  skia: SkiaApi,
  info: ImageInfo,
  pixels: Uint8Array,
): SkImage | null {
  // The native `fromBytes` reads the whole buffer of a view.
  const bytes = pixels.byteLength === pixels.buffer.byteLength ? pixels : pixels.slice();
  return withDisposables((track) =>
    skia.Image.MakeImage(info, track(skia.Data.fromBytes(bytes)), bytes.length / info.height),
  );
}
