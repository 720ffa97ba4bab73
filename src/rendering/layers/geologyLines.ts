import { type Line, projectVisibleLines } from '@cartography/lines/projection';
import { getZoomLevel, isZoomAtLeast } from '@cartography/zoomLevels';
import type { Point } from '@model/geometry';
import { indexById, memoizeByIdentity } from '@model/memoize';
import { PLATE_BOUNDARY_KINDS, type PlateBoundary } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import type { DrawContext } from '../drawContext';
import type { Painter, Stroke } from '../painter';

/** The conventional mark of each boundary: along the line, then across it, in screen points. */
const BOUNDARY_MARKS: Record<PlateBoundary['kind'], Point[]> = {
  collision: [
    [-2.2, 0],
    [0, 2.8],
    [2.2, 0],
    [0, -2.8],
  ],
  subduction: [
    [-2.8, 0],
    [0, 4.2],
    [2.8, 0],
  ],
  rift: [
    [-0.5, -3],
    [0.5, -3],
    [0.5, 3],
    [-0.5, 3],
  ],
  transform: [],
};
const MARK_SPACING = 13;

/** Copies of `mark`, turned with `line` and spaced evenly along it. */
function repeatMark(line: Line, mark: Point[], weight: number): Line[] {
  const marks: Line[] = [];
  let distance = (MARK_SPACING * weight) / 2;
  for (let index = 1; index < line.length; index++) {
    const [fromX, fromY] = line[index - 1];
    const length = Math.hypot(line[index][0] - fromX, line[index][1] - fromY);
    const directionX = (line[index][0] - fromX) / length;
    const directionY = (line[index][1] - fromY) / length;
    const placeCorner = (corner: Point): Point => {
      const [along, across] = [distance + corner[0] * weight, corner[1] * weight];
      return [
        fromX + along * directionX + across * directionY,
        fromY + along * directionY - across * directionX,
      ];
    };
    for (; distance < length; distance += MARK_SPACING * weight) marks.push(mark.map(placeCorner));
    distance -= length;
  }
  return marks;
}

export function drawBoundaryLines(
  painter: Painter,
  { kind, lines }: { kind: PlateBoundary['kind']; lines: Line[] },
  stroke: Stroke,
  weight: number,
): void {
  painter.strokePath(painter.createCurves(lines), stroke, weight);
  const marks = lines.flatMap((line) => repeatMark(line, BOUNDARY_MARKS[kind], weight));
  painter.fillPath(painter.createPolylines(marks), stroke.color);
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
  painter.strokePath(painter.createPolylines(lines), style.mineLine, lineWeight);
}
