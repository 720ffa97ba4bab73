import { chunk, sum } from 'es-toolkit';

import type { DrawContext } from '../drawContext';
import { getThematicLegend, type LegendKey } from '../legend';
import { drawSwatch, LEGEND_SWATCH_SIZE } from '../swatches';
import type { Inset } from './types';

/** In order of preference. The last ones make a strip along an edge of a crowded map. */
const COLUMN_COUNTS = [2, 3, 1, 4, 7, 11];
/** The panel is laid out in the points of a swatch, and reduced by this factor. */
const PANEL_SCALE = 0.66;
const PADDING = 10;
const FONT_SIZE = 13;
const TEXT_OFFSET = LEGEND_SWATCH_SIZE.width + 4;

function createLegendPanel(
  { painter, scene, style }: DrawContext,
  getText: (key: LegendKey) => string,
  columnCount: number,
): Inset {
  const { canvas } = painter;
  const { ink, paper } = style.symbols;
  const entries = getThematicLegend(style);
  const columns = chunk(entries, Math.ceil(entries.length / columnCount));
  const columnWidths = columns.map((column) => {
    const widthsEms = column.map(({ key }) => scene.fonts.measureText(getText(key), 'regular'));
    return TEXT_OFFSET + FONT_SIZE * Math.max(...widthsEms) + PADDING;
  });
  const width = PADDING + sum(columnWidths);
  const height = 2 * PADDING + columns[0].length * LEGEND_SWATCH_SIZE.height;

  function drawColumn(columnIndex: number): void {
    canvas.translate(PADDING + sum(columnWidths.slice(0, columnIndex)), PADDING);
    for (const { key, swatch } of columns[columnIndex]) {
      drawSwatch(painter, style, swatch);
      scene.labelLayer.drawText(canvas, getText(key), {
        x: TEXT_OFFSET,
        y: LEGEND_SWATCH_SIZE.height / 2,
        align: 'left',
        face: 'regular',
        fontSize: FONT_SIZE,
        color: ink,
      });
      canvas.translate(0, LEGEND_SWATCH_SIZE.height);
    }
  }

  return {
    width: width * PANEL_SCALE,
    height: height * PANEL_SCALE,
    preferredAnchor: [1, 1],
    draw: () => {
      const panel = { x: 0, y: 0, width, height };
      canvas.scale(PANEL_SCALE, PANEL_SCALE);
      canvas.drawRect(panel, painter.getFillPaint(paper));
      canvas.drawRect(panel, painter.getStrokePaint({ color: ink, width: 1 }));
      columns.forEach((_, index) => painter.isolateState(() => drawColumn(index)));
    },
  };
}

/** The legend in each of the shapes that it can take. */
export function createLegendPanels(
  context: DrawContext,
  getText: (key: LegendKey) => string,
): Inset[] {
  return COLUMN_COUNTS.map((columnCount) => createLegendPanel(context, getText, columnCount));
}
