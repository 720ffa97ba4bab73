import { memoizeByIdentity } from '@model/memoize';
import type { Road } from '@model/politics';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { Viewport } from '../viewport';
import { ZOOM_LEVEL_MIN_SCALES } from '../zoomLevels';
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

/** In screen points per cell. Minor roads begin at the scale of the largest export. */
const ROAD_MIN_SCALES: Record<Road['rank'], number> = {
  major: ZOOM_LEVEL_MIN_SCALES.regional,
  minor: 2,
};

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
    overlays.roads && viewport.scale >= ROAD_MIN_SCALES[rank]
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
