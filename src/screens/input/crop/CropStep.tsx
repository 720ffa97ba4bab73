import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { SegmentedControl } from '@components/SegmentedControl';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import {
  getMapShapedCrop,
  getRotatedSize,
  rotateFraming,
  WHOLE_CROP,
  type Framing,
} from '@imaging/framing';
import type { RgbaImage } from '@model/generationRequest';
import type { InputMode } from '@model/project';
import { requestConfirmation } from '@store/dialogStore';
import { applyFraming, hasFramingChanged } from '@store/inputDetection';
import { getDraft, hasManualWork, updateDraft, useInputDraft } from '@store/inputDraftStore';

import { StageControls } from '../StageControls';
import { StepLayout } from '../StepLayout';
import { CropResult } from './CropResult';
import { CropStage } from './CropStage';

const PRESET_NAMES = ['whole', 'mapShaped'] as const;

export function CropStep({
  mode,
  overview,
}: {
  mode: InputMode;
  overview: RgbaImage;
}): ReactElement {
  const { t } = useTranslation();
  const framing = useInputDraft(mode, (draft) => draft.framing);
  const { isBusy, runTask } = useExclusiveTask();
  const presets = {
    whole: WHOLE_CROP,
    mapShaped: getMapShapedCrop(getRotatedSize(overview, framing.quarterTurns)),
  };
  const hasMapShape = isEqual(presets.whole, presets.mapShaped);

  function changeFraming(nextFraming: Framing): void {
    if (!isBusy) updateDraft(mode, { framing: nextFraming });
  }

  async function submitCrop(): Promise<void> {
    const draft = getDraft(mode);
    const discardsManualWork = hasFramingChanged(draft) && hasManualWork(draft);
    const confirmation = {
      title: t('input.crop.replaceTitle'),
      message: t('input.crop.replaceMessage'),
      confirmLabel: t('input.crop.replace'),
      isDestructive: true,
    };
    if (discardsManualWork && !(await requestConfirmation(confirmation))) return;
    await runTask((signal) => applyFraming(mode, signal));
  }

  return (
    <StepLayout
      mode={mode}
      title={t('input.crop.title')}
      subtitle={t('input.crop.subtitle')}
      renderStage={(stage) => (
        <>
          <CropStage
            stage={stage}
            overview={overview}
            framing={framing}
            onChange={(crop) => changeFraming({ ...framing, crop })}
          />
          <StageControls stage={stage}>
            <IconButton
              testID="crop-rotate"
              variant="floating"
              icon="refresh-outline"
              label={t('input.crop.rotate')}
              isDisabled={isBusy}
              onPress={() => changeFraming(rotateFraming(framing))}
            />
          </StageControls>
        </>
      )}
      footer={
        <Button
          testID="crop-next"
          label={t(isBusy ? `input.crop.busy.${mode}` : 'input.crop.next')}
          isBusy={isBusy}
          onPress={submitCrop}
        />
      }
    >
      <SegmentedControl
        testID="crop-shape"
        label={t('input.crop.shape')}
        options={PRESET_NAMES.map((value) => ({
          value,
          label: t(`input.crop.${value}`),
          isDisabled: value === 'mapShaped' && hasMapShape,
        }))}
        value={PRESET_NAMES.find((name) => isEqual(presets[name], framing.crop))}
        onChange={(name) => changeFraming({ ...framing, crop: presets[name] })}
      />
      <CropResult overview={overview} framing={framing} />
    </StepLayout>
  );
}
