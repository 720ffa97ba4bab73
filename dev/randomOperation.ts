import { listBrushedCountyIds } from '@editing/brush';
import type { EditOperation } from '@editing/operations';
import { listTargetIds } from '@editing/tools';
import { getDryCountyIds } from '@editing/units';
import type { Random } from '@generation/random';
import { getCountyPosition, getUnitBorders } from '@model/adjacency';
import { getUnits } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

export const OPERATION_TYPES = ['merge', 'remove', 'paint', 'split', 'rename'] as const;

/** A long stroke at overview zoom, in cells. */
const MAX_STROKE_EXTENT = 120;
const BRUSH_RADIUS_CELLS = 12;

function createStroke(map: WorldMap, startCountyId: number, random: Random): number[] {
  const [x, y] = getCountyPosition(map, startCountyId);
  const getOffset = (): number => random.nextInRange(-MAX_STROKE_EXTENT, MAX_STROKE_EXTENT);
  return listBrushedCountyIds(map, [x, y], [x + getOffset(), y + getOffset()], BRUSH_RADIUS_CELLS);
}

/** An operation that a user could make in Edit Regions; undefined if no unit allows one. */
export function createRandomOperation(
  map: WorldMap,
  type: EditOperation['type'],
  unitLevel: UnitLevel,
  random: Random,
): EditOperation | undefined {
  const tool = type === 'rename' ? 'select' : type;
  const acceptedIds =
    listTargetIds(map, { level: unitLevel, tool }) ??
    getUnits(map.politics, unitLevel).map(({ id }) => id);
  const unitIds = acceptedIds.filter((id) => getDryCountyIds(map, unitLevel, id).length > 0);
  if (unitIds.length === 0) return undefined;
  const unitId = random.pickItem(unitIds);
  switch (type) {
    case 'merge': {
      const neighborIds = Array.from(getUnitBorders(map, unitLevel, unitId).keys());
      return {
        type,
        payload: { unitLevel, sourceId: unitId, targetId: random.pickItem(neighborIds) },
      };
    }
    case 'paint': {
      const countyIds = createStroke(map, random.pickItem(map.politics.counties).id, random);
      return { type, payload: { unitLevel, targetId: unitId, countyIds } };
    }
    case 'rename':
      return { type, payload: { unitLevel, unitId, name: `Name ${random.nextSeed()}` } };
    default:
      return { type, payload: { unitLevel, unitId } };
  }
}
