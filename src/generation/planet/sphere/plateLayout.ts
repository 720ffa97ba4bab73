import { maxBy, minBy, range } from 'es-toolkit';

import { createNoiseTable } from '@generation/noise';
import type { Random } from '@generation/random';
import { doubleField } from '@grid/resample';
import { rankByScore } from '@model/ranking';

import {
  createPlanetGrid,
  createSphereGrid,
  findAreaQuantile,
  type SphereGrid,
} from './sphereGrid';
import { createSphereNoise } from './sphereNoise';
import { getDotProduct, pickDirection, type Vector } from './vectors';

/** The planet before any drift, at no particular resolution. */
export interface PlateLayout {
  /** A plate's id is its index. */
  plateCenters: Vector[];
  supercontinents: { center: Vector; extent: number }[];
  /** Displace positions along x, y and z, which makes the edges of plates irregular. */
  warpTables: Float32Array[];
  crustTable: Float32Array;
}

/** A layout on a grid: the footprints that the plates carry with them. */
export interface Footprints {
  grid: SphereGrid;
  plateId: Uint16Array;
  crust: Float32Array;
  /** By plate id, the spherical cap that contains the footprint. */
  caps: { center: Vector; radiusCosine: number }[];
  /** Plate ids from the least buoyant, which sinks under every other, to the most buoyant. */
  stackingOrder: number[];
}

const MIN_PLATE_COUNT = 11;
const PLATE_COUNT_RANGE = 5;
const MIN_SUPERCONTINENT_COUNT = 2;
const SUPERCONTINENT_COUNT_RANGE = 2;
/** More candidates for each centre spread the centres more evenly. */
const PLATE_CANDIDATE_COUNT = 3;
const SUPERCONTINENT_CANDIDATE_COUNT = 8;
/** The largest advantage of one supercontinent over another, as a cosine. */
const MAX_SUPERCONTINENT_EXTENT = 0.22;
/** Above the final land share, because collisions consume continent. */
const CONTINENT_AREA_SHARE = 0.33;
const WARP_RADIANS = 0.55;
/** Wavelengths are shares of the equator. */
const WARP_WAVELENGTH = 1 / 8;
const WARP_PERSISTENCE = 0.58;
const CRUST_WAVELENGTH = 1 / 16;
const CRUST_PERSISTENCE = 0.55;
const CRUST_NOISE_AMPLITUDE = 1.1;
/** Fall of the crust per unit of cosine from the centre of a supercontinent. */
const SUPERCONTINENT_FALLOFF = 3.6;

export function createPlateLayout(random: Random): PlateLayout {
  const plateCount = MIN_PLATE_COUNT + random.nextIndex(PLATE_COUNT_RANGE);
  const supercontinentCount =
    MIN_SUPERCONTINENT_COUNT + random.nextIndex(SUPERCONTINENT_COUNT_RANGE);
  return {
    plateCenters: spreadCenters(random, plateCount, PLATE_CANDIDATE_COUNT),
    supercontinents: spreadCenters(random, supercontinentCount, SUPERCONTINENT_CANDIDATE_COUNT).map(
      (center) => ({ center, extent: random.nextInRange(0, MAX_SUPERCONTINENT_EXTENT) }),
    ),
    warpTables: Array.from({ length: 3 }, () => createNoiseTable(random)),
    crustTable: createNoiseTable(random),
  };
}

/** Best-candidate sampling: each centre is the candidate farthest from the earlier centres. */
function spreadCenters(random: Random, centerCount: number, candidateCount: number): Vector[] {
  const centers = [pickDirection(random)];
  while (centers.length < centerCount) {
    const others = Array.from({ length: candidateCount - 1 }, () => pickDirection(random));
    centers.push(
      minBy([pickDirection(random), ...others], (candidate) =>
        Math.max(...centers.map((center) => getDotProduct(center, candidate))),
      ),
    );
  }
  return centers;
}

