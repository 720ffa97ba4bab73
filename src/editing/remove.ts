import { getUnitBorders } from '@model/adjacency';
import { getUnitCountyIds } from '@model/ownership';
import type { WorldMap } from '@model/worldMap';

import { distributeCounties } from './distributeCounties';
import { repairHierarchy } from './hierarchy';
import { createRefusalError } from './refusal';
import { requireUnit, type UnitPayload } from './units';

/** Dissolves a unit and shares its counties out among its neighbours at the same level. */
export function removeUnit(map: WorldMap, { unitLevel, unitId }: UnitPayload): WorldMap {
  const unit = requireUnit(map, unitLevel, unitId);
  const neighborIds = Array.from(getUnitBorders(map, unitLevel, unitId).keys());
  if (neighborIds.length === 0) {
    throw createRefusalError(
      { reason: 'noLandNeighbor', entityName: unit.name },
      `Cannot remove ${unitLevel} ${unitId}: it has no land neighbor`,
    );
  }
  const countyIds = getUnitCountyIds(map.politics, unitLevel, unitId);
  return repairHierarchy(map.politics, distributeCounties(map, unitLevel, countyIds, neighborIds));
}
