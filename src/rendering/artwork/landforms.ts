import { range } from 'es-toolkit';

import type { Line } from '@cartography/lines/projection';
import { interpolatePoints } from '@grid/points';
import type { GridSize, Point } from '@model/geometry';

import { withOpacity } from '../painter';
import { SEPIA_COLORS } from '../styles/sepia';
import { drawPenStrokes, fillPolygon, getPointAlong, type Pen } from './pen';

// The bare numbers in this file are proportions of the drawing, as in SVG path data.

const SHADE_COLOR = withOpacity(SEPIA_COLORS.shade, 0.42);
/** Distance between hatching strokes, in nib widths. */
const HATCH_SPACING = 2.1;

/** A concave, craggy line from `apex` down to `foot`, with one shoulder. */
function createFlank({ random }: Pen, apex: Point, foot: Point, stepCount: number): Line {
  const shoulderStep = 2 + random.nextIndex(Math.ceil(stepCount / 3));
  return range(stepCount + 1).map((step) => {
    if (step === 0) return apex;
    const run = (step + random.nextInRange(-0.22, 0.22)) / stepCount;
    const lift = step === shoulderStep ? random.nextInRange(0.7, 1.35) : random.nextInRange(0, 0.3);
    const drop = 1 - (1 - (step - lift) / stepCount) ** 1.25;
    return [apex[0] + (foot[0] - apex[0]) * run, apex[1] + (foot[1] - apex[1]) * drop];
  });
}

/** The ridge that zigzags towards the viewer and parts the lit face from the shaded one. */
function createSpur({ random }: Pen, apex: Point, width: number, stepCount: number): Line {
  const drift = random.nextInRange(-0.04, 0.14) * width;
  return range(stepCount + 1).map((step) => {
    const share = step / stepCount;
    const swing = (step % 2 ? -1 : 1) * random.nextInRange(0.02, 0.075) * width * Math.sqrt(share);
    return [apex[0] + drift * share * share + swing, apex[1] * (1 - share * 1.02)];
  });
}

/** Strokes from along `from` part of the way to a lower point of `to`. */
function createHatching(pen: Pen, from: Line, to: Line, count: number, reach: number): Line[] {
  return range(count).map((index) => {
    const share = (0.9 * (index + pen.random.nextInRange(0.5, 0.9))) / count;
    const start = getPointAlong(from, share);
    const target = getPointAlong(to, Math.min(1, share + 0.3));
    return [start, interpolatePoints(start, target, reach * pen.random.nextInRange(0.6, 1))];
  });
}

export function drawMountain(pen: Pen, { width, height }: GridSize): void {
  const { random, nibWidth } = pen;
  const stepCount = Math.round(2.2 + Math.sqrt(width) * 0.55);
  const apex: Point = [
    random.nextInRange(-0.1, 0.08) * width,
    -height * random.nextInRange(0.85, 1),
  ];
  const west = createFlank(pen, apex, [-width / 2, 0], stepCount);
  const east = createFlank(pen, apex, [width / 2, 0], stepCount);
  const spur = createSpur(pen, apex, width, stepCount);
  const eastUpward = east.slice().reverse();
  fillPolygon(pen, [...west, spur[stepCount], ...eastUpward], SEPIA_COLORS.land);
  fillPolygon(pen, [...spur, ...eastUpward], SHADE_COLOR);

  const hatchCount = Math.round(height / (HATCH_SPACING * nibWidth));
  drawPenStrokes(pen, createHatching(pen, spur, east, hatchCount, 0.8), 0.6);
  const litFace = west.map((point, index) => interpolatePoints(point, spur[index], 0.6));
  drawPenStrokes(pen, createHatching(pen, litFace, west, Math.floor(hatchCount / 4), 0.45), 0.5);
  drawPenStrokes(pen, [spur], 0.9);
  drawPenStrokes(pen, [west], 1.15);
  drawPenStrokes(pen, [east], 1.5);
}

/** A bell-shaped skyline from `crest` to the ground at `footX`. */
function createSlope(crest: Point, footX: number): Line {
  const stepCount = 6;
  return range(stepCount + 1).map((step) => {
    const share = step / stepCount;
    return [crest[0] + (footX - crest[0]) * share, crest[1] * Math.cos(share * 1.4) ** 1.7];
  });
}

export function drawHill(pen: Pen, { width, height }: GridSize): void {
  const { random, nibWidth } = pen;
  const crest: Point = [
    random.nextInRange(-0.1, 0.08) * width,
    -height * random.nextInRange(0.8, 1),
  ];
  const west = createSlope(crest, -width / 2);
  const east = createSlope(crest, width / 2);
  const shadeEdge = createSlope(crest, crest[0] + width * 0.16);
  const eastUpward = east.slice().reverse();
  fillPolygon(pen, [...west, ...eastUpward], SEPIA_COLORS.land);
  fillPolygon(pen, [...shadeEdge, ...eastUpward], withOpacity(SEPIA_COLORS.shade, 0.25));
  const hatchCount = Math.round(width / (2.4 * HATCH_SPACING * nibWidth));
  drawPenStrokes(pen, createHatching(pen, east.slice(1), shadeEdge.slice(2), hatchCount, 0.9), 0.5);
  drawPenStrokes(pen, [west, east], 0.95);
}

export function drawDune(pen: Pen, { width, height }: GridSize): void {
  const { painter, random, nibWidth } = pen;
  const crest: Point = [random.nextInRange(0, 0.2) * width, -height * random.nextInRange(0.6, 1)];
  const lee: Line = [
    crest,
    [crest[0] + width * 0.08, crest[1] * 0.5],
    [width * 0.45, crest[1] * 0.15],
  ];
  drawPenStrokes(pen, [createSlope(crest, -width * random.nextInRange(0.3, 0.5)), lee], 0.6);
  const sand = painter.getFillPaint(SEPIA_COLORS.shade);
  range(7).forEach(() => {
    const [x, y] = [random.nextInRange(-0.3, 0.4) * width, random.nextInRange(-0.35, 0.2) * height];
    painter.canvas.drawCircle(x, y, nibWidth * 0.36, sand);
  });
}
