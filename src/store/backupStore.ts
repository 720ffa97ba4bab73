import { create } from 'zustand';

import { getSafeFileName } from '@export/fileNames';
import { getErrorMessage } from '@i18n/errorMessage';
import { i18n } from '@i18n/i18n';
import { getErrorCode } from '@model/errors';
import { getServices } from '@services/registry';
import type { ExportFile } from '@services/types';
import type { TransferOptions } from '@storage/types';

import { recordUnexpectedError } from './crashReportStore';
import { showMessage } from './dialogStore';
import { refreshLibrary } from './libraryStore';
import { showToast } from './toastStore';

export interface BackupTransfer {
  direction: 'exporting' | 'importing';
  fraction: number;
  cancel: () => void;
}

export interface BackupSelection {
  /** The file's name, without its extension. */
  name: string;
  projectIds: string[];
}

/** The backup that is being written or read, if any. */
export const useBackupStore = create<{ transfer?: BackupTransfer }>(() => ({}));

async function trackTransfer<Result>(
  direction: BackupTransfer['direction'],
  runTransfer: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const cancel = (): void => abortController.abort();
  const onProgress = (fraction: number): void =>
    useBackupStore.setState({ transfer: { direction, fraction, cancel } });
  onProgress(0);
  try {
    return await runTransfer({ onProgress, signal: abortController.signal });
  } finally {
    useBackupStore.setState({ transfer: undefined });
  }
}

function showFailure(title: string, error: unknown): void {
  if (getErrorCode(error) === 'cancelled') return;
  recordUnexpectedError(error);
  showMessage({ title, message: getErrorMessage(error) });
}

/** Writes one `.landfold` file and tells the user the outcome. */
export async function exportBackup(
  { name, projectIds }: BackupSelection,
  destination: 'share' | 'saveToFiles',
): Promise<void> {
  const { exporter, projectStore } = getServices();
  const file: ExportFile = {
    name: getSafeFileName(name, '.landfold'),
    mimeType: 'application/octet-stream',
    writeContent: (writer) =>
      trackTransfer('exporting', (options) =>
        projectStore.exportBackup(projectIds, writer, options),
      ),
  };
  try {
    const result = await exporter[destination](file);
    if (result === 'saved') showToast({ message: i18n.t('library.backup.saved'), tone: 'success' });
  } catch (error) {
    showFailure(i18n.t('library.backup.exportFailed'), error);
  }
}

/** Asks for a `.landfold` file, adds its maps and tells the user the outcome. */
export async function importBackup(): Promise<void> {
  const { filePicker, projectStore } = getServices();
  try {
    const reader = await filePicker.pickFile();
    if (!reader) return;
    const projects = await trackTransfer('importing', (options) =>
      projectStore.importBackup(reader, options),
    ).finally(() => reader.close());
    await refreshLibrary();
    const message = i18n.t('library.backup.imported', { count: projects.length });
    showToast({ message, tone: 'success' });
  } catch (error) {
    showFailure(i18n.t('library.backup.importFailed'), error);
  }
}
