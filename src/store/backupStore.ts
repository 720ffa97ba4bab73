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
export const useBackupStore = create<{ isBusy: boolean; transfer?: BackupTransfer }>(() => ({
  isBusy: false,
}));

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

/** Reports a failure under `failureTitle`. A second tap while the file dialog opens does nothing. */
async function runExclusively(failureTitle: string, runAction: () => Promise<void>): Promise<void> {
  if (useBackupStore.getState().isBusy) return;
  useBackupStore.setState({ isBusy: true });
  try {
    await runAction();
  } catch (error) {
    if (getErrorCode(error) === 'cancelled') return;
    recordUnexpectedError(error);
    showMessage({ title: failureTitle, message: getErrorMessage(error) });
  } finally {
    useBackupStore.setState({ isBusy: false });
  }
}

/** Writes one `.landfold` file and tells the user the outcome. */
export async function exportBackup(
  { name, projectIds }: BackupSelection,
  destination: 'share' | 'saveToFiles',
): Promise<void> {
  const { exporter, projectStore } = getServices();
  let damagedMapNames: string[] = [];
  const file: ExportFile = {
    name: getSafeFileName(name, '.landfold'),
    mimeType: 'application/octet-stream',
    async writeContent(writer) {
      const summary = await trackTransfer('exporting', (options) =>
        projectStore.exportBackup(projectIds, writer, options),
      );
      damagedMapNames = summary.damagedMapNames;
    },
  };
  await runExclusively(i18n.t('library.backup.exportFailed'), async () => {
    const result = await exporter[destination](file);
    if (damagedMapNames.length > 0) {
      showMessage({
        title: i18n.t('library.backup.incompleteTitle'),
        message: i18n.t('library.backup.incompleteMessage', {
          names: damagedMapNames.join(i18n.t('common.listSeparator')),
        }),
      });
    } else if (result === 'saved') {
      showToast({ message: i18n.t('library.backup.saved'), tone: 'success' });
    }
  });
}

/** Asks for a `.landfold` file, adds its maps and tells the user the outcome. */
export async function importBackup(): Promise<void> {
  const { filePicker, projectStore } = getServices();
  await runExclusively(i18n.t('library.backup.importFailed'), async () => {
    const reader = await filePicker.pickFile();
    if (!reader) return;
    const projects = await trackTransfer('importing', (options) =>
      projectStore.importBackup(reader, options),
    ).finally(() => reader.close());
    await refreshLibrary();
    const message = i18n.t('library.backup.imported', { count: projects.length });
    showToast({ message, tone: 'success' });
  });
}
