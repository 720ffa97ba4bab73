import { minBy, range, sumBy } from 'es-toolkit';

import type { MapGrid, Point } from '@model/geometry';
import { cos, sin } from '@model/portableMath';
import type { Plate } from '@model/terrain';

import type { Random } from '../random';
import type { PlateState } from '../types';

/** The share of a plate's velocity that points to the centre of the map. */
const CONVERGENCE_SHARE = 0.36;
const CANDIDATE_COUNT = 32;
/** Ideal speeds at which a continent closes and opens, for each plate's width of it. */
const IDEAL_CLOSING_SPEED = 1.08;
const IDEAL_OPENING_SPEED = 0.3;

type Velocity = Plate['velocity'];

/** Two land cells of different plates, the second one next along `axis`. */
interface Contact {
  firstId: number;
  secondId: number;
  axis: keyof Velocity;
}

/** Random velocities, by plate id, that give the continent both collisions and rifts. */
export function chooseVelocities(
  grid: MapGrid,
  centers: Point[],
  fields: Pick<PlateState, 'plateId' | 'crust'>,
  random: Random,
): Velocity[] {
  const contacts = findContacts(grid, fields);
  const plateWidthCells = Math.sqrt(fields.crust.length / centers.length);
  const edgeLengthCells = fields.crust.filter((buoyancy) => buoyancy > 0).length / plateWidthCells;
  const getDeviation = (velocities: Velocity[]): number => {
    const speeds = contacts.map(
      ({ firstId, secondId, axis }) => velocities[firstId][axis] - velocities[secondId][axis],
    );
    return (
      Math.abs(
        sumBy(speeds, (speed) => Math.max(0, speed)) - IDEAL_CLOSING_SPEED * edgeLengthCells,
      ) +
      Math.abs(
        sumBy(speeds, (speed) => Math.max(0, -speed)) - IDEAL_OPENING_SPEED * edgeLengthCells,
      )
    );
  };
  const candidates = range(CANDIDATE_COUNT).map(() =>
    centers.map((center) => drawVelocity(grid, center, random)),
  );
  return minBy(candidates, getDeviation) ?? candidates[0];
}

function findContacts(
  { width }: MapGrid,
  { plateId, crust }: Pick<PlateState, 'plateId' | 'crust'>,
): Contact[] {
  const contacts: Contact[] = [];
  for (let index = crust.length - width - 1; index >= 0; index--) {
    if (crust[index] <= 0 || index % width === width - 1) continue;
    const firstId = plateId[index];
    if (plateId[index + 1] !== firstId)
      contacts.push({ firstId, secondId: plateId[index + 1], axis: 'x' });
    if (plateId[index + width] !== firstId)
      contacts.push({ firstId, secondId: plateId[index + width], axis: 'y' });
  }
  return contacts;
}

function drawVelocity(grid: MapGrid, [x, y]: Point, random: Random): Velocity {
  const headingRad = random.nextInRange(0, 2 * Math.PI);
  const inwardX = grid.width / 2 - x;
  const inwardY = grid.height / 2 - y;
  const inwardScale = CONVERGENCE_SHARE / (Math.sqrt(inwardX * inwardX + inwardY * inwardY) || 1);
  return {
    x: inwardX * inwardScale + (1 - CONVERGENCE_SHARE) * cos(headingRad),
    y: inwardY * inwardScale + (1 - CONVERGENCE_SHARE) * sin(headingRad),
  };
}
