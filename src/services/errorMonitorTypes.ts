/** Resolves once the error is stored. */
export type ErrorListener = (
  source: 'uncaughtError' | 'unhandledRejection',
  error: unknown,
) => Promise<void>;

/** Reports the errors that no code of the app caught. */
export interface ErrorMonitor {
  /** Replaces the previous listener, if there is one. */
  setListener(listener: ErrorListener): void;
}
