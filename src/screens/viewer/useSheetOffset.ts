import { useRef } from 'react';

import type { CameraPose } from '@components/map/cameraMath';
import { MOVE_DURATION_MS, type Camera } from '@components/map/useCamera';
import { useViewerInsets } from '@components/map/ViewerOverlay';

/** Allows for a move that starts late because the map is being drawn. */
const MOVE_TIMEOUT_MS = 3 * MOVE_DURATION_MS;

/**
 * Returns the `onHeightChange` of a sheet that shows its effect on the map. What was in the middle
 * of the view moves to the middle of what the sheet leaves, and moves back when the sheet closes.
 */
export function useSheetOffset(camera: Camera): (sheetHeight: number) => void {
  const { bottom } = useViewerInsets();
  const lastMoveRef = useRef<{ offset: number; pose: CameraPose; endTime: number }>(undefined);
  return (sheetHeight) => {
    const lastMove = lastMoveRef.current;
    const offset = Math.max(0, sheetHeight - bottom) / 2;
    const shift = offset - (lastMove?.offset ?? 0);
    if (shift === 0) return;
    // A sheet reports several heights as it opens, each before the previous move has ended.
    const start = lastMove && Date.now() < lastMove.endTime ? lastMove.pose : camera.getPose();
    const pose = { ...start, centerY: start.centerY + shift / start.scale };
    camera.moveTo(pose);
    lastMoveRef.current = { offset, pose, endTime: Date.now() + MOVE_TIMEOUT_MS };
  };
}
