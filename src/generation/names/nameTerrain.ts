import { maxBy, minBy, range } from 'es-toolkit';

import { UNNAMED } from '@generation/settlement/draftSettlement';
import { COMPASS_STEPS, createDistanceMetric } from '@generation/settlement/positions';
import { getCellIndex, isWrapped, type Point } from '@model/geometry';
import { isPlanetId } from '@model/ids';
import { getUnitCountyIds } from '@model/ownership';
import { rankByScore } from '@model/ranking';
import {
  NO_COUNTY,
  type Lake,
  type NaturalFeature,
  type River,
  type Terrain,
} from '@model/terrain';
import { isSubmerged } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import type { FeatureTopic } from './lexicon';
import type { NameGenerator } from './nameGenerator';
import { getCountyCultureIds } from './namePolitics';

/** A map names one river, and at most one lake, for each this many cells of its width. */
const CELLS_PER_NAMED_RIVER = 28;
const CELLS_PER_NAMED_LAKE = 64;
const MIN_NAMED_LAKE_CELLS = 30;
const MIN_MOUNTAIN_M = 1200;
/** Limits of a sea's breadth. */
const MAX_GULF_BREADTH_CELLS = 80;
const MIN_OCEAN_BREADTH_CELLS = 130;
/** How far the shore of an enclosed sea may lie from its middle, in breadths. */
const MAX_SHORE_BREADTHS = 2;
const SHORE_SAMPLE_COUNT = 16;
/** A gulf has a shore in at least this share of directions. One with no opening is a sea. */
const MIN_GULF_ENCLOSURE = 0.7;

/** The culture of the county at `point`, or, out at sea, of the nearest settlement. */
export function findCultureId(map: WorldMap, [x, y]: Point): number {
  const cultureIds = getCountyCultureIds(map.politics);
  const countyId = map.terrain.layers.countyId[getCellIndex(map.grid, x, y)];
  if (countyId !== NO_COUNTY) return cultureIds[countyId];
  const getDistance = createDistanceMetric(map.grid);
  const position = { x, y };
  const nearest = minBy(map.politics.settlements, (settlement) =>
    getDistance(settlement, position),
  );
  return cultureIds[nearest?.countyId ?? 0];
}

/** The share of directions in which land lies near the middle of a sea. */
function measureEnclosure(map: WorldMap, { spine, breadth }: NaturalFeature): number {
  const [x, y] = spine[spine.length >> 1];
  const distances = range(1, SHORE_SAMPLE_COUNT + 1).map(
    (sample) => (sample / SHORE_SAMPLE_COUNT) * MAX_SHORE_BREADTHS * breadth,
  );
  const shoreSteps = COMPASS_STEPS.filter((step) =>
    distances.some((distance) => isSubmerged(map, x + step.x * distance, y + step.y * distance)),
  );
  return shoreSteps.length / COMPASS_STEPS.length;
}

/** Tells hills from mountains, and a gulf from a sea and an ocean. */
export function getFeatureTopic(map: WorldMap, feature: NaturalFeature): FeatureTopic {
  const { grid, terrain } = map;
  if (feature.kind === 'range') {
    const isHigh = ([x, y]: Point): boolean =>
      terrain.layers.elevation[getCellIndex(grid, x, y)] >= MIN_MOUNTAIN_M;
    return feature.spine.some(isHigh) ? 'mountains' : 'hills';
  }
  const enclosure = measureEnclosure(map, feature);
  const isOpen = enclosure < MIN_GULF_ENCLOSURE;
  if ((isOpen || isWrapped(grid)) && feature.breadth >= MIN_OCEAN_BREADTH_CELLS) return 'ocean';
  return !isOpen && enclosure < 1 && feature.breadth <= MAX_GULF_BREADTH_CELLS ? 'gulf' : 'sea';
}

/** The map takes its name from the culture of its largest country. */
export function nameMap({ grid, politics }: WorldMap, names: NameGenerator): string {
  const largest = maxBy(
    politics.countries,
    ({ id }) => getUnitCountyIds(politics, 'country', id).length,
  );
  const boundedTopic = isWrapped(grid) ? 'planet' : 'region';
  return names.createFeatureName(largest?.cultureId ?? 0, grid.bounds ? boundedTopic : 'continent');
}

function selectMajorRivers({ grid, terrain }: WorldMap): River[] {
  const getImportance = (river: River): number => river.points.length * Math.sqrt(river.discharge);
  return rankByScore(terrain.rivers, getImportance).slice(0, grid.width / CELLS_PER_NAMED_RIVER);
}

function selectMajorLakes({ grid, terrain }: WorldMap): Lake[] {
  const minAreaKm2 = MIN_NAMED_LAKE_CELLS * grid.kmPerCell * grid.kmPerCell;
  const largeLakes = terrain.lakes.filter((lake) => lake.areaKm2 >= minAreaKm2);
  return rankByScore(largeLakes, (lake) => lake.areaKm2).slice(
    0,
    grid.width / CELLS_PER_NAMED_LAKE,
  );
}

/** Names the ranges, seas, and major rivers and lakes. Only a planet names what it owns. */
export function nameTerrain(map: WorldMap, names: NameGenerator): Terrain {
  const { terrain } = map;
  const createName = (topic: FeatureTopic, points: Point[]): string =>
    names.createFeatureName(findCultureId(map, points[points.length >> 1]), topic);
  const majorWaters = new Set([...selectMajorRivers(map), ...selectMajorLakes(map)]);
  const needsName = (water: River | Lake): boolean =>
    majorWaters.has(water) && !isPlanetId(water.id);
  return {
    ...terrain,
    features: terrain.features.map((feature) =>
      feature.name === UNNAMED
        ? { ...feature, name: createName(getFeatureTopic(map, feature), feature.spine) }
        : feature,
    ),
    rivers: terrain.rivers.map((river) =>
      needsName(river) ? { ...river, name: createName('river', river.points) } : river,
    ),
    lakes: terrain.lakes.map((lake) =>
      needsName(lake) ? { ...lake, name: createName('lake', lake.rings[0]) } : lake,
    ),
  };
}
