import { useEffect, useState } from 'react';

import { recordUnexpectedError } from '@store/crashReportStore';
import { addOpenMap, loadMap, removeOpenMap, useMapStore, type OpenMap } from '@store/mapStore';

interface ProjectMapState {
  /** Undefined while the map loads, and after a failure. */
  openMap?: OpenMap;
  error?: unknown;
  retry: () => void;
}

/** Keeps the project's map open for as long as the calling screen is mounted. */
export function useProjectMap(projectId: string): ProjectMapState {
  const openMap = useMapStore(({ openMaps }) =>
    openMaps.find(({ project }) => project.id === projectId),
  );
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (error) return undefined;
    let loadedMap: OpenMap | undefined;
    let isMounted = true;
    loadMap(projectId).then(
      (result) => {
        loadedMap = result;
        if (isMounted) addOpenMap(result);
      },
      (loadError: unknown) => {
        recordUnexpectedError(loadError);
        setError(loadError);
      },
    );
    return () => {
      isMounted = false;
      if (loadedMap) removeOpenMap(loadedMap);
    };
  }, [projectId, error]);

  return { openMap, error, retry: () => setError(undefined) };
}
