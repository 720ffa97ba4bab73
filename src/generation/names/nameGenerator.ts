import { createRandom, type Random } from '@generation/random';
import { getEntities, NAMED_ENTITY_KINDS, type NamedEntityKind } from '@model/entities';
import { MAX_NAME_LENGTH } from '@model/limits';
import { memoizeByIdentity } from '@model/memoize';
import { getNameKey } from '@model/names';
import type { NameLanguage } from '@model/project';
import type { WorldMap } from '@model/worldMap';

import { CULTURES } from './cultures';
import { ENGLISH } from './english/english';
import { KOREAN } from './korean/korean';
import {
  splitWordList,
  type FeatureTopic,
  type Language,
  type Lexicon,
  type PlaceTopic,
  type WordList,
} from './lexicon';

/** Every name that it returns differs from the earlier ones and from the reserved ones. */
export interface NameGenerator {
  /** The name shares the stem of `namesake`, if that is a name of the same culture. */
  createPlaceName: (cultureId: number, topic: PlaceTopic, namesake?: string) => string;
  createFeatureName: (cultureId: number, topic: FeatureTopic) => string;
  random: Random;
}

const LANGUAGES: Record<NameLanguage, Language> = { en: ENGLISH, ko: KOREAN };

/** As a culture runs out of names, attempts move on to forms that it has more of. */
const FIRST_VILLAGE_PATTERN_ATTEMPT = 3;
const FIRST_QUALIFIED_ATTEMPT = 6;
const FIRST_DOUBLE_ATTEMPT = 10;
/** Units are few, so they can afford many attempts before they take a qualifier. */
const UNIT_ATTEMPT_SHARE = 0.1;
const UNIT_TOPICS: PlaceTopic[] = ['country', 'province', 'commandery'];
/** Other features are named after a land or people, and take the stems of countries. */
const LOCAL_TOPICS: FeatureTopic[] = ['river', 'lake', 'mountains', 'hills'];

/** Makes a function that samples a list without replacement, so entries repeat as late as possible. */
function createListSampler(random: Random): (list: WordList) => string {
  const pools = new Map<WordList, { entries: string[]; remainingCount: number }>();
  return (list) => {
    let pool = pools.get(list);
    if (!pool) pools.set(list, (pool = { entries: splitWordList(list), remainingCount: 0 }));
    const { entries } = pool;
    if (pool.remainingCount === 0) pool.remainingCount = entries.length;
    const index = random.nextIndex(pool.remainingCount--);
    const entry = entries[index];
    entries[index] = entries[pool.remainingCount];
    entries[pool.remainingCount] = entry;
    return entry;
  };
}

export function createNameGenerator(
  nameLanguage: NameLanguage,
  random: Random,
  reservedKeySets: ReadonlySet<string>[],
): NameGenerator {
  const { applyPattern, isAcceptable, features, grandNounTopic } = LANGUAGES[nameLanguage];
  const drawEntry = createListSampler(random);
  const usedKeys = new Set<string>();
  const origins = new Map<string | undefined, { lexicon: Lexicon; stem: string }>();

  const claimName = (name: string, lexicon: Lexicon, stem: string): boolean => {
    const key = getNameKey(name);
    if (usedKeys.has(key) || reservedKeySets.some((keys) => keys.has(key))) return false;
    usedKeys.add(key);
    origins.set(name, { lexicon, stem });
    return name.length <= MAX_NAME_LENGTH && isAcceptable(name);
  };
  const drawStem = (lexicon: Lexicon, isGrand: boolean): string =>
    drawEntry((isGrand && lexicon.countryStems) || lexicon.stems);
  const extendName = (lexicon: Lexicon, name: string, attempt: number): string => {
    if (attempt < FIRST_QUALIFIED_ATTEMPT) return name;
    if (attempt < FIRST_DOUBLE_ATTEMPT) return applyPattern(drawEntry(lexicon.qualifiers), name);
    return `${applyPattern(drawEntry(lexicon.properNoun), drawStem(lexicon, false))} ${name}`;
  };

  const createPlaceName: NameGenerator['createPlaceName'] = (cultureId, topic, namesake) => {
    const lexicon = CULTURES[cultureId % CULTURES.length][nameLanguage];
    const origin = origins.get(namesake);
    const isUnit = UNIT_TOPICS.includes(topic);
    for (let attempt = 0; ; attempt += isUnit ? UNIT_ATTEMPT_SHARE : 1) {
      const stem =
        attempt === 0 && origin?.lexicon === lexicon
          ? origin.stem
          : drawStem(lexicon, topic === 'country');
      const patterns =
        isUnit || attempt < FIRST_VILLAGE_PATTERN_ATTEMPT ? lexicon[topic] : lexicon.village;
      const name = extendName(lexicon, applyPattern(drawEntry(patterns), stem), attempt);
      if (claimName(name, lexicon, stem)) return name;
    }
  };

  const createFeatureName: NameGenerator['createFeatureName'] = (cultureId, topic) => {
    const lexicon = CULTURES[cultureId % CULTURES.length][nameLanguage];
    const isGrand = !LOCAL_TOPICS.includes(topic);
    for (let attempt = 0; ; attempt += UNIT_ATTEMPT_SHARE) {
      const stem = drawStem(lexicon, isGrand);
      const noun = applyPattern(drawEntry(lexicon[isGrand ? grandNounTopic : 'properNoun']), stem);
      const name = applyPattern(drawEntry(features[topic]), extendName(lexicon, noun, attempt));
      if (claimName(name, lexicon, stem)) return name;
    }
  };

  return { createPlaceName, createFeatureName, random };
}

const collectNameKeys = memoizeByIdentity(
  (entities: readonly { name?: string }[]) =>
    new Set(entities.map(({ name }) => getNameKey(name ?? ''))),
);

interface Reservations {
  /** The entities whose names are avoided. By default, all. */
  kinds?: readonly NamedEntityKind[];
  otherNames?: readonly string[];
}

/** A generator that avoids the names on `map`. Regions of one planet get different streams. */
export function createMapNameGenerator(
  map: WorldMap,
  streamName: string,
  { kinds = NAMED_ENTITY_KINDS, otherNames = [] }: Reservations = {},
): NameGenerator {
  const { bounds } = map.grid;
  const location = bounds ? [bounds.lon0, bounds.lat0, bounds.lon1].join() : '';
  const random = createRandom(map.seed, `names for ${streamName} ${location}`);
  const keySets = kinds.map((kind) => collectNameKeys(getEntities(map, kind)));
  return createNameGenerator(map.nameLanguage, random, [
    ...keySets,
    new Set(otherNames.map(getNameKey)),
  ]);
}
