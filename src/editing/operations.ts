import { updateRoads } from '@generation/roads/updateRoads';
import { getById } from '@model/memoize';
import type { WorldMap } from '@model/worldMap';

import { mergeUnits, type MergePayload } from './merge';
import { paintCounties, type PaintPayload } from './paint';
import { removeUnit } from './remove';
import { renameEntity, type RenamePayload } from './rename';
import { splitUnit } from './split';
import { updatePolitics, type UnitPayload } from './units';

/** The operations of Edit Regions. They change `politics` only. */
export type RegionOperation =
  | { type: 'merge'; payload: MergePayload }
  | { type: 'remove'; payload: UnitPayload }
  | { type: 'paint'; payload: PaintPayload }
  | { type: 'split'; payload: UnitPayload };

export type EditOperation = RegionOperation | { type: 'rename'; payload: RenamePayload };

/** Deterministic, so that a stored operation replays exactly. `getRefusal` reads what it throws. */
export function applyOperation(map: WorldMap, operation: EditOperation): WorldMap {
  switch (operation.type) {
    case 'merge':
      return mergeUnits(map, operation.payload);
    case 'remove':
      return removeUnit(map, operation.payload);
    case 'paint':
      return paintCounties(map, operation.payload);
    case 'split':
      return splitUnit(map, operation.payload);
    case 'rename':
      return renameEntity(map, operation.payload);
  }
}

/** The capitals that operations have founded. They append settlements and remove none. */
export function listFoundedSettlementIds(base: WorldMap, edited: WorldMap): number[] {
  return edited.politics.settlements.slice(base.politics.settlements.length).map(({ id }) => id);
}

function connectSettlement(map: WorldMap, settlementId: number): WorldMap {
  const { settlements, placementSeaLevel } = map.politics;
  // Only a road to one of the user's settlements may cross what was sea at `placementSeaLevel`.
  const seaLevel = getById(settlements, settlementId).isUserEdited
    ? map.seaLevel
    : Math.max(map.seaLevel, placementSeaLevel);
  return updatePolitics(map, { roads: updateRoads({ ...map, seaLevel }, settlementId) });
}

/** Routes roads to new settlements. That is too slow for each operation, so Done does it. */
export function connectSettlements(map: WorldMap, settlementIds: readonly number[]): WorldMap {
  return settlementIds.reduce(connectSettlement, map);
}

/** The result of making `operations` in Edit Regions and pressing Done. */
export function applyOperations(map: WorldMap, operations: readonly EditOperation[]): WorldMap {
  const edited = operations.reduce(applyOperation, map);
  return connectSettlements(edited, listFoundedSettlementIds(map, edited));
}
