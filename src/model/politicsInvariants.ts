import KDBush from 'kdbush';

import { getCellIndex, type Point } from './geometry';
import {
  MAX_VILLAGE_POPULATION,
  MIN_CITY_POPULATION,
  MIN_SEA_LEVEL,
  MIN_VILLAGE_POPULATION,
  MIN_VILLAGE_SPACING_CELLS,
} from './limits';
import { getById } from './memoize';
import { getCountyOwnerIds, getUnitCountyIds, getUnits } from './ownership';
import { HEX_COLOR_PATTERN, UNIT_LEVELS, type Settlement } from './politics';
import { describeViolations } from './violations';
import { isDryLand } from './water';
import type { WorldMap } from './worldMap';

/** Makes a distance of exactly `MIN_VILLAGE_SPACING_CELLS` pass. */
const SPACING_TOLERANCE_CELLS = 1e-6;

function findUnitViolations({ politics }: WorldMap): string[] {
  const countryIds = getCountyOwnerIds(politics, 'country');
  return [
    ...UNIT_LEVELS.flatMap((level) =>
      describeViolations(level, getUnits(politics, level), {
        'is empty': ({ id }) => getUnitCountyIds(politics, level, id).length === 0,
        'has its seat outside it': ({ id, seatCountyId }) =>
          getCountyOwnerIds(politics, level)[seatCountyId] !== id,
      }),
    ),
    ...describeViolations('country', politics.countries, {
      'has its capital outside it': ({ id, capitalSettlementId }) =>
        countryIds[getById(politics.settlements, capitalSettlementId).countyId] !== id,
      'has an invalid color': ({ color }) => !HEX_COLOR_PATTERN.test(color),
    }),
  ];
}

/**
 * Whether `point` was under water when `settlements` were placed. The user can build at any sea
 * level, so for their settlements and the roads to them it must be dry at the lowest.
 */
function isPlacedInWater(map: WorldMap, [x, y]: Point, settlements: Settlement[]): boolean {
  const isUserEdited = settlements.some((settlement) => settlement.isUserEdited);
  const seaLevel = isUserEdited ? MIN_SEA_LEVEL : map.politics.placementSeaLevel;
  return !isDryLand(map.terrain.layers, seaLevel, getCellIndex(map.grid, x, y));
}

function findSettlementViolations(map: WorldMap): string[] {
  const { settlements } = map.politics;
  const positionIndex = new KDBush(settlements.length);
  settlements.forEach(({ x, y }) => positionIndex.add(x, y));
  positionIndex.finish();
  const fillVillages = settlements.filter(
    ({ isFillVillage, isUserEdited }) => isFillVillage && !isUserEdited,
  );
  return [
    ...describeViolations('settlement', settlements, {
      'is not on dry land': (settlement) =>
        isPlacedInWater(map, [settlement.x, settlement.y], [settlement]),
      'is outside its county': ({ x, y, countyId }) =>
        map.terrain.layers.countyId[getCellIndex(map.grid, x, y)] !== countyId,
      'is too small for a city': ({ kind, population }) =>
        kind === 'city' && population < MIN_CITY_POPULATION,
    }),
    ...describeViolations('village', fillVillages, {
      'has a population outside the limits': ({ population }) =>
        population < MIN_VILLAGE_POPULATION || population > MAX_VILLAGE_POPULATION,
      'is too near another settlement': ({ id, x, y }) =>
        positionIndex
          .within(x, y, MIN_VILLAGE_SPACING_CELLS - SPACING_TOLERANCE_CELLS)
          .some((index) => settlements[index].id !== id && !settlements[index].isUserEdited),
    }),
  ];
}

function findRoadViolations(map: WorldMap): string[] {
  return describeViolations('road', map.politics.roads, {
    'leaves dry land': ({ fromId, toId, points }) => {
      const ends = [fromId, toId].map((id) => getById(map.politics.settlements, id));
      return points.some((point) => isPlacedInWater(map, point, ends));
    },
  });
}

export function findPoliticsViolations(map: WorldMap): string[] {
  return [...findUnitViolations(map), ...findSettlementViolations(map), ...findRoadViolations(map)];
}
