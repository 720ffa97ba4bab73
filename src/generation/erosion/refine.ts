import { resolveColumn } from '@grid/neighbors';
import { doubleField, scaleGrid } from '@grid/resample';
import { MIN_SEA_LEVEL } from '@model/limits';

import { NOISE_TABLE_LENGTH } from '../noise';
import { NO_RECEIVER } from '../types';
import { MIN_LAND_ELEVATION_M, type Flow, type Level, type LevelFields } from './level';
import { getTypicalDischarge } from './streamPower';

/** Noise as a share of the local slope: it shifts contours sideways and leaves flats smooth. */
const ROUGHNESS = 0.55;
/** A valley keeps its course through a doubling when it drains this many cells. */
const MIN_CHANNEL_CELL_COUNT = 8;

/** Doubles the resolution, adds detail for erosion to work on, and keeps the valleys open. */
export function refineLevel(level: Level, flow: Flow): LevelFields {
  const { grid } = level;
  const fields = {
    grid: scaleGrid(grid, 2),
    elevation: doubleField(grid, level.elevation),
    steepness: doubleField(grid, level.steepness),
    rainfall: doubleField(grid, level.rainfall),
  };
  addRoughness(level, fields.elevation);
  carveChannels(level, flow, fields);
  return fields;
}

function addRoughness({ grid, elevation, noiseTable }: Level, fine: Float32Array): void {
  const { width, height } = grid;
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      if (elevation[index] < 2 * MIN_SEA_LEVEL) continue;
      const slopeX = elevation[index + 1] - elevation[index - 1];
      const slopeY = elevation[index + width] - elevation[index - width];
      const amplitude = (ROUGHNESS / 2) * Math.sqrt(slopeX * slopeX + slopeY * slopeY);
      const top = 4 * row * width + 2 * column;
      const bottom = top + 2 * width;
      fine[top] += amplitude * noiseTable[top % NOISE_TABLE_LENGTH];
      fine[top + 1] += amplitude * noiseTable[(top + 1) % NOISE_TABLE_LENGTH];
      fine[bottom] += amplitude * noiseTable[bottom % NOISE_TABLE_LENGTH];
      fine[bottom + 1] += amplitude * noiseTable[(bottom + 1) % NOISE_TABLE_LENGTH];
    }
  }
}

function carveChannels(
  level: Level,
  { receivers, order, discharge }: Flow,
  fine: LevelFields,
): void {
  const { elevation, noiseTable } = level;
  const { width } = level.grid;
  const minDischarge = getTypicalDischarge(level.grid, MIN_CHANNEL_CELL_COUNT);
  const getX = (index: number): number =>
    2 * (index % width) + 1 + noiseTable[index % NOISE_TABLE_LENGTH];
  const getY = (index: number): number =>
    2 * ((index / width) | 0) + 1 + noiseTable[(index * 3) % NOISE_TABLE_LENGTH];
  for (let position = order.length - 1; position >= 0; position--) {
    const index = order[position];
    const receiver = receivers[index];
    if (discharge[index] < minDischarge || elevation[index] <= 0 || receiver === NO_RECEIVER)
      continue;
    const x = getX(index);
    const y = getY(index);
    const deltaX = getX(receiver) - x;
    const deltaY = getY(receiver) - y;
    if (Math.abs(deltaX) > width) continue;
    const drop = elevation[index] - Math.max(MIN_LAND_ELEVATION_M, elevation[receiver]);
    const stepCount = Math.ceil(Math.max(Math.abs(deltaX), Math.abs(deltaY)));
    for (let step = 0; step < stepCount; step++) {
      const share = step / stepCount;
      const cell =
        ((y + share * deltaY) | 0) * 2 * width + resolveColumn(fine.grid, (x + share * deltaX) | 0);
      const bed = elevation[index] - share * drop;
      if (bed < fine.elevation[cell]) fine.elevation[cell] = bed;
    }
  }
}
