import { useRef } from 'react';

import type { Camera } from '@components/map/useCamera';
import { useViewerInsets } from '@components/map/ViewerOverlay';

/**
 * Returns the `onHeightChange` of a sheet that shows its effect on the map. What was in the middle
 * of the view moves to the middle of what the sheet leaves, and moves back when the sheet closes.
 */
export function useSheetOffset(camera: Camera): (sheetHeight: number) => void {
  const { bottom } = useViewerInsets();
  const offsetRef = useRef(0);
  return (sheetHeight) => {
    const offset = Math.max(0, sheetHeight - bottom) / 2;
    if (offset === offsetRef.current) return;
    const pose = camera.getPose();
    camera.moveTo({ ...pose, centerY: pose.centerY + (offset - offsetRef.current) / pose.scale });
    offsetRef.current = offset;
  };
}
