import { sumBy } from 'es-toolkit';

import { createAppError, getErrorCode, throwIfAborted } from '@model/errors';

import type { FileReader } from '../fileSystem';
import type { FileSource } from '../mapFiles';
import { stageNames } from '../planetNames';
import { getPartDirectory, stageRecord } from '../records';
import type { WriteContext } from '../revisions';
import { FORMAT_VERSION, type ProjectRecord } from '../schemas/recordSchema';
import { MARKER_SIZE, readManifest, type ArchivedMap, type ArchiveEntry } from './archive';
import { readValidatedMap, type ValidationContext } from './validation';

interface ImportContext extends WriteContext, ValidationContext {
  reader: FileReader;
}

/** New ids keep an import from replacing any map. A region stays linked only to a planet beside it. */
function createRecords(maps: ArchivedMap[], createId: () => string): ProjectRecord[] {
  const newIds = maps.map(() => createId());
  return maps.map(({ project, entries }, index) => {
    const planetIndex = maps.findIndex(
      (other) => other.project.id === project.parentPlanetId && other.project.mode === 'planet',
    );
    const revision = createId();
    return {
      formatVersion: FORMAT_VERSION,
      project: {
        ...project,
        id: newIds[index],
        parentPlanetId: planetIndex < 0 ? undefined : newIds[planetIndex],
      },
      revisions: Object.fromEntries(entries.map(({ part }) => [part, revision])),
    };
  });
}

/** Stages the entries that start at `firstOffset`, and returns a way to read them before the commit. */
async function stageEntries(
  { fileSystem, transaction, reader, onProgress, signal }: ImportContext,
  record: ProjectRecord,
  entries: ArchiveEntry[],
  firstOffset: number,
): Promise<FileSource> {
  const stagedPaths = new Map<string, string>();
  let offset = firstOffset;
  for (const { part, name, size, md5 } of entries) {
    throwIfAborted(signal);
    const path = `${getPartDirectory(record, part)}/${name}`;
    const stagedPath = await transaction.write(path, await reader.read(offset, size));
    if ((await fileSystem.describe(stagedPath)).md5 !== md5)
      throw new Error(`The checksum of ${part}/${name} is wrong`);
    stagedPaths.set(path, stagedPath);
    offset += size;
    onProgress?.(offset / reader.size);
  }
  return {
    read: (path) => fileSystem.read(stagedPaths.get(path) ?? path),
    readText: (path) => fileSystem.readText(stagedPaths.get(path) ?? path),
    yieldToEvents: fileSystem.yieldToEvents,
  };
}

async function stageArchivedMap(
  context: ImportContext,
  record: ProjectRecord,
  { entries, planetNames }: ArchivedMap,
  firstOffset: number,
): Promise<ProjectRecord> {
  const stagedFiles = await stageEntries(context, record, entries, firstOffset);
  const map = await readValidatedMap(stagedFiles, record, context);
  if (!map) return stageRecord(context.transaction, record);
  return stageRecord(
    context.transaction,
    await stageNames(context, { record, documents: map }, planetNames),
    record,
  );
}

export async function stageImport(context: ImportContext): Promise<ProjectRecord[]> {
  try {
    const { maps } = await readManifest(context.reader);
    const importedRecords: ProjectRecord[] = [];
    let offset = MARKER_SIZE;
    for (const [index, record] of createRecords(maps, context.createId).entries()) {
      importedRecords.push(await stageArchivedMap(context, record, maps[index], offset));
      offset += sumBy(maps[index].entries, ({ size }) => size);
    }
    throwIfAborted(context.signal);
    return importedRecords;
  } catch (error) {
    const code = getErrorCode(error);
    if (code && code !== 'damagedMap') throw error;
    throw createAppError('damagedBackup', `The backup is invalid: ${error}`, error);
  }
}
