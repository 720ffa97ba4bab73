import type { NameGenerator } from '@generation/names/nameGenerator';
import { namePolitics } from '@generation/names/namePolitics';
import type { Random } from '@generation/random';
import type { WorldMap } from '@model/worldMap';

import { createExclusionMask } from './exclusionMask';
import { getSettlementScale } from './scale';
import { claimPlots, createVillageFactory, findVillagePlots } from './villages';

/** The villages that a map has before the user fills in more. */
const FIRST_VILLAGES = { pitchCells: 18, maxDensity: 2.5 };
const FIRST_VILLAGE_SPACING_CELLS = 9;

/** Names the drafted politics of `draftMap` and adds the first villages. */
export function completePolitics(
  draftMap: WorldMap,
  names: NameGenerator,
  random: Random,
): WorldMap {
  const map = { ...draftMap, politics: namePolitics(draftMap, names) };
  if (!getSettlementScale(map.grid).hasVillages) return map;
  const { settlements } = map.politics;
  const markets = settlements.filter((settlement) => settlement.kind !== 'village');
  const mask = createExclusionMask(map.grid);
  settlements.forEach((settlement) => mask.excludeAround(settlement, FIRST_VILLAGE_SPACING_CELLS));
  const plots = findVillagePlots(map, { ...FIRST_VILLAGES, markets }, random);
  const villages = claimPlots(plots, mask, FIRST_VILLAGE_SPACING_CELLS).map(
    createVillageFactory(map, names),
  );
  return { ...map, politics: { ...map.politics, settlements: settlements.concat(villages) } };
}
