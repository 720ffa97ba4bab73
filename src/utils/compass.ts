const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const FULL_TURN_DEG = 360;

/** The equivalent of `bearingDeg` in [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % FULL_TURN_DEG) + FULL_TURN_DEG) % FULL_TURN_DEG;
}

/** The nearest of eight compass points to a bearing, measured clockwise from north. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  const turnShare = normalizeBearing(bearingDeg) / FULL_TURN_DEG;
  return COMPASS_POINTS[Math.round(turnShare * COMPASS_POINTS.length) % COMPASS_POINTS.length];
}

/** The bearing of an offset whose y axis points south, as on the screen and the grid. */
export function getBearing(deltaX: number, deltaY: number): number {
  return normalizeBearing((Math.atan2(deltaX, -deltaY) * FULL_TURN_DEG) / (2 * Math.PI));
}
