import { clamp, uniq } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';

import {
  countLevels,
  fillBlock,
  findOtsuThreshold,
  findQuantile,
  type GreyImage,
  MAX_STRENGTH,
  MIN_STRENGTH,
  poolMaximum,
} from './greyImage';
import { eraseGuideLines } from './guideLines';
import { eraseSpecks } from './inkSpecks';
import { measureInkStrength } from './inkStrength';
import { listCoastExtensions } from './openCoasts';
import {
  findPageBounds,
  listEdgeCells,
  markMargin,
  type PageBounds,
  WHOLE_IMAGE,
} from './pageBounds';
import { eraseRuledLines } from './ruledLines';
import { findStableSettings } from './stableSettings';
import type { InkMap, OutlineSettings } from './traceLand';

export const THRESHOLD_RANGE = { min: MIN_STRENGTH, max: 90 };
export const GAP_WIDTH_RANGE = { min: 6, max: 62, step: 8 };

/** Mask cells per cell of the grid that the live preview uses. */
export const PREVIEW_CELL_SIZE = 4;
/** Thresholds to try, as multiples of Otsu's. A coast is often fainter than the lettering. */
const CANDIDATE_THRESHOLD_FACTORS = [1.25, 1.05, 0.88, 0.72, 0.58, 0.45];
/** The multiple of Otsu's threshold at which frames and open coasts are looked for. */
const LINE_THRESHOLD_FACTOR = 0.7;
/** The paper's texture reaches about `TEXTURE_FACTOR` times this quantile of the strengths. */
const PAPER_QUANTILE = 0.4;
const TEXTURE_FACTOR = 2;
const MAX_TEXTURE_STRENGTH = 25;
/** In pixels. A smaller mark is grain, dirt, a wave symbol or a small letter. */
const MIN_STROKE_AREA = 40;
/** The same limit for a drawing whose coast is dotted. */
const MIN_DOT_AREA = 6;

export interface OutlineAnalysis {
  inkMap: InkMap;
  previewInkMap: InkMap;
  /** The automatic starting point of the sliders. */
  settings: OutlineSettings;
}

/** Ink strengths without specks, on both grids. */
interface Drawing {
  ink: GreyImage;
  previewInk: GreyImage;
  bounds: PageBounds;
  /** A multiple of Otsu's threshold that exceeds the paper's texture. */
  getThreshold: (factor: number) => number;
}

function createDrawing(strengths: GreyImage, minThreshold: number, minMarkArea: number): Drawing {
  const ink = eraseSpecks(strengths, minThreshold, minMarkArea);
  const previewInk = poolMaximum(ink, PREVIEW_CELL_SIZE);
  const otsuThreshold = findOtsuThreshold(
    countLevels(previewInk.levels.map((level) => Math.max(level, minThreshold))),
  );
  const getThreshold = (factor: number): number =>
    clamp(Math.round(otsuThreshold * factor), minThreshold, THRESHOLD_RANGE.max);
  const bounds = findPageBounds(previewInk, getThreshold(LINE_THRESHOLD_FACTOR));
  return { ink, previewInk, bounds, getThreshold };
}

function createInkMap(ink: GreyImage, bounds: PageBounds, cellSize: number): InkMap {
  const isMargin = markMargin(ink, bounds, PREVIEW_CELL_SIZE / cellSize);
  const edgeCells = listEdgeCells(ink, isMargin);
  return { ...ink, levels: ink.levels.slice(), isMargin, edgeCells, cellSize };
}

function createInkMaps(drawing: Drawing): Omit<OutlineAnalysis, 'settings'> {
  const { ink, previewInk, bounds, getThreshold } = drawing;
  const inkMap = createInkMap(ink, bounds, 1);
  const previewInkMap = createInkMap(previewInk, bounds, PREVIEW_CELL_SIZE);
  for (const index of listCoastExtensions(previewInkMap, getThreshold(LINE_THRESHOLD_FACTOR))) {
    previewInkMap.levels[index] = MAX_STRENGTH;
    fillBlock(inkMap, PREVIEW_CELL_SIZE, index, MAX_STRENGTH);
  }
  return { inkMap, previewInkMap };
}

/** Returns undefined when no setting gives both land and sea. */
function analyzeDrawing(drawing: Drawing, context: JobContext): OutlineAnalysis | undefined {
  const inkMaps = createInkMaps(drawing);
  const thresholds = uniq(CANDIDATE_THRESHOLD_FACTORS.map(drawing.getThreshold));
  const settings = findStableSettings(inkMaps.previewInkMap, thresholds, context);
  return settings && { ...inkMaps, settings };
}

/** Does the work that the sliders do not affect, and chooses their starting values. */
export function analyzeOutline(image: RgbaImage, context: JobContext): OutlineAnalysis {
  const strengths = measureInkStrength(image);
  context.throwIfCancelled();
  eraseRuledLines(strengths);
  context.throwIfCancelled();
  const histogram = countLevels(strengths.levels);
  const textureStrength = Math.round(findQuantile(histogram, PAPER_QUANTILE) * TEXTURE_FACTOR);
  const minThreshold = clamp(textureStrength, THRESHOLD_RANGE.min, MAX_TEXTURE_STRENGTH);
  eraseGuideLines(strengths, Math.max(minThreshold, findOtsuThreshold(histogram)));

  const drawing = createDrawing(strengths, minThreshold, MIN_STROKE_AREA);
  // A page without a solid coast may have a dotted one, or its frame may be a rectangular coast.
  return (
    analyzeDrawing(drawing, context) ??
    analyzeDrawing(createDrawing(strengths, minThreshold, MIN_DOT_AREA), context) ??
    analyzeDrawing({ ...drawing, bounds: WHOLE_IMAGE }, context) ?? {
      ...createInkMaps(drawing),
      settings: { threshold: drawing.getThreshold(1), gapWidth: GAP_WIDTH_RANGE.min },
    }
  );
}
