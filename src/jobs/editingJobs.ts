import { replayOperations, type EditHistory } from '@editing/history';
import type { EditOperation } from '@editing/operations';
import { changeSeaLevel, type SeaLevelChange } from '@editing/seaLevel';
import { measureSeaLevelProfile } from '@editing/seaLevelProfile';
import { regeneratePolitics, setVillageDensity } from '@editing/settlements';
import { routeNewRoads } from '@generation/roads/updateRoads';
import type { JobContext } from '@model/jobContext';
import type { Politics, VillageDensity } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

/** Each job returns only the parts that it changed, so that no layer is copied back. */
export const EDITING_JOBS = {
  measureSeaLevelProfile,
  routeNewRoads,

  changeSeaLevel(
    { map, change }: { map: WorldMap; change: SeaLevelChange },
    context: JobContext,
  ): Pick<WorldMap, 'seaLevel' | 'topology' | 'politics'> {
    const { seaLevel, topology, politics } = changeSeaLevel(map, change, context);
    return { seaLevel, topology, politics };
  },

  regeneratePolitics(map: WorldMap, context: JobContext): Politics {
    return regeneratePolitics(map, context).politics;
  },

  setVillageDensity(
    { map, density }: { map: WorldMap; density: VillageDensity },
    context: JobContext,
  ): Politics {
    return setVillageDensity(map, density, context).politics;
  },

  replayOperations(
    { map, operations }: { map: WorldMap; operations: EditOperation[] },
    context: JobContext,
  ): { politics: Politics; entries: EditHistory['entries'] } {
    const history = replayOperations(map, operations, context);
    return { politics: history.map.politics, entries: history.entries };
  },
};
