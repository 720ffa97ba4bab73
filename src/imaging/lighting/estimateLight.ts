import { range, sumBy } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';

import { BLACK_LEVEL, type Channels, getBrightness } from './brightness';
import { classifySteps } from './classifySteps';
import { integrateSteps, type Step } from './integrateSteps';
import { blurTiles, readTiles, type Tiles } from './tiles';

/** Between tiles whose channels sum to less than this, no light can be measured. */
const MIN_BRIGHTNESS = 180;
/** A coast between two tints of one hue must not pass as a shadow, so the limit is low. */
const MAX_PENUMBRA_SHARPNESS = 0.56;

export interface LightField extends Tiles {
  /** Natural logarithm of the light on each tile, up to a constant. */
  logLight: Float32Array;
  /** The steps between tiles that were taken as light. */
  steps: Step[];
}

function getMedianOfThree(first: number, second: number, third: number): number {
  if (first < second === second < third) return second;
  return second < first === first < third ? first : third;
}

/** Retinex: gradual, neutral steps between tiles are taken as light, and all others as paint. */
export function estimateLight(image: RgbaImage): LightField {
  const tiles = readTiles(image, getMedianOfThree);
  const { gradients, penumbras } = classifySteps(image, tiles, MAX_PENUMBRA_SHARPNESS);
  const isBright = tiles.colors.map((color) => getBrightness(color) >= MIN_BRIGHTNESS);
  const steps = gradients
    .concat(penumbras)
    .filter(({ from, to }) => isBright[from] || isBright[to]);
  return { ...tiles, steps, logLight: integrateSteps(tiles, steps) };
}

/** By channel, the power of the light's change by which it changes: 1 for a neutral shadow. */
export function measureShadowTint(light: LightField): number[] {
  const { colors, steps } = light;
  const broadLight = blurTiles(light, light.logLight);
  const correlateSteps = (getLevel: (color: Channels) => number): number =>
    sumBy(
      steps,
      ({ from, to }) =>
        Math.log(getLevel(colors[to]) / getLevel(colors[from])) *
        (broadLight[to] - broadLight[from]),
    );
  const total = correlateSteps(getBrightness);
  return range(3).map((channel) => correlateSteps((color) => color[channel] + BLACK_LEVEL) / total);
}
