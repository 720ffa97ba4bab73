import { minBy, sumBy } from 'es-toolkit';

import type { Random } from '@generation/random';
import { rankByScore } from '@model/ranking';

/** Atlas tints, the palest first. None is blue, which would read as water. */
export const COUNTRY_PALETTE = {
  butter: '#f8ecaa',
  rose: '#f7cdd6',
  lime: '#c8dd92',
  lilac: '#dfd0f5',
  apricot: '#f6c89b',
  mint: '#c9edd4',
  coral: '#e8a294',
  violet: '#b0a6e0',
  ochre: '#e0c070',
  teal: '#88c4b6',
  mauve: '#d3a0c4',
  sage: '#a3bd8f',
};
type ColorName = keyof typeof COUNTRY_PALETTE;

export const COUNTRY_COLORS: readonly string[] = Object.values(COUNTRY_PALETTE);

/**
 * The pairs that protanopia, deuteranopia or tritanopia brings within 8 CIEDE2000 units. They are
 * listed, and checked by a test, because colour conversions differ between engines.
 */
const CONFUSABLE_PAIRS: [ColorName, ColorName][] = [
  ['butter', 'apricot'],
  ['butter', 'lime'],
  ['rose', 'apricot'],
  ['rose', 'mint'],
  ['rose', 'teal'],
  ['apricot', 'lime'],
  ['apricot', 'ochre'],
  ['apricot', 'sage'],
  ['lime', 'ochre'],
  ['coral', 'ochre'],
  ['coral', 'sage'],
  ['teal', 'mauve'],
  ['violet', 'mauve'],
];

/** Every reader can tell these apart, but side by side they make a map look monotonous. */
const SIMILAR_HUES: ColorName[][] = [
  ['butter', 'ochre'],
  ['rose', 'coral', 'mauve'],
  ['apricot', 'coral'],
  ['rose', 'lilac', 'violet', 'mauve'],
  ['lime', 'mint', 'teal', 'sage'],
];

/** Penalties, where each earlier use of a colour anywhere on the map counts 1. */
const SIMILAR_HUE_PENALTY = 0.7;
const CONFUSABLE_PENALTY = 100;
const SAME_COLOR_PENALTY = 10_000;
const MAX_COLORING_ATTEMPTS = 20;

function getClashPenalty(first: ColorName, second: ColorName): number {
  const hasBoth = (group: ColorName[]): boolean => group.includes(first) && group.includes(second);
  if (first === second) return SAME_COLOR_PENALTY;
  if (CONFUSABLE_PAIRS.some(hasBoth)) return CONFUSABLE_PENALTY;
  return SIMILAR_HUES.some(hasBoth) ? SIMILAR_HUE_PENALTY : 0;
}

const COLOR_NAMES = Object.keys(COUNTRY_PALETTE) as ColorName[];
/** By colour, the penalty for each colour beside it. */
const CLASH_PENALTIES = new Map(
  COLOR_NAMES.map((first) => [
    COUNTRY_PALETTE[first],
    new Map(COLOR_NAMES.map((second) => [COUNTRY_PALETTE[second], getClashPenalty(first, second)])),
  ]),
);

function getPenalty(
  color: string,
  neighborColors: readonly string[],
  usedColors: readonly string[],
): number {
  const clashPenalty = sumBy(
    neighborColors,
    (other) => CLASH_PENALTIES.get(color)?.get(other) ?? 0,
  );
  return clashPenalty + usedColors.filter((used) => used === color).length;
}

/** The least used colour that every reader can tell from `neighborColors`; the first among equals. */
export function chooseCountryColor(
  neighborColors: readonly string[],
  usedColors: readonly string[],
  palette = COUNTRY_COLORS,
): string {
  return minBy(palette, (color) => getPenalty(color, neighborColors, usedColors)) ?? palette[0];
}

/**
 * Colours countries one by one, those with many neighbours first, and tries another order if
 * colours clash or repeat. Arrays are by country index; `keptColors` is undefined for a new country.
 */
export function colorCountries(
  neighborIndices: number[][],
  keptColors: (string | undefined)[],
  random: Random,
): string[] {
  const newIndices = keptColors.flatMap((color, index) => (color ? [] : [index]));
  // Shuffled, so that maps differ, with a bias that keeps the pale colours early.
  const palette = rankByScore(
    COUNTRY_COLORS,
    (color) => random.nextFloat() - COUNTRY_COLORS.indexOf(color) / COUNTRY_COLORS.length,
  );
  let best = { colors: [] as string[], penalty: Infinity };
  for (let attempt = 0; attempt < MAX_COLORING_ATTEMPTS && best.penalty > 0; attempt++) {
    const colors = keptColors.map((color) => color ?? '');
    const getPriority = (index: number): number =>
      neighborIndices[index].length * (1 + random.nextFloat());
    const penalty = sumBy(rankByScore(newIndices, getPriority), (index) => {
      const neighborColors = neighborIndices[index].map((neighborIndex) => colors[neighborIndex]);
      const color = chooseCountryColor(neighborColors, colors, palette);
      const colorPenalty = getPenalty(color, neighborColors, colors);
      colors[index] = color;
      return colorPenalty;
    });
    if (penalty < best.penalty) best = { colors, penalty };
  }
  return best.colors;
}
