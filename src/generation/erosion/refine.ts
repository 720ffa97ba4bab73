import { chunk } from 'es-toolkit';

import { doubleField, scaleGrid } from '@grid/resample';

import { NOISE_TABLE_LENGTH } from '../noise';
import type { Random } from '../random';
import type { StageContext } from '../types';
import { carveChannels, findChannelIndices } from './channels';
import { depositFloodPlains, findReaches } from './floodPlains';
import { createLevel, type Flow, type Level } from './level';

/** Noise as a share of the local slope: it shifts contours sideways and leaves flats smooth. */
const ROUGHNESS = 0.18;
const SHORE_ROUGHNESS = 0.34;
const MIN_ROUGH_ELEVATION_M = -200;
/** Stream cells that are shaped between two polls for cancellation. */
const BATCH_CELL_COUNT = 1000;

/** Doubles the resolution. The last doubling also lays the flood plains of the large rivers. */
export function refineLevel(
  context: StageContext,
  level: Level,
  flow: Flow,
  random: Random,
): { level: Level; alluviumCellIndices: number[] } {
  const [elevation, steepness, rainfall] = [level.elevation, level.steepness, level.rainfall].map(
    (field) => doubleField(level.grid, field, context.throwIfCancelled),
  );
  const fields = { grid: scaleGrid(level.grid, 2), elevation, steepness, rainfall };
  const isLastDoubling = level.cellSize === 2;
  // Noise in single cells of the full grid would only speckle the slopes and the coast.
  if (!isLastDoubling) addRoughness(level, elevation, context.throwIfCancelled);

  const channelIndices = findChannelIndices(level, flow);
  const reaches = isLastDoubling ? findReaches(level, flow, channelIndices, random) : [];
  const alluviumCellIndices = chunk(reaches, BATCH_CELL_COUNT).flatMap((batch) => {
    context.throwIfCancelled();
    return depositFloodPlains(batch, fields);
  });
  const meanderPoints = new Map(reaches.map((reach) => [reach.cellIndex, reach.meanderPoint]));
  for (const batch of chunk(channelIndices, BATCH_CELL_COUNT)) {
    context.throwIfCancelled();
    carveChannels(level, flow.receivers, batch, meanderPoints, fields);
  }
  return { level: createLevel(context, fields, random), alluviumCellIndices };
}

function addRoughness(
  { grid, elevation, noiseTable }: Level,
  fineElevation: Float32Array,
  throwIfCancelled: () => void,
): void {
  const { width, height } = grid;
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      if (elevation[index] <= MIN_ROUGH_ELEVATION_M) continue;
      const slopeX = (elevation[index + 1] - elevation[index - 1]) / 2;
      const slopeY = (elevation[index + width] - elevation[index - width]) / 2;
      const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
      const isShore = elevation[index] < slope;
      const amplitude = (isShore ? SHORE_ROUGHNESS : ROUGHNESS) * slope;
      const top = 4 * row * width + 2 * column;
      const bottom = top + 2 * width;
      fineElevation[top] += amplitude * noiseTable[top % NOISE_TABLE_LENGTH];
      fineElevation[top + 1] += amplitude * noiseTable[(top + 1) % NOISE_TABLE_LENGTH];
      fineElevation[bottom] += amplitude * noiseTable[bottom % NOISE_TABLE_LENGTH];
      fineElevation[bottom + 1] += amplitude * noiseTable[(bottom + 1) % NOISE_TABLE_LENGTH];
    }
    throwIfCancelled();
  }
}
