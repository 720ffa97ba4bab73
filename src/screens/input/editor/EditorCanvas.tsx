import { noop } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/IconButton';
import type { ViewArea } from '@components/map/cameraMath';
import type { StrokeHandlers } from '@components/map/useMapGestures';
import type { Brush } from '@imaging/maskEditing/applyMaskEdit';
import { MASK_SIZE } from '@imaging/maskGrid';
import { isInsideGrid, type Point } from '@model/geometry';
import type { InputMode } from '@model/project';
import { getCurrentMask, updateDraft, useInputDraft } from '@store/inputDraftStore';
import { editMask, extendStroke, finishStroke, undoEdit } from '@store/inputEditing';

import { MaskCanvas } from '../canvas/MaskCanvas';
import { useMaskCamera } from '../canvas/useMaskCamera';

import { createStroke, type BrushSize, type EditorTool } from './brushes';
import { LoopGuide } from './LoopGuide';
import { StrokeLayer } from './StrokeLayer';

interface EditorCanvasProps {
  mode: InputMode;
  stage: ViewArea;
  tool: EditorTool;
  brushSize: BrushSize;
}

/** Fills when the finger lifts, because until then the touch may become a pinch. */
function useFillHandlers(mode: InputMode): StrokeHandlers {
  const pointRef = useRef<Point>([0, 0]);
  const movePoint = (point: Point): void => {
    pointRef.current = point;
  };
  const fillArea = (): void => {
    const point = pointRef.current;
    if (isInsideGrid(MASK_SIZE, point)) void editMask(mode, { type: 'fill', point });
  };
  return { onStart: movePoint, onMove: movePoint, onEnd: fillArea, onCancel: noop };
}

export function EditorCanvas({ mode, stage, tool, brushSize }: EditorCanvasProps): ReactElement {
  const { t } = useTranslation();
  const camera = useMaskCamera(stage);
  const canUndo = useInputDraft(
    mode,
    (draft) => draft.revisions.length + draft.pendingEdits.length > 1,
  );
  const isEmpty = useInputDraft(mode, (draft) => getCurrentMask(draft)?.landShare === 0);
  const fillHandlers = useFillHandlers(mode);

  const createBrushHandlers = (brush: Brush): StrokeHandlers => ({
    onStart: (point) =>
      updateDraft(mode, {
        activeStroke: createStroke(brush, brushSize, point, camera.scale.get()),
      }),
    onMove: (point) => extendStroke(mode, point),
    onEnd: () => finishStroke(mode),
    onCancel: () => updateDraft(mode, { activeStroke: undefined }),
  });

  return (
    <MaskCanvas
      mode={mode}
      stage={stage}
      camera={camera}
      stroke={tool === 'fill' ? fillHandlers : createBrushHandlers(tool)}
      controls={
        <>
          <IconButton
            testID="mask-undo"
            variant="floating"
            icon="arrow-undo-outline"
            label={t('common.undo')}
            isDisabled={!canUndo}
            onPress={() => undoEdit(mode)}
          />
          <IconButton
            testID="mask-invert"
            variant="floating"
            icon="contrast-outline"
            label={t('input.editor.invert')}
            onPress={() => editMask(mode, { type: 'invert' })}
          />
          <IconButton
            testID="mask-clear"
            variant="floating"
            icon="trash-outline"
            label={t('common.clear')}
            isDisabled={isEmpty}
            onPress={() => editMask(mode, { type: 'clear' })}
          />
        </>
      }
    >
      <LoopGuide mode={mode} />
      <StrokeLayer mode={mode} />
    </MaskCanvas>
  );
}
