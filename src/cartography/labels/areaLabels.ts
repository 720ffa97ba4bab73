import { clamp, uniq } from 'es-toolkit';

import type { UnitLevel } from '@model/politics';

import { advanceArc, type Arc } from './arcs';
import type { Area, Chord } from './areaChords';
import { doBoxesOverlap } from './boxes';
import type { IsFree, LayoutContext } from './candidates';
import {
  createTextLine,
  getTrackedWidth,
  getTrackingForWidth,
  halveText,
  hasEastAsianScript,
  listAbbreviations,
  type TextLine,
} from './text';
import { setTextOnArc } from './textShapes';
import type { Box, FontFace, TextShape } from './types';

interface AreaFont {
  face: FontFace;
  /** The preferred font size is this times the square root of the area's size on screen. */
  sizeCoefficient: number;
  /** In screen points. */
  minSize: number;
  maxSize: number;
  /** In ems. */
  maxTracking: number;
}

const AREA_FONTS: Record<UnitLevel, AreaFont> = {
  country: { face: 'bold', sizeCoefficient: 1.25, minSize: 7, maxSize: 28, maxTracking: 0.42 },
  province: {
    face: 'regular',
    sizeCoefficient: 0.76,
    minSize: 9.5,
    maxSize: 15,
    maxTracking: 0.36,
  },
  commandery: {
    face: 'italic',
    sizeCoefficient: 0.64,
    minSize: 9.5,
    maxSize: 12,
    maxTracking: 0.22,
  },
};

/** In ems. */
const MIN_TRACKING = 0.06;
/** The share of a chord over which a name is spread. */
const SPREAD_SHARE = 0.72;
/** Multiples of the preferred font size, in the order in which they are tried. */
const SIZE_FACTORS = [1, 0.8, 0.6, 0];
/** Positions along a chord, as shares of the length that the name leaves free. */
const SLIDE_SHARES = [0, -0.4, 0.4];
/** How many times as long as a level chord a tilted one must be to come first. */
const TILT_ADVANTAGE = 1.3;
/** Half the height of a capital letter, in ems. */
const HALF_CAP_HEIGHT = 0.34;
/** Without capitals, size has to set a unit's name apart from a town's. */
const EAST_ASIAN_SIZE_FACTOR = 1.12;
/** A name without spaces is broken only when it has more characters than this. */
const MAX_UNBROKEN_LENGTH = 16;

function isShapeInside({ runs, fontSize }: TextShape, area: Area): boolean {
  return runs.every(({ x, y, angle }) => {
    const upX = Math.sin(angle) * HALF_CAP_HEIGHT * fontSize;
    const upY = -Math.cos(angle) * HALF_CAP_HEIGHT * fontSize;
    return (
      area.contains(x + upX, y + upY) && area.contains(x - upX, y - upY) && area.contains(x, y)
    );
  });
}

/** The name on one line and then, if it has several words or is long, on more. */
function listLineBreakings(name: string): string[][] {
  const isLong = (text: string): boolean => text.length > MAX_UNBROKEN_LENGTH;
  if (!name.includes(' ') && !isLong(name)) return [[name]];
  const halves = halveText(name);
  if (!halves.some(isLong)) return [[name], halves];
  return [halves, halves.flatMap((half) => (isLong(half) ? halveText(half) : [half]))];
}

/** Only a single line is tilted, and by choice only where the level chord is cramped. */
function orderChords(chords: Chord[], lines: TextLine[], fontSize: number): Chord[] {
  if (chords.length < 2 || lines.length > 1) return chords.slice(0, 1);
  const [level, tilted] = chords;
  const isCramped = level.length * SPREAD_SHARE < lines[0].width * fontSize;
  return isCramped && tilted.length > level.length * TILT_ADVANTAGE ? [tilted, level] : chords;
}

/** A quick test that spares setting the letters of most names that do not fit. */
function areEndsInside(arc: Arc, length: number, area: Area): boolean {
  const start = advanceArc(arc, -length / 2);
  const end = advanceArc(arc, length / 2);
  return area.contains(start.x, start.y) && area.contains(end.x, end.y);
}

