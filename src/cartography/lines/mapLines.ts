import { memoizeByIdentity } from '@model/memoize';
import type { Road } from '@model/politics';
import type { ViewSettings, ZoomLevel } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { Viewport } from '../viewport';
import { getZoomLevel, isZoomAtLeast } from '../zoomLevels';
import type { ArcProjector } from './arcProjector';
import { getLandOutline } from './outlines';
import { type Line, projectVisibleLines, type Ring } from './projection';
import { getRiverLines, type RiverLines } from './riverLines';
import { getRoadStretches } from './roadStretches';

/** The physical lines of one viewport, culled and simplified for its scale. */
export interface MapLines {
  land: Ring[];
  coast: Line[];
  lakeShores: Line[];
  rivers: RiverLines[];
  roads: Record<Road['rank'], Line[]>;
}

const ROAD_MIN_ZOOM: Record<Road['rank'], ZoomLevel> = { major: 'regional', minor: 'detail' };

const getMemoizedRoadStretches = memoizeByIdentity(getRoadStretches);

export function getMapLines(
  { grid, terrain, topology, politics }: WorldMap,
  overlays: ViewSettings['overlays'],
  viewport: Viewport,
  arcProjector: ArcProjector,
  riverDensity?: number,
): MapLines {
  const { rings, coastArcs } = getLandOutline(topology);
  const getRoadLines = (rank: Road['rank']): Line[] =>
    overlays.roads && isZoomAtLeast(getZoomLevel(viewport.scale), ROAD_MIN_ZOOM[rank])
      ? projectVisibleLines(viewport, getMemoizedRoadStretches(politics.roads)[rank])
      : [];
  const lakeRings = terrain.lakes.flatMap((lake) => lake.rings);
  return {
    land: arcProjector.projectRings(rings),
    coast: arcProjector.projectArcs(coastArcs),
    lakeShores: projectVisibleLines(viewport, lakeRings),
    rivers: overlays.rivers
      ? getRiverLines(terrain.rivers, grid.kmPerCell, viewport, riverDensity)
      : [],
    roads: { major: getRoadLines('major'), minor: getRoadLines('minor') },
  };
}
