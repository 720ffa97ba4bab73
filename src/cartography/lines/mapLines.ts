import { memoize, once } from 'es-toolkit';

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

/** The physical lines of one viewport, culled and simplified for its scale, each on first use. */
export interface MapLines {
  getLand: () => Ring[];
  getCoast: () => Line[];
  getLakeShores: () => Line[];
  getRivers: () => RiverLines[];
  getRoads: (rank: Road['rank']) => Line[];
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
  const lakeRings = terrain.lakes.flatMap((lake) => lake.rings);
  return {
    getLand: () => arcProjector.projectRings(getLandOutline(topology).rings),
    getCoast: once(() => arcProjector.projectArcs(getLandOutline(topology).coastArcs)),
    getLakeShores: once(() => projectVisibleLines(viewport, lakeRings)),
    getRivers: once(() =>
      overlays.rivers ? getRiverLines(terrain.rivers, grid.kmPerCell, viewport, riverDensity) : [],
    ),
    getRoads: memoize((rank: Road['rank']) =>
      overlays.roads && viewport.scale >= ROAD_MIN_SCALES[rank]
        ? projectVisibleLines(viewport, getMemoizedRoadStretches(politics.roads)[rank])
        : [],
    ),
  };
}
