import { memoizeByIdentity } from '@model/memoize';
import { BIOME, type Deposit } from '@model/terrain';
import { isSubmerged } from '@model/water';

import { getCellKey } from '../positions';
import { getRiverDischarges } from '../riverSizes';
import type { Geography, Position } from '../types';
import { createLandMetrics } from './fertility';

/** What is most notable about a site. It selects the elements of a settlement's name. */
export type SiteKind =
  'mine' | 'mouth' | 'harbor' | 'lakeside' | 'ford' | 'oasis' | 'hill' | 'forest' | 'plain';

interface WaterAccess {
  isCoastal: boolean;
  isLakeside: boolean;
  /** Of the largest adjoining stream, in cubic metres per second. */
  discharge: number;
}

export interface Site extends Position {
  kind: SiteKind;
  countyId: number;
  fertility: number;
  /** Whether it lies on the sea or a lake. */
  hasShore: boolean;
  hasRiver: boolean;
  /** From 0 for no stream to 1 for a great river. */
  riverSize: number;
  /** Those above the sea within `MINING_REACH_CELLS`. */
  deposits: Deposit[];
}

export type SiteSurveyor = (position: Position) => Site;

/** A city or town works the deposits within this distance. */
const MINING_REACH_CELLS = 18;
const DEPOSIT_BUCKET_CELLS = 2 * MINING_REACH_CELLS;
/** A settlement this near a deposit exists because of it. */
const MINE_SITE_REACH_CELLS = 9;
const HILL_RELIEF_M = 110;
const FOREST_BIOMES: number[] = [
  BIOME.taiga,
  BIOME.temperateForest,
  BIOME.temperateRainforest,
  BIOME.tropicalForest,
];

function getBucketKey(x: number, y: number): number {
  return getCellKey(x / DEPOSIT_BUCKET_CELLS, y / DEPOSIT_BUCKET_CELLS);
}

/** By bucket key, the deposits in reach of it. On Hermes, a kdbush query took half of each survey. */
const indexDeposits = memoizeByIdentity((deposits: Deposit[]): Map<number, Deposit[]> => {
  const buckets = new Map<number, Deposit[]>();
  const reaches = [-MINING_REACH_CELLS, MINING_REACH_CELLS];
  deposits.forEach((deposit) => {
    const keys = reaches.flatMap((x) =>
      reaches.map((y) => getBucketKey(deposit.x + x, deposit.y + y)),
    );
    keys.forEach((key) => buckets.set(key, [...(buckets.get(key) ?? []), deposit]));
  });
  return buckets;
});

export function isInReach(position: Position, deposit: Deposit, reachCells: number): boolean {
  const deltaX = deposit.x - position.x;
  const deltaY = deposit.y - position.y;
  return deltaX * deltaX + deltaY * deltaY <= reachCells * reachCells;
}

export function isAtMine(position: Position, deposit: Deposit): boolean {
  return isInReach(position, deposit, MINE_SITE_REACH_CELLS);
}

function findWater({ grid, seaLevel, terrain }: Geography, cellIndex: number): WaterAccess {
  const { width } = grid;
  const { elevation, biome, flowAccum } = terrain.layers;
  const column = cellIndex % width;
  const firstOffset = column > 0 ? -1 : 0;
  const lastOffset = column < width - 1 ? 1 : 0;
  const lakeBiome = BIOME.lake;
  const water = { isCoastal: false, isLakeside: false, discharge: 0 };
  for (let middle = cellIndex - width; middle <= cellIndex + width; middle += width) {
    for (let cell = middle + firstOffset; cell <= middle + lastOffset; cell++) {
      if (elevation[cell] <= seaLevel) water.isCoastal = true;
      else if (biome[cell] === lakeBiome) water.isLakeside = true;
      else if (flowAccum[cell] > water.discharge) water.discharge = flowAccum[cell];
    }
  }
  return water;
}

/** Makes a function that describes any position inside the grid from the stored layers. */
export function createSiteSurveyor(geography: Geography): SiteSurveyor {
  const { grid, terrain } = geography;
  const { getFertility, getRelief } = createLandMetrics(geography);
  const discharges = getRiverDischarges(grid);
  const depositIndex = indexDeposits(terrain.deposits);

  const classifyLandscape = (cellIndex: number, water: WaterAccess): SiteKind => {
    const hasRiver = water.discharge >= discharges.small;
    if (water.isCoastal) return hasRiver ? 'mouth' : 'harbor';
    if (water.isLakeside) return 'lakeside';
    if (hasRiver) return 'ford';
    const biome = terrain.layers.biome[cellIndex];
    if (biome === BIOME.desert) return 'oasis';
    if (getRelief(cellIndex) >= HILL_RELIEF_M) return 'hill';
    return FOREST_BIOMES.includes(biome) ? 'forest' : 'plain';
  };

  return (position) => {
    const { x, y } = position;
    const cellIndex = Math.floor(y) * grid.width + Math.floor(x);
    const water = findWater(geography, cellIndex);
    const deposits = (depositIndex.get(getBucketKey(x, y)) ?? []).filter(
      (deposit) =>
        isInReach(position, deposit, MINING_REACH_CELLS) &&
        !isSubmerged(geography, deposit.x, deposit.y),
    );
    const isMine = deposits.some((deposit) => isAtMine(position, deposit));
    return {
      x,
      y,
      kind: isMine ? 'mine' : classifyLandscape(cellIndex, water),
      countyId: terrain.layers.countyId[cellIndex],
      fertility: getFertility(cellIndex),
      hasShore: water.isCoastal || water.isLakeside,
      hasRiver: water.discharge >= discharges.small,
      riverSize: Math.sqrt(Math.min(1, water.discharge / discharges.great)),
      deposits,
    };
  };
}
