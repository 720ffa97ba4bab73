import { omit } from 'es-toolkit';

import { findDifferingNames } from '@model/inheritedNames';

import { stageDetachment, stagePlanetRename, stagePlanetUndo } from './planetNames';
import {
  getPartDirectory,
  readAllRecords,
  readRegionRecords,
  stageDeletion,
  stageRecord,
} from './records';
import { stageContent, type WriteContext } from './revisions';
import type { ProjectFields } from './schemas/projectSchema';
import { PARTS, type ProjectRecord } from './schemas/recordSchema';
import type { ProjectContent } from './types';

export async function stageSave(
  context: WriteContext,
  oldRecord: ProjectRecord,
  project: ProjectFields,
  content: ProjectContent,
): Promise<ProjectRecord> {
  const { map } = content;
  const record = await stageContent(context, { ...oldRecord, project }, content);
  if (!map) return stageRecord(context.transaction, record, oldRecord);

  const planetNames = await stagePlanetRename(context, record, (planet) =>
    findDifferingNames(map, planet),
  );
  const previous = record.previous && { ...record.previous, planetNames };
  return stageRecord(context.transaction, { ...record, previous }, oldRecord);
}

export async function stageUndo(
  context: WriteContext,
  oldRecord: ProjectRecord,
): Promise<ProjectRecord> {
  const { formatVersion, project, revisions, previous } = oldRecord;
  if (!previous) return oldRecord;
  await stagePlanetUndo(context, oldRecord);
  const record = {
    formatVersion,
    project: { ...project, seaLevel: previous.seaLevel, updatedAt: new Date().toISOString() },
    revisions: { ...omit(revisions, ['session']), ...previous.revisions },
  };
  return stageRecord(context.transaction, record, oldRecord);
}

/** A copy starts with no pending edits and nothing to undo. */
async function stageCopy(
  { fileSystem, transaction, createId }: WriteContext,
  source: ProjectRecord,
  changes: Partial<ProjectFields>,
): Promise<ProjectRecord> {
  const timestamp = new Date().toISOString();
  const copy: ProjectRecord = {
    formatVersion: source.formatVersion,
    project: {
      ...source.project,
      ...changes,
      id: createId(),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    revisions: omit(source.revisions, ['session']),
  };
  for (const part of PARTS.filter((candidate) => copy.revisions[candidate])) {
    const sourceDirectory = getPartDirectory(source, part);
    for (const name of await fileSystem.list(sourceDirectory)) {
      await transaction.copy(
        `${sourceDirectory}/${name}`,
        `${getPartDirectory(copy, part)}/${name}`,
      );
    }
  }
  return stageRecord(transaction, copy);
}

export async function stageDuplicate(
  context: WriteContext,
  source: ProjectRecord,
  name: string,
): Promise<ProjectRecord> {
  const copy = await stageCopy(context, source, { name });
  for (const region of await readRegionRecords(context.fileSystem, source.project.id)) {
    await stageCopy(context, region, { parentPlanetId: copy.project.id });
  }
  return copy;
}

export async function stageProjectDeletion(
  context: WriteContext,
  id: string,
  keepRegions: boolean,
): Promise<void> {
  const { records } = await readAllRecords(context.fileSystem);
  // The user cannot have been asked about the regions of a planet whose record is unreadable.
  const isReadable = records.some(({ project }) => project.id === id);
  for (const region of records.filter(({ project }) => project.parentPlanetId === id)) {
    // A region that was never generated cannot be generated without its planet.
    if ((keepRegions || !isReadable) && region.project.status === 'ready') {
      await stageDetachment(context, region);
    } else {
      stageDeletion(context.transaction, region.project.id);
    }
  }
  stageDeletion(context.transaction, id);
}
