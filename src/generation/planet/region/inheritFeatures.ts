import { maxBy, minBy, range } from 'es-toolkit';

import type { UnnamedTerrain } from '@generation/types';
import { getPointDistance, interpolatePoints } from '@grid/points';
import { isInsideGrid, type Point } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import type { NaturalFeature } from '@model/terrain';

import { convertToRegion, getMagnification } from './sampling';

type LocalFeature = UnnamedTerrain['features'][number];

/** Lengths are in the region's cells. */
const CLIP_STEP_CELLS = 16;
const MIN_RANGE_POINT_COUNT = 4;
const MAX_RANGE_BREADTH_CELLS = 60;
/** A range that the region finds this near an inherited one is the same range. */
const SAME_RANGE_DISTANCE_CELLS = 70;

/** The parts of a line of the planet that lie in the region, in the region's cells. */
export function clipPlanetLine(excerpt: PlanetExcerpt, planetPoints: readonly Point[]): Point[][] {
  const points = planetPoints.map((point) => convertToRegion(excerpt, point));
  const parts: Point[][] = [[]];
  points.forEach(([x, y], pointIndex) => {
    const [nextX, nextY] = points[pointIndex + 1] ?? [x, y];
    const isNear = isInsideGrid(excerpt.regionGrid, [x, y], excerpt.regionGrid.width);
    const stepCount = isNear
      ? 1 + Math.floor((Math.abs(nextX - x) + Math.abs(nextY - y)) / CLIP_STEP_CELLS)
      : 1;
    for (const step of range(stepCount)) {
      const point = interpolatePoints([x, y], [nextX, nextY], step / stepCount);
      if (isInsideGrid(excerpt.regionGrid, point)) parts[parts.length - 1].push(point);
      else parts.push([]);
    }
  });
  return parts.filter((part) => part.length > 1);
}

/** Splits the region's ranges and seas into those of the planet and those that are its own. */
export function inheritFeatures(
  excerpt: PlanetExcerpt,
  localFeatures: LocalFeature[],
): { inherited: NaturalFeature[]; own: LocalFeature[] } {
  const ranges = clipRanges(excerpt);
  const seas = adoptSeas(
    excerpt,
    localFeatures.filter(({ kind }) => kind === 'sea'),
  );
  const isOwn = (feature: LocalFeature): boolean =>
    feature.kind === 'sea'
      ? !seas.has(feature)
      : ranges.every(
          ({ spine }) => getLineDistance(spine, feature.spine) > SAME_RANGE_DISTANCE_CELLS,
        );
  return { inherited: [...ranges, ...seas.values()], own: localFeatures.filter(isOwn) };
}

function clipRanges(excerpt: PlanetExcerpt): NaturalFeature[] {
  return excerpt.features.flatMap((feature) => {
    if (feature.kind !== 'range') return [];
    const spine = maxBy(clipPlanetLine(excerpt, feature.spine), (part) => part.length) ?? [];
    const breadth = Math.min(MAX_RANGE_BREADTH_CELLS, feature.breadth * getMagnification(excerpt));
    return spine.length < MIN_RANGE_POINT_COUNT ? [] : [{ ...feature, spine, breadth }];
  });
}

/** An ocean's own spine is far offshore, so its name goes to the largest local sea within its reach. */
function adoptSeas(
  excerpt: PlanetExcerpt,
  localSeas: LocalFeature[],
): Map<LocalFeature, NaturalFeature> {
  const planetSeas = excerpt.features
    .filter(({ kind }) => kind === 'sea')
    .map((sea) => ({ ...sea, spine: sea.spine.map((point) => convertToRegion(excerpt, point)) }));
  const adopted = new Map<LocalFeature, NaturalFeature>();
  for (const localSea of localSeas) {
    const getRemoteness = ({ spine, breadth }: NaturalFeature): number =>
      getLineDistance(spine, localSea.spine) / (breadth * getMagnification(excerpt));
    const sea = minBy(planetSeas, getRemoteness);
    if (!sea || getRemoteness(sea) > 1) continue;
    if (Array.from(adopted.values()).some(({ id }) => id === sea.id)) continue;
    adopted.set(localSea, { ...localSea, id: sea.id, name: sea.name });
  }
  return adopted;
}

/** The distance between the nearest two points of two lines, in cells. */
function getLineDistance(first: Point[], second: Point[]): number {
  return Math.min(...first.flatMap((from) => second.map((to) => getPointDistance(from, to))));
}
