import type { NoiseOptions } from '@generation/noise';
import { doubleField } from '@grid/resample';

import { createPlanetGrid, createSphereGrid, type SphereGrid } from './sphereGrid';

/** Lattice spacing of an octave, in cells of the grid on which it is sampled. */
const LATTICE_SPACING_CELLS = 2;
/** Table strides along y and z: unrelated to each other, so that no two lattice lines coincide. */
const Y_STRIDE = 173;
const Z_STRIDE = 1109;
/** A prime that, with both strides added, stays within a noise table. */
const LATTICE_PERIOD = 6599;

/**
 * Fractal value noise on a planet grid of `width` columns, roughly in [-1, 1]. The lattice is
 * three-dimensional, so it has no seam and no poles. A wider grid only adds finer octaves.
 */
export function createSphereNoise(
  width: number,
  table: Float32Array,
  { wavelengthCells, persistence }: NoiseOptions,
): Float32Array {
  const baseWidth = Math.min(width, (width / wavelengthCells) * LATTICE_SPACING_CELLS);
  let field: Float32Array = new Float32Array((baseWidth * baseWidth) / 2);
  let amplitude = 1;
  for (let levelWidth = baseWidth; levelWidth <= width; levelWidth *= 2) {
    if (levelWidth > baseWidth) field = doubleField(createPlanetGrid(levelWidth / 2), field);
    addOctave(createSphereGrid(levelWidth), field, table, amplitude);
    amplitude *= persistence;
  }
  return field;
}

/** Adds to `field` the finest noise that `grid` can hold. */
export function addOctave(
  grid: SphereGrid,
  field: Float32Array,
  table: Float32Array,
  amplitude: number,
): void {
  const { width, height, lonSines, lonCosines, latSines, latCosines } = grid;
  const radius = width / (2 * Math.PI * LATTICE_SPACING_CELLS);
  for (let row = 0; row < height; row++) {
    const rowRadius = radius * latCosines[row];
    const z = width + radius * latSines[row];
    for (let column = 0; column < width; column++) {
      const x = width + rowRadius * lonCosines[column];
      const y = width + rowRadius * lonSines[column];
      field[row * width + column] += amplitude * sampleLattice(table, x, y, z);
    }
  }
}

/** Trilinear interpolation at positive coordinates. */
function sampleLattice(lattice: Float32Array, x: number, y: number, z: number): number {
  const xShare = x - (x | 0);
  const yShare = y - (y | 0);
  const index = ((x | 0) + (y | 0) * Y_STRIDE + (z | 0) * Z_STRIDE) % LATTICE_PERIOD;
  const bottom = sampleLatticePlane(lattice, index, xShare, yShare);
  const top = sampleLatticePlane(lattice, index + Z_STRIDE, xShare, yShare);
  return bottom + (top - bottom) * (z - (z | 0));
}

function sampleLatticePlane(
  lattice: Float32Array,
  index: number,
  xShare: number,
  yShare: number,
): number {
  const near = lattice[index] * (1 - xShare) + lattice[index + 1] * xShare;
  const far = lattice[index + Y_STRIDE] * (1 - xShare) + lattice[index + Y_STRIDE + 1] * xShare;
  return near + (far - near) * yShare;
}
