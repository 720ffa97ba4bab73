import { clamp } from 'es-toolkit';
import {
  Gesture,
  State,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@model/geometry';

import { toContentPoint } from './cameraMath';
import type { Camera } from './useCamera';
import { useCameraGestures } from './useCameraGestures';

/** A one-finger drag or tap, in content units. A second finger or the system cancels it. */
export interface StrokeHandlers {
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  onEnd: () => void;
  onCancel: () => void;
}

interface MapGestureHandlers {
  onTap: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  stroke?: StrokeHandlers;
  isDoubleTapEnabled: boolean;
}

export const ZOOM_STEP_FACTOR = 2;
/** A single tap is reported after this delay, so it is shorter than the platform's default. */
const DOUBLE_TAP_DELAY_MS = 220;
/** In screen points. */
export const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;

/** Animates the scale by `factor` while `point` keeps its position on screen. */
export function zoomAboutPoint(camera: Camera, [x, y]: Point, factor: number): void {
  const pose = camera.getPose();
  const scale = clamp(pose.scale * factor, camera.minScale, camera.maxScale);
  camera.moveTo({
    centerX: x + ((pose.centerX - x) * pose.scale) / scale,
    centerY: y + ((pose.centerY - y) * pose.scale) / scale,
    scale,
  });
}

function useStrokeGesture({ viewport }: Camera, stroke: StrokeHandlers | undefined): PanGesture {
  const isStroking = useSharedValue(false);
  const notifyStroke = (name: keyof StrokeHandlers, point: Point): void => stroke?.[name](point);
  const reportTouch = (name: keyof StrokeHandlers, touch: { x: number; y: number }): void => {
    'worklet';
    if (!isStroking.get()) return;
    scheduleOnRN(notifyStroke, name, toContentPoint(viewport.get(), touch.x, touch.y));
  };
  return Gesture.Pan()
    .withTestId('map-stroke')
    .minDistance(1)
    .onBegin((event) => {
      isStroking.set(event.numberOfPointers <= 1);
      reportTouch('onStart', event);
    })
    .onUpdate((event) => reportTouch('onMove', event))
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      if (numberOfTouches < 2) return;
      reportTouch('onCancel', changedTouches[0]);
      isStroking.set(false);
    })
    .onFinalize((event) => {
      // A tap ends as FAILED, so only CANCELLED means that the system took the touch.
      reportTouch(event.state === State.CANCELLED ? 'onCancel' : 'onEnd', event);
      isStroking.set(false);
    });
}

/** All gestures of a map canvas. With `stroke`, one finger strokes and two move the camera. */
export function useMapGestures(
  camera: Camera,
  { onTap, onLongPress, stroke, isDoubleTapEnabled }: MapGestureHandlers,
): ComposedGesture {
  const cameraGesture = useCameraGestures(camera, { minPanPointers: stroke ? 2 : 1 });
  const strokeGesture = useStrokeGesture(camera, stroke);
  const getPoint = ({ x, y }: { x: number; y: number }): Point =>
    toContentPoint(camera.viewport.get(), x, y);

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart((event) => zoomAboutPoint(camera, getPoint(event), ZOOM_STEP_FACTOR));
  const singleTap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => onTap(getPoint(event)));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((event) => onLongPress?.(getPoint(event)));

  if (stroke) return Gesture.Simultaneous(cameraGesture, strokeGesture);
  const taps = isDoubleTapEnabled ? Gesture.Exclusive(doubleTap, singleTap) : singleTap;
  return Gesture.Race(cameraGesture, taps, ...(onLongPress ? [longPress] : []));
}
