import { useEffect, useRef } from 'react';

import { FIT_TOLERANCE, type ViewArea } from '@components/map/cameraMath';
import { useCamera, type Camera } from '@components/map/useCamera';
import { MASK_SIZE } from '@imaging/maskGrid';

/** In screen points per cell. */
const MAX_SCALE = 8;

/** A camera over the mask grid. A new stage size fits it anew, unless the user has zoomed in. */
export function useMaskCamera({ size, insets }: ViewArea): Camera {
  const camera = useCamera({ contentSize: MASK_SIZE, viewSize: size, insets, maxScale: MAX_SCALE });
  const fitScaleRef = useRef(camera.fitScale);
  useEffect(() => {
    if (camera.getTargetPose().scale <= fitScaleRef.current * FIT_TOLERANCE) camera.fitContent();
    fitScaleRef.current = camera.fitScale;
  }, [camera]);
  return camera;
}
