import { range, uniq } from 'es-toolkit';

import { suggestName } from '@generation/names/suggestName';
import { getCountyPosition } from '@model/adjacency';
import { getEntities, type NamedEntityKind } from '@model/entities';
import type { Point } from '@model/geometry';
import { getById } from '@model/memoize';
import type { EntityRef, WorldMap } from '@model/worldMap';

const SUGGESTIONS_PER_PAGE = 2;

/** A point that belongs to the entity, which decides the culture of its name. */
function getEntityPosition(map: WorldMap, { kind, id }: EntityRef<NamedEntityKind>): Point {
  const entity = getById(getEntities(map, kind), id);
  if ('seatCountyId' in entity) return getCountyPosition(map, entity.seatCountyId);
  if ('x' in entity) return [entity.x, entity.y];
  if ('rings' in entity) return entity.rings[0][0];
  const line = 'spine' in entity ? entity.spine : entity.points;
  return line[Math.floor(line.length / 2)];
}

/** Generated names that the map does not use. Each `pageIndex` gives others. */
export function listNameSuggestions(
  map: WorldMap,
  ref: EntityRef<NamedEntityKind>,
  pageIndex: number,
): string[] {
  const [x, y] = getEntityPosition(map, ref);
  const landmarkKind = ref.kind === 'landmark' ? getById(map.landmarks, ref.id).kind : undefined;
  const subject = { kind: ref.kind, x, y, landmarkKind };
  return uniq(
    range(SUGGESTIONS_PER_PAGE).map((index) =>
      suggestName(map, subject, pageIndex * SUGGESTIONS_PER_PAGE + index),
    ),
  );
}
