import { t } from 'i18next';

import { undoLastChange } from '@store/mapStore';
import { showErrorToast, showToast } from '@store/toastStore';

/** Restores the previous revision and says whether that worked. */
export async function undoWithToast(projectId: string): Promise<void> {
  try {
    await undoLastChange(projectId);
    showToast({ message: t('editing.undo.done'), tone: 'success' });
  } catch (error) {
    showErrorToast(error);
  }
}

/** Confirms a saved change, and offers to take it back. */
export function showChangeToast(projectId: string, message: string): void {
  const action = { label: t('editing.undo.action'), onPress: () => undoWithToast(projectId) };
  showToast({ message, tone: 'success', action });
}
