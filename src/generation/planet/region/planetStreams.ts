import { minBy, orderBy } from 'es-toolkit';

import { getTypicalDischarge } from '@generation/erosion/discharge';
import { NO_RECEIVER } from '@generation/types';
import { createNeighborOffsets } from '@grid/neighbors';
import { getCellIndex, type MapGrid, type Point } from '@model/geometry';
import type { River } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import { createCellHash } from './keyedDetail';
import {
  convertToRegion,
  cropLayer,
  getMagnification,
  isInsideGrid,
  type PlanetWindow,
} from './planetWindow';

export interface StreamNode {
  /** In the region's cells. */
  point: Point;
  planetIndex: number;
  discharge: number;
}

/** A watercourse of the planet, from source to mouth. It may run beyond the region. */
export interface PlanetStream {
  /** Absent for a stream that is too small to be on the planet's map. */
  river?: River;
  nodes: StreamNode[];
}

/** Streams from this many temperate planet cells upward keep their course in every region. */
const MIN_BASIN_CELL_COUNT = 14;
/** In a large region, only streams that also drain this many of its own cells do. */
const MIN_REGION_BASIN_CELL_COUNT = 400;
/** Keeps a stream from following the eight directions of the grid. In planet cells. */
const NODE_JITTER_CELLS = 0.6;
/** The points of a river are at most this many planet cells apart. */
const MAX_POINT_SPACING_CELLS = 3;
const MAX_CUT_GAP_CELLS = 5;

/** The planet's rivers in the window and their larger feeders. A trunk precedes its tributaries. */
export function listPlanetStreams(window: PlanetWindow): PlanetStream[] {
  const { elevation } = window.planet.terrain.layers;
  const rivers = listMappedRivers(window);
  const sortStreams = (streams: PlanetStream[]): PlanetStream[] =>
    orderBy(
      streams,
      [
        ({ nodes }) => elevation[nodes[nodes.length - 1].planetIndex],
        ({ nodes }) => -nodes[nodes.length - 1].discharge,
        ({ nodes }) => nodes[0].planetIndex,
        ({ river }) => river?.id,
      ],
      ['asc'],
    );
  return [...sortStreams(rivers), ...sortStreams(traceFeeders(window, rivers))];
}

function listMappedRivers(window: PlanetWindow): PlanetStream[] {
  const { planet, regionGrid } = window;
  const marginCells = MAX_POINT_SPACING_CELLS * getMagnification(window);
  return planet.terrain.rivers
    .filter(({ points }) =>
      points.some((point) => isInsideGrid(regionGrid, convertToRegion(window, point), marginCells)),
    )
    .map((river) => ({
      river,
      nodes: [...river.points, ...findContinuation(planet, river)].map((point, position) => ({
        point: convertToRegion(window, point),
        planetIndex: getCellIndex(planet.grid, ...point),
        discharge: river.pointDischarges[Math.min(position, river.points.length - 1)],
      })),
    }));
}

/** A planet's rivers are cut at the antimeridian. Finds the point, if any, at which one resumes. */
function findContinuation({ grid, terrain }: WorldMap, river: River): Point[] {
  const end = river.points[river.points.length - 1];
  if (end[0] >= 1 && end[0] < grid.width - 1) return [];
  const getElevation = (point: Point): number =>
    terrain.layers.elevation[getCellIndex(grid, ...point)];
  const getGap = (point: Point): number => {
    const columnGap = Math.abs(point[0] - end[0]);
    return Math.min(columnGap, grid.width - columnGap) + Math.abs(point[1] - end[1]);
  };
  const candidates = terrain.rivers
    .flatMap((other) => (other === river ? [] : other.points))
    .filter(
      (point) => getGap(point) <= MAX_CUT_GAP_CELLS && getElevation(point) <= getElevation(end),
    );
  const nearest = minBy(candidates, getGap);
  return nearest ? [nearest] : [];
}

/** The streams that only the planet's `flowAccum` layer records. Each ends on a node of another. */
function traceFeeders(window: PlanetWindow, rivers: PlanetStream[]): PlanetStream[] {
  const { planet, grid, planetIndices, originX, originY } = window;
  const discharges = cropLayer(window, planet.terrain.layers.flowAccum);
  const receivers = inferReceivers(
    grid,
    cropLayer(window, planet.terrain.layers.elevation),
    discharges,
    getMinDischarge(window),
  );
  const mainDonors = new Map<number, number>();
  receivers.forEach((receiver, index) => {
    const rival = mainDonors.get(receiver);
    if (rival === undefined || discharges[index] > discharges[rival])
      mainDonors.set(receiver, index);
  });
  const riverPoints = new Map(
    rivers.flatMap(({ nodes }) => nodes.map((node) => [node.planetIndex, node.point] as const)),
  );
  const [hashX, hashY] = ['streamX', 'streamY'].map((name) => createCellHash(window, name, 1));
  const getPoint = (index: number): Point => {
    const [column, row] = [index % grid.width, Math.floor(index / grid.width)];
    return (
      riverPoints.get(planetIndices[index]) ??
      convertToRegion(window, [
        originX + column + 0.5 + NODE_JITTER_CELLS * (hashX(column, row) - 0.5),
        originY + row + 0.5 + NODE_JITTER_CELLS * (hashY(column, row) - 0.5),
      ])
    );
  };

  const sourceIndices = Array.from(receivers.keys()).filter((index) => !mainDonors.has(index));
  return sourceIndices.map((source) => {
    const cells = [source];
    for (let index = source; !riverPoints.has(planetIndices[index]);) {
      const receiver = receivers.get(index) ?? NO_RECEIVER;
      if (receiver !== NO_RECEIVER) cells.push(receiver);
      if (receiver === NO_RECEIVER || mainDonors.get(receiver) !== index) break;
      index = receiver;
    }
    const nodes = cells.map((index, position) => ({
      point: getPoint(index),
      planetIndex: planetIndices[index],
      // The last cell holds the discharge of the trunk.
      discharge: discharges[cells[Math.max(0, Math.min(position, cells.length - 2))]],
    }));
    return { nodes };
  });
}

/** Depends only on the region's span of longitude, which adjacent regions share. */
function getMinDischarge({ grid, regionGrid, regionRect }: PlanetWindow): number {
  const cellShare = regionRect.width / regionGrid.width;
  return getTypicalDischarge(
    grid,
    Math.max(MIN_BASIN_CELL_COUNT, MIN_REGION_BASIN_CELL_COUNT * cellShare * cellShare),
  );
}

/** A map stores no receivers. A cell's is its least larger neighbour that lies no higher. */
function inferReceivers(
  grid: MapGrid,
  elevation: Float32Array,
  discharges: Float32Array,
  minDischarge: number,
): Map<number, number> {
  const offsetsByColumn = createNeighborOffsets(grid);
  const receivers = new Map<number, number>();
  discharges.forEach((discharge, index) => {
    if (discharge < minDischarge) return;
    let receiver = NO_RECEIVER;
    offsetsByColumn[index % grid.width].forEach((offset) => {
      const gain = discharges[index + offset] - discharge;
      const drop = elevation[index] - elevation[index + offset];
      const isDownstream = gain >= 0 && drop >= 0 && gain + drop > 0;
      if (
        isDownstream &&
        (receiver === NO_RECEIVER || discharges[index + offset] < discharges[receiver])
      ) {
        receiver = index + offset;
      }
    });
    receivers.set(index, receiver);
  });
  return receivers;
}
