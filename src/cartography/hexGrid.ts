import { range } from 'es-toolkit';

import type { MapGrid, Point } from '@model/geometry';
import type { HexGridSettings } from '@model/viewSettings';

import { type Line, projectPoint } from './lines/projection';
import { getVisibleRect, type Viewport } from './viewport';

export interface HexGrid {
  /** Distance between the centres of neighbouring hexes, in screen points. */
  spacing: number;
  /** The edges of one strip. Drawn at each of `stripOffsets`, they give every visible edge once. */
  stripLines: Line[];
  stripOffsets: Point[];
  /** Column then row, counted from 1 at the top left, with the hex's centre in screen points. */
  numbers: { text: string; center: Point }[];
}

/** Below these spacings, in screen points, hexes and their numbers are too small to read. */
const MIN_HEX_SPACING = 4;
export const MIN_NUMBERED_SPACING = 24;
const MIN_DIGIT_COUNT = 2;

const CORNER_RADIUS = 1 / Math.sqrt(3);
/** Distance between strips, in spacings. A strip is a row of pointy hexes or a column of flat ones. */
const STRIP_PITCH = 1.5 * CORNER_RADIUS;
/** Three edges of a hex, along and across its strip. Its neighbours supply the other three. */
const HALF_OUTLINE: Point[] = [
  [-0.5, CORNER_RADIUS / 2],
  [-0.5, -CORNER_RADIUS / 2],
  [0, -CORNER_RADIUS],
  [0.5, -CORNER_RADIUS / 2],
];

/** The indices of the hexes, `pitch` cells apart, that reach into both the view and the grid. */
function getIndices(start: number, length: number, gridLength: number, pitch: number): number[] {
  return range(
    Math.floor(Math.max(0, start) / pitch) - 1,
    Math.ceil(Math.min(gridLength, start + length) / pitch) + 1,
  );
}

/** Along and across the strips, in spacings. The first hex touches the top and left of the map. */
function getCenter(hexIndex: number, stripIndex: number): Point {
  return [hexIndex + (1 + (stripIndex & 1)) / 2, CORNER_RADIUS + stripIndex * STRIP_PITCH];
}

/** The hexes in `viewport`, or undefined if they are too small to see. */
export function getHexGrid(
  grid: MapGrid,
  settings: HexGridSettings,
  viewport: Viewport,
): HexGrid | undefined {
  const sizeCells = settings.sizeKm / grid.kmPerCell;
  const spacing = sizeCells * viewport.scale;
  if (spacing < MIN_HEX_SPACING) return undefined;

  /** Converts between (along, across) and (x, y), in either direction, and scales the result. */
  const orientPoint = ([first, second]: Point, factor = 1): Point =>
    settings.orientation === 'pointy'
      ? [first * factor, second * factor]
      : [second * factor, first * factor];
  const view = getVisibleRect(viewport);
  const [viewStart, viewSize] = [
    orientPoint([view.x, view.y]),
    orientPoint([view.width, view.height]),
  ];
  const gridSize = orientPoint([grid.width, grid.height]);
  const [hexIndices, stripIndices] = [sizeCells, sizeCells * STRIP_PITCH].map((pitch, axis) =>
    getIndices(viewStart[axis], viewSize[axis], gridSize[axis], pitch),
  );

  const maxNumber = Math.ceil(Math.max(...gridSize) / (sizeCells * STRIP_PITCH));
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(maxNumber).length);
  function getNumbers(stripIndex: number): HexGrid['numbers'] {
    return hexIndices.flatMap((hexIndex) => {
      const [x, y] = orientPoint(getCenter(hexIndex, stripIndex), sizeCells);
      if (hexIndex < 0 || stripIndex < 0 || x > grid.width || y > grid.height) return [];
      const parts = orientPoint([hexIndex + 1, stripIndex + 1]).map((part) =>
        String(part).padStart(digitCount, '0'),
      );
      return { text: parts.join(''), center: projectPoint(viewport, x, y) };
    });
  }

  return {
    spacing,
    stripLines: hexIndices.map((hexIndex) =>
      HALF_OUTLINE.map(([along, across]) => orientPoint([hexIndex + along, across], spacing)),
    ),
    stripOffsets: stripIndices.map((stripIndex) =>
      projectPoint(viewport, ...orientPoint(getCenter(0, stripIndex), sizeCells)),
    ),
    numbers:
      settings.hasNumbers && spacing >= MIN_NUMBERED_SPACING
        ? stripIndices.flatMap(getNumbers)
        : [],
  };
}
