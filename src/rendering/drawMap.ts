import type { SkCanvas } from '@shopify/react-native-skia';
import { clamp } from 'es-toolkit';

import { convertRectToBox } from '@cartography/labels/boxes';
import type { Box, LabelLayout } from '@cartography/labels/types';
import { createArcProjector } from '@cartography/lines/arcProjector';
import { generalizeLines } from '@cartography/lines/curves';
import { getMapLines } from '@cartography/lines/mapLines';
import { projectPoint } from '@cartography/lines/projection';
import type { Viewport } from '@cartography/viewport';
import type { UnitLevel } from '@model/politics';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { DrawContext } from './drawContext';
import { drawHighlight, type Highlight } from './highlights';
import { drawMineLines, drawPlateBoundaries } from './layers/geologyLines';
import { drawLand, drawPaper, drawSea } from './layers/ground';
import { drawHexGrid } from './layers/hexGridLayer';
import {
  drawBorders,
  drawEmphasizedBorders,
  drawInlandWater,
  drawRoads,
} from './layers/lineLayers';
import { drawBorderBands } from './layers/nations';
import { drawPointSymbols } from './layers/pointSymbols';
import { drawReliefSymbols } from './layers/reliefLayer';
import { layOutMarginalia, type Marginalia, type MarginaliaOptions } from './marginalia/marginalia';
import { drawNeatline, hasNeatline } from './neatline';
import { type Painter, withPainter } from './painter';
import type { Scene } from './scene';
import { ClipOp } from './skiaApi';
import { getMapStyle } from './styles/mapStyles';

export interface DrawOptions extends MarginaliaOptions {
  map: WorldMap;
  viewSettings: ViewSettings;
  viewport: Viewport;
  /** Pixels per screen point of the surface on which the drawing ends up. */
  pixelRatio: number;
  highlights?: readonly Highlight[];
  /** Shows the borders down to this level strongly, at any zoom. */
  emphasizedLevel?: UnitLevel;
  /** Set while the sea-level preview draws the coast. */
  isCoastHidden?: boolean;
  /** Leaves out every label and point symbol. */
  isUnannotated?: boolean;
}

/** Lines have their style's width at one point per cell, and grow by this power of the scale. */
const LINE_WEIGHT = { exponent: 0.24, min: 0.6, max: 1.8 };
/** The many wide strokes along the coast follow a simpler line than its ink, in screen points. */
const SHORE_VERTEX_SPACING = 2.6;

function createContext(painter: Painter, scene: Scene, options: DrawOptions): DrawContext {
  const { map, viewSettings, viewport, pixelRatio } = options;
  const { scale } = viewport;
  const style = getMapStyle(map.grid, viewSettings.style);
  const arcProjector = createArcProjector(map.topology, viewport);
  const [x, y] = projectPoint(viewport, 0, 0);
  return {
    painter,
    scene,
    map,
    viewSettings,
    viewport,
    pixelRatio,
    arcProjector,
    style,
    lineWeight: clamp(scale ** LINE_WEIGHT.exponent, LINE_WEIGHT.min, LINE_WEIGHT.max),
    gridRect: { x, y, width: map.grid.width * scale, height: map.grid.height * scale },
    lines: getMapLines(map, viewSettings.overlays, viewport, arcProjector, style.river.density),
  };
}

function drawSeaAndLand(context: DrawContext, options: DrawOptions, marginalia: Marginalia): void {
  const { painter, style, lines, lineWeight } = context;
  const land = painter.createArea(lines.land);
  const shore = painter.createCurves(generalizeLines(lines.coast, SHORE_VERTEX_SPACING));
  drawSea(context, land);
  marginalia.drawUnderlays();
  style.shoreStrokes.forEach((stroke) => painter.strokePath(shore, stroke, lineWeight));
  drawLand(context, land);
  if (!style.isHandDrawn) drawBorderBands(context);
  drawInlandWater(context, land, shore);
  if (!options.isCoastHidden)
    painter.strokePath(painter.createCurves(lines.coast), style.coast, lineWeight);
}

/** `obstacles` are the boxes, in cells, that drawn relief and hex numbers leave clear. */
function drawFeatures(context: DrawContext, options: DrawOptions, obstacles: Box[]): void {
  const { style, viewSettings } = context;
  if (style.isHandDrawn) {
    drawReliefSymbols(context, obstacles);
    // The band is a wash over the ink, so it tints the symbols that it crosses.
    drawBorderBands(context);
  }
  drawRoads(context);
  if (options.emphasizedLevel) drawEmphasizedBorders(context, options.emphasizedLevel);
  else if (viewSettings.overlays.borders) drawBorders(context);
  drawPlateBoundaries(context);
  drawMineLines(context);
  if (viewSettings.hexGrid.isVisible) drawHexGrid(context, obstacles);
}

function drawSheet(context: DrawContext, options: DrawOptions): LabelLayout {
  const { painter, scene, map, style, viewSettings, viewport } = context;
  const marginalia = layOutMarginalia(context, options);
  const { reservedRects } = marginalia;
  const layout = options.isUnannotated
    ? { labels: [], symbols: [] }
    : scene.labelLayer.getLayout({ map, viewSettings, viewport, reservedRects });
  const obstacles = [...layout.labels, ...layout.symbols]
    .flatMap(({ boxes }) => boxes)
    .concat(reservedRects.map(convertRectToBox));
  painter.isolateState(() => {
    const { width, height } = viewport;
    painter.canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
    drawSeaAndLand(context, options, marginalia);
    drawFeatures(context, options, obstacles);
    if (hasNeatline(map) && !style.isHandDrawn) drawNeatline(context);
    options.highlights?.forEach((highlight) => drawHighlight(context, highlight));
    marginalia.draw();
    drawPointSymbols(context, layout.symbols);
    scene.labelLayer.drawLabels(painter.canvas, layout.labels, viewport, style.labels);
    if (style.isHandDrawn) drawPaper(context);
  });
  return layout;
}

/**
 * Draws a map for the screen, a thumbnail or an export, and returns the labels and symbols that it
 * drew. `canvas` is in screen points, with the viewport's top left corner at the origin.
 */
export function drawMap(canvas: SkCanvas, scene: Scene, options: DrawOptions): LabelLayout {
  return withPainter(scene.skia, canvas, (painter) =>
    drawSheet(createContext(painter, scene, options), options),
  );
}
