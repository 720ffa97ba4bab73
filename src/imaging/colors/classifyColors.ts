import { labelComponents } from '@grid/components';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { type ColorLegend, MASK_CLASS } from '@model/project';

import { type EditableMask, padWithSea } from '../maskGrid';
import {
  type Bit,
  connectDiagonals,
  growLabels,
  mapLabels,
  NO_LABEL,
  removeSpecks,
  removeThinParts,
} from '../morphology';
import { classifyBlend, listCoastBlends, resolveEvenBlends } from './coastBlends';
import {
  assignColorBins,
  COLOR_BIN_COUNT,
  findNearestColorIndex,
  getBinColor,
  getBinRgb,
  getColorDistance,
  MAX_GREY_CHROMA,
  parseColor,
} from './colorSpace';
import { LEGEND_CLASSES } from './legend';

/** A colour farther than this from every sample is not in the legend. */
const MAX_SAMPLE_DISTANCE = 0.07;
/** Radii in cells. Marks up to twice as wide are letters and borders, rivers, and lines at sea. */
const LETTERING_RADIUS = 4;
const RIVER_RADIUS = 2;
const SEA_LINE_RADIUS = 1;
/** Mountain colours up to twice this many cells apart are one range. */
const VALLEY_RADIUS = 2;
/** Areas in cells. Anything smaller is noise. */
const MIN_ISLAND_AREA = 12;
const MIN_MOUNTAIN_AREA = 40;
const MIN_LINE_AREA = 30;
/** In cells. A smaller area that mountains surround is their summit, whatever its colour. */
const MAX_SNOW_CAP_AREA = 5000;
/** In cells. A smaller lake is a symbol or the junction of two rivers. */
const MIN_LAKE_AREA = 200;
/** Indexed by `MASK_CLASS`: sea, land, mountain. */
const IS_LAND_BY_CLASS = [0, 1, 1];
const IS_MOUNTAIN_BY_CLASS = [0, 0, 1];
/** A third value beside the 0 and 1 of a binary grid. */
const THIN_PART = 2;

/** For each colour that occurs in `bins`, its class and whether it may be ink. */
function classifyBins(
  bins: Uint16Array,
  legend: ColorLegend,
): { classByBin: Uint8Array; isInkBin: Uint8Array } {
  const sampleColors = LEGEND_CLASSES.flatMap((name) => legend[name].map(parseColor));
  const sampleClasses = LEGEND_CLASSES.flatMap((name) => legend[name].map(() => MASK_CLASS[name]));
  const blends = listCoastBlends(legend);
  const pixelCount = bins.length;
  const isBinUsed = new Uint8Array(COLOR_BIN_COUNT);
  for (let index = 0; index < pixelCount; index++) isBinUsed[bins[index]] = 1;

  const classByBin = new Uint8Array(COLOR_BIN_COUNT);
  const isInkBin = new Uint8Array(COLOR_BIN_COUNT);
  isBinUsed.forEach((isUsed, bin) => {
    if (!isUsed) return;
    const color = getBinColor(bin);
    const sampleIndex = findNearestColorIndex(color, sampleColors);
    classByBin[bin] = sampleClasses[sampleIndex];
    const isUnknown = getColorDistance(color, sampleColors[sampleIndex]) > MAX_SAMPLE_DISTANCE;
    // Lettering is mostly black or white, which the legend may also hold for rock or snow.
    const isGrey = Math.hypot(color.a, color.b) <= MAX_GREY_CHROMA;
    const mayBeCoast = isUnknown && !isGrey && classByBin[bin] !== MASK_CLASS.mountain;
    const blendClass = mayBeCoast ? classifyBlend(getBinRgb(bin), blends) : undefined;
    if (blendClass !== undefined) classByBin[bin] = blendClass;
    else if (isUnknown || isGrey) isInkBin[bin] = 1;
  });
  return { classByBin, isInkBin };
}

