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
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { MAP_STYLES } from '@rendering/styles/mapStyles';

/** Between the coast and the edge of the view, in points. */
const COAST_CLEARANCE = 10;
/** Keeps a lone islet in its surroundings, in points per cell. */
const MAX_OVERVIEW_SCALE = 2;

function getLandPose({ topology }: WorldMap, { size, insets }: ViewArea): CameraPose {
  return getFitPose(
    convertBoxToRect(getLandBox(topology)),
    size,
    mapValues(insets, (inset) => inset + COAST_CLEARANCE),
    MAX_OVERVIEW_SCALE,
  );
}

/** Fills `area` with the land, or with the whole sheet in a style that has a frame and a title. */
export function getOverviewPose(
  map: WorldMap,
  styleName: MapStyleName,
  area: ViewArea,
): CameraPose {
  if (!MAP_STYLES[styleName].isHandDrawn) return getLandPose(map, area);
  return getFitPose({ x: 0, y: 0, ...map.grid }, area.size, area.insets);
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
