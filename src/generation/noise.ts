import { doubleField, scaleGrid } from '@grid/resample';
import { isWrapped, type MapGrid } from '@model/geometry';

import { createSphereNoise } from './planet/sphere/sphereNoise';
import type { Random } from './random';

/** A prime, so that the repeats of a noise table line up with no grid width. */
export const NOISE_TABLE_LENGTH = 7919;
/** Every this many cells contribute to the mean and deviation of a noise field. */
const STATISTICS_STRIDE = 13;

export interface NoiseOptions {
  /** Lattice spacing of the broadest octave: a power of two. */
  wavelengthCells: number;
  /** Amplitude of each octave relative to the next broader one. */
  persistence: number;
}

/** Uniform values in [-1, 1). A per-cell loop reads them far faster than it could draw them. */
export function createNoiseTable(random: Random): Float32Array {
  const table = new Float32Array(NOISE_TABLE_LENGTH);
  for (let index = 0; index < NOISE_TABLE_LENGTH; index++)
    table[index] = 2 * random.nextFloat() - 1;
  return table;
}

/**
 * Fractal noise with mean 0 and deviation 1. Doubling a lattice costs a tenth of what
 * simplex-noise costs per octave on an interpreter, and it wraps when the grid does.
 */
export function createFractalNoise(
  grid: MapGrid,
  random: Random,
  options: NoiseOptions,
): Float32Array {
  const table = createNoiseTable(random);
  return standardizeField(
    isWrapped(grid)
      ? createSphereNoise(grid.width, table, options)
      : sumOctaves(grid, table, options, 1),
  );
}

/** Fractal noise without its finest octave, which is most of the cost. */
export function createSmoothNoise(
  grid: MapGrid,
  random: Random,
  { wavelengthCells, persistence }: NoiseOptions,
): Float32Array {
  const halfGrid = scaleGrid(grid, 1 / 2);
  const halfOptions = { wavelengthCells: wavelengthCells / 2, persistence };
  return doubleField(halfGrid, createFractalNoise(halfGrid, random, halfOptions));
}

function sumOctaves(
  grid: MapGrid,
  table: Float32Array,
  { wavelengthCells, persistence }: NoiseOptions,
  amplitude: number,
): Float32Array {
  const cellCount = grid.width * grid.height;
  const halfGrid = scaleGrid(grid, 1 / 2);
  const halfOptions = { wavelengthCells: wavelengthCells / 2, persistence };
  const hasBroaderOctave = wavelengthCells > 1 && grid.width % 2 === 0 && grid.height % 2 === 0;
  const field = hasBroaderOctave
    ? doubleField(halfGrid, sumOctaves(halfGrid, table, halfOptions, amplitude / persistence))
    : new Float32Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    field[index] += amplitude * table[(cellCount + index) % NOISE_TABLE_LENGTH];
  }
  return field;
}

function standardizeField(field: Float32Array): Float32Array {
  const cellCount = field.length;
  const sampleCount = Math.ceil(cellCount / STATISTICS_STRIDE);
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < cellCount; index += STATISTICS_STRIDE) {
    sum += field[index];
    sumOfSquares += field[index] * field[index];
  }
  const mean = sum / sampleCount;
  const deviation = Math.sqrt(sumOfSquares / sampleCount - mean * mean);
  for (let index = 0; index < cellCount; index++) field[index] = (field[index] - mean) / deviation;
  return field;
}
