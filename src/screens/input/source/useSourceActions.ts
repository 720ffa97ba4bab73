import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { getErrorMessage } from '@i18n/errorMessage';
import type { InputMode } from '@model/project';
import { getServices } from '@services/registry';
import { recordUnexpectedError } from '@store/crashReportStore';
import { requestConfirmation } from '@store/dialogStore';
import {
  getDraft,
  hasManualWork,
  resumeDraft,
  startDrawing,
  startFromPhoto,
} from '@store/inputDraftStore';

type PhotoOrigin = 'photos' | 'camera';

interface SourceActions {
  isOpening: boolean;
  /** Why the last attempt gave no photo. */
  failure?: { message: string; isPermissionDenied: boolean };
  openPhoto: (origin: PhotoOrigin) => Promise<void>;
  openDrawing: () => Promise<void>;
}

export function useSourceActions(mode: InputMode): SourceActions {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<SourceActions['failure']>();
  const { isBusy: isOpening, runTask } = useExclusiveTask((error) => {
    recordUnexpectedError(error);
    setFailure({ message: getErrorMessage(error), isPermissionDenied: false });
  });

  async function confirmReplacement(): Promise<boolean> {
    if (!hasManualWork(getDraft(mode))) return true;
    return requestConfirmation({
      title: t('input.source.replaceTitle'),
      message: t('input.source.replaceMessage'),
      confirmLabel: t('input.source.replace'),
      isDestructive: true,
    });
  }

  async function loadPhoto(origin: PhotoOrigin): Promise<void> {
    const { permissions, imageSource } = getServices();
    const isCamera = origin === 'camera';
    const status = await (isCamera ? permissions.requestCamera() : permissions.requestPhotos());
    if (status !== 'granted') {
      setFailure({ message: t(`input.source.denied.${origin}`), isPermissionDenied: true });
      return;
    }
    const photo = await (isCamera ? imageSource.takePhoto() : imageSource.pickPhoto());
    if (!photo) return;
    if (await confirmReplacement()) await startFromPhoto(mode, photo);
    else photo.release();
  }

  function openPhoto(origin: PhotoOrigin): Promise<void> {
    setFailure(undefined);
    return runTask(() => loadPhoto(origin));
  }

  async function openDrawing(): Promise<void> {
    const draft = getDraft(mode);
    if (!draft.source && hasManualWork(draft)) resumeDraft(mode);
    else if (await confirmReplacement()) startDrawing(mode);
  }

  return { isOpening, failure, openPhoto, openDrawing };
}
