import { getUnitBorders } from '@model/adjacency';
import type { Politics, UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { repairHierarchy } from './hierarchy';
import { createRefusalError } from './refusal';
import { requireUnit } from './units';
import { updatePolitics } from './updates';

export interface MergePayload {
  unitLevel: UnitLevel;
  sourceId: number;
  targetId: number;
}

function moveChildren(
  { provinces, commanderies, counties }: Politics,
  { unitLevel, sourceId, targetId }: MergePayload,
): Partial<Politics> {
  const replaceParent = <Child>(children: Child[], parentKey: keyof Child): Child[] =>
    children.map((child) =>
      child[parentKey] === sourceId ? { ...child, [parentKey]: targetId } : child,
    );
  switch (unitLevel) {
    case 'country':
      return { provinces: replaceParent(provinces, 'countryId') };
    case 'province':
      return { commanderies: replaceParent(commanderies, 'provinceId') };
    case 'commandery':
      return { counties: replaceParent(counties, 'commanderyId') };
  }
}

/** Moves every child unit of the source to a neighbouring target, and dissolves the source. */
export function mergeUnits(map: WorldMap, payload: MergePayload): WorldMap {
  const { unitLevel, sourceId, targetId } = payload;
  const source = requireUnit(map, unitLevel, sourceId);
  requireUnit(map, unitLevel, targetId);
  if (!getUnitBorders(map, unitLevel, sourceId).has(targetId)) {
    throw createRefusalError(
      { reason: 'notNeighbor', entityName: source.name },
      `Cannot merge ${unitLevel} ${sourceId} into ${targetId}: they share no land border`,
    );
  }
  return repairHierarchy(map.politics, updatePolitics(map, moveChildren(map.politics, payload)));
}
