import { clamp, minBy } from 'es-toolkit';

import { KM_PER_DEGREE, type RegionRect } from './geometry';
import { cos, RADIANS_PER_DEGREE } from './portableMath';

// The Planet Viewer calls the functions marked as worklets on the UI thread.

/** Degrees east and north. */
export type LonLat = readonly [lon: number, lat: number];

/** Width over height on the ground, measured along the frame's middle parallel. */
const FRAME_ASPECT = 4 / 3;
export const MIN_FRAME_WIDTH_KM = 800;
export const DEFAULT_FRAME_WIDTH_KM = 2400;
export const MAX_FRAME_WIDTH_KM = 6000;

/** Keeps a frame off the pole itself, where no longitude span gives the required width. */
const MAX_EDGE_LATITUDE = 88;
/** Each round brings the height of an adjacent frame at least twice as close to 4:3. */
const HEIGHT_ITERATION_COUNT = 24;
/** Degrees. Rectangles that share an edge must not overlap through a rounding error. */
const OVERLAP_TOLERANCE = 1e-6;

/** The equivalent of `lon` in [-180, 180). */
export function wrapLongitude(lon: number): number {
  'worklet';
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function getFrameCenter({ lon0, lat0, lon1, lat1 }: RegionRect): LonLat {
  'worklet';
  return [(lon0 + lon1) / 2, (lat0 + lat1) / 2];
}

export function getFrameSizeKm(frame: RegionRect): { widthKm: number; heightKm: number } {
  const [, lat] = getFrameCenter(frame);
  return {
    widthKm: (frame.lon1 - frame.lon0) * getKmPerLongitudeDegree(lat),
    heightKm: (frame.lat1 - frame.lat0) * KM_PER_DEGREE,
  };
}

/** The 4:3 frame around `center`, within the size limits and short of the poles. */
export function createFrame([lon, lat]: LonLat, requestedWidthKm: number): RegionRect {
  const widthKm = clamp(requestedWidthKm, MIN_FRAME_WIDTH_KM, MAX_FRAME_WIDTH_KM);
  const halfHeight = widthKm / FRAME_ASPECT / KM_PER_DEGREE / 2;
  const centerLat = clamp(lat, halfHeight - MAX_EDGE_LATITUDE, MAX_EDGE_LATITUDE - halfHeight);
  const lonSpan = widthKm / getKmPerLongitudeDegree(centerLat);
  const lon0 = wrapLongitude(lon - lonSpan / 2);
  return { lon0, lat0: centerLat - halfHeight, lon1: lon0 + lonSpan, lat1: centerLat + halfHeight };
}

/** North-west, north-east, south-east, south-west. */
export function getFrameCorners({ lon0, lat0, lon1, lat1 }: RegionRect): LonLat[] {
  'worklet';
  return [
    [lon0, lat1],
    [lon1, lat1],
    [lon1, lat0],
    [lon0, lat0],
  ];
}

/** Pulls corner `cornerIndex` toward `pointer` along the diagonal. The opposite corner is fixed. */
export function resizeFrame(frame: RegionRect, cornerIndex: number, pointer: LonLat): RegionRect {
  const corners = getFrameCorners(frame);
  const [cornerLon, cornerLat] = corners[cornerIndex];
  const [anchorLon, anchorLat] = corners[(cornerIndex + 2) % corners.length];
  const lonGrowth = wrapLongitude(pointer[0] - cornerLon) / (cornerLon - anchorLon);
  const latGrowth = (pointer[1] - cornerLat) / (cornerLat - anchorLat);
  const widthKm = clamp(
    getFrameSizeKm(frame).widthKm * (1 + (lonGrowth + latGrowth) / 2),
    MIN_FRAME_WIDTH_KM,
    MAX_FRAME_WIDTH_KM,
  );
  const halfHeight = widthKm / FRAME_ASPECT / KM_PER_DEGREE / 2;
  const centerLat = clamp(
    anchorLat + Math.sign(cornerLat - anchorLat) * halfHeight,
    halfHeight - MAX_EDGE_LATITUDE,
    MAX_EDGE_LATITUDE - halfHeight,
  );
  const halfWidth = widthKm / getKmPerLongitudeDegree(centerLat) / 2;
  const centerLon = anchorLon + Math.sign(cornerLon - anchorLon) * halfWidth;
  return createFrame([centerLon, centerLat], widthKm);
}

/** Distance from the frame's centre as a share of its size: 0.5 on every edge. */
function getRelativeOffset(frame: RegionRect, [lon, lat]: LonLat): number {
  'worklet';
  const [centerLon, centerLat] = getFrameCenter(frame);
  return Math.max(
    Math.abs(wrapLongitude(lon - centerLon)) / (frame.lon1 - frame.lon0),
    Math.abs(lat - centerLat) / (frame.lat1 - frame.lat0),
  );
}

export function containsLonLat(frame: RegionRect, point: LonLat): boolean {
  'worklet';
  return getRelativeOffset(frame, point) <= 0.5;
}

export function areFramesOverlapping(first: RegionRect, second: RegionRect): boolean {
  const lonDistance = Math.abs(wrapLongitude(getFrameCenter(first)[0] - getFrameCenter(second)[0]));
  const lonOverlap = (first.lon1 - first.lon0 + second.lon1 - second.lon0) / 2 - lonDistance;
  const latOverlap = Math.min(first.lat1, second.lat1) - Math.max(first.lat0, second.lat0);
  return Math.min(lonOverlap, latOverlap) > OVERLAP_TOLERANCE;
}

/** The four frames that share one whole edge with `region`. */
export function getAdjacentFrames(
  region: RegionRect,
): Record<'north' | 'east' | 'south' | 'west', RegionRect> {
  const lonSpan = region.lon1 - region.lon0;
  const eastLon = wrapLongitude(region.lon1);
  const westLon = wrapLongitude(region.lon0 - lonSpan);
  return {
    north: { ...region, lat0: region.lat1, lat1: getFarEdgeLatitude(region.lat1, 1, lonSpan) },
    east: { ...region, lon0: eastLon, lon1: eastLon + lonSpan },
    south: { ...region, lat0: getFarEdgeLatitude(region.lat0, -1, lonSpan), lat1: region.lat0 },
    west: { ...region, lon0: westLon, lon1: westLon + lonSpan },
  };
}

/**
 * The unoccupied frame beside one of `regions` whose centre is nearest to `center`, if it is
 * within `tolerance`, a share of that frame's own size.
 */
export function findSnapFrame(
  center: LonLat,
  regions: readonly RegionRect[],
  tolerance: number,
): RegionRect | undefined {
  const candidates = regions
    .flatMap((region) => Object.values(getAdjacentFrames(region)))
    .filter((frame) => getRelativeOffset(frame, center) <= tolerance)
    .filter((frame) => !regions.some((region) => containsLonLat(region, getFrameCenter(frame))));
  return minBy(candidates, (frame) => getRelativeOffset(frame, center));
}

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * cos(lat * RADIANS_PER_DEGREE);
}

/** The height depends on the middle parallel, which depends on the height: iterate to the solution. */
function getFarEdgeLatitude(nearEdgeLat: number, direction: 1 | -1, lonSpan: number): number {
  let latSpan = 0;
  for (let iteration = 0; iteration < HEIGHT_ITERATION_COUNT; iteration++) {
    const middleLat = nearEdgeLat + (direction * latSpan) / 2;
    latSpan = (lonSpan * cos(middleLat * RADIANS_PER_DEGREE)) / FRAME_ASPECT;
  }
  return nearEdgeLat + direction * latSpan;
}
