import { hashCoordinates } from '@generation/random';
import { BIOME } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import { getVisibleRect, type Viewport } from '../viewport';
import { getZoomStep, getZoomStepScale } from './peaks';
import { type CoverKind, getTreeWidth, VARIANT_COUNT } from './reliefKinds';

/** A position, in cells, with the kinds to try there in order of preference. */
export interface CoverSite {
  x: number;
  y: number;
  kinds: CoverKind[];
  variant: number;
}

interface Cover {
  /** What grows in a patch, and the level of the patch noise, from 0 to 1, below which it does. */
  patchKinds: CoverKind[];
  patchLevel: number;
  /** What is scattered between the patches, and on what share of the sites. */
  scatterKinds: CoverKind[];
  scatterShare: number;
}

const BROADLEAF: CoverKind[] = ['broadleafGrove', 'broadleaf'];
const CONIFER: CoverKind[] = ['coniferGrove', 'conifer'];

function defineCover(
  patchKinds: CoverKind[],
  patchLevel: number,
  scatterKind: CoverKind,
  scatterShare: number,
): Cover {
  return { patchKinds, patchLevel, scatterKinds: [scatterKind], scatterShare };
}

const COVERS_BY_BIOME: Record<number, Cover | undefined> = {
  [BIOME.taiga]: defineCover(CONIFER, 0.55, 'conifer', 0.05),
  [BIOME.temperateForest]: defineCover(BROADLEAF, 0.53, 'grass', 0.1),
  [BIOME.temperateRainforest]: defineCover(CONIFER, 0.58, 'broadleaf', 0.06),
  [BIOME.tropicalForest]: defineCover(['palmGrove', 'palm'], 0.58, 'palm', 0.06),
  [BIOME.savanna]: defineCover(['grass'], 0.3, 'broadleaf', 0.05),
  [BIOME.grassland]: defineCover(BROADLEAF, 0.24, 'grass', 0.13),
  [BIOME.steppe]: defineCover(['grass'], 0.22, 'grass', 0.1),
  [BIOME.tundra]: defineCover(['grass'], 0.15, 'grass', 0.06),
  [BIOME.alpine]: defineCover([], 0, 'crag', 0.3),
  [BIOME.ice]: defineCover([], 0, 'crag', 0.16),
  [BIOME.desert]: defineCover(['dune'], 0.38, 'dune', 0.07),
  [BIOME.marsh]: defineCover(['marsh', 'grass'], 1, 'marsh', 0),
};

/** The distance between sites, in tree widths, and how far each strays, as a share of that. */
const SITE_PITCH = { x: 1.9, y: 1.15 };
const SITE_JITTER = 0.4;
/** Sites this far outside the viewport, in tree widths, can still reach into it. */
const SITE_MARGIN = 3;
const PATCH_OCTAVES = [
  { wavelengthCells: 30, weight: 0.66 },
  { wavelengthCells: 8, weight: 0.34 },
];
const JITTER_RESOLUTION = 64;

function sampleValueNoise(seed: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const shareX = x - column;
  const sampleRow = (latticeRow: number): number =>
    hashCoordinates(seed, column, latticeRow) * (1 - shareX) +
    hashCoordinates(seed, column + 1, latticeRow) * shareX;
  return sampleRow(row) * (row + 1 - y) + sampleRow(row + 1) * (y - row);
}

/** From 0 to 1. It is the same at every zoom, so a wood keeps its outline as it gains trees. */
function samplePatchNoise(seed: number, x: number, y: number): number {
  return PATCH_OCTAVES.reduce(
    (sum, { wavelengthCells, weight }) =>
      sum + weight * sampleValueNoise(seed, x / wavelengthCells, y / wavelengthCells),
    0,
  );
}

function findCover({ grid, terrain, seaLevel }: WorldMap, x: number, y: number): Cover | undefined {
  if (x < 0 || y < 0 || x >= grid.width || y >= grid.height) return undefined;
  const cellIndex = (y | 0) * grid.width + (x | 0);
  if (terrain.layers.elevation[cellIndex] <= seaLevel) return undefined;
  return COVERS_BY_BIOME[terrain.layers.biome[cellIndex]];
}

/** Whether the position lies in a wood, a marsh, a dune field or a meadow. */
export function isInCoverPatch(map: WorldMap, x: number, y: number): boolean {
  return samplePatchNoise(map.seed, x, y) < (findCover(map, x, y)?.patchLevel ?? 0);
}

function chooseKinds(map: WorldMap, x: number, y: number, chance: number): CoverKind[] | undefined {
  const cover = findCover(map, x, y);
  if (!cover) return undefined;
  if (samplePatchNoise(map.seed, x, y) < cover.patchLevel) return cover.patchKinds;
  return chance < cover.scatterShare ? cover.scatterKinds : undefined;
}

/** The sites of woods, marsh, dunes and grass in `viewport`, on a jittered lattice. */
export function getCoverSites(map: WorldMap, viewport: Viewport): CoverSite[] {
  const zoomStep = getZoomStep(viewport.scale);
  const treeCells = getTreeWidth(zoomStep) / getZoomStepScale(zoomStep);
  const [pitchX, pitchY] = [SITE_PITCH.x * treeCells, SITE_PITCH.y * treeCells];
  const view = getVisibleRect(viewport, SITE_MARGIN * getTreeWidth(zoomStep));
  const firstColumn = Math.floor(Math.max(0, view.x) / pitchX);
  const lastColumn = Math.min(map.grid.width, view.x + view.width) / pitchX;
  const lastRow = Math.min(map.grid.height, view.y + view.height) / pitchY;
  const sites: CoverSite[] = [];
  for (let row = Math.floor(Math.max(0, view.y) / pitchY); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      // Successive digits of one hash serve as independent random numbers.
      const chance = hashCoordinates(~map.seed, column, row);
      const jitterX = (chance * JITTER_RESOLUTION) % 1;
      const jitterY = (jitterX * JITTER_RESOLUTION) % 1;
      const x = (column + (row & 1) / 2 + SITE_JITTER * jitterX) * pitchX;
      const y = (row + SITE_JITTER * jitterY) * pitchY;
      const kinds = chooseKinds(map, x, y, chance);
      const variant = ((jitterY * JITTER_RESOLUTION) | 0) % VARIANT_COUNT;
      if (kinds) sites.push({ x, y, kinds, variant });
    }
  }
  return sites;
}
