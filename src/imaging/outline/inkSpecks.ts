import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';

import { type GreyImage, MAX_LEVEL } from './greyImage';

const UNVISITED = -1;

/**
 * Greyscale area opening: lowers each pixel to the highest level at which it is part of
 * a mark of `minArea` pixels. This removes the specks for every threshold at once. Levels below
 * `minLevel` become 0.
 */
export function eraseSpecks(ink: GreyImage, minLevel: number, minArea: number): GreyImage {
  const { width, height, levels } = ink;
  const pixelCount = width * height;
  const pixelsByLevel = Array.from({ length: MAX_LEVEL + 1 }, (): number[] => []);
  for (let index = 0; index < pixelCount; index++) {
    if (levels[index] >= minLevel) pixelsByLevel[levels[index]].push(index);
  }
  const strongestFirst = pixelsByLevel.reverse().flat();

  // Union-find after Meijster and Wilkinson: a mark joins a weaker pixel until it is large enough.
  const parents = new Int32Array(pixelCount).fill(UNVISITED);
  const areas = new Uint16Array(pixelCount);
  const offsetsByColumn = createNeighborOffsets({ width, height, kmPerCell: 1 });
  strongestFirst.forEach((index) => {
    const offsets = offsetsByColumn[index % width];
    let area = 1;
    parents[index] = index;
    for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
      let root = index + offsets[direction];
      if (root < 0 || root >= pixelCount || parents[root] === UNVISITED) continue;
      while (parents[root] !== root) root = parents[root];
      if (root === index) continue;
      area += areas[root];
      if (areas[root] < minArea) parents[root] = index;
    }
    areas[index] = Math.min(area, minArea);
  });

  const opened = new Uint8Array(pixelCount);
  strongestFirst.reverse().forEach((index) => {
    if (parents[index] !== index) opened[index] = opened[parents[index]];
    else if (areas[index] >= minArea) opened[index] = levels[index];
  });
  return { width, height, levels: opened };
}
