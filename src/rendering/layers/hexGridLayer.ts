import { getHexGrid } from '@cartography/hexGrid';
import { placeHexNumbers } from '@cartography/hexNumbers';
import type { Box } from '@cartography/labels/types';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

const NUMBER_OPACITY = 0.7;
/** Smaller hexes get finer lines, so that they do not grey the map. In screen points. */
const FULL_WEIGHT_SPACING = 10;

/** `obstacles` are the boxes, in cells, that the numbers leave clear. */
export function drawHexGrid(context: DrawContext, obstacles: Box[]): void {
  const { painter, scene, map, viewSettings, viewport, style, gridRect, lineWeight } = context;
  const hexGrid = getHexGrid(map.grid, viewSettings.hexGrid, viewport);
  if (!hexGrid) return;
  const { spacing, stripLines, stripOffsets } = hexGrid;
  const strip = painter.createPolylines(stripLines);
  const weight = lineWeight * Math.min(1, spacing / FULL_WEIGHT_SPACING);
  const color = withOpacity(style.symbols.ink, NUMBER_OPACITY);
  painter.isolateState(() => {
    painter.canvas.clipRect(gridRect, ClipOp.Intersect, true);
    for (const offset of stripOffsets) {
      painter.isolateState(() => {
        painter.canvas.translate(...offset);
        painter.strokePath(strip, style.hexGrid, weight);
      });
    }
    for (const { text, x, y, fontSize } of placeHexNumbers(hexGrid, viewport, obstacles)) {
      scene.labelLayer.drawText(painter.canvas, text, { x, y, face: 'regular', fontSize, color });
    }
  });
}
