import type { RgbaImage } from '@model/generationRequest';
import { getCellIndex, type Rect } from '@model/geometry';

import { BLACK_LEVEL, getBrightness, readBrightness } from './brightness';
import { estimateLight, type LightField, measureShadowTint } from './estimateLight';
import { fillHoles } from './fillHoles';
import { getQuantile } from './quantile';
import { getTileRect, TILE_SIZE } from './tiles';

/** The quantiles of the tiles' light that count as full light and as shade. */
const LIT_QUANTILE = 0.8;
const SHADE_QUANTILE = 0.03;
/** Light is even when those two differ by less than this, as a natural logarithm. */
const MIN_SHADE_DEPTH = 0.18;
/** An image with fewer tiles on a side shows too little to judge its light. */
const MIN_TILE_COUNT = 4;
/** Of the two that a tile has. With fewer, as in dense relief, the estimate is mostly noise. */
const MIN_STEPS_PER_TILE = 0.7;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Light and shade come from outside the picture, unlike shallows around an island or a dark range. */
function isUneven({ width, height, logLight }: LightField): boolean {
  if (Math.max(...logLight) - Math.min(...logLight) < MIN_SHADE_DEPTH) return false;
  const borderLight = logLight.filter(
    (_, tile) => tile < width || tile >= width * (height - 1) || (tile + 1) % width <= 1,
  );
  const lit = Math.min(getQuantile(borderLight, LIT_QUANTILE), getQuantile(logLight, LIT_QUANTILE));
  const shade = getQuantile(fillHoles({ width, height }, logLight), SHADE_QUANTILE);
  return lit - shade >= MIN_SHADE_DEPTH;
}

interface TileCorrection {
  rect: Rect;
  /** The brightness of the tile's colour in full light. */
  litBrightness: number;
  /** The range of the gains of the tile and its neighbours. */
  minGain: number;
  maxGain: number;
}

/**
 * A shadow's edge may cross the tile anywhere, so each pixel takes the gain within the range that
 * brings it nearest to the tile's brightness.
 */
function brightenTile(
  image: RgbaImage,
  target: Uint8ClampedArray,
  { rect, litBrightness, minGain, maxGain }: TileCorrection,
  tint: number[],
): void {
  const { width, pixels } = image;
  // A channel's gain is linear in the pixel's, and exact at both 1 and `maxGain`.
  const slopes = tint.map((power) => (maxGain ** power - 1) / (maxGain - 1));
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    const endIndex = y * width + rect.x + rect.width;
    for (let index = y * width + rect.x; index < endIndex; index++) {
      let gain = litBrightness / readBrightness(image, index);
      if (gain < minGain) gain = minGain;
      else if (gain > maxGain) gain = maxGain;
      for (let channel = 0; channel < 3; channel++) {
        const level = pixels[index * 4 + channel];
        target[index * 4 + channel] = level + (level + BLACK_LEVEL) * (gain - 1) * slopes[channel];
      }
    }
  }
}

/** Brightens the shadows on a photographed map. Returns `image` itself when its light is even. */
export function correctLighting(image: RgbaImage): RgbaImage {
  if (Math.min(image.width, image.height) < MIN_TILE_COUNT * TILE_SIZE) return image;
  const light = estimateLight(image);
  const isReliable = light.steps.length >= light.colors.length * MIN_STEPS_PER_TILE;
  if (!isReliable || !isUneven(light)) return image;

  const lit = getQuantile(light.logLight, LIT_QUANTILE);
  const gains = light.logLight.map((logLight) => Math.exp(Math.max(0, lit - logLight)));
  const tint = measureShadowTint(light);
  const target = new Uint8ClampedArray(image.pixels.slice().buffer);
  gains.forEach((gain, tile) => {
    const [column, row] = [tile % light.width, Math.floor(tile / light.width)];
    const nearbyGains = NEIGHBOR_OFFSETS.flatMap((offsetY) =>
      NEIGHBOR_OFFSETS.map(
        (offsetX) => gains[getCellIndex(light, column + offsetX, row + offsetY)],
      ),
    );
    const correction = {
      rect: getTileRect(image, light, tile),
      litBrightness: getBrightness(light.colors[tile]) * gain,
      minGain: Math.min(...nearbyGains),
      maxGain: Math.max(...nearbyGains),
    };
    if (correction.maxGain > 1) brightenTile(image, target, correction, tint);
  });
  return { ...image, pixels: new Uint8Array(target.buffer) };
}
