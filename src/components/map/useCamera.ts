import type { Transforms3d } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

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
  minScale: number;
  maxScale: number;
  getPose: () => CameraPose;
  moveTo: (pose: CameraPose) => void;
  fitContent: () => void;
}

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
/** The farthest zoom as a share of the scale that fits the content. */
const MIN_FIT_SHARE = 0.8;
export const MOVE_DURATION_MS = 360;
const MOVE_TIMING = { duration: MOVE_DURATION_MS, easing: easeCameraMove };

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

  return useMemo(() => {
    const moveTo = (pose: CameraPose): void => {
      centerX.set(withTiming(pose.centerX, MOVE_TIMING));
      centerY.set(withTiming(pose.centerY, MOVE_TIMING));
      unitsPerPoint.set(withTiming(1 / pose.scale, MOVE_TIMING));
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
      minScale: Math.min(minScale, fitPose.scale * MIN_FIT_SHARE),
      maxScale,
      getPose: () => ({ centerX: centerX.get(), centerY: centerY.get(), scale: scale.get() }),
      moveTo,
      fitContent: () => moveTo(fitPose),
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
