import { delay } from 'es-toolkit';

import { throwIfAborted } from '@model/errors';

export interface RenderControls {
  signal?: AbortSignal;
  /** Awaited before each task. */
  waitForGpu?: () => Promise<void>;
}

/**
 * Ends the current JavaScript task if its time slice is used up, and rejects once the drawing is
 * aborted. Other drawings run meanwhile, so hold no surface, atlas or texture of the scene across it.
 */
export type YieldIfDue = () => Promise<void>;

/** A phone fires timers once per display frame, so a slice and its last step should fit in one. */
export const TIME_SLICE_MS = 12;

/** The first call always yields, so that the control which started the drawing responds first. */
export function startTimeSlicing({ signal, waitForGpu }: RenderControls): YieldIfDue {
  let deadline = 0;
  return async () => {
    if (Date.now() >= deadline) {
      await delay(0);
      await waitForGpu?.();
      deadline = Date.now() + TIME_SLICE_MS;
    }
    throwIfAborted(signal);
  };
}
