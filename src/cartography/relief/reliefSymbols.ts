import { memoize } from 'es-toolkit';

import { hashCoordinates } from '@generation/random';
import type { WorldMap } from '@model/worldMap';

import type { Box } from '../labels/types';
import type { MapLines } from '../lines/mapLines';
import { projectPoint } from '../lines/projection';
import { getVisibleRect, type Viewport } from '../viewport';
import { createClearanceMask } from './clearanceMask';
import { getCoverSites, isInCoverPatch } from './groundCover';
import {
  getMountainWidth,
  getZoomStep,
  MIN_MOUNTAIN_PROMINENCE,
  PEAK_BLOCK_CELLS,
  type Peaks,
} from './peaks';
import {
  getReliefSize,
  getTreeWidth,
  type LandformKind,
  type ReliefKind,
  type ReliefSymbol,
  VARIANT_COUNT,
} from './reliefKinds';

interface Site {
  x: number;
  y: number;
  kinds: ReliefKind[];
  variant: number;
}

interface ReliefRequest {
  map: WorldMap;
  peaks: Peaks;
  viewport: Viewport;
  lines: MapLines;
  /** The boxes of labels and point symbols, in cells. */
  obstacles: Box[];
}

/** Largest first. A peak that has no room for its own kind takes a smaller one. */
const LANDFORMS: { kind: LandformKind; minProminence: number }[] = [
  { kind: 'highPeak', minProminence: 1.95 * MIN_MOUNTAIN_PROMINENCE },
  { kind: 'mountain', minProminence: 1.35 * MIN_MOUNTAIN_PROMINENCE },
  { kind: 'lowMountain', minProminence: MIN_MOUNTAIN_PROMINENCE },
  { kind: 'hill', minProminence: 0 },
];

/** How far a symbol's base lies below its site, as a share of its height. */
const BASE_DROP = 0.35;
/** The parts of a symbol that may have to be free, as shares of its size. */
const BULK = { width: 0.66, top: 0.8, bottom: 0.1 };
const TRUNKS = { width: 0.55, top: 0.6, bottom: 0.15 };
const CORE = { width: 0.24, top: 0.42, bottom: 0.24 };
const BUCKETS_PER_TREE_WIDTH = 3;

/** A binary search, exact to within a row of blocks. */
function findFirstPeakBelow(cellIndices: Int32Array, cellIndex: number): number {
  let [low, high] = [0, cellIndices.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (cellIndices[middle] < cellIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getPeakSites({ map, peaks, viewport }: ReliefRequest): Site[] {
  const zoomStep = getZoomStep(viewport.scale);
  const view = getVisibleRect(viewport, getMountainWidth(zoomStep));
  const { cellIndices, prominences, minZoomSteps } = peaks;
  const { width } = map.grid;
  const start = findFirstPeakBelow(cellIndices, (view.y - PEAK_BLOCK_CELLS) * width);
  const end = findFirstPeakBelow(cellIndices, (view.y + view.height + PEAK_BLOCK_CELLS) * width);
  const sites: Site[] = [];
  for (let index = start; index < end; index++) {
    if (minZoomSteps[index] > zoomStep) continue;
    const cellIndex = cellIndices[index];
    const x = (cellIndex % width) + 0.5;
    const y = ((cellIndex / width) | 0) + 0.5;
    if (x < view.x || y < view.y || x > view.x + view.width || y > view.y + view.height) continue;
    if (map.terrain.layers.elevation[cellIndex] <= map.seaLevel) continue;
    // Hills stand further apart than mountains, and give way to woods.
    const isHill = prominences[index] < MIN_MOUNTAIN_PROMINENCE;
    if (isHill && (minZoomSteps[index] === zoomStep || isInCoverPatch(map, x, y))) continue;
    const landforms = LANDFORMS.filter(({ minProminence }) => prominences[index] >= minProminence);
    const variant = Math.floor(hashCoordinates(map.seed, cellIndex, 0) * VARIANT_COUNT);
    sites.push({ x, y, variant, kinds: landforms.map(({ kind }) => kind) });
  }
  return sites;
}

function projectBox(viewport: Viewport, box: Box): Box {
  const [minX, minY] = projectPoint(viewport, box.minX, box.minY);
  const [maxX, maxY] = projectPoint(viewport, box.maxX, box.maxY);
  return { minX, minY, maxX, maxY };
}

/** Sepia's mountains, hills and ground cover, back to front, clear of names, water and roads. */
export function placeReliefSymbols(request: ReliefRequest): ReliefSymbol[] {
  const { map, viewport, lines, obstacles } = request;
  const zoomStep = getZoomStep(viewport.scale);
  const getSize = memoize((kind: ReliefKind) => getReliefSize(kind, zoomStep));
  const bucketSize = getTreeWidth(zoomStep) / BUCKETS_PER_TREE_WIDTH;

  const solids = createClearanceMask(viewport, bucketSize);
  obstacles.forEach((box) => solids.blockBox(projectBox(viewport, box)));
  [...lines.coast, ...lines.lakeShores].forEach(solids.blockLine);
  // A river or road may pass behind the flank of a mountain, but not through its core.
  const routes = createClearanceMask(viewport, bucketSize);
  lines.rivers.forEach((reaches) => reaches.lines.forEach(routes.blockLine));
  [...lines.roads.major, ...lines.roads.minor].forEach(routes.blockLine);

  function getBox({ kind, x, y }: ReliefSymbol, part: typeof BULK): Box {
    const { width, height } = getSize(kind);
    const halfWidth = (width * part.width) / 2;
    const [minY, maxY] = [y - height * part.top, y - height * part.bottom];
    return { minX: x - halfWidth, minY, maxX: x + halfWidth, maxY };
  }

  function fitSymbols(sites: Site[], routePart: typeof BULK): ReliefSymbol[] {
    return sites.flatMap((site) => {
      const center = projectPoint(viewport, site.x, site.y);
      for (const kind of site.kinds) {
        const y = center[1] + BASE_DROP * getSize(kind).height;
        const symbol = { kind, variant: site.variant, x: center[0], y };
        const isFree =
          routes.isFree(getBox(symbol, routePart)) && solids.isFree(getBox(symbol, BULK));
        if (isFree) return symbol;
      }
      return [];
    });
  }

  const landforms = fitSymbols(getPeakSites(request), CORE);
  landforms.forEach((symbol) => solids.blockBox(getBox(symbol, BULK)));
  return [...landforms, ...fitSymbols(getCoverSites(map, viewport), TRUNKS)].sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
}
