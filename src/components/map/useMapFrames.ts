import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LabelLayout } from '@cartography/labels/types';
import type { Viewport } from '@cartography/viewport';
import { useRenderSlot } from '@hooks/useRenderSlot';
import type { SkiaSlot } from '@hooks/useSkiaSlot';
import {
  createFrameRenderer,
  FRAME_MARGIN,
  type MapDrawing,
  type MapFrame,
} from '@rendering/frameRenderer';
import type { Scene } from '@rendering/scene';
import { useFrameSuspensionStore } from '@store/frameSuspensionStore';

import { createRedrawScheduler, type RedrawScheduler } from './redrawScheduler';
import type { Camera } from './useCamera';

/** The layout stays on the JavaScript thread, because a slot's content is copied to the UI thread. */
type ShownFrame = Omit<MapFrame, 'layout'>;
export type FrameSlot = SkiaSlot<ShownFrame>;

interface MapFrames {
  view: FrameSlot;
  backdrop: FrameSlot;
  hasDrawn: boolean;
  /** The symbols and labels that are on screen. */
  getLayout: () => LabelLayout;
}

/** The backdrop is hidden at rest, so it waits until a run of changes is over. */
const BACKDROP_DELAY_MS = 250;
const EMPTY_LAYOUT: LabelLayout = { symbols: [], labels: [] };

/** Keeps pictures of `drawing` up to date for the camera, without rendering anything in React. */
export function useMapFrames(
  scene: Scene,
  drawing: MapDrawing,
  camera: Camera,
  onDrawn?: (drawing: MapDrawing) => void,
): MapFrames {
  const { viewport } = camera;
  const { width, height } = camera.viewSize;
  const isSuspended = useFrameSuspensionStore((state) => state.isSuspended);
  const view = useRenderSlot<ShownFrame>();
  const backdrop = useRenderSlot<ShownFrame>();
  const [shownDrawing, setShownDrawing] = useState<MapDrawing>();
  const shownRef = useRef<{ drawing?: MapDrawing; layout: LabelLayout }>({ layout: EMPTY_LAYOUT });
  const schedulerRef = useRef<RedrawScheduler>(undefined);
  const renderer = useMemo(
    () => createFrameRenderer(scene, { width, height }, PixelRatio.get()),
    [scene, width, height],
  );

  const drawView = useEffectEvent((currentViewport: Viewport) =>
    view.redraw(async (controls) => {
      const { layout, ...frame } = await renderer.renderView(drawing, currentViewport, controls);
      if (drawing !== shownRef.current.drawing) {
        setShownDrawing(drawing);
        onDrawn?.(drawing);
      }
      shownRef.current = { drawing, layout };
      return frame;
    }),
  );

  useEffect(() => {
    if (isSuspended) return view.clearContent();
    const scheduler = createRedrawScheduler((next) => drawView(next), FRAME_MARGIN);
    schedulerRef.current = scheduler;
    return () => {
      schedulerRef.current = undefined;
      scheduler.cancel();
    };
  }, [isSuspended, view]);

  useEffect(() => {
    schedulerRef.current?.requestRedraw(viewport.get());
  }, [renderer, drawing, viewport, isSuspended]);

  // The scene of a replaced renderer is about to be disposed.
  useEffect(() => view.cancelRedraw, [renderer, view]);

  const { map, viewSettings } = shownDrawing ?? {};
  useEffect(() => {
    if (!map || !viewSettings) return;
    const drawBackdrop = (): Promise<void> =>
      backdrop.redraw(async (controls) => {
        const { pixels, rect } = await renderer.renderBackdrop({ map, viewSettings }, controls);
        return { pixels, rect };
      });
    const timer = setTimeout(drawBackdrop, BACKDROP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      backdrop.cancelRedraw();
    };
  }, [renderer, map, viewSettings, backdrop]);

  const handleCameraMove = useCallback((next: Viewport) => {
    schedulerRef.current?.handleCameraMove(next);
  }, []);
  useAnimatedReaction(
    () => viewport.get(),
    (next) => scheduleOnRN(handleCameraMove, next),
  );

  return {
    view: view.content,
    backdrop: backdrop.content,
    hasDrawn: shownDrawing !== undefined,
    getLayout: () => shownRef.current.layout,
  };
}
