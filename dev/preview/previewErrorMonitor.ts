import type { ErrorMonitor } from '@services/errorMonitorTypes';

export const previewErrorMonitor: ErrorMonitor = {
  setListener(listener) {
    window.onerror = (message, _source, _line, _column, error) =>
      void listener('uncaughtError', error ?? message);
    window.onunhandledrejection = (event) => void listener('unhandledRejection', event.reason);
  },
};
