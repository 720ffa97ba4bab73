import FlatQueue from 'flatqueue';
import { maxBy, range } from 'es-toolkit';

import { visitDisc } from '@grid/disc';
import { getCellIndex, getDistanceKm } from '@model/geometry';

import { getCellCenter, scalePoint } from '../curves';
import type { Random } from '../random';
import {
  NO_RECEIVER,
  TECTONIC_SETTING,
  type CoarseWorld,
  type LakeBasin,
  type ModeSetup,
} from '../types';
import { getTypicalDischarge } from './discharge';
import { followReceivers, lowerCells } from './downstream';
import type { Flow, Level } from './level';

const DRAINED_CELLS_PER_LAKE = 13_000;
const MIN_LAKE_CELL_COUNT = 32;
const MAX_LAKE_CELL_COUNT = 1500;
/** A lake lies on a stream that drains this many cells, at this elevation or higher. */
const MIN_BASIN_CELL_COUNT = 150;
const MIN_ELEVATION_M = 25;
/** Every this many drained cells are considered as an outlet. */
const OUTLET_STRIDE = 7;
const CANDIDATE_COUNT = 6;
/** A lake covers no ground that lies higher than this above its outlet. */
const MAX_SCOUR_M = 260;
/** Extra cost of a cell for each cell of distance from the outlet, which keeps lakes compact. */
const SPREAD_COST_M = 0.9;
const GLACIATED_MAX_C = 9;
/** With less rain than this, and a small inflow, evaporation leaves a lake no outflow. */
const CLOSED_BASIN_MAX_RAIN_MM = 420;
/** In dry country, one cell of lake evaporates the discharge of this many temperate cells. */
const EVAPORATED_CELL_COUNT = 14;
const SALT_FLAT_SHARE = 0.5;
const CLOSED_LAKE_DEPTH_M = 8;

/** Sinks lakes into the valleys of the finished level, largest first. */
export function formLakes(
  setup: ModeSetup,
  coarseWorld: CoarseWorld,
  level: Level,
  flow: Flow,
  random: Random,
): LakeBasin[] {
  const { grid, elevation, rainfall } = level;
  const { order, receivers, discharge } = flow;
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  const outletIndices: number[] = [];
  for (let position = order.length - 1; position >= 0; position -= OUTLET_STRIDE) {
    if (discharge[order[position]] >= minDischarge) outletIndices.push(order[position]);
  }
  const isReserved = new Uint8Array(elevation.length);
  for (const index of level.fixedCellIndices) isReserved[index] = 1;

  const lakeCount =
    outletIndices.length > 0 ? Math.round(order.length / DRAINED_CELLS_PER_LAKE) : 0;
  const basins = range(1, lakeCount + 1).flatMap((rank): LakeBasin[] => {
    const candidates = range(CANDIDATE_COUNT)
      .map(() => random.pickItem(outletIndices))
      .filter((index) => !isReserved[index] && elevation[index] >= MIN_ELEVATION_M);
    const outlet = maxBy(candidates, (index) => scoreLakeSite(setup, coarseWorld, index));
    if (outlet === undefined) return [];
    const targetCellCount = Math.min(MAX_LAKE_CELL_COUNT, (MIN_LAKE_CELL_COUNT * lakeCount) / rank);
    const cellIndices = growBasin(level, outlet, targetCellCount, isReserved);
    if (cellIndices.length < MIN_LAKE_CELL_COUNT) return [];
    for (const index of cellIndices) {
      visitDisc(grid, getCellCenter(grid, index), 2, (nearby) => {
        isReserved[nearby] = 1;
      });
    }
    lowerCells(elevation, receivers, cellIndices, elevation[outlet]);
    const isClosed =
      rainfall[outlet] < CLOSED_BASIN_MAX_RAIN_MM &&
      discharge[outlet] < getTypicalDischarge(grid, EVAPORATED_CELL_COUNT * cellIndices.length);
    return [
      isClosed
        ? closeBasin(elevation, flow, cellIndices)
        : { cellIndices, saltFlatCellIndices: [], hasOutlet: true },
    ];
  });
  return basins.sort(
    ({ cellIndices: first }, { cellIndices: second }) =>
      second.length - first.length || first[0] - second[0],
  );
}

/** Lakes gather in rifts, on ground that ice has scoured, at the foot of ranges and in deserts. */
function scoreLakeSite(
  { grid, coarseGrid }: ModeSetup,
  { tectonics, climate }: CoarseWorld,
  cellIndex: number,
): number {
  const index = getCellIndex(
    coarseGrid,
    ...scalePoint(getCellCenter(grid, cellIndex), coarseGrid.width / grid.width),
  );
  const setting = tectonics.setting[index];
  return [
    setting === TECTONIC_SETTING.rift,
    setting === TECTONIC_SETTING.rift || setting === TECTONIC_SETTING.foldBelt,
    climate.temperature[index] < GLACIATED_MAX_C ||
      climate.rainfall[index] < CLOSED_BASIN_MAX_RAIN_MM,
  ].filter(Boolean).length;
}

/** The lowest connected ground that lies no lower than `outlet`, from low to high. */
function growBasin(
  { grid, elevation }: Level,
  outlet: number,
  targetCellCount: number,
  isReserved: Uint8Array,
): number[] {
  const { width, height, kmPerCell } = grid;
  const outletPoint = getCellCenter(grid, outlet);
  const queue = new FlatQueue<number>();
  const visited = new Set([outlet]);
  const cellIndices: number[] = [];
  for (
    let index: number | undefined = outlet;
    index !== undefined && cellIndices.length < targetCellCount;
    index = queue.pop()
  ) {
    cellIndices.push(index);
    for (const neighbor of [index - 1, index + 1, index - width, index + width]) {
      if (visited.has(neighbor) || isReserved[neighbor]) continue;
      visited.add(neighbor);
      const point = getCellCenter(grid, neighbor);
      const isOnEdge = Math.min(point[0], point[1], width - point[0], height - point[1]) < 1;
      const depth = elevation[neighbor] - elevation[outlet];
      if (isOnEdge || depth < 0 || depth > MAX_SCOUR_M) continue;
      const surroundingElevation =
        (elevation[neighbor - 1] +
          elevation[neighbor + 1] +
          elevation[neighbor - width] +
          elevation[neighbor + width]) /
        4;
      queue.push(
        neighbor,
        surroundingElevation +
          (SPREAD_COST_M * getDistanceKm(grid, outletPoint, point)) / kmPerCell,
      );
    }
  }
  return cellIndices;
}

/** Shrinks a lake into its salt flat, and takes its water away from the valley downstream. */
function closeBasin(
  elevation: Float32Array,
  { receivers, discharge }: Flow,
  basinIndices: number[],
): LakeBasin {
  const lakeCellCount = Math.ceil(basinIndices.length * (1 - SALT_FLAT_SHARE));
  const cellIndices = basinIndices.slice(0, lakeCellCount);
  const lakeIndices = new Set(cellIndices);
  for (const index of cellIndices) {
    elevation[index] -= CLOSED_LAKE_DEPTH_M;
    if (lakeIndices.has(receivers[index])) continue;
    for (const downstream of followReceivers(receivers, receivers[index])) {
      discharge[downstream] = Math.max(0, discharge[downstream] - discharge[index]);
    }
    receivers[index] = NO_RECEIVER;
  }
  return { cellIndices, saltFlatCellIndices: basinIndices.slice(lakeCellCount), hasOutlet: false };
}
