import { serializeHex } from 'culori/fn';
import { median, without } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';
import { getCellIndex, type Point } from '@model/geometry';
import type { ColorLegend } from '@model/project';

import { getColorDistance, parseColor } from './colorSpace';

export const LEGEND_CLASSES = ['sea', 'land', 'mountain'] as const;
export type LegendClass = (typeof LEGEND_CLASSES)[number];

/** Oklab distance below which two colours look the same. */
const SAME_COLOR_DISTANCE = 0.02;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** The median colour of the 3×3 pixels at the position, which ignores JPEG noise. */
export function readColorAt(image: RgbaImage, [x, y]: Point): string {
  const pixelIndices = NEIGHBOR_OFFSETS.flatMap((offsetY) =>
    NEIGHBOR_OFFSETS.map((offsetX) => getCellIndex(image, x + offsetX, y + offsetY)),
  );
  const readChannel = (channel: number): number =>
    median(pixelIndices.map((index) => image.pixels[index * 4 + channel])) / 255;
  return serializeHex({ mode: 'rgb', r: readChannel(0), g: readChannel(1), b: readChannel(2) });
}

export function removeSample(legend: ColorLegend, color: string): ColorLegend {
  return {
    sea: without(legend.sea, color),
    land: without(legend.land, color),
    mountain: without(legend.mountain, color),
  };
}

/** Puts the colour first in the class, and takes it out of any other. */
export function addSample(legend: ColorLegend, name: LegendClass, color: string): ColorLegend {
  const labColor = parseColor(color);
  // A sample that looks the same would keep claiming half of the pixels that the user means.
  const remaining = LEGEND_CLASSES.flatMap((otherName) => legend[otherName])
    .filter((sample) => getColorDistance(parseColor(sample), labColor) < SAME_COLOR_DISTANCE)
    .reduce(removeSample, legend);
  return { ...remaining, [name]: [color, ...remaining[name]] };
}

/** The first required class that has no sample. Mountains are optional. */
export function findMissingClass(legend: ColorLegend): 'sea' | 'land' | undefined {
  return (['sea', 'land'] as const).find((name) => legend[name].length === 0);
}
