import { sum } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

export const MAX_LEVEL = 255;
/** Ink strength is the percentage by which a pixel is darker than the paper around it. */
export const MAX_STRENGTH = 100;
/** No threshold takes a weaker pixel as ink. */
export const MIN_STRENGTH = 4;

/** One byte per pixel, in row-major order. */
export interface GreyImage extends GridSize {
  levels: Uint8Array;
}

/** Downscales by `factor` and keeps the maximum of each block, so thin lines survive. */
export function poolMaximum({ width, height, levels }: GreyImage, factor: number): GreyImage {
  const pooledWidth = Math.ceil(width / factor);
  const pooledHeight = Math.ceil(height / factor);
  const pooled = new Uint8Array(pooledWidth * pooledHeight);
  for (let y = 0; y < height; y++) {
    let pooledIndex = Math.floor(y / factor) * pooledWidth;
    const rowEnd = (y + 1) * width;
    for (let index = y * width; index < rowEnd; pooledIndex++) {
      const blockEnd = index + factor < rowEnd ? index + factor : rowEnd;
      let maxLevel = pooled[pooledIndex];
      for (; index < blockEnd; index++) {
        if (levels[index] > maxLevel) maxLevel = levels[index];
      }
      pooled[pooledIndex] = maxLevel;
    }
  }
  return { width: pooledWidth, height: pooledHeight, levels: pooled };
}

/** Sets the pixels that `poolMaximum` with the same `factor` merges into `pooledIndex`, in place. */
export function fillBlock(
  image: GreyImage,
  factor: number,
  pooledIndex: number,
  level: number,
): void {
  const { width, height, levels } = image;
  const pooledWidth = Math.ceil(width / factor);
  const left = (pooledIndex % pooledWidth) * factor;
  const top = Math.floor(pooledIndex / pooledWidth) * factor;
  for (let y = top; y < Math.min(height, top + factor); y++) {
    levels.fill(level, y * width + left, y * width + Math.min(width, left + factor));
  }
}

/** Replaces each level with the one that `select` picks among the 3×3 pixels around it. */
function filterNeighborhood(
  { width, height, levels }: GreyImage,
  select: (...levels: number[]) => number,
): GreyImage {
  const filtered = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const upperStart = Math.max(0, y - 1) * width;
    const lowerStart = Math.min(height - 1, y + 1) * width;
    const selectInColumn = (x: number): number =>
      select(levels[upperStart + x], levels[y * width + x], levels[lowerStart + x]);
    let left = selectInColumn(0);
    let center = left;
    for (let x = 0; x < width; x++) {
      const right = x + 1 < width ? selectInColumn(x + 1) : center;
      filtered[y * width + x] = select(left, center, right);
      left = center;
      center = right;
    }
  }
  return { width, height, levels: filtered };
}

/** Greyscale closing: removes dark lines up to two pixels wide, and moves no other edge. */
export function closeDarkLines(image: GreyImage): GreyImage {
  return filterNeighborhood(filterNeighborhood(image, Math.max), Math.min);
}

export function countLevels(levels: ArrayLike<number>): number[] {
  const histogram = new Array<number>(MAX_LEVEL + 1).fill(0);
  const levelCount = levels.length;
  for (let index = 0; index < levelCount; index++) histogram[levels[index]]++;
  return histogram;
}

/** The lowest level that `share` (0 to 1) of the counted values do not exceed. */
export function findQuantile(histogram: number[], share: number): number {
  let remainingCount = sum(histogram) * share;
  for (let level = 0; level < MAX_LEVEL; level++) {
    remainingCount -= histogram[level];
    if (remainingCount <= 0) return level;
  }
  return MAX_LEVEL;
}

/** Otsu's method: the level halfway between the means of the two best separated classes. */
export function findOtsuThreshold(histogram: number[]): number {
  const totalCount = sum(histogram);
  const totalSum = sum(histogram.map((count, level) => count * level));
  let lowCount = 0;
  let lowSum = 0;
  let best = { variance: 0, threshold: 0 };
  histogram.forEach((count, level) => {
    lowCount += count;
    lowSum += count * level;
    const highCount = totalCount - lowCount;
    if (lowCount === 0 || highCount === 0) return;
    const lowMean = lowSum / lowCount;
    const highMean = (totalSum - lowSum) / highCount;
    const variance = lowCount * highCount * (highMean - lowMean) ** 2;
    if (variance > best.variance) best = { variance, threshold: (lowMean + highMean) / 2 };
  });
  return Math.round(best.threshold);
}
