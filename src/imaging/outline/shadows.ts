import { clamp, inRange, mean } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import type { Rect } from '@model/geometry';

import { getBrightness } from '../lighting/brightness';
import { classifySteps } from '../lighting/classifySteps';
import { fillHoles } from '../lighting/fillHoles';
import type { Step } from '../lighting/integrateSteps';
import { getQuantile } from '../lighting/quantile';
import { getTileRect, readTiles, type Tiles } from '../lighting/tiles';
import { dilateCells, findIndices } from '../morphology';
import { type GreyImage, MAX_LEVEL, MAX_STRENGTH, MIN_STRENGTH } from './greyImage';

/** A line outlasts the erasing of an edge, but the edge of a filled shape is its only coast. */
const MAX_PENUMBRA_SHARPNESS = { lines: 0.72, fills: 0.5 };
/** A penumbra keeps at least this share of its step when enclosed dark areas are filled. */
const MIN_REMAINING_STEP_SHARE = 0.5;
/** Brightness ratios across an edge. Below lies a table or solid ink; above, the edge leaves no ink. */
const EDGE_RATIOS = { min: 0.25, max: 0.82 };
/** Fewer steps of penumbra than this are a smudge. */
const MIN_CLEAR_EDGE_COUNT = 6;
const DEEP_SHADOW_QUANTILE = 0.1;
/** Distances in pixels at which the paper beside a stroke is looked for. */
const PAPER_DISTANCES = [2, 4, 6];

interface Shadows {
  /** The tiles along the edges of shadows, except where the edge of a filled shape crosses them. */
  edgeRects: Rect[];
  /** Grey level of the paper in the deepest shadow. `MAX_LEVEL` without a shadow. */
  shadedLevel: number;
}

/** 1 for the tiles of the steps and their neighbours. */
function markTiles(tiles: Tiles, steps: Step[]): Uint8Array {
  const isMarked = new Uint8Array(tiles.colors.length);
  for (const { from, to } of steps) isMarked[from] = isMarked[to] = 1;
  return dilateCells(tiles, isMarked, 1, 1);
}

/** A shadow has a soft, neutral edge and reaches the border of the photo, unlike a filled shape. */
export function findShadows(image: RgbaImage, hasLines: boolean): Shadows {
  const tiles = readTiles(image, Math.max);
  const { penumbras, unclearEdges, paintedEdges } = classifySteps(
    image,
    tiles,
    MAX_PENUMBRA_SHARPNESS[hasLines ? 'lines' : 'fills'],
  );
  const filled = fillHoles(tiles, tiles.colors.map(getBrightness));
  const isCastFromOutside = ({ from, to, value }: Step): boolean =>
    inRange(Math.exp(-Math.abs(value)), EDGE_RATIOS.min, EDGE_RATIOS.max) &&
    Math.log(filled[to] / filled[from]) / value >= MIN_REMAINING_STEP_SHARE;
  const isNearPaint = markTiles(tiles, paintedEdges);
  const clearEdges = penumbras.filter((step) => isCastFromOutside(step) && !isNearPaint[step.to]);
  if (clearEdges.length < MIN_CLEAR_EDGE_COUNT) return { edgeRects: [], shadedLevel: MAX_LEVEL };

  const edges = clearEdges.concat(unclearEdges.filter(isCastFromOutside));
  const shadedLevels = clearEdges.map(({ from, to, value }) =>
    mean(tiles.colors[value > 0 ? from : to]),
  );
  return {
    edgeRects: findIndices(markTiles(tiles, edges), 1)
      .filter((tile) => !isNearPaint[tile])
      .map((tile) => getTileRect(image, tiles, tile)),
    shadedLevel: getQuantile(shadedLevels, DEEP_SHADOW_QUANTILE),
  };
}

/** The paper's level on the darker side of the pixel, in the direction of `stride`. */
function readDarkerSide(levels: Uint8Array, index: number, stride: number): number {
  let before = 0;
  let after = 0;
  PAPER_DISTANCES.forEach((distance) => {
    if (levels[index - distance * stride] > before) before = levels[index - distance * stride];
    if (levels[index + distance * stride] > after) after = levels[index + distance * stride];
  });
  return Math.min(before, after);
}

/**
 * Erases a shadow's edge from the ink `strengths` within `rect`, in place. A stroke there stays,
 * because it is darker than the paper on both of its sides.
 */
export function eraseShadowEdge(grey: GreyImage, strengths: Uint8Array, rect: Rect): void {
  const { width, levels } = grey;
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    const endIndex = y * width + rect.x + rect.width;
    for (let index = y * width + rect.x; index < endIndex; index++) {
      if (strengths[index] < MIN_STRENGTH) continue;
      const paper = Math.max(
        readDarkerSide(levels, index, 1),
        readDarkerSide(levels, index, width - 1),
        readDarkerSide(levels, index, width),
        readDarkerSide(levels, index, width + 1),
      );
      strengths[index] = clamp((1 - levels[index] / paper) * MAX_STRENGTH, 0, strengths[index]);
    }
  }
}
