import { useFocusEffect } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import type { RegionRect } from '@model/geometry';
import type { MapProject } from '@model/project';
import { refreshLibrary, useLibraryStore } from '@store/libraryStore';

export type RegionProject = MapProject & { regionRect: RegionRect };

/** The planet's finished regions, oldest first. They are listed again whenever the screen shows. */
export function usePlanetRegions(planetId: string): RegionProject[] {
  const projects = useLibraryStore((state) => state.projects);
  useFocusEffect(
    useCallback(() => {
      void refreshLibrary();
    }, []),
  );
  return useMemo(() => {
    const isRegion = (project: MapProject): project is RegionProject =>
      project.parentPlanetId === planetId &&
      project.status === 'ready' &&
      project.regionRect !== undefined;
    return sortBy(projects.filter(isRegion), ['createdAt']);
  }, [projects, planetId]);
}
