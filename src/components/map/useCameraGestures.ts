import { useMemo } from 'react';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type SimultaneousGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, clamp, withDecay } from 'react-native-reanimated';

import { getCenterRange } from './cameraMath';
import type { Camera } from './useCamera';

/** Returns a worklet that moves the centre by a distance in content units, within its range. */
function createCenterShifter(camera: Camera): (deltaX: number, deltaY: number) => void {
  const { centerX, centerY, unitsPerPoint, contentSize, viewSize } = camera;
  return (deltaX, deltaY) => {
    'worklet';
    const rangeX = getCenterRange(contentSize.width, viewSize.width, unitsPerPoint.get());
    const rangeY = getCenterRange(contentSize.height, viewSize.height, unitsPerPoint.get());
    centerX.set(clamp(centerX.get() + deltaX, rangeX[0], rangeX[1]));
    centerY.set(clamp(centerY.get() + deltaY, rangeY[0], rangeY[1]));
  };
}

function createPanGesture(camera: Camera, minPointers: number): PanGesture {
  const { centerX, centerY, unitsPerPoint, contentSize, viewSize } = camera;
  const shiftCenter = createCenterShifter(camera);
  const createFling = (velocity: number, contentLength: number, viewLength: number): number => {
    'worklet';
    return withDecay({
      // The decay ends at a fixed speed, so it runs in screen points and scales its steps.
      velocity: -velocity,
      velocityFactor: unitsPerPoint.get(),
      clamp: getCenterRange(contentLength, viewLength, unitsPerPoint.get()),
    });
  };
  return Gesture.Pan()
    .withTestId('camera-pan')
    .minPointers(minPointers)
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(centerX);
      cancelAnimation(centerY);
      cancelAnimation(unitsPerPoint);
    })
    .onChange(({ changeX, changeY }) => {
      shiftCenter(-changeX * unitsPerPoint.get(), -changeY * unitsPerPoint.get());
    })
    .onEnd(({ velocityX, velocityY }) => {
      centerX.set(createFling(velocityX, contentSize.width, viewSize.width));
      centerY.set(createFling(velocityY, contentSize.height, viewSize.height));
    });
}

function createPinchGesture(camera: Camera): PinchGesture {
  const { unitsPerPoint, viewSize, minScale, maxScale } = camera;
  const shiftCenter = createCenterShifter(camera);
  return Gesture.Pinch()
    .withTestId('camera-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const previous = unitsPerPoint.get();
      const next = clamp(previous / scaleChange, 1 / maxScale, 1 / minScale);
      unitsPerPoint.set(next);
      shiftCenter(
        (focalX - viewSize.width / 2) * (previous - next),
        (focalY - viewSize.height / 2) * (previous - next),
      );
    });
}

/** Pan with inertia and pinch about the focal point, both on the UI thread. */
export function useCameraGestures(
  camera: Camera,
  { minPanPointers }: { minPanPointers: 1 | 2 },
): SimultaneousGesture {
  return useMemo(
    () =>
      Gesture.Simultaneous(createPanGesture(camera, minPanPointers), createPinchGesture(camera)),
    [camera, minPanPointers],
  );
}
