import { clamp, meanBy, uniq, windowed } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';

import { findMaskProblem, measureLandShare } from '../maskGrid';
import {
  countLevels,
  findOtsuThreshold,
  findQuantile,
  type GreyImage,
  poolMaximum,
} from './greyImage';
import { eraseSpecks } from './inkSpecks';
import { measureInkStrength } from './inkStrength';
import {
  findPageBounds,
  listEdgeCells,
  markMargin,
  type PageBounds,
  WHOLE_IMAGE,
} from './pageBounds';
import { eraseRuledLines } from './ruledLines';
import { type InkMap, type OutlineSettings, traceLand } from './traceLand';

export const THRESHOLD_RANGE = { min: 4, max: 90 };
export const GAP_WIDTH_RANGE = { min: 6, max: 62, step: 8 };

/** Mask cells per cell of the grid that the live preview uses. */
export const PREVIEW_CELL_SIZE = 4;
/** Gap widths to try, in mask cells. */
const CANDIDATE_GAP_WIDTHS = [6, 14, 30];
/** Thresholds to try, as multiples of Otsu's. A coast is often fainter than the lettering. */
const CANDIDATE_THRESHOLD_FACTORS = [1.25, 1.05, 0.88, 0.72, 0.58, 0.45];
const FRAME_THRESHOLD_FACTOR = 0.7;
/** The paper's texture reaches about `TEXTURE_FACTOR` times this quantile of the strengths. */
const PAPER_QUANTILE = 0.4;
const TEXTURE_FACTOR = 1.6;
const MAX_TEXTURE_STRENGTH = 25;
/** Two trials agree when each figure of one is at least this part of the other's. */
const MIN_AGREEMENT = 0.88;
/** A trial that finds less than this part of the longest stable coast has missed a coast. */
const MIN_COMPLETENESS = 0.7;

interface Trial {
  threshold: number;
  landShare: number;
  coastLength: number;
}

export interface OutlineAnalysis {
  inkMap: InkMap;
  previewInkMap: InkMap;
  /** The automatic starting point of the sliders. */
  settings: OutlineSettings;
}

function createInkMap(ink: GreyImage, bounds: PageBounds, cellSize: number): InkMap {
  const isMargin = markMargin(ink, bounds, PREVIEW_CELL_SIZE / cellSize);
  return { ...ink, isMargin, edgeCells: listEdgeCells(ink, isMargin), cellSize };
}

function runTrial(inkMap: InkMap, settings: OutlineSettings): Trial {
  const { width, isMargin } = inkMap;
  const { cells } = traceLand(inkMap, settings);
  const cellCount = cells.length;
  let coastLength = 0;
  for (let index = width; index < cellCount; index++) {
    const isCoast = cells[index] !== cells[index - 1] || cells[index] !== cells[index - width];
    if (!isCoast || index % width === 0) continue;
    if (!isMargin[index] && !isMargin[index - 1] && !isMargin[index - width]) coastLength++;
  }
  return { threshold: settings.threshold, landShare: measureLandShare(cells), coastLength };
}

function isStablePair(pair: Trial[]): boolean {
  const areClose = (values: number[]): boolean =>
    Math.min(...values) >= Math.max(...values) * MIN_AGREEMENT;
  return (
    pair.every(({ landShare }) => !findMaskProblem(landShare)) &&
    areClose(pair.map(({ landShare }) => landShare)) &&
    areClose(pair.map(({ coastLength }) => coastLength))
  );
}

/**
 * A closed coast encloses the same land over a range of thresholds, whereas a leak or the paper's
 * texture changes it abruptly. Returns the narrowest gap that has such a range, and the middle of
 * the highest range among the descending `thresholds`.
 */
function findStableSettings(
  inkMap: InkMap,
  thresholds: number[],
  context: JobContext,
): OutlineSettings | undefined {
  const ranges = CANDIDATE_GAP_WIDTHS.flatMap((gapWidth) => {
    const trials = thresholds.map((threshold) => {
      context.throwIfCancelled();
      return runTrial(inkMap, { threshold, gapWidth });
    });
    return windowed(trials, 2)
      .filter(isStablePair)
      .map((pair) => ({
        settings: { threshold: Math.round(meanBy(pair, ({ threshold }) => threshold)), gapWidth },
        coastLength: meanBy(pair, ({ coastLength }) => coastLength),
      }));
  });
  const minLength = Math.max(...ranges.map(({ coastLength }) => coastLength)) * MIN_COMPLETENESS;
  return ranges.find(({ coastLength }) => coastLength >= minLength)?.settings;
}

/** Does the work that the sliders do not affect, and chooses their starting values. */
export function analyzeOutline(image: RgbaImage, context: JobContext): OutlineAnalysis {
  const ink = measureInkStrength(image);
  context.throwIfCancelled();
  eraseRuledLines(ink);
  context.throwIfCancelled();
  const textureStrength = Math.round(
    findQuantile(countLevels(ink.levels), PAPER_QUANTILE) * TEXTURE_FACTOR,
  );
  const minThreshold = clamp(textureStrength, THRESHOLD_RANGE.min, MAX_TEXTURE_STRENGTH);
  eraseSpecks(ink, minThreshold);

  const previewInk = poolMaximum(ink, PREVIEW_CELL_SIZE);
  const otsuThreshold = findOtsuThreshold(
    countLevels(previewInk.levels.map((level) => Math.max(level, minThreshold))),
  );
  const scaleThreshold = (factor: number): number =>
    clamp(Math.round(otsuThreshold * factor), minThreshold, THRESHOLD_RANGE.max);
  const thresholds = uniq(CANDIDATE_THRESHOLD_FACTORS.map(scaleThreshold));

  const createAnalysis = (bounds: PageBounds, settings: OutlineSettings): OutlineAnalysis => ({
    inkMap: createInkMap(ink, bounds, 1),
    previewInkMap: createInkMap(previewInk, bounds, PREVIEW_CELL_SIZE),
    settings,
  });
  const pageBounds = findPageBounds(previewInk, scaleThreshold(FRAME_THRESHOLD_FACTOR));
  // A frame with nothing inside it may be a rectangular coast.
  for (const bounds of [pageBounds, WHOLE_IMAGE]) {
    const previewInkMap = createInkMap(previewInk, bounds, PREVIEW_CELL_SIZE);
    const settings = findStableSettings(previewInkMap, thresholds, context);
    if (settings) return createAnalysis(bounds, settings);
  }
  return createAnalysis(pageBounds, {
    threshold: scaleThreshold(1),
    gapWidth: CANDIDATE_GAP_WIDTHS[0],
  });
}
