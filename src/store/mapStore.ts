import { debounce, last } from 'es-toolkit';
import { create } from 'zustand';

import { trimForRendering, type RenderData } from '@cartography/renderData';
import { createAppError } from '@model/errors';
import { applyNames, findDifferingNames } from '@model/inheritedNames';
import type { ChangeKind, MapProject } from '@model/project';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { getServices } from '@services/registry';
import { createSerialQueue } from '@storage/serialQueue';

import { recordUnexpectedError } from './crashReportStore';
import { refreshLibrary } from './libraryStore';
import { createThumbnail } from './thumbnails';

/** A thumbnail is redrawn once the user pauses, not after each of several quick changes. */
const THUMBNAIL_DELAY_MS = 3000;

export interface OpenMap {
  project: MapProject;
  map: WorldMap;
  renderData: RenderData;
}

/** The maps that screens show, topmost last: a planet stays open under one of its regions. */
export const useMapStore = create<{ openMaps: OpenMap[] }>(() => ({ openMaps: [] }));

function findOpenMap(projectId: string | undefined): OpenMap | undefined {
  return useMapStore.getState().openMaps.find(({ project }) => project.id === projectId);
}

function updateOpenMap(projectId: string, changes: Partial<OpenMap>): void {
  useMapStore.setState(({ openMaps }) => ({
    openMaps: openMaps.map((openMap) =>
      openMap.project.id === projectId ? { ...openMap, ...changes } : openMap,
    ),
  }));
}

/** Reads a map, rebuilding its render data if the stored copy is absent or outdated. */
export async function loadMap(projectId: string): Promise<OpenMap> {
  const { projectStore, jobRunner } = getServices();
  const { project, map, renderData: storedRenderData } = await projectStore.get(projectId);
  if (storedRenderData) return { project, map, renderData: storedRenderData };

  const renderData = await jobRunner.run('prepareRenderData', trimForRendering(map));
  // The map still opens on a full disk.
  await projectStore.update(projectId, {}, { renderData }).catch(recordUnexpectedError);
  return { project, map, renderData };
}

async function refreshThumbnail(projectId: string): Promise<void> {
  // The Undo of a toast can change a map that has been closed.
  const { project, map, renderData } = findOpenMap(projectId) ?? (await loadMap(projectId));
  const thumbnailPng = await createThumbnail(map, renderData, project.viewSettings);
  await getServices().projectStore.update(projectId, {}, { thumbnailPng });
  await refreshLibrary();
}

const scheduleThumbnail = debounce((projectId: string) => {
  refreshThumbnail(projectId).catch(recordUnexpectedError);
}, THUMBNAIL_DELAY_MS);

export function addOpenMap(openMap: OpenMap): void {
  useMapStore.setState(({ openMaps }) => ({ openMaps: [...openMaps, openMap] }));
}

/** `renderData` identifies the entry that `addOpenMap` added, as no change replaces it. */
export function removeOpenMap({ renderData }: OpenMap): void {
  scheduleThumbnail.flush();
  useMapStore.setState(({ openMaps }) => ({
    openMaps: openMaps.filter((openMap) => openMap.renderData !== renderData),
  }));
}

/** A planet and its regions share names, and a save would write an outdated one back. */
function publishSharedNames(source: MapProject, sourceMap: WorldMap): void {
  for (const { project, map } of useMapStore.getState().openMaps) {
    const isPlanet = project.id === source.parentPlanetId;
    if (!isPlanet && project.parentPlanetId !== source.id) continue;
    const names = findDifferingNames(sourceMap, map);
    if (names.length === 0) continue;
    // The project store drops a planet's previous revision when one of its regions renames it.
    const undoableChange = isPlanet ? undefined : project.undoableChange;
    updateOpenMap(project.id, {
      project: { ...project, undoableChange },
      map: applyNames(map, names),
    });
  }
}

function publishSavedMap(project: MapProject, map: WorldMap): void {
  // View settings that changed during the save are newer than the record.
  const { viewSettings } = findOpenMap(project.id)?.project ?? project;
  updateOpenMap(project.id, { project: { ...project, viewSettings }, map });
  publishSharedNames(project, map);
  scheduleThumbnail(project.id);
}

const enqueueChange = createSerialQueue();

/** The map to base a change on: the open map, once every change or undo in progress is saved. */
export function getLatestMap(projectId: string): Promise<WorldMap> {
  return enqueueChange(async () => {
    const openMap = findOpenMap(projectId);
    if (!openMap) throw createAppError('cancelled', `Map ${projectId} has been closed`);
    return openMap.map;
  });
}

async function saveChange(projectId: string, map: WorldMap, change: ChangeKind): Promise<void> {
  const updatedAt = new Date().toISOString();
  publishSavedMap(
    await getServices().projectStore.update(projectId, { updatedAt }, { map, change }),
    map,
  );
}

/** Saves `map` as an undoable change, then shows it. If the save fails, nothing changes. */
export function commitChange(projectId: string, map: WorldMap, change: ChangeKind): Promise<void> {
  return enqueueChange(() => saveChange(projectId, map, change));
}

export function undoLastChange(projectId: string): Promise<void> {
  return enqueueChange(async () => {
    const { project, map } = await getServices().projectStore.undoLastChange(projectId);
    publishSavedMap(project, map);
  });
}

/** Shows the change at once, then saves it. */
export async function updateViewSettings(
  projectId: string,
  changes: Partial<ViewSettings>,
): Promise<void> {
  const project = findOpenMap(projectId)?.project;
  if (!project) return;
  const viewSettings = { ...project.viewSettings, ...changes };
  updateOpenMap(projectId, { project: { ...project, viewSettings } });
  await getServices().projectStore.update(projectId, { viewSettings });
  scheduleThumbnail(projectId);
}

/** Renames a map in the Library and, if it is open, in its viewer. */
export async function renameProject(projectId: string, name: string): Promise<void> {
  const changes = { name, updatedAt: new Date().toISOString() };
  await getServices().projectStore.update(projectId, changes);
  const project = findOpenMap(projectId)?.project;
  if (project) updateOpenMap(projectId, { project: { ...project, ...changes } });
  await refreshLibrary();
}

/** The topmost open map, for components that mount only while their screen's map is open. */
export function useOpenMap(): OpenMap {
  const openMap = useMapStore(({ openMaps }) => last(openMaps));
  if (!openMap) throw new Error('useOpenMap was called while no map is open');
  return openMap;
}
