import { drawPlateFrame } from '@generation/frames/plateFrame';
import { createRandom } from '@generation/random';
import { refineLabels } from '@generation/refineLabels';
import type { PlateState, StageContext } from '@generation/types';
import { computeDistanceKm } from '@grid/distance';
import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';
import { doubleField } from '@grid/resample';
import { getLonLat, PLANET_BOUNDS, type MapGrid } from '@model/geometry';
import type { Plate } from '@model/terrain';

import { createPlateLayout, limitCrust, mapFootprints, type Footprints } from './plateLayout';
import { MAX_PLATE_SPEED, simulatePlateMotion, type PlateMotion } from './plateMotion';
import { createPlateProjector, NO_PLATE, type PlateSnapshot } from './projectPlates';
import { createSphereGrid, findAreaQuantile } from './sphereGrid';
import { addOctave } from './sphereNoise';
import {
  getCrossProduct,
  getDirection,
  getDotProduct,
  normalizeVector,
  rotateVector,
  type Vector,
} from './vectors';

/** Width of the grid on which the first frame and the plates' motion are computed. */
const DRAFT_GRID_WIDTH = 128;
/** Shares of the surface. Arcs and ranges add a little land later. */
const MIN_CONTINENT_SHARE = 0.29;
const MAX_CONTINENT_SHARE = 0.34;
/** Rifting stretches a margin: its crust starts at no more than this and thins out to sea. */
const RIFTED_MARGIN_CRUST = 0.12;
const CRUST_THINNING_PER_KM = 1 / 700;
const NEW_SEA_FLOOR_CRUST = -0.75;
const COAST_NOISE_AMPLITUDE = 0.075;
/** Steepens the crust across the coast, which narrows the shelves and keeps the interior dry. */
const MARGIN_STEEPNESS = 2.2;
/** A plate is continental when at least this share of its cells is continent. */
const MIN_CONTINENTAL_SHARE = 0.25;
/** Share of the stage that precedes the first time step. */
const MOTION_PROGRESS = 0.4;

/** The Plates stage of a planet: rigid plates turn about their own axes on the sphere. */
export function driftSpherePlates(context: StageContext): PlateState {
  const random = createRandom(context.request.params.seed, 'plates');
  const layout = createPlateLayout(random);
  const draft = mapFootprints(layout, DRAFT_GRID_WIDTH);
  context.reportProgress(
    0,
    drawPlateFrame(draft.grid, { ...draft, overlapCount: new Float32Array(draft.crust.length) }),
  );
  const motion = simulatePlateMotion(layout, draft, random, context.throwIfCancelled);
  context.throwIfCancelled();

  const footprints = mapFootprints(layout, context.coarseGrid.width / 2, context.throwIfCancelled);
  const { grid } = footprints;
  context.throwIfCancelled();
  const snapshot = replayMotion(context, footprints, motion);
  const finalRotations = motion.rotations[motion.rotations.length - 1];

  const coarseGrid = createSphereGrid(context.coarseGrid.width);
  const crust = doubleField(grid, snapshot.crust);
  addOctave(coarseGrid, crust, layout.crustTable, COAST_NOISE_AMPLITUDE);
  context.throwIfCancelled();
  const continentShare = random.nextInRange(MIN_CONTINENT_SHARE, MAX_CONTINENT_SHARE);
  const coastValue = findAreaQuantile(coarseGrid, crust, continentShare);
  const state = {
    plateId: refineLabels(grid, snapshot.plateId, coarseGrid, random),
    crust: crust.map((value) => limitCrust(MARGIN_STEEPNESS * (value - coastValue))),
    overlapCount: doubleField(grid, snapshot.overlapCount),
  };
  return {
    ...state,
    plates: classifyPlates(state, motion.spins.length).map((kind, id) => {
      const center = rotateVector(finalRotations[id], layout.plateCenters[id]);
      return { id, kind, velocity: getSurfaceVelocity(motion.spins[id], center) };
    }),
    getVelocity: (plateId, point) =>
      getSurfaceVelocity(
        motion.spins[plateId],
        getDirection(...getLonLat(context.grid, PLANET_BOUNDS, point)),
      ),
  };
}

/** Shows each time step as a progress frame, and returns the last. */
function replayMotion(
  context: StageContext,
  footprints: Footprints,
  motion: PlateMotion,
): PlateSnapshot {
  const { grid } = footprints;
  const projectPlates = createPlateProjector(footprints);
  const lastStep = motion.rotations.length - 1;
  const showStep = (step: number): PlateSnapshot => {
    const snapshot = projectPlates(grid, motion.rotations[step]);
    spreadSeaFloor(grid, snapshot);
    const progress = MOTION_PROGRESS + ((1 - MOTION_PROGRESS) * step) / lastStep;
    context.reportProgress(progress, drawPlateFrame(grid, snapshot));
    return snapshot;
  };
  for (let step = 0; step < lastStep; step++) showStep(step);
  return showStep(lastStep);
}

/** Gives new sea floor to the nearest plate, which leaves a ridge midway between parted coasts. */
function spreadSeaFloor(grid: MapGrid, { plateId, crust }: PlateSnapshot): void {
  const distancesKm = computeDistanceKm(
    grid,
    new Uint8Array(plateId.map((id) => Number(id !== NO_PLATE))),
  );
  const offsetsByColumn = createNeighborOffsets(grid);
  const assignCell = (index: number): void => {
    if (plateId[index] !== NO_PLATE) return;
    const offsets = offsetsByColumn[index % grid.width];
    let source = index;
    for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
      const neighbor = index + offsets[direction];
      if (distancesKm[neighbor] < distancesKm[source]) source = neighbor;
    }
    assignCell(source);
    const thinning = (distancesKm[index] - distancesKm[source]) * CRUST_THINNING_PER_KM;
    plateId[index] = plateId[source];
    crust[index] = Math.max(
      Math.min(crust[source], RIFTED_MARGIN_CRUST) - thinning,
      NEW_SEA_FLOOR_CRUST,
    );
  };
  plateId.forEach((_, index) => assignCell(index));
}

function classifyPlates(
  { plateId, crust }: Pick<PlateState, 'plateId' | 'crust'>,
  plateCount: number,
): Plate['kind'][] {
  const continentSurplus = new Array<number>(plateCount).fill(0);
  plateId.forEach((id, index) => {
    continentSurplus[id] += (crust[index] > 0 ? 1 : 0) - MIN_CONTINENTAL_SHARE;
  });
  return continentSurplus.map((surplus) => (surplus > 0 ? 'continental' : 'oceanic'));
}

/** The eastward and southward speed at `position` of a plate with the Euler vector `spin`. */
function getSurfaceVelocity(spin: Vector, position: Vector): Plate['velocity'] {
  const velocity = getCrossProduct(spin, position);
  const east = normalizeVector([-position[1], position[0], 0]);
  const south = getCrossProduct(east, position);
  return {
    x: getDotProduct(velocity, east) / MAX_PLATE_SPEED,
    y: getDotProduct(velocity, south) / MAX_PLATE_SPEED,
  };
}
