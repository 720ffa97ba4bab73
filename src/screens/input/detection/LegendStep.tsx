import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import { SegmentedControl } from '@components/SegmentedControl';
import {
  addSample,
  findMissingClass,
  LEGEND_CLASSES,
  removeSample,
  type LegendClass,
} from '@imaging/colors/legend';
import type { RgbaImage } from '@model/generationRequest';
import type { ColorLegend } from '@model/project';
import { changeLegend } from '@store/inputDetection';

import { ContinueFooter } from '../ContinueFooter';
import { PanelNote } from '../PanelNote';
import { StepLayout } from '../StepLayout';
import { ResetButton } from './ResetButton';
import { SamplingCanvas } from './SamplingCanvas';
import { SwatchRow } from './SwatchRow';

interface LegendStepProps {
  image: RgbaImage;
  legend: ColorLegend;
  detectedLegend: ColorLegend;
}

export function LegendStep({ image, legend, detectedLegend }: LegendStepProps): ReactElement {
  const { t } = useTranslation();
  const missingClass = findMissingClass(legend);
  const [activeClass, setActiveClass] = useState<LegendClass>(missingClass ?? 'sea');

  const resetButton = (
    <ResetButton
      isDisabled={legend === detectedLegend}
      onPress={() => changeLegend(() => detectedLegend)}
    />
  );

  return (
    <StepLayout
      mode="fromMap"
      title={t('input.legend.title')}
      subtitle={t(`input.legend.subtitles.${activeClass}`)}
      hint={<Hint id="colorLegend" message={t('input.legend.hint')} />}
      renderStage={(stage) => (
        <SamplingCanvas
          stage={stage}
          image={image}
          controls={resetButton}
          onSample={(color) => changeLegend((current) => addSample(current, activeClass, color))}
        />
      )}
      footer={
        <ContinueFooter
          mode="fromMap"
          hasEditorButton
          stepProblem={missingClass && t(`input.legend.missing.${missingClass}`)}
        />
      }
    >
      <SegmentedControl
        testID="legend-class"
        label={t('input.legend.classPicker')}
        options={LEGEND_CLASSES.map((value) => ({
          value,
          label: t(`input.legend.classes.${value}`),
        }))}
        value={activeClass}
        onChange={setActiveClass}
      />
      {legend[activeClass].length === 0 ? (
        <PanelNote message={t(`input.legend.empty.${activeClass}`)} />
      ) : (
        <SwatchRow
          key={activeClass}
          colors={legend[activeClass]}
          onRemove={(color) => changeLegend((current) => removeSample(current, color))}
        />
      )}
    </StepLayout>
  );
}
