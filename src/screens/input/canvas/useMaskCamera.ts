import { useEffect } from 'react';

import { useCamera, type Camera } from '@components/map/useCamera';
import { MASK_SIZE } from '@imaging/maskGrid';

import type { Stage } from '../StepLayout';

/** In screen points per cell. */
const MAX_SCALE = 8;

/** A camera over the mask grid, fitted anew whenever the stage changes its size. */
export function useMaskCamera({ size, insets }: Stage): Camera {
  const camera = useCamera({ contentSize: MASK_SIZE, viewSize: size, insets, maxScale: MAX_SCALE });
  useEffect(() => camera.fitContent(), [camera]);
  return camera;
}
