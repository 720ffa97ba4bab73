import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveTask } from '@hooks/useExclusiveTask';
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
  startExport: (destination: Destination, createFile: CreateFile) => Promise<void>;
  cancelExport: () => void;
  clearError: () => void;
}

/** Runs one export at a time: makes the file, then hands it to the system. */
export function useExportTask(): ExportTask {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>();
  const { isBusy, runTask, cancelTask } = useExclusiveTask((exportError) => {
    recordUnexpectedError(exportError);
    if (getErrorCode(exportError) !== 'cancelled') setError(exportError);
  });

  function startExport(destination: Destination, createFile: CreateFile): Promise<void> {
    return runTask(async (signal) => {
      setError(undefined);
      setProgress(0);
      const file = await createFile({ onProgress: setProgress, signal });
      throwIfAborted(signal);
      const outcome = await getServices().exporter[destination](file);
      if (outcome === 'saved') {
        showToast({ message: t('exporting.saved', { name: file.name }), tone: 'success' });
      }
    });
  }

  return {
    progress: isBusy ? progress : undefined,
    error,
    startExport,
    cancelExport: cancelTask,
    clearError: () => setError(undefined),
  };
}
