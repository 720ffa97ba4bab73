import { clamp, range } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';

import {
  closeDarkLines,
  countLevels,
  findQuantile,
  type GreyImage,
  MAX_LEVEL,
  MAX_STRENGTH,
  poolMaximum,
} from './greyImage';
import { eraseShadowEdge, findShadows } from './shadows';

/** The paper's brightness is estimated in blocks of this many pixels a side. */
const PAPER_BLOCK_SIZE = 4;
/** An area is solid ink below this share of the brightest paper, and this share of a shadow's. */
const MAX_SOLID_SHARES = { lit: 0.4, shaded: 0.7 };
const BRIGHT_PAPER_QUANTILE = 0.9;
/** Light ink needs a background that is darker than this level. */
const MAX_DARK_BACKGROUND_LEVEL = 150;
/** Least ratio between light and dark lines that decides which of them are the ink. */
const DECISIVE_LINE_RATIO = 2;
/** A line differs by at least this many levels from the pixels `LINE_RADIUS` to each side. */
const MIN_LINE_CONTRAST = 20;
const LINE_RADIUS = 5;
/** Lines are counted on rows this many pixels apart. */
const LINE_ROW_SPACING = 6;
/** Paper is grainy when neighbouring pixels typically differ by this share of its brightness. */
const MIN_GRAIN_SHARE = 0.01;

type BlockWeights = [firstBlocks: number[], secondBlocks: number[], secondWeights: number[]];

function convertToGrey({ width, height, pixels }: RgbaImage): GreyImage {
  const pixelCount = width * height;
  const levels = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const offset = index * 4;
    // Equal weights, unlike luma, keep yellow and green ink visible on white paper.
    levels[index] = (pixels[offset] + pixels[offset + 1] + pixels[offset + 2]) / 3;
  }
  return { width, height, levels };
}

function getMedianLevel(levels: number[]): number {
  return findQuantile(countLevels(levels), 0.5);
}

function isGrainy({ width, levels }: GreyImage): boolean {
  // A step that is not a multiple of the width spreads the samples over the columns.
  const indices = range(0, levels.length - 2, Math.ceil(width / 3) + 1);
  const steps = indices.map((index) => Math.abs(levels[index + 2] - levels[index]));
  return (
    getMedianLevel(steps) > getMedianLevel(indices.map((index) => levels[index])) * MIN_GRAIN_SHARE
  );
}

/** Averages each pixel with its four neighbours, which weakens grain far more than a line. */
function smoothGrain({ width, levels }: GreyImage): Uint8Array {
  const smoothed = levels.slice();
  const endIndex = levels.length - width;
  for (let index = width; index < endIndex; index++) {
    const rowSum = levels[index - 1] + levels[index] + levels[index + 1];
    smoothed[index] = (rowSum + levels[index - width] + levels[index + width]) / 5;
  }
  return smoothed;
}

/** Counts the pixels of light and of dark thin lines, on a sample of the rows. */
function countLinePixels({ width, height, levels }: GreyImage): { light: number; dark: number } {
  const counts = { light: 0, dark: 0 };
  for (let y = 0; y < height; y += LINE_ROW_SPACING) {
    for (let index = y * width + LINE_RADIUS; index < (y + 1) * width - LINE_RADIUS; index++) {
      const leftContrast = levels[index] - levels[index - LINE_RADIUS];
      const rightContrast = levels[index] - levels[index + LINE_RADIUS];
      if (leftContrast > MIN_LINE_CONTRAST && rightContrast > MIN_LINE_CONTRAST) counts.light++;
      if (leftContrast < -MIN_LINE_CONTRAST && rightContrast < -MIN_LINE_CONTRAST) counts.dark++;
    }
  }
  return counts;
}

function hasDarkBorder({ width, height, levels }: GreyImage): boolean {
  const borderLevels = [
    ...range(width).flatMap((x) => [levels[x], levels[(height - 1) * width + x]]),
    ...range(height).flatMap((y) => [levels[y * width], levels[(y + 1) * width - 1]]),
  ];
  return getMedianLevel(borderLevels) <= MAX_DARK_BACKGROUND_LEVEL;
}

/** Brightness of the bare paper in each block, which follows shadows and uneven light. */
function estimatePaper(grey: GreyImage, shadedLevel: number): GreyImage {
  const paper = closeDarkLines(poolMaximum(grey, PAPER_BLOCK_SIZE));
  const brightLevel = findQuantile(countLevels(paper.levels), BRIGHT_PAPER_QUANTILE);
  const { lit, shaded } = MAX_SOLID_SHARES;
  const minLevel = Math.max(1, Math.min(brightLevel * lit, shadedLevel * shaded));
  return { ...paper, levels: paper.levels.map((level) => Math.max(level, minLevel)) };
}

/** For each of `pixelCount` pixels, the two nearest blocks and the weight of the second. */
function listBlockWeights(pixelCount: number, blockCount: number): BlockWeights {
  const positions = range(pixelCount).map((pixel) =>
    clamp((pixel + 0.5) / PAPER_BLOCK_SIZE - 0.5, 0, blockCount - 1),
  );
  return [
    positions.map(Math.floor),
    positions.map(Math.ceil),
    positions.map((position) => position % 1),
  ];
}

/**
 * The paper is interpolated bilinearly. It then follows the soft edge of a shadow, whereas the
 * sharp edge of a filled shape leaves a line of ink.
 */
function compareWithPaper({ width, height, levels }: GreyImage, paper: GreyImage): GreyImage {
  const [leftColumns, rightColumns, rightWeights] = listBlockWeights(width, paper.width);
  const [upperRows, lowerRows, lowerWeights] = listBlockWeights(height, paper.height);
  const strengths = new Uint8Array(width * height);
  const paperRow = new Array<number>(paper.width).fill(0);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < paper.width; column++) {
      const upper = paper.levels[upperRows[y] * paper.width + column];
      const lower = paper.levels[lowerRows[y] * paper.width + column];
      paperRow[column] = upper + (lower - upper) * lowerWeights[y];
    }
    for (let x = 0; x < width; x++) {
      const left = paperRow[leftColumns[x]];
      const paperLevel = left + (paperRow[rightColumns[x]] - left) * rightWeights[x];
      const darkness = paperLevel - levels[y * width + x];
      if (darkness > 0) strengths[y * width + x] = (darkness * MAX_STRENGTH) / paperLevel;
    }
  }
  return { width, height, levels: strengths };
}

/** Ink strength of each pixel, from 0 to 100, whatever the light and the colour of the paper. */
export function measureInkStrength(image: RgbaImage): GreyImage {
  const grey = convertToGrey(image);
  const { light, dark } = countLinePixels(grey);
  // Fewer dark pixels than one line across the image gives are a strait between light shapes.
  const hasDarkLines = dark > grey.height / LINE_ROW_SPACING;
  // A dark border may be dark paper, a dim photo or a table. The thin lines tell which.
  const isInverted = hasDarkBorder(grey) && !(hasDarkLines && dark > light * DECISIVE_LINE_RATIO);
  if (isInverted) grey.levels = grey.levels.map((level) => MAX_LEVEL - level);
  if (isGrainy(grey)) grey.levels = smoothGrain(grey);
  // A shadow hardly shows on dark paper.
  if (isInverted) return compareWithPaper(grey, estimatePaper(grey, MAX_LEVEL));
  const { edgeRects, shadedLevel } = findShadows(image, hasDarkLines);
  const strengths = compareWithPaper(grey, estimatePaper(grey, shadedLevel));
  for (const rect of edgeRects) eraseShadowEdge(grey, strengths.levels, rect);
  return strengths;
}
