import { clamp } from 'es-toolkit';

import { getHexGrid } from '@cartography/hexGrid';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

/** The size of a number and its height above the centre, as shares of the hex spacing. */
const NUMBER = { sizeShare: 0.2, riseShare: 0.3, minSize: 7, maxSize: 13, opacity: 0.7 };

export function drawHexGrid(context: DrawContext): void {
  const { painter, scene, map, viewSettings, viewport, style, gridRect, lineWeight } = context;
  const { spacing, lines, numbers } = getHexGrid(map.grid, viewSettings.hexGrid, viewport);
  const fontSize = Math.round(clamp(spacing * NUMBER.sizeShare, NUMBER.minSize, NUMBER.maxSize));
  const color = withOpacity(style.symbols.ink, NUMBER.opacity);
  painter.isolateState(() => {
    painter.canvas.clipRect(gridRect, ClipOp.Intersect, true);
    painter.strokePath(painter.createPolylines(lines), style.hexGrid, lineWeight);
    for (const { text, center } of numbers) {
      const [x, y] = [center[0], center[1] - spacing * NUMBER.riseShare];
      scene.labelLayer.drawText(painter.canvas, text, { x, y, face: 'regular', fontSize, color });
    }
  });
}
