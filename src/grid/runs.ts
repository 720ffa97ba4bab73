import type { GridSize } from '@model/geometry';

/** First cell of each horizontal run of one label, followed by the cell count. */
export function findRunStarts(
  { width, height }: GridSize,
  labels: Uint8Array | Uint16Array,
): number[] {
  const runStarts: number[] = [];
  let index = 0;
  for (let rowEnd = width; rowEnd <= width * height; rowEnd += width) {
    while (index < rowEnd) {
      runStarts.push(index);
      const label = labels[index++];
      while (index < rowEnd && labels[index] === label) index++;
    }
  }
  runStarts.push(width * height);
  return runStarts;
}

/** By cell, the last column of the horizontal run of one label that holds the cell. */
export function findLastRunColumns(size: GridSize, labels: Uint16Array): Uint16Array {
  const runStarts = findRunStarts(size, labels);
  const lastColumns = new Uint16Array(labels.length);
  for (let run = runStarts.length - 2; run >= 0; run--) {
    const runEnd = runStarts[run + 1];
    lastColumns.fill((runEnd - 1) % size.width, runStarts[run], runEnd);
  }
  return lastColumns;
}
