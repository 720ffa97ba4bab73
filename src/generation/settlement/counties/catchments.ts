import { POLL_INTERVAL_MASK } from '@generation/polling';
import type { PhysicalWorld } from '@generation/types';
import { getCellAspect, getCellCenter, type MapGrid } from '@model/geometry';
import { BIOME, NO_COUNTY } from '@model/terrain';

import { getRiverDischarges } from '../riverSizes';
import type { Position } from '../types';

/** Most outlets along a shore drain fewer cells than this. They join the nearest county later. */
const MIN_CATCHMENT_AREA = 10;

/** The position is that of the outlet. */
export interface Catchment extends Position {
  /** In cells, each weighted by its width at its latitude. */
  area: number;
  /** Set in a region only. */
  provinceId: number | undefined;
}

export interface CatchmentMap {
  /** By cell index, an index into `catchments`; `NO_COUNTY` on water and the smallest pieces. */
  labels: Int32Array;
  catchments: Catchment[];
}

function createCellAreas(grid: MapGrid): Float32Array {
  const areas = new Float32Array(grid.width * grid.height);
  for (let y = 0; y < grid.height; y++) {
    const area = getCellAspect(grid, y + 0.5);
    areas.fill(area, y * grid.width, (y + 1) * grid.width);
  }
  return areas;
}

/**
 * Cuts the drainage tree wherever the area upstream reaches `targetArea`, so that the pieces meet
 * on ridges. Water and a change of `provinceIds` cut it too, so no piece spans a great river.
 */
export function cutCatchments(
  { grid, terrain, drainage: { receivers, order } }: PhysicalWorld,
  { targetArea, provinceIds }: { targetArea: number; provinceIds?: Int32Array },
  throwIfCancelled: () => void,
): CatchmentMap {
  const { elevation, biome, flowAccum } = terrain.layers;
  const greatDischarge = getRiverDischarges(grid).great;
  const lakeBiome = BIOME.lake;
  const areas = createCellAreas(grid);
  const labels = new Int32Array(areas.length).fill(NO_COUNTY);
  const catchments: Catchment[] = [];
  const innerCells = new Int32Array(order.length);
  let innerCellCount = 0;

  for (let orderIndex = order.length - 1; orderIndex >= 0; orderIndex--) {
    if ((orderIndex & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const cell = order[orderIndex];
    const receiver = receivers[cell];
    const area = areas[cell];
    // No area is passed on to water, so a water cell stays too small to be a catchment.
    const isOutlet =
      area >= targetArea ||
      receiver < 0 ||
      elevation[receiver] <= 0 ||
      biome[receiver] === lakeBiome ||
      flowAccum[receiver] >= greatDischarge ||
      (provinceIds !== undefined && provinceIds[receiver] !== provinceIds[cell]);
    if (!isOutlet) {
      areas[receiver] += area;
      innerCells[innerCellCount++] = cell;
    } else if (area >= MIN_CATCHMENT_AREA) {
      labels[cell] = catchments.length;
      const [x, y] = getCellCenter(grid, cell);
      catchments.push({ x, y, area, provinceId: provinceIds?.[cell] });
    }
  }
  while (innerCellCount > 0) {
    const cell = innerCells[--innerCellCount];
    labels[cell] = labels[receivers[cell]];
  }
  return { labels, catchments };
}
