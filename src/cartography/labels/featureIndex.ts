import type { GridSize } from '@model/geometry';

import { doBoxesOverlap } from './boxes';
import type { MapFeature } from './candidates';
import type { Box } from './types';

/** Calls `visit` once for each feature whose extent overlaps `box`, with its index in the list. */
export type FeatureIndex = (box: Box, visit: (feature: MapFeature, index: number) => void) => void;

/** In cells. */
const BLOCK_SIZE = 48;

/** A uniform grid. On Hermes, Flatbush spends a fifth of the layout budget on packing alone. */
export function createFeatureIndex(features: readonly MapFeature[], grid: GridSize): FeatureIndex {
  const columnCount = Math.floor(grid.width / BLOCK_SIZE) + 1;
  const rowCount = Math.floor(grid.height / BLOCK_SIZE) + 1;
  const blocks = Array.from({ length: columnCount * rowCount }, (): number[] => []);

  function visitBlocks({ minX, minY, maxX, maxY }: Box, visit: (block: number[]) => void): void {
    const firstColumn = minX > 0 ? Math.floor(minX / BLOCK_SIZE) : 0;
    const firstRow = minY > 0 ? Math.floor(minY / BLOCK_SIZE) : 0;
    for (let row = firstRow; row < rowCount && row * BLOCK_SIZE <= maxY; row++) {
      for (
        let column = firstColumn;
        column < columnCount && column * BLOCK_SIZE <= maxX;
        column++
      ) {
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
      for (let position = 0; position < block.length; position++) {
        const index = block[position];
        if (lastSearchIds[index] === searchId) continue;
        lastSearchIds[index] = searchId;
        if (doBoxesOverlap(features[index].extent, box)) visit(features[index], index);
      }
    });
  };
}
