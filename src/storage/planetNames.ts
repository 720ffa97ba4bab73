import { differenceBy } from 'es-toolkit';

import { isPlanetId } from '@model/ids';
import {
  applyNames,
  findDifferingNames,
  listEntityNames,
  type EntityName,
  type NamedContent,
} from '@model/inheritedNames';
import type { EntityRef } from '@model/worldMap';

import type { FileSystem } from './fileSystem';
import { encodeTerrain, encodeWorld, readMapDocuments, type MapDocuments } from './mapFiles';
import { readRecord, readRegionRecords, stageRecord, throwDamagedMap } from './records';
import { stageParts, type WriteContext } from './revisions';
import type { ProjectRecord } from './schemas/recordSchema';

interface StoredDocuments {
  record: ProjectRecord;
  documents: MapDocuments;
}

/** Undefined for a damaged map, which must not prevent its planet or its regions from being used. */
async function findDocuments(
  fileSystem: FileSystem,
  id: string | undefined,
): Promise<StoredDocuments | undefined> {
  if (!id) return undefined;
  try {
    const record = await readRecord(fileSystem, id);
    return { record, documents: await readMapDocuments(fileSystem, record) };
  } catch {
    return undefined;
  }
}

/** The names that have changed on the planet since `region` was saved. */
export async function readNewerPlanetNames(
  fileSystem: FileSystem,
  { project }: ProjectRecord,
  region: NamedContent,
): Promise<EntityName[]> {
  const planet = await findDocuments(fileSystem, project.parentPlanetId);
  return planet ? findDifferingNames(planet.documents, region) : [];
}

/** Stages the map with `names`. Its previous revision is dropped, as restoring it would undo them. */
export async function stageNames(
  context: WriteContext,
  { record, documents }: StoredDocuments,
  names: EntityName[],
): Promise<ProjectRecord> {
  if (names.length === 0) return record;
  const renamed = applyNames(documents, names);
  const withTerrain = await stageParts(context, record, { terrain: encodeTerrain(renamed) });
  const withWorld = await stageParts(context, withTerrain, { world: encodeWorld(renamed) });
  return { ...withWorld, previous: undefined };
}

/** Writes the names that `selectNames` returns to a region's planet, and returns those replaced. */
export async function stagePlanetRename(
  context: WriteContext,
  { project }: ProjectRecord,
  selectNames: (planet: NamedContent) => EntityName[],
): Promise<EntityName[]> {
  const planet = await findDocuments(context.fileSystem, project.parentPlanetId);
  const names = planet ? selectNames(planet.documents) : [];
  if (!planet || names.length === 0) return [];
  await stageRecord(context.transaction, await stageNames(context, planet, names), planet.record);
  return findDifferingNames(planet.documents, applyNames(planet.documents, names));
}

/** Restores the planet's names that a region's last change replaced, except those changed again since. */
export async function stagePlanetUndo(context: WriteContext, record: ProjectRecord): Promise<void> {
  const replacedNames = record.previous?.planetNames ?? [];
  if (replacedNames.length === 0) return;
  const region = await readMapDocuments(context.fileSystem, record).catch(throwDamagedMap);
  await stagePlanetRename(context, record, (planet) =>
    differenceBy(
      replacedNames,
      findDifferingNames(planet, region),
      ({ kind, id }) => `${kind}:${id}`,
    ),
  );
}

/** Copies the planet's current names into a region, which then stands alone. */
export async function stageDetachment(context: WriteContext, record: ProjectRecord): Promise<void> {
  const region = await findDocuments(context.fileSystem, record.project.id);
  const renamedRecord = region
    ? await stageNames(
        context,
        region,
        await readNewerPlanetNames(context.fileSystem, record, region.documents),
      )
    : record;
  const project = { ...record.project, parentPlanetId: undefined };
  await stageRecord(
    context.transaction,
    { ...renamedRecord, project, previous: undefined },
    record,
  );
}

function listSiblingNames(content: NamedContent, entity: EntityRef): string[] {
  return listEntityNames(content, (id) => id !== entity.id)
    .filter(({ kind }) => kind === entity.kind)
    .map(({ name }) => name);
}

/** The other names of an inherited entity's kind, on its planet and in all of the planet's regions. */
export async function readRelatedNames(
  fileSystem: FileSystem,
  { project }: ProjectRecord,
  entity: EntityRef,
): Promise<string[]> {
  const planetId = project.mode === 'planet' ? project.id : project.parentPlanetId;
  if (!planetId || !isPlanetId(entity.id)) return [];
  const regionRecords = await readRegionRecords(fileSystem, planetId);
  let names: string[] = [];
  for (const projectId of [planetId, ...regionRecords.map((record) => record.project.id)]) {
    const stored = await findDocuments(fileSystem, projectId);
    if (stored) names = names.concat(listSiblingNames(stored.documents, entity));
  }
  return names;
}
