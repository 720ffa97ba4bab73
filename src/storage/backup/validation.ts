import type { WorldMap } from '@model/worldMap';

import { readMask } from '../auxiliaryFiles';
import { readMap, type FileSource } from '../mapFiles';
import type { ProjectRecord } from '../schemas/recordSchema';
import type { TransferOptions } from '../types';

export type MapValidator = (map: WorldMap, signal?: AbortSignal) => Promise<string[]>;

export interface ValidationContext extends TransferOptions {
  findMapDefects: MapValidator;
}

/**
 * Rejects unless the project's files are sound, and resolves with its map if it has been generated.
 * Export and import share this check, so that every backup that is written can be imported.
 */
export async function readValidatedMap(
  source: FileSource,
  record: ProjectRecord,
  { findMapDefects, signal }: ValidationContext,
): Promise<WorldMap | undefined> {
  if (record.revisions.mask) await readMask(source, record);
  if (record.project.status !== 'ready') return undefined;
  const map = await readMap(source, record);
  const [defect] = await findMapDefects(map, signal);
  if (defect) throw new Error(defect);
  return map;
}
