import type { Rect } from '@model/geometry';

import { type Artwork, drawArtwork } from '../artwork/artwork';
import type { DrawContext } from '../drawContext';
import { insetRect } from '../neatline';
import type { Inset } from './types';

/** Lengths are in sheet units. */
const HEIGHT = 68;
const SIDE_PADDING = 26;
const MAX_FONT_SIZE = 31;
const TEXT_WIDTH = { min: 100, max: 300 };
const CORNER_RADIUS = 9;
const INNER_RULE_INSET = 3.5;
const RULE_WIDTHS = { outer: 1.6, inner: 0.6 };
const TITLE_Y = 28;
const FLOURISH_PLACEMENT = { y: 52, radius: 44, strokeWidth: 0.7 };

const FLOURISH: Artwork = [
  {
    path: 'M1.4 0C3-1.4 4.4-0.9 4.2-0.1 4 0.6 3 0.3 3.4-0.2M1.4 0C3.6 1.6 6-0.2 10 0M-1.4 0C-3-1.4-4.4-0.9-4.2-0.1-4 0.6-3 0.3-3.4-0.2M-1.4 0C-3.6 1.6-6-0.2-10 0',
    stroke: 'ink',
  },
  { path: 'M0-0.9 1 0 0 0.9-1 0Z', fill: 'accent' },
];

/** SVG path data of a rectangle with scooped corners. */
function getPlaquePath({ x, y, width, height }: Rect): string {
  const radius = CORNER_RADIUS;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const getCornerArc = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 0 ${signX * radius} ${signY * radius}`;
  return `M${x + radius} ${y}h${across}${getCornerArc(1, 1)}v${down}${getCornerArc(-1, 1)}h${-across}${getCornerArc(-1, -1)}v${-down}${getCornerArc(1, -1)}Z`;
}

/** The map's name on a plaque. A long name is set smaller. */
export function createCartouche({ painter, scene, style }: DrawContext, title: string): Inset {
  const { ink, paper } = style.symbols;
  const widthEms = scene.fonts.measureText(title, 'italic');
  const fontSize = Math.min(MAX_FONT_SIZE, TEXT_WIDTH.max / widthEms);
  const width = Math.max(TEXT_WIDTH.min, widthEms * fontSize) + 2 * SIDE_PADDING;
  const rect = { x: 0, y: 0, width, height: HEIGHT };
  return {
    width,
    height: HEIGHT,
    preferredAnchor: [0, 0],
    draw: () => {
      const plaque = painter.getSvgPath(getPlaquePath(rect));
      const innerRule = painter.getSvgPath(getPlaquePath(insetRect(rect, INNER_RULE_INSET)));
      painter.fillPath(plaque, paper);
      painter.strokePath(plaque, { color: ink, width: RULE_WIDTHS.outer });
      painter.strokePath(innerRule, { color: ink, width: RULE_WIDTHS.inner });
      const x = width / 2;
      drawArtwork(painter, FLOURISH, style.symbols, { ...FLOURISH_PLACEMENT, x });
      scene.labelLayer.drawText(painter.canvas, title, {
        x,
        y: TITLE_Y,
        face: 'italic',
        fontSize,
        color: ink,
      });
    },
  };
}
