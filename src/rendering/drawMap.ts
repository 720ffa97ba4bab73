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

import { withDisposablesAsync } from './disposables';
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
import { createPainter, type Painter } from './painter';
import type { Scene } from './scene';
import { getMapStyle } from './styles/mapStyles';
import type { YieldIfDue } from './timeSlicing';

export interface DrawOptions extends MarginaliaOptions {
  map: WorldMap;
  viewSettings: ViewSettings;
  viewport: Viewport;
  /** Pixels per screen point of the surface on which the drawing ends up. */
  pixelRatio: number;
  highlights?: readonly Highlight[];
  /** Shows the borders down to this level strongly, at any zoom. */
  emphasizedLevel?: UnitLevel;
  /** Leaves out the labels, the point symbols and the hex grid. */
  isUnannotated?: boolean;
}

/** Lines have their style's width at one point per cell, and grow by this power of the scale. */
const LINE_WEIGHT = { exponent: 0.24, min: 0.6, max: 1.8 };
/** The many wide strokes along the coast follow a simpler line than its ink, in screen points. */
const SHORE_VERTEX_SPACING = 2.6;
/** A mountain or hex number on the edge of a tile gives way to a label this far outside, in points. */
const OBSTACLE_MARGIN = 32;

function createContext(
  painter: Painter,
  scene: Scene,
  options: DrawOptions,
  yieldIfDue: YieldIfDue,
): DrawContext {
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
    yieldIfDue,
    lineWeight: clamp(scale ** LINE_WEIGHT.exponent, LINE_WEIGHT.min, LINE_WEIGHT.max),
    gridRect: { x, y, width: map.grid.width * scale, height: map.grid.height * scale },
    lines: getMapLines(map, viewSettings.overlays, viewport, arcProjector, style.river.density),
  };
}

async function drawSeaAndLand(context: DrawContext, marginalia: Marginalia): Promise<void> {
  const { painter, map, style, lines, lineWeight, yieldIfDue } = context;
  const land = painter.createArea(lines.getLand());
  await yieldIfDue();
  const shore = painter.createCurves(generalizeLines(lines.getCoast(), SHORE_VERTEX_SPACING));
  await yieldIfDue();
  drawSea(context, land);
  marginalia.drawUnderlays();
  style.shoreStrokes.forEach((stroke) => painter.strokePath(shore, stroke, lineWeight));
  await yieldIfDue();
  await drawLand(context, land);
  if (!style.isHandDrawn) await drawBorderBands(context);
  await drawInlandWater(context, land, shore);
  // Where the edge of the grid cuts land, the land's outline is more than the coast.
  const coast = hasNeatline(map) ? painter.createCurves(lines.getCoast()) : land;
  painter.strokePath(coast, style.coast, lineWeight);
}

/** `obstacles` are the boxes, in cells, that drawn relief and hex numbers leave clear. */
async function drawFeatures(
  context: DrawContext,
  options: DrawOptions,
  obstacles: Box[],
): Promise<void> {
  const { map, style, viewSettings, yieldIfDue } = context;
  if (style.isHandDrawn) {
    await drawReliefSymbols(context, obstacles);
    // The band is a wash over the ink, so it tints the symbols that it crosses.
    await drawBorderBands(context);
  }
  await yieldIfDue();
  drawRoads(context);
  if (options.emphasizedLevel) await drawEmphasizedBorders(context, options.emphasizedLevel);
  else if (viewSettings.overlays.borders) await drawBorders(context);
  await yieldIfDue();
  drawPlateBoundaries(context);
  drawMineLines(context);
  if (viewSettings.hexGrid.isVisible && !options.isUnannotated) {
    await drawHexGrid(context, obstacles);
  }
  if (hasNeatline(map) && !style.isHandDrawn) drawNeatline(context);
  for (const highlight of options.highlights ?? []) {
    await yieldIfDue();
    drawHighlight(context, highlight);
  }
}

async function drawSheet(context: DrawContext, options: DrawOptions): Promise<LabelLayout> {
  const { painter, scene, map, style, viewSettings, viewport, yieldIfDue } = context;
  const marginalia = layOutMarginalia(context, options);
  const { reservedRects } = marginalia;
  const margin = style.isHandDrawn || viewSettings.hexGrid.isVisible ? OBSTACLE_MARGIN : 0;
  const request = { map, viewSettings, viewport, reservedRects, margin };
  const layout = options.isUnannotated
    ? { labels: [], symbols: [] }
    : await scene.labelLayer.layOutLabels(request, yieldIfDue);
  const obstacles = [...layout.labels, ...layout.symbols]
    .flatMap(({ boxes }) => boxes)
    .concat(reservedRects.map(convertRectToBox));
  await yieldIfDue();
  await drawSeaAndLand(context, marginalia);
  await drawFeatures(context, options, obstacles);
  await yieldIfDue();
  marginalia.draw();
  drawPointSymbols(context, layout.symbols);
  await yieldIfDue();
  scene.labelLayer.drawLabels(painter.canvas, layout.labels, viewport, style.labels);
  if (style.isHandDrawn) drawPaper(context);
  return layout;
}

/**
 * Draws a map for the screen, a thumbnail or an export, and returns the labels and symbols that it
 * drew. `canvas` is in screen points, with the viewport's top left corner at the origin. The drawing
 * spans several tasks, so nothing else may use `canvas` until it ends.
 */
export async function drawMap(
  canvas: SkCanvas,
  scene: Scene,
  options: DrawOptions,
  yieldIfDue: YieldIfDue,
): Promise<LabelLayout> {
  await yieldIfDue();
  return withDisposablesAsync((track) => {
    const painter = createPainter(scene.skia, canvas, track);
    return drawSheet(createContext(painter, scene, options, yieldIfDue), options);
  });
}
