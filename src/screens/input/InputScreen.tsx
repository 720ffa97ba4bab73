import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useBackHandler } from '@hooks/useBackHandler';
import type { RootScreenProps } from '@navigation/types';
import { returnToPreviousStep, suspendDraft, useInputDraft } from '@store/inputDraftStore';

import { CropStep } from './crop/CropStep';
import { LegendStep } from './detection/LegendStep';
import { ThresholdStep } from './detection/ThresholdStep';
import { EditorStep } from './editor/EditorStep';
import { SourceStep } from './source/SourceStep';

/** The steps that lead from a photo or a drawing to the mask of Outline or From Map. */
export function InputScreen({
  route,
  navigation,
}: RootScreenProps<'OutlineInput' | 'FromMapInput'>): ReactElement {
  const mode = route.name === 'OutlineInput' ? 'outline' : 'fromMap';
  const step = useInputDraft(mode, (draft) => draft.step);
  const source = useInputDraft(mode, (draft) => draft.source);
  const outline = useInputDraft(mode, (draft) => draft.outline);
  const colors = useInputDraft(mode, (draft) => draft.colors);
  const isFirstStep = step === 'source';

  useBackHandler(useIsFocused() && !isFirstStep, () => returnToPreviousStep(mode));
  // The back swipe would compete with a stroke that starts near the edge.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: isFirstStep }),
    [navigation, isFirstStep],
  );
  useEffect(() => () => suspendDraft(mode), [mode]);

  if (step === 'crop' && source) return <CropStep mode={mode} overview={source.overview} />;
  if (step === 'detection' && outline) return <ThresholdStep {...outline} />;
  if (step === 'detection' && colors) return <LegendStep {...colors} />;
  if (step === 'editor') return <EditorStep mode={mode} hasPhoto={source !== undefined} />;
  return <SourceStep mode={mode} />;
}
