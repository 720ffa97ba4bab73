import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import type { GridSize } from '@model/geometry';
import { createRasterImage } from '@rendering/rasterImage';
import { disposeAfterDrawing } from '@utils/disposeAfterDrawing';

/** A Skia image of RGBA pixels, or of one alpha byte per pixel. */
export function useRasterImage({ width, height }: GridSize, bytes: Uint8Array): SkImage | null {
  const image = useMemo(() => {
    const colorType = bytes.length === width * height ? ColorType.Alpha_8 : ColorType.RGBA_8888;
    const info = { width, height, colorType, alphaType: AlphaType.Premul };
    return createRasterImage(Skia, info, bytes);
  }, [width, height, bytes]);
  useEffect(() => (image ? () => disposeAfterDrawing(image) : undefined), [image]);
  return image;
}
