import { bboxClip } from '@turf/bbox-clip';
import { round } from 'es-toolkit';
import type { BBox, LineString, MultiLineString, MultiPolygon, Point as GeoPoint } from 'geojson';
import polygonClipping, { type Pair } from 'polygon-clipping';

import {
  getLonLat,
  KM_PER_DEGREE,
  type MapGrid,
  type Point,
  type RegionRect,
} from '@model/geometry';

const ANTIMERIDIAN_LON = 180;
/** About one metre. */
const DEGREE_PRECISION = 5;

/** The two sides of the antimeridian, and the shift that brings each into [-180, 180]. */
const HEMISPHERES: { box: BBox; lonShift: number }[] = [
  { box: [-180, -90, 180, 90], lonShift: 0 },
  { box: [180, -90, 540, 90], lonShift: -360 },
];

/** A map that is not part of a planet is centred on 0° N 0° E, at its true size on Earth. */
function getBounds({ width, height, kmPerCell, bounds }: MapGrid): RegionRect {
  const halfLon = (width * kmPerCell) / KM_PER_DEGREE / 2;
  const halfLat = (height * kmPerCell) / KM_PER_DEGREE / 2;
  return bounds ?? { lon0: -halfLon, lat0: -halfLat, lon1: halfLon, lat1: halfLat };
}

/** Longitudes east of the antimeridian exceed 180 until `finishPositions` shifts them. */
function projectPoints(grid: MapGrid, points: Point[]): Pair[] {
  const bounds = getBounds(grid);
  return points.map((point) => getLonLat(grid, bounds, point));
}

function finishPositions(positions: number[][], lonShift: number): Pair[] {
  return positions.map((position) => [
    round(position[0] + lonShift, DEGREE_PRECISION),
    round(position[1], DEGREE_PRECISION),
  ]);
}

function isBeyondAntimeridian(position: Pair): boolean {
  return position[0] > ANTIMERIDIAN_LON;
}

export function toPointGeometry(grid: MapGrid, point: Point): GeoPoint {
  const positions = projectPoints(grid, [point]);
  const { lonShift } = HEMISPHERES[positions.some(isBeyondAntimeridian) ? 1 : 0];
  return { type: 'Point', coordinates: finishPositions(positions, lonShift)[0] };
}

export function toLineGeometry(grid: MapGrid, points: Point[]): LineString | MultiLineString {
  const line = projectPoints(grid, points);
  if (!line.some(isBeyondAntimeridian))
    return { type: 'LineString', coordinates: finishPositions(line, 0) };
  const parts = HEMISPHERES.flatMap(({ box, lonShift }) => {
    const clipped = bboxClip({ type: 'LineString', coordinates: line }, box).geometry as
      LineString | MultiLineString;
    const lines = clipped.type === 'LineString' ? [clipped.coordinates] : clipped.coordinates;
    return lines.map((part) => finishPositions(part, lonShift));
  });
  return { type: 'MultiLineString', coordinates: parts.filter((part) => part.length > 1) };
}

export function toPolygonGeometry(grid: MapGrid, polygons: Point[][][]): MultiPolygon {
  const coordinates = polygons.flatMap((polygon) => {
    const rings = polygon.map((ring) => projectPoints(grid, ring));
    if (!rings[0].some(isBeyondAntimeridian))
      return [rings.map((ring) => finishPositions(ring, 0))];
    return HEMISPHERES.flatMap(({ box: [west, south, east, north], lonShift }) =>
      polygonClipping
        .intersection(rings, [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
          ],
        ])
        .map((part) => part.map((ring) => finishPositions(ring, lonShift))),
    );
  });
  return { type: 'MultiPolygon', coordinates };
}
