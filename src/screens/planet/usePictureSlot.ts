import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { SkiaApi } from '@rendering/skiaApi';
import { disposeAfterDrawing } from '@utils/disposeAfterDrawing';

/** Unlike Skia's `createPicture`, it disposes the recorder, which counts as 1 MB of heap. */
export function recordPicture(skia: SkiaApi, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function replacePicture(slot: SharedValue<SkPicture>, next: SkPicture): void {
  'worklet';
  const previous = slot.get();
  slot.set(next);
  disposeAfterDrawing(previous);
}

/** The picture of a canvas. A picture retains its textures, so an empty one replaces it on unmount. */
export function usePictureSlot(): SharedValue<SkPicture> {
  const slot = useSharedValue(() => recordPicture(Skia, noop));
  useEffect(() => () => scheduleOnUI(replacePicture, slot, recordPicture(Skia, noop)), [slot]);
  return slot;
}
