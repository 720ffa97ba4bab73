import type { RgbaImage } from '@model/generationRequest';
import type { MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { MIN_SEA_LEVEL } from '@model/limits';
import type { Terrain } from '@model/terrain';
import { trimLayers } from '@model/trimLayers';

import { getBiomeColor, getCoverShares } from './biomeColors';
import { packBiomeTexture, packLandformTexture } from './coarseTextures';
import { findPeaks, type Peaks } from './relief/peaks';
import { packSlopeTexture } from './slopeTexture';
import { packTerrainTexture } from './terrainTexture';

/** Increase it whenever `prepareRenderData` changes its output, so that stored copies are rebuilt. */
export const RENDER_DATA_VERSION = 10;

const LAND_SLOPE_PACKING = { midSlope: 300, minElevation: MIN_SEA_LEVEL };

/** What drawing needs from a visit to every cell. It depends on neither sea level nor politics. */
export interface RenderData {
  textures: Record<'terrain' | 'slope' | 'landform' | 'biomeColor' | 'coverShare', RgbaImage>;
  peaks: Peaks;
}

interface RenderSource {
  grid: MapGrid;
  terrain: Pick<Terrain, 'layers'>;
}

/** Drops what `prepareRenderData` does not read, so that it is not copied to the job. */
export function trimForRendering({ grid, terrain }: RenderSource): RenderSource {
  const layers = trimLayers(terrain.layers, ['elevation', 'rockType', 'biome']);
  return { grid, terrain: { layers } };
}

export function prepareRenderData(
  { grid, terrain: { layers } }: RenderSource,
  context: JobContext,
): RenderData {
  return {
    textures: {
      terrain: packTerrainTexture(grid, layers, context),
      biomeColor: packBiomeTexture(grid, layers.biome, (biome) => getBiomeColor(grid, biome)),
      slope: packSlopeTexture(grid, layers.elevation, LAND_SLOPE_PACKING, context),
      coverShare: packBiomeTexture(grid, layers.biome, getCoverShares),
      landform: packLandformTexture(grid, layers.elevation, context),
    },
    peaks: findPeaks(grid, layers.elevation, context),
  };
}
