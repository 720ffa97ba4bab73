import { createRandom, hashCoordinates } from '@generation/random';
import { doubleLabels } from '@grid/doubleLabels';
import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';
import { doubleField, scaleGrid } from '@grid/resample';
import type { GridSize } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';

import { resampleLabels, scaleRect } from './sampling';

// Detail that depends only on the planet and a position on it, so that every region finds the same.

/** An excerpt is doubled until it has at least this share of the target grid's columns. */
const MIN_RESOLUTION_SHARE = 0.53;
const MAX_SCALE = 32;
/** Chance that a cell on a border takes the label from across it when the excerpt doubles. */
const BORDER_SHIFT_CHANCE = 0.12;

/** The power of two by which the excerpt is enlarged before it is resampled to `size`. */
export function getDetailScale({ regionRect }: PlanetExcerpt, size: GridSize): number {
  let scale = 1;
  while (scale < MAX_SCALE && scale * regionRect.width < MIN_RESOLUTION_SHARE * size.width)
    scale *= 2;
  return scale;
}

/** Gives a value in [0, 1) for each cell of the excerpt enlarged by `scale`. */
export function createCellHash(
  { seed: planetSeed, planetGrid, originX, originY }: PlanetExcerpt,
  streamName: string,
  scale: number,
): (column: number, row: number) => number {
  const seed = createRandom(planetSeed, `${streamName}${scale}`).nextSeed();
  const period = planetGrid.width * scale;
  const [left, top] = [originX * scale + period, originY * scale];
  return (column, row) => hashCoordinates(seed, (left + column) % period, top + row);
}

/** Smooth noise in [-1, 1] at a point of the excerpt, with `scale` features per cell. */
export function createKeyedNoise(
  excerpt: PlanetExcerpt,
  streamName: string,
  scale: number,
): (x: number, y: number) => number {
  const hashCell = createCellHash(excerpt, streamName, scale);
  return (x, y) => {
    const column = Math.floor(x * scale);
    const row = Math.floor(y * scale);
    const xShare = x * scale - column;
    const top = hashCell(column, row) * (1 - xShare) + hashCell(column + 1, row) * xShare;
    const bottom =
      hashCell(column, row + 1) * (1 - xShare) + hashCell(column + 1, row + 1) * xShare;
    return 2 * (top + (bottom - top) * (y * scale - row)) - 1;
  };
}

interface FieldNoise {
  streamName: string;
  /** At the excerpt's own resolution. Each doubling multiplies it by `persistence`. */
  amplitude: number;
  persistence: number;
  /** Multiplies the noise of a cell that holds `value`. */
  getWeight: (value: number) => number;
}

/** Enlarges a field of the excerpt by `finalScale`, and adds finer noise at each doubling. */
export function refineKeyedField(
  excerpt: PlanetExcerpt,
  excerptField: Float32Array,
  finalScale: number,
  { streamName, amplitude, persistence, getWeight }: FieldNoise,
  throwIfCancelled?: () => void,
): Float32Array {
  let field: Float32Array = excerptField.slice();
  for (let scale = 1, levelAmplitude = amplitude; scale <= finalScale; scale *= 2) {
    const hashCell = createCellHash(excerpt, streamName, scale);
    const width = excerpt.grid.width * scale;
    if (scale > 1) field = doubleField(scaleGrid(excerpt.grid, scale / 2), field, throwIfCancelled);
    // Long runs of one value have no weight, and are skipped without a call.
    let weightlessValue = NaN;
    for (let row = 0; row < excerpt.grid.height * scale; row++) {
      throwIfCancelled?.();
      const rowStart = row * width;
      for (let index = rowStart, rowEnd = rowStart + width; index < rowEnd; index++) {
        if (field[index] === weightlessValue) continue;
        const weight = getWeight(field[index]);
        if (weight <= 0) weightlessValue = field[index];
        else field[index] += levelAmplitude * weight * (2 * hashCell(index - rowStart, row) - 1);
      }
    }
    levelAmplitude *= persistence;
  }
  return field;
}

/** Brings a layer of the excerpt's categories to a grid of `size`, with finer borders. */
export function refineKeyedLabels(
  excerpt: PlanetExcerpt,
  excerptLabels: Uint16Array,
  size: GridSize,
): Uint16Array {
  const finalScale = getDetailScale(excerpt, size);
  let labels = excerptLabels;
  for (let scale = 2; scale <= finalScale; scale *= 2) {
    const hashCell = createCellHash(excerpt, 'borders', scale);
    const width = excerpt.grid.width * scale;
    const isLastDoubling = scale === finalScale;
    labels = doubleLabels(
      scaleGrid(excerpt.grid, scale / 2),
      labels,
      (index) =>
        !isLastDoubling && hashCell(index % width, Math.floor(index / width)) < BORDER_SHIFT_CHANCE,
    );
  }
  return resampleLabels(
    scaleGrid(excerpt.grid, finalScale),
    labels,
    scaleRect(excerpt.regionRect, finalScale),
    size,
  );
}

/** Marks a cell that `spreadLabels` may fill. */
export const NO_LABEL = 0;

/** Extends the excerpt's labels by `distanceCells` into the cells that have none. */
export function spreadLabels(
  excerpt: PlanetExcerpt,
  labels: Uint16Array,
  distanceCells: number,
): Uint16Array {
  if (distanceCells === 0) return labels;
  const offsetsByColumn = createNeighborOffsets(excerpt.grid);
  const spread = labels.map((label, index) => {
    if (label !== NO_LABEL) return label;
    const offsets = offsetsByColumn[index % excerpt.grid.width];
    for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
      if (labels[index + offsets[direction]] > NO_LABEL) return labels[index + offsets[direction]];
    }
    return NO_LABEL;
  });
  return spreadLabels(excerpt, spread, distanceCells - 1);
}
