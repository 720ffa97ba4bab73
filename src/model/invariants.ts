import { getEntities, NAMED_ENTITY_KINDS } from './entities';
import { findNameProblem, getNameKey, normalizeName } from './names';
import { findPoliticsViolations } from './politicsInvariants';
import { findStructuralDefects } from './structuralDefects';
import { findTerrainViolations } from './terrainInvariants';
import { createRepeatDetector, describeViolations } from './violations';
import type { WorldMap } from './worldMap';

function findNameViolations(map: WorldMap): string[] {
  return NAMED_ENTITY_KINDS.flatMap((kind) => {
    const isRepeat = createRepeatDetector<string>();
    return describeViolations<{ id: number; name?: string }>(kind, getEntities(map, kind), {
      'has a duplicate name': ({ name }) => name !== undefined && isRepeat(getNameKey(name)),
      'has an invalid name': ({ name }) =>
        name !== undefined &&
        (name !== normalizeName(name) || findNameProblem(name, []) !== undefined),
    });
  });
}

/** One line for each rule of the data model that the map breaks; empty for a valid map. */
export function findInvariantViolations(map: WorldMap): string[] {
  const defects = findStructuralDefects(map);
  // The other rules follow ids and indices, so they need a sound structure.
  if (defects.length > 0) return defects;
  return [
    ...findNameViolations(map),
    ...findTerrainViolations(map),
    ...findPoliticsViolations(map),
  ];
}
