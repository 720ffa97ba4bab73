import type { LandmarkKind } from '@model/landmarks';

/**
 * Entries separated by white space. In an entry, `_` stands for a space. In a pattern, `*` stands
 * for the stem or name that the pattern is applied to.
 */
export type WordList = string;

export type PlaceTopic =
  | 'country'
  | 'province'
  | 'commandery'
  | 'city'
  | 'town'
  | 'village'
  | 'mouth'
  | 'harbor'
  | 'ford'
  | 'lakeside'
  | 'oasis'
  | 'mine'
  | 'hill'
  | 'forest'
  /** A proper noun without a meaning of its own, for use in the patterns of a `FeatureTopic`. */
  | 'properNoun';

/** The stems of one naming culture in one language, and its patterns for each topic. */
export interface Lexicon extends Record<PlaceTopic, WordList> {
  stems: WordList;
  /** Replace `stems` in the names of countries, where those are too homely. */
  countryStems?: WordList;
  /** Patterns that set a name apart from an earlier, equal one, as "Upper" does. */
  qualifiers: WordList;
}

export type FeatureTopic =
  | LandmarkKind
  | 'river'
  | 'lake'
  | 'mountains'
  | 'hills'
  | 'gulf'
  | 'sea'
  | 'ocean'
  | 'continent'
  | 'region'
  | 'planet';

/** What all cultures share in one language. */
export interface Language {
  /** Patterns that take a culture's proper noun. One without `*` is a whole name. */
  features: Record<FeatureTopic, WordList>;
  /** The topic whose patterns make the proper noun of a sea, a landmark or the map. */
  grandNounTopic: PlaceTopic;
  applyPattern: (pattern: string, stem: string) => string;
  /** Refuses names that are offensive, famous or hard to say. */
  isAcceptable: (name: string) => boolean;
}

export function splitWordList(list: WordList): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replace(/_/g, ' '));
}
