import { groupBy, minBy } from 'es-toolkit';

import { createDistanceMetric } from '@generation/settlement/positions';
import { findNeighborPairs, type NeighborPair } from '@generation/settlement/triangulate';
import { getCapitalIds } from '@model/ownership';
import type { Road, Settlement } from '@model/politics';
import { rankByScore } from '@model/ranking';
import { isSubmerged } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { createRoadBuilder, type RoadBuilder } from './roadBuilder';
import { searchByLand } from './searchByLand';

/**
 * Two neighbours get no direct road if the way through a third is at most this much longer. Ore
 * pays for more direct roads.
 */
const ACCEPTED_DETOURS = { major: 1.7, minor: 1.6, ore: 1.35 };
/** Where a straight line is checked for sea, as shares of its length. */
const SEA_SAMPLE_SHARES = [0.2, 0.35, 0.5, 0.65, 0.8];
const MAX_SEA_SAMPLE_COUNT = 3;

function isAcrossSea(map: WorldMap, { from, to }: NeighborPair<Settlement>): boolean {
  const seaSamples = SEA_SAMPLE_SHARES.filter((share) =>
    isSubmerged(map, from.x + share * (to.x - from.x), from.y + share * (to.y - from.y)),
  );
  return seaSamples.length > MAX_SEA_SAMPLE_COUNT;
}

/** The neighbours among `settlements` that need a direct road, the busiest pair first. */
function selectPairs(
  map: WorldMap,
  settlements: Settlement[],
  rank: Road['rank'],
): NeighborPair<Settlement>[] {
  const getDistance = createDistanceMetric(map.grid);
  const hasAlternative = ({ from, to, opposites }: NeighborPair<Settlement>): boolean => {
    const distance = getDistance(from, to);
    const carriesOre = from.depositIds.length + to.depositIds.length > 0;
    const acceptedLength = distance * ACCEPTED_DETOURS[carriesOre ? 'ore' : rank];
    return opposites.some((via) => {
      const firstLeg = getDistance(from, via);
      const secondLeg = getDistance(via, to);
      return firstLeg < distance && secondLeg < distance && firstLeg + secondLeg < acceptedLength;
    });
  };
  return rankByScore(
    findNeighborPairs(settlements).filter(
      (pair) => !hasAlternative(pair) && !isAcrossSea(map, pair),
    ),
    ({ from, to }) => Math.sqrt(from.population * to.population) / getDistance(from, to),
  );
}

/** Joins networks that share a landmass. The smallest goes first, so the largest is never searched. */
function joinNetworks(
  map: WorldMap,
  builder: RoadBuilder,
  towns: Settlement[],
  throwIfCancelled: () => void,
): void {
  let networks = Object.values(groupBy(towns, builder.getNetworkId));
  while (networks.length > 1) {
    throwIfCancelled();
    const smallest = minBy(networks, (network) => network.length) ?? [];
    const others = networks.filter((network) => network !== smallest);
    const search = { sources: smallest, targets: others.flat(), maxStepCount: Infinity };
    const nearest = searchByLand(map, search)?.target;
    const isJoined = nearest !== undefined && builder.joinNearest(nearest, smallest, Infinity);
    networks = others.map((network) =>
      isJoined && network.includes(nearest) ? network.concat(smallest) : network,
    );
  }
}

/** Major roads between neighbouring cities, then minor roads that connect every town of a landmass. */
export function planRoads(map: WorldMap, throwIfCancelled: () => void): Road[] {
  const { settlements } = map.politics;
  const capitalIds = getCapitalIds(map.politics);
  const towns = settlements.filter(
    ({ id, kind, isUserEdited }) => kind !== 'village' || isUserEdited || capitalIds.has(id),
  );
  const builder = createRoadBuilder(map, towns, []);
  const addRoads = (ends: Settlement[], rank: Road['rank']): void =>
    selectPairs(map, ends, rank).forEach(({ from, to }) => {
      throwIfCancelled();
      builder.addRoad(from, to, rank);
    });
  addRoads(
    towns.filter((settlement) => settlement.kind === 'city'),
    'major',
  );
  addRoads(towns, 'minor');
  joinNetworks(map, builder, towns, throwIfCancelled);
  return builder.roads;
}
