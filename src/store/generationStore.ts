import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { RenderData } from '@cartography/renderData';
import { createPlanetExcerpt } from '@generation/planet/region/createExcerpt';
import { GENERATOR_VERSION } from '@generation/version';
import { i18n } from '@i18n/i18n';
import { getErrorCode, throwIfAborted } from '@model/errors';
import type { GenerationProgress, GenerationStage, RgbaImage } from '@model/generationRequest';
import { getGridSize } from '@model/limits';
import type { FailureReason, InputMask, MapProject, MapSize } from '@model/project';
import { getInitialViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { getServices } from '@services/registry';
import type { GeneratorParams } from '@services/types';

import { recordCrash, recordUnexpectedError } from './crashReportStore';
import { createThumbnail } from './thumbnails';

/** What the user chose for a new map. */
export type MapRecipe = Pick<
  MapProject,
  'mode' | 'params' | 'nameLanguage' | 'parentPlanetId' | 'regionRect'
>;

interface GenerationInput {
  project: MapProject;
  /** Absent when the mode has none, or the project store already holds it. */
  mask?: InputMask;
  /** Cancelling deletes a new project, but keeps one that was retried from the Library. */
  isNewProject: boolean;
}

export interface Generation extends GenerationInput {
  status: 'running' | 'saving' | 'done' | 'failed' | 'cancelled';
  stage: GenerationStage;
  fraction: number;
  frames: RgbaImage[];
  abortController: AbortController;
}

/** The generation that the Progress screen shows. There is one at a time. */
export const useGenerationStore = create<{ generation?: Generation }>(() => ({}));

export function isGenerationActive(generation: Generation | undefined): boolean {
  return generation?.status === 'running' || generation?.status === 'saving';
}

function getGridFields({ mode, params }: MapRecipe): Pick<MapProject, 'gridWidth' | 'gridHeight'> {
  const { width, height } = getGridSize(mode, params.size);
  return { gridWidth: width, gridHeight: height };
}

/** Generates and saves a new map. The outcome is in the store: the promise never rejects. */
export function startGeneration(recipe: MapRecipe, mask?: InputMask): Promise<void> {
  const now = new Date().toISOString();
  const project: MapProject = {
    ...recipe,
    ...getGridFields(recipe),
    id: randomUUID(),
    name: i18n.t('library.untitled'),
    seaLevel: 0,
    status: 'generating',
    createdAt: now,
    updatedAt: now,
    thumbnailPath: '',
    generatorVersion: GENERATOR_VERSION,
    viewSettings: getInitialViewSettings(recipe.mode),
  };
  return runGeneration({ project, mask, isNewProject: true });
}

/** Generates a failed or interrupted project again, at another `size` if one is given. */
export function retryGeneration(
  { project, mask, isNewProject }: GenerationInput,
  size: MapSize | undefined = project.params.size,
): Promise<void> {
  const recipe = { ...project, params: { ...project.params, size } };
  const retriedProject: MapProject = {
    ...recipe,
    ...getGridFields(recipe),
    generatorVersion: GENERATOR_VERSION,
  };
  return runGeneration({ project: retriedProject, mask, isNewProject });
}

export function cancelGeneration(): void {
  const { generation } = useGenerationStore.getState();
  if (!generation || !isGenerationActive(generation)) return;
  generation.abortController.abort();
  useGenerationStore.setState({ generation: { ...generation, status: 'cancelled' } });
}

/** A cancelled run may still report, and must not overwrite the state of the run after it. */
function updateGeneration(signal: AbortSignal, changes: Partial<Generation>): void {
  const { generation } = useGenerationStore.getState();
  if (!generation || signal.aborted) return;
  useGenerationStore.setState({ generation: { ...generation, ...changes } });
}

async function runGeneration(input: GenerationInput): Promise<void> {
  if (isGenerationActive(useGenerationStore.getState().generation)) return;
  const abortController = new AbortController();
  const { signal } = abortController;
  useGenerationStore.setState({
    generation: {
      ...input,
      status: 'running',
      stage: 'plates',
      fraction: 0,
      frames: [],
      abortController,
    },
  });
  try {
    const project = await generateAndSave(input, signal);
    throwIfAborted(signal);
    updateGeneration(signal, { status: 'done', project });
  } catch (error) {
    if (signal.aborted) {
      await discardRun(input).catch(recordUnexpectedError);
      return;
    }
    updateGeneration(signal, {
      status: 'failed',
      project: await recordFailure(input.project, error),
    });
  }
}

async function discardRun({ project, isNewProject }: GenerationInput): Promise<void> {
  const { projectStore } = getServices();
  if (isNewProject) await projectStore.delete(project.id);
  else await projectStore.save(project);
}

async function loadGeneratorParams(project: MapProject): Promise<GeneratorParams> {
  const { params, nameLanguage, parentPlanetId, regionRect } = project;
  if (!parentPlanetId || !regionRect) return { ...params, nameLanguage };
  const { map: planet } = await getServices().projectStore.get(parentPlanetId);
  return { ...params, nameLanguage, excerpt: createPlanetExcerpt(planet, regionRect) };
}

async function loadMask({ project, mask }: GenerationInput): Promise<InputMask | undefined> {
  if (mask || !project.params.inputMaskPath) return mask;
  return getServices().projectStore.getMask(project.id);
}

async function generateAndSave(input: GenerationInput, signal: AbortSignal): Promise<MapProject> {
  const { projectStore, generator } = getServices();
  const { project } = input;

  function showProgress({ stage, fraction, frame }: GenerationProgress): void {
    const frames = useGenerationStore.getState().generation?.frames ?? [];
    updateGeneration(signal, { stage, fraction, frames: frame ? [...frames, frame] : frames });
  }

  // Stored first, so that the next launch can offer Retry if the system kills the app.
  await projectStore.save(
    { ...project, status: 'generating', failureReason: undefined },
    { mask: input.mask },
  );
  const params = await loadGeneratorParams(project);
  const mask = await loadMask(input);
  const { name, map, renderData } = await generator.run(
    project.mode,
    params,
    mask,
    showProgress,
    signal,
  );

  throwIfAborted(signal);
  updateGeneration(signal, { status: 'saving', fraction: 1 });
  const changes = { name, status: 'ready', updatedAt: new Date().toISOString() } as const;
  // The thumbnail comes second: it waits for the foreground, and the system may kill the app first.
  const savedProject = await projectStore.update(project.id, changes, { map, renderData });
  return addThumbnail(savedProject, map, renderData);
}

/** Never rejects, because a map without a thumbnail is still worth keeping. */
async function addThumbnail(
  project: MapProject,
  map: WorldMap,
  renderData: RenderData,
): Promise<MapProject> {
  try {
    const thumbnailPng = await createThumbnail(map, renderData, project.viewSettings);
    return await getServices().projectStore.update(project.id, {}, { thumbnailPng });
  } catch (error) {
    recordUnexpectedError(error);
    return project;
  }
}

function getFailureReason(error: unknown): FailureReason {
  const code = getErrorCode(error);
  return code === 'outOfMemory' || code === 'storageFull' ? code : 'unknown';
}

async function recordFailure(project: MapProject, error: unknown): Promise<MapProject> {
  const changes = { status: 'failed', failureReason: getFailureReason(error) } as const;
  if (changes.failureReason !== 'storageFull') await recordCrash('generator', error, { project });
  // On a full disk this write fails too, and the Library lists the map as interrupted.
  await getServices().projectStore.update(project.id, changes).catch(noop);
  return { ...project, ...changes };
}
