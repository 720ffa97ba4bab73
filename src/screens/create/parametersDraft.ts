import { omit, pick } from 'es-toolkit';

import { createAppError } from '@model/errors';
import { DEFAULT_PARAMS, type InputMask, type MapProject } from '@model/project';
import type { ParametersParams } from '@navigation/types';
import { getServices } from '@services/registry';
import type { MapRecipe } from '@store/generationStore';
import { useMaskDraftStore } from '@store/maskDraftStore';
import { useSettingsStore } from '@store/settingsStore';
import { createRandomSeed } from '@utils/seed';

/** What the Parameters form starts from. */
export interface ParametersDraft {
  recipe: MapRecipe;
  mask?: InputMask;
  /** A region's planet. Absent if it was deleted. */
  planet?: MapProject;
  /** The map that Regenerate started from. */
  original?: MapProject;
}

function createNewDraft(mode: 'random' | 'planet' | 'outline' | 'fromMap'): ParametersDraft {
  const hasMask = mode === 'outline' || mode === 'fromMap';
  const maskDraft = hasMask ? useMaskDraftStore.getState().draft : undefined;
  const params = {
    ...DEFAULT_PARAMS,
    seed: createRandomSeed(),
    size: mode === 'random' ? DEFAULT_PARAMS.size : undefined,
    legend: maskDraft?.legend,
  };
  const nameLanguage = useSettingsStore.getState().defaultNameLanguage;
  return { recipe: { mode, params, nameLanguage }, mask: maskDraft?.mask };
}

function getProject(projects: MapProject[], id: string): MapProject {
  const project = projects.find((candidate) => candidate.id === id);
  if (!project) throw createAppError('damagedMap', `Project ${id} is not in the listing`);
  return project;
}

async function loadRegenerationDraft(projectId: string): Promise<ParametersDraft> {
  const { projectStore } = getServices();
  const { projects } = await projectStore.list();
  const original = getProject(projects, projectId);
  const params = { ...omit(original.params, ['inputMaskPath']), seed: createRandomSeed() };
  return {
    recipe: { ...pick(original, ['mode', 'nameLanguage', 'parentPlanetId', 'regionRect']), params },
    mask: original.params.inputMaskPath ? await projectStore.getMask(projectId) : undefined,
    planet: projects.find(({ id }) => id === original.parentPlanetId),
    original,
  };
}

export async function loadParametersDraft(routeParams: ParametersParams): Promise<ParametersDraft> {
  if ('regenerateProjectId' in routeParams)
    return loadRegenerationDraft(routeParams.regenerateProjectId);
  if (routeParams.mode !== 'planetRegion') return createNewDraft(routeParams.mode);
  const { mode, planetId, regionRect } = routeParams;
  const { projects } = await getServices().projectStore.list();
  const planet = getProject(projects, planetId);
  const { params, nameLanguage } = planet;
  return { recipe: { mode, params, nameLanguage, parentPlanetId: planetId, regionRect }, planet };
}
