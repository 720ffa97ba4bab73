import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_TAP_DISTANCE } from '@components/map/useMapGestures';
import { wrapLongitude, type LonLat } from '@model/regionFrame';
import type { DrawnFrame } from '@rendering/planet/drawPlanet';
import { unprojectPoint } from '@rendering/planet/projection';

import {
  convertDragToDegrees,
  findFrameGrab,
  getMaxLatitude,
  MAX_RADIUS,
  type FrameGrab,
} from './planetCameraMath';
import type { PlanetCamera } from './usePlanetCamera';

export interface PlanetGestureOptions {
  camera: PlanetCamera;
  frame: SharedValue<DrawnFrame | undefined>;
  onTap: (position: LonLat) => void;
  onFrameDrag: (grab: FrameGrab, position: LonLat) => void;
}

/** Returns a worklet that turns the view by degrees east and north, within its limits. */
function createViewRotator({ lon, lat, radius, view }: PlanetCamera): (change: LonLat) => void {
  return ([lonChange, latChange]) => {
    'worklet';
    const maxLat = getMaxLatitude({ ...view.get(), radius: radius.get() });
    lon.set(lon.get() + lonChange);
    lat.set(clamp(lat.get() + latChange, -maxLat, maxLat));
  };
}

function createPanGesture(
  { camera, frame, onFrameDrag }: PlanetGestureOptions,
  grab: SharedValue<FrameGrab | undefined>,
): PanGesture {
  const { lon, lat, radius, view } = camera;
  const rotateView = createViewRotator(camera);
  return Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      [lon, lat, radius].forEach((value) => cancelAnimation(value));
      const rect = frame.get()?.rect;
      grab.set(rect && findFrameGrab(view.get(), rect, [x, y]));
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) grab.set(undefined);
      const currentGrab = grab.get();
      const position = unprojectPoint(view.get(), [x, y]);
      if (!currentGrab) rotateView(convertDragToDegrees(view.get(), [changeX, changeY]));
      else if (position) scheduleOnRN(onFrameDrag, currentGrab, position);
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (grab.get()) return;
      // The decay ends at a fixed speed, so it runs in screen points and scales its steps.
      const [lonFactor, latFactor] = convertDragToDegrees(view.get(), [-1, 1]);
      const maxLat = getMaxLatitude(view.get());
      lon.set(withDecay({ velocity: -velocityX, velocityFactor: lonFactor }));
      lat.set(
        withDecay({
          velocity: velocityY,
          velocityFactor: latFactor,
          clamp: [-maxLat, maxLat],
        }),
      );
    });
}

function createPinchGesture(camera: PlanetCamera): PinchGesture {
  const { radius, view, minRadius } = camera;
  const rotateView = createViewRotator(camera);
  return Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const before = unprojectPoint({ ...view.get(), radius: radius.get() }, [focalX, focalY]);
    radius.set(clamp(radius.get() * scaleChange, minRadius, MAX_RADIUS));
    const after = unprojectPoint({ ...view.get(), radius: radius.get() }, [focalX, focalY]);
    if (before && after) rotateView([wrapLongitude(before[0] - after[0]), before[1] - after[1]]);
  });
}

/** A drag moves or resizes the frame if it starts on it, and otherwise turns the planet. */
export function usePlanetGestures(options: PlanetGestureOptions): ComposedGesture {
  const { camera, onTap } = options;
  const grab = useSharedValue<FrameGrab | undefined>(undefined);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const position = unprojectPoint(camera.view.get(), [x, y]);
      if (position) onTap(position);
    });
  return Gesture.Race(
    Gesture.Simultaneous(createPanGesture(options, grab), createPinchGesture(camera)),
    tap,
  );
}
