import { inRange } from 'es-toolkit';

import { labelComponents } from '@grid/components';
import { getCellIndex, type Rect } from '@model/geometry';
import { MASK_CLASS } from '@model/project';

import { listComponentCells } from '../morphology';
import type { InkMap } from './traceLand';

/** Land is hatched when no area of bare paper covers this share of it. */
const MIN_OPEN_SHARE = 0.02;
/** The share of a picture that is ink. With more, it is a solid island. */
const PICTURE_INK_SHARES = { min: 0.42, max: 0.9 };
/** No patch of paper in a picture covers more than this share of it. */
const MAX_PICTURE_PATCH_SHARE = 0.35;
/** An islet in a thick line also has little paper, but in fewer patches than this. */
const MIN_PICTURE_PATCH_COUNT = 2;
/** A picture covers at most this share of the largest land's area. */
const MAX_PICTURE_SHARE = 0.1;
/** In mask cells. */
const MAX_LETTER_AREA = 600;
/** A letter's neighbours lie within this many of its heights to each side. */
const WORD_REACH = 2;
/** They hold at least this share of the letter's own ink. */
const MIN_WORD_INK_SHARE = 0.7;

interface Drawing {
  inkMap: InkMap;
  threshold: number;
  /** Cell count of the largest area of bare paper on land. */
  maxOpenArea: number;
  /** The class of each cell. */
  cells: Uint8Array;
}

interface Islet {
  /** Its cells, in ascending order. */
  indices: number[];
  inkCount: number;
  rect: Rect;
}

function createIslet({ inkMap, threshold }: Drawing, indices: number[]): Islet {
  const { width, levels } = inkMap;
  const columns = indices.map((index) => index % width);
  const x = columns.reduce((first, second) => Math.min(first, second));
  const right = columns.reduce((first, second) => Math.max(first, second));
  const y = Math.floor(indices[0] / width);
  const bottom = Math.floor(indices[indices.length - 1] / width);
  return {
    indices,
    inkCount: indices.filter((index) => levels[index] >= threshold).length,
    rect: { x, y, width: right - x + 1, height: bottom - y + 1 },
  };
}

/** A ship, a sea monster or a line of script: dense strokes that enclose no open area. */
function isPicture({ inkMap, threshold }: Drawing, { indices, inkCount, rect }: Islet): boolean {
  const { width, levels } = inkMap;
  const { min, max } = PICTURE_INK_SHARES;
  if (!inRange(inkCount / indices.length, min, max)) return false;
  const isPaper = new Uint8Array(rect.width * rect.height);
  indices.forEach((index) => {
    const rectIndex = getCellIndex(rect, (index % width) - rect.x, index / width - rect.y);
    if (levels[index] < threshold) isPaper[rectIndex] = 1;
  });
  const patches = labelComponents(rect, isPaper, 4).components.filter(({ value }) => value === 1);
  return (
    patches.length >= MIN_PICTURE_PATCH_COUNT &&
    patches.every(({ cellCount }) => cellCount <= indices.length * MAX_PICTURE_PATCH_SHARE)
  );
}

/** A looped letter has the other letters of its word beside it, which enclose no land. */
function isLetter({ inkMap, threshold, cells }: Drawing, islet: Islet): boolean {
  if (islet.indices.length > MAX_LETTER_AREA) return false;
  const { width, levels, isMargin } = inkMap;
  const { rect } = islet;
  const left = Math.max(0, rect.x - rect.height * WORD_REACH);
  const right = Math.min(width, rect.x + rect.width + rect.height * WORD_REACH);
  let seaInkCount = 0;
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      if (levels[index] >= threshold && !cells[index] && !isMargin[index]) seaInkCount++;
    }
  }
  return seaInkCount >= islet.inkCount * MIN_WORD_INK_SHARE;
}

/** The cells of the islets that are letters or pictures. Beside hatched land, pictures stay. */
export function findSeaSymbols(drawing: Drawing): number[] {
  const { inkMap, maxOpenArea, cells } = drawing;
  const labelling = labelComponents(inkMap, cells, 4);
  const islands = labelling.components.filter(({ value }) => value === MASK_CLASS.land);
  const mainlandArea = Math.max(0, ...islands.map(({ cellCount }) => cellCount));
  const isOutlined = maxOpenArea >= mainlandArea * MIN_OPEN_SHARE;
  return listComponentCells(
    labelling,
    ({ value, cellCount }) =>
      value === MASK_CLASS.land && cellCount <= mainlandArea * MAX_PICTURE_SHARE,
  )
    .map((indices) => createIslet(drawing, indices))
    .filter((islet) => isLetter(drawing, islet) || (isOutlined && isPicture(drawing, islet)))
    .flatMap(({ indices }) => indices);
}
