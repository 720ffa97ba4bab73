import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import type { EditHistory } from '@editing/history';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { useGoBack } from '@hooks/useGoBack';
import { getErrorMessage } from '@i18n/errorMessage';
import { getErrorCode } from '@model/errors';
import { getServices } from '@services/registry';
import { recordUnexpectedError } from '@store/crashReportStore';
import { requestChoice, requestConfirmation } from '@store/dialogStore';
import {
  closeEditSession,
  commitPendingEdits,
  countPendingEdits,
  openEditSession,
  revertPendingEdits,
  useEditSessionStore,
} from '@store/editSessionStore';
import { hideToast, showErrorToast } from '@store/toastStore';

import { showChangeToast } from '../changeToasts';

interface EditSessionControls {
  /** Undefined while stored edits are restored. */
  history?: EditHistory;
  /** How many edits of an interrupted session were restored. */
  restoredCount: number;
  isSaving: boolean;
  confirmRevert: () => Promise<void>;
  finishEditing: () => Promise<void>;
}

function requestLeaveChoice(): Promise<'finish' | 'discard' | undefined> {
  return requestChoice({
    title: t('editing.regions.leaveTitle'),
    message: t('editing.regions.leaveMessage', { count: countPendingEdits() }),
    choices: [
      { value: 'finish', label: t('editing.regions.finish') },
      { value: 'discard', label: t('common.discard'), variant: 'danger' },
    ],
  });
}

function confirmDiscardOfStoredEdits(error: unknown): Promise<boolean> {
  return requestConfirmation({
    title: t('editing.regions.restoreFailed'),
    message:
      getErrorCode(error) === 'damagedMap'
        ? t('editing.regions.sessionDamaged')
        : getErrorMessage(error),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}

async function confirmRevert(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('editing.regions.revertTitle'),
    message: t('editing.regions.revertMessage'),
    confirmLabel: t('editing.regions.revert'),
    isDestructive: true,
  });
  if (isConfirmed) revertPendingEdits();
}

/** Holds the edit session while the calling screen is mounted, and guards every way to leave it. */
export function useEditSession(projectId: string): EditSessionControls {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const history = useEditSessionStore(({ session }) => session?.history);
  const { isBusy: isSaving, runTask } = useExclusiveTask();
  const [restoredCount, setRestoredCount] = useState(0);

  // The viewer reopens this screen while edits are stored, so keeping them means closing the map.
  async function handleRestoreFailure(error: unknown): Promise<void> {
    recordUnexpectedError(error);
    if (await confirmDiscardOfStoredEdits(error)) {
      await getServices().projectStore.saveEditSession(projectId, []).catch(showErrorToast);
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  const openSession = useEffectEvent((signal: AbortSignal) =>
    openEditSession(projectId, signal).then(
      () => {
        // The Undo of an earlier toast would change the map under the session.
        hideToast();
        setRestoredCount(countPendingEdits());
      },
      async (error: unknown) => {
        if (!signal.aborted) await handleRestoreFailure(error);
      },
    ),
  );
  useEffect(() => {
    const controller = new AbortController();
    openSession(controller.signal);
    return () => {
      controller.abort();
      closeEditSession();
    };
  }, []);

  function saveEdits(): Promise<void> {
    return runTask(async () => {
      await commitPendingEdits();
      showChangeToast(projectId, t('editing.regions.saved'));
    });
  }

  // Covers the Back button, the iOS swipe and Android Back, all of which remove the screen.
  usePreventRemove(Boolean(history?.entries.length), async ({ data }) => {
    if (countPendingEdits() > 0 && !isSaving) {
      const choice = await requestLeaveChoice();
      if (choice === 'finish') await saveEdits();
      if (choice === 'discard') revertPendingEdits();
    }
    if (countPendingEdits() === 0) navigation.dispatch(data.action);
  });

  async function finishEditing(): Promise<void> {
    if (countPendingEdits() > 0) await saveEdits();
    if (countPendingEdits() === 0) goBack();
  }

  return { history, restoredCount, isSaving, confirmRevert, finishEditing };
}
