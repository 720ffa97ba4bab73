import { ROCK_NAMES, type RockName } from '@model/terrain';

interface RockProperties {
  /** Relative to limestone. Soft rock has a high value and holds gentle slopes. */
  erodibility: number;
  frameColor: number;
}

const PROPERTIES_BY_NAME: Record<RockName, RockProperties> = {
  oceanicBasalt: { erodibility: 1, frameColor: 0x6f7580 },
  granite: { erodibility: 0.85, frameColor: 0xe58f8f },
  gneiss: { erodibility: 0.85, frameColor: 0xd9a6c0 },
  greenstone: { erodibility: 0.75, frameColor: 0x5f9c6c },
  schist: { erodibility: 0.95, frameColor: 0xa58bc0 },
  andesite: { erodibility: 0.9, frameColor: 0xd9784f },
  floodBasalt: { erodibility: 0.9, frameColor: 0x8d6e6a },
  sandstone: { erodibility: 1.1, frameColor: 0xe3c47f },
  limestone: { erodibility: 1, frameColor: 0xc3d3a0 },
  shale: { erodibility: 1.4, frameColor: 0xa7a78f },
  alluvium: { erodibility: 2, frameColor: 0xf3ebb8 },
  evaporite: { erodibility: 2, frameColor: 0xf2e4e4 },
};

/** Indexed by the values of the `rockType` layer. */
export const ROCK_PROPERTIES = ROCK_NAMES.map((name) => PROPERTIES_BY_NAME[name]);
