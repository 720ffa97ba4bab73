import { compact, mapValues, minBy, sumBy } from 'es-toolkit';

import { getDistanceKm, type Point } from '@model/geometry';
import type { WorldMap } from '@model/worldMap';

import { findOverlandPath, getPathProfile, type PathProfile } from './pathProfile';
import { findRoadRoute, getRoadsBySettlement } from './roadRoute';

export const TRAVEL_MODES = ['foot', 'horse', 'cart'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

interface Pace {
  /** On a level road. */
  kmPerDay: number;
  /** The level distance that takes as long as a climb of 1,000 m. On foot it is Naismith's rule. */
  kmPerAscentKm: number;
  /** How many times longer a distance takes without a road. */
  offRoadFactor: number;
}

const PACES: Record<TravelMode, Pace> = {
  foot: { kmPerDay: 30, kmPerAscentKm: 8, offRoadFactor: 1.5 },
  horse: { kmPerDay: 50, kmPerAscentKm: 16, offRoadFactor: 1.75 },
  cart: { kmPerDay: 24, kmPerAscentKm: 24, offRoadFactor: 3 },
};
const METRES_PER_KM = 1000;

export interface Leg extends PathProfile {
  points: Point[];
  isRoad: boolean;
}

export interface Journey {
  straightKm: number;
  /** In order of travel. There are none when water lies between the two places and no road does. */
  legs: Leg[];
  days: Record<TravelMode, number>;
}

function getTravelDays(legs: Leg[], pace: Pace): number {
  const levelKm = sumBy(
    legs,
    ({ lengthKm, ascentM, isRoad }) =>
      lengthKm * (isRoad ? 1 : pace.offRoadFactor) + (ascentM / METRES_PER_KM) * pace.kmPerAscentKm,
  );
  return levelKm / pace.kmPerDay;
}

function createLeg(map: WorldMap, points: Point[], isRoad: boolean): Leg {
  return { ...getPathProfile(map, points), points, isRoad };
}

/** By road between the settlements on the network that are nearest to `from` and `to`. */
function findRoadLegs(map: WorldMap, from: Point, to: Point): Leg[] | undefined {
  const roadsBySettlement = getRoadsBySettlement(map.politics.roads);
  const stops = map.politics.settlements.filter(({ id }) => roadsBySettlement.has(id));
  const [start, end] = [from, to].map(([x, y]) =>
    minBy(stops, (stop) => Math.hypot(stop.x - x, stop.y - y)),
  );
  if (!start || !end) return undefined;

  const departure = findOverlandPath(map, from, [start.x, start.y]);
  const route = findRoadRoute(map, start.id, end.id);
  const arrival = findOverlandPath(map, [end.x, end.y], to);
  if (!departure || !route || !arrival) return undefined;
  const legs = [
    createLeg(map, departure, false),
    createLeg(map, route, true),
    createLeg(map, arrival, false),
  ];
  return legs.filter(({ lengthKm }) => lengthKm > 0);
}

/** Places on the road network are joined by road. Otherwise the quicker way on foot is taken. */
function chooseLegs(map: WorldMap, from: Point, to: Point): Leg[] {
  const roadLegs = findRoadLegs(map, from, to);
  if (roadLegs?.every(({ isRoad }) => isRoad)) return roadLegs;
  const overlandPath = findOverlandPath(map, from, to);
  const options = compact([roadLegs, overlandPath && [createLeg(map, overlandPath, false)]]);
  return minBy(options, (legs) => getTravelDays(legs, PACES.foot)) ?? [];
}

export function planJourney(map: WorldMap, from: Point, to: Point): Journey {
  const legs = chooseLegs(map, from, to);
  return {
    straightKm: getDistanceKm(map.grid, from, to),
    legs,
    days: mapValues(PACES, (pace) => getTravelDays(legs, pace)),
  };
}
