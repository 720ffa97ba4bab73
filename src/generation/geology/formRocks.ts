import { ROCK_TYPE } from '@model/terrain';

import { drawReliefFrame } from '../frames/reliefFrame';
import { createSmoothNoise } from '../noise';
import { createRandom } from '../random';
import { TECTONIC_SETTING, type Geology, type StageContext, type Tectonics } from '../types';
import { ROCK_PROPERTIES } from './rocks';

const FACIES_NOISE = { wavelengthCells: 16, persistence: 0.5 };
/** Facies values, in standard deviations, beyond which a setting has its less common rock. */
const PLUTON_FACIES = 0.8;
const GREENSTONE_FACIES = -0.8;
const MARINE_FACIES = 0.45;
/** Uplift above which erosion has exposed the deeper rock of a belt. */
const YOUNG_CORE_UPLIFT_M = 2350;
const ARC_CORE_UPLIFT_M = 1700;
const OLD_CORE_UPLIFT_M = 380;
const INNER_FOLD_UPLIFT_M = 700;

/** The Geology stage: gives each cell the rock that its tectonic setting forms. */
export function formRocks(
  context: StageContext,
  { setting, uplift, elevation }: Tectonics,
): Geology {
  const { coarseGrid, request } = context;
  const facies = createSmoothNoise(
    coarseGrid,
    createRandom(request.params.seed, 'geology'),
    FACIES_NOISE,
  );
  const rockType = setting.map((cellSetting, index) =>
    chooseRock(cellSetting, uplift[index], facies[index]),
  );
  context.reportProgress(
    1,
    drawReliefFrame(coarseGrid, elevation, (index) => ROCK_PROPERTIES[rockType[index]].frameColor),
  );
  return { rockType };
}

/** `facies` is smooth noise that divides a setting into rock units. */
function chooseRock(setting: number, upliftM: number, facies: number): number {
  switch (setting) {
    case TECTONIC_SETTING.oceanFloor:
      return ROCK_TYPE.oceanicBasalt;
    case TECTONIC_SETTING.craton:
      if (facies < GREENSTONE_FACIES) return ROCK_TYPE.greenstone;
      return facies > PLUTON_FACIES ? ROCK_TYPE.granite : ROCK_TYPE.gneiss;
    case TECTONIC_SETTING.oldOrogen:
      return upliftM > OLD_CORE_UPLIFT_M && facies > 0 ? ROCK_TYPE.granite : ROCK_TYPE.schist;
    case TECTONIC_SETTING.foldBelt:
      return upliftM > INNER_FOLD_UPLIFT_M ? ROCK_TYPE.limestone : ROCK_TYPE.sandstone;
    case TECTONIC_SETTING.collisionZone:
      if (upliftM < YOUNG_CORE_UPLIFT_M) return ROCK_TYPE.schist;
      return facies > PLUTON_FACIES ? ROCK_TYPE.granite : ROCK_TYPE.gneiss;
    case TECTONIC_SETTING.volcanicArc:
      return facies > PLUTON_FACIES && upliftM > ARC_CORE_UPLIFT_M
        ? ROCK_TYPE.granite
        : ROCK_TYPE.andesite;
    case TECTONIC_SETTING.rift:
      return ROCK_TYPE.floodBasalt;
    case TECTONIC_SETTING.plateau:
      return facies > 0 ? ROCK_TYPE.floodBasalt : ROCK_TYPE.sandstone;
    default:
      if (facies > MARINE_FACIES) return ROCK_TYPE.limestone;
      return facies > -MARINE_FACIES ? ROCK_TYPE.shale : ROCK_TYPE.sandstone;
  }
}
