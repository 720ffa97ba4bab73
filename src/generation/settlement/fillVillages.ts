import { createMapNameGenerator } from '@generation/names/nameGenerator';
import { createRandom } from '@generation/random';
import { getCellIndex } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { MIN_VILLAGE_SPACING_CELLS } from '@model/limits';
import { getCapitalIds } from '@model/ownership';
import {
  VILLAGE_DENSITIES,
  type Politics,
  type Settlement,
  type VillageDensity,
} from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { createExclusionMask } from './exclusionMask';
import type { Position } from './types';
import { claimPlots, createVillageFactory, findVillagePlots } from './villages';

const DENSITY_VALUES: Record<VillageDensity, number> = { low: 0.3, medium: 0.8, high: 2 };
const FILL_PITCH_CELLS = 7;
/** More than the least spacing, because the user's settlements need not lie at cell centres. */
const FILL_SPACING_CELLS = MIN_VILLAGE_SPACING_CELLS + 1;

/** Each density adds to the plots of the one below, so the result is the same by any route. */
function selectPlots(map: WorldMap, fixed: Settlement[], density: VillageDensity): Position[] {
  const search = {
    pitchCells: FILL_PITCH_CELLS,
    maxDensity: DENSITY_VALUES[density],
    markets: fixed.filter((settlement) => settlement.kind !== 'village'),
  };
  const geography = { ...map, seaLevel: map.politics.placementSeaLevel };
  const plots = findVillagePlots(geography, search, createRandom(map.seed, 'fill villages'));
  const mask = createExclusionMask(map.grid);
  fixed.forEach((settlement) => mask.excludeAround(settlement, FILL_SPACING_CELLS));
  return VILLAGE_DENSITIES.flatMap((tier) => {
    const tierPlots = plots.filter((plot) => plot.minDensity <= DENSITY_VALUES[tier]);
    return claimPlots(tierPlots, mask, FILL_SPACING_CELLS);
  });
}

/**
 * Brings the villages to `density`. Repeating a density changes nothing, a higher one removes
 * nothing, and a lower one removes only fill villages that the user has not touched.
 */
export function fillVillages(
  map: WorldMap,
  density: VillageDensity,
  { throwIfCancelled }: Pick<JobContext, 'throwIfCancelled'>,
): Politics {
  const { politics, grid, seaLevel, terrain } = map;
  if (politics.villageDensity === density) return politics;
  const referencedIds = new Set([
    ...getCapitalIds(politics),
    ...politics.roads.flatMap((road) => [road.fromId, road.toId]),
  ]);
  const isFixed = ({ id, isFillVillage, isUserEdited }: Settlement): boolean =>
    !isFillVillage || isUserEdited === true || referencedIds.has(id);
  const getCell = ({ x, y }: Position): number => getCellIndex(grid, x, y);

  const plots = selectPlots(map, politics.settlements.filter(isFixed), density);
  throwIfCancelled();
  if (DENSITY_VALUES[density] < DENSITY_VALUES[politics.villageDensity ?? density]) {
    const plotCells = new Set(plots.map(getCell));
    const settlements = politics.settlements.filter(
      (settlement) => isFixed(settlement) || plotCells.has(getCell(settlement)),
    );
    return { ...politics, villageDensity: density, settlements };
  }

  const mask = createExclusionMask(grid);
  politics.settlements.forEach((settlement) => mask.excludeAround(settlement, FILL_SPACING_CELLS));
  const createVillage = createVillageFactory(map, createMapNameGenerator(map, 'fill villages'));
  const villages = plots
    .filter((plot) => !mask.isExcluded(plot) && terrain.layers.elevation[getCell(plot)] > seaLevel)
    .map((plot) => ({ ...createVillage(plot), isFillVillage: true }));
  return {
    ...politics,
    villageDensity: density,
    settlements: politics.settlements.concat(villages),
  };
}
