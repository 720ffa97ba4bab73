import { strToU8 } from 'fflate';

import { createAppError, getErrorCode, throwIfAborted } from '@model/errors';

import type { FileSystem, FileWriter } from '../fileSystem';
import { readNewerPlanetNames } from '../planetNames';
import { getPartDirectory, readAllRecords } from '../records';
import { FORMAT_VERSION, type ProjectRecord } from '../schemas/recordSchema';
import type { BackupSummary } from '../types';
import { BACKUP_PARTS, encodeMarker, type ArchivedMap, type ArchiveEntry } from './archive';
import { readValidatedMap, type ValidationContext } from './validation';

interface ExportContext extends ValidationContext {
  fileSystem: FileSystem;
  writer: FileWriter;
}

async function writeEntries(
  { fileSystem, writer, signal }: ExportContext,
  record: ProjectRecord,
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for (const part of BACKUP_PARTS.filter((candidate) => record.revisions[candidate])) {
    const directory = getPartDirectory(record, part);
    for (const name of await fileSystem.list(directory)) {
      throwIfAborted(signal);
      await writer.write(await fileSystem.read(`${directory}/${name}`));
      entries.push({ part, name, ...(await fileSystem.describe(`${directory}/${name}`)) });
    }
  }
  return entries;
}

/** Writes nothing for a damaged map, which would make the import refuse the whole backup. */
async function writeMapIfValid(
  context: ExportContext,
  record: ProjectRecord,
): Promise<ArchivedMap | undefined> {
  const { fileSystem, signal } = context;
  const planetNames = await readValidatedMap(fileSystem, record, context)
    .then((map) => (map ? readNewerPlanetNames(fileSystem, record, map) : []))
    .catch((error: unknown) => {
      if (getErrorCode(error) === 'outOfMemory') throw error;
      return undefined;
    });
  throwIfAborted(signal);
  if (!planetNames) return undefined;
  return { project: record.project, planetNames, entries: await writeEntries(context, record) };
}

/** Writes one entry at a time, so that memory does not grow with the library. */
export async function writeBackup(context: ExportContext, ids: string[]): Promise<BackupSummary> {
  const { fileSystem, writer, onProgress } = context;
  const selectedIds = new Set<string | undefined>(ids);
  const records = (await readAllRecords(fileSystem)).records.filter(
    ({ project }) => selectedIds.has(project.id) || selectedIds.has(project.parentPlanetId),
  );
  const maps: ArchivedMap[] = [];
  const damagedMapNames: string[] = [];

  await writer.write(encodeMarker(FORMAT_VERSION));
  for (const [index, record] of records.entries()) {
    const archivedMap = await writeMapIfValid(context, record);
    if (archivedMap) maps.push(archivedMap);
    else damagedMapNames.push(record.project.name);
    onProgress?.((index + 1) / records.length);
  }
  if (maps.length === 0)
    throw createAppError('damagedMap', `None of the ${ids.length} maps is readable`);

  const manifest = strToU8(JSON.stringify({ maps }));
  await writer.write(manifest);
  await writer.write(encodeMarker(manifest.length));
  return { damagedMapNames };
}
