import { clamp, uniq } from 'es-toolkit';

import { POLL_INTERVAL_MASK } from '@generation/polling';
import type { PhysicalWorld } from '@generation/types';
import { getCellCenter, isWrapped } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { NO_COUNTY } from '@model/terrain';

import { cutCatchments, type Catchment } from './catchments';
import { mergeSlivers } from './mergeSlivers';
import { createNearestFinder } from './nearestFinder';
import { spreadCounties, UNCLAIMED, type CountyLayer } from './spreadCounties';

/** The area in cells at which a catchment is cut, on a map that is all land. */
const FULL_LAND_TARGET_AREA = 390;
/** Keeps the counties of a map with little land large enough to tap. */
const MIN_TARGET_AREA = 150;
const PLANET_TARGET_AREA = 250;
/** A catchment below this share of the target area is a sliver. */
const SLIVER_AREA_SHARE = 0.55;
/** A prime, so that samples at this interval do not line up in columns. */
const LAND_SAMPLE_INTERVAL = 101;
/** The frontier gets at most one entry for a cell, and one each for its east and south edges. */
const MAX_FRONTIER_ENTRIES_PER_CELL = 3;

/** Counties grow with the land share, which keeps their number in a narrow range. */
function chooseTargetArea({ grid, terrain }: PhysicalWorld): number {
  if (isWrapped(grid)) return PLANET_TARGET_AREA;
  const { elevation } = terrain.layers;
  let landCellCount = 0;
  for (let cell = elevation.length - 1; cell >= 0; cell -= LAND_SAMPLE_INTERVAL) {
    if (elevation[cell] > 0) landCellCount += LAND_SAMPLE_INTERVAL;
  }
  const targetArea = FULL_LAND_TARGET_AREA * Math.sqrt(landCellCount / elevation.length);
  return clamp(targetArea, MIN_TARGET_AREA, FULL_LAND_TARGET_AREA);
}

/**
 * Turns the catchment labels of `cells` into county ids or `UNCLAIMED`, and writes the claimed
 * neighbours of unclaimed cells to `frontier`. Returns their count.
 */
function relabelCells(
  { grid: { width }, countyIds: labels, frontier, throwIfCancelled }: CountyLayer,
  cells: Int32Array,
  idsByLabel: number[],
): number {
  let sourceCount = 0;
  for (let index = cells.length - 1; index >= 0; index--) {
    if ((index & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const cell = cells[index];
    const label = labels[cell];
    if (label >= 0) {
      labels[cell] = idsByLabel[label];
      continue;
    }
    labels[cell] = UNCLAIMED;
    if (labels[cell - 1] >= 0) frontier[sourceCount++] = cell - 1;
    if (labels[cell + 1] >= 0) frontier[sourceCount++] = cell + 1;
    if (labels[cell - width] >= 0) frontier[sourceCount++] = cell - width;
    if (labels[cell + width] >= 0) frontier[sourceCount++] = cell + width;
  }
  return sourceCount;
}

/** Gives each bank or islet that deep water cuts off to the nearest county of its province. */
function claimDetachedCells(layer: CountyLayer, counties: Catchment[]): void {
  const { grid, countyIds, provinceIds, frontier } = layer;
  const findNearest = createNearestFinder(counties);
  // A province that has no catchment in this map gets one county of its own.
  const extraCountyIds = new Map<number | undefined, number>();
  for (
    let cell = countyIds.indexOf(UNCLAIMED);
    cell >= 0;
    cell = countyIds.indexOf(UNCLAIMED, cell)
  ) {
    const provinceId = provinceIds?.[cell];
    const [x, y] = getCellCenter(grid, cell);
    const nearest = findNearest({ x, y }, (other) => other.provinceId === provinceId);
    if (nearest) {
      countyIds[cell] = counties.indexOf(nearest);
    } else {
      countyIds[cell] = extraCountyIds.get(provinceId) ?? counties.length + extraCountyIds.size;
      extraCountyIds.set(provinceId, countyIds[cell]);
    }
    frontier[0] = cell;
    spreadCounties(layer, 1);
  }
}

/**
 * Divides every cell that a sea level can expose into counties, numbered from 0. On land they are
 * catchments. In a region, none straddles two values of `provinceIds`.
 */
export function createCountyLayer(
  world: PhysicalWorld,
  { throwIfCancelled }: Pick<JobContext, 'throwIfCancelled'>,
  provinceIds?: Int32Array,
): Int32Array {
  const targetArea = chooseTargetArea(world);
  const catchmentMap = cutCatchments(world, { targetArea, provinceIds }, throwIfCancelled);
  throwIfCancelled();
  const mergedCatchments = mergeSlivers(
    world.grid,
    catchmentMap,
    targetArea * SLIVER_AREA_SHARE,
    throwIfCancelled,
  );
  const counties = uniq(mergedCatchments);
  const idsByCounty = new Map(counties.map((county, countyId) => [county, countyId]));
  const idsByLabel = mergedCatchments.map((county) => idsByCounty.get(county) ?? NO_COUNTY);
  throwIfCancelled();

  const { order } = world.drainage;
  const layer = {
    grid: world.grid,
    countyIds: catchmentMap.labels,
    provinceIds,
    frontier: new Int32Array(order.length * MAX_FRONTIER_ENTRIES_PER_CELL),
    throwIfCancelled,
  };
  spreadCounties(layer, relabelCells(layer, order, idsByLabel));
  claimDetachedCells(layer, counties);
  return layer.countyIds;
}
