import { chunk } from 'es-toolkit';

import { getHexGrid } from '@cartography/hexGrid';
import { placeHexNumbers } from '@cartography/hexNumbers';
import type { Box } from '@cartography/labels/types';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

const NUMBER_OPACITY = 0.7;
/** A batch takes one draw call and a few milliseconds. */
const NUMBER_BATCH_SIZE = 200;
/** Smaller hexes get finer lines, so that they do not grey the map. In screen points. */
const FULL_WEIGHT_SPACING = 10;

/** `obstacles` are the boxes, in cells, that the numbers leave clear. */
export async function drawHexGrid(context: DrawContext, obstacles: Box[]): Promise<void> {
  const { painter, scene, map, viewSettings, viewport, style, gridRect, lineWeight } = context;
  await context.yieldIfDue();
  const hexGrid = getHexGrid(map.grid, viewSettings.hexGrid, viewport);
  if (!hexGrid) return;
  const { spacing, stripLines, stripOffsets } = hexGrid;
  const strip = painter.createPolylines(stripLines);
  const weight = lineWeight * Math.min(1, spacing / FULL_WEIGHT_SPACING);
  const color = withOpacity(style.symbols.ink, NUMBER_OPACITY);
  painter.canvas.save();
  painter.canvas.clipRect(gridRect, ClipOp.Intersect, true);
  for (const offset of stripOffsets) {
    painter.isolateState(() => {
      painter.canvas.translate(...offset);
      painter.strokePath(strip, style.hexGrid, weight);
    });
  }
  for (const numbers of chunk(placeHexNumbers(hexGrid, viewport, obstacles), NUMBER_BATCH_SIZE)) {
    await context.yieldIfDue();
    const runs = numbers.map(({ text, x, y }) => ({ text, x, y, angle: 0 }));
    const { fontSize } = numbers[0];
    scene.labelLayer.drawRuns(painter.canvas, runs, { face: 'regular', fontSize, color });
  }
  painter.canvas.restore();
}
