import { uniq } from 'es-toolkit';

import { getCountyBorders, hasDryLand, type PoliticalMap } from '@model/adjacency';
import { indexById } from '@model/memoize';
import { getCountyOwnerIds, getUnitCountyIds, getUnits, type UnitByLevel } from '@model/ownership';
import type { Politics, UnitLevel } from '@model/politics';

import { createRefusalError } from './refusal';

export interface UnitPayload {
  unitLevel: UnitLevel;
  unitId: number;
}

/** Resolves an id that an operation names, and refuses the operation if there is no such unit. */
export function requireUnit<Level extends UnitLevel>(
  { politics }: PoliticalMap,
  level: Level,
  unitId: number,
): UnitByLevel[Level] {
  const unit = indexById(getUnits(politics, level)).get(unitId);
  if (!unit) throw createRefusalError({ reason: 'unknownEntity' }, `No ${level} has id ${unitId}`);
  return unit;
}

export function getDryCountyIds(map: PoliticalMap, level: UnitLevel, unitId: number): number[] {
  return getUnitCountyIds(map.politics, level, unitId).filter((id) => hasDryLand(map.topology, id));
}

export function hasLandNeighbor(
  { politics, topology }: PoliticalMap,
  level: UnitLevel,
  unitId: number,
): boolean {
  const ownerIds = getCountyOwnerIds(politics, level);
  const countyBorders = getCountyBorders(topology);
  return getUnitCountyIds(politics, level, unitId).some((memberId) =>
    countyBorders[memberId].some(({ countyId }) => ownerIds[countyId] !== unitId),
  );
}

/** Like `requireUnit`, and also refuses a unit that is wholly under water. */
export function requireDryUnit<Level extends UnitLevel>(
  map: PoliticalMap,
  level: Level,
  unitId: number,
): UnitByLevel[Level] {
  const unit = requireUnit(map, level, unitId);
  if (getDryCountyIds(map, level, unitId).length > 0) return unit;
  throw createRefusalError(
    { reason: 'underWater', entityName: unit.name },
    `${level} ${unitId} has no dry land`,
  );
}

/** The counties whose owner at `level` differs between the two values. */
export function getMovedCountyIds(before: Politics, after: Politics, level: UnitLevel): number[] {
  const ownerIdsBefore = getCountyOwnerIds(before, level);
  const ownerIdsAfter = getCountyOwnerIds(after, level);
  const countyIds: number[] = [];
  for (let countyId = ownerIdsAfter.length - 1; countyId >= 0; countyId--) {
    if (ownerIdsBefore[countyId] !== ownerIdsAfter[countyId]) countyIds.push(countyId);
  }
  return countyIds.reverse();
}

/** The distinct units at `level` that own `countyIds`. */
export function listOwnerIds(
  politics: Politics,
  level: UnitLevel,
  countyIds: readonly number[],
): number[] {
  const ownerIds = getCountyOwnerIds(politics, level);
  return uniq(countyIds.map((countyId) => ownerIds[countyId]));
}
