import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, throwIfAborted } from '@model/errors';
import { getServices } from '@services/registry';
import type { ExportFile, Exporter } from '@services/types';
import type { TransferOptions } from '@storage/types';
import { recordUnexpectedError } from '@store/crashReportStore';
import { showToast } from '@store/toastStore';

export type Destination = keyof Exporter;
type CreateFile = (options: TransferOptions) => Promise<ExportFile>;

export interface ExportTask {
  /** From 0 to 1 while an export runs; otherwise undefined. */
  progress: number | undefined;
  error: unknown;
  start: (destination: Destination, createFile: CreateFile) => Promise<void>;
  cancel: () => void;
  clearError: () => void;
}

/** Runs one export at a time: makes the file, then hands it to the system. */
export function useExportTask(): ExportTask {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<unknown>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(destination: Destination, createFile: CreateFile): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(undefined);
    setProgress(0);
    try {
      const file = await createFile({ onProgress: setProgress, signal });
      throwIfAborted(signal);
      const outcome = await getServices().exporter[destination](file);
      if (outcome === 'saved') {
        showToast({ message: t('exporting.saved', { name: file.name }), tone: 'success' });
      }
    } catch (exportError) {
      recordUnexpectedError(exportError);
      if (getErrorCode(exportError) !== 'cancelled') setError(exportError);
    } finally {
      controllerRef.current = undefined;
      setProgress(undefined);
    }
  }

  return {
    progress,
    error,
    start,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setError(undefined),
  };
}
