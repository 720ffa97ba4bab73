import { mapValues } from 'es-toolkit';

import { convertBoxToRect } from '@cartography/labels/boxes';
import { getLandBox } from '@cartography/lines/arcProjector';
import {
  FIT_TOLERANCE,
  getFitPose,
  getShiftedPose,
  type CameraPose,
  type ViewArea,
} from '@components/map/cameraMath';
import type { Rect } from '@model/geometry';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { hasNeatline } from '@rendering/neatline';
import { MAP_STYLES } from '@rendering/styles/mapStyles';

/** Between the coast or the neatline and the edge of the view, in points. */
const CLEARANCE = 10;
/** Keeps a lone islet in its surroundings, in points per cell. */
const MAX_OVERVIEW_SCALE = 2;

function getPaddedPose(rect: Rect, { size, insets }: ViewArea): CameraPose {
  return getFitPose(
    rect,
    size,
    mapValues(insets, (inset) => inset + CLEARANCE),
    MAX_OVERVIEW_SCALE,
  );
}

function getLandPose({ topology }: WorldMap, area: ViewArea): CameraPose {
  return getPaddedPose(convertBoxToRect(getLandBox(topology)), area);
}

/** Fills `area` with the land, or with the whole sheet if it has a frame. */
export function getOverviewPose(
  map: WorldMap,
  styleName: MapStyleName,
  area: ViewArea,
): CameraPose {
  const gridRect = { x: 0, y: 0, ...map.grid };
  if (MAP_STYLES[styleName].isHandDrawn) return getFitPose(gridRect, area.size, area.insets);
  return hasNeatline(map) ? getPaddedPose(gridRect, area) : getLandPose(map, area);
}

/** Converts `pose` to another area. An overview is fitted again; a closer view is only shifted. */
export function adaptPose(
  map: WorldMap,
  styleName: MapStyleName,
  pose: CameraPose,
  { from, to }: Record<'from' | 'to', ViewArea>,
): CameraPose {
  const isOverview = pose.scale <= getLandPose(map, from).scale * FIT_TOLERANCE;
  return isOverview
    ? getOverviewPose(map, styleName, to)
    : getShiftedPose(pose, from.insets, to.insets);
}
