import { once, range } from 'es-toolkit';

import { createFractalNoise } from '@generation/noise';
import { createRandom } from '@generation/random';
import { sampleField } from '@grid/resample';
import { BIOME } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import { getVisibleRect, type Viewport } from '../viewport';
import { getZoomStep, getZoomStepScale } from './peaks';
import { type CoverKind, getTreeWidth, type ReliefSite, VARIANT_COUNT } from './reliefKinds';

interface Cover {
  /** What grows in a patch, and the level of the patch noise, in deviations, below which it does. */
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
  [BIOME.taiga]: defineCover(CONIFER, 0.3, 'conifer', 0.05),
  [BIOME.temperateForest]: defineCover(BROADLEAF, 0.2, 'grass', 0.1),
  [BIOME.temperateRainforest]: defineCover(CONIFER, 0.5, 'broadleaf', 0.06),
  [BIOME.tropicalForest]: defineCover(['palmGrove', 'palm'], 0.5, 'palm', 0.06),
  [BIOME.savanna]: defineCover(['grass'], -1.3, 'broadleaf', 0.05),
  [BIOME.grassland]: defineCover(BROADLEAF, -1.7, 'grass', 0.13),
  [BIOME.steppe]: defineCover(['grass'], -1.9, 'grass', 0.1),
  [BIOME.tundra]: defineCover(['grass'], -2.3, 'grass', 0.06),
  [BIOME.alpine]: defineCover([], -Infinity, 'crag', 0.3),
  [BIOME.ice]: defineCover([], -Infinity, 'crag', 0.16),
  [BIOME.desert]: defineCover(['dune'], -0.8, 'dune', 0.07),
  [BIOME.marsh]: defineCover(['marsh', 'grass'], Infinity, 'marsh', 0),
};

/** The distance between sites, in tree widths, and how far each strays, as a share of that. */
const SITE_PITCH = { x: 1.9, y: 1.15 };
const SITE_JITTER = 0.4;
/** Sites this far outside the viewport, in tree widths, can still reach into it. */
const SITE_MARGIN = 3;
const PATCH_NOISE_GRID = { width: 64, height: 64, kmPerCell: 1 };
const CELLS_PER_PATCH_SAMPLE = 8;
/** In sites. The lattice's random numbers repeat at this distance, which is wider than a screen. */
const RANDOM_TILE_SIDE = 64;

/** A lookup costs a fraction of a hash, and a frame visits ten thousand sites. */
const getRandomTile = once(() => {
  const random = createRandom(0, 'coverSites');
  const indices = range(RANDOM_TILE_SIDE);
  return indices.map(() =>
    indices.map(() => ({
      chance: random.nextFloat(),
      jitterX: SITE_JITTER * random.nextFloat(),
      jitterY: SITE_JITTER * random.nextFloat(),
      variant: Math.floor(VARIANT_COUNT * random.nextFloat()),
    })),
  );
});

const getPatchNoise = once(() =>
  createFractalNoise(PATCH_NOISE_GRID, createRandom(0, 'coverPatches'), {
    wavelengthCells: 4,
    persistence: 0.45,
  }),
);

/** It is the same at every zoom, so a wood keeps its outline as it gains trees. */
function samplePatchNoise(x: number, y: number): number {
  const column = (x / CELLS_PER_PATCH_SAMPLE) % PATCH_NOISE_GRID.width;
  const row = (y / CELLS_PER_PATCH_SAMPLE) % PATCH_NOISE_GRID.height;
  return sampleField(PATCH_NOISE_GRID, getPatchNoise(), column, row);
}

function findCover({ grid, terrain, seaLevel }: WorldMap, x: number, y: number): Cover | undefined {
  if (x < 0 || y < 0 || x >= grid.width || y >= grid.height) return undefined;
  const cellIndex = (y | 0) * grid.width + (x | 0);
  if (terrain.layers.elevation[cellIndex] <= seaLevel) return undefined;
  return COVERS_BY_BIOME[terrain.layers.biome[cellIndex]];
}

/** Whether the position lies in a wood, a marsh, a dune field or a meadow. */
export function isInCoverPatch(map: WorldMap, x: number, y: number): boolean {
  return samplePatchNoise(x, y) < (findCover(map, x, y)?.patchLevel ?? 0);
}

function chooseKinds(map: WorldMap, x: number, y: number, chance: number): CoverKind[] | undefined {
  const cover = findCover(map, x, y);
  if (!cover) return undefined;
  if (samplePatchNoise(x, y) < cover.patchLevel) return cover.patchKinds;
  return chance < cover.scatterShare ? cover.scatterKinds : undefined;
}

/** The sites of woods, marsh, dunes and grass in `viewport`, on a jittered lattice. */
export function getCoverSites(map: WorldMap, viewport: Viewport): ReliefSite[] {
  const zoomStep = getZoomStep(viewport.scale);
  const treeCells = getTreeWidth(zoomStep) / getZoomStepScale(zoomStep);
  const [pitchX, pitchY] = [SITE_PITCH.x * treeCells, SITE_PITCH.y * treeCells];
  const view = getVisibleRect(viewport, SITE_MARGIN * getTreeWidth(zoomStep));
  const firstColumn = Math.floor(Math.max(0, view.x) / pitchX);
  const lastColumn = Math.min(map.grid.width, view.x + view.width) / pitchX;
  const lastRow = Math.min(map.grid.height, view.y + view.height) / pitchY;
  const sites: ReliefSite[] = [];
  for (let row = Math.floor(Math.max(0, view.y) / pitchY); row <= lastRow; row++) {
    const randomRow = getRandomTile()[row % RANDOM_TILE_SIDE];
    for (let column = firstColumn; column <= lastColumn; column++) {
      const { chance, jitterX, jitterY, variant } = randomRow[column % RANDOM_TILE_SIDE];
      const x = (column + (row & 1) / 2 + jitterX) * pitchX;
      const y = (row + jitterY) * pitchY;
      const kinds = chooseKinds(map, x, y, chance);
      if (kinds) sites.push({ x, y, kinds, variant });
    }
  }
  return sites;
}
