import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Text } from '@components/Text';
import { useFormatters } from '@hooks/useFormatters';
import { findMaskProblem } from '@imaging/maskGrid';
import { MIN_MASK_SHARE } from '@model/limits';
import type { InputMode } from '@model/project';
import { detectMask } from '@store/inputDetection';
import { getCurrentMask, getDraft, updateDraft, useInputDraft } from '@store/inputDraftStore';
import { setMaskDraft } from '@store/maskDraftStore';

interface ContinueFooterProps {
  mode: InputMode;
  hasEditorButton?: boolean;
  /** A reason of the step's own for which the mask cannot be used. */
  stepProblem?: string;
}

/** Continue, under the mask's land share or the reason for which it is disabled. */
export function ContinueFooter({
  mode,
  hasEditorButton,
  stepProblem,
}: ContinueFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const mask = useInputDraft(mode, getCurrentMask);
  const isUpdating = useInputDraft(
    mode,
    (draft) => draft.isDetecting || draft.pendingEdits.length > 0,
  );
  const hasFailed = useInputDraft(mode, (draft) => draft.hasDetectionFailed);

  const landShare = mask?.landShare ?? 0;
  const isBlankDrawing = useInputDraft(mode, (draft) => !draft.source) && landShare === 0;
  const maskProblem = findMaskProblem(landShare);
  const problem =
    stepProblem ??
    (maskProblem && t(`input.mask.${maskProblem}`, { share: formatPercent(MIN_MASK_SHARE) }));
  const shares = t('input.mask.shares', {
    land: formatPercent(landShare),
    sea: formatPercent(1 - landShare),
  });

  function openParameters(): void {
    if (!mask) return;
    const { width, height, cells } = mask;
    setMaskDraft({ mask: { width, height, cells }, legend: getDraft(mode).colors?.legend });
    navigation.navigate('Parameters', { mode });
  }

  if (hasFailed) {
    return (
      <>
        <Text role="alert" variant="caption" color="danger" isCentered>
          {t('input.detection.failed')}
        </Text>
        <Button
          testID="retry"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => detectMask(mode)}
        />
      </>
    );
  }

  return (
    <>
      <Text
        testID="mask-status"
        variant="caption"
        color={problem && !isUpdating && !isBlankDrawing ? 'warning' : 'textMuted'}
        isCentered
        aria-live="polite"
      >
        {isUpdating ? t('input.mask.updating') : (problem ?? shares)}
      </Text>
      <ButtonRow>
        {hasEditorButton && (
          <Button
            testID="open-editor"
            variant="secondary"
            icon="brush-outline"
            label={t('input.detection.touchUp')}
            isDisabled={isUpdating || !mask}
            onPress={() => updateDraft(mode, { step: 'editor' })}
          />
        )}
        <Button
          testID="input-continue"
          label={t('common.continue')}
          isDisabled={isUpdating || problem !== undefined}
          onPress={openParameters}
        />
      </ButtonRow>
    </>
  );
}
