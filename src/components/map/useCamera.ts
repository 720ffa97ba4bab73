import type { Transforms3d } from '@shopify/react-native-skia';
import { useMemo, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '@cartography/viewport';
import type { GridSize } from '@model/geometry';

import { easeCameraMove } from './cameraEasing';
import { getFitPose, type CameraPose, type Insets } from './cameraMath';

interface CameraOptions {
  contentSize: GridSize;
  /** In screen points. */
  viewSize: GridSize;
  insets?: Insets;
  /** Lets the view go farther out than the default, which is a little beyond the fitted content. */
  minScale?: number;
  maxScale: number;
  /** Defaults to the fitted content. */
  initialPose?: CameraPose;
}

/** A pan and zoom state that lives in shared values, so that moving it renders nothing in React. */
export interface Camera {
  centerX: SharedValue<number>;
  centerY: SharedValue<number>;
  /** The inverse of the scale. Animating it in step with the centre keeps a focal point still. */
  unitsPerPoint: SharedValue<number>;
  scale: DerivedValue<number>;
  viewport: DerivedValue<Viewport>;
  /** From content units to screen points. */
  transform: DerivedValue<Transforms3d>;
  contentSize: GridSize;
  viewSize: GridSize;
  /** The scale to which `fitContent` moves. */
  fitScale: number;
  minScale: number;
  maxScale: number;
  getPose: () => CameraPose;
  /** The pose that the camera has, or is moving to. */
  getTargetPose: () => CameraPose;
  moveTo: (pose: CameraPose) => void;
  jumpTo: (pose: CameraPose) => void;
  fitContent: () => void;
}

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
/** The farthest zoom as a share of the scale that fits the content. */
const MIN_FIT_SHARE = 0.8;
const MOVE_DURATION_MS = 360;

export function useCamera(options: CameraOptions): Camera {
  const { maxScale, minScale = Infinity, insets = NO_INSETS } = options;
  const { width: contentWidth, height: contentHeight } = options.contentSize;
  const { width, height } = options.viewSize;
  const { top, right, bottom, left } = insets;
  const fitPose = useMemo(() => {
    const contentRect = { x: 0, y: 0, width: contentWidth, height: contentHeight };
    return getFitPose(contentRect, { width, height }, { top, right, bottom, left });
  }, [contentWidth, contentHeight, width, height, top, right, bottom, left]);

  const initialPose = options.initialPose ?? fitPose;
  const centerX = useSharedValue(initialPose.centerX);
  const centerY = useSharedValue(initialPose.centerY);
  const unitsPerPoint = useSharedValue(1 / initialPose.scale);
  const scale = useDerivedValue(() => 1 / unitsPerPoint.get());
  const viewport = useDerivedValue(() => ({
    x: centerX.get() - (width / 2) * unitsPerPoint.get(),
    y: centerY.get() - (height / 2) * unitsPerPoint.get(),
    scale: 1 / unitsPerPoint.get(),
    width,
    height,
  }));
  const transform = useDerivedValue((): Transforms3d => {
    const current = viewport.get();
    return [{ scale: current.scale }, { translateX: -current.x }, { translateY: -current.y }];
  });

  const moveRef = useRef<{ id: number; target?: CameraPose }>({ id: 0 });

  return useMemo(() => {
    const getPose = (): CameraPose => ({
      centerX: centerX.get(),
      centerY: centerY.get(),
      scale: 1 / unitsPerPoint.get(),
    });
    const endMove = (id: number): void => {
      if (moveRef.current.id === id) moveRef.current = { id };
    };
    const startMove = (target: CameraPose, duration: number): void => {
      const id = moveRef.current.id + 1;
      const timing = { duration, easing: easeCameraMove };
      moveRef.current = { id, target };
      centerX.set(withTiming(target.centerX, timing));
      centerY.set(withTiming(target.centerY, timing));
      unitsPerPoint.set(withTiming(1 / target.scale, timing, () => scheduleOnRN(endMove, id)));
    };
    return {
      centerX,
      centerY,
      unitsPerPoint,
      scale,
      viewport,
      transform,
      contentSize: { width: contentWidth, height: contentHeight },
      viewSize: { width, height },
      fitScale: fitPose.scale,
      minScale: Math.min(minScale, fitPose.scale * MIN_FIT_SHARE),
      maxScale,
      getPose,
      getTargetPose: () => moveRef.current.target ?? getPose(),
      moveTo: (pose) => startMove(pose, MOVE_DURATION_MS),
      jumpTo: (pose) => startMove(pose, 0),
      fitContent: () => startMove(fitPose, MOVE_DURATION_MS),
    };
  }, [
    centerX,
    centerY,
    unitsPerPoint,
    scale,
    viewport,
    transform,
    contentWidth,
    contentHeight,
    width,
    height,
    minScale,
    maxScale,
    fitPose,
  ]);
}
