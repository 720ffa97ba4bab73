import { compact } from 'es-toolkit';

import { placeMarginItems } from '@cartography/marginalia';
import type { GridSize, Rect } from '@model/geometry';
import type { DistanceUnit } from '@model/viewSettings';

import type { DrawContext } from '../drawContext';
import type { LegendKey } from '../legend';
import { createCartouche } from './cartouche';
import { createCompassRose } from './compassRose';
import { drawFrame, FRAME_WIDTH } from './frame';
import { createLegendPanels } from './legendPanel';
import { createScaleBar } from './scaleBar';

export interface MarginaliaOptions {
  /** The map's name, for the cartouche of a hand-drawn style. */
  title?: string;
  /** Adds what the interface shows beside the map: a scale bar and, for rocks, a legend. */
  mapKey?: { distanceUnit: DistanceUnit; getLegendText: (key: LegendKey) => string };
}

export interface Marginalia {
  /** What labels must stay clear of, in cells. */
  reservedRects: Rect[];
  drawUnderlays: () => void;
  draw: () => void;
}

/** Marginalia keep their proportion to the map, which is this many sheet units high. */
const SHEET_HEIGHT = 768;
/** A small export enlarges its sheet units to this many points, so that its key stays legible. */
const MIN_KEY_UNIT_POINTS = 0.75;
/** From the edge of the grid, or from the frame, as a share of the grid's height. */
const INSET_GAP_SHARE = 0.018;

function getEdgeRects({ width, height }: GridSize, thickness: number): Rect[] {
  return [
    ...[0, height - thickness].map((y) => ({ x: 0, y, width, height: thickness })),
    ...[0, width - thickness].map((x) => ({ x, y: 0, width: thickness, height })),
  ];
}

export function layOutMarginalia(
  context: DrawContext,
  { title, mapKey }: MarginaliaOptions,
): Marginalia {
  const { painter, map, style, viewport, gridRect } = context;
  const { grid } = map;
  const minUnitCells = mapKey ? MIN_KEY_UNIT_POINTS / viewport.scale : 0;
  const unitCells = Math.max(grid.height / SHEET_HEIGHT, minUnitCells);
  const frameCells = style.isHandDrawn ? FRAME_WIDTH * unitCells : 0;
  const alternatives = compact([
    style.isHandDrawn && title && [createCartouche(context, title)],
    style.isHandDrawn && [createCompassRose(context, unitCells)],
    mapKey && style.land.kind === 'rock' && createLegendPanels(context, mapKey.getLegendText),
    mapKey && [createScaleBar(context, mapKey.distanceUnit, unitCells)],
  ]);
  const items = alternatives.map((shapes) => ({
    sizes: shapes.map(({ width, height }) => ({
      width: width * unitCells,
      height: height * unitCells,
    })),
    preferredAnchor: shapes[0].preferredAnchor,
  }));
  const rects = placeMarginItems(map, items, frameCells + INSET_GAP_SHARE * grid.height);
  const insets = rects.map(({ sizeIndex }, index) => alternatives[index][sizeIndex]);

  function drawInSheetUnits({ x, y }: { x: number; y: number }, draw: () => void): void {
    painter.isolateState(() => {
      painter.canvas.translate(gridRect.x + x * viewport.scale, gridRect.y + y * viewport.scale);
      painter.canvas.scale(unitCells * viewport.scale, unitCells * viewport.scale);
      draw();
    });
  }

  return {
    reservedRects: style.isHandDrawn ? [...rects, ...getEdgeRects(grid, frameCells)] : rects,
    drawUnderlays: () =>
      insets.forEach((inset, index) =>
        drawInSheetUnits(rects[index], () => inset.drawUnderlay?.()),
      ),
    draw: () => {
      insets.forEach((inset, index) => drawInSheetUnits(rects[index], inset.draw));
      if (!style.isHandDrawn) return;
      const sheetSize = { width: grid.width / unitCells, height: grid.height / unitCells };
      drawInSheetUnits({ x: 0, y: 0 }, () => drawFrame(painter, style.symbols, sheetSize));
    },
  };
}
