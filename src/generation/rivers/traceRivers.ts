import { clamp, range } from 'es-toolkit';

import type { MapGrid, Point } from '@model/geometry';
import { rankByScore } from '@model/ranking';
import type { River } from '@model/terrain';

import { getTypicalDischarge } from '../erosion/discharge';
import { POLL_INTERVAL_MASK } from '../polling';
import { NO_RECEIVER, type Surface } from '../types';

/** A stream is mapped from where it has the discharge of this many temperate cells. */
const MIN_BASIN_CELL_COUNT = 220;
const MIN_LAND_LENGTH_CELLS = 9;
/** The share of a river's discharge that one branch of its delta carries. */
const DISTRIBUTARY_SHARE = 0.15;
/** A smoothed point stays this close to the centre of its cell, and so inside the cell. */
const MAX_POINT_OFFSET_CELLS = 0.45;
/** Coordinates and discharges are rounded to the reciprocal of this, to keep saved maps small. */
const ROUNDING_FACTOR = 100;

/** The rivers of `surface`, largest first. A tributary ends on a point of its trunk. */
export function traceRivers(
  grid: MapGrid,
  surface: Surface,
  throwIfCancelled: () => void,
): River[] {
  const { elevation, discharge, distributaries } = surface;
  const splitCourse = (course: number[]): number[][] => splitAtAntimeridian(grid, course);
  const courses = findCourses(grid, surface, throwIfCancelled).flatMap(splitCourse);
  throwIfCancelled();
  const branches = distributaries.flatMap((course) => splitCourse(course).slice(0, 1));
  const pinnedIndices = new Set(
    [...courses, ...branches].flatMap((course) => [course[0], course[course.length - 1]]),
  );
  const createRiver = (course: number[], getDischarge: (position: number) => number): River => {
    const positions = range(course.length).filter(
      (position) => position % 2 === 0 || pinnedIndices.has(course[position]),
    );
    const landLength = course.filter((index) => elevation[index] > 0).length;
    return {
      id: 0,
      points: positions.map((position) =>
        getSmoothedPoint(grid, course, position, pinnedIndices.has(course[position])),
      ),
      pointDischarges: positions.map((position) => roundValue(getDischarge(position))),
      discharge: roundValue(getDischarge(Math.max(0, landLength - 1))),
    };
  };
  const rivers = [
    // The last cell of a tributary holds the discharge of its trunk.
    ...courses.map((course) =>
      createRiver(course, (position) => discharge[course[Math.min(position, course.length - 2)]]),
    ),
    ...branches.map((course) =>
      createRiver(course, () => DISTRIBUTARY_SHARE * discharge[course[0]]),
    ),
  ];
  return rankByScore(rivers, (river) => river.discharge).map((river, id) => ({ ...river, id }));
}

/** Cell indices of each river from source to mouth. At a fork, the larger branch is the river. */
function findCourses(
  grid: MapGrid,
  { elevation, discharge, drainage }: Surface,
  throwIfCancelled: () => void,
): number[][] {
  const { receivers, order } = drainage;
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  const channelIndices: number[] = [];
  const mainDonors = new Map<number, number>();
  const orderLength = order.length;
  for (let position = 0; position < orderLength; position++) {
    if ((position & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const index = order[position];
    if (discharge[index] < minDischarge) continue;
    channelIndices.push(index);
    const mainDonor = mainDonors.get(receivers[index]);
    if (mainDonor === undefined || discharge[index] > discharge[mainDonor])
      mainDonors.set(receivers[index], index);
  }

  const isTraced = new Uint8Array(elevation.length);
  const isMapped = new Uint8Array(elevation.length);
  const courses: number[][] = [];
  for (const mouth of channelIndices) {
    if (isTraced[mouth]) continue;
    const course: number[] = [];
    for (
      let index: number | undefined = mouth;
      index !== undefined;
      index = mainDonors.get(index)
    ) {
      isTraced[index] = 1;
      course.push(index);
    }
    const receiver = receivers[mouth];
    const hasUnmappedTrunk = isTraced[receiver] && !isMapped[receiver];
    const landLength = course.filter((index) => elevation[index] > 0).length;
    if (hasUnmappedTrunk || landLength < MIN_LAND_LENGTH_CELLS) continue;
    for (const index of course) isMapped[index] = 1;
    course.reverse();
    if (receiver !== NO_RECEIVER) course.push(receiver);
    courses.push(course);
  }
  return courses;
}

function splitAtAntimeridian({ width }: MapGrid, course: number[]): number[][] {
  const parts: number[][] = [[]];
  course.forEach((index, position) => {
    if (position > 0 && Math.abs((index % width) - (course[position - 1] % width)) > 1)
      parts.push([]);
    parts[parts.length - 1].push(index);
  });
  return parts.filter((part) => part.length > 1);
}

/** The centre of a course's cell, drawn toward its neighbours on the course unless `isPinned`. */
function getSmoothedPoint(
  { width }: MapGrid,
  course: number[],
  position: number,
  isPinned: boolean,
): Point {
  const index = course[position];
  const before = isPinned ? index : course[position - 1];
  const after = isPinned ? index : course[position + 1];
  return [
    smoothCoordinate(before % width, index % width, after % width),
    smoothCoordinate((before / width) | 0, (index / width) | 0, (after / width) | 0),
  ];
}

function smoothCoordinate(before: number, own: number, after: number): number {
  const offset = (before + after - 2 * own) / 3;
  return roundValue(own + 0.5 + clamp(offset, -MAX_POINT_OFFSET_CELLS, MAX_POINT_OFFSET_CELLS));
}

function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
