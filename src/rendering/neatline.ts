import type { Rect } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import { GRID_EDGE_SIDE } from '@model/topology';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { DrawContext } from './drawContext';
import { ClipOp } from './skiaApi';
import { MAP_STYLES } from './styles/mapStyles';

/** The thin inner and heavier outer rule, in screen points. Both lie wholly outside the grid. */
const RULES = [
  { offset: 0.4, width: 0.8 },
  { offset: 4, width: 1.6 },
];

/** Whether the sea cannot run on beyond the grid, because the edge cuts land or part of a planet. */
export const hasNeatline = memoizeByIdentity(
  ({ grid, topology }: WorldMap): boolean =>
    grid.bounds !== undefined || topology.arcRightCountyIds.includes(GRID_EDGE_SIDE),
);

/** The colour far outside the grid. */
export function getBackgroundColor(map: WorldMap, styleName: MapStyleName): string {
  const style = MAP_STYLES[styleName];
  return style.isHandDrawn || hasNeatline(map) ? style.marginColor : style.backgroundColor;
}

/** A negative `inset` grows the rectangle. */
export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

function isMarginInView({ gridRect, viewport, pixelRatio }: DrawContext): boolean {
  const halfPixel = 0.5 / pixelRatio;
  const { x, y, width, height } = insetRect(gridRect, -halfPixel);
  return x > 0 || y > 0 || x + width < viewport.width || y + height < viewport.height;
}

/** Covers all that lies outside the grid with the margin, and rules it off. */
export function drawNeatline(context: DrawContext): void {
  const { painter, style, gridRect } = context;
  // A GPU lets a little ink through the clip, which would be a seam on a globe.
  if (!isMarginInView(context)) return;
  painter.isolateState(() => {
    painter.canvas.clipRect(gridRect, ClipOp.Difference, true);
    painter.canvas.drawPaint(painter.getFillPaint(style.marginColor));
    // A rule thinner than a pixel spreads, so it is clipped too.
    for (const { offset, width } of RULES) {
      const paint = painter.getStrokePaint({ color: style.symbols.ink, width });
      painter.canvas.drawRect(insetRect(gridRect, -offset), paint);
    }
  });
}
