import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { getRotatedSize } from '@imaging/framing';
import type { RgbaImage } from '@model/generationRequest';
import type { Rect } from '@model/geometry';

import { PhotoLayer } from '../canvas/PhotoLayer';

interface RotatedPhotoProps {
  image: RgbaImage;
  quarterTurns: number;
  /** What the photo covers once it is rotated. */
  rect: Rect;
}

export function RotatedPhoto({ image, quarterTurns, rect }: RotatedPhotoProps): ReactElement {
  const { width, height } = getRotatedSize(rect, quarterTurns);
  const transform = [
    { translateX: rect.x + rect.width / 2 },
    { translateY: rect.y + rect.height / 2 },
    { rotate: (quarterTurns * Math.PI) / 2 },
  ];
  return (
    <Group transform={transform}>
      <PhotoLayer image={image} rect={{ x: -width / 2, y: -height / 2, width, height }} />
    </Group>
  );
}
