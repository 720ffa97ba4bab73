import { range } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

/** The difference between two neighbouring cells. `from` is the left or the upper one. */
export interface Step {
  from: number;
  to: number;
  value: number;
}

/** A cell is the weighted mean of its four neighbours, plus `divergence` over the total weight. */
interface Equation {
  left: number;
  right: number;
  upper: number;
  lower: number;
  divergence: number;
}

/** Neighbours without a step are taken to be equal, with this weight against 1 for a step. */
const MISSING_STEP_WEIGHT = 0.004;
/** Near the optimum of successive over-relaxation for a grid of 64×48 cells. */
const RELAXATION_FACTOR = 1.9;
const MAX_ITERATION_COUNT = 300;
/** The iteration ends when no cell changes by this much. */
const TOLERANCE = 0.0005;

function createEquations({ width, height }: GridSize, steps: Step[]): Equation[] {
  const equations = range(width * height).map((index) => ({
    left: index % width > 0 ? MISSING_STEP_WEIGHT : 0,
    right: index % width < width - 1 ? MISSING_STEP_WEIGHT : 0,
    upper: index >= width ? MISSING_STEP_WEIGHT : 0,
    lower: index < width * (height - 1) ? MISSING_STEP_WEIGHT : 0,
    divergence: 0,
  }));
  steps.forEach(({ from, to, value }) => {
    const isInRow = to === from + 1;
    equations[from][isInRow ? 'right' : 'lower'] = 1;
    equations[from].divergence -= value;
    equations[to][isInRow ? 'left' : 'upper'] = 1;
    equations[to].divergence += value;
  });
  return equations;
}

/** The field whose differences fit `steps` best, by weighted least squares. */
export function integrateSteps(grid: GridSize, steps: Step[]): Float32Array {
  const { width } = grid;
  const equations = createEquations(grid, steps);
  const cellCount = equations.length;
  // A row of padding at each end gives every cell four neighbours to read.
  const field = new Float32Array(cellCount + 2 * width);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    let hasChanged = false;
    for (let index = width; index < width + cellCount; index++) {
      const { left, right, upper, lower, divergence } = equations[index - width];
      const rowSum = left * field[index - 1] + right * field[index + 1];
      const columnSum = upper * field[index - width] + lower * field[index + width];
      const target = (rowSum + columnSum + divergence) / (left + right + upper + lower);
      const change = (target - field[index]) * RELAXATION_FACTOR;
      field[index] += change;
      if (change > TOLERANCE || change < -TOLERANCE) hasChanged = true;
    }
    if (!hasChanged) break;
  }
  return field.subarray(width, width + cellCount);
}
