import { clamp } from 'es-toolkit';

import type { MapGrid } from '@model/geometry';

import { resolveColumn } from './neighbors';

/** Smooths `field` with a tent kernel: two box blurs of the whole number `radiusCells`. */
export function blurField(
  grid: MapGrid,
  field: Float32Array,
  radiusCells: number,
  throwIfCancelled?: () => void,
): Float32Array {
  const blurredRows = blurRows(grid, blurRows(grid, field, radiusCells), radiusCells);
  throwIfCancelled?.();
  return blurColumns(grid, blurColumns(grid, blurredRows, radiusCells), radiusCells);
}

/** A horizontal box blur. */
export function blurRows(grid: MapGrid, field: Float32Array, radiusCells: number): Float32Array {
  const offsets = Int32Array.from({ length: grid.width + 2 * radiusCells }, (_, position) =>
    resolveColumn(grid, position - radiusCells),
  );
  return blurLines(field, offsets, radiusCells, grid.height, grid.width);
}

function blurColumns(grid: MapGrid, field: Float32Array, radiusCells: number): Float32Array {
  const offsets = Int32Array.from(
    { length: grid.height + 2 * radiusCells },
    (_, position) => clamp(position - radiusCells, 0, grid.height - 1) * grid.width,
  );
  return blurLines(field, offsets, radiusCells, grid.width, 1);
}

/** `offsets` locates the cells of a line from its start, padded by `radiusCells` at both ends. */
function blurLines(
  field: Float32Array,
  offsets: Int32Array,
  radiusCells: number,
  lineCount: number,
  lineStride: number,
): Float32Array {
  const blurred = new Float32Array(field.length);
  const diameter = 2 * radiusCells;
  const lineLength = offsets.length - diameter;
  const weight = 1 / (diameter + 1);
  for (let line = 0; line < lineCount; line++) {
    const start = line * lineStride;
    let sum = 0;
    for (let position = 0; position < diameter; position++) sum += field[start + offsets[position]];
    for (let position = 0; position < lineLength; position++) {
      sum += field[start + offsets[position + diameter]];
      blurred[start + offsets[position + radiusCells]] = sum * weight;
      sum -= field[start + offsets[position]];
    }
  }
  return blurred;
}
