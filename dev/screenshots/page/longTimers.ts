/** Toasts and the slow generator wait at least this long. Layout and drawing wait less. */
const MIN_LONG_DELAY_MS = 500;

let resumeGate: PromiseWithResolvers<void> | undefined;

/** Makes long timeouts subject to `pauseLongTimers`. */
export function interceptLongTimers(): void {
  const { setTimeout } = window;
  const setPausableTimeout = (callback: () => void, delayMs = 0, ...rest: unknown[]): number =>
    delayMs < MIN_LONG_DELAY_MS
      ? setTimeout(callback, delayMs, ...rest)
      : setTimeout(() => Promise.resolve(resumeGate?.promise).then(callback), delayMs);
  Object.assign(window, { setTimeout: setPausableTimeout });
}

/** Keeps a transient state, such as a toast, on screen until `resumeLongTimers`. */
export function pauseLongTimers(): void {
  resumeGate = Promise.withResolvers();
}

export function resumeLongTimers(): void {
  resumeGate?.resolve();
}
