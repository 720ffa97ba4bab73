import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import type { IconName } from '@components/Icon';
import { SegmentedControl } from '@components/SegmentedControl';
import { ToolPicker } from '@components/ToolPicker';
import type { InputMode } from '@model/project';

import { ContinueFooter } from '../ContinueFooter';
import { PanelNote } from '../PanelNote';
import { StepLayout } from '../StepLayout';
import { BRUSH_SIZES, type BrushSize, type EditorTool } from './brushes';
import { EditorCanvas } from './EditorCanvas';

const TOOLS: { value: EditorTool; icon: IconName }[] = [
  { value: 'pen', icon: 'pencil-outline' },
  { value: 'eraser', icon: 'backspace-outline' },
  { value: 'fill', icon: 'color-fill-outline' },
  { value: 'mountain', icon: 'triangle-outline' },
];

/** Draws a mask from nothing, or corrects the one that was detected in a photo. */
export function EditorStep({
  mode,
  hasPhoto,
}: {
  mode: InputMode;
  hasPhoto: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [tool, setTool] = useState<EditorTool>(hasPhoto ? 'fill' : 'pen');
  const [sizeByTool, setSizeByTool] = useState<Partial<Record<EditorTool, BrushSize>>>({
    pen: 'fine',
  });
  const brushSize = sizeByTool[tool] ?? 'medium';

  return (
    <StepLayout
      mode={mode}
      title={t(hasPhoto ? 'input.detection.touchUp' : 'input.editor.drawTitle')}
      subtitle={t(`input.editor.subtitles.${tool}`)}
      hint={<Hint id="maskEditor" message={t('input.editor.hint')} />}
      renderStage={(stage) => (
        <EditorCanvas mode={mode} stage={stage} tool={tool} brushSize={brushSize} />
      )}
      footer={<ContinueFooter mode={mode} />}
    >
      <ToolPicker
        testID="mask-tool"
        label={t('input.editor.toolPicker')}
        options={TOOLS.map((option) => ({
          ...option,
          label: t(`input.editor.tools.${option.value}`),
        }))}
        value={tool}
        onChange={setTool}
      />
      {tool === 'fill' ? (
        <PanelNote message={t('input.editor.fillNote')} />
      ) : (
        <SegmentedControl
          testID="brush-size"
          label={t('input.editor.sizePicker')}
          options={BRUSH_SIZES.map((value) => ({ value, label: t(`input.editor.sizes.${value}`) }))}
          value={brushSize}
          onChange={(size) => setSizeByTool({ ...sizeByTool, [tool]: size })}
        />
      )}
    </StepLayout>
  );
}
