import type { Point } from '@model/geometry';

import { createBox } from './boxes';
import { MAX_REACH, type Candidate, type IsFree, type LayoutContext } from './candidates';
import { wrapText } from './text';
import { getRunBox, LINE_HEIGHT, TEXT_PADDING } from './textShapes';
import type { FontFace, MeasureText, PlacedLabel } from './types';

type PointLabelClass = keyof typeof POINT_FONTS;

/** Sizes are in screen points. */
const POINT_FONTS = {
  capital: { face: 'bold', size: 13 },
  city: { face: 'bold', size: 11.5 },
  town: { face: 'regular', size: 11.5 },
  village: { face: 'regular', size: 10.5 },
  landmark: { face: 'italic', size: 12 },
  lake: { face: 'italic', size: 11 },
} satisfies Record<string, { face: FontFace; size: number }>;

/** Names grow a little as the view comes closer and there is more room. */
const ZOOM_FONT_FACTORS = { overview: 0.76, regional: 1, detail: 1.08, village: 1.18 };

/** In screen points. It leaves room for the symbol within `MAX_REACH`. */
const MAX_LINE_WIDTH = 112;
/** Between a symbol's box and its label's box, in screen points. */
const SYMBOL_GAP = 0.5;
/** How far a corner position is raised or lowered, as a share of a position above or below. */
const CORNER_SHIFT = 0.7;

/** Directions from a symbol to its label, best first. */
const DIRECTIONS: Point[] = [
  [1, 0],
  [-1, 0],
  [1, -CORNER_SHIFT],
  [1, CORNER_SHIFT],
  [0, -1],
  [0, 1],
  [-1, -CORNER_SHIFT],
  [-1, CORNER_SHIFT],
];

const CENTERED_DIRECTIONS: Point[] = [[0, 0], ...DIRECTIONS];

interface PointLabelSubject {
  ref: PlacedLabel['ref'];
  labelClass: PointLabelClass;
  name: string;
  x: number;
  y: number;
  /** Half the side of the square that the label stays out of, in screen points. */
  radius: number;
  priority: number;
  /** Prefers the position on the point itself, for a subject that has no symbol. */
  isCentered?: boolean;
}

/** Tries each direction in turn. The lines of a long name are aligned towards the point. */
function placeBesidePoint(
  { ref, labelClass, name, x, y, isCentered }: PointLabelSubject,
  { fontSize, clearance, maxWidth }: { fontSize: number; clearance: number; maxWidth: number },
  measureText: MeasureText,
  isFree: IsFree,
): PlacedLabel | undefined {
  const { face } = POINT_FONTS[labelClass];
  const measureLine = (line: string): number => measureText(line, face);
  const lines = wrapText(name, maxWidth / fontSize, measureLine);
  const widths = lines.map(measureLine);
  const height = lines.length * LINE_HEIGHT * fontSize;

  for (const direction of isCentered ? CENTERED_DIRECTIONS : DIRECTIONS) {
    const top = y + direction[1] * (clearance + height / 2) - height / 2;
    const runs = lines.map((text, index) => ({
      text,
      x: x + direction[0] * (clearance + (widths[index] * fontSize) / 2),
      y: top + (index + 0.5) * LINE_HEIGHT * fontSize,
      angle: 0,
    }));
    const boxes = runs.map((run, index) => getRunBox(run, widths[index], fontSize));
    if (isFree(boxes)) return { ref, labelClass, face, fontSize, runs, boxes };
  }
  return undefined;
}

/** A horizontal label beside a point. It is shown only with the symbol, if the point has one. */
export function createPointLabel(subject: PointLabelSubject, context: LayoutContext): Candidate {
  const { scale, zoomLevel, measureText } = context;
  const { face, size } = POINT_FONTS[subject.labelClass];
  const fontSize = (size * ZOOM_FONT_FACTORS[zoomLevel]) / scale;
  const clearance = (subject.radius + SYMBOL_GAP) / scale + TEXT_PADDING * fontSize;
  const maxWidth = MAX_LINE_WIDTH / scale;
  const width = measureText(subject.name, face) * fontSize;
  const margin = clearance + 2 * TEXT_PADDING * fontSize;
  const reachX = Math.min(margin + width, MAX_REACH.x / scale);
  const reachY = width > maxWidth ? MAX_REACH.y / scale : margin + LINE_HEIGHT * fontSize;
  return {
    part: 'label',
    priority: subject.priority,
    bounds: createBox(subject.x, subject.y, reachX, reachY),
    requiresSibling: subject.labelClass !== 'lake',
    place: (isFree) =>
      placeBesidePoint(subject, { fontSize, clearance, maxWidth }, measureText, isFree),
  };
}
