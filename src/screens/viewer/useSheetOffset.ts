import { useRef } from 'react';

import type { CameraPose } from '@components/map/cameraMath';
import { MOVE_DURATION_MS, type Camera } from '@components/map/useCamera';
import { useInsetsWithSheet } from '@components/map/ViewerOverlay';
import type { Point } from '@model/geometry';

/** Allows for a move that starts late because the map is being drawn. */
const MOVE_TIMEOUT_MS = 3 * MOVE_DURATION_MS;

/**
 * Returns the `onHeightChange` of a sheet that shows its effect on the map. What was in the middle
 * of the view moves to the middle of what the sheet leaves, and moves back when the sheet closes.
 */
export function useSheetOffset(camera: Camera): (sheetHeight: number) => void {
  const getInsets = useInsetsWithSheet();
  const lastMoveRef = useRef<{ offset: Point; pose: CameraPose; endTime: number }>(undefined);
  return (sheetHeight) => {
    const lastMove = lastMoveRef.current;
    const [insets, bareInsets] = [sheetHeight, 0].map(getInsets);
    const offsetX = (bareInsets.left - insets.left) / 2;
    const offsetY = (insets.bottom - bareInsets.bottom) / 2;
    const [lastOffsetX, lastOffsetY] = lastMove?.offset ?? [0, 0];
    if (offsetX === lastOffsetX && offsetY === lastOffsetY) return;
    // A sheet reports several heights as it opens, each before the previous move has ended.
    const start = lastMove && Date.now() < lastMove.endTime ? lastMove.pose : camera.getPose();
    const pose = {
      ...start,
      centerX: start.centerX + (offsetX - lastOffsetX) / start.scale,
      centerY: start.centerY + (offsetY - lastOffsetY) / start.scale,
    };
    camera.moveTo(pose);
    lastMoveRef.current = {
      offset: [offsetX, offsetY],
      pose,
      endTime: Date.now() + MOVE_TIMEOUT_MS,
    };
  };
}
