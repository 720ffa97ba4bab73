import { useState } from 'react';

import type { Camera } from '@components/map/useCamera';
import { zoomAboutPoint } from '@components/map/useMapGestures';
import type { RegionOperation } from '@editing/operations';
import { getRefusal, type Refusal } from '@editing/refusal';
import {
  changeLevel,
  changeTool,
  findSelectionRefusal,
  getStateAfterOperation,
  resolveTap,
  type RegionTool,
  type ToolState,
} from '@editing/tools';
import type { Point } from '@model/geometry';
import { indexById } from '@model/memoize';
import { getUnits } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';
import { addPendingEdit, getDraftMap } from '@store/editSessionStore';
import { playHaptic } from '@store/haptics';
import { useOpenMap } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';

import { describeEdit, describeRefusal, type EditFeedback } from './describeEdit';

/** The scales at which the units of each level have names, and are large enough for a finger. */
const MIN_SELECTION_SCALES: Record<UnitLevel, number> = {
  country: 0,
  province: 1.6,
  commandery: 3.2,
};

interface RegionEditor {
  toolState: ToolState;
  /** About the last tap or stroke. It lapses when the map or the tool state changes again. */
  feedback?: EditFeedback;
  chooseLevel: (level: UnitLevel) => void;
  chooseTool: (tool: RegionTool) => void;
  clearSelection: () => void;
  clearFeedback: () => void;
  handleTap: (point: Point) => void;
  handleStroke: (countyIds: number[]) => void;
}

/** `point` keeps its position on screen, so that a second tap there hits the same unit. */
function zoomToLevel(camera: Camera, level: UnitLevel, point: Point): void {
  const factor = MIN_SELECTION_SCALES[level] / camera.getPose().scale;
  if (factor > 1) zoomAboutPoint(camera, point, factor);
}

/** Turns taps and strokes on the draft `map` into pending edits. */
export function useRegionEditor(map: WorldMap, camera: Camera): RegionEditor {
  const { viewSettings } = useOpenMap().project;
  const [chosenState, setChosenState] = useState<ToolState>({ level: 'country', tool: 'select' });
  const [report, setReport] = useState<{ map: WorldMap; feedback?: EditFeedback }>();

  // Undo or Revert can take the selected unit away.
  const { level, tool, selectedId } = chosenState;
  const isSelectionLost =
    selectedId !== undefined && !indexById(getUnits(map.politics, level)).has(selectedId);
  const toolState = isSelectionLost ? { level, tool } : chosenState;

  function updateToolState(state: ToolState): void {
    setChosenState(state);
    setReport(undefined);
  }

  function reportRefusal(refusal: Refusal): void {
    playHaptic('error');
    setReport({ map, feedback: describeRefusal(refusal, viewSettings) });
  }

  function chooseTool(nextTool: RegionTool): void {
    const state = changeTool(toolState, nextTool);
    const refusal =
      state.selectedId !== undefined && findSelectionRefusal(map, state, state.selectedId);
    updateToolState(refusal ? { ...state, selectedId: undefined } : state);
    if (refusal) reportRefusal(refusal);
  }

  function applyEdit(operation: RegionOperation): void {
    const before = getDraftMap();
    try {
      addPendingEdit(operation);
    } catch (error) {
      const refusal = getRefusal(error);
      return refusal ? reportRefusal(refusal) : showErrorToast(error);
    }
    const after = getDraftMap();
    playHaptic('success');
    setChosenState(getStateAfterOperation(toolState));
    setReport({ map: after, feedback: describeEdit(before, after, operation, viewSettings) });
  }

  function handleTap(point: Point): void {
    const outcome = resolveTap(map, toolState, point);
    if (outcome.kind === 'apply') return applyEdit(outcome.operation);
    if (outcome.kind === 'refuse') return reportRefusal(outcome.refusal);
    playHaptic('selection');
    updateToolState({ level, tool, selectedId: outcome.selectedId });
    if (outcome.selectedId !== undefined) zoomToLevel(camera, level, point);
  }

  function handleStroke(countyIds: number[]): void {
    const targetId = toolState.selectedId;
    if (targetId === undefined || countyIds.length === 0) return;
    applyEdit({ type: 'paint', payload: { unitLevel: level, targetId, countyIds } });
  }

  return {
    toolState,
    feedback: report?.map === map ? report.feedback : undefined,
    chooseLevel: (nextLevel) => updateToolState(changeLevel(toolState, nextLevel)),
    chooseTool,
    clearSelection: () => updateToolState({ level, tool }),
    clearFeedback: () => setReport(undefined),
    handleTap,
    handleStroke,
  };
}
