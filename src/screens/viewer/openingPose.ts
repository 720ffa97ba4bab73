import { mapValues, range } from 'es-toolkit';

import { convertBoxToRect, getBoundingBox } from '@cartography/labels/boxes';
import { getFitPose, type CameraPose, type Insets } from '@components/map/cameraMath';
import type { GridSize, Point } from '@model/geometry';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { MAP_STYLES } from '@rendering/styles/mapStyles';

/** Between the coast and the edge of the view, in points. */
const COAST_CLEARANCE = 10;
/** Keeps a lone islet in its surroundings, in points per cell. */
const MAX_OPENING_SCALE = 2;

/** Fills the view with the land, or with the whole sheet in a style that has a frame and a title. */
export function getOpeningPose(
  { grid, topology }: WorldMap,
  styleName: MapStyleName,
  viewSize: GridSize,
  insets: Insets,
): CameraPose {
  if (MAP_STYLES[styleName].isHandDrawn)
    return getFitPose({ x: 0, y: 0, ...grid }, viewSize, insets);
  const { coordinates } = topology;
  const points = range(0, coordinates.length, 2).map((index): Point => [
    coordinates[index],
    coordinates[index + 1],
  ]);
  return getFitPose(
    convertBoxToRect(getBoundingBox(points)),
    viewSize,
    mapValues(insets, (inset) => inset + COAST_CLEARANCE),
    MAX_OPENING_SCALE,
  );
}
