import { range } from 'es-toolkit';

import { type Artwork, drawArtwork, getCirclePath } from '../artwork/artwork';
import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import type { Inset } from './types';

/** Lengths are in sheet units. */
const RADIUS = 46;
const LETTER_SIZE = 17;
const LETTER_Y = 6.8;
const STROKE_WIDTH = 0.7;
const TICK_COUNT = 64;
const RHUMB_LINES = { count: 32, screenWidth: 0.45, opacity: 0.2 };

/** SVG coordinates of the point `radius` from the centre, `turn` of a circle clockwise from north. */
function formatPolar(radius: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(radius * Math.sin(angle)).toFixed(3)} ${(-radius * Math.cos(angle)).toFixed(3)}`;
}

/** `count` points, each with a light and a dark half. */
function createPoints(
  count: number,
  firstTurn: number,
  { length, waist, fill }: { length: number; waist: number; fill: 'ink' | 'accent' | 'landmark' },
): Artwork {
  const getHalves = (side: number): string =>
    range(count)
      .map((index) => firstTurn + index / count)
      .map(
        (turn) =>
          `M0 0L${formatPolar(length, turn)}L${formatPolar(waist, turn + side / (2 * count))}Z`,
      )
      .join('');
  return [
    { path: getHalves(-1), fill: 'paper', stroke: 'ink' },
    { path: getHalves(1), fill, stroke: 'ink' },
  ];
}

const TICKS = range(TICK_COUNT)
  .map(
    (index) => `M${formatPolar(6.7, index / TICK_COUNT)}L${formatPolar(7.3, index / TICK_COUNT)}`,
  )
  .join('');

const COMPASS_ROSE: Artwork = [
  { path: getCirclePath(7.7), fill: 'paper', stroke: 'ink' },
  { path: getCirclePath(7.3) + getCirclePath(6.7) + getCirclePath(4) + TICKS, stroke: 'ink' },
  ...createPoints(8, 1 / 16, { length: 5.6, waist: 2.4, fill: 'landmark' }),
  ...createPoints(4, 1 / 8, { length: 7.3, waist: 1.6, fill: 'accent' }),
  ...createPoints(4, 0, { length: 10, waist: 1.8, fill: 'ink' }),
  { path: getCirclePath(0.6), fill: 'paper', stroke: 'ink' },
];

function drawRhumbLines({ painter, map, style, viewport }: DrawContext, unitCells: number): void {
  const length = Math.hypot(map.grid.width, map.grid.height) / unitCells;
  const rays = range(RHUMB_LINES.count).map(
    (index) => `M0 0L${formatPolar(length, index / RHUMB_LINES.count)}`,
  );
  painter.canvas.translate(RADIUS, LETTER_SIZE + RADIUS);
  painter.strokePath(painter.getSvgPath(rays.join('')), {
    color: withOpacity(style.symbols.ink, RHUMB_LINES.opacity),
    width: RHUMB_LINES.screenWidth / (unitCells * viewport.scale),
  });
}

/** `unitCells` is the size of a sheet unit. */
export function createCompassRose(context: DrawContext, unitCells: number): Inset {
  const { painter, scene, style } = context;
  return {
    width: 2 * RADIUS,
    height: 2 * RADIUS + LETTER_SIZE,
    preferredAnchor: [1, 1],
    drawUnderlay: () => drawRhumbLines(context, unitCells),
    draw: () => {
      drawArtwork(painter, COMPASS_ROSE, style.symbols, {
        x: RADIUS,
        y: LETTER_SIZE + RADIUS,
        radius: RADIUS,
        strokeWidth: STROKE_WIDTH,
      });
      scene.labelLayer.drawText(painter.canvas, 'N', {
        x: RADIUS,
        y: LETTER_Y,
        face: 'bold',
        fontSize: LETTER_SIZE,
        color: style.symbols.accent,
      });
    },
  };
}
