import type { RgbaImage } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';
import type { WorldMap } from '@model/worldMap';

import { packLandCoverTexture, packLandformTexture } from './coarseTextures';
import { findPeaks, type Peaks } from './relief/peaks';
import { packTerrainTexture } from './terrainTexture';

/** Increase it whenever `prepareRenderData` changes its output, so that stored copies are rebuilt. */
export const RENDER_DATA_VERSION = 1;

/** What drawing needs from a visit to every cell. It depends on neither sea level nor politics. */
export interface RenderData {
  terrainTexture: RgbaImage;
  landformTexture: RgbaImage;
  landCoverTexture: RgbaImage;
  peaks: Peaks;
}

export function prepareRenderData(
  { grid, terrain }: Pick<WorldMap, 'grid' | 'terrain'>,
  context: JobContext,
): RenderData {
  return {
    terrainTexture: packTerrainTexture(grid, terrain.layers, context),
    landformTexture: packLandformTexture(grid, terrain.layers),
    landCoverTexture: packLandCoverTexture(grid, terrain.layers),
    peaks: findPeaks(grid, terrain.layers.elevation, context),
  };
}
