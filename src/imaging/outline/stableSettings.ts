import { maxBy, meanBy, range, sumBy, unzip, windowed, without } from 'es-toolkit';

import type { JobContext } from '@model/jobContext';

import { findMaskProblem, measureLandShare } from '../maskGrid';
import { type InkMap, type OutlineSettings, traceLand } from './traceLand';

/** Gap widths to try, in mask cells. */
const GAP_WIDTHS = { narrow: 6, medium: 14, wide: 30 };
/** Two trials with at least this agreement have found the same coast. */
const MIN_AGREEMENT = 0.88;
/** Raising the agreement to this power makes a trial that differs by 8% count as half a vote. */
const AGREEMENT_EXPONENT = 8;
/** A closed coast may appear in few trials only, so its length counts more than its votes. */
const COAST_LENGTH_EXPONENT = 1.5;
/** A wide gap or a low threshold also turns letters and grain into coast, so it counts less. */
const PRIOR_EXPONENT = 0.25;
/** JPEG noise reorders scores within this share of the best, so the votes alone decide among them. */
const MIN_TIE_SHARE = 0.92;
/** A prime, so that the compared cells spread over the columns. */
const SAMPLE_STRIDE = 29;

interface Trial extends OutlineSettings {
  landShare: number;
  coastLength: number;
  /** The classes of every `SAMPLE_STRIDE`th cell. */
  samples: number[];
}

/** In cells, without the edge of the page. */
function measureCoastLength({ width, isMargin }: InkMap, cells: Uint8Array): number {
  const cellCount = cells.length;
  let coastLength = 0;
  for (let index = width; index < cellCount; index++) {
    const isCoast = cells[index] !== cells[index - 1] || cells[index] !== cells[index - width];
    if (!isCoast || index % width === 0) continue;
    if (!isMargin[index] && !isMargin[index - 1] && !isMargin[index - width]) coastLength++;
  }
  return coastLength;
}

function runTrial(inkMap: InkMap, settings: OutlineSettings): Trial {
  const { cells } = traceLand(inkMap, settings);
  return {
    ...settings,
    landShare: measureLandShare(cells),
    coastLength: measureCoastLength(inkMap, cells),
    samples: range(0, cells.length, SAMPLE_STRIDE).map((index) => cells[index]),
  };
}

function isUsable({ landShare, coastLength }: Trial): boolean {
  return coastLength > 0 && !findMaskProblem(landShare);
}

/** From 0 to 1: the lower of the lands' intersection over union and the coast lengths' ratio. */
function measureAgreement(first: Trial, second: Trial): number {
  let intersectionCount = 0;
  let unionCount = 0;
  for (let index = first.samples.length - 1; index >= 0; index--) {
    const landCount = first.samples[index] + second.samples[index];
    if (landCount > 0) unionCount++;
    if (landCount > 1) intersectionCount++;
  }
  const coastRatio = first.coastLength / second.coastLength;
  return Math.min(intersectionCount / Math.max(1, unionCount), coastRatio, 1 / coastRatio);
}

function areSimilar(first: Trial, second: Trial): boolean {
  return measureAgreement(first, second) >= MIN_AGREEMENT;
}

/** One trial for each gap width, narrowest first. */
function runGapTrials(inkMap: InkMap, threshold: number): Trial[] {
  const narrow = runTrial(inkMap, { threshold, gapWidth: GAP_WIDTHS.narrow });
  const wide = runTrial(inkMap, { threshold, gapWidth: GAP_WIDTHS.wide });
  const settings = { threshold, gapWidth: GAP_WIDTHS.medium };
  // Between two trials that agree, a third would find the same land.
  const medium = areSimilar(narrow, wide) ? { ...narrow, ...settings } : runTrial(inkMap, settings);
  return [narrow, medium, wide];
}

/** The trial with the best combination of a long coast and of other trials that resemble it. */
function findConsensus(trials: Trial[]): Trial | undefined {
  const scored = trials.map((trial) => {
    const votes = sumBy(
      without(trials, trial),
      (other) => measureAgreement(trial, other) ** AGREEMENT_EXPONENT,
    );
    const prior = (trial.threshold / trial.gapWidth) ** PRIOR_EXPONENT;
    return { trial, votes, score: votes * trial.coastLength ** COAST_LENGTH_EXPONENT * prior };
  });
  const minScore = Math.max(...scored.map(({ score }) => score)) * MIN_TIE_SHARE;
  return maxBy(
    scored.filter(({ score }) => score >= minScore),
    ({ votes }) => votes,
  )?.trial;
}

/**
 * A closed coast encloses the same land over a range of settings, whereas a leak or the paper's
 * texture changes it abruptly. Returns the narrowest gap that gives the consensus, with the middle
 * of the highest two such `thresholds`, which are in descending order.
 */
export function findStableSettings(
  inkMap: InkMap,
  thresholds: number[],
  context: JobContext,
): OutlineSettings | undefined {
  const trialsByThreshold = thresholds.map((threshold) => {
    context.throwIfCancelled();
    return runGapTrials(inkMap, threshold);
  });
  const trialsByGap = unzip(trialsByThreshold).map((trials) => trials.filter(isUsable));
  const consensus = findConsensus(trialsByGap.flat());
  if (!consensus) return undefined;
  const stableTrials = trialsByGap
    .flatMap((trials) => windowed(trials, 2))
    .find((pair) => pair.every((trial) => areSimilar(trial, consensus))) ?? [consensus];
  return {
    threshold: Math.round(meanBy(stableTrials, ({ threshold }) => threshold)),
    gapWidth: stableTrials[0].gapWidth,
  };
}
