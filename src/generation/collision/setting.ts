import { TECTONIC_SETTING } from '../types';
import type { Landforms } from './landforms';

/** A landform marks the crust where its field exceeds this. */
const MIN_LANDFORM_M = 320;
const MIN_OLD_OROGEN_M = 150;
/** Beneath a range of this height the rock has been metamorphosed. */
const MIN_COLLISION_HEIGHT_M = 1300;
/** On older crust than this, the basement lies bare of sediment. */
const MIN_CRATON_AGE = 0.4;

/** The youngest event that marked a cell of continental crust. `crustAge` is a standard score. */
export function classifySetting(
  fields: Landforms['fields'],
  index: number,
  rangeHeightM: number,
  crustAge: number,
): number {
  const volcanicHeightM = fields.arc[index] + fields.volcano[index];
  if (rangeHeightM > MIN_LANDFORM_M) {
    if (volcanicHeightM > fields.foldBelt[index] + fields.massif[index])
      return TECTONIC_SETTING.volcanicArc;
    return rangeHeightM > MIN_COLLISION_HEIGHT_M
      ? TECTONIC_SETTING.collisionZone
      : TECTONIC_SETTING.foldBelt;
  }
  if (fields.rift[index] > MIN_LANDFORM_M) return TECTONIC_SETTING.rift;
  if (fields.plateau[index] > MIN_LANDFORM_M) return TECTONIC_SETTING.plateau;
  if (fields.oldOrogen[index] > MIN_OLD_OROGEN_M) return TECTONIC_SETTING.oldOrogen;
  return crustAge > MIN_CRATON_AGE ? TECTONIC_SETTING.craton : TECTONIC_SETTING.platform;
}
