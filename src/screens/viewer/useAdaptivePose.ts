import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import type { ViewArea } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { adaptPose } from './overviewPose';

/** Keeps what the camera shows in view when a sheet, a panel or a rotation changes `area`. */
export function useAdaptivePose(
  camera: Camera,
  map: WorldMap,
  styleName: MapStyleName,
  area: ViewArea,
): void {
  const previousAreaRef = useRef(area);
  useEffect(() => {
    const from = previousAreaRef.current;
    if (isEqual(from, area)) return;
    previousAreaRef.current = area;
    camera.moveTo(adaptPose(map, styleName, camera.getTargetPose(), { from, to: area }));
  });
}
