import { clamp, range } from 'es-toolkit';

import { resolveColumn } from '@grid/neighbors';
import { sampleField } from '@grid/resample';
import type { GridSize, MapGrid, Point, Rect, RegionRect } from '@model/geometry';
import type { WorldMap } from '@model/worldMap';

/** The planet's cells under a region, with a margin. Its own cells are the planet's, shifted. */
export interface PlanetWindow {
  planet: WorldMap;
  grid: MapGrid;
  /** The planet's column and row of the top left cell. The column is not wrapped. */
  originX: number;
  originY: number;
  /** By cell of the window, the index of the planet's cell. */
  planetIndices: Int32Array;
  /** Where the region lies, in cells of the window. */
  regionRect: Rect;
  regionGrid: MapGrid;
}

/** Nothing that a region inherits depends on planet cells farther away than this. */
const MARGIN_CELLS = 5;
/** Edges are rounded to this part of a cell, so that two regions compute exactly the same one. */
const EDGE_PRECISION = 1024;

export function createPlanetWindow(
  planet: WorldMap,
  regionGrid: MapGrid,
  bounds: RegionRect,
): PlanetWindow {
  const convertToCells = (degrees: number): number =>
    Math.round((degrees / 360) * planet.grid.width * EDGE_PRECISION) / EDGE_PRECISION;
  const [left, right] = [bounds.lon0, bounds.lon1].map((lon) => convertToCells(lon + 180));
  const [top, bottom] = [bounds.lat1, bounds.lat0].map((lat) => convertToCells(90 - lat));
  const originX = Math.floor(left) - MARGIN_CELLS;
  const originY = Math.floor(top) - MARGIN_CELLS;
  const width = Math.ceil(right) + MARGIN_CELLS - originX;
  const height = Math.ceil(bottom) + MARGIN_CELLS - originY;
  const columns = range(width).map((column) => resolveColumn(planet.grid, originX + column));
  const rows = range(height).map((row) => clamp(originY + row, 0, planet.grid.height - 1));
  return {
    planet,
    regionGrid,
    originX,
    originY,
    grid: { width, height, kmPerCell: planet.grid.kmPerCell },
    planetIndices: new Int32Array(width * height).map(
      (_, index) => rows[Math.floor(index / width)] * planet.grid.width + columns[index % width],
    ),
    regionRect: { x: left - originX, y: top - originY, width: right - left, height: bottom - top },
  };
}

/** The window's part of one of the planet's layers. */
export function cropLayer({ planetIndices }: PlanetWindow, layer: ArrayLike<number>): Float32Array {
  return new Float32Array(planetIndices.length).map((_, index) => layer[planetIndices[index]]);
}

/** Converts a point of the planet to the region's cells. The result may lie outside the region. */
export function convertToRegion(window: PlanetWindow, [x, y]: Point): Point {
  const { planet, grid, originX, originY, regionRect, regionGrid } = window;
  const lapCount = Math.round((x - originX - grid.width / 2) / planet.grid.width);
  const windowX = x - lapCount * planet.grid.width - originX;
  return [
    ((windowX - regionRect.x) * regionGrid.width) / regionRect.width,
    ((y - originY - regionRect.y) * regionGrid.height) / regionRect.height,
  ];
}

export function isInsideGrid({ width, height }: GridSize, point: Point, marginCells = 0): boolean {
  const [x, y] = [point[0] + marginCells, point[1] + marginCells];
  return x >= 0 && y >= 0 && x < width + 2 * marginCells && y < height + 2 * marginCells;
}

/** The height of a planet cell in region cells. */
export function getMagnification({ regionGrid, regionRect }: PlanetWindow): number {
  return regionGrid.height / regionRect.height;
}

/**
 * Where each column and row of a grid of `size` samples `rect`. The outermost ones sample the edge
 * itself, so the cells on either side of an edge that two regions share get the same value.
 */
export function getSamplePositions(rect: Rect, size: GridSize): { xs: number[]; ys: number[] } {
  const listPositions = (start: number, length: number, count: number): number[] => [
    start,
    ...range(1, count - 1).map((index) => start + (length * (index + 0.5)) / count),
    start + length,
  ];
  return {
    xs: listPositions(rect.x, rect.width, size.width),
    ys: listPositions(rect.y, rect.height, size.height),
  };
}

export function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

/** Interpolates the part `rect` of `field` onto a grid of `size`. */
export function resampleField(
  grid: MapGrid,
  field: Float32Array,
  rect: Rect,
  size: GridSize,
): Float32Array {
  const { xs, ys } = getSamplePositions(rect, size);
  const { width, height } = size;
  return new Float32Array(width * height).map((_, index) =>
    sampleField(grid, field, xs[index % width], ys[(index / width) | 0]),
  );
}

/** Copies the part `rect` of `labels` onto a grid of `size`, each cell from the nearest one. */
export function resampleLabels(
  grid: MapGrid,
  labels: Uint16Array,
  rect: Rect,
  size: GridSize,
): Uint16Array {
  const { xs, ys } = getSamplePositions(rect, size);
  const { width, height } = size;
  const columns = new Int32Array(xs);
  const resampled = new Uint16Array(width * height);
  for (let row = 0; row < height; row++) {
    const sourceStart = Math.floor(ys[row]) * grid.width;
    const start = row * width;
    for (let column = 0; column < width; column++) {
      resampled[start + column] = labels[sourceStart + columns[column]];
    }
  }
  return resampled;
}
