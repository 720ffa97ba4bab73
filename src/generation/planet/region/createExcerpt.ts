import { clamp, mapValues, minBy, pick } from 'es-toolkit';

import { findNearestCell } from '@grid/disc';
import { resolveColumn } from '@grid/neighbors';
import {
  findFrameProblem,
  MAX_REGION_LATITUDE,
  MIN_REGION_LAND_SHARE,
  type FrameProblem,
} from '@model/frameProblems';
import {
  getCellIndex,
  isInsideGrid,
  type MapGrid,
  type Point,
  type RegionRect,
} from '@model/geometry';
import { listEntityNames } from '@model/inheritedNames';
import { getGridSize } from '@model/limits';
import type { ExcerptLayout, PlanetExcerpt, PlanetStream } from '@model/planetExcerpt';
import { getFrameSizeKm } from '@model/regionFrame';
import { BIOME, type LayerName, type River, type TerrainLayers } from '@model/terrain';
import { isDryLand } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { convertToRegion, getMagnification } from './sampling';

/** Nothing that a region inherits depends on planet cells farther away than this. */
const MARGIN_CELLS = 5;
/** Edges are rounded to this part of a cell, so that two regions compute exactly the same one. */
const EDGE_PRECISION = 1024;
/** The widest gap that the cut at the antimeridian leaves in a river. */
const MAX_CUT_GAP_CELLS = 5;
/** A smoothed shore lies within this many cells of its lake. */
const SHORE_SEARCH_CELLS = 3;

const FRAME_PROBLEM_MESSAGES: Record<FrameProblem, string> = {
  nearPole: `is too near a pole: it reaches beyond latitude ${MAX_REGION_LATITUDE}`,
  tooLittleLand: `has too little land: less than ${100 * MIN_REGION_LAND_SHARE}% of its area`,
};

/** The input of Planet Region mode. Throws if `bounds` cannot become a region of `planet`. */
export function createPlanetExcerpt(planet: WorldMap, bounds: RegionRect): PlanetExcerpt {
  const problem = findFrameProblem(planet, bounds);
  if (problem) {
    const edges = [bounds.lon0, bounds.lat0, bounds.lon1, bounds.lat1];
    throw new Error(`The region ${edges.join()} ${FRAME_PROBLEM_MESSAGES[problem]}`);
  }
  const { terrain, politics } = planet;
  const layout = layOutExcerpt(planet.grid, bounds);
  return {
    ...layout,
    ...pick(terrain, ['plates', 'plateBoundaries', 'features', 'deposits']),
    seed: planet.seed,
    layers: mapValues(terrain.layers, (layer) => cropLayer(layer, layout)),
    rivers: listRivers(planet, layout),
    lakes: listLakes(planet),
    politics: { ...politics, roads: [] },
    names: listEntityNames(planet).map(({ name }) => name),
  };
}

function layOutExcerpt(planetGrid: MapGrid, bounds: RegionRect): ExcerptLayout {
  const convertToCells = (degrees: number): number =>
    Math.round((degrees / 360) * planetGrid.width * EDGE_PRECISION) / EDGE_PRECISION;
  const [left, right] = [bounds.lon0, bounds.lon1].map((lon) => convertToCells(lon + 180));
  const [top, bottom] = [bounds.lat1, bounds.lat0].map((lat) => convertToCells(90 - lat));
  const originX = Math.floor(left) - MARGIN_CELLS;
  const originY = Math.floor(top) - MARGIN_CELLS;
  const size = getGridSize('planetRegion');
  return {
    planetGrid,
    originX,
    originY,
    grid: {
      width: Math.ceil(right) + MARGIN_CELLS - originX,
      height: Math.ceil(bottom) + MARGIN_CELLS - originY,
      kmPerCell: planetGrid.kmPerCell,
    },
    regionRect: { x: left - originX, y: top - originY, width: right - left, height: bottom - top },
    regionGrid: { ...size, bounds, kmPerCell: getFrameSizeKm(bounds).heightKm / size.height },
  };
}

/** Copies whole rows, since this runs on the JavaScript thread. A row can wrap at the antimeridian. */
function cropLayer(
  layer: TerrainLayers[LayerName],
  { planetGrid, grid, originX, originY }: ExcerptLayout,
): Float32Array {
  const cropped = new Float32Array(grid.width * grid.height);
  const firstColumn = resolveColumn(planetGrid, originX);
  const westWidth = Math.min(grid.width, planetGrid.width - firstColumn);
  const eastWidth = grid.width - westWidth;
  for (let row = 0; row < grid.height; row++) {
    const rowStart = clamp(originY + row, 0, planetGrid.height - 1) * planetGrid.width;
    const westStart = rowStart + firstColumn;
    cropped.set(layer.subarray(westStart, westStart + westWidth), row * grid.width);
    cropped.set(layer.subarray(rowStart, rowStart + eastWidth), row * grid.width + westWidth);
  }
  return cropped;
}

function listRivers(planet: WorldMap, layout: ExcerptLayout): PlanetStream[] {
  const { layers, rivers } = planet.terrain;
  const marginCells = MARGIN_CELLS * getMagnification(layout);
  const isNear = (point: Point): boolean =>
    isInsideGrid(layout.regionGrid, convertToRegion(layout, point), marginCells);
  return rivers
    .filter(({ points }) => points.some(isNear))
    .map((river) => {
      const nodes = [...river.points, ...findContinuation(planet, river)].map(
        (point, pointIndex) => {
          const planetIndex = getCellIndex(planet.grid, ...point);
          return {
            point: convertToRegion(layout, point),
            planetIndex,
            bedM: layers.elevation[planetIndex],
            discharge: river.pointDischarges[Math.min(pointIndex, river.points.length - 1)],
          };
        },
      );
      const isTributary = isDryLand(layers, 0, nodes[nodes.length - 1].planetIndex);
      return { river: pick(river, ['id', 'name']), nodes, isTributary };
    });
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

function listLakes({ grid, terrain }: WorldMap): PlanetExcerpt['lakes'] {
  const { biome, elevation } = terrain.layers;
  const isLake = (index: number): boolean => biome[index] === BIOME.lake;
  return terrain.lakes.flatMap((lake) => {
    const index = findNearestCell(grid, lake.rings[0][0], SHORE_SEARCH_CELLS, isLake);
    return index === undefined ? [] : [{ lake, surfaceM: elevation[index] }];
  });
}
