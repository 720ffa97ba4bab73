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
export function getArcPoints({ coordinates, arcOffsets }: Topology, signedArc: number): Point[] {
  const arcIndex = signedArc < 0 ? ~signedArc : signedArc;
  const points: Point[] = [];
  for (let index = arcOffsets[arcIndex]; index < arcOffsets[arcIndex + 1]; index++) {
    points.push([coordinates[2 * index], coordinates[2 * index + 1]]);
  }
  return signedArc < 0 ? points.reverse() : points;
}

/** Above any grid width, so that x and y of a junction do not overlap in its key. */
const JUNCTION_KEY_STRIDE = 0x1000000;

/** Identifies the junction at which `signedArc` starts. Arcs that meet share it bit for bit. */
function getStartKey({ coordinates, arcOffsets }: Topology, signedArc: number): number {
  const index = signedArc < 0 ? arcOffsets[~signedArc + 1] - 1 : arcOffsets[signedArc];
  return coordinates[2 * index + 1] * JUNCTION_KEY_STRIDE + coordinates[2 * index];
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

function getBoundaryArcs(topology: Topology, countyIds: readonly number[]): number[] {
  const { arcLeftCountyIds, arcRightCountyIds } = topology;
  const countyArcs = getCountyArcs(topology);
  const memberIds = new Set(countyIds);
  return countyIds.flatMap((countyId) =>
    countyArcs[countyId].filter(
      (arc) => !memberIds.has(arc < 0 ? arcLeftCountyIds[~arc] : arcRightCountyIds[arc]),
    ),
  );
}

/** The outline of the land of distinct `countyIds`, as rings of signed arcs with it on their left. */
export function getBoundaryRings(topology: Topology, countyIds: readonly number[]): number[][] {
  const arcsByStartKey = new Map<number, number[]>();
  getBoundaryArcs(topology, countyIds).forEach((arc) => {
    const key = getStartKey(topology, arc);
    arcsByStartKey.set(key, (arcsByStartKey.get(key) ?? []).concat(arc));
  });
  const rings: number[][] = [];
  arcsByStartKey.forEach((unusedArcs, firstKey) => {
    while (unusedArcs.length > 0) {
      const ring: number[] = [];
      for (let arc = unusedArcs.pop(); arc !== undefined;) {
        ring.push(arc);
        const endKey = getStartKey(topology, ~arc);
        arc = endKey === firstKey ? undefined : arcsByStartKey.get(endKey)?.pop();
      }
      rings.push(ring);
    }
  });
  return rings;
}

/** The points of a ring of signed arcs. The last repeats the first. */
export function getRingPoints(topology: Topology, ring: readonly number[]): Point[] {
  return ring.flatMap((arc, index) => getArcPoints(topology, arc).slice(index === 0 ? 0 : 1));
}

/** The unit's land, largest polygon first. Exteriors run counterclockwise on screen. */
export function getUnitPolygons(
  { topology, politics }: PoliticalMap,
  level: UnitLevel,
  unitId: number,
): Polygon[] {
  const rings = getBoundaryRings(topology, getUnitCountyIds(politics, level, unitId))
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
