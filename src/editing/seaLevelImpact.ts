import { getCellIndex } from '@model/geometry';
import { MIN_SEA_LEVEL } from '@model/limits';
import { memoizeByIdentity } from '@model/memoize';
import { getUnitCountyIds } from '@model/ownership';
import type { WorldMap } from '@model/worldMap';

import type { Refusal } from './refusal';
import { findSeaLevelRefusal, type SeaLevelChange } from './seaLevel';
import {
  accumulateDryAmounts,
  createLevelHistogram,
  getLevelBin,
  type SeaLevelProfile,
} from './seaLevelProfile';

/** What Apply would do, relative to the map's current sea level. */
export interface SeaLevelImpact {
  /** Land gained as a share of the current land; negative when the sea rises. */
  landShareChange: number;
  /** Settlements that go under water; negative when they come back. */
  floodedCountChange: number;
  refusal?: Refusal;
}

const countDrySettlementsByLevel = memoizeByIdentity(({ grid, terrain, politics }: WorldMap) => {
  const histogram = createLevelHistogram();
  politics.settlements.forEach(({ x, y }) => {
    histogram[getLevelBin(terrain.layers.elevation[getCellIndex(grid, x, y)])] += 1;
  });
  return accumulateDryAmounts(histogram);
});

/** Visits no cell, so it can run on each step of the slider. */
export function getSeaLevelImpact(
  map: WorldMap,
  { landAreasKm2, countyPeakElevations }: SeaLevelProfile,
  change: SeaLevelChange,
): SeaLevelImpact {
  const currentBin = map.seaLevel - MIN_SEA_LEVEL;
  const nextBin = change.seaLevel - MIN_SEA_LEVEL;
  const dryCounts = countDrySettlementsByLevel(map);
  const isCountryDry = (countryId: number): boolean =>
    getUnitCountyIds(map.politics, 'country', countryId).some(
      (countyId) => countyPeakElevations[countyId] > change.seaLevel,
    );
  return {
    landShareChange: landAreasKm2[nextBin] / landAreasKm2[currentBin] - 1,
    floodedCountChange: dryCounts[currentBin] - dryCounts[nextBin],
    refusal: findSeaLevelRefusal(map, change, { areaKm2: landAreasKm2[nextBin], isCountryDry }),
  };
}
