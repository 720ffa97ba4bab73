/** The expected failures. The interface has a translated message for each. */
export type ErrorCode =
  | 'cancelled'
  | 'outOfMemory'
  | 'storageFull'
  | 'damagedMap'
  | 'newerVersion'
  | 'notABackup'
  | 'zippedBackup'
  | 'damagedBackup'
  | 'backupTooLarge'
  | 'notAnImage'
  | 'imageTooLarge'
  | 'cameraUnavailable'
  | 'exportFailed';

/** `message` is for developers and crash reports; users see the translation of `code`. */
export interface AppError extends Error {
  name: 'AppError';
  code: ErrorCode;
}

/** A plain Error and not a subclass, because prototypes do not cross between runtimes. */
export function createAppError(code: ErrorCode, message: string, cause?: unknown): AppError {
  return Object.assign(new Error(message), { name: 'AppError' as const, code, cause });
}

/** The code of an expected failure, or undefined for any other thrown value. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  const candidate = error as Partial<AppError> | null | undefined;
  return candidate?.name === 'AppError' ? candidate.code : undefined;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createAppError('cancelled', 'The operation was cancelled');
}
