import type { Landmark } from './landmarks';
import { indexById } from './memoize';
import type { UnitByLevel } from './ownership';
import type { Settlement } from './politics';
import type { Deposit, Lake, NaturalFeature, River } from './terrain';
import type { EntityKind, EntityRef, WorldMap } from './worldMap';

interface EntityByKind extends UnitByLevel {
  settlement: Settlement;
  landmark: Landmark;
  deposit: Deposit;
  river: River;
  lake: Lake;
  range: NaturalFeature;
  sea: NaturalFeature;
}

/** Names are unique within each of these kinds. */
export const NAMED_ENTITY_KINDS = [
  'country',
  'province',
  'commandery',
  'settlement',
  'landmark',
  'river',
  'lake',
  'range',
  'sea',
] as const satisfies EntityKind[];
export type NamedEntityKind = (typeof NAMED_ENTITY_KINDS)[number];

const ENTITY_SELECTORS: { [Kind in EntityKind]: (map: WorldMap) => EntityByKind[Kind][] } = {
  country: (map) => map.politics.countries,
  province: (map) => map.politics.provinces,
  commandery: (map) => map.politics.commanderies,
  settlement: (map) => map.politics.settlements,
  landmark: (map) => map.landmarks,
  deposit: (map) => map.terrain.deposits,
  river: (map) => map.terrain.rivers,
  lake: (map) => map.terrain.lakes,
  range: (map) => map.terrain.features.filter((feature) => feature.kind === 'range'),
  sea: (map) => map.terrain.features.filter((feature) => feature.kind === 'sea'),
};

export function getEntities<Kind extends EntityKind>(
  map: WorldMap,
  kind: Kind,
): EntityByKind[Kind][] {
  return ENTITY_SELECTORS[kind](map);
}

export function findEntity<Kind extends EntityKind>(
  map: WorldMap,
  { kind, id }: EntityRef<Kind>,
): EntityByKind[Kind] | undefined {
  return indexById(getEntities(map, kind)).get(id);
}

/** Undefined for a deposit, an unnamed river or lake, and an id that does not resolve. */
export function getEntityName(map: WorldMap, ref: EntityRef): string | undefined {
  const entity = findEntity(map, ref);
  return entity && 'name' in entity ? entity.name : undefined;
}
