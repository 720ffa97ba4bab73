import { visitDisc } from '@grid/disc';
import { sampleField, scaleGrid } from '@grid/resample';
import { getCellIndex, type GridSize, type Point } from '@model/geometry';
import { MASK_CLASS } from '@model/project';
import { BIOME, type Lake } from '@model/terrain';

import { getDetailScale, NO_LABEL, refineKeyedField, spreadLabels } from './keyedDetail';
import { getSamplePositions, scaleRect, type PlanetWindow } from './planetWindow';

export interface InheritedLake {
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

export function refineShores(window: PlanetWindow, throwIfCancelled: () => void): Shores {
  const { width, height } = window.regionGrid;
  const lakes = listPlanetLakes(window);
  const waterLabels = labelWater(window, lakes);
  const nearestWaterLabels = spreadLabels(window, waterLabels, 1);
  const scale = getDetailScale(window, window.regionGrid);
  const detailGrid = scaleGrid(window.grid, scale);
  const planetDryness = new Float32Array(waterLabels).map((label) => (label === NO_LABEL ? 1 : -1));
  const dryness = refineKeyedField(window, planetDryness, scale, SHORE_NOISE, throwIfCancelled);
  const { xs, ys } = getSamplePositions(scaleRect(window.regionRect, scale), window.regionGrid);
  const columns = new Int32Array(xs);
  const mask = new Uint8Array(width * height).fill(MASK_CLASS.land);
  for (let row = 0; row < height; row++) {
    const detailStart = Math.floor(ys[row]) * detailGrid.width;
    const windowStart = Math.floor(ys[row] / scale) * window.grid.width;
    for (let column = 0; column < width; column++) {
      const nearest = dryness[detailStart + columns[column]];
      if (nearest > CERTAIN_DRYNESS) continue;
      if (nearest > -CERTAIN_DRYNESS && sampleField(detailGrid, dryness, xs[column], ys[row]) > 0)
        continue;
      const label = nearestWaterLabels[windowStart + ((columns[column] / scale) | 0)];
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

/** The cell nearest to `point`, within `radiusCells`, that `isAccepted`. */
export function findNearestCell(
  grid: GridSize,
  point: Point,
  radiusCells: number,
  isAccepted: (cellIndex: number) => boolean,
): number | undefined {
  if (isAccepted(getCellIndex(grid, ...point))) return getCellIndex(grid, ...point);
  let nearestIndex: number | undefined;
  let highestFalloff = 0;
  visitDisc(grid, point, radiusCells, (cellIndex, falloff) => {
    if (falloff <= highestFalloff || !isAccepted(cellIndex)) return;
    nearestIndex = cellIndex;
    highestFalloff = falloff;
  });
  return nearestIndex;
}

/** A smoothed shore lies within this many cells of its lake. */
const SHORE_SEARCH_CELLS = 3;

function listPlanetLakes({ planet }: PlanetWindow): InheritedLake[] {
  const { biome, elevation } = planet.terrain.layers;
  return planet.terrain.lakes.flatMap((lake) => {
    const isLake = (index: number): boolean => biome[index] === BIOME.lake;
    const index = findNearestCell(planet.grid, lake.rings[0][0], SHORE_SEARCH_CELLS, isLake);
    return index === undefined ? [] : [{ lake, surfaceM: elevation[index], cellIndices: [] }];
  });
}

/** A lake's surface is level, so a cell's elevation tells which lake it belongs to. */
function labelWater({ planet, planetIndices }: PlanetWindow, lakes: InheritedLake[]): Uint16Array {
  const { biome, elevation } = planet.terrain.layers;
  const lakeLabels = new Map(
    lakes.map(({ surfaceM }, position) => [surfaceM, FIRST_LAKE_LABEL + position]),
  );
  return new Uint16Array(
    planetIndices.map((index) => {
      if (elevation[index] <= 0) return SEA_LABEL;
      return biome[index] === BIOME.lake
        ? (lakeLabels.get(elevation[index]) ?? NO_LABEL)
        : NO_LABEL;
    }),
  );
}
