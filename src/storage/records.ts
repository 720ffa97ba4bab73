import { chunk, difference, union } from 'es-toolkit';

import { createAppError, getErrorCode } from '@model/errors';
import type { MapProject } from '@model/project';

import type { FileSystem } from './fileSystem';
import {
  checkFormatVersion,
  PARTS,
  recordSchema,
  type Part,
  type ProjectRecord,
} from './schemas/recordSchema';
import type { Transaction } from './transaction';
import type { UnreadableProject } from './types';

const RECORDS_DIRECTORY = 'records';
const MAPS_DIRECTORY = 'maps';
const RECORD_EXTENSION = '.json';
/** Starting the reads of a whole large library at once would be one long task. */
const MAX_CONCURRENT_READ_COUNT = 50;

export const MASK_FILE_NAME = 'mask.bin';
export const THUMBNAIL_FILE_NAME = 'thumbnail.png';

function getRecordPath(id: string): string {
  return `${RECORDS_DIRECTORY}/${id}${RECORD_EXTENSION}`;
}

export function getPartDirectory({ project, revisions }: ProjectRecord, part: Part): string {
  const revision = revisions[part];
  if (!revision) throw createAppError('damagedMap', `Map ${project.id} has no ${part} part`);
  return `${MAPS_DIRECTORY}/${project.id}/${part}-${revision}`;
}

/** The directories that a record needs, those of its previous revision included. */
function listPartDirectories(record: ProjectRecord): string[] {
  return [record.revisions, record.previous?.revisions ?? {}].flatMap((revisions) =>
    PARTS.filter((part) => revisions[part]).map((part) =>
      getPartDirectory({ ...record, revisions }, part),
    ),
  );
}

export function toMapProject(record: ProjectRecord): MapProject {
  const { project, revisions, previous } = record;
  const inputMaskPath = revisions.mask && `${getPartDirectory(record, 'mask')}/${MASK_FILE_NAME}`;
  return {
    ...project,
    params: { ...project.params, inputMaskPath },
    thumbnailPath: revisions.thumbnail
      ? `${getPartDirectory(record, 'thumbnail')}/${THUMBNAIL_FILE_NAME}`
      : '',
    undoableChange: previous?.change,
  };
}

/** A rejection handler that reports a missing, unreadable or invalid file as `damagedMap`. */
export function throwDamagedMap(cause: unknown): never {
  if (getErrorCode(cause)) throw cause;
  throw createAppError('damagedMap', `A stored file is missing or invalid: ${cause}`, cause);
}

function parseRecord(text: string): ProjectRecord {
  const json = JSON.parse(text);
  checkFormatVersion(json.formatVersion);
  return recordSchema.parse(json);
}

/** Writes pass over damaged maps, so one failed read must not make a sound map count as damaged. */
export function readTextWithRetry(
  source: Pick<FileSystem, 'readText'>,
  path: string,
): Promise<string> {
  return source.readText(path).catch(() => source.readText(path));
}

export function readRecord(fileSystem: FileSystem, id: string): Promise<ProjectRecord> {
  return readTextWithRetry(fileSystem, getRecordPath(id)).then(parseRecord).catch(throwDamagedMap);
}

/** Includes a map that has lost its record, so that it is reported as damaged. */
export async function listProjectIds(fileSystem: FileSystem): Promise<string[]> {
  const recordNames = await fileSystem.list(RECORDS_DIRECTORY);
  return union(
    recordNames.map((name) => name.slice(0, -RECORD_EXTENSION.length)),
    await fileSystem.list(MAPS_DIRECTORY),
  );
}

function readRecordOrReason(
  fileSystem: FileSystem,
  id: string,
): Promise<ProjectRecord | UnreadableProject> {
  return readRecord(fileSystem, id).catch((error: unknown) => ({
    id,
    reason: getErrorCode(error) === 'newerVersion' ? 'newerVersion' : 'damagedMap',
  }));
}

export async function readAllRecords(
  fileSystem: FileSystem,
): Promise<{ records: ProjectRecord[]; unreadableProjects: UnreadableProject[] }> {
  const results: (ProjectRecord | UnreadableProject)[] = [];
  for (const ids of chunk(await listProjectIds(fileSystem), MAX_CONCURRENT_READ_COUNT)) {
    results.push(...(await Promise.all(ids.map((id) => readRecordOrReason(fileSystem, id)))));
  }
  return {
    records: results.filter((result) => 'project' in result),
    unreadableProjects: results.filter((result) => 'reason' in result),
  };
}

export async function readRegionRecords(
  fileSystem: FileSystem,
  planetId: string,
): Promise<ProjectRecord[]> {
  const { records } = await readAllRecords(fileSystem);
  return records.filter(({ project }) => project.parentPlanetId === planetId);
}

/** Stages `record`, and the deletion of the revisions that only `oldRecord` needs. */
export async function stageRecord(
  transaction: Transaction,
  record: ProjectRecord,
  oldRecord = record,
): Promise<ProjectRecord> {
  // Validating before the write means that the store never holds a record that it cannot read.
  await transaction.write(
    getRecordPath(record.project.id),
    JSON.stringify(recordSchema.parse(record)),
  );
  difference(listPartDirectories(oldRecord), listPartDirectories(record)).forEach(
    transaction.delete,
  );
  return record;
}

export function stageDeletion(transaction: Transaction, id: string): void {
  transaction.delete(getRecordPath(id));
  transaction.delete(`${MAPS_DIRECTORY}/${id}`);
}
