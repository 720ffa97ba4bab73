import type { Point, RegionRect } from '@model/geometry';
import { RADIANS_PER_DEGREE } from '@model/portableMath';
import { wrapLongitude, type LonLat } from '@model/regionFrame';

// These run on the UI thread for every frame, where d3-geo cannot: its functions are not worklets.

export type ProjectionName = 'globe' | 'flat';

/** An orthographic or equirectangular view of a planet. Lengths are in screen points. */
export interface PlanetView {
  projection: ProjectionName;
  /** The position shown at `centerX`, `centerY`, in degrees. */
  lon: number;
  lat: number;
  /** The length of one radian at the centre: on the globe, its radius. */
  radius: number;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export interface ScreenPosition {
  x: number;
  y: number;
  /** 1 where the surface faces the viewer, 0 on the horizon, and negative on the far side. */
  facing: number;
}

/** On the flat map, which repeats, the result is the copy of `lon` nearest to `referenceLon`. */
export function projectLonLat(
  view: PlanetView,
  [lon, lat]: LonLat,
  referenceLon: number,
): ScreenPosition {
  'worklet';
  const lonOffset = wrapLongitude(referenceLon - view.lon) + lon - referenceLon;
  const lonRad = lonOffset * RADIANS_PER_DEGREE;
  const latRad = lat * RADIANS_PER_DEGREE;
  const tiltRad = view.lat * RADIANS_PER_DEGREE;
  if (view.projection === 'flat') {
    const y = view.centerY - (latRad - tiltRad) * view.radius;
    return { x: view.centerX + lonRad * view.radius, y, facing: 1 };
  }
  const forward = Math.cos(latRad) * Math.cos(lonRad);
  const right = Math.cos(latRad) * Math.sin(lonRad);
  const up = Math.sin(latRad) * Math.cos(tiltRad) - forward * Math.sin(tiltRad);
  const facing = Math.sin(latRad) * Math.sin(tiltRad) + forward * Math.cos(tiltRad);
  // A position on the far side moves out to the horizon, which clips a shape that crosses it.
  const radius = facing < 0 ? view.radius / Math.hypot(right, up) : view.radius;
  return { x: view.centerX + right * radius, y: view.centerY - up * radius, facing };
}

/** The position under a screen point; undefined in the space around the planet. */
export function unprojectPoint(view: PlanetView, [x, y]: Point): LonLat | undefined {
  'worklet';
  const right = (x - view.centerX) / view.radius;
  const up = (view.centerY - y) / view.radius;
  if (view.projection === 'flat') {
    const lat = view.lat + up / RADIANS_PER_DEGREE;
    if (Math.abs(lat) > 90) return undefined;
    return [wrapLongitude(view.lon + right / RADIANS_PER_DEGREE), lat];
  }
  if (Math.hypot(right, up) >= 1) return undefined;
  const facing = Math.sqrt(1 - right * right - up * up);
  const tiltRad = view.lat * RADIANS_PER_DEGREE;
  const forward = facing * Math.cos(tiltRad) - up * Math.sin(tiltRad);
  const north = facing * Math.sin(tiltRad) + up * Math.cos(tiltRad);
  return [
    wrapLongitude(view.lon + Math.atan2(right, forward) / RADIANS_PER_DEGREE),
    Math.atan2(north, Math.hypot(right, forward)) / RADIANS_PER_DEGREE,
  ];
}

/** Screen points sampled along each side of the view to find what it shows. */
const BOUNDS_SAMPLE_COUNT = 12;

/** The longitudes and latitudes that the view spans. `lon0` is not wrapped. */
export function getVisibleBounds(view: PlanetView): RegionRect {
  const centerLon = wrapLongitude(view.lon);
  const lons = [centerLon];
  const lats = [view.lat];
  for (let row = 0; row <= BOUNDS_SAMPLE_COUNT; row++) {
    for (let column = 0; column <= BOUNDS_SAMPLE_COUNT; column++) {
      const x = (column * view.width) / BOUNDS_SAMPLE_COUNT;
      const position = unprojectPoint(view, [x, (row * view.height) / BOUNDS_SAMPLE_COUNT]);
      if (!position) continue;
      lons.push(centerLon + wrapLongitude(position[0] - centerLon));
      lats.push(position[1]);
    }
  }
  return {
    lon0: Math.min(...lons),
    lat0: Math.min(...lats),
    lon1: Math.max(...lons),
    lat1: Math.max(...lats),
  };
}
