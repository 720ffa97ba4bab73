import { Circle, Fill, Group, rect, rrect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import {
  clamp,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Viewport } from '@cartography/viewport';
import { getImageRect } from '@imaging/maskGrid';
import type { RgbaImage } from '@model/generationRequest';
import type { Point } from '@model/geometry';
import { MASK_COLORS } from '@theme/maskColors';

import { PhotoLayer } from '../canvas/PhotoLayer';

/** In screen points. */
const LENS_RADIUS = 44;
const RING_RADIUS = 54;
const OUTER_RADIUS = 57;
const TARGET_RADIUS = 6;
const FINGER_DISTANCE = 88;
/** Screen points per pixel of the image, on top of the camera's own scale. */
const ADDED_SCALE = 3;

export interface ColorSample {
  /** In cells. */
  point: Point;
  /** Absent outside the image. */
  color?: string;
}

interface MagnifierProps {
  image: RgbaImage;
  sample: SharedValue<ColorSample>;
  viewport: DerivedValue<Viewport>;
  /** The lens stays below this screen position, clear of the header. */
  minY: number;
}

/** A lens above the finger, or beside it near the top, in a ring of the colour under the finger. */
export function Magnifier({ image, sample, viewport, minY }: MagnifierProps): ReactElement {
  const lensTransform = useDerivedValue(() => {
    const { x, y, scale, width } = viewport.get();
    const fingerX = (sample.get().point[0] - x) * scale;
    const fingerY = (sample.get().point[1] - y) * scale;
    const lensY = Math.max(minY + OUTER_RADIUS, fingerY - FINGER_DISTANCE);
    const sideShift = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - (fingerY - lensY) ** 2));
    const lensX = fingerX + (fingerX < width / 2 ? sideShift : -sideShift);
    return [
      { translateX: clamp(lensX, OUTER_RADIUS, width - OUTER_RADIUS) },
      { translateY: lensY },
    ];
  });
  const imageTransform = useDerivedValue(() => [
    { scale: viewport.get().scale + ADDED_SCALE },
    { translateX: -sample.get().point[0] },
    { translateY: -sample.get().point[1] },
  ]);
  const ringColor = useDerivedValue(() => sample.get().color ?? MASK_COLORS.guide);
  const lensBounds = rect(-LENS_RADIUS, -LENS_RADIUS, 2 * LENS_RADIUS, 2 * LENS_RADIUS);

  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={OUTER_RADIUS + 1} color={MASK_COLORS.guideShadow} />
      <Circle cx={0} cy={0} r={OUTER_RADIUS} color={MASK_COLORS.guide} />
      <Circle cx={0} cy={0} r={RING_RADIUS} color={ringColor} />
      <Circle cx={0} cy={0} r={LENS_RADIUS + 1} color={MASK_COLORS.guide} />
      <Group clip={rrect(lensBounds, LENS_RADIUS, LENS_RADIUS)}>
        <Fill color={MASK_COLORS.sea} />
        <Group transform={imageTransform}>
          <PhotoLayer image={image} rect={getImageRect(image)} isPixelated />
        </Group>
      </Group>
      <Group style="stroke">
        <Circle cx={0} cy={0} r={TARGET_RADIUS} strokeWidth={3.5} color={MASK_COLORS.guideShadow} />
        <Circle cx={0} cy={0} r={TARGET_RADIUS} strokeWidth={1.5} color={MASK_COLORS.guide} />
      </Group>
    </Group>
  );
}
