import type { MapGrid, Point } from '@model/geometry';
import type { HexGridSettings } from '@model/viewSettings';

import { type Line, projectPoint } from './lines/projection';
import { getVisibleRect, type Viewport } from './viewport';

interface HexGrid {
  /** Distance between the centres of neighbouring hexes, in screen points. */
  spacing: number;
  /** Every visible edge once. */
  lines: Line[];
  /** Column then row, counted from 1 at the top left, with the hex's centre in screen points. */
  numbers: { text: string; center: Point }[];
}

/** Below these spacings, in screen points, hexes and their numbers are too small to read. */
const MIN_HEX_SPACING = 7;
const MIN_NUMBERED_SPACING = 24;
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
function getIndexRange(start: number, length: number, gridLength: number, pitch: number): Point {
  return [
    Math.floor(Math.max(0, start) / pitch) - 1,
    Math.ceil(Math.min(gridLength, start + length) / pitch) + 1,
  ];
}

/** The hexes in `viewport`. The first is centred on the top left corner of the map. */
export function getHexGrid(grid: MapGrid, settings: HexGridSettings, viewport: Viewport): HexGrid {
  const sizeCells = settings.sizeKm / grid.kmPerCell;
  const hexGrid: HexGrid = { spacing: sizeCells * viewport.scale, lines: [], numbers: [] };
  if (hexGrid.spacing < MIN_HEX_SPACING) return hexGrid;

  const hasNumbers = settings.hasNumbers && hexGrid.spacing >= MIN_NUMBERED_SPACING;
  /** Converts between (along, across) and (x, y), in either direction. */
  const orient = (first: number, second: number): Point =>
    settings.orientation === 'pointy' ? [first, second] : [second, first];
  const project = (along: number, across: number): Point => {
    const position = orient(along * sizeCells, across * sizeCells);
    return projectPoint(viewport, position[0], position[1]);
  };
  const view = getVisibleRect(viewport);
  const [viewStart, viewSize] = [orient(view.x, view.y), orient(view.width, view.height)];
  const gridSize = orient(grid.width, grid.height);
  const stripCells = sizeCells * STRIP_PITCH;
  const [firstHex, lastHex] = getIndexRange(viewStart[0], viewSize[0], gridSize[0], sizeCells);
  const [firstStrip, lastStrip] = getIndexRange(viewStart[1], viewSize[1], gridSize[1], stripCells);
  const maxNumber = Math.ceil(Math.max(...gridSize) / stripCells) + 1;
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(maxNumber).length);
  const formatIndex = (index: number): string => String(index + 1).padStart(digitCount, '0');

  for (let strip = firstStrip; strip <= lastStrip; strip++) {
    for (let hex = firstHex; hex <= lastHex; hex++) {
      const along = hex + (strip & 1) / 2;
      const across = strip * STRIP_PITCH;
      hexGrid.lines.push(
        HALF_OUTLINE.map((corner) => project(along + corner[0], across + corner[1])),
      );
      const isOnMap =
        hex >= 0 &&
        strip >= 0 &&
        along * sizeCells <= gridSize[0] &&
        across * sizeCells <= gridSize[1];
      if (!hasNumbers || !isOnMap) continue;
      const text = orient(hex, strip).map(formatIndex).join('');
      hexGrid.numbers.push({ text, center: project(along, across) });
    }
  }
  return hexGrid;
}
