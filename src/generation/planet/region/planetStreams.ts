import { orderBy } from 'es-toolkit';

import { getTypicalDischarge } from '@generation/erosion/discharge';
import { NO_RECEIVER } from '@generation/types';
import { createNeighborOffsets } from '@grid/neighbors';
import type { MapGrid, Point } from '@model/geometry';
import type { PlanetExcerpt, PlanetStream } from '@model/planetExcerpt';
import { BIOME } from '@model/terrain';

import { createCellHash } from './keyedDetail';
import { convertToRegion, listPlanetIndices } from './sampling';

/** Streams from this many temperate planet cells upward keep their course in every region. */
const MIN_BASIN_CELL_COUNT = 14;
/** In a large region, only streams that also drain this many of its own cells do. */
const MIN_REGION_BASIN_CELL_COUNT = 400;
/** Keeps a stream from following the eight directions of the grid. In planet cells. */
const NODE_JITTER_CELLS = 0.6;

/** The planet's rivers in the excerpt and their larger feeders. A trunk precedes its tributaries. */
export function listPlanetStreams(excerpt: PlanetExcerpt): PlanetStream[] {
  const sortStreams = (streams: PlanetStream[]): PlanetStream[] =>
    orderBy(
      streams,
      [
        ({ nodes }) => nodes[nodes.length - 1].bedM,
        ({ nodes }) => -nodes[nodes.length - 1].discharge,
        ({ nodes }) => nodes[0].planetIndex,
        ({ river }) => river?.id,
      ],
      ['asc'],
    );
  return [...sortStreams(excerpt.rivers), ...sortStreams(traceFeeders(excerpt))];
}

/** The streams that only the planet's `flowAccum` layer records. Each ends on a node of another. */
function traceFeeders(excerpt: PlanetExcerpt): PlanetStream[] {
  const { grid, rivers, originX, originY } = excerpt;
  const { elevation, biome, flowAccum: discharges } = excerpt.layers;
  const planetIndices = listPlanetIndices(excerpt);
  const receivers = inferReceivers(grid, elevation, discharges, getMinDischarge(excerpt));
  const mainDonors = new Map<number, number>();
  receivers.forEach((receiver, index) => {
    const mainDonor = mainDonors.get(receiver);
    if (mainDonor === undefined || discharges[index] > discharges[mainDonor])
      mainDonors.set(receiver, index);
  });
  const riverPoints = new Map(
    rivers.flatMap(({ nodes }) => nodes.map((node) => [node.planetIndex, node.point] as const)),
  );
  const [hashX, hashY] = ['streamX', 'streamY'].map((name) => createCellHash(excerpt, name, 1));
  const getPoint = (index: number): Point => {
    const [column, row] = [index % grid.width, Math.floor(index / grid.width)];
    return (
      riverPoints.get(planetIndices[index]) ??
      convertToRegion(excerpt, [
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
    const nodes = cells.map((index, nodeIndex) => ({
      point: getPoint(index),
      planetIndex: planetIndices[index],
      bedM: elevation[index],
      // The last cell holds the discharge of the trunk.
      discharge: discharges[cells[Math.max(0, Math.min(nodeIndex, cells.length - 2))]],
    }));
    const mouth = cells[cells.length - 1];
    return { nodes, isTributary: elevation[mouth] > 0 && biome[mouth] !== BIOME.lake };
  });
}

/** Depends only on the region's span of longitude, which adjacent regions share. */
function getMinDischarge({ grid, regionGrid, regionRect }: PlanetExcerpt): number {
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
