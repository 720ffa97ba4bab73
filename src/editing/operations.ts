import { updateRoads } from '@generation/roads/updateRoads';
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

/** Routes roads to the capitals founded since `base`, which is too slow for each operation. */
export function finishOperations(base: WorldMap, edited: WorldMap): WorldMap {
  return edited.politics.settlements
    .slice(base.politics.settlements.length)
    .reduce((map, { id }) => updatePolitics(map, { roads: updateRoads(map, id) }), edited);
}

/** The result of making `operations` in Edit Regions and pressing Done. */
export function applyOperations(map: WorldMap, operations: readonly EditOperation[]): WorldMap {
  return finishOperations(map, operations.reduce(applyOperation, map));
}
