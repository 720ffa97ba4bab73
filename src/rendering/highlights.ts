import { uniq } from 'es-toolkit';

import { projectLine, projectPoint } from '@cartography/lines/projection';
import type { Point } from '@model/geometry';
import { getUnitCountyIds } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import { getBoundaryRings } from '@model/polygons';

import type { DrawContext } from './drawContext';
import { type Stroke, withOpacity } from './painter';

type AreaRole = 'selected' | 'target' | 'dimmed';

export type Highlight =
  | { kind: 'counties'; countyIds: readonly number[]; role: AreaRole }
  | { kind: 'unit'; level: UnitLevel; id: number; role: AreaRole }
  | { kind: 'point'; x: number; y: number }
  | { kind: 'route'; points: readonly Point[]; isDashed?: boolean };

/** Every style is light, so highlights keep these colours in the dark theme too. */
const SELECTION_COLOR = '#1b57e0';
const TARGET_COLOR = '#15794a';
const VEIL_COLOR = '#6b7280';
const CASING_COLOR = '#ffffffe6';
const CASING_WIDTH = 2.2;

const AREA_STYLES: Record<AreaRole, { outline?: Stroke; fill?: string }> = {
  selected: {
    outline: { color: SELECTION_COLOR, width: 2.2 },
    fill: withOpacity(SELECTION_COLOR, 0.08),
  },
  target: { outline: { color: TARGET_COLOR, width: 1.5 } },
  dimmed: { fill: withOpacity(VEIL_COLOR, 0.45) },
};
const POINT_RING = { radius: 13, width: 2.2, opacity: 0.16 };
const ROUTE: Stroke = { color: SELECTION_COLOR, width: 3.2 };
const DASHED_ROUTE: Stroke = { color: SELECTION_COLOR, width: 1.8, dash: [5, 6] };

function getCasing(stroke: Stroke): Stroke {
  return { ...stroke, color: CASING_COLOR, width: stroke.width + CASING_WIDTH };
}

function drawArea(
  { painter, map, arcProjector }: DrawContext,
  countyIds: readonly number[],
  role: AreaRole,
): void {
  const { outline, fill } = AREA_STYLES[role];
  const rings = arcProjector.projectRings(getBoundaryRings(map.topology, uniq(countyIds)));
  const area = painter.createArea(rings);
  if (fill) painter.fillPath(area, fill);
  if (!outline) return;
  painter.strokePath(area, getCasing(outline));
  painter.strokePath(area, outline);
}

function drawPoint({ painter, viewport }: DrawContext, point: { x: number; y: number }): void {
  const [x, y] = projectPoint(viewport, point.x, point.y);
  const ring = { color: SELECTION_COLOR, width: POINT_RING.width };
  const paints = [
    painter.getFillPaint(withOpacity(SELECTION_COLOR, POINT_RING.opacity)),
    painter.getStrokePaint(getCasing(ring)),
    painter.getStrokePaint(ring),
  ];
  paints.forEach((paint) => painter.canvas.drawCircle(x, y, POINT_RING.radius, paint));
}

function drawRoute(context: DrawContext, points: readonly Point[], stroke: Stroke): void {
  if (points.length === 0) return;
  const path = context.painter.createCurves([projectLine(context.viewport, points)]);
  context.painter.strokePath(path, getCasing(stroke));
  context.painter.strokePath(path, stroke);
}

export function drawHighlight(context: DrawContext, highlight: Highlight): void {
  switch (highlight.kind) {
    case 'counties':
      return drawArea(context, highlight.countyIds, highlight.role);
    case 'unit': {
      const countyIds = getUnitCountyIds(context.map.politics, highlight.level, highlight.id);
      return drawArea(context, countyIds, highlight.role);
    }
    case 'point':
      return drawPoint(context, highlight);
    case 'route':
      return drawRoute(context, highlight.points, highlight.isDashed ? DASHED_ROUTE : ROUTE);
  }
}
