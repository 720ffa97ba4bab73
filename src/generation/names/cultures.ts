import type { NameLanguage } from '@model/project';
import { BIOME } from '@model/terrain';

import { ANGLIC, FINNIC, GERMANIC, NORDIC, SLAVIC } from './english/northernLexicons';
import { DESERT, ISLANDER, MONSOON, STEPPE } from './english/southernLexicons';
import { CELTIC, FRANKISH, HELLENIC, LATIN, SYLVAN } from './english/westernLexicons';
import { FARMLAND, ISLAND, OLD_NORTH, OLD_SOUTH, RIDER, SKYLAND } from './korean/nativeLexicons';
import {
  CARAVAN,
  CELESTIAL,
  COURT,
  FRONTIER,
  GARDEN,
  HIGHLAND,
  RAINLAND,
  WATERSIDE,
} from './korean/sinoKoreanLexicons';
import type { Lexicon } from './lexicon';

interface Culture extends Record<NameLanguage, Lexicon> {
  /** The culture is more likely in a country that has these biomes. */
  homeBiomes: readonly number[];
}

const COLD = [BIOME.taiga, BIOME.tundra, BIOME.ice, BIOME.alpine];
const WOODED = [BIOME.temperateForest, BIOME.temperateRainforest];
const TEMPERATE = [...WOODED, BIOME.grassland];
const OPEN = [BIOME.grassland, BIOME.steppe, BIOME.savanna];
const DRY = [BIOME.desert, BIOME.saltFlat, BIOME.steppe];
const TROPICAL = [BIOME.tropicalForest, BIOME.savanna];

/** By `Country.cultureId`. Stored maps hold these indices: add new cultures at the end. */
export const CULTURES: readonly Culture[] = [
  { en: ANGLIC, ko: FARMLAND, homeBiomes: TEMPERATE },
  { en: NORDIC, ko: FRONTIER, homeBiomes: COLD },
  { en: FINNIC, ko: OLD_NORTH, homeBiomes: COLD },
  { en: GERMANIC, ko: HIGHLAND, homeBiomes: [...WOODED, BIOME.taiga, BIOME.alpine] },
  { en: SLAVIC, ko: OLD_SOUTH, homeBiomes: [BIOME.grassland, BIOME.taiga] },
  { en: CELTIC, ko: SKYLAND, homeBiomes: WOODED },
  { en: FRANKISH, ko: GARDEN, homeBiomes: TEMPERATE },
  { en: LATIN, ko: COURT, homeBiomes: OPEN },
  { en: HELLENIC, ko: WATERSIDE, homeBiomes: OPEN },
  { en: SYLVAN, ko: CELESTIAL, homeBiomes: WOODED },
  { en: DESERT, ko: CARAVAN, homeBiomes: DRY },
  { en: STEPPE, ko: RIDER, homeBiomes: DRY },
  { en: MONSOON, ko: RAINLAND, homeBiomes: TROPICAL },
  { en: ISLANDER, ko: ISLAND, homeBiomes: TROPICAL },
];
