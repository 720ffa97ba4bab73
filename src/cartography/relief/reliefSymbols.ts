import { hashCoordinates } from '@generation/random';
import type { GridSize } from '@model/geometry';
import type { WorldMap } from '@model/worldMap';

import type { Box } from '../labels/types';
import { projectPoint } from '../lines/projection';
import { getVisibleRect, type Viewport } from '../viewport';
import type { Clearances } from './clearances';
import { getCoverSites, isInCoverPatch } from './groundCover';
import {
  getMountainWidth,
  getZoomStep,
  MIN_MOUNTAIN_PROMINENCE,
  PEAK_BLOCK_CELLS,
  type Peaks,
} from './peaks';
import {
  getReliefSizes,
  type LandformKind,
  type ReliefSite,
  type ReliefSymbol,
  VARIANT_COUNT,
} from './reliefKinds';

interface ReliefRequest {
  map: WorldMap;
  peaks: Peaks;
  viewport: Viewport;
  clearances: Clearances;
}

type SymbolPart = Record<'width' | 'top' | 'bottom', number>;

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

function listLandformKinds(prominence: number): LandformKind[] {
  return LANDFORMS.filter(({ minProminence }) => prominence >= minProminence).map(
    ({ kind }) => kind,
  );
}

function getPeakSites({ map, peaks, viewport }: ReliefRequest): ReliefSite[] {
  const zoomStep = getZoomStep(viewport.scale);
  const view = getVisibleRect(viewport, getMountainWidth(zoomStep));
  const { cellIndices, prominences, minZoomSteps } = peaks;
  const { width } = map.grid;
  const start = findFirstPeakBelow(cellIndices, (view.y - PEAK_BLOCK_CELLS) * width);
  const end = findFirstPeakBelow(cellIndices, (view.y + view.height + PEAK_BLOCK_CELLS) * width);
  const sites: ReliefSite[] = [];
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
    const variant = Math.floor(hashCoordinates(map.seed, cellIndex, 0) * VARIANT_COUNT);
    sites.push({ x, y, variant, kinds: listLandformKinds(prominences[index]) });
  }
  return sites;
}

function getPartBox({ x, y }: ReliefSymbol, { width, height }: GridSize, part: SymbolPart): Box {
  const halfWidth = (width * part.width) / 2;
  return {
    minX: x - halfWidth,
    minY: y - height * part.top,
    maxX: x + halfWidth,
    maxY: y - height * part.bottom,
  };
}

/** Sepia's mountains, hills and ground cover, back to front, clear of names, water and roads. */
export function placeReliefSymbols(request: ReliefRequest): ReliefSymbol[] {
  const { map, viewport } = request;
  const { solids, routes } = request.clearances;
  const sizes = getReliefSizes(getZoomStep(viewport.scale));
  const symbols: ReliefSymbol[] = [];

  function addFirstFit({ x, y, kinds, variant }: ReliefSite, routePart: SymbolPart): void {
    const center = projectPoint(viewport, x, y);
    for (let index = 0; index < kinds.length; index++) {
      const size = sizes[kinds[index]];
      const symbol = {
        kind: kinds[index],
        variant,
        x: center[0],
        y: center[1] + BASE_DROP * size.height,
      };
      if (!solids.isFree(getPartBox(symbol, size, BULK))) continue;
      if (!routes.isFree(getPartBox(symbol, size, routePart))) continue;
      symbols.push(symbol);
      return;
    }
  }

  getPeakSites(request).forEach((site) => addFirstFit(site, CORE));
  symbols.forEach((symbol) => solids.blockBox(getPartBox(symbol, sizes[symbol.kind], BULK)));
  getCoverSites(map, viewport).forEach((site) => addFirstFit(site, TRUNKS));
  return symbols.sort((first, second) => first.y - second.y || first.x - second.x);
}
