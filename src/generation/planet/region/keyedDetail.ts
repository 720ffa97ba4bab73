import { createRandom, hashCoordinates } from '@generation/random';
import { doubleLabels } from '@generation/refineLabels';
import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';
import { doubleField, scaleGrid } from '@grid/resample';
import type { GridSize } from '@model/geometry';

import { resampleLabels, scaleRect, type PlanetWindow } from './planetWindow';

// Detail that depends only on the planet and a position on it, so that every region finds the same.

/** A window is doubled until it has at least this share of the target grid's columns. */
const MIN_RESOLUTION_SHARE = 0.53;
const MAX_SCALE = 32;
/** Chance that a cell on a border takes the label from across it when the window doubles. */
const BORDER_SHIFT_CHANCE = 0.12;

/** The power of two by which the window is enlarged before it is resampled to `size`. */
export function getDetailScale({ regionRect }: PlanetWindow, size: GridSize): number {
  let scale = 1;
  while (scale < MAX_SCALE && scale * regionRect.width < MIN_RESOLUTION_SHARE * size.width)
    scale *= 2;
  return scale;
}

/** Gives a value in [0, 1) for each cell of the window enlarged by `scale`. */
export function createCellHash(
  { planet, originX, originY }: PlanetWindow,
  streamName: string,
  scale: number,
): (column: number, row: number) => number {
  const seed = createRandom(planet.seed, `${streamName}${scale}`).nextSeed();
  const period = planet.grid.width * scale;
  const [left, top] = [originX * scale + period, originY * scale];
  return (column, row) => hashCoordinates(seed, (left + column) % period, top + row);
}

/** Smooth noise in [-1, 1] at a point of the window, with `scale` features per cell. */
export function createKeyedNoise(
  window: PlanetWindow,
  streamName: string,
  scale: number,
): (x: number, y: number) => number {
  const hashCell = createCellHash(window, streamName, scale);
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
  /** At the window's own resolution. Each doubling multiplies it by `persistence`. */
  amplitude: number;
  persistence: number;
  /** Multiplies the noise of a cell that holds `value`. */
  getWeight: (value: number) => number;
}

/** Enlarges a field of the window by `finalScale`, and adds finer noise at each doubling. */
export function refineKeyedField(
  window: PlanetWindow,
  windowField: Float32Array,
  finalScale: number,
  { streamName, amplitude, persistence, getWeight }: FieldNoise,
  throwIfCancelled?: () => void,
): Float32Array {
  let field: Float32Array = windowField.slice();
  for (let scale = 1, levelAmplitude = amplitude; scale <= finalScale; scale *= 2) {
    const hashCell = createCellHash(window, streamName, scale);
    const width = window.grid.width * scale;
    if (scale > 1) field = doubleField(scaleGrid(window.grid, scale / 2), field, throwIfCancelled);
    for (let index = field.length - 1; index >= 0; index--) {
      const weight = getWeight(field[index]);
      if (weight <= 0) continue;
      field[index] +=
        levelAmplitude * weight * (2 * hashCell(index % width, (index / width) | 0) - 1);
    }
    levelAmplitude *= persistence;
  }
  return field;
}

/** Brings a layer of the window's categories to a grid of `size`, with finer borders. */
export function refineKeyedLabels(
  window: PlanetWindow,
  windowLabels: Uint16Array,
  size: GridSize,
): Uint16Array {
  const finalScale = getDetailScale(window, size);
  let labels = windowLabels;
  for (let scale = 2; scale <= finalScale; scale *= 2) {
    const hashCell = createCellHash(window, 'borders', scale);
    const width = window.grid.width * scale;
    const shiftChance = scale < finalScale ? BORDER_SHIFT_CHANCE : 0;
    labels = doubleLabels(
      scaleGrid(window.grid, scale / 2),
      labels,
      (own, horizontal, vertical, index) => {
        if (horizontal === vertical) return horizontal;
        if (hashCell(index % width, Math.floor(index / width)) >= shiftChance) return own;
        return horizontal === own ? vertical : horizontal;
      },
    );
  }
  return resampleLabels(
    scaleGrid(window.grid, finalScale),
    labels,
    scaleRect(window.regionRect, finalScale),
    size,
  );
}

/** Marks a cell that `spreadLabels` may fill. */
export const NO_LABEL = 0;

/** Extends the window's labels by `distanceCells` into the cells that have none. */
export function spreadLabels(
  window: PlanetWindow,
  labels: Uint16Array,
  distanceCells: number,
): Uint16Array {
  if (distanceCells === 0) return labels;
  const offsetsByColumn = createNeighborOffsets(window.grid);
  const spread = labels.map((label, index) => {
    if (label !== NO_LABEL) return label;
    const offsets = offsetsByColumn[index % window.grid.width];
    for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
      if (labels[index + offsets[direction]] > NO_LABEL) return labels[index + offsets[direction]];
    }
    return NO_LABEL;
  });
  return spreadLabels(window, spread, distanceCells - 1);
}
