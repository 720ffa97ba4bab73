import { range } from 'es-toolkit';

import { MIN_LAND_ELEVATION_M } from '@generation/erosion/level';
import { findNearestCell } from '@grid/disc';
import { interpolatePoints } from '@grid/points';
import { getCellCenter, getCellIndex, isInsideGrid, type GridSize } from '@model/geometry';
import { MIN_SEA_LEVEL } from '@model/limits';
import type { PlanetExcerpt, PlanetStream } from '@model/planetExcerpt';
import { MASK_CLASS } from '@model/project';

import { listPlanetStreams } from './planetStreams';
import { getMagnification } from './sampling';
import { isDryCell, MAX_SHORE_SHIFT_CELLS, type Shores } from './shores';
import { sampleStream, type CurveSample } from './streamCurves';

/** One of the planet's streams as a fine curve, which may run beyond the region. */
export interface Course {
  river?: PlanetStream['river'];
  samples: CurveSample[];
}

export interface ChannelCell extends CurveSample {
  index: number;
}

/** An unbroken stretch of one of the planet's streams, on the region's grid. */
export interface Channel {
  river?: PlanetStream['river'];
  /** From source to mouth, never climbing. No two channels share a cell. */
  cells: ChannelCell[];
  /** The cell of an earlier channel that this one flows into. */
  junction?: ChannelCell;
}

/** Shorter stretches come from a stream that only grazes its trunk or the shore. */
const MIN_DRY_CELL_COUNT = 4;

/** The planet's streams in and around the region. A trunk precedes its tributaries. */
export function sampleCourses(
  excerpt: PlanetExcerpt,
  shores: Shores,
  throwIfCancelled: () => void,
): Course[] {
  return listPlanetStreams(excerpt).map((stream) => {
    throwIfCancelled();
    const curve = sampleStream(excerpt, stream);
    const samples = stream.isTributary ? curve : extendToWater(excerpt, shores, curve);
    return { river: stream.river, samples };
  });
}

/** Lays `courses` on the region's grid, in their order. */
export function layChannels(
  grid: GridSize,
  shores: Shores,
  courses: Course[],
  throwIfCancelled: () => void,
): Channel[] {
  const claimedCells = new Map<number, ChannelCell>();
  return courses.flatMap(({ river, samples }) => {
    throwIfCancelled();
    return splitCourse(grid, shores, samples, claimedCells)
      .filter(
        (channel) => isWorthMapping(grid, shores, channel) && hasOutlet(grid, shores, channel),
      )
      .map((channel) => {
        const cells = gradeBed(shores, channel);
        cells.forEach((cell) => claimedCells.set(cell.index, cell));
        return { river, cells, junction: channel.junction };
      });
  });
}

/** Continues a stream in a straight line when the refined shore has moved past its mouth. */
function extendToWater(
  excerpt: PlanetExcerpt,
  shores: Shores,
  samples: CurveSample[],
): CurveSample[] {
  const grid = excerpt.regionGrid;
  const mouth: CurveSample | undefined = samples[samples.length - 1];
  if (!mouth || !isInsideGrid(grid, mouth.point)) return samples;
  const radius = Math.ceil(MAX_SHORE_SHIFT_CELLS * getMagnification(excerpt));
  const waterIndex = findNearestCell(
    grid,
    mouth.point,
    radius,
    (index) => !isDryCell(shores, index),
  );
  if (waterIndex === undefined) return samples;
  const waterPoint = getCellCenter(grid, waterIndex);
  const extension = range(1, radius + 1).map((step) => ({
    ...mouth,
    point: interpolatePoints(mouth.point, waterPoint, step / radius),
  }));
  return [...samples, ...extension];
}

/** Cuts a course where it leaves the grid, meets a claimed cell or comes out of the sea again. */
function splitCourse(
  grid: GridSize,
  { mask }: Shores,
  samples: CurveSample[],
  claimedCells: Map<number, ChannelCell>,
): Channel[] {
  const channels: Channel[] = [];
  const visitedIndices = new Set<number>();
  let channel: Channel | undefined;
  let isAtSea = false;
  samples.forEach(({ point, bedM, discharge }) => {
    const index = isInsideGrid(grid, point) ? getCellIndex(grid, point[0], point[1]) : undefined;
    if (index === undefined || claimedCells.has(index)) {
      if (channel && index !== undefined && !isAtSea) channel.junction = claimedCells.get(index);
      channel = undefined;
    } else if (!visitedIndices.has(index)) {
      if (!channel || (isAtSea && mask[index] === MASK_CLASS.land)) {
        channel = { cells: [] };
        channels.push(channel);
      }
      channel.cells.push({ index, point, bedM, discharge });
      visitedIndices.add(index);
      isAtSea = mask[index] === MASK_CLASS.sea;
    }
  });
  return channels;
}

function isOnEdge(grid: GridSize, { point }: ChannelCell): boolean {
  return !isInsideGrid(grid, point, -1);
}

function isWorthMapping(grid: GridSize, shores: Shores, { cells }: Channel): boolean {
  const dryCells = cells.filter(({ index }) => isDryCell(shores, index));
  return dryCells.length >= MIN_DRY_CELL_COUNT || dryCells.some((cell) => isOnEdge(grid, cell));
}

function hasOutlet(grid: GridSize, shores: Shores, { cells, junction }: Channel): boolean {
  const mouth = cells[cells.length - 1];
  return junction !== undefined || isOnEdge(grid, mouth) || !isDryCell(shores, mouth.index);
}

/** Keeps a bed on the side of sea level that `maskClass` gives its cell. */
export function clampBed(bedM: number, maskClass: number): number {
  return maskClass === MASK_CLASS.sea
    ? Math.min(bedM, -MIN_LAND_ELEVATION_M)
    : Math.max(bedM, MIN_LAND_ELEVATION_M);
}

/** Puts each cell's bed no lower than the next one downstream. */
function gradeBed({ mask, lakeSurfaces }: Shores, { cells, junction }: Channel): ChannelCell[] {
  let floorM = junction?.bedM ?? MIN_SEA_LEVEL + 1;
  const graded = [...cells].reverse().map(({ index, point, bedM, discharge }) => {
    floorM = Math.max(floorM, lakeSurfaces.get(index) ?? clampBed(bedM, mask[index]));
    return { index, point, bedM: floorM, discharge };
  });
  return graded.reverse();
}
