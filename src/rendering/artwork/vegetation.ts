import { range } from 'es-toolkit';

import type { Line } from '@cartography/lines/projection';
import type { GridSize, Point } from '@model/geometry';

import { SEPIA_COLORS } from '../styles/sepia';
import { drawPenStrokes, fillPolygon, type Pen } from './pen';

// The bare numbers in this file are proportions of the drawing, as in SVG path data.

export type DrawRelief = (pen: Pen, size: GridSize) => void;

/** The feet of a grove's trees, back to front, as shares of the room that they have. */
const GROVE_POSITIONS: Point[] = [
  [-0.24, -1],
  [0.28, -0.92],
  [-0.5, -0.3],
  [0.5, -0.26],
  [0, -0.05],
];

/** Fills `outline`, shades the side away from the light and inks it. */
function drawCrown(pen: Pen, outline: Line, litOutline: Line): void {
  const { painter, nibWidth } = pen;
  fillPolygon(pen, outline, SEPIA_COLORS.foliageShade);
  fillPolygon(pen, litOutline, SEPIA_COLORS.foliage);
  const stroke = { color: SEPIA_COLORS.ink, width: nibWidth * 0.62 };
  painter.strokePath(painter.createPolylines([[...outline, outline[0]]]), stroke);
}

function drawTrunk(pen: Pen, top: Point): void {
  const { painter, nibWidth } = pen;
  const paint = painter.getStrokePaint({ color: SEPIA_COLORS.ink, width: nibWidth * 0.85 });
  painter.canvas.drawLine(0, 0, top[0], top[1], paint);
}

export function drawBroadleaf(pen: Pen, { width, height }: GridSize): void {
  const lobeCount = 5 + pen.random.nextIndex(3);
  const pointsPerLobe = 4;
  const phase = pen.random.nextInRange(0, Math.PI);
  const centerY = width * 0.46 - height;
  const outline = range(lobeCount * pointsPerLobe).map((index): Point => {
    const angle = phase + (2 * Math.PI * index) / (lobeCount * pointsPerLobe);
    const radius = width * (0.41 + 0.1 * Math.abs(Math.sin((Math.PI * index) / pointsPerLobe)));
    return [radius * Math.cos(angle), centerY + 0.94 * radius * Math.sin(angle)];
  });
  const litOutline = outline.map(([x, y]): Point => [
    0.76 * x - 0.09 * width,
    centerY + 0.76 * (y - centerY) - 0.08 * width,
  ]);
  drawTrunk(pen, [0, centerY]);
  drawCrown(pen, outline, litOutline);
}

export function drawConifer(pen: Pen, { width, height }: GridSize): void {
  const tiers: Line = [
    [0, 1],
    [0.27, 0.66],
    [0.14, 0.66],
    [0.4, 0.4],
    [0.24, 0.4],
    [0.52, 0.15],
  ];
  const getSide = (factor: number): Point[] =>
    tiers.map(([x, y]) => [factor * x * width, -y * height]);
  const west = getSide(-1).reverse();
  drawTrunk(pen, [0, -height / 2]);
  drawCrown(pen, [...west, ...getSide(1)], [...west, ...getSide(0.05)]);
}

export function drawPalm(pen: Pen, { width, height }: GridSize): void {
  const top: Point = [pen.random.nextInRange(-0.1, 0.1) * width, -0.7 * height];
  const fronds = [-1, -0.72, -0.3, 0.3, 0.72, 1].map((spread) =>
    [0, 0.35, 0.7, 1].map((share): Point => {
      const rise = (1.25 - Math.abs(spread)) * 0.6 * share - 0.32 * share * share;
      return [top[0] + Math.cbrt(spread) * share * width * 0.46, top[1] - rise * height];
    }),
  );
  drawTrunk(pen, top);
  drawPenStrokes(pen, fronds, 1.1);
}

/** Several trees of `treeSize` within `size`, each drawn by one of `drawTrees`. */
export function drawGrove(
  pen: Pen,
  size: GridSize,
  treeSize: GridSize,
  drawTrees: DrawRelief[],
): void {
  const { painter, random } = pen;
  for (const [shareX, shareY] of GROVE_POSITIONS) {
    const growth = random.nextInRange(0.82, 1.02);
    painter.isolateState(() => {
      painter.canvas.translate(
        (shareX + random.nextInRange(-0.07, 0.07)) * (size.width - treeSize.width),
        (shareY + random.nextInRange(-0.08, 0.16)) * (size.height - treeSize.height),
      );
      const drawTree = random.pickItem(drawTrees);
      drawTree(pen, { width: treeSize.width * growth, height: treeSize.height * growth });
    });
  }
}

function createBlades({ random }: Pen, { width, height }: GridSize, spreads: number[]): Line[] {
  return spreads.map((spread) => {
    const length = height * (1 - 0.45 * Math.abs(spread)) * random.nextInRange(0.75, 1);
    return [
      [spread * width * 0.25, 0],
      [spread * width * 0.33, -0.6 * length],
      [spread * width * 0.5, -length],
    ];
  });
}

export function drawGrass(pen: Pen, size: GridSize): void {
  drawPenStrokes(pen, createBlades(pen, size, [-1, -0.35, 0.3, 1]), 0.5);
}

export function drawMarsh(pen: Pen, { width, height }: GridSize): void {
  const reeds = createBlades(pen, { width: width * 0.55, height }, [-1, -0.5, 0, 0.5, 1]);
  const ripples = [0, 0.25].map((depth): Line => {
    const halfLength = width * (0.5 - depth) * pen.random.nextInRange(0.7, 1);
    return [-halfLength, 0, halfLength].map((x) => [x, depth * height]);
  });
  drawPenStrokes(pen, [...reeds, ...ripples], 0.62);
}
