import { useEffect, useMemo, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { scheduleOnUI } from 'react-native-worklets';

import type { RenderControls } from '@rendering/timeSlicing';
import { waitForForeground } from '@utils/foreground';

import { replaceSlotContent, useSkiaSlot, type SkiaSlot, type SlotContent } from './useSkiaSlot';

interface RenderSlot<Content> {
  content: SkiaSlot<Content>;
  /**
   * Cancels the redraw in progress, and keeps the old content until the result of `render` replaces
   * it. A failure goes to the error boundary, so the promise never rejects.
   */
  redraw: (render: (controls: RenderControls) => Promise<Content | undefined>) => Promise<void>;
  cancelRedraw: () => void;
  /** Also cancels the redraw in progress. */
  clearContent: () => void;
}

/** A Skia slot whose content is rendered on the JavaScript thread. Unmounting cancels its redraw. */
export function useRenderSlot<Content extends SlotContent>(): RenderSlot<Content> {
  const { showBoundary } = useErrorBoundary();
  const content = useSkiaSlot<Content>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMemo(() => {
    const cancelRedraw = (): void => controllerRef.current?.abort();
    const showContent = (next: Content | undefined): void =>
      scheduleOnUI(replaceSlotContent<Content>, content, next);
    return {
      content,
      cancelRedraw,
      clearContent() {
        cancelRedraw();
        showContent(undefined);
      },
      async redraw(render) {
        cancelRedraw();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        try {
          const next = await render({ signal, waitForGpu: waitForForeground });
          if (signal.aborted) next?.pixels.dispose();
          else showContent(next);
        } catch (error) {
          if (!signal.aborted) showBoundary(error);
        }
      },
    };
  }, [content, showBoundary]);
}
