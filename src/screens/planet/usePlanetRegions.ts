import { useFocusEffect } from '@react-navigation/native';
import { isEqual, sortBy } from 'es-toolkit';
import { useCallback, useState } from 'react';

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
  const isRegion = (project: MapProject): project is RegionProject =>
    project.parentPlanetId === planetId &&
    project.status === 'ready' &&
    project.regionRect !== undefined;
  const listedRegions = sortBy(projects.filter(isRegion), ['createdAt']);
  // A new array redraws every label, so an equal listing keeps the previous one.
  const [regions, setRegions] = useState(listedRegions);
  if (!isEqual(regions, listedRegions)) setRegions(listedRegions);
  return regions;
}
