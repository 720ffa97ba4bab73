import { create } from 'zustand';

import { getErrorMessage } from '@i18n/errorMessage';
import { getErrorCode } from '@model/errors';

import { recordUnexpectedError } from './crashReportStore';
import { playHaptic } from './haptics';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Replaces the current toast, if there is one. */
export function showToast(toast: Toast): void {
  if (toast.tone) playHaptic(toast.tone === 'danger' ? 'error' : 'success');
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

/** Tells the user why an action failed. A cancellation is not a failure. */
export function showErrorToast(error: unknown): void {
  if (getErrorCode(error) === 'cancelled') return;
  recordUnexpectedError(error);
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
