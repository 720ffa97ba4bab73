import { omit, pick } from 'es-toolkit';

import type { WorldMap } from '@model/worldMap';

import { encodeRenderData } from './auxiliaryFiles';
import type { FileSystem } from './fileSystem';
import { MAP_PART_ENCODERS, type PartFiles } from './mapFiles';
import { getPartDirectory, MASK_FILE_NAME, THUMBNAIL_FILE_NAME } from './records';
import { MAP_PARTS, type MapPart, type Part, type ProjectRecord } from './schemas/recordSchema';
import type { Transaction } from './transaction';
import type { ProjectContent } from './types';

/** What every step of one write shares. Reads of `fileSystem` see the state before the write. */
export interface WriteContext {
  fileSystem: FileSystem;
  transaction: Transaction;
  createId: () => string;
}

/** Maps are immutable, so a part whose object was read from or written to a directory is unchanged. */
const directoriesByPartValue = new WeakMap<object, string>();

function getPartValue(map: WorldMap, part: MapPart): object {
  return { layers: map.terrain.layers, terrain: map.terrain, topology: map.topology, world: map }[
    part
  ];
}

/** Notes that the current revisions of `record` hold `map`. */
export function trackStoredMap(record: ProjectRecord, map: WorldMap): void {
  for (const part of MAP_PARTS)
    directoriesByPartValue.set(getPartValue(map, part), getPartDirectory(record, part));
}

function isPartStored(record: ProjectRecord, map: WorldMap, part: MapPart): boolean {
  return (
    part in record.revisions &&
    directoriesByPartValue.get(getPartValue(map, part)) === getPartDirectory(record, part)
  );
}

/** Stages a new revision of each part in `filesByPart`, and returns the record that refers to them. */
export async function stageParts(
  { transaction, createId }: WriteContext,
  record: ProjectRecord,
  filesByPart: Partial<Record<Part, PartFiles>>,
): Promise<ProjectRecord> {
  const newRecord = { ...record, revisions: { ...record.revisions } };
  for (const [part, files] of Object.entries(filesByPart) as [Part, PartFiles | undefined][]) {
    if (!files) continue;
    newRecord.revisions[part] = createId();
    for (const [fileName, content] of Object.entries(files)) {
      await transaction.write(`${getPartDirectory(newRecord, part)}/${fileName}`, content);
    }
  }
  return newRecord;
}

async function stageMap(
  context: WriteContext,
  record: ProjectRecord,
  map: WorldMap,
  change: ProjectContent['change'],
): Promise<ProjectRecord> {
  let newRecord = record;
  // Each part is encoded after the write of the one before it, and so in a task of its own.
  for (const part of MAP_PARTS.filter((candidate) => !isPartStored(record, map, candidate))) {
    newRecord = await stageParts(context, newRecord, { [part]: MAP_PART_ENCODERS[part](map) });
  }
  trackStoredMap(newRecord, map);
  return {
    ...newRecord,
    project: { ...record.project, seaLevel: map.seaLevel },
    revisions: omit(newRecord.revisions, ['session']),
    previous: change && {
      change,
      revisions: pick(record.revisions, MAP_PARTS),
      seaLevel: record.project.seaLevel,
      planetNames: [],
    },
  };
}

/** Stages the files of `content`, and returns the record that refers to them. */
export async function stageContent(
  context: WriteContext,
  record: ProjectRecord,
  { map, change, renderData, mask, thumbnailPng }: ProjectContent,
): Promise<ProjectRecord> {
  return stageParts(context, map ? await stageMap(context, record, map, change) : record, {
    render: renderData && encodeRenderData(renderData),
    mask: mask && { [MASK_FILE_NAME]: mask.cells },
    thumbnail: thumbnailPng && { [THUMBNAIL_FILE_NAME]: thumbnailPng },
  });
}
