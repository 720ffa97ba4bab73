import { groupBy, maxBy, memoize, sumBy } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

import {
  assignColorBins,
  findNearestColorIndex,
  getBinColor,
  getColorDistance,
  type LabColor,
} from './colorSpace';

const MAX_CLUSTER_COUNT = 18;
const ITERATION_COUNT = 6;
/** Pixels between samples, on both axes. */
const SAMPLE_SPACING = 5;
/** A colour nearer than this to an existing centre does not start a cluster. */
const MIN_CENTER_DISTANCE = 0.025;
/** A sample that differs this much from both of its opposite neighbours lies on a line or letter. */
const MIN_LINE_DISTANCE = 0.04;

/** Colours on a regular grid over the image. Equal colours are the same object. */
export interface ColorSamples extends GridSize {
  colors: LabColor[];
}

interface WeightedColor {
  color: LabColor;
  weight: number;
}

export function sampleColors(image: RgbaImage): ColorSamples {
  const width = Math.ceil(image.width / SAMPLE_SPACING);
  const height = Math.ceil(image.height / SAMPLE_SPACING);
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const row = Math.floor(index / width);
    const offset = (row * image.width + (index % width)) * SAMPLE_SPACING * 4;
    for (let channel = 0; channel < 3; channel++)
      pixels[index * 4 + channel] = image.pixels[offset + channel];
  }
  const getColor = memoize(getBinColor);
  const colors = Array.from(assignColorBins({ width, height, pixels }), (bin) => getColor(bin));
  return { width, height, colors };
}

/** The colours of the filled areas, without those of labels, borders and rivers. */
function countAreaColors({ width, colors }: ColorSamples): WeightedColor[] {
  const counts = new Map<LabColor, number>();
  colors.forEach((color, index) => {
    const isOnLine = [1, width].some((stride) => {
      const before = colors[index - stride] ?? color;
      const after = colors[index + stride] ?? color;
      const contrast = Math.min(getColorDistance(color, before), getColorDistance(color, after));
      return contrast > Math.max(MIN_LINE_DISTANCE, getColorDistance(before, after));
    });
    if (!isOnLine) counts.set(color, (counts.get(color) ?? 0) + 1);
  });
  return Array.from(counts, ([color, weight]) => ({ color, weight }));
}

/** Deterministic k-means++: each centre is the colour that the earlier ones represent worst. */
function chooseCenters(entries: WeightedColor[]): LabColor[] {
  const centers: LabColor[] = [];
  let candidates = entries.map((entry) => ({ ...entry, distance: 1 }));
  while (centers.length < MAX_CLUSTER_COUNT) {
    const next = maxBy(candidates, ({ weight, distance }) => Math.sqrt(weight) * distance ** 2);
    if (!next) break;
    centers.push(next.color);
    for (const candidate of candidates) {
      const distance = getColorDistance(candidate.color, next.color);
      candidate.distance = Math.min(candidate.distance, distance);
    }
    candidates = candidates.filter(({ distance }) => distance >= MIN_CENTER_DISTANCE);
  }
  return centers;
}

function averageColors(entries: WeightedColor[]): LabColor {
  const totalWeight = sumBy(entries, ({ weight }) => weight);
  const averageChannel = (channel: keyof LabColor): number =>
    sumBy(entries, ({ color, weight }) => color[channel] * weight) / totalWeight;
  return { l: averageChannel('l'), a: averageChannel('a'), b: averageChannel('b') };
}

/** The main colours of the image, by k-means in Oklab. */
export function clusterColors(samples: ColorSamples): LabColor[] {
  const entries = countAreaColors(samples);
  let centers = chooseCenters(entries);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const clusters = groupBy(entries, ({ color }) => findNearestColorIndex(color, centers));
    centers = Object.values(clusters).map(averageColors);
  }
  return centers;
}
