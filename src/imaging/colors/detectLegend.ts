import { convertLabToLch } from 'culori/fn';
import { difference, maxBy, memoize, sum, sumBy } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import type { ColorLegend } from '@model/project';

import { clusterColors, type ColorSamples, sampleColors } from './clusterColors';
import {
  findNearestColorIndex,
  formatColor,
  getColorDistance,
  type LabColor,
  MAX_GREY_CHROMA,
} from './colorSpace';

/** Oklab hues in degrees. */
const WATER_HUES = { min: 185, max: 290 };
const VEGETATION_HUES = { min: 115, max: 185 };
const ROCK_HUES = { min: 0, max: 95 };
/** Oklab chroma from which a colour is vivid. */
const MIN_VIVID_CHROMA = 0.075;
/** Oklab chroma below which a blue beside a vivid sea is shade or haze and not water. */
const MIN_TINT_CHROMA = 0.04;
/** Oklab lightness above which a warm colour is sand or plain and not rock. */
const MAX_ROCK_LIGHTNESS = 0.73;
/** Neighbouring samples nearer than this belong to a gradient, not to a coast. */
const MAX_GRADIENT_DISTANCE = 0.04;
/** Least share of a cluster's gradients that lead into the sea for it to be a depth tint. */
const MIN_SEA_GRADIENT_SHARE = 0.2;
/** An edge is soft when gradients make up more than this share of it. */
const MIN_SOFT_EDGE_SHARE = 0.5;
/** Beside a dull sea, a dull blue is land when no more than this share of their edge is soft. */
const MAX_COAST_SOFT_SHARE = 0.3;
/** How many times more likely than another colour of equal extent blue is to be the sea. */
const BLUE_SEA_ODDS = 12;
/** The sea tends to surround the land, so its share of the border counts more than its area. */
const BORDER_WEIGHT = 2;
/** Greatest share of a mountain or lake colour's outline that may be coast. */
const MAX_INLAND_COAST_SHARE = 0.25;
/** Greatest share of the land that one mountain colour may cover. */
const MAX_MOUNTAIN_LAND_SHARE = 0.25;
/** A cluster with a smaller share of the samples is left out of the legend. */
const MIN_CLUSTER_SHARE = 0.0005;
/** Of a sample's four neighbours, more than this many differ on average for ink and blended edges. */
const MAX_AREA_CONTACT_COUNT = 3;
/** Oklab chroma that such a colour does not reach, whereas a thin band of a tint scale does. */
const MAX_BLEND_CHROMA = 0.13;

interface HueRange {
  min: number;
  max: number;
}

interface Cluster {
  index: number;
  color: LabColor;
  chroma: number;
  hue: number;
  /** Shares of all samples, and of those on the image's border, from 0 to 1. */
  share: number;
  borderShare: number;
  /** Pairs of neighbouring samples shared with each other cluster, and those with a small step. */
  contactCounts: number[];
  gradientCounts: number[];
}

function measureClusters({ width, height, colors }: ColorSamples, centers: LabColor[]): Cluster[] {
  const clusters = centers.map((color, index) => {
    const { c: chroma, h: hue = 0 } = convertLabToLch(color);
    const contactCounts = centers.map(() => 0);
    const gradientCounts = centers.map(() => 0);
    return { index, color, chroma, hue, share: 0, borderShare: 0, contactCounts, gradientCounts };
  });
  const findCluster = memoize((color: LabColor) => clusters[findNearestColorIndex(color, centers)]);
  const sampleClusters = colors.map((color) => findCluster(color));

  function countContact(firstIndex: number, secondIndex: number): void {
    const first = sampleClusters[firstIndex];
    const second = sampleClusters[secondIndex];
    if (first === second) return;
    first.contactCounts[second.index]++;
    second.contactCounts[first.index]++;
    if (getColorDistance(colors[firstIndex], colors[secondIndex]) > MAX_GRADIENT_DISTANCE) return;
    first.gradientCounts[second.index]++;
    second.gradientCounts[first.index]++;
  }

  sampleClusters.forEach((cluster, index) => {
    const x = index % width;
    const y = Math.floor(index / width);
    cluster.share += 1 / colors.length;
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) {
      cluster.borderShare += 1 / (2 * (width + height));
    }
    if (x > 0) countContact(index, index - 1);
    if (y > 0) countContact(index, index - width);
  });
  return clusters;
}

function hasHue({ hue, chroma }: Cluster, hues: HueRange): boolean {
  return chroma > MAX_GREY_CHROMA && hue >= hues.min && hue < hues.max;
}

function hasVividHue(cluster: Cluster, hues: HueRange): boolean {
  return hasHue(cluster, hues) && cluster.chroma >= MIN_VIVID_CHROMA;
}

/** Whether the colour fills areas, unlike those of lettering and antialiased edges. */
function isAreaColor({ share, chroma, contactCounts }: Cluster, sampleCount: number): boolean {
  const isScattered = sum(contactCounts) > share * sampleCount * MAX_AREA_CONTACT_COUNT;
  return share >= MIN_CLUSTER_SHARE && !(isScattered && chroma < MAX_BLEND_CHROMA);
}

