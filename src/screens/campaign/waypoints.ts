import { t } from 'i18next';

import { getEntityPoints } from '@cartography/entityPoints';
import { getCountyPosition } from '@model/adjacency';
import type { Point } from '@model/geometry';
import { getUnit } from '@model/ownership';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { describeEntity } from '@screens/viewer/describeEntity';

export type JourneyEnd = 'from' | 'to';

interface Waypoint {
  name: string;
  point: Point;
}

export interface TravelTool extends Partial<Record<JourneyEnd, Waypoint>> {
  name: 'travel';
}

/** A nation stands for its capital, a smaller unit for its seat, and a feature for its middle. */
export function createWaypoint(map: WorldMap, entity: EntityRef): Waypoint | undefined {
  const { kind, id } = entity;
  if (kind === 'country')
    return createWaypoint(map, {
      kind: 'settlement',
      id: getUnit(map.politics, kind, id).capitalSettlementId,
    });
  const name = describeEntity(map, entity).title;
  if (kind === 'province' || kind === 'commandery') {
    return { name, point: getCountyPosition(map, getUnit(map.politics, kind, id).seatCountyId) };
  }
  const points = getEntityPoints(map, entity);
  return points.length > 0 ? { name, point: points[Math.floor(points.length / 2)] } : undefined;
}

export function createPointWaypoint(point: Point): Waypoint {
  return { name: t('campaign.travel.point'), point };
}

/** The first choice is the start; every later one replaces the destination. */
export function addWaypoint(tool: TravelTool, waypoint: Waypoint | undefined): TravelTool {
  return { ...tool, [tool.from ? 'to' : 'from']: waypoint };
}
