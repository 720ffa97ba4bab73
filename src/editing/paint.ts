import { uniq } from 'es-toolkit';

import { getCountyOwnerIds } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { distributeCounties } from './distributeCounties';
import { repairHierarchy } from './hierarchy';
import { createRefusalError } from './refusal';
import { requireDryUnit } from './units';

export interface PaintPayload {
  unitLevel: UnitLevel;
  targetId: number;
  countyIds: number[];
}

/**
 * Moves counties into the target's nearest commandery. Returns `map` itself when the target
 * already owns them all.
 */
export function paintCounties(
  map: WorldMap,
  { unitLevel, targetId, countyIds }: PaintPayload,
): WorldMap {
  requireDryUnit(map, unitLevel, targetId);
  const unknownId = countyIds.find((countyId) => !map.politics.counties[countyId]);
  if (unknownId !== undefined) {
    throw createRefusalError({ reason: 'unknownEntity' }, `No county has id ${unknownId}`);
  }
  const ownerIds = getCountyOwnerIds(map.politics, unitLevel);
  const movedIds = uniq(countyIds).filter((countyId) => ownerIds[countyId] !== targetId);
  if (movedIds.length === 0) return map;
  return repairHierarchy(map.politics, distributeCounties(map, unitLevel, movedIds, [targetId]));
}
