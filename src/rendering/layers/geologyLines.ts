import { type Line, projectVisibleLines } from '@cartography/lines/projection';
import { getZoomLevel, isZoomAtLeast } from '@cartography/zoomLevels';
import type { Point } from '@model/geometry';
import { indexById, memoizeByIdentity } from '@model/memoize';
import { PLATE_BOUNDARY_KINDS, type PlateBoundary } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import type { DrawContext } from '../drawContext';
import type { Painter, Stroke } from '../painter';
import { Path1DEffectStyle } from '../skiaApi';

/** The corners of the mark that repeats along each kind of boundary, in screen points. */
const BOUNDARY_MARKS: Partial<Record<PlateBoundary['kind'], Line>> = {
  collision: [
    [-2, 0],
    [0, 2.5],
    [2, 0],
    [0, -2.5],
  ],
  subduction: [
    [-2.6, 0],
    [0, -3.8],
    [2.6, 0],
  ],
  rift: [
    [-0.45, -2.6],
    [0.45, -2.6],
    [0.45, 2.6],
    [-0.45, 2.6],
  ],
};
const MARK_SPACING = 13;
const MINE_DOT_SIZE = 1.8;

export function drawBoundaryLines(
  painter: Painter,
  { kind, lines }: { kind: PlateBoundary['kind']; lines: Line[] },
  stroke: Stroke,
  weight: number,
): void {
  const path = painter.createCurves(lines);
  painter.strokePath(path, stroke, weight);
  const mark = BOUNDARY_MARKS[kind];
  if (!mark) return;
  const { skia, track } = painter;
  const scaledMark = painter.createPolylines([mark.map(([x, y]) => [x * weight, y * weight])]);
  const spacing = MARK_SPACING * weight;
  const paint = track(skia.Paint());
  paint.setColor(skia.Color(stroke.color));
  paint.setPathEffect(
    track(skia.PathEffect.MakePath1D(scaledMark, spacing, spacing / 2, Path1DEffectStyle.Rotate)),
  );
  painter.canvas.drawPath(path, paint);
}

export function drawPlateBoundaries(context: DrawContext): void {
  const { painter, map, style, viewport, lineWeight } = context;
  if (!style.plateBoundaries) return;
  for (const kind of PLATE_BOUNDARY_KINDS) {
    const boundaries = map.terrain.plateBoundaries.filter((boundary) => boundary.kind === kind);
    const lines = projectVisibleLines(
      viewport,
      boundaries.map(({ points }) => points),
    );
    drawBoundaryLines(painter, { kind, lines }, style.plateBoundaries[kind], lineWeight);
  }
}

const getMineLinks = memoizeByIdentity(({ terrain, politics }: WorldMap) => {
  const depositsById = indexById(terrain.deposits);
  return politics.settlements.flatMap(({ x, y, minZoom, depositIds }) =>
    depositIds.flatMap((depositId) => {
      const deposit = depositsById.get(depositId);
      if (!deposit) return [];
      const points: Point[] = [
        [deposit.x, deposit.y],
        [x, y],
      ];
      return [{ minZoom, points }];
    }),
  );
});

/** Joins each deposit to the settlements that mine it, once the zoom level shows them. */
export function drawMineLines(context: DrawContext): void {
  const { painter, map, style, viewSettings, viewport, lineWeight } = context;
  if (!style.mineLine || !viewSettings.overlays.settlements) return;
  const zoomLevel = getZoomLevel(viewport.scale);
  const links = getMineLinks(map).filter(({ minZoom }) => isZoomAtLeast(zoomLevel, minZoom));
  const lines = projectVisibleLines(
    viewport,
    links.map(({ points }) => points),
  );
  const path = painter.createPolylines(lines);
  // Dots end each line, because the label layout may have had no room for a symbol there.
  const ends = painter.createPolylines(lines.flat().map((end) => [end, end]));
  for (const stroke of style.mineLine) {
    painter.strokePath(path, stroke, lineWeight);
    painter.strokePath(ends, { ...stroke, width: stroke.width + MINE_DOT_SIZE }, lineWeight);
  }
}
