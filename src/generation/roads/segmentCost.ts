import { getCellAspects } from '@generation/settlement/positions';
import { getRiverDischarges } from '@generation/settlement/riverSizes';
import type { Geography } from '@generation/settlement/types';
import { BIOME } from '@model/terrain';

/** The effort of a straight road in cells of level ground; `Infinity` if it touches sea or a lake. */
export type SegmentCost = (fromX: number, fromY: number, toX: number, toY: number) => number;

/** A climb or descent of this many metres per cell doubles the cost. */
const DOUBLING_GRADIENT = 28;
const DOUBLING_ALTITUDE_M = 1800;
/** Of touching a great river. It makes roads share bridges and keep to one bank. */
const BRIDGE_COST = 12;
const BIOME_FACTORS: Record<number, number | undefined> = {
  [BIOME.ice]: 4,
  [BIOME.marsh]: 2.2,
  [BIOME.saltFlat]: 1.5,
  [BIOME.tropicalForest]: 1.25,
  [BIOME.desert]: 1.2,
  [BIOME.temperateRainforest]: 1.15,
};

export function createSegmentCost({ grid, seaLevel, terrain }: Geography): SegmentCost {
  const { width } = grid;
  const { elevation, biome, flowAccum } = terrain.layers;
  const navigableDischarge = getRiverDischarges(grid).navigable;
  const cellAspects = getCellAspects(grid);
  const lakeBiome = BIOME.lake;
  // An object with numeric keys is several times slower to read than an array.
  const biomeFactors: number[] = [];
  for (const value of Object.values(BIOME)) biomeFactors[value] = BIOME_FACTORS[value] ?? 1;

  return (fromX, fromY, toX, toY) => {
    // Positions are not negative, so `| 0` is their floor.
    const spanX = toX > fromX ? toX - fromX : fromX - toX;
    const spanY = toY > fromY ? toY - fromY : fromY - toY;
    const columnStep = toX > fromX ? 1 : -1;
    const rowStep = toY > fromY ? 1 : -1;
    let columnCount = ((toX | 0) - (fromX | 0)) * columnStep;
    let rowCount = ((toY | 0) - (fromY | 0)) * rowStep;
    // Negative while the line reaches the next column before the next row.
    let lead =
      (toX > fromX ? 1 - (fromX % 1) : fromX % 1) * spanY -
      (toY > fromY ? 1 - (fromY % 1) : fromY % 1) * spanX;
    let cell = (fromY | 0) * width + (fromX | 0);
    const endCell = (toY | 0) * width + (toX | 0);
    const rowOffset = rowStep * width;
    const startHeight = elevation[cell];
    let maxDischarge = 0;
    while (cell !== endCell) {
      if (rowCount === 0 || (columnCount > 0 && lead < 0)) {
        cell += columnStep;
        lead += spanY;
        columnCount--;
      } else {
        cell += rowOffset;
        lead -= spanX;
        rowCount--;
      }
      if (elevation[cell] <= seaLevel || biome[cell] === lakeBiome) return Infinity;
      if (flowAccum[cell] > maxDischarge) maxDischarge = flowAccum[cell];
    }
    const height = elevation[cell];
    const middleHeight = elevation[((fromY + toY) >> 1) * width + ((fromX + toX) >> 1)];
    const climb = Math.abs(middleHeight - startHeight) + Math.abs(height - middleHeight);
    const crossingCost = (BRIDGE_COST * maxDischarge) / (maxDischarge + navigableDischarge);
    const eastSpan = spanX * cellAspects[toY | 0];
    const length = Math.sqrt(eastSpan * eastSpan + spanY * spanY);
    const gradient = climb > 0 ? climb / (length * DOUBLING_GRADIENT) : 0;
    const terrainFactor =
      1 + (gradient * (1 + gradient)) / 2 + (height - seaLevel) / DOUBLING_ALTITUDE_M;
    return length * terrainFactor * biomeFactors[biome[cell]] + crossingCost;
  };
}
