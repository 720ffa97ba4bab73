import { range } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

import { type Artwork, drawArtwork } from '../artwork/artwork';
import { insetRect } from '../neatline';
import type { Painter } from '../painter';
import { ClipOp } from '../skiaApi';
import type { SymbolPalette } from '../styles/types';

/** In sheet units, from the edge of the grid inwards. */
export const FRAME_WIDTH = 16;

const GRADUATION = { inset: 12, width: 4, length: 32 };
const RULES = [
  { inset: 6.5, width: 2.2 },
  { inset: GRADUATION.inset, width: 0.7 },
  { inset: FRAME_WIDTH, width: 0.9 },
];
const CORNER = { inset: 13, radius: 9, strokeWidth: 1.1 };
const CORNER_ARTWORK: Artwork = [
  { path: 'M-10-10H10V10H-10Z', fill: 'paper', stroke: 'ink' },
  { path: 'M-5.5-5.5 0-2 5.5-5.5 2 0 5.5 5.5 0 2-5.5 5.5-2 0Z', fill: 'ink' },
  { path: 'M0-8 2-2 8 0 2 2 0 8-2 2-8 0-2-2Z', fill: 'accent' },
];

/** The start and length of each dark bar along a side. There is a light one at both ends. */
function getBars(sideLength: number): { start: number; length: number }[] {
  const span = sideLength - 2 * FRAME_WIDTH;
  const barCount = Math.round(span / GRADUATION.length / 2);
  const length = span / (2 * barCount + 1);
  return range(barCount).map((index) => ({
    start: FRAME_WIDTH + (2 * index + 1) * length,
    length,
  }));
}

function getGraduationPath({ width, height }: GridSize): string {
  const horizontal = [GRADUATION.inset, height - FRAME_WIDTH].flatMap((y) =>
    getBars(width).map(
      ({ start, length }) => `M${start} ${y}h${length}v${GRADUATION.width}H${start}Z`,
    ),
  );
  const vertical = [GRADUATION.inset, width - FRAME_WIDTH].flatMap((x) =>
    getBars(height).map(
      ({ start, length }) => `M${x} ${start}v${length}h${GRADUATION.width}V${start}Z`,
    ),
  );
  return [...horizontal, ...vertical].join('');
}

/** A graduated frame just inside a sheet of `size`, whose top left corner is the origin. */
export function drawFrame(painter: Painter, palette: SymbolPalette, size: GridSize): void {
  const { canvas } = painter;
  const sheet = { x: 0, y: 0, ...size };
  painter.isolateState(() => {
    canvas.clipRect(insetRect(sheet, FRAME_WIDTH), ClipOp.Difference, true);
    canvas.drawPaint(painter.getFillPaint(palette.paper));
  });
  for (const { inset, width } of RULES) {
    canvas.drawRect(insetRect(sheet, inset), painter.getStrokePaint({ color: palette.ink, width }));
  }
  painter.fillPath(painter.getSvgPath(getGraduationPath(size)), palette.ink);
  for (const x of [CORNER.inset, size.width - CORNER.inset]) {
    for (const y of [CORNER.inset, size.height - CORNER.inset]) {
      drawArtwork(painter, CORNER_ARTWORK, palette, { ...CORNER, x, y });
    }
  }
}
