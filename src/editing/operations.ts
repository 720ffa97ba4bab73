import type { WorldMap } from '@model/worldMap';

import { mergeUnits, type MergePayload } from './merge';
import { paintCounties, type PaintPayload } from './paint';
import { createRefusalError, getRefusal } from './refusal';
import { removeUnit } from './remove';
import { renameEntity, type RenamePayload } from './rename';
import { connectSettlements, listFoundedSettlementIds } from './routing';
import { splitUnit } from './split';
import type { UnitPayload } from './units';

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

function applyListedOperation(map: WorldMap, operation: EditOperation, index: number): WorldMap {
  try {
    return applyOperation(map, operation);
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal) throw error;
    const { message } = error as Error;
    throw createRefusalError(
      refusal,
      `Operation at index ${index} (${operation.type}): ${message}`,
    );
  }
}

/** The result of making `operations` in Edit Regions and pressing Done. A refusal names its index. */
export function applyOperations(map: WorldMap, operations: readonly EditOperation[]): WorldMap {
  const edited = operations.reduce(applyListedOperation, map);
  return connectSettlements(edited, listFoundedSettlementIds(map, edited));
}
