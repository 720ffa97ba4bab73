import { maxBy } from 'es-toolkit';

import { hasDryLand } from '@model/adjacency';
import {
  getCountyOwnerIds,
  getUnit,
  getUnitCountyIds,
  getUnits,
  type UnitByLevel,
} from '@model/ownership';
import { UNIT_LEVELS, type Politics, type UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { repairCapitals } from './capitals';
import { distributeCounties } from './distributeCounties';
import { transferNotes } from './notes';
import { getMovedCountyIds, listOwnerIds } from './units';
import { updatePolitics } from './updates';

/** A unit that lost its last dry county would live on unseen, so its flooded counties follow. */
function releaseFloodedCounties(before: Politics, map: WorldMap, level: UnitLevel): WorldMap {
  const isDry = (countyId: number): boolean => hasDryLand(map.topology, countyId);
  const movedIds = getMovedCountyIds(before, map.politics, level).filter(isDry);
  const ownerIds = getCountyOwnerIds(map.politics, level);
  const hasDrySeat = (unitId: number): boolean => {
    const { seatCountyId } = getUnit(before, level, unitId);
    return ownerIds[seatCountyId] === unitId && isDry(seatCountyId);
  };
  const floodedIds = listOwnerIds(before, level, movedIds)
    .filter((unitId) => !hasDrySeat(unitId))
    .map((unitId) => getUnitCountyIds(map.politics, level, unitId))
    .filter((remainingIds) => !remainingIds.some(isDry))
    .flat();
  if (floodedIds.length === 0) return map;
  return distributeCounties(map, level, floodedIds, listOwnerIds(map.politics, level, movedIds));
}

/** Drops the units that own no county. A unit that lost its seat takes its largest county. */
function repairUnits<Level extends UnitLevel>(
  { politics, topology }: WorldMap,
  level: Level,
): UnitByLevel[Level][] {
  const ownerIds = getCountyOwnerIds(politics, level);
  const units = getUnits(politics, level);
  const hasSeat = (unit: UnitByLevel[Level]): boolean => ownerIds[unit.seatCountyId] === unit.id;
  // The same list keeps its memoized queries.
  if (units.every(hasSeat)) return units;
  return units.flatMap((unit) => {
    if (hasSeat(unit)) return [unit];
    const countyIds = getUnitCountyIds(politics, level, unit.id);
    const seatCountyId = maxBy(countyIds, (countyId) => topology.countyAreasKm2[countyId]);
    return seatCountyId === undefined ? [] : [{ ...unit, seatCountyId }];
  });
}

/** Restores the invariants after an edit has changed ownership from what `before` holds. */
export function repairHierarchy(before: Politics, edited: WorldMap): WorldMap {
  const map = UNIT_LEVELS.reduce(
    (current, level) => releaseFloodedCounties(before, current, level),
    edited,
  );
  const pruned = updatePolitics(map, {
    countries: repairUnits(map, 'country'),
    provinces: repairUnits(map, 'province'),
    commanderies: repairUnits(map, 'commandery'),
  });
  return repairCapitals(transferNotes(before, pruned));
}
