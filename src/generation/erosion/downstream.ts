import { NO_RECEIVER } from '../types';

/** The cells from `start` downstream, for as long as `isIncluded` accepts the next one. */
export function followReceivers(
  receivers: Int32Array,
  start: number,
  isIncluded: (cellIndex: number, pathLength: number) => boolean = () => true,
): number[] {
  const path: number[] = [];
  for (
    let index = start;
    index !== NO_RECEIVER && isIncluded(index, path.length);
    index = receivers[index]
  ) {
    path.push(index);
  }
  return path;
}

/** Lowers the cells to `elevationM`, and the cells downstream too, so that no water has to climb. */
export function lowerCells(
  elevation: Float32Array,
  receivers: Int32Array,
  cellIndices: number[],
  elevationM: number,
): void {
  for (const start of cellIndices) {
    for (const index of followReceivers(receivers, start, (next) => elevation[next] > elevationM)) {
      elevation[index] = elevationM;
    }
  }
}
