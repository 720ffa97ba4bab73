import { isEqual } from 'es-toolkit';

import type { Viewport } from '@cartography/viewport';

export interface RedrawScheduler {
  /** Draws at once, because the content has changed. */
  redrawNow: (viewport: Viewport) => void;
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
 * Calls `draw` when the camera settles, and sooner when it drifts off the last frame. A new call
 * cancels the one in progress, so a moving camera waits for that one to finish.
 */
export function createRedrawScheduler(
  draw: (viewport: Viewport) => Promise<void>,
  margin: number,
): RedrawScheduler {
  let drawnViewport: Viewport | undefined;
  let earliestRedrawTime = 0;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  async function redrawNow(viewport: Viewport): Promise<void> {
    clearTimeout(settleTimer);
    drawnViewport = viewport;
    earliestRedrawTime = Infinity;
    const startTime = performance.now();
    await draw(viewport);
    if (drawnViewport !== viewport) return;
    const duration = performance.now() - startTime;
    earliestRedrawTime = startTime + Math.max(MIN_REDRAW_INTERVAL_MS, duration / MAX_DRAWING_SHARE);
  }

  return {
    redrawNow,
    handleCameraMove: (viewport) => {
      clearTimeout(settleTimer);
      if (!drawnViewport || isEqual(viewport, drawnViewport)) return;
      const isDue =
        hasDrifted(drawnViewport, viewport, margin) && performance.now() >= earliestRedrawTime;
      if (isDue) redrawNow(viewport);
      else settleTimer = setTimeout(() => redrawNow(viewport), SETTLE_DELAY_MS);
    },
    cancel: () => clearTimeout(settleTimer),
  };
}
