import { memoize } from 'es-toolkit';

import { getSignedArea, isInsideRing } from '@grid/polyline';

import type { PoliticalMap } from './adjacency';
import type { Point } from './geometry';
import { memoizeByIdentity } from './memoize';
import { getUnitCountyIds } from './ownership';
import type { UnitLevel } from './politics';
import type { Topology } from './topology';

/** The exterior ring, then its holes. The last point of each ring repeats the first. */
export type Polygon = Point[][];

/** `signedArc` is an arc index or, as in TopoJSON, `~index` for the arc in reverse. */
export function getArcIndex(signedArc: number): number {
  return signedArc < 0 ? ~signedArc : signedArc;
}

export function getArcPoints({ coordinates, arcOffsets }: Topology, signedArc: number): Point[] {
  const arcIndex = getArcIndex(signedArc);
  const pointCount = arcOffsets[arcIndex + 1] - arcOffsets[arcIndex];
  const points = new Array<Point>(pointCount);
  for (let index = 0, offset = 2 * arcOffsets[arcIndex]; index < pointCount; index++, offset += 2) {
    points[index] = [coordinates[offset], coordinates[offset + 1]];
  }
  return signedArc < 0 ? points.reverse() : points;
}

/** Index in `coordinates` of the x of the junction at which `signedArc` starts. */
export function getStartOffset({ arcOffsets }: Topology, signedArc: number): number {
  return 2 * (signedArc < 0 ? arcOffsets[~signedArc + 1] - 1 : arcOffsets[signedArc]);
}

function getLeftCountyId(topology: Topology, signedArc: number): number {
  return signedArc < 0
    ? topology.arcRightCountyIds[~signedArc]
    : topology.arcLeftCountyIds[signedArc];
}

/** By county id, the signed arcs that have the county on their left. */
const getCountyArcs = memoizeByIdentity((topology: Topology): number[][] => {
  const countyArcs = Array.from(topology.countyAreasKm2, (): number[] => []);
  topology.arcRightCountyIds.forEach((rightId, arcIndex) => {
    countyArcs[topology.arcLeftCountyIds[arcIndex]].push(arcIndex);
    if (rightId >= 0) countyArcs[rightId].push(~arcIndex);
  });
  return countyArcs;
});

/** So much larger than any y that x and y combine into one number without a collision. */
const JUNCTION_KEY_FACTOR = 0x1000000;

/** Equal for the arcs that start at the same junction. */
function getJunctionKey(topology: Topology, signedArc: number): number {
  const offset = getStartOffset(topology, signedArc);
  return topology.coordinates[offset] * JUNCTION_KEY_FACTOR + topology.coordinates[offset + 1];
}

/** Gives the arc that follows a signed arc around the county on its left. */
const getNextArcLookup = memoizeByIdentity((topology: Topology) => {
  const countyArcs = getCountyArcs(topology);
  return memoize((signedArc: number): number | undefined => {
    const endKey = getJunctionKey(topology, ~signedArc);
    return countyArcs[getLeftCountyId(topology, signedArc)].find(
      (candidate) => getJunctionKey(topology, candidate) === endKey,
    );
  });
});

/** At most four counties meet at a junction, so an outline passes at most two inner borders there. */
const MAX_INNER_BORDER_COUNT = 2;

/** The outline of the land of distinct `countyIds`, as rings of signed arcs with it on their left. */
export function getBoundaryRings(topology: Topology, countyIds: readonly number[]): number[][] {
  const countyArcs = getCountyArcs(topology);
  const getNextArc = getNextArcLookup(topology);
  const isMember = new Uint8Array(countyArcs.length);
  countyIds.forEach((countyId) => {
    isMember[countyId] = 1;
  });
  const { arcLeftCountyIds, arcRightCountyIds } = topology;
  const isInnerBorder = (arc: number): boolean => {
    const rightSide = arc < 0 ? arcLeftCountyIds[~arc] : arcRightCountyIds[arc];
    return rightSide >= 0 && isMember[rightSide] === 1;
  };
  const getNextOutlineArc = (arc: number): number | undefined => {
    let nextArc = getNextArc(arc);
    for (let count = 0; count < MAX_INNER_BORDER_COUNT; count++) {
      if (nextArc === undefined || !isInnerBorder(nextArc)) break;
      nextArc = getNextArc(~nextArc);
    }
    return nextArc;
  };

  const usedArcs = new Set<number>();
  const rings: number[][] = [];
  const traceRingFrom = (firstArc: number): void => {
    const ring: number[] = [];
    for (
      let arc: number | undefined = firstArc;
      arc !== undefined && !usedArcs.has(arc);
      arc = getNextOutlineArc(arc)
    ) {
      usedArcs.add(arc);
      ring.push(arc);
    }
    rings.push(ring);
  };
  countyIds.forEach((countyId) => {
    const arcs = countyArcs[countyId];
    for (let index = 0; index < arcs.length; index++) {
      if (!isInnerBorder(arcs[index]) && !usedArcs.has(arcs[index])) traceRingFrom(arcs[index]);
    }
  });
  return rings;
}

/** The points of a ring of signed arcs. The last repeats the first. */
export function getRingPoints(topology: Topology, ring: readonly number[]): Point[] {
  const [firstArcPoints, ...laterArcPoints] = ring.map((arc) => getArcPoints(topology, arc));
  return firstArcPoints.concat(...laterArcPoints.map((points) => points.slice(1)));
}

/** Cuts a ring at each junction that it passes twice: GIS tools refuse a ring that touches itself. */
function splitIntoSimpleRings(topology: Topology, ring: readonly number[]): number[][] {
  const loops: number[][] = [];
  const remainingArcs: number[] = [];
  const indicesByJunction = new Map<number, number>();
  ring.forEach((arc) => {
    const junction = getJunctionKey(topology, arc);
    const loopStartIndex = indicesByJunction.get(junction);
    if (loopStartIndex !== undefined) loops.push(remainingArcs.splice(loopStartIndex));
    indicesByJunction.set(junction, remainingArcs.length);
    remainingArcs.push(arc);
  });
  return [remainingArcs, ...loops];
}

/** The unit's land, largest polygon first. Exteriors run counterclockwise on screen. */
export function getUnitPolygons(
  { topology, politics }: PoliticalMap,
  level: UnitLevel,
  unitId: number,
): Polygon[] {
  const rings = getBoundaryRings(topology, getUnitCountyIds(politics, level, unitId))
    .flatMap((ring) => splitIntoSimpleRings(topology, ring))
    .map((ring, index) => {
      const points = getRingPoints(topology, ring);
      return { points, index, area: getSignedArea(points) };
    })
    .sort((first, second) => first.area - second.area || first.index - second.index);
  const polygons = rings.filter(({ area }) => area > 0).map(({ points }) => [points]);
  for (const { points: hole } of rings.filter(({ area }) => area < 0)) {
    // A hole can touch its exterior at a junction, but never between two points.
    const probe: Point = [(hole[0][0] + hole[1][0]) / 2, (hole[0][1] + hole[1][1]) / 2];
    polygons.find(([exterior]) => isInsideRing(probe, exterior))?.push(hole);
  }
  return polygons.reverse();
}
