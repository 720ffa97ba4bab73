import polylabel from 'polylabel';

import { memoizeByIdentity } from '@model/memoize';
import type { Lake } from '@model/terrain';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { getMemoizedBox } from '../lines/projection';
import { subsamplePoints } from './arcs';
import { convertBoxToRect } from './boxes';
import { getPriority, type Candidate, type LayoutContext, type MapFeature } from './candidates';
import { createPointLabel } from './pointLabels';

/** A lake is named once the square of equal area is this wide, in screen points. */
const MIN_NAMED_SIZE = 14;
/** A name is set on the water once the shore is this far from its middle, in screen points. */
const MIN_OPEN_WATER_RADIUS = 22;
/** As a share of the shorter side of the lake's bounding box. */
const POLE_PRECISION_SHARE = 0.1;
/** Enough to find the middle of a lake. */
const MAX_SHORE_POINT_COUNT = 32;

/** The point farthest from the shore, with that distance. */
const getPole = memoizeByIdentity((rings: Lake['rings']) => {
  const { width, height } = convertBoxToRect(getMemoizedBox(rings[0]));
  const shores = rings.map((ring) => subsamplePoints(ring, MAX_SHORE_POINT_COUNT));
  return polylabel(shores as [number, number][][], Math.min(width, height) * POLE_PRECISION_SHARE);
});

function createLakeCandidates(map: WorldMap, lake: Lake, context: LayoutContext): Candidate[] {
  const { id, name, rings, areaKm2 } = lake;
  const screenSize = (Math.sqrt(areaKm2) / map.grid.kmPerCell) * context.scale;
  if (name === undefined || screenSize < MIN_NAMED_SIZE) return [];
  const pole = getPole(rings);
  const [x, y] = pole;
  if (isFlooded(map, { x, y })) return [];

  const radius = Math.min(pole.distance * context.scale, MIN_OPEN_WATER_RADIUS);
  const subject = {
    ref: { kind: 'lake', id },
    labelClass: 'lake',
    name,
    x,
    y,
    radius,
    priority: getPriority('lake', areaKm2),
    isCentered: radius === MIN_OPEN_WATER_RADIUS,
  } as const;
  return [createPointLabel(subject, context)];
}

export function listLakeFeatures(map: WorldMap): MapFeature[] {
  return map.terrain.lakes
    .filter((lake) => lake.name !== undefined)
    .map((lake) => ({
      extent: getMemoizedBox(lake.rings[0]),
      createCandidates: (context) => createLakeCandidates(map, lake, context),
    }));
}