function sumCounts(counts: number[], clusters: Cluster[]): number {
  return sumBy(clusters, ({ index }) => counts[index]);
}

/** The part of `counts` that belongs to the given clusters, from 0 to 1. */
function getCountShare(counts: number[], clusters: Cluster[]): number {
  return sumCounts(counts, clusters) / Math.max(1, sum(counts));
}

/** The share of a cluster's edge with the sea that is a gradient, from 0 to 1. */
function getSoftEdgeShare(
  { gradientCounts, contactCounts }: Cluster,
  seaClusters: Cluster[],
): number {
  return (
    sumCounts(gradientCounts, seaClusters) / Math.max(1, sumCounts(contactCounts, seaClusters))
  );
}

function isBlendedWith(cluster: Cluster, seaClusters: Cluster[]): boolean {
  if (getCountShare(cluster.gradientCounts, seaClusters) >= MIN_SEA_GRADIENT_SHARE) return true;
  // Noise can split one colour into two clusters, whose gradients then lead mostly to each other.
  return (
    getSoftEdgeShare(cluster, seaClusters) > MIN_SOFT_EDGE_SHARE &&
    seaClusters.some(({ color }) => getColorDistance(color, cluster.color) <= MAX_GRADIENT_DISTANCE)
  );
}

/** The sea is the dominant colour, blue by preference, with the depth tints that blend into it. */
function findSeaClusters(clusters: Cluster[]): Cluster[] {
  const mainSea = maxBy(
    clusters,
    (cluster) =>
      (cluster.share + BORDER_WEIGHT * cluster.borderShare) *
      (hasHue(cluster, WATER_HUES) ? BLUE_SEA_ODDS : 1),
  );
  if (!mainSea) return [];
  const seaClusters = [mainSea];
  const isBlueSea = hasHue(mainSea, WATER_HUES);

  const isSeaTint = (cluster: Cluster): boolean => {
    if (seaClusters.includes(cluster)) return false;
    const isBlended = isBlendedWith(cluster, seaClusters);
    if (isBlueSea && hasHue(cluster, WATER_HUES)) {
      if (cluster.chroma >= MIN_VIVID_CHROMA) return true;
      if (mainSea.chroma >= MIN_VIVID_CHROMA) return isBlended && cluster.chroma >= MIN_TINT_CHROMA;
      return isBlended && getSoftEdgeShare(cluster, seaClusters) > MAX_COAST_SOFT_SHARE;
    }
    // A physical map on a white or transparent background still has blue lakes.
    if (hasVividHue(cluster, WATER_HUES))
      return isPhysicalMap(clusters) && isInland(cluster, [mainSea]);
    return isBlended && getColorDistance(cluster.color, mainSea.color) <= MAX_GRADIENT_DISTANCE;
  };
  for (let tint = clusters.find(isSeaTint); tint; tint = clusters.find(isSeaTint)) {
    seaClusters.push(tint);
  }
  return seaClusters;
}

function isPhysicalMap(clusters: Cluster[]): boolean {
  return clusters.some((cluster) => hasVividHue(cluster, VEGETATION_HUES));
}

function isInland(cluster: Cluster, seaClusters: Cluster[]): boolean {
  return getCountShare(cluster.contactCounts, seaClusters) <= MAX_INLAND_COAST_SHARE;
}

/** On a map with green lowlands, mountains are the brown, red, grey and white areas inland. */
function findMountainClusters(landClusters: Cluster[], seaClusters: Cluster[]): Cluster[] {
  const landShare = sumBy(landClusters, ({ share }) => share);
  if (!isPhysicalMap(landClusters)) return [];
  return landClusters.filter((cluster) => {
    const isRock = hasHue(cluster, ROCK_HUES) && cluster.color.l <= MAX_ROCK_LIGHTNESS;
    return (
      (isRock || cluster.chroma <= MAX_GREY_CHROMA) &&
      cluster.share <= landShare * MAX_MOUNTAIN_LAND_SHARE &&
      isInland(cluster, seaClusters)
    );
  });
}

/** Clusters the image's colours and guesses the class of each, most frequent first. */
export function detectLegend(image: RgbaImage): ColorLegend {
  const samples = sampleColors(image);
  const clusters = measureClusters(samples, clusterColors(samples))
    .filter((cluster) => isAreaColor(cluster, samples.colors.length))
    .sort((first, second) => second.share - first.share || first.index - second.index);
  const seaClusters = findSeaClusters(clusters);
  const landClusters = difference(clusters, seaClusters);
  const mountainClusters = findMountainClusters(landClusters, seaClusters);
  const formatColors = (members: Cluster[]): string[] =>
    members.map(({ color }) => formatColor(color));
  return {
    sea: formatColors(seaClusters),
    land: formatColors(difference(landClusters, mountainClusters)),
    mountain: formatColors(mountainClusters),
  };
}
