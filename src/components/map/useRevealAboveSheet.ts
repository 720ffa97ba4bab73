import { mapValues } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Viewport } from '@cartography/viewport';

import type { CameraPose, Insets } from './cameraMath';
import type { Camera } from './useCamera';
import { useViewerArea } from './viewerLayout';

interface RevealOptions<Target> {
  /** Each new value is revealed, so memoize it. */
  target: Target | undefined;
  /** Between the target and whatever covers the map, in points. */
  clearance: number;
  /** Returns undefined to leave the camera where it is. */
  getPose: (target: Target, viewport: Viewport, insets: Insets) => CameraPose | undefined;
}

/** Keeps `target` in the part of the map that a sheet leaves. Returns the sheet's `onHeightChange`. */
export function useRevealAboveSheet<Target>(
  camera: Camera,
  { target, clearance, getPose }: RevealOptions<Target>,
): (sheetHeight: number) => void {
  const [sheetHeight, setSheetHeight] = useState(0);
  const area = useViewerArea(sheetHeight);

  const revealTarget = useEffectEvent((currentTarget: Target) => {
    const insets = mapValues(area.insets, (inset) => inset + clearance);
    const pose = getPose(currentTarget, camera.viewport.get(), insets);
    if (pose) camera.moveTo(pose);
  });
  useEffect(() => {
    if (target && sheetHeight > 0) revealTarget(target);
  }, [target, sheetHeight, area.size.width]);

  return setSheetHeight;
}
