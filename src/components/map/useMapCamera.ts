import { MAX_SCALE, ZOOM_LEVEL_MIN_SCALES } from '@cartography/zoomLevels';
import type { GridSize } from '@model/geometry';

import type { CameraPose, ViewArea } from './cameraMath';
import { useCamera, type Camera } from './useCamera';

/** Keeps the overview level within reach when a small map fills a large screen. */
const OVERVIEW_SCALE = 0.9 * ZOOM_LEVEL_MIN_SCALES.regional;

/** The camera of a map that fills the screen. */
export function useMapCamera(
  grid: GridSize,
  { size, insets }: ViewArea,
  initialPose?: CameraPose,
): Camera {
  return useCamera({
    contentSize: grid,
    viewSize: size,
    insets,
    minScale: OVERVIEW_SCALE,
    maxScale: MAX_SCALE,
    initialPose,
  });
}
