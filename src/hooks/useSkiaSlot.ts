import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { SkiaObject } from '@rendering/disposables';
import { disposeAfterDrawing } from '@utils/disposeAfterDrawing';

/** An image, shader or picture, together with the data that must change in the same UI frame. */
export interface SlotContent {
  pixels: SkiaObject;
}

export type SkiaSlot<Content> = SharedValue<Content | undefined>;

/** Runs on the UI thread. `slot` takes ownership of `content.pixels`. */
export function replaceSlotContent<Content extends SlotContent>(
  slot: SkiaSlot<Content>,
  content: Content | undefined,
): void {
  'worklet';
  const previous = slot.get();
  slot.set(content);
  if (previous) disposeAfterDrawing(previous.pixels);
}

/** A shared value whose `pixels` are disposed when they are replaced, and on unmount. */
export function useSkiaSlot<Content extends SlotContent>(): SkiaSlot<Content> {
  const slot = useSharedValue<Content | undefined>(undefined);
  useEffect(() => () => scheduleOnUI(replaceSlotContent<Content>, slot, undefined), [slot]);
  return slot;
}
