import type { JobContext } from '@model/jobContext';
import type { WorldMap } from '@model/worldMap';

import { applyOperation, type EditOperation } from './operations';
import { getRefusal } from './refusal';
import { applyUndoRecord, createUndoRecord, type UndoRecord } from './undoRecord';

/** The pending operations of Edit Regions, oldest first, and the map that they give. */
export interface EditHistory {
  map: WorldMap;
  entries: { operation: EditOperation; undoRecord: UndoRecord }[];
}

/** For an `operation` that changes `politics` only. One that changes nothing is not recorded. */
export function pushOperation(history: EditHistory, operation: EditOperation): EditHistory {
  const map = applyOperation(history.map, operation);
  if (map === history.map) return history;
  const undoRecord = createUndoRecord(history.map.politics, map.politics);
  return { map, entries: history.entries.concat({ operation, undoRecord }) };
}

export function popOperation(history: EditHistory): EditHistory {
  const { map, entries } = history;
  if (entries.length === 0) return history;
  const politics = applyUndoRecord(map.politics, entries[entries.length - 1].undoRecord);
  return { map: { ...map, politics }, entries: entries.slice(0, -1) };
}

/**
 * Rebuilds the history of a stored session. It skips an operation that is now refused, such as a
 * rename to a name that the region's planet has taken since.
 */
export function replayOperations(
  map: WorldMap,
  operations: readonly EditOperation[],
  context: JobContext,
): EditHistory {
  let history: EditHistory = { map, entries: [] };
  for (const operation of operations) {
    context.throwIfCancelled();
    try {
      history = pushOperation(history, operation);
    } catch (error) {
      if (!getRefusal(error)) throw error;
    }
  }
  return history;
}
