import { getCellCenter, type Point } from './geometry';
import { memoizeByIdentity } from './memoize';
import { getCountyOwnerIds, getUnitCountyIds } from './ownership';
import type { UnitLevel } from './politics';
import type { Topology } from './topology';
import type { WorldMap } from './worldMap';

export type PoliticalMap = Pick<WorldMap, 'topology' | 'politics'>;

interface CountyBorder {
  /** The county on the other side. */
  countyId: number;
  lengthKm: number;
}

/** By county id, one entry for each county that it borders on land. */
export const getCountyBorders = memoizeByIdentity((topology: Topology): CountyBorder[][] => {
  const borders = Array.from(topology.countyAreasKm2, (): CountyBorder[] => []);
  const addBorder = (fromId: number, countyId: number, lengthKm: number): void => {
    const border = borders[fromId].find((candidate) => candidate.countyId === countyId);
    if (border) border.lengthKm += lengthKm;
    else borders[fromId].push({ countyId, lengthKm });
  };
  topology.arcRightCountyIds.forEach((rightId, arcIndex) => {
    if (rightId < 0) return;
    const leftId = topology.arcLeftCountyIds[arcIndex];
    addBorder(leftId, rightId, topology.arcLengthsKm[arcIndex]);
    addBorder(rightId, leftId, topology.arcLengthsKm[arcIndex]);
  });
  return borders;
});

/** The length in km of the land border with each neighbouring unit, by that unit's id. */
export function getUnitBorders(
  { topology, politics }: PoliticalMap,
  level: UnitLevel,
  unitId: number,
): Map<number, number> {
  const ownerIds = getCountyOwnerIds(politics, level);
  const countyBorders = getCountyBorders(topology);
  const lengthsKm = new Map<number, number>();
  getUnitCountyIds(politics, level, unitId).forEach((memberId) => {
    countyBorders[memberId].forEach(({ countyId, lengthKm }) => {
      const ownerId = ownerIds[countyId];
      if (ownerId !== unitId) lengthsKm.set(ownerId, (lengthsKm.get(ownerId) ?? 0) + lengthKm);
    });
  });
  return lengthsKm;
}

export function hasDryLand(topology: Topology, countyId: number): boolean {
  return topology.countyCenterCellIndices[countyId] >= 0;
}

/** Groups `countyIds` into connected components. Links to other counties are ignored. */
export function groupConnectedCounties(
  countyIds: readonly number[],
  getLinks: (countyId: number) => readonly { countyId: number }[],
): number[][] {
  const unvisitedIds = new Set(countyIds);
  const groups: number[][] = [];
  countyIds.forEach((firstId) => {
    if (!unvisitedIds.delete(firstId)) return;
    const group = [firstId];
    for (let index = 0; index < group.length; index++) {
      getLinks(group[index]).forEach(({ countyId }) => {
        if (unvisitedIds.delete(countyId)) group.push(countyId);
      });
    }
    groups.push(group);
  });
  return groups;
}

/** The unit's counties that have dry land, grouped into parts that are connected by land. */
export function getUnitParts(
  { topology, politics }: PoliticalMap,
  level: UnitLevel,
  unitId: number,
): number[][] {
  const countyBorders = getCountyBorders(topology);
  const countyIds = getUnitCountyIds(politics, level, unitId);
  return groupConnectedCounties(countyIds, (countyId) => countyBorders[countyId])
    .map((part) => part.filter((countyId) => hasDryLand(topology, countyId)))
    .filter((part) => part.length > 0);
}

/** A cell of the county: near the centre of its dry land, if it has any. */
export function getCountyCellIndex(topology: Topology, countyId: number): number {
  const signedIndex = topology.countyCenterCellIndices[countyId];
  return signedIndex < 0 ? ~signedIndex : signedIndex;
}

type TracedMap = Pick<WorldMap, 'grid' | 'topology'>;

/** A point inside the county: near the centre of its dry land, if it has any. */
export function getCountyPosition({ grid, topology }: TracedMap, countyId: number): Point {
  return getCellCenter(grid, getCountyCellIndex(topology, countyId));
}

/** A point on dry land near the county's centre; undefined when the county is under water. */
export function getCountyCenter(map: TracedMap, countyId: number): Point | undefined {
  return hasDryLand(map.topology, countyId) ? getCountyPosition(map, countyId) : undefined;
}
