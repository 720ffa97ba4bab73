import { clamp } from 'es-toolkit';

import { getHexGrid } from '@cartography/hexGrid';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

/** The size of a number and its height above the centre, as shares of the hex spacing. */
const NUMBER = { sizeShare: 0.2, riseShare: 0.3, minSize: 7, maxSize: 13, opacity: 0.7 };
/** Smaller hexes get finer lines, so that they do not grey the map. In screen points. */
const FULL_WEIGHT_SPACING = 10;

export function drawHexGrid(context: DrawContext): void {
  const { painter, scene, map, viewSettings, viewport, style, gridRect, lineWeight } = context;
  const hexGrid = getHexGrid(map.grid, viewSettings.hexGrid, viewport);
  if (!hexGrid) return;
  const { spacing, stripLines, stripOffsets, numbers } = hexGrid;
  const strip = painter.createPolylines(stripLines);
  const weight = lineWeight * Math.min(1, spacing / FULL_WEIGHT_SPACING);
  const fontSize = Math.round(clamp(spacing * NUMBER.sizeShare, NUMBER.minSize, NUMBER.maxSize));
  const color = withOpacity(style.symbols.ink, NUMBER.opacity);
  painter.isolateState(() => {
    painter.canvas.clipRect(gridRect, ClipOp.Intersect, true);
    for (const offset of stripOffsets) {
      painter.isolateState(() => {
        painter.canvas.translate(...offset);
        painter.strokePath(strip, style.hexGrid, weight);
      });
    }
    for (const { text, center } of numbers) {
      const [x, y] = [center[0], center[1] - spacing * NUMBER.riseShare];
      scene.labelLayer.drawText(painter.canvas, text, { x, y, face: 'regular', fontSize, color });
    }
  });
}
