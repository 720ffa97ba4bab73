import { isEqual } from 'es-toolkit';

import type { Viewport } from '@cartography/viewport';

export interface RedrawScheduler {
  /** Draws as soon as no frame is in progress, because the content has changed. */
  requestRedraw: (viewport: Viewport) => void;
  handleCameraMove: (viewport: Viewport) => void;
  cancel: () => void;
}

/** The camera has settled once it has been still for this long. */
export const SETTLE_DELAY_MS = 90;
/** While the camera moves, drawing takes at most this share of the JavaScript thread's time. */
const MAX_DRAWING_SHARE = 0.25;
const MIN_REDRAW_INTERVAL_MS = 150;
/** A frame that is enlarged by more than this looks blurred. */
const MAX_ENLARGEMENT = 1.6;

/** Whether `current` is much closer than `drawn`, or reaches over `margin` points beyond it. */
function hasDrifted(drawn: Viewport, current: Viewport, margin: number): boolean {
  const enlargement = current.scale / drawn.scale;
  const left = (current.x - drawn.x) * drawn.scale;
  const top = (current.y - drawn.y) * drawn.scale;
  const right = left + current.width / enlargement - drawn.width;
  const bottom = top + current.height / enlargement - drawn.height;
  return enlargement > MAX_ENLARGEMENT || Math.max(-left, -top, right, bottom) > margin;
}

/**
 * Calls `draw` when the camera settles, and sooner when it drifts off the last frame. A frame in
 * progress finishes before the latest request is drawn, so that constant changes still show.
 */
export function createRedrawScheduler(
  draw: (viewport: Viewport) => Promise<void>,
  margin: number,
): RedrawScheduler {
  let requestedViewport: Viewport | undefined;
  let hasRequest = false;
  let isDrawing = false;
  let earliestRedrawTime = 0;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestRedraw(viewport: Viewport): Promise<void> {
    clearTimeout(settleTimer);
    requestedViewport = viewport;
    hasRequest = true;
    if (isDrawing) return;
    isDrawing = true;
    while (hasRequest) {
      hasRequest = false;
      const startTime = performance.now();
      await draw(requestedViewport);
      const intervalMs = (performance.now() - startTime) / MAX_DRAWING_SHARE;
      earliestRedrawTime = startTime + Math.max(MIN_REDRAW_INTERVAL_MS, intervalMs);
    }
    isDrawing = false;
  }

  return {
    requestRedraw,
    handleCameraMove: (viewport) => {
      clearTimeout(settleTimer);
      if (!requestedViewport || isEqual(viewport, requestedViewport)) return;
      const canDraw = !isDrawing && performance.now() >= earliestRedrawTime;
      if (canDraw && hasDrifted(requestedViewport, viewport, margin)) requestRedraw(viewport);
      else settleTimer = setTimeout(() => requestRedraw(viewport), SETTLE_DELAY_MS);
    },
    cancel: () => {
      clearTimeout(settleTimer);
      hasRequest = false;
    },
  };
}
