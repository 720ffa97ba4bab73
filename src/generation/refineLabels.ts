import { doubleLabels } from '@grid/doubleLabels';
import { scaleGrid } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

import type { Random } from './random';

/** Chance that a cell on a border takes the label from across it when the grid doubles. */
const BORDER_SHIFT_CHANCE = 0.22;

/**
 * Enlarges a layer of categories to `toGrid`, a power of two wider. Borders get random detail at
 * each doubling but the last, which only rounds their corners.
 */
export function refineLabels(
  fromGrid: MapGrid,
  labels: Uint16Array,
  toGrid: MapGrid,
  random: Random,
  throwIfCancelled?: () => void,
): Uint16Array {
  if (fromGrid.width === toGrid.width) return labels;
  const doubledGrid = scaleGrid(fromGrid, 2);
  const isLastDoubling = doubledGrid.width === toGrid.width;
  const isShifted = (): boolean => !isLastDoubling && random.nextFloat() < BORDER_SHIFT_CHANCE;
  return refineLabels(
    doubledGrid,
    doubleLabels(fromGrid, labels, isShifted, throwIfCancelled),
    toGrid,
    random,
    throwIfCancelled,
  );
}
