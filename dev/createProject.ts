import { GENERATOR_VERSION } from '@generation/version';
import { getGridSize } from '@model/limits';
import type { GenParams, MapMode, MapProject } from '@model/project';
import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** The record of a finished map, for tools and tests that generate one without the interface. */
export function createProject(id: string, mode: MapMode, params: GenParams): MapProject {
  const { width, height } = getGridSize(mode, params.size);
  return {
    id,
    name: id,
    mode,
    params,
    gridWidth: width,
    gridHeight: height,
    seaLevel: 0,
    nameLanguage: 'en',
    status: 'ready',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    thumbnailPath: '',
    generatorVersion: GENERATOR_VERSION,
    viewSettings: DEFAULT_VIEW_SETTINGS,
  };
}
