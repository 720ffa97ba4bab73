import type { GridSize } from '@model/geometry';

import { doBoxesOverlap } from './boxes';
import type { MapFeature } from './candidates';
import type { Box } from './types';

/** Calls `visit` once for each feature whose extent overlaps `box`, with its index in the list. */
export type FeatureIndex = (box: Box, visit: (feature: MapFeature, index: number) => void) => void;

/** On average. With few features, the blocks are as large as the searches of a distant view. */
const FEATURES_PER_BLOCK = 4;

/** A uniform grid. On Hermes, Flatbush spends a fifth of the layout budget on packing alone. */
export function createFeatureIndex(features: readonly MapFeature[], grid: GridSize): FeatureIndex {
  const blockCount = 1 + features.length / FEATURES_PER_BLOCK;
  const blockSize = Math.sqrt((grid.width * grid.height) / blockCount);
  const columnCount = Math.floor(grid.width / blockSize) + 1;
  const rowCount = Math.floor(grid.height / blockSize) + 1;
  const blocks = Array.from({ length: columnCount * rowCount }, (): number[] => []);

  function visitBlocks({ minX, minY, maxX, maxY }: Box, visit: (block: number[]) => void): void {
    const firstColumn = minX > 0 ? (minX / blockSize) | 0 : 0;
    const firstRow = minY > 0 ? (minY / blockSize) | 0 : 0;
    for (let row = firstRow; row < rowCount && row * blockSize <= maxY; row++) {
      for (let column = firstColumn; column < columnCount && column * blockSize <= maxX; column++) {
        visit(blocks[row * columnCount + column]);
      }
    }
  }

  features.forEach(({ extent }, index) => visitBlocks(extent, (block) => block.push(index)));

  // A large feature is in several blocks, so each records the last search that reached it.
  const lastSearchIds = new Uint32Array(features.length);
  let searchId = 0;
  return (box, visit) => {
    searchId += 1;
    visitBlocks(box, (block) => {
      for (let position = 0, count = block.length; position < count; position++) {
        const index = block[position];
        const feature = features[index];
        if (!doBoxesOverlap(feature.extent, box) || lastSearchIds[index] === searchId) continue;
        lastSearchIds[index] = searchId;
        visit(feature, index);
      }
    });
  };
}
