import { sampleField, scaleGrid } from '@grid/resample';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import { MASK_CLASS } from '@model/project';
import { BIOME, type Lake } from '@model/terrain';

import { getDetailScale, NO_LABEL, refineKeyedField, spreadLabels } from './keyedDetail';
import { getSamplePositions, scaleRect } from './sampling';

interface InheritedLake {
  lake: Lake;
  surfaceM: number;
  cellIndices: number[];
}

/** The planet's water on the region's grid, with finer shores. */
export interface Shores {
  /** `MASK_CLASS.sea` or `MASK_CLASS.land` for each cell. Lakes count as land. */
  mask: Uint8Array;
  lakes: InheritedLake[];
  /** By cell index, the elevation of the lake that covers it. */
  lakeSurfaces: Map<number, number>;
}

/** How far the refined shore can lie from the planet's, in planet cells. */
export const MAX_SHORE_SHIFT_CELLS = 2;
const SEA_LABEL = 1;
const FIRST_LAKE_LABEL = 2;
/** Dryness is 1 on land and -1 on water, so this noise acts only along the shores. */
const SHORE_NOISE = {
  streamName: 'shores',
  amplitude: 2.6,
  persistence: 0.48,
  getWeight: (dryness: number) => 1 - dryness * dryness,
};
/** Beyond this dryness, the nearest sample decides between land and water as well as four would. */
const CERTAIN_DRYNESS = 0.7;

export function refineShores(excerpt: PlanetExcerpt, throwIfCancelled: () => void): Shores {
  const { width, height } = excerpt.regionGrid;
  const lakes = excerpt.lakes.map((lake): InheritedLake => ({ ...lake, cellIndices: [] }));
  const waterLabels = labelWater(excerpt);
  const nearestWaterLabels = spreadLabels(excerpt, waterLabels, 1);
  const scale = getDetailScale(excerpt, excerpt.regionGrid);
  const detailGrid = scaleGrid(excerpt.grid, scale);
  const planetDryness = new Float32Array(waterLabels).map((label) => (label === NO_LABEL ? 1 : -1));
  const dryness = refineKeyedField(excerpt, planetDryness, scale, SHORE_NOISE, throwIfCancelled);
  const { xs, ys } = getSamplePositions(scaleRect(excerpt.regionRect, scale), excerpt.regionGrid);
  const columns = new Int32Array(xs);
  const mask = new Uint8Array(width * height).fill(MASK_CLASS.land);
  for (let row = 0; row < height; row++) {
    const detailStart = Math.floor(ys[row]) * detailGrid.width;
    const excerptStart = Math.floor(ys[row] / scale) * excerpt.grid.width;
    for (let column = 0; column < width; column++) {
      const nearest = dryness[detailStart + columns[column]];
      if (nearest > CERTAIN_DRYNESS) continue;
      if (nearest > -CERTAIN_DRYNESS && sampleField(detailGrid, dryness, xs[column], ys[row]) > 0)
        continue;
      const label = nearestWaterLabels[excerptStart + ((columns[column] / scale) | 0)];
      if (label === SEA_LABEL) mask[row * width + column] = MASK_CLASS.sea;
      else if (label !== NO_LABEL)
        lakes[label - FIRST_LAKE_LABEL].cellIndices.push(row * width + column);
    }
    throwIfCancelled();
  }
  const lakeSurfaces = new Map<number, number>();
  for (const { cellIndices, surfaceM } of lakes) {
    cellIndices.forEach((index) => lakeSurfaces.set(index, surfaceM));
  }
  return { mask, lakeSurfaces, lakes: lakes.filter(({ cellIndices }) => cellIndices.length > 0) };
}

export function isDryCell({ mask, lakeSurfaces }: Shores, cellIndex: number): boolean {
  return mask[cellIndex] === MASK_CLASS.land && !lakeSurfaces.has(cellIndex);
}

/** A lake's surface is level, so a cell's elevation tells which lake it belongs to. */
function labelWater({ layers, lakes }: PlanetExcerpt): Uint16Array {
  const lakeLabels = new Map(
    lakes.map(({ surfaceM }, lakeIndex) => [surfaceM, FIRST_LAKE_LABEL + lakeIndex]),
  );
  const labels = layers.elevation.map((elevationM, index) => {
    if (elevationM <= 0) return SEA_LABEL;
    return layers.biome[index] === BIOME.lake ? (lakeLabels.get(elevationM) ?? NO_LABEL) : NO_LABEL;
  });
  return new Uint16Array(labels);
}
