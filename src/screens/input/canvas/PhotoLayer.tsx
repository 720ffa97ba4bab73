import { FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { useRasterImage } from '@hooks/useRasterImage';
import type { RgbaImage } from '@model/generationRequest';
import type { Rect } from '@model/geometry';

export const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
const SMOOTH_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface PhotoLayerProps {
  image: RgbaImage;
  rect: Rect;
  isPixelated?: boolean;
}

export function PhotoLayer({ image, rect, isPixelated }: PhotoLayerProps): ReactElement {
  const skiaImage = useRasterImage(image, image.pixels);
  return (
    <Image
      image={skiaImage}
      {...rect}
      fit="fill"
      sampling={isPixelated ? NEAREST_SAMPLING : SMOOTH_SAMPLING}
    />
  );
}
