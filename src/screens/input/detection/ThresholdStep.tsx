import { isEqual } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hint } from '@components/Hint';
import type { ViewArea } from '@components/map/cameraMath';
import { SliderField } from '@components/SliderField';
import {
  GAP_WIDTH_RANGE,
  THRESHOLD_RANGE,
  type OutlineAnalysis,
} from '@imaging/outline/analyzeOutline';
import type { OutlineSettings } from '@imaging/outline/traceLand';
import { changeOutlineSettings, detectMask } from '@store/inputDetection';

import { MaskCanvas } from '../canvas/MaskCanvas';
import { useMaskCamera } from '../canvas/useMaskCamera';
import { ContinueFooter } from '../ContinueFooter';
import { StepLayout } from '../StepLayout';

import { ResetButton } from './ResetButton';

interface ThresholdStepProps {
  analysis: OutlineAnalysis;
  settings: OutlineSettings;
}

function PreviewCanvas({
  stage,
  controls,
}: {
  stage: ViewArea;
  controls: ReactNode;
}): ReactElement {
  const camera = useMaskCamera(stage);
  return <MaskCanvas mode="outline" stage={stage} camera={camera} controls={controls} />;
}

export function ThresholdStep({ analysis, settings }: ThresholdStepProps): ReactElement {
  const { t } = useTranslation();
  const gapLevel = (settings.gapWidth - GAP_WIDTH_RANGE.min) / GAP_WIDTH_RANGE.step + 1;

  const resetButton = (
    <ResetButton
      isDisabled={isEqual(settings, analysis.settings)}
      onPress={() => {
        void changeOutlineSettings(analysis.settings);
        void detectMask('outline');
      }}
    />
  );

  return (
    <StepLayout
      mode="outline"
      title={t('input.threshold.title')}
      subtitle={t('input.threshold.subtitle')}
      hint={<Hint id="outlineThreshold" message={t('input.threshold.hint')} />}
      renderStage={(stage) => <PreviewCanvas stage={stage} controls={resetButton} />}
      footer={<ContinueFooter mode="outline" hasEditorButton />}
    >
      <View>
        <SliderField
          testID="outline-threshold"
          label={t('input.threshold.threshold')}
          {...THRESHOLD_RANGE}
          value={settings.threshold}
          onChange={(threshold) => changeOutlineSettings({ threshold })}
          onChangeEnd={() => detectMask('outline')}
        />
        <SliderField
          testID="outline-gap-width"
          label={t('input.threshold.gapWidth')}
          {...GAP_WIDTH_RANGE}
          value={settings.gapWidth}
          valueText={String(gapLevel)}
          onChange={(gapWidth) => changeOutlineSettings({ gapWidth })}
          onChangeEnd={() => detectMask('outline')}
        />
      </View>
    </StepLayout>
  );
}
