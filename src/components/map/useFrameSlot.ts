import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Rect } from '@model/geometry';
import { disposeAfterDrawing } from '@utils/disposeAfterDrawing';

/** An image that a Skia canvas shows, and the area in cells that it covers. */
export interface FrameSlot {
  image: SharedValue<SkImage | null>;
  rect: SharedValue<Rect>;
  /** Takes ownership of `image`. */
  showImage: (image: SkImage | null, rect: Rect) => void;
}

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

export function useFrameSlot(): FrameSlot {
  const image = useSharedValue<SkImage | null>(null);
  const rect = useSharedValue(EMPTY_RECT);
  const slot = useMemo((): FrameSlot => {
    // Both values change in one UI task, so no frame shows the new image at the old position.
    const swapImage = (nextImage: SkImage | null, nextRect: Rect): void => {
      'worklet';
      const previousImage = image.get();
      image.set(nextImage);
      rect.set(nextRect);
      if (previousImage) disposeAfterDrawing(previousImage);
    };
    return {
      image,
      rect,
      showImage: (nextImage, nextRect) => scheduleOnUI(swapImage, nextImage, nextRect),
    };
  }, [image, rect]);
  useEffect(() => () => slot.showImage(null, EMPTY_RECT), [slot]);
  return slot;
}