/** The class of each pixel. Thin marks in a colour that may be ink take the class around them. */
function classifyPixels(image: RgbaImage, legend: ColorLegend): Int32Array {
  const bins = assignColorBins(image);
  const { classByBin, isInkBin } = classifyBins(bins, legend);
  const pixelCount = bins.length;
  const classes = resolveEvenBlends(image, mapLabels(bins, classByBin));
  const isInk = mapLabels(bins, isInkBin);
  const isWideInk = removeThinParts(image, isInk, 1, LETTERING_RADIUS);
  for (let index = 0; index < pixelCount; index++) {
    if (isInk[index] !== isWideInk[index]) classes[index] = NO_LABEL;
  }
  growLabels(image, classes);
  return classes;
}

/**
 * Inverts the long thin parts of `value`: rivers in the land, or lines across the sea. A part stays
 * when `shouldKeep` accepts the number of distinct areas on its sides.
 */
function removeLines(
  grid: GridSize,
  cells: Uint8Array,
  value: Bit,
  radius: number,
  shouldKeep: (sideCount: number) => boolean,
): Uint8Array {
  const { width } = grid;
  const cellCount = cells.length;
  const parts = removeThinParts(grid, cells, value, radius);
  const thinCells: number[] = [];
  for (let index = 0; index < cellCount; index++) {
    if (parts[index] === cells[index]) continue;
    parts[index] = THIN_PART;
    thinCells.push(index);
  }

  const { labels, components } = labelComponents(grid, parts, 4);
  const sides = components.map(() => new Set<number>());
  for (const index of thinCells) {
    const x = index % width;
    const left = x > 0 ? index - 1 : index;
    const right = x < width - 1 ? index + 1 : index;
    for (const neighbor of [left, right, index - width, index + width]) {
      if (parts[neighbor] === 1 - value) sides[labels[index]].add(labels[neighbor]);
    }
  }
  // A short part is a cove, a cape or an islet.
  const isKept = components.map(
    (part, label) => part.cellCount < MIN_LINE_AREA || shouldKeep(sides[label].size),
  );
  for (const index of thinCells) parts[index] = isKept[labels[index]] ? value : 1 - value;
  return parts;
}

function findLand(grid: GridSize, classes: Int32Array): Uint8Array {
  const { sea, land } = MASK_CLASS;
  const isLand = mapLabels(classes, IS_LAND_BY_CLASS);
  const withoutLines = removeLines(grid, isLand, land, SEA_LINE_RADIUS, () => false);
  connectDiagonals(grid, withoutLines, sea);
  // Narrow water between two land masses is a strait and not a river.
  const withoutRivers = removeLines(grid, withoutLines, sea, RIVER_RADIUS, (count) => count > 1);
  return removeSpecks(grid, withoutRivers, ({ value, cellCount, touchesEdge }) => {
    const isLake = value === sea && !touchesEdge;
    return cellCount < (isLake ? MIN_LAKE_AREA : MIN_ISLAND_AREA);
  });
}

function findMountains(grid: GridSize, classes: Int32Array): Uint8Array {
  const withoutLines = removeThinParts(
    grid,
    mapLabels(classes, IS_MOUNTAIN_BY_CLASS),
    1,
    SEA_LINE_RADIUS,
  );
  const joined = removeThinParts(grid, withoutLines, 0, VALLEY_RADIUS);
  return removeSpecks(
    grid,
    joined,
    ({ value, cellCount }) => cellCount < (value === 1 ? MIN_MOUNTAIN_AREA : MAX_SNOW_CAP_AREA),
  );
}

/** Classifies the image by the nearest legend colour, cleans it, and pads it to the mask grid. */
export function classifyColors(
  image: RgbaImage,
  legend: ColorLegend,
  context: JobContext,
): EditableMask {
  const classes = classifyPixels(image, legend);
  context.throwIfCancelled();
  const cells = findLand(image, classes);
  context.throwIfCancelled();
  const isMountain = findMountains(image, classes);
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index++) {
    if (isMountain[index] && cells[index]) cells[index] = MASK_CLASS.mountain;
  }
  return padWithSea(image, cells);
}
