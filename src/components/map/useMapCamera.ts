import { useWindowDimensions } from 'react-native';

import { MAX_SCALE, ZOOM_LEVEL_MIN_SCALES } from '@cartography/zoomLevels';
import type { GridSize } from '@model/geometry';

import type { CameraPose } from './cameraMath';
import { useCamera, type Camera } from './useCamera';
import { useViewerInsets } from './ViewerOverlay';

/** Keeps the overview level within reach when a small map fills a large screen. */
const OVERVIEW_SCALE = 0.9 * ZOOM_LEVEL_MIN_SCALES.regional;

/** The camera of a map that fills the screen under a `ViewerOverlay`. */
export function useMapCamera(grid: GridSize, initialPose?: CameraPose): Camera {
  return useCamera({
    contentSize: grid,
    viewSize: useWindowDimensions(),
    insets: useViewerInsets(),
    minScale: OVERVIEW_SCALE,
    maxScale: MAX_SCALE,
    initialPose,
  });
}
