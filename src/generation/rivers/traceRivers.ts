import type { MapGrid, Point } from '@model/geometry';
import type { River } from '@model/terrain';

import { getTypicalDischarge } from '../erosion/streamPower';
import { NO_RECEIVER, type Surface } from '../types';

/** A stream is mapped from where it has the discharge of this many temperate cells. */
const MIN_BASIN_CELL_COUNT = 220;
const MIN_LAND_LENGTH_CELLS = 9;
/** A smoothed point stays this close to the centre of its cell, and so inside the cell. */
const MAX_POINT_OFFSET_CELLS = 0.45;
/** Coordinates and discharges are rounded to the reciprocal of this, to keep saved maps small. */
const ROUNDING_FACTOR = 100;

/** The rivers of `surface`, largest first. A tributary ends on a point of its trunk. */
export function traceRivers(grid: MapGrid, surface: Surface): River[] {
  const { elevation, discharge } = surface;
  const courses = findCourses(grid, surface).flatMap((course) => splitAtAntimeridian(grid, course));
  const endIndices = new Set(courses.map((course) => course[course.length - 1]));
  const rivers = courses.map((course) => {
    const lastPosition = course.length - 1;
    const points: Point[] = [];
    const pointDischarges: number[] = [];
    let mouthDischarge = 0;
    course.forEach((index, position) => {
      // The last cell of a tributary holds the discharge of its trunk.
      const ownDischarge = roundValue(
        discharge[position < lastPosition ? index : course[position - 1]],
      );
      if (elevation[index] > 0) mouthDischarge = ownDischarge;
      const isEnd = endIndices.has(index);
      if (position % 2 === 1 && !isEnd) return;
      points.push(getSmoothedPoint(grid, course, position, isEnd));
      pointDischarges.push(ownDischarge);
    });
    return { id: course[0], points, pointDischarges, discharge: mouthDischarge };
  });
  return rivers
    .sort((first, second) => second.discharge - first.discharge || first.id - second.id)
    .map((river, id) => ({ ...river, id }));
}

/** Cell indices of each river from source to mouth. At a fork, the larger branch is the river. */
function findCourses(grid: MapGrid, { elevation, discharge, drainage }: Surface): number[][] {
  const { receivers, order } = drainage;
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  const channelIndices: number[] = [];
  const mainDonors = new Map<number, number>();
  const orderLength = order.length;
  for (let position = 0; position < orderLength; position++) {
    const index = order[position];
    if (discharge[index] < minDischarge) continue;
    channelIndices.push(index);
    const rival = mainDonors.get(receivers[index]);
    if (rival === undefined || discharge[index] > discharge[rival])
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
  const before = isPinned || position === 0 ? index : course[position - 1];
  const after = isPinned ? index : course[position + 1];
  return [
    smoothCoordinate(before % width, index % width, after % width),
    smoothCoordinate((before / width) | 0, (index / width) | 0, (after / width) | 0),
  ];
}

function smoothCoordinate(before: number, own: number, after: number): number {
  const offset = (before + after - 2 * own) / 3;
  return roundValue(
    own + 0.5 + Math.max(-MAX_POINT_OFFSET_CELLS, Math.min(MAX_POINT_OFFSET_CELLS, offset)),
  );
}

function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
