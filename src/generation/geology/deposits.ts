import { getNextId } from '@model/ids';
import { BIOME, ROCK_TYPE, type Deposit, type DepositKind } from '@model/terrain';
import { isDryLand } from '@model/water';

import { getCellCenter, getCoarseIndex } from '../curves';
import { getTypicalDischarge } from '../erosion/discharge';
import { followReceivers } from '../erosion/downstream';
import { createRandom } from '../random';
import { TECTONIC_SETTING, type StageContext, type UnnamedTerrain } from '../types';

type Layers = UnnamedTerrain['layers'];

/** One cell in this many is prospected. */
const CELLS_PER_PROSPECT = 160;
/** One dry prospect in this many becomes a deposit, where the rocks allow. */
const PROSPECTS_PER_DEPOSIT = 24;
const MIN_SPACING_CELLS = 16;
const MIN_RICHNESS = 0.15;
/** A placer lies where the stream from a gold lode has grown to this many cells of basin. */
const PLACER_BASIN_CELL_COUNT = 700;
const PLACER_RICHNESS_SHARE = 0.6;

interface OreRule {
  kind: DepositKind;
  /** Share of all deposits. */
  share: number;
  isHost: (rock: number, setting: number) => boolean;
}

const ORE_RULES: OreRule[] = [
  {
    kind: 'gem',
    share: 0.14,
    isHost: (rock, setting) =>
      setting === TECTONIC_SETTING.collisionZone ||
      (setting === TECTONIC_SETTING.craton && rock === ROCK_TYPE.granite),
  },
  { kind: 'silver', share: 0.22, isHost: (rock) => rock === ROCK_TYPE.andesite },
  { kind: 'gold', share: 0.2, isHost: (rock) => rock === ROCK_TYPE.schist },
  {
    kind: 'iron',
    share: 0.36,
    isHost: (rock, setting) =>
      rock === ROCK_TYPE.greenstone ||
      (setting === TECTONIC_SETTING.craton && rock === ROCK_TYPE.gneiss),
  },
];

/** Places ore in its host rocks, and placer gold downstream of the lodes. `setting` is coarse. */
export function placeDeposits(
  context: StageContext,
  layers: Layers,
  setting: Uint8Array,
  receivers: Int32Array,
): Deposit[] {
  const { grid, coarseGrid, request, constraints } = context;
  const random = createRandom(request.params.seed, 'deposits');
  const cellCount = grid.width * grid.height;
  const isMinable = (index: number): boolean =>
    isDryLand(layers, 0, index) && layers.biome[index] !== BIOME.ice;
  const prospects = Array.from({ length: cellCount / CELLS_PER_PROSPECT }, () =>
    random.nextIndex(cellCount),
  )
    .filter(isMinable)
    .map((index) => ({ index, setting: setting[getCoarseIndex(context, index)] }));

  const deposits = [...(constraints?.deposits ?? [])];
  let nextId = getNextId(deposits);
  const tryAddDeposit = (kind: DepositKind, index: number, richness: number): boolean => {
    const [x, y] = getCellCenter(grid, index);
    const isCrowded = deposits.some(
      (other) =>
        Math.abs(other.x - x) < MIN_SPACING_CELLS && Math.abs(other.y - y) < MIN_SPACING_CELLS,
    );
    if (!isCrowded)
      deposits.push({ id: nextId++, kind, x, y, richness: Math.round(richness * 100) / 100 });
    return !isCrowded;
  };

  const placerDischarge = getTypicalDischarge(grid, PLACER_BASIN_CELL_COUNT);
  for (const { kind, share, isHost } of ORE_RULES) {
    let remainingCount = Math.ceil((share * prospects.length) / PROSPECTS_PER_DEPOSIT);
    for (const prospect of prospects) {
      if (remainingCount === 0) break;
      if (!isHost(layers.rockType[prospect.index], prospect.setting)) continue;
      const richness = random.nextInRange(MIN_RICHNESS, 1);
      if (!tryAddDeposit(kind, prospect.index, richness)) continue;
      remainingCount--;
      if (kind !== 'gold') continue;
      const placerIndex = followReceivers(receivers, prospect.index).find(
        (index) => layers.flowAccum[index] >= placerDischarge,
      );
      if (placerIndex !== undefined && isMinable(placerIndex))
        tryAddDeposit(kind, placerIndex, richness * PLACER_RICHNESS_SHARE);
    }
  }
  return deposits;
}
