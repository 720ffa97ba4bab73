import { pick } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { SeaLevelProfile } from '@editing/seaLevelProfile';
import type { TerrainLayers } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';
import { getServices } from '@services/registry';
import { recordUnexpectedError } from '@store/crashReportStore';

/** No edit rewrites a layer, so a profile lasts for as long as its map stays loaded. */
const profileCache = new WeakMap<TerrainLayers, SeaLevelProfile>();

interface ProfileState {
  /** Undefined while the background runtime measures it, and after a failure. */
  profile?: SeaLevelProfile;
  error?: unknown;
}

export function useSeaLevelProfile({
  grid,
  terrain: { layers },
  politics,
}: WorldMap): ProfileState {
  const [state, setState] = useState<ProfileState>({ profile: profileCache.get(layers) });
  const countyCount = politics.counties.length;

  useEffect(() => {
    if (profileCache.has(layers)) return undefined;
    const controller = new AbortController();
    const input = { grid, countyCount, layers: pick(layers, ['elevation', 'biome', 'countyId']) };
    getServices()
      .jobRunner.run('measureSeaLevelProfile', input, { signal: controller.signal })
      .then(
        (profile) => {
          profileCache.set(layers, profile);
          setState({ profile });
        },
        (error: unknown) => {
          if (controller.signal.aborted) return;
          recordUnexpectedError(error);
          setState({ error });
        },
      );
    return () => controller.abort();
  }, [grid, layers, countyCount]);

  return state;
}
