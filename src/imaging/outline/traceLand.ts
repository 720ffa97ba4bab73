import { labelComponents } from '@grid/components';
import type { JobContext } from '@model/jobContext';
import { type InputMask, MASK_CLASS } from '@model/project';

import {
  type EditableMask,
  FIRST_AREA_ID,
  MARGIN_AREA_ID,
  padWithSea,
  SYMBOL_AREA_ID,
} from '../maskGrid';
import {
  BLOCKED_LABEL,
  dilateCells,
  growLabels,
  NO_LABEL,
  removeSpecks,
  removeThinParts,
} from '../morphology';
import type { GreyImage } from './greyImage';
import { findSeaAreas, type PaperAreas } from './seaAreas';
import { findSeaSymbols } from './seaSymbols';

/** In mask cells. Ink in the sea that is at most twice this wide is lettering or a stray line. */
const STRAY_LINE_RADIUS = 3;
/** In mask cells. Strokes that are at most twice this far apart are hatching. */
const HATCHING_RADIUS = 2;
/** In mask cells. A smaller island or lake is a speck. */
const MIN_ISLAND_AREA = 110;
/** In mask cells. Anything smaller at the edge of the image is a shadow or a corner of the page. */
const MIN_EDGE_AREA = 700;
/** In mask cells. A smaller area is a gap in hatching, and is filled together with its neighbour. */
const MIN_FILLABLE_AREA = 250;
/** Area ids are bytes, so they repeat in a drawing with more areas than this. */
const AREA_ID_COUNT = SYMBOL_AREA_ID - FIRST_AREA_ID;

/** The ink strengths of a drawing, from 0 to 100, and the part of it that is the page. */
export interface InkMap extends GreyImage {
  isMargin: Uint8Array;
  edgeCells: Int32Array;
  /** Mask cells per cell of this grid. */
  cellSize: number;
}

export interface OutlineSettings {
  /** Least ink strength of a line. */
  threshold: number;
  /** Widest gap in a line that is closed, in mask cells. */
  gapWidth: number;
}

/**
 * Trapped-ball segmentation: an area is the paper that a ball as wide as the gap can roll over.
 * The areas then grow back to the ink, which restores the inlets that the ball cannot enter.
 */
function findPaperAreas(inkMap: InkMap, { threshold, gapWidth }: OutlineSettings): PaperAreas {
  const { width, height, levels, isMargin, edgeCells, cellSize } = inkMap;
  const cellCount = width * height;
  const isBarrier = isMargin.slice();
  for (let index = 0; index < cellCount; index++) {
    if (levels[index] >= threshold) isBarrier[index] = 1;
  }
  // Downscaling has already narrowed a gap by up to one cell at each end.
  const ballRadius = Math.floor((gapWidth / 2 - (cellSize - 1)) / cellSize);
  const isNearBarrier = dilateCells(inkMap, isBarrier, 1, ballRadius);
  const { labels, components } = labelComponents(inkMap, isNearBarrier, 4);
  for (let index = 0; index < cellCount; index++) {
    if (isNearBarrier[index]) labels[index] = NO_LABEL;
  }
  growLabels(inkMap, labels, isBarrier);
  const cellCounts = components.map(({ value, cellCount }) => (value === 0 ? cellCount : 0));
  return { width, height, labels, cellCounts, edgeCells, cellSize };
}

/** Drops lone lines from the land, and keeps lines that lie close together as hatched land. */
function dropStrayLines(inkMap: InkMap, cells: Uint8Array): Uint8Array {
  const { sea, land } = MASK_CLASS;
  const lineRadius = Math.ceil(STRAY_LINE_RADIUS / inkMap.cellSize);
  // Downscaling has already merged the hatching of a coarse grid.
  if (inkMap.cellSize > HATCHING_RADIUS) return removeThinParts(inkMap, cells, land, lineRadius);

  const solid = removeThinParts(inkMap, cells, land, lineRadius, 'disc');
  const merged = removeThinParts(inkMap, cells, sea, HATCHING_RADIUS, 'disc');
  const hatched = removeThinParts(inkMap, merged, land, lineRadius + HATCHING_RADIUS, 'disc');
  // Water between two parts of solid land is a strait, however narrow.
  const solidWithStraits = removeThinParts(inkMap, solid, sea, HATCHING_RADIUS, 'disc');
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index++) {
    if (hatched[index] && (cells[index] || !solidWithStraits[index])) solid[index] = land;
  }
  return solid;
}

function classifyCells(inkMap: InkMap, areas: PaperAreas, seaAreas: Set<number>): Uint8Array {
  const { isMargin, cellSize } = inkMap;
  const { labels } = areas;
  const isSeaArea = areas.cellCounts.map((_, label) => seaAreas.has(label));
  const cellCount = labels.length;
  const { land } = MASK_CLASS;
  const cells = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const label = labels[index];
    if (label === NO_LABEL ? !isMargin[index] : !isSeaArea[label]) cells[index] = land;
  }
  return removeSpecks(
    inkMap,
    dropStrayLines(inkMap, cells),
    (component) =>
      component.cellCount * cellSize ** 2 <
      (component.touchesEdge ? MIN_EDGE_AREA : MIN_ISLAND_AREA),
  );
}

/** Extends the large areas over the ink and the small areas of their own class. */
function assignAreaIds(areas: PaperAreas, cells: Uint8Array, isMargin: Uint8Array): Uint8Array {
  const cellCount = cells.length;
  let fillableCount = 0;
  const idByLabel = areas.cellCounts.map((areaCellCount) =>
    areaCellCount < MIN_FILLABLE_AREA
      ? NO_LABEL
      : FIRST_AREA_ID + (fillableCount++ % AREA_ID_COUNT),
  );
  const ids = areas.labels.slice();
  for (let index = 0; index < cellCount; index++) {
    if (ids[index] !== NO_LABEL) ids[index] = idByLabel[ids[index]];
    else if (isMargin[index]) ids[index] = BLOCKED_LABEL;
  }
  growLabels(areas, ids, cells);
  for (let index = 0; index < cellCount; index++) {
    if (isMargin[index]) ids[index] = MARGIN_AREA_ID;
  }
  return new Uint8Array(ids);
}

/** The land of a drawing, on the ink map's own grid. */
export function traceLand(inkMap: InkMap, settings: OutlineSettings): InputMask {
  const areas = findPaperAreas(inkMap, settings);
  const cells = classifyCells(inkMap, areas, findSeaAreas(areas));
  return { width: inkMap.width, height: inkMap.height, cells };
}

/** The land of a full-size ink map, padded to the mask grid and ready for corrections. */
export function extractOutlineMask(
  inkMap: InkMap,
  settings: OutlineSettings,
  context: JobContext,
): EditableMask {
  const areas = findPaperAreas(inkMap, settings);
  context.throwIfCancelled();
  const seaAreas = findSeaAreas(areas);
  const cells = classifyCells(inkMap, areas, seaAreas);
  context.throwIfCancelled();
  const areaIds = assignAreaIds(areas, cells, inkMap.isMargin);
  const maxOpenArea = Math.max(0, ...areas.cellCounts.filter((_, label) => !seaAreas.has(label)));
  findSeaSymbols({ inkMap, threshold: settings.threshold, cells, maxOpenArea }).forEach((index) => {
    cells[index] = MASK_CLASS.sea;
    areaIds[index] = SYMBOL_AREA_ID;
  });
  return padWithSea(inkMap, cells, areaIds);
}
