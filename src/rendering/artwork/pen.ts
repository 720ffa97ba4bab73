import type { Line } from '@cartography/lines/projection';
import type { Random } from '@generation/random';
import { interpolatePoints } from '@grid/points';
import type { Point } from '@model/geometry';

import type { Painter } from '../painter';
import { SEPIA_COLORS } from '../styles/sepia';

/** The share of its width that a stroke has lost at its end. */
const TAPER_SHARE = 0.85;

/** What a generated drawing is made with. Its origin is the middle of its base. */
export interface Pen {
  painter: Painter;
  random: Random;
  /** The width of an outline, in screen points. */
  nibWidth: number;
}

/** The point at `share`, from 0 to 1, of the vertices of `line`. */
export function getPointAlong(line: Line, share: number): Point {
  const position = share * (line.length - 1);
  const index = Math.min(Math.floor(position), line.length - 2);
  return interpolatePoints(line[index], line[index + 1], position - index);
}

export function fillPolygon({ painter }: Pen, polygon: Line, color: string): void {
  painter.fillPath(painter.createPolylines([polygon]), color);
}

/** The outline of a stroke that starts at `width` and thins to a point. */
function getTaperedOutline(line: Line, width: number): Line {
  const lastIndex = line.length - 1;
  const getSide = (sign: number): Point[] =>
    line.map((point, index) => {
      const before = line[Math.max(0, index - 1)];
      const after = line[Math.min(lastIndex, index + 1)];
      const halfWidth = (width / 2) * (1 - TAPER_SHARE * (index / lastIndex) ** 2);
      const factor = (sign * halfWidth) / Math.hypot(after[0] - before[0], after[1] - before[1]);
      return [
        point[0] - (after[1] - before[1]) * factor,
        point[1] + (after[0] - before[0]) * factor,
      ];
    });
  return [...getSide(1), ...getSide(-1).reverse()];
}

/** Strokes that lift off the paper towards their ends. `pressure` scales the nib's width. */
export function drawPenStrokes(pen: Pen, lines: Line[], pressure: number): void {
  const outlines = lines.map((line) => getTaperedOutline(line, pen.nibWidth * pressure));
  pen.painter.fillPath(pen.painter.createPolylines(outlines), SEPIA_COLORS.ink);
}