function fitOnChord(
  lines: TextLine[],
  chord: Chord,
  area: Area,
  { fontSize, maxTracking }: { fontSize: number; maxTracking: number },
  isAllowed: (shape: TextShape) => boolean,
): TextShape | undefined {
  const widestLine = lines.reduce((widest, line) => (line.width > widest.width ? line : widest));
  const spreadTracking = getTrackingForWidth(widestLine, (chord.length * SPREAD_SHARE) / fontSize);
  const tracking = clamp(spreadTracking, MIN_TRACKING, maxTracking / lines.length);
  const textWidth = getTrackedWidth(widestLine, tracking) * fontSize;
  const freeLength = chord.length - textWidth;
  // A chord is traced coarsely, so a name that is slightly longer may still lie inside.
  if (freeLength < -fontSize) return undefined;

  for (const slideShare of freeLength > 2 * fontSize ? SLIDE_SHARES : [0]) {
    const arc = advanceArc(chord.arc, slideShare * freeLength);
    if (!areEndsInside(arc, textWidth - fontSize, area)) continue;
    const shape = setTextOnArc(lines, arc, fontSize, tracking);
    if (isAllowed(shape)) return shape;
  }
  return undefined;
}

interface AreaLabelSubject {
  name: string;
  level: UnitLevel;
  area: Area;
  chordTracers: (() => Chord[])[];
  /** Covered only if the name fits nowhere else. */
  avoidedBox?: Box;
}

interface TextOptions {
  /** In screen points. */
  sizes: number[];
  textBreakings: string[][];
  maxTracking: number;
}

/** Tries each of `sizes` at each chord with each of `textBreakings`. */
function fitText(
  { name, level, area, chordTracers, avoidedBox }: AreaLabelSubject,
  { sizes, textBreakings, maxTracking }: TextOptions,
  { scale, measureText }: LayoutContext,
  isFree: IsFree,
): TextShape | undefined {
  const { face } = AREA_FONTS[level];
  const scriptFactor = hasEastAsianScript(name) ? EAST_ASIAN_SIZE_FACTOR : 1;
  const lineBreakings = textBreakings.map((texts) =>
    texts.map((text) => createTextLine(text, face, measureText)),
  );
  let fallbackShape: TextShape | undefined;
  const isAllowed = (shape: TextShape): boolean => {
    const isAvoided = avoidedBox && shape.boxes.some((box) => doBoxesOverlap(box, avoidedBox));
    if (isAvoided && fallbackShape) return false;
    if (!isShapeInside(shape, area) || !isFree(shape.boxes)) return false;
    fallbackShape ??= shape;
    return !isAvoided;
  };

  for (const size of sizes) {
    const font = { fontSize: (size * scriptFactor) / scale, maxTracking };
    for (const traceChords of chordTracers) {
      for (const lines of lineBreakings) {
        for (const chord of orderChords(traceChords(), lines, font.fontSize)) {
          const shape = fitOnChord(lines, chord, area, font, isAllowed);
          if (shape) return shape;
        }
      }
    }
  }
  return fallbackShape;
}

/**
 * Sets a unit's name in spaced capitals inside its land, as large and as central as fits. A nation
 * that is too small for its name gets an abbreviation.
 */
export function fitAreaLabel(
  subject: AreaLabelSubject,
  context: LayoutContext,
  isFree: IsFree,
): TextShape | undefined {
  const { level, area } = subject;
  const { sizeCoefficient, minSize, maxSize, maxTracking } = AREA_FONTS[level];
  const preferredSize = Math.min(Math.sqrt(area.size * context.scale) * sizeCoefficient, maxSize);
  const sizes = uniq(SIZE_FACTORS.map((factor) => Math.max(preferredSize * factor, minSize)));
  const text = subject.name.toUpperCase();
  const textBreakings = listLineBreakings(text);
  let shape = fitText(subject, { sizes, textBreakings, maxTracking }, context, isFree);
  // In Geology deposits displace many names, and their abbreviations would read as rock codes.
  if (shape || level !== 'country' || context.styleName === 'geology') return shape;
  for (const abbreviation of listAbbreviations(text)) {
    const options = {
      sizes: [minSize],
      textBreakings: [[abbreviation]],
      maxTracking: MIN_TRACKING,
    };
    shape ??= fitText(subject, options, context, isFree);
  }
  return shape;
}
