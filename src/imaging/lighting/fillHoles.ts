import type { GridSize } from '@model/geometry';

/**
 * Greyscale reconstruction from the border: raises each enclosed dark area to the level of its rim.
 * A shadow is cast from outside the picture, so it reaches the border and stays.
 */
export function fillHoles({ width, height }: GridSize, levels: ArrayLike<number>): Float32Array {
  const filled = new Float32Array(levels);
  for (let y = 1; y < height - 1; y++) filled.fill(Infinity, y * width + 1, (y + 1) * width - 1);

  /** Lowers each cell to the neighbours that the scan has passed. Returns whether any changed. */
  function scanCells(startIndex: number, direction: 1 | -1): boolean {
    let hasChanged = false;
    let index = startIndex;
    for (let remaining = width * (height - 2); remaining > 0; remaining--, index += direction) {
      if (filled[index] === levels[index]) continue;
      const rim = Math.min(filled[index - direction], filled[index - direction * width]);
      if (rim >= filled[index]) continue;
      filled[index] = Math.max(rim, levels[index]);
      hasChanged = true;
    }
    return hasChanged;
  }

  do scanCells(width, 1);
  while (scanCells(width * (height - 1) - 1, -1));
  return filled;
}
