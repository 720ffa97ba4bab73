import { mean, range } from 'es-toolkit';

import { NO_RECEIVER, type PhysicalWorld } from '@generation/types';
import { blurField } from '@grid/blur';
import { sampleField } from '@grid/resample';
import { getCellCenter, getDistanceKm } from '@model/geometry';
import { RADIANS_PER_DEGREE } from '@model/portableMath';
import { DEFAULT_PARAMS } from '@model/project';

import { fitExponent, type Measure } from './measure';

const BOX_SIZES_CELLS = [2, 4, 8, 16, 32, 64];
/** Smaller basins show the grid more than the terrain. */
const MIN_HACK_BASIN_CELL_COUNT = 50;
/** A range's flank lies this high and is this steep, once its valleys are smoothed away. */
const MIN_FLANK_ELEVATION_M = 800;
const MIN_FLANK_SLOPE_M_PER_KM = 8;
const FLANK_BLUR_RADIUS_CELLS = 8;

/** The cells above `elevationM`, in percent of the land. */
function getPercentAbove({ terrain }: PhysicalWorld, elevationM: number): number {
  const countCellsAbove = (limit: number): number =>
    terrain.layers.elevation.reduce((count, height) => (height > limit ? count + 1 : count), 0);
  return (100 * countCellsAbove(elevationM)) / countCellsAbove(0);
}

function computeCoastDimension({ grid, terrain }: PhysicalWorld): number {
  const { elevation } = terrain.layers;
  const coastPoints = range(elevation.length - grid.width)
    .filter((index) =>
      [1, grid.width].some((offset) => elevation[index] > 0 !== elevation[index + offset] > 0),
    )
    .map((index) => getCellCenter(grid, index));
  const countBoxes = (size: number): number =>
    new Set(coastPoints.map(([x, y]) => Math.floor(y / size) * grid.width + Math.floor(x / size)))
      .size;
  return -fitExponent(BOX_SIZES_CELLS.map((size) => [size, countBoxes(size)]));
}

/** Fits the longest stream against the area, over the basins of all stream cells. */
function computeHackExponent({ grid, terrain, drainage }: PhysicalWorld): number {
  const { elevation } = terrain.layers;
  const areas = new Float32Array(elevation.length).fill(1);
  const lengthsKm = new Float32Array(elevation.length);
  const pairs: [number, number][] = [];
  for (const index of drainage.order.filter((cellIndex) => elevation[cellIndex] > 0).reverse()) {
    if (areas[index] >= MIN_HACK_BASIN_CELL_COUNT) pairs.push([areas[index], lengthsKm[index]]);
    const receiver = drainage.receivers[index];
    if (receiver === NO_RECEIVER) continue;
    const stepKm = getDistanceKm(grid, getCellCenter(grid, index), getCellCenter(grid, receiver));
    areas[receiver] += areas[index];
    lengthsKm[receiver] = Math.max(lengthsKm[receiver], lengthsKm[index] + stepKm);
  }
  return fitExponent(pairs);
}

/** Mean rainfall on the flanks of ranges that face the wind, over that on the flanks behind. */
function computeRainShadowRatio({ grid, terrain }: PhysicalWorld): number {
  const { windDirDeg } = DEFAULT_PARAMS;
  const { elevation, rainfall } = terrain.layers;
  const relief = blurField(
    grid,
    elevation.map((height) => Math.max(0, height)),
    FLANK_BLUR_RADIUS_CELLS,
  );
  const upwindX = Math.sin(windDirDeg * RADIANS_PER_DEGREE);
  const upwindY = -Math.cos(windDirDeg * RADIANS_PER_DEGREE);
  const windwardRain: number[] = [];
  const leewardRain: number[] = [];
  relief.forEach((height, index) => {
    if (height < MIN_FLANK_ELEVATION_M) return;
    const [x, y] = getCellCenter(grid, index);
    const slope = (height - sampleField(grid, relief, x + upwindX, y + upwindY)) / grid.kmPerCell;
    if (slope > MIN_FLANK_SLOPE_M_PER_KM) windwardRain.push(rainfall[index]);
    if (slope < -MIN_FLANK_SLOPE_M_PER_KM) leewardRain.push(rainfall[index]);
  });
  return mean(windwardRain) / mean(leewardRain);
}

export const LAND_MEASURES: Measure<PhysicalWorld>[] = [
  {
    name: 'Land share of the grid, %',
    min: 30,
    max: 60,
    compute: (world) => (100 * 100) / getPercentAbove(world, -Infinity),
  },
  {
    name: 'Land under 500 m, %',
    min: 45,
    max: 70,
    compute: (world) => 100 - getPercentAbove(world, 500),
  },
  {
    name: 'Land over 2,000 m, %',
    min: 2,
    max: 12,
    compute: (world) => getPercentAbove(world, 2000),
  },
  {
    name: 'Land lost at +100 m, %',
    min: 6,
    max: 25,
    compute: (world) => 100 - getPercentAbove(world, 100),
  },
  {
    name: 'Land gained at −100 m, %',
    min: 6,
    max: 25,
    compute: (world) => getPercentAbove(world, -100) - 100,
  },
  { name: 'Coastline box-counting dimension', min: 1.1, max: 1.35, compute: computeCoastDimension },
  { name: 'Hack exponent', min: 0.5, max: 0.65, compute: computeHackExponent },
  {
    name: 'Windward over leeward rain',
    min: 2,
    max: Infinity,
    compute: computeRainShadowRatio,
  },
];
