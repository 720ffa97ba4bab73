import { advanceArc, offsetArc, reverseArc, type Arc } from './arcs';
import { createBox } from './boxes';
import { getTrackedWidth, type TextLine } from './text';
import type { Box, TextRun, TextShape } from './types';

/** Distance between the lines of a label, in ems. */
export const LINE_HEIGHT = 1.12;
/** Room for the halo, accents and descenders on each side of a line, in ems. */
export const TEXT_PADDING = 0.14;
/** On a steeper arc, Korean and Japanese characters stay upright, as in their atlases. In radians. */
const MAX_EAST_ASIAN_TILT = 0.45;
/** An arc that climbs more steeply than this is a column, which is read from the top. */
const MAX_EAST_ASIAN_CLIMB = 0.95;

/** The collision box of a run that is `width` ems wide. */
export function getRunBox({ x, y, angle }: TextRun, width: number, fontSize: number): Box {
  const halfWidth = (width / 2 + TEXT_PADDING) * fontSize;
  const halfHeight = (LINE_HEIGHT / 2 + TEXT_PADDING) * fontSize;
  if (angle === 0) return createBox(x, y, halfWidth, halfHeight);
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  return createBox(
    x,
    y,
    halfWidth * cosine + halfHeight * sine,
    halfWidth * sine + halfHeight * cosine,
  );
}

function setPieces(
  lines: TextLine[],
  arc: Arc,
  { fontSize, tracking, isUpright }: { fontSize: number; tracking: number; isUpright: boolean },
): TextShape {
  const shape: TextShape = { face: lines[0].face, fontSize, runs: [], boxes: [] };
  lines.forEach((line, lineIndex) => {
    const lineArc = offsetArc(arc, (lineIndex - (lines.length - 1) / 2) * LINE_HEIGHT * fontSize);
    let start = -getTrackedWidth(line, tracking) / 2;
    line.pieces.forEach((text, pieceIndex) => {
      const advance = line.advances[pieceIndex];
      const { x, y, angle } = advanceArc(lineArc, (start + advance / 2) * fontSize);
      const run = { text, x, y, angle: isUpright ? 0 : angle };
      shape.runs.push(run);
      // The box spans the tracking, so that nothing is placed between two letters.
      shape.boxes.push(getRunBox(run, advance + tracking, fontSize));
      start += advance + tracking;
    });
  });
  return shape;
}

/** Centres `lines` on `arc`, one below the other, with `tracking` ems between their pieces. */
export function setTextOnArc(
  lines: TextLine[],
  arc: Arc,
  fontSize: number,
  tracking: number,
): TextShape {
  const { angle } = arc;
  const isUpright = lines[0].isEastAsian && Math.abs(angle) > MAX_EAST_ASIAN_TILT;
  if (!isUpright) return setPieces(lines, arc, { fontSize, tracking, isUpright });

  // Upright squares that step along a diagonal touch unless they are spaced further apart.
  const minTracking = 1 / Math.max(Math.cos(angle), Math.abs(Math.sin(angle))) - 1;
  const readingArc = angle < -MAX_EAST_ASIAN_CLIMB ? reverseArc(arc) : arc;
  return setPieces(lines, readingArc, {
    fontSize,
    tracking: Math.max(tracking, minTracking),
    isUpright,
  });
}
