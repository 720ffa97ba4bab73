import type { SkPath } from '@shopify/react-native-skia';

import { type BorderLevel, getBorderArcs } from '@cartography/lines/outlines';
import type { Line } from '@cartography/lines/projection';
import { getZoomLevel, isZoomAtLeast } from '@cartography/zoomLevels';
import { UNIT_LEVELS, type UnitLevel } from '@model/politics';
import type { ZoomLevel } from '@model/viewSettings';
import { hasSeaRisen } from '@model/water';

import type { DrawContext } from '../drawContext';
import { type Stroke, withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

const BORDER_MIN_ZOOM: Record<BorderLevel, ZoomLevel> = {
  country: 'overview',
  province: 'regional',
  commandery: 'detail',
  county: 'regional',
};

/** A narrower river is one solid line, in screen points. */
const RIVER_BANKS_WIDTH = 1.7;

const EMPHASIZED_BORDER_WIDTHS: Record<UnitLevel, number> = {
  country: 1.5,
  province: 0.95,
  commandery: 0.6,
};
const COUNTY_BORDER = { width: 0.35, opacity: 0.3 };

function strokeLines(context: DrawContext, lines: Line[], strokes: Stroke[]): void {
  if (lines.length === 0) return;
  const path = context.painter.createCurves(lines);
  strokes.forEach((stroke) => context.painter.strokePath(path, stroke, context.lineWeight));
}

async function strokeBorders(
  context: DrawContext,
  level: BorderLevel,
  strokes: Stroke[],
): Promise<void> {
  const { map, arcProjector, yieldIfDue } = context;
  if (strokes.length === 0) return;
  await yieldIfDue();
  const lines = arcProjector.projectArcs(getBorderArcs(map)[level]);
  await yieldIfDue();
  strokeLines(context, lines, strokes);
}

function isBorderLevelShown({ viewport }: DrawContext, level: BorderLevel): boolean {
  return isZoomAtLeast(getZoomLevel(viewport.scale), BORDER_MIN_ZOOM[level]);
}

/** The clip ends each river exactly at the current coast, and hides lakes that the sea covers. */
export async function drawInlandWater(
  context: DrawContext,
  land: SkPath,
  shore: SkPath,
): Promise<void> {
  const { painter, style, lines, lineWeight, yieldIfDue } = context;
  await yieldIfDue();
  const riverLines = lines.getRivers();
  await yieldIfDue();
  const rivers = riverLines.map((reaches) => ({
    path: painter.createCurves(reaches.lines),
    width: reaches.width * style.river.weight,
  }));
  painter.isolateState(() => {
    painter.canvas.clipPath(land, ClipOp.Intersect, true);
    style.inlandShoreStrokes?.forEach((stroke) => painter.strokePath(shore, stroke, lineWeight));
    rivers.forEach(({ path, width }) =>
      painter.strokePath(path, { color: style.river.color, width }),
    );
    const lakes = painter.createCurves(lines.getLakeShores());
    painter.fillPath(lakes, style.lakeColor);
    painter.strokePath(lakes, style.lakeShore, lineWeight);
    // A wide river shows open water between its banks, which also opens it into a lake.
    for (const { path, width } of rivers.filter((river) => river.width > RIVER_BANKS_WIDTH)) {
      const waterWidth = width - RIVER_BANKS_WIDTH * Math.cbrt(RIVER_BANKS_WIDTH / width);
      painter.strokePath(path, { color: style.lakeColor, width: waterWidth });
    }
  });
}

export function drawRoads(context: DrawContext): void {
  const { painter, map, style, lines } = context;
  painter.isolateState(() => {
    if (hasSeaRisen(map))
      painter.canvas.clipPath(painter.createArea(lines.getLand()), ClipOp.Intersect, true);
    strokeLines(context, lines.getRoads('minor'), style.roads.minor);
    strokeLines(context, lines.getRoads('major'), style.roads.major);
  });
}

export async function drawBorders(context: DrawContext): Promise<void> {
  const shownLevels = UNIT_LEVELS.filter((level) => isBorderLevelShown(context, level));
  for (const level of shownLevels.reverse()) {
    await strokeBorders(context, level, context.style.borders[level]);
  }
}

/** Solid borders down to `emphasizedLevel` at any zoom, over the hairlines of the counties. */
export async function drawEmphasizedBorders(
  context: DrawContext,
  emphasizedLevel: UnitLevel,
): Promise<void> {
  const { ink } = context.style.symbols;
  const levelCount = UNIT_LEVELS.indexOf(emphasizedLevel) + 1;
  if (isBorderLevelShown(context, 'county')) {
    const hairline = { color: withOpacity(ink, COUNTY_BORDER.opacity), width: COUNTY_BORDER.width };
    const lowerLevels: BorderLevel[] = [...UNIT_LEVELS.slice(levelCount), 'county'];
    for (const level of lowerLevels) await strokeBorders(context, level, [hairline]);
  }
  for (const level of UNIT_LEVELS.slice(0, levelCount)) {
    await strokeBorders(context, level, [{ color: ink, width: EMPHASIZED_BORDER_WIDTHS[level] }]);
  }
}
