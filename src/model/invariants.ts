import { getEntities, NAMED_ENTITY_KINDS } from './entities';
import { findNameProblem, getNameKey, normalizeName } from './names';
import { findPoliticsViolations } from './politicsInvariants';
import { findTerrainViolations } from './terrainInvariants';
import { describeViolations } from './violations';
import type { WorldMap } from './worldMap';

/** Makes a predicate that is true for a key that it has been given before. */
function createRepeatDetector<Key>(): (key: Key) => boolean {
  const seenKeys = new Set<Key>();
  return (key) => {
    const isRepeat = seenKeys.has(key);
    seenKeys.add(key);
    return isRepeat;
  };
}

function findIdentityViolations(map: WorldMap): string[] {
  return [...NAMED_ENTITY_KINDS, 'deposit' as const].flatMap((kind) => {
    const isRepeatedId = createRepeatDetector<number>();
    const isRepeatedName = createRepeatDetector<string>();
    return describeViolations<{ id: number; name?: string }>(kind, getEntities(map, kind), {
      'has a duplicate id': ({ id }) => isRepeatedId(id),
      'has a duplicate name': ({ name }) => name !== undefined && isRepeatedName(getNameKey(name)),
      'has an invalid name': ({ name }) =>
        name !== undefined &&
        (name !== normalizeName(name) || findNameProblem(name, []) !== undefined),
    });
  });
}

function isFiniteThroughout(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value);
  if (value instanceof Float32Array) return value.every(Number.isFinite);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return true;
  return Object.values(value).every(isFiniteThroughout);
}

function findNonFiniteValues({ terrain, politics, ...otherParts }: WorldMap): string[] {
  const { layers, ...terrainParts } = terrain;
  return Object.entries({ ...otherParts, ...terrainParts, ...layers, ...politics })
    .filter(([, part]) => !isFiniteThroughout(part))
    .map(([partName]) => `${partName} has a value that is not finite`);
}

/** One line for each rule of the data model that the map breaks; empty for a valid map. */
export function findInvariantViolations(map: WorldMap): string[] {
  return [
    ...findNonFiniteValues(map),
    ...findIdentityViolations(map),
    ...findTerrainViolations(map),
    ...findPoliticsViolations(map),
  ];
}
