import { round } from 'es-toolkit';

import { getCellCenter } from '@model/geometry';
import { getNextId } from '@model/ids';
import { BIOME, ROCK_TYPE, type Deposit, type DepositKind } from '@model/terrain';
import { isDryLand } from '@model/water';

import { getCoarseIndex } from '../coarseIndex';
import { getTypicalDischarge } from '../erosion/discharge';
import { followReceivers } from '../erosion/downstream';
import { createRandom } from '../random';
import { TECTONIC_SETTING, type StageContext, type UnnamedTerrain } from '../types';

/** One cell in this many is prospected. */
const CELLS_PER_PROSPECT = 160;
/** One dry prospect in this many becomes a deposit, where the rocks allow. */
const PROSPECTS_PER_DEPOSIT = 24;
const MIN_SPACING_CELLS = 16;
const MIN_RICHNESS = 0.15;
const RICHNESS_DECIMAL_COUNT = 2;
/** A placer lies where the stream from a gold lode has grown to this many cells of basin. */
const PLACER_BASIN_CELL_COUNT = 700;
const PLACER_RICHNESS_SHARE = 0.6;
const MINOR_HOST_PROSPECT_COUNT = 3;

interface Prospect {
  cellIndex: number;
  rock: number;
  setting: number;
}

interface OreRule {
  kind: DepositKind;
  /** Share of all deposits. */
  share: number;
  isHost: (prospect: Prospect) => boolean;
  /** Holds a few deposits on a map that has none of the usual host. */
  minorHostRock: number;
}

const ORE_RULES: OreRule[] = [
  {
    kind: 'gem',
    share: 0.14,
    isHost: ({ rock, setting }) =>
      setting === TECTONIC_SETTING.collisionZone ||
      (setting === TECTONIC_SETTING.craton && rock === ROCK_TYPE.granite),
    minorHostRock: ROCK_TYPE.granite,
  },
  {
    kind: 'silver',
    share: 0.2,
    isHost: ({ rock }) => rock === ROCK_TYPE.andesite,
    minorHostRock: ROCK_TYPE.granite,
  },
  {
    kind: 'gold',
    share: 0.2,
    isHost: ({ rock }) => rock === ROCK_TYPE.schist,
    minorHostRock: ROCK_TYPE.greenstone,
  },
  {
    kind: 'iron',
    share: 0.36,
    isHost: ({ rock, setting }) =>
      rock === ROCK_TYPE.greenstone ||
      (setting === TECTONIC_SETTING.craton && rock === ROCK_TYPE.gneiss),
    minorHostRock: ROCK_TYPE.sandstone,
  },
];

/** Places ore in its host rocks, and placer gold downstream of the lodes. `setting` is coarse. */
export function placeDeposits(
  context: StageContext,
  layers: UnnamedTerrain['layers'],
  setting: Uint8Array,
  receivers: Int32Array,
): Deposit[] {
  const { grid, request, constraints } = context;
  const random = createRandom(request.params.seed, 'deposits');
  const cellCount = grid.width * grid.height;
  const isMinable = (index: number): boolean =>
    isDryLand(layers, 0, index) && layers.biome[index] !== BIOME.ice;
  const prospects = Array.from({ length: cellCount / CELLS_PER_PROSPECT }, () =>
    random.nextIndex(cellCount),
  )
    .filter(isMinable)
    .map((cellIndex) => ({
      cellIndex,
      rock: layers.rockType[cellIndex],
      setting: setting[getCoarseIndex(context, cellIndex)],
    }));

  const deposits = [...(constraints?.deposits ?? [])];
  const tryAddDeposit = (kind: DepositKind, cellIndex: number, richness: number): boolean => {
    const [x, y] = getCellCenter(grid, cellIndex);
    const isCrowded = deposits.some(
      (other) =>
        Math.abs(other.x - x) < MIN_SPACING_CELLS && Math.abs(other.y - y) < MIN_SPACING_CELLS,
    );
    if (isCrowded) return false;
    deposits.push({
      id: getNextId(deposits),
      kind,
      x,
      y,
      richness: round(richness, RICHNESS_DECIMAL_COUNT),
    });
    return true;
  };
  const placerDischarge = getTypicalDischarge(grid, PLACER_BASIN_CELL_COUNT);
  const tryAddPlacer = (lodeIndex: number, lodeRichness: number): void => {
    const cellIndex = followReceivers(receivers, lodeIndex).find(
      (index) => layers.flowAccum[index] >= placerDischarge && isMinable(index),
    );
    if (cellIndex !== undefined)
      tryAddDeposit('gold', cellIndex, lodeRichness * PLACER_RICHNESS_SHARE);
  };

  for (const rule of ORE_RULES) {
    let remainingCount = Math.ceil((rule.share * prospects.length) / PROSPECTS_PER_DEPOSIT);
    for (const { cellIndex } of findHosts(prospects, rule)) {
      const richness = random.nextInRange(MIN_RICHNESS, 1);
      if (remainingCount === 0 || !tryAddDeposit(rule.kind, cellIndex, richness)) continue;
      remainingCount--;
      if (rule.kind === 'gold') tryAddPlacer(cellIndex, richness);
    }
  }
  return deposits;
}

function findHosts(prospects: Prospect[], { isHost, minorHostRock }: OreRule): Prospect[] {
  const hosts = prospects.filter(isHost);
  if (hosts.length > 0) return hosts;
  return prospects.filter(({ rock }) => rock === minorHostRock).slice(0, MINOR_HOST_PROSPECT_COUNT);
}
