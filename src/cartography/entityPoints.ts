import { findEntity } from '@model/entities';
import type { Point } from '@model/geometry';
import { getUnitPolygons } from '@model/polygons';
import { getRiverCourse } from '@model/water';
import type { EntityRef, WorldMap } from '@model/worldMap';

/** The points that outline an entity: one for a place, none if `ref` does not resolve. */
export function getEntityPoints(map: WorldMap, { kind, id }: EntityRef): readonly Point[] {
  switch (kind) {
    case 'country':
    case 'province':
    case 'commandery':
      return getUnitPolygons(map, kind, id).flatMap((rings) => rings[0]);
    case 'settlement':
    case 'landmark':
    case 'deposit': {
      const place = findEntity(map, { kind, id });
      return place ? [[place.x, place.y]] : [];
    }
    case 'river': {
      const river = findEntity(map, { kind, id });
      return river ? getRiverCourse(map, river) : [];
    }
    case 'lake':
      return findEntity(map, { kind, id })?.rings[0] ?? [];
    case 'range':
    case 'sea':
      return findEntity(map, { kind, id })?.spine ?? [];
  }
}
