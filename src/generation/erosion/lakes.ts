import { maxBy, range } from 'es-toolkit';

import { createNeighborOffsets } from '@grid/neighbors';

import { getCoarseIndex } from '../coarseIndex';
import type { Random } from '../random';
import { TECTONIC_SETTING, type CoarseWorld, type LakeBasin, type StageContext } from '../types';
import { getTypicalDischarge } from './discharge';
import { followReceivers, lowerCells } from './downstream';
import { closeBasin, findExitIndices, growBasin } from './lakeBasin';
import type { Flow, Level } from './level';

const DRAINED_CELLS_PER_LAKE = 22_000;
/** The lake of rank n has 1/n of the area of the largest, within these bounds. */
const MIN_LAKE_CELL_COUNT = 45;
const MAX_LAKE_CELL_COUNT = 2400;
/** A lake lies on a stream that drains this many cells. */
const MIN_BASIN_CELL_COUNT = 150;
/** Every this many drained cells are considered as the centre of a lake. */
const SITE_STRIDE = 7;
const CANDIDATE_COUNT = 8;
/** The stream falls by no more than `MAX_REACH_DROP_M` in this many cells below a lake. */
const REACH_CELL_COUNT = 20;
const MAX_REACH_DROP_M = 70;
const MIN_REACH_ELEVATION_M = 20;
const GLACIATED_MAX_C = 10;
/** With less rain than this, and a small inflow, evaporation leaves a lake no outflow. */
const CLOSED_BASIN_MAX_RAIN_MM = 480;
/** In dry country, one cell of lake evaporates the discharge of this many temperate cells. */
const EVAPORATED_CELL_COUNT = 14;

/** Sinks lakes into the valleys of the finished level, and returns them largest first. */
export function formLakes(
  context: StageContext,
  coarseWorld: CoarseWorld,
  level: Level,
  flow: Flow,
  random: Random,
): LakeBasin[] {
  const siteIndices = sampleStreamCells(level, flow);
  const isReserved = new Uint8Array(level.elevation.length);
  for (const index of level.fixedCellIndices) isReserved[index] = 1;

  const lakeCount =
    siteIndices.length > 0 ? Math.round(flow.order.length / DRAINED_CELLS_PER_LAKE) : 0;
  const basins = range(1, lakeCount + 1).flatMap((rank) => {
    context.throwIfCancelled();
    const candidates = range(CANDIDATE_COUNT)
      .map(() => random.pickItem(siteIndices))
      .filter((index) => !isReserved[index] && isLevelReach(level, flow, index));
    const center = maxBy(candidates, (index) =>
      scoreLakeSite(coarseWorld, getCoarseIndex(context, index)),
    );
    if (center === undefined) return [];
    const targetCellCount = Math.min(MAX_LAKE_CELL_COUNT, (MIN_LAKE_CELL_COUNT * lakeCount) / rank);
    return (
      floodBasin(level, flow, growBasin(level, center, targetCellCount, isReserved), isReserved) ??
      []
    );
  });
  return basins.sort(
    ({ cellIndices: first }, { cellIndices: second }) =>
      second.length - first.length || first[0] - second[0],
  );
}

function sampleStreamCells({ grid }: Level, { order, discharge }: Flow): number[] {
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  const cellIndices: number[] = [];
  for (let position = order.length - 1; position >= 0; position -= SITE_STRIDE) {
    if (discharge[order[position]] >= minDischarge) cellIndices.push(order[position]);
  }
  return cellIndices;
}

function isLevelReach({ elevation }: Level, { receivers }: Flow, start: number): boolean {
  const reach = followReceivers(receivers, start, (_, length) => length < REACH_CELL_COUNT);
  const endElevation = elevation[reach[reach.length - 1]];
  return (
    endElevation >= MIN_REACH_ELEVATION_M && elevation[start] - endElevation <= MAX_REACH_DROP_M
  );
}

/** Lakes gather in rifts, at the foot of ranges, on ground that ice has scoured and in deserts. */
function scoreLakeSite({ tectonics, climate }: CoarseWorld, coarseIndex: number): number {
  const setting = tectonics.setting[coarseIndex];
  return [
    setting === TECTONIC_SETTING.rift,
    setting === TECTONIC_SETTING.rift || setting === TECTONIC_SETTING.foldBelt,
    climate.temperature[coarseIndex] < GLACIATED_MAX_C ||
      climate.rainfall[coarseIndex] < CLOSED_BASIN_MAX_RAIN_MM,
  ].filter(Boolean).length;
}

/** Levels a basin at its lowest cell and reserves it, unless that would lower a reserved cell. */
function floodBasin(
  { grid, elevation, rainfall }: Level,
  flow: Flow,
  cellIndices: number[],
  isReserved: Uint8Array,
): LakeBasin | undefined {
  const { receivers, discharge } = flow;
  const surfaceM = Math.min(...cellIndices.map((index) => elevation[index]));
  const isBlocked = findExitIndices(receivers, cellIndices).some((exit) =>
    followReceivers(receivers, exit, (index) => elevation[index] > surfaceM).some(
      (index) => isReserved[index],
    ),
  );
  if (isBlocked || cellIndices.length < MIN_LAKE_CELL_COUNT) return undefined;

  lowerCells(elevation, receivers, cellIndices, surfaceM);
  const offsetsByColumn = createNeighborOffsets(grid);
  cellIndices.forEach((index) =>
    offsetsByColumn[index % grid.width].forEach((offset) => {
      isReserved[index + offset] = 1;
    }),
  );
  const inflow = Math.max(...cellIndices.map((index) => discharge[index]));
  const isClosed =
    cellIndices.every((index) => rainfall[index] < CLOSED_BASIN_MAX_RAIN_MM) &&
    inflow < getTypicalDischarge(grid, EVAPORATED_CELL_COUNT * cellIndices.length);
  return isClosed
    ? closeBasin(elevation, flow, cellIndices)
    : { cellIndices, saltFlatCellIndices: [], hasOutlet: true };
}
