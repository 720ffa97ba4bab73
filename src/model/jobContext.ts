/** What a long computation uses to report progress and to notice a cancellation. */
export interface JobContext<Progress = never> {
  reportProgress: (progress: Progress) => void;
  /** Throws a `cancelled` error once the job is aborted. Call it between full-grid passes. */
  throwIfCancelled: () => void;
}

/** For callers that neither show progress nor cancel. */
export const SILENT_CONTEXT: JobContext<unknown> = {
  reportProgress: () => undefined,
  throwIfCancelled: () => undefined,
};
