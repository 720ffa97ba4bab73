import { isPlanetId } from './ids';
import type { Politics } from './politics';
import type { Terrain } from './terrain';

export const INHERITED_KINDS = [
  'country',
  'province',
  'settlement',
  'river',
  'lake',
  'range',
  'sea',
] as const;
type InheritedKind = (typeof INHERITED_KINDS)[number];

export interface EntityName {
  kind: InheritedKind;
  id: number;
  name: string;
  /** Countries only. */
  color?: string;
}

/** The parts of a map that hold names. They can be read without its layers. */
export interface NamedContent {
  terrain: Pick<Terrain, 'rivers' | 'lakes' | 'features'>;
  politics: Politics;
}

type PoliticalEntities = Pick<Politics, 'countries' | 'provinces' | 'settlements'>;

interface NamedEntity {
  id: number;
  name?: string;
  color?: string;
}

function indexNames(
  names: readonly EntityName[],
): (kind: InheritedKind, id: number) => EntityName | undefined {
  const namesByKey = new Map(names.map((entry) => [`${entry.kind}:${entry.id}`, entry]));
  return (kind, id) => namesByKey.get(`${kind}:${id}`);
}

/** The names of every kind that a region can inherit: all of them, or those of the selected ids. */
export function listEntityNames(
  { terrain, politics }: NamedContent,
  isSelectedId: (id: number) => boolean = () => true,
): EntityName[] {
  const listNames = (kind: InheritedKind, entities: readonly NamedEntity[]): EntityName[] =>
    entities
      .filter(({ id }) => isSelectedId(id))
      .flatMap(({ id, name, color }) => (name ? { kind, id, name, color } : []));
  const listPoliticalNames = (entities: PoliticalEntities): EntityName[] =>
    listNames('country', entities.countries).concat(
      listNames('province', entities.provinces),
      listNames('settlement', entities.settlements),
    );
  return listPoliticalNames(politics).concat(
    politics.submerged ? listPoliticalNames(politics.submerged) : [],
    listNames('river', terrain.rivers),
    listNames('lake', terrain.lakes),
    terrain.features.flatMap((feature) => listNames(feature.kind, [feature])),
  );
}

/** The names and colours in `source` of the planet's entities that `target` has under others. */
export function findDifferingNames(source: NamedContent, target: NamedContent): EntityName[] {
  const findTargetName = indexNames(listEntityNames(target, isPlanetId));
  return listEntityNames(source, isPlanetId).filter(({ kind, id, name, color }) => {
    const targetName = findTargetName(kind, id);
    return targetName && (targetName.name !== name || targetName.color !== color);
  });
}

/** Gives the entities the `names`, which the user chose on the planet or in another of its regions. */
export function applyNames<Content extends NamedContent>(
  content: Content,
  names: readonly EntityName[],
): Content {
  if (names.length === 0) return content;
  const findName = indexNames(names);

  function renameEntity<Entity extends NamedEntity>(
    kind: InheritedKind,
    entity: Entity,
    extraFields?: Partial<Entity>,
  ): Entity {
    const entry = findName(kind, entity.id);
    if (!entry) return entity;
    return {
      ...entity,
      ...extraFields,
      name: entry.name,
      ...(entry.color && { color: entry.color }),
    };
  }

  function renamePolitics<Entities extends PoliticalEntities>(entities: Entities): Entities {
    const { countries, provinces, settlements } = entities;
    const editedFlag = { isUserEdited: true };
    return {
      ...entities,
      countries: countries.map((country) => renameEntity('country', country, editedFlag)),
      provinces: provinces.map((province) => renameEntity('province', province, editedFlag)),
      settlements: settlements.map((place) => renameEntity('settlement', place, editedFlag)),
    };
  }

  const { terrain, politics } = content;
  return {
    ...content,
    terrain: {
      ...terrain,
      rivers: terrain.rivers.map((river) => renameEntity('river', river)),
      lakes: terrain.lakes.map((lake) => renameEntity('lake', lake)),
      features: terrain.features.map((feature) => renameEntity(feature.kind, feature)),
    },
    politics: {
      ...renamePolitics(politics),
      ...(politics.submerged && { submerged: renamePolitics(politics.submerged) }),
    },
  };
}
