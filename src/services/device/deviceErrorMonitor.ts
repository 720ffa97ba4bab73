import { delay } from 'es-toolkit';

import type { ErrorListener, ErrorMonitor } from '../errorMonitorTypes';

/** How long a fatal error waits for its report to be stored before it ends the app. */
const REPORT_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

export function createDeviceErrorMonitor(): ErrorMonitor {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: HermesRuntime | null };

  function setListener(listener: ErrorListener): void {
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const forwardError = (): void => defaultHandler(error, isFatal);
      Promise.race([listener('uncaughtError', error), delay(REPORT_TIMEOUT_MS)]).then(
        forwardError,
        forwardError,
      );
    });
    // React Native tracks rejections only in development, and this replaces its tracker.
    hermes?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => {
        const forwardError = (): void => defaultHandler(reason, false);
        listener('unhandledRejection', reason).then(forwardError, forwardError);
      },
    });
  }

  return { setListener };
}
