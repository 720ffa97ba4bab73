import { memoize } from 'es-toolkit';

import { isWrapped, type Rect } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import type { ViewSettings, ZoomLevel } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { getVisibleRect, type Viewport } from '../viewport';
import { getZoomLevel } from '../zoomLevels';
import { convertRectToBox } from './boxes';
import { createFeatureIndex, type FeatureIndex } from './featureIndex';
import { listFeatures } from './features';
import { createPlacement } from './placement';
import type { Box, LabelLayout, MeasureText } from './types';

export interface LayoutRequest {
  map: WorldMap;
  viewSettings: ViewSettings;
  viewport: Viewport;
  /** Areas that stay clear, such as a title, in cells. They must not move with the viewport. */
  reservedRects?: readonly Rect[];
  /** How far beyond the viewport the layout must be complete, in screen points. */
  margin?: number;
}

/** Layouts per doubling of the scale. Between two of them, text grows by at most 9%. */
const SCALE_STEPS_PER_OCTAVE = 8;
/** Keeps a scale that is exactly on a step from falling to the step below through rounding. */
const STEP_TOLERANCE = 1e-9;
/** A planet has more places per cell, so it is named like a map at a scale this many times smaller. */
const PLANET_DENSITY = 1.4;

/** Rounds down, so that a symbol of a fixed screen size stays within the room reserved for it. */
function quantizeScale(scale: number): number {
  const step = Math.floor(Math.log2(scale) * SCALE_STEPS_PER_OCTAVE + STEP_TOLERANCE);
  return 2 ** (step / SCALE_STEPS_PER_OCTAVE);
}

/**
 * Returns the function that lays out a viewport. Positions depend on the quantized scale and not
 * on the viewport's position, so nothing moves during a pan, and export tiles agree at their edges.
 */
export function createLabelPlacer(
  measureText: MeasureText,
): (request: LayoutRequest) => LabelLayout {
  const getIndex = memoizeByIdentity((map: WorldMap) =>
    memoizeByIdentity((viewSettings: ViewSettings) =>
      memoize((zoomLevel: ZoomLevel) =>
        createFeatureIndex(listFeatures(map, viewSettings, zoomLevel), map.grid),
      ),
    ),
  );
  let current:
    { index: FeatureIndex; key: string; layOutArea: (area: Box) => LabelLayout } | undefined;

  return ({ map, viewSettings, viewport, reservedRects = [], margin }) => {
    const scale = quantizeScale(viewport.scale);
    const density = isWrapped(map.grid) ? PLANET_DENSITY : 1;
    const zoomLevel = getZoomLevel(viewport.scale / density);
    const index = getIndex(map)(viewSettings)(zoomLevel);
    const key = JSON.stringify([scale, reservedRects]);
    if (current?.index !== index || current.key !== key) {
      const space = {
        bounds: { minX: 0, minY: 0, maxX: map.grid.width, maxY: map.grid.height },
        reservedBoxes: reservedRects.map(convertRectToBox),
      };
      const detailScale = scale / density;
      const context = { scale, detailScale, zoomLevel, measureText, styleName: viewSettings.style };
      current = { index, key, layOutArea: createPlacement(index, space, context) };
    }
    return current.layOutArea(convertRectToBox(getVisibleRect(viewport, margin)));
  };
}
