import { range, sumBy } from 'es-toolkit';

import { getCountyCellIndex, groupConnectedCounties } from '@model/adjacency';
import { getCellCenter } from '@model/geometry';
import { SEA_SIDE } from '@model/topology';

import { createDistanceMetric, type DistanceMetric } from '../positions';
import { getRiverDischarges } from '../riverSizes';
import { findNeighborPairs } from '../triangulate';
import type { Geography, Position } from '../types';

export interface CountyLink {
  countyId: number;
  /** The effort to extend a unit across the link, in cells of level ground. */
  cost: number;
  /** Mean height of the border above the sea in metres, with a great river counted as a ridge. */
  altitude: number;
  isOverWater: boolean;
}

export interface CountyNode extends Position {
  id: number;
  /** Dry land, in cells; 0 for a county under water. */
  area: number;
  /** Of all counties that can be reached from this one by land, in cells. */
  landmassArea: number;
  elevation: number;
  biome: number;
  links: CountyLink[];
}

export interface CountyGraph {
  /** By county id. */
  nodes: CountyNode[];
  getDistance: DistanceMetric;
}

/** Barriers, as the distance in cells that takes the same effort. */
const GREAT_RIVER_COST = 300;
const COST_PER_METER_OF_RIDGE = 0.22;

const GREAT_RIVER_ALTITUDE_M = 1500;
/** A border this short doubles the cost of crossing it, which keeps units compact. */
const NARROW_BORDER_CELLS = 5;
const WATER_COST_PER_CELL = 8;
const BORDER_SAMPLE_COUNT = 2;

/** The mean elevation of an arc, and the share of it that follows a great river. */
function measureBorder(
  geography: Geography,
  arcIndex: number,
  greatDischarge: number,
): { elevation: number; riverShare: number } {
  const { width } = geography.grid;
  const { elevation, flowAccum } = geography.terrain.layers;
  const { arcOffsets, coordinates } = geography.topology;
  const start = arcOffsets[arcIndex];
  const pointCount = arcOffsets[arcIndex + 1] - start;
  const border = { elevation: 0, riverShare: 0 };
  for (let sample = 1; sample <= BORDER_SAMPLE_COUNT; sample++) {
    const pointIndex = start + Math.floor((sample * pointCount) / (BORDER_SAMPLE_COUNT + 1));
    // The top left of the four cells around the point, which lie on both sides of the border.
    const column = Math.trunc(coordinates[2 * pointIndex] - 0.5);
    const cell = Math.trunc(coordinates[2 * pointIndex + 1] - 0.5) * width + column;
    const below = cell + width;
    const discharge = Math.max(
      flowAccum[cell],
      flowAccum[cell + 1],
      flowAccum[below],
      flowAccum[below + 1],
    );
    border.elevation += elevation[cell] / BORDER_SAMPLE_COUNT;
    if (discharge >= greatDischarge) border.riverShare += 1 / BORDER_SAMPLE_COUNT;
  }
  return border;
}

function addLink(
  from: CountyNode,
  to: CountyNode,
  { cost, altitude, isOverWater }: Omit<CountyLink, 'countyId'>,
): void {
  from.links.push({ countyId: to.id, cost, altitude, isOverWater });
  to.links.push({ countyId: from.id, cost, altitude, isOverWater });
}

function linkByLand(geography: Geography, { nodes, getDistance }: CountyGraph): void {
  const { grid, seaLevel, topology } = geography;
  const greatDischarge = getRiverDischarges(grid).great;
  topology.arcRightCountyIds.forEach((rightId, arcIndex) => {
    if (rightId < 0) return;
    const left = nodes[topology.arcLeftCountyIds[arcIndex]];
    const right = nodes[rightId];
    const { elevation, riverShare } = measureBorder(geography, arcIndex, greatDischarge);
    const ridgeHeight = Math.max(0, elevation - (left.elevation + right.elevation) / 2);
    const barrier = GREAT_RIVER_COST * riverShare + COST_PER_METER_OF_RIDGE * ridgeHeight;
    const lengthCells = Math.max(1, topology.arcLengthsKm[arcIndex] / grid.kmPerCell);
    const cost = (getDistance(left, right) + barrier) * (1 + NARROW_BORDER_CELLS / lengthCells);
    const altitude = elevation - seaLevel + GREAT_RIVER_ALTITUDE_M * riverShare;
    addLink(left, right, { cost, altitude, isOverWater: false });
  });
}

/** Sets each `landmassArea`, and returns by county id the id of the first county of its landmass. */
function measureLandmasses(nodes: CountyNode[]): Int32Array {
  const landmassIds = new Int32Array(nodes.length);
  groupConnectedCounties(range(nodes.length), (id) => nodes[id].links).forEach((countyIds) => {
    const landmassArea = sumBy(countyIds, (id) => nodes[id].area);
    countyIds.forEach((id) => {
      landmassIds[id] = countyIds[0];
      nodes[id].landmassArea = landmassArea;
    });
  });
  return landmassIds;
}

/** Links counties that share a border, and those that face each other across water. */
export function buildCountyGraph(geography: Geography): CountyGraph {
  const { grid, terrain, topology } = geography;
  const nodes = Array.from(topology.countyAreasKm2, (areaKm2, id): CountyNode => {
    const cellIndex = getCountyCellIndex(topology, id);
    const [x, y] = getCellCenter(grid, cellIndex);
    const area = areaKm2 / (grid.kmPerCell * grid.kmPerCell);
    const elevation = terrain.layers.elevation[cellIndex];
    const biome = terrain.layers.biome[cellIndex];
    return { id, x, y, area, landmassArea: area, elevation, biome, links: [] };
  });
  const graph = { nodes, getDistance: createDistanceMetric(grid) };
  linkByLand(geography, graph);
  const landmassIds = measureLandmasses(nodes);
  const coastalIds = new Set(
    topology.arcLeftCountyIds.filter(
      (_, arcIndex) => topology.arcRightCountyIds[arcIndex] === SEA_SIDE,
    ),
  );
  findNeighborPairs(nodes.filter(({ id, area }) => area === 0 || coastalIds.has(id))).forEach(
    ({ from, to }) => {
      if (landmassIds[from.id] === landmassIds[to.id]) return;
      const cost = WATER_COST_PER_CELL * graph.getDistance(from, to);
      addLink(from, to, { cost, altitude: 0, isOverWater: true });
    },
  );
  return graph;
}
