import { omit } from 'es-toolkit';

import { applyNames } from '@model/inheritedNames';

import { encodeOperations, readMask, readOperations, readRenderData } from './auxiliaryFiles';
import { writeBackup } from './backup/exportBackup';
import { stageImport } from './backup/importBackup';
import type { MapValidator } from './backup/validation';
import { readDraftMask, stageDraftMask } from './draftMasks';
import type { FileSystem } from './fileSystem';
import { readMap } from './mapFiles';
import { readNewerPlanetNames, readRelatedNames } from './planetNames';
import { stageDuplicate, stageProjectDeletion, stageSave, stageUndo } from './projectWrites';
import {
  getPartDirectory,
  listProjectIds,
  readAllRecords,
  readRecord,
  stageRecord,
  throwDamagedMap,
  toMapProject,
} from './records';
import { stageParts, trackStoredMap, type WriteContext } from './revisions';
import { FORMAT_VERSION, type ProjectRecord } from './schemas/recordSchema';
import { createSerialQueue } from './serialQueue';
import { recoverTransaction, runTransaction } from './transaction';
import type { EditSession, ProjectStore, StoredMap } from './types';

export interface ProjectStoreDependencies {
  fileSystem: FileSystem;
  /** Returns a unique string of letters, digits and hyphens. */
  createId: () => string;
  /** Checks every cell of a map in a backup, off the JavaScript thread. */
  findMapDefects: MapValidator;
}

async function readStoredMap(fileSystem: FileSystem, record: ProjectRecord): Promise<StoredMap> {
  const map = await readMap(fileSystem, record).catch(throwDamagedMap);
  trackStoredMap(record, map);
  return {
    project: toMapProject(record),
    map: applyNames(map, await readNewerPlanetNames(fileSystem, record, map)),
    renderData: await readRenderData(fileSystem, record).catch(() => undefined),
  };
}

async function readEditSession(
  fileSystem: FileSystem,
  record: ProjectRecord,
): Promise<EditSession | undefined> {
  if (!record.revisions.session) return undefined;
  return {
    projectId: record.project.id,
    stack: await readOperations(fileSystem, record).catch(throwDamagedMap),
    baseSnapshotPath: getPartDirectory(record, 'world'),
  };
}

export function createProjectStore({
  fileSystem,
  createId,
  findMapDefects,
}: ProjectStoreDependencies): ProjectStore {
  const enqueue = createSerialQueue();

  function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    return enqueue(() => recoverTransaction(fileSystem).then(read));
  }

  function runWrite<Result>(write: (context: WriteContext) => Promise<Result>): Promise<Result> {
    return runRead(() =>
      runTransaction(fileSystem, (transaction) => write({ fileSystem, transaction, createId })),
    );
  }

  function readProject<Result>(
    id: string,
    read: (source: FileSystem, record: ProjectRecord) => Promise<Result>,
  ): Promise<Result> {
    return runRead(async () => read(fileSystem, await readRecord(fileSystem, id)));
  }

  function writeProject(
    id: string,
    write: (context: WriteContext, record: ProjectRecord) => Promise<ProjectRecord>,
  ): Promise<ProjectRecord> {
    return runWrite(async (context) => write(context, await readRecord(fileSystem, id)));
  }

  return {
    async list() {
      const { records, unreadableProjects } = await runRead(() => readAllRecords(fileSystem));
      return { projects: records.map(toMapProject), unreadableProjects };
    },
    get: (id) => readProject(id, readStoredMap),
    save: (project, content = {}) =>
      runWrite(async (context) => {
        const isStored = (await listProjectIds(fileSystem)).includes(project.id);
        const record: ProjectRecord = isStored
          ? await readRecord(fileSystem, project.id)
          : { formatVersion: FORMAT_VERSION, project, revisions: {} };
        return stageSave(context, record, project, content);
      }).then(toMapProject),
    update: (id, changes, content = {}) =>
      writeProject(id, (context, record) =>
        stageSave(context, record, { ...record.project, ...changes }, content),
      ).then(toMapProject),
    duplicate: (id, name) =>
      writeProject(id, (context, record) => stageDuplicate(context, record, name)).then(
        toMapProject,
      ),
    delete: (id, options) =>
      runWrite((context) => stageProjectDeletion(context, id, options?.keepRegions ?? false)),
    undoLastChange: (id) => writeProject(id, stageUndo).then(() => readProject(id, readStoredMap)),
    getMask: (id) => readProject(id, readMask).catch(throwDamagedMap),
    getDraftMask: (mode) => runRead(() => readDraftMask(fileSystem, mode)),
    saveDraftMask: (mode, cells) =>
      runWrite(({ transaction }) => stageDraftMask(transaction, mode, cells)),
    getThumbnailUri: async ({ thumbnailPath }) =>
      thumbnailPath ? fileSystem.getUri(thumbnailPath) : undefined,
    getEditSession: (id) => readProject(id, readEditSession),
    async saveEditSession(id, stack) {
      await writeProject(id, async (context, oldRecord) => {
        const baseRecord = { ...oldRecord, revisions: omit(oldRecord.revisions, ['session']) };
        const session = stack.length > 0 ? encodeOperations(stack) : undefined;
        return stageRecord(
          context.transaction,
          await stageParts(context, baseRecord, { session }),
          oldRecord,
        );
      });
    },
    listRelatedNames: (id, entity) =>
      readProject(id, (source, record) => readRelatedNames(source, record, entity)),
    getUsedBytes: () => runRead(() => fileSystem.getUsedBytes()),
    exportBackup: (ids, writer, options = {}) =>
      runRead(() => writeBackup({ ...options, fileSystem, writer, findMapDefects }, ids)),
    async importBackup(reader, options = {}) {
      const records = await runWrite((context) =>
        stageImport({ ...context, ...options, reader, findMapDefects }),
      );
      return records.map(toMapProject);
    },
  };
}
