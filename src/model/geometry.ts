import { sumBy } from 'es-toolkit';

import { asin, cos, RADIANS_PER_DEGREE, sin } from './portableMath';

/** A position in cells. The origin is the top left corner; cell (0, 0) has its centre at 0.5. */
export type Point = readonly [x: number, y: number];

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * West, south, east and north edges in degrees. `lon0` is in [-180, 180) and `lon1 > lon0`, so
 * `lon1` exceeds 180 when the rectangle crosses the antimeridian.
 */
export interface RegionRect {
  lon0: number;
  lat0: number;
  lon1: number;
  lat1: number;
}

export interface GridSize {
  width: number;
  height: number;
}

export interface MapGrid extends GridSize {
  /** North-south extent of a cell. Cells are square unless the grid has `bounds`. */
  kmPerCell: number;
  /** Equirectangular extent of a planet or planet region. */
  bounds?: RegionRect;
}

export const PLANET_RADIUS_KM = 6371;
export const KM_PER_DEGREE = PLANET_RADIUS_KM * RADIANS_PER_DEGREE;
export const PLANET_BOUNDS: RegionRect = { lon0: -180, lat0: -90, lon1: 180, lat1: 90 };

/** Whether the first and last columns are neighbours, as on a whole planet. */
export function isWrapped(grid: MapGrid): boolean {
  return grid.bounds !== undefined && grid.bounds.lon1 - grid.bounds.lon0 === 360;
}

/** A positive `marginCells` extends the grid on every side, and a negative one shrinks it. */
export function isInsideGrid({ width, height }: GridSize, point: Point, marginCells = 0): boolean {
  const x = point[0] + marginCells;
  const y = point[1] + marginCells;
  return x >= 0 && y >= 0 && x < width + 2 * marginCells && y < height + 2 * marginCells;
}

/** Layer index of the cell that contains the position. Positions outside the grid are clamped. */
export function getCellIndex({ width, height }: GridSize, x: number, y: number): number {
  const column = x < 1 ? 0 : x >= width ? width - 1 : Math.floor(x);
  const row = y < 1 ? 0 : y >= height ? height - 1 : Math.floor(y);
  return row * width + column;
}

export function getCellCenter({ width }: GridSize, cellIndex: number): Point {
  return [(cellIndex % width) + 0.5, Math.floor(cellIndex / width) + 0.5];
}

export function getLonLat(
  grid: GridSize,
  bounds: RegionRect,
  [x, y]: Point,
): [lon: number, lat: number] {
  return [
    bounds.lon0 + (x / grid.width) * (bounds.lon1 - bounds.lon0),
    bounds.lat1 - (y / grid.height) * (bounds.lat1 - bounds.lat0),
  ];
}

/** East-west extent of a cell at the vertical position `y`. */
export function getCellWidthKm(grid: MapGrid, y: number): number {
  const { bounds } = grid;
  if (!bounds) return grid.kmPerCell;
  const [, lat] = getLonLat(grid, bounds, [0, y]);
  const degreesPerCell = (bounds.lon1 - bounds.lon0) / grid.width;
  return degreesPerCell * KM_PER_DEGREE * cos(lat * RADIANS_PER_DEGREE);
}

/** The width of a cell over its height: 1 on a flat map, and less toward a pole. */
export function getCellAspect(grid: MapGrid, y: number): number {
  return getCellWidthKm(grid, y) / grid.kmPerCell;
}

export function getCellAreaKm2(grid: MapGrid, y: number): number {
  return getCellWidthKm(grid, y) * grid.kmPerCell;
}

/** Straight distance on a flat grid; great-circle distance on a planet or region. */
export function getDistanceKm(grid: MapGrid, from: Point, to: Point): number {
  if (!grid.bounds) {
    const deltaX = to[0] - from[0];
    const deltaY = to[1] - from[1];
    return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * grid.kmPerCell;
  }
  const [fromLon, fromLat] = getLonLat(grid, grid.bounds, from);
  const [toLon, toLat] = getLonLat(grid, grid.bounds, to);
  const latFactor = cos(fromLat * RADIANS_PER_DEGREE) * cos(toLat * RADIANS_PER_DEGREE);
  const haversine = getHaversine(toLat - fromLat) + latFactor * getHaversine(toLon - fromLon);
  return 2 * PLANET_RADIUS_KM * asin(Math.sqrt(Math.min(1, haversine)));
}

function getHaversine(angleDeg: number): number {
  const halfSine = sin((angleDeg * RADIANS_PER_DEGREE) / 2);
  return halfSine * halfSine;
}

export function getPathLengthKm(grid: MapGrid, points: readonly Point[]): number {
  return sumBy(points.slice(1), (point, index) => getDistanceKm(grid, points[index], point));
}
