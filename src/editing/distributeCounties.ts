import { maxBy, sumBy } from 'es-toolkit';

import { getCountyBorders, getCountyPosition, hasDryLand } from '@model/adjacency';
import { getCellAspect, type MapGrid, type Point } from '@model/geometry';
import { getCountyOwnerIds } from '@model/ownership';
import type { County, UnitLevel } from '@model/politics';
import type { Topology } from '@model/topology';
import type { WorldMap } from '@model/worldMap';

import { updatePolitics } from './updates';

/** Mutable copies, by county id, that follow the distribution as it proceeds. */
interface Distribution {
  counties: County[];
  ownerIds: Int32Array;
  recipientIds: Set<number>;
}

/** Puts the county in the commandery of `hostId`. */
function joinCounty({ counties, ownerIds }: Distribution, countyId: number, hostId: number): void {
  counties[countyId] = { id: countyId, commanderyId: counties[hostId].commanderyId };
  ownerIds[countyId] = ownerIds[hostId];
}

/** Of the recipient that shares the longest border with the county, its closest-bound county. */
function findBorderingHost(
  topology: Topology,
  { ownerIds, recipientIds }: Distribution,
  countyId: number,
): number | undefined {
  const getOwnerId = (border: { countyId: number }): number => ownerIds[border.countyId];
  const borders = getCountyBorders(topology)[countyId].filter((border) =>
    recipientIds.has(getOwnerId(border)),
  );
  const bordersByRecipient = borders.map((border) =>
    borders.filter((other) => getOwnerId(other) === getOwnerId(border)),
  );
  const longest = maxBy(bordersByRecipient, (shared) => sumBy(shared, ({ lengthKm }) => lengthKm));
  return maxBy(longest ?? [], ({ lengthKm }) => lengthKm)?.countyId;
}

/**
 * Assigns counties inward from the recipients. All counties of a round choose before any moves, so
 * the result does not depend on their order. Returns the counties that no land border reaches.
 */
function assignInRounds(
  topology: Topology,
  distribution: Distribution,
  countyIds: readonly number[],
): number[] {
  const countyBorders = getCountyBorders(topology);
  const pendingIds = new Set(countyIds);
  let frontierIds = countyIds;
  while (frontierIds.length > 0) {
    const hostIds = frontierIds.map((id) => findBorderingHost(topology, distribution, id));
    const neighborIds = new Set<number>();
    frontierIds.forEach((countyId, index) => {
      const hostId = hostIds[index];
      if (hostId === undefined) return;
      joinCounty(distribution, countyId, hostId);
      pendingIds.delete(countyId);
      countyBorders[countyId].forEach((border) => neighborIds.add(border.countyId));
    });
    frontierIds = Array.from(neighborIds).filter((id) => pendingIds.has(id));
  }
  return Array.from(pendingIds);
}

/** Compares distances in the plane that touches the map at `origin`: a great circle costs 50 times more. */
function findNearestIndex(grid: MapGrid, origin: Point, positions: Point[]): number {
  const [originX, originY] = origin;
  const cellAspect = getCellAspect(grid, originY);
  let nearestIndex = 0;
  let nearestSquaredDistance = Infinity;
  for (let index = positions.length - 1; index >= 0; index--) {
    const deltaX = (positions[index][0] - originX) * cellAspect;
    const deltaY = positions[index][1] - originY;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance > nearestSquaredDistance) continue;
    nearestIndex = index;
    nearestSquaredDistance = squaredDistance;
  }
  return nearestIndex;
}

function assignToNearest(map: WorldMap, distribution: Distribution, countyIds: number[]): void {
  const { counties, ownerIds, recipientIds } = distribution;
  const hosts = counties.filter(
    ({ id }) => recipientIds.has(ownerIds[id]) && hasDryLand(map.topology, id),
  );
  const hostPositions = hosts.map(({ id }) => getCountyPosition(map, id));
  countyIds.forEach((countyId) => {
    const hostIndex = findNearestIndex(map.grid, getCountyPosition(map, countyId), hostPositions);
    joinCounty(distribution, countyId, hosts[hostIndex].id);
  });
}

/**
 * Gives each county to one of the units `recipientIds`: the one that shares its longest border or,
 * across water or foreign land, the nearest. The recipients have dry land and own none of them.
 */
export function distributeCounties(
  map: WorldMap,
  level: UnitLevel,
  countyIds: readonly number[],
  recipientIds: readonly number[],
): WorldMap {
  const distribution = {
    counties: map.politics.counties.slice(),
    ownerIds: getCountyOwnerIds(map.politics, level).slice(),
    recipientIds: new Set(recipientIds),
  };
  const unreachedIds = assignInRounds(map.topology, distribution, countyIds);
  if (unreachedIds.length > 0) assignToNearest(map, distribution, unreachedIds);
  return updatePolitics(map, { counties: distribution.counties });
}
