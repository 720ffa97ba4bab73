import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState, PixelRatio } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LabelLayout } from '@cartography/labels/types';
import type { Viewport } from '@cartography/viewport';
import type { Scene } from '@rendering/scene';
import { isInBackground } from '@utils/foreground';

import { createFrameRenderer, FRAME_MARGIN, type MapDrawing } from './frameRenderer';
import { createRedrawScheduler, type RedrawScheduler } from './redrawScheduler';
import type { Camera } from './useCamera';
import { useFrameSlot, type FrameSlot } from './useFrameSlot';

interface MapFrames {
  view: FrameSlot;
  backdrop: FrameSlot;
  hasDrawn: boolean;
  /** The symbols and labels that are on screen. */
  getLayout: () => LabelLayout;
}

/** The backdrop is hidden at rest, so it waits until a run of changes is over. */
const BACKDROP_DELAY_MS = 250;

/** Keeps pictures of `drawing` up to date for the camera, without rendering anything in React. */
export function useMapFrames(scene: Scene, drawing: MapDrawing, camera: Camera): MapFrames {
  const { viewport } = camera;
  const { width, height } = camera.viewSize;
  const { map, viewSettings } = drawing;
  const { showBoundary } = useErrorBoundary();
  const view = useFrameSlot();
  const backdrop = useFrameSlot();
  const [hasDrawn, setHasDrawn] = useState(false);
  const layoutRef = useRef<LabelLayout>({ symbols: [], labels: [] });
  const schedulerRef = useRef<RedrawScheduler>(undefined);
  const renderer = useMemo(
    () => createFrameRenderer(scene, { width, height }, PixelRatio.get()),
    [scene, width, height],
  );

  // Frames are drawn from timers, where an uncaught error would terminate the app.
  const runDraw = (draw: () => void): void => {
    if (isInBackground()) return;
    try {
      draw();
    } catch (error) {
      showBoundary(error);
    }
  };
  const drawView = useEffectEvent((currentViewport: Viewport) =>
    runDraw(() => {
      const { image, rect, layout } = renderer.renderView(drawing, currentViewport);
      layoutRef.current = layout;
      view.showImage(image, rect);
      if (!hasDrawn) setHasDrawn(true);
    }),
  );
  const drawBackdrop = useEffectEvent(() =>
    runDraw(() => {
      const { image, rect } = renderer.renderBackdrop({ map, viewSettings });
      backdrop.showImage(image, rect);
    }),
  );

  useEffect(() => {
    const scheduler = createRedrawScheduler((next) => drawView(next), FRAME_MARGIN);
    schedulerRef.current = scheduler;
    return () => {
      schedulerRef.current = undefined;
      scheduler.cancel();
    };
  }, []);

  useEffect(() => {
    // Deferred, so that the control which caused the change responds first.
    const timer = setTimeout(() => schedulerRef.current?.redrawNow(viewport.get()));
    return () => clearTimeout(timer);
  }, [renderer, drawing, viewport]);

  useEffect(() => {
    const timer = setTimeout(() => drawBackdrop(), BACKDROP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [renderer, map, viewSettings]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      schedulerRef.current?.redrawNow(viewport.get());
      drawBackdrop();
    });
    return () => subscription.remove();
  }, [viewport]);

  const handleCameraMove = useCallback((next: Viewport) => {
    schedulerRef.current?.handleCameraMove(next);
  }, []);
  useAnimatedReaction(
    () => viewport.get(),
    (next) => scheduleOnRN(handleCameraMove, next),
  );

  return { view, backdrop, hasDrawn, getLayout: () => layoutRef.current };
}