export function findNearestSupercontinent(layout: PlateLayout, direction: Vector): Vector {
  const [first, ...others] = layout.supercontinents.map(({ center }) => center);
  return maxBy([first, ...others], (center) => getDotProduct(center, direction));
}

/** Plates are the Voronoi cells of the warped sphere. Their edges cut through the supercontinents. */
export function mapFootprints(
  layout: PlateLayout,
  width: number,
  throwIfCancelled?: () => void,
): Footprints {
  const grid = createSphereGrid(width);
  const [xWarp, yWarp, zWarp] = layout.warpTables.map((table) => createWarp(width, table));
  const crust = createSphereNoise(width, layout.crustTable, {
    wavelengthCells: CRUST_WAVELENGTH * width,
    persistence: CRUST_PERSISTENCE,
  });
  const plateId = new Uint16Array(crust.length);
  const caps = layout.plateCenters.map((center) => ({ center, radiusCosine: 1 }));
  for (let row = 0; row < grid.height; row++) {
    throwIfCancelled?.();
    const z = grid.latSines[row];
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const x = grid.latCosines[row] * grid.lonCosines[column];
      const y = grid.latCosines[row] * grid.lonSines[column];
      const warpedX = x + WARP_RADIANS * xWarp[index];
      const warpedY = y + WARP_RADIANS * yWarp[index];
      const warpedZ = z + WARP_RADIANS * zWarp[index];
      plateId[index] = findNearestIndex(layout.plateCenters, warpedX, warpedY, warpedZ);
      const cap = caps[plateId[index]];
      const cosine = cap.center[0] * x + cap.center[1] * y + cap.center[2] * z;
      if (cosine < cap.radiusCosine) cap.radiusCosine = cosine;
      crust[index] =
        CRUST_NOISE_AMPLITUDE * crust[index] +
        SUPERCONTINENT_FALLOFF * getSupercontinentProximity(layout, warpedX, warpedY, warpedZ);
    }
  }
  const coastValue = findAreaQuantile(grid, crust, CONTINENT_AREA_SHARE);
  const buoyancies = caps.map(() => 0);
  crust.forEach((value, index) => {
    crust[index] = limitCrust(value - coastValue);
    buoyancies[plateId[index]] += crust[index] * grid.latCosines[Math.floor(index / width)];
  });
  const stackingOrder = rankByScore(range(buoyancies.length), (id) => -buoyancies[id]);
  return { grid, plateId, crust, caps, stackingOrder };
}

/** Omits the finest octave, which would fold the edges of plates over themselves. */
function createWarp(width: number, table: Float32Array): Float32Array {
  const halfGrid = createPlanetGrid(width / 2);
  const options = {
    wavelengthCells: WARP_WAVELENGTH * halfGrid.width,
    persistence: WARP_PERSISTENCE,
  };
  return doubleField(halfGrid, createSphereNoise(halfGrid.width, table, options));
}

/** Compresses any value smoothly into (-1, 1). */
export function limitCrust(value: number): number {
  return value / Math.sqrt(1 + value * value);
}

function findNearestIndex(centers: Vector[], x: number, y: number, z: number): number {
  let nearestIndex = 0;
  let largestProduct = -Infinity;
  for (let index = centers.length - 1; index >= 0; index--) {
    const center = centers[index];
    const product = center[0] * x + center[1] * y + center[2] * z;
    if (product > largestProduct) {
      largestProduct = product;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

function getSupercontinentProximity(layout: PlateLayout, x: number, y: number, z: number): number {
  const length = Math.sqrt(x * x + y * y + z * z);
  let proximity = -1;
  for (let index = layout.supercontinents.length - 1; index >= 0; index--) {
    const { center, extent } = layout.supercontinents[index];
    const candidate = (center[0] * x + center[1] * y + center[2] * z) / length + extent;
    if (candidate > proximity) proximity = candidate;
  }
  return proximity;
}
