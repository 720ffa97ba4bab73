import { CLASS_COUNT } from '@cartography/terrainTexture';
import { BIOME } from '@model/terrain';

import { GROUND_SKSL } from './common';

/** The depths at which each of a style's sea colours gives way to the next, in metres. */
export const DEPTH_BAND_LIMITS = [60, 200, 1200, 3000, 5200];

const LIMIT_COUNT = DEPTH_BAND_LIMITS.length;
/** The band that the sea settles into beyond the grid. */
export const OPEN_SEA_BAND_INDEX = LIMIT_COUNT - 1;

/** Depth tints, in bands or continuous, over a shaded floor. */
export const SEA_SHADER = `
${GROUND_SKSL}
uniform float3 depthColors[${LIMIT_COUNT + 1}];
uniform float depthLimits[${LIMIT_COUNT}];
uniform float hasBands;


const float OPEN_SEA_DEPTH = 4100.0;
const float FLOOR_RELIEF = 0.2;
// Beyond the grid, the floor reaches the open sea's depth within this share of the map's height.
const float FADE_SHARE = 0.07;
const float3 SEA_ICE_COLOR = float3(0.92, 0.95, 0.97);

float3 getBandColor(float depth, float metresPerPixel) {
  float3 color = depthColors[0];
  for (int index = 0; index < ${LIMIT_COUNT}; index++) {
    color = mix(color, depthColors[index + 1], saturate(0.5 + (depth - depthLimits[index]) / metresPerPixel));
  }
  return color;
}

// Each colour is pure in the middle of its band.
float3 getBlendedColor(float depth) {
  float3 color = depthColors[0];
  float shallower = 0.0;
  for (int index = 1; index < ${LIMIT_COUNT}; index++) {
    float middle = 0.5 * (depthLimits[index - 1] + depthLimits[index]);
    color = mix(color, depthColors[index], saturate((depth - shallower) / (middle - shallower)));
    shallower = middle;
  }
  return mix(color, depthColors[${LIMIT_COUNT}], saturate((depth - shallower) / (0.6 * shallower)));
}

half4 main(float2 screenPoint) {
  float2 position = getPosition(screenPoint);
  float overshoot = length(position - clamp(position, float2(0.0), gridSize)) / (FADE_SHARE * gridSize.y);
  if (overshoot >= 1.0) return half4(depthColors[${OPEN_SEA_BAND_INDEX}], 1.0);

  float fade = smoothstep(0.0, 1.0, overshoot);
  Ground ground = readGround(position);
  float depth = mix(seaLevel - ground.elevation, OPEN_SEA_DEPTH, fade);
  if (hasBands > 0.0) {
    float fadeSlope = min(overshoot * 100.0, 25.0);
    return half4(getBandColor(depth, 1.3 * (length(ground.slope) + fadeSlope + 0.1) / pixelsPerCell), 1.0);
  }
  float2 slope = mix(ground.slope, readLandform(position).xy, 0.5);
  float light = dot(slope, float2(0.707)) / (length(slope) + 160.0);
  float3 color = getBlendedColor(depth) * (1.0 + FLOOR_RELIEF * light * (1.0 - fade));
  float3x3 biomes = float3x3(
    mod(ground.classes[0], ${CLASS_COUNT}.0), mod(ground.classes[1], ${CLASS_COUNT}.0), mod(ground.classes[2], ${CLASS_COUNT}.0));
  float ice = smoothstep(0.3, 0.7, getCoverage(ground, biomes, ${BIOME.ice}.0));
  return half4(mix(color, SEA_ICE_COLOR, 0.9 * ice * (1.0 - fade)), 1.0);
}`;
