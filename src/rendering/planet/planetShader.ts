import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from '@model/portableMath';
import { wrapLongitude } from '@model/regionFrame';

import type { SkiaApi } from '../skiaApi';
import type { PlanetView } from './projection';

/**
 * Space, stars and the planet, as a lit globe with an atmosphere or as a flat map. `overview` shows
 * the whole planet and `detail` a part of it more sharply. Map coordinates run from 0 to 1.
 */
const PLANET_SHADER = `
uniform shader overview;
uniform shader detail;
uniform float2 center;
uniform float radius;
uniform float2 lonLat;
uniform float isFlat;
uniform float2 overviewSize;
uniform float2 detailSize;
uniform float4 detailRect;
uniform float4 nearSpace;
uniform float4 farSpace;

const float PI = 3.14159265;
const float3 SUN = float3(-0.42, 0.46, 0.782);
const float3 SUN_HALFWAY = float3(-0.222, 0.244, 0.944);
const float3 AIR = float3(0.42, 0.68, 1.0);
const float3 DUSK = float3(0.36, 0.42, 0.56);
const float3 DAYLIGHT = float3(1.03, 1.02, 1.0);
// Dusk turns to daylight between these cosines of the sun's zenith angle.
const float2 TWILIGHT_COSINES = float2(-0.35, 0.85);
// The ground counts as water as its blue exceeds its red by these amounts.
const float2 WATER_BLUENESS = float2(0.1, 0.3);
const float GLINT_STRENGTH = 0.13;
const float GLINT_EXPONENT = 36.0;
// Haze at the horizon, at dusk and in daylight. The exponent keeps it near the horizon.
const float2 HAZE_STRENGTHS = float2(0.3, 0.85);
const float HAZE_EXPONENT = 2.6;
// The inner and outer glow of the atmosphere: their strengths, and their heights in planet radii.
const float2 GLOW_STRENGTHS = float2(0.6, 0.32);
const float2 GLOW_HEIGHTS = float2(0.014, 0.085);
// The glow's mean brightness around the planet, and its gain toward the sun.
const float2 GLOW_LIGHT = float2(0.7, 0.48);

// Lengths in screen points.
const float SPACE_FADE_DISTANCE = 520.0;
const float STAR_SPACING = 26.0;
const float MIN_STAR_RADIUS = 0.7;
// The sky repeats after this many stars, once for each turn of the planet.
const float STARS_PER_TURN = 32.0;
// Makes most stars faint.
const float STAR_MAGNITUDE_EXPONENT = 5.0;
const float MAX_STAR_LIGHT = 0.85;

float3 readMap(float2 angles) {
  float2 position = float2(fract(angles.x / (2.0 * PI) + 0.5), 0.5 - angles.y / PI);
  float2 share = float2(fract(position.x - detailRect.x), position.y - detailRect.y) / detailRect.zw;
  bool hasDetail = share.x < 1.0 && share.y > 0.0 && share.y < 1.0;
  return hasDetail ? detail.eval(share * detailSize).rgb : overview.eval(position * overviewSize).rgb;
}

// Three values from 0 to 1. The constants are arbitrary; a sine would differ between GPUs.
float3 hashCell(float2 cell) {
  float3 mixed = fract((cell.xyx + 11.0) * float3(0.1371, 0.1193, 0.0917));
  mixed += dot(mixed, mixed.yxz + 27.19);
  return fract((mixed.xxy + mixed.yzz) * mixed.zyx);
}

// Each square of the sky holds one star. The sky slides as the planet turns, which gives depth.
float3 getSpaceColor(float2 point) {
  float2 skyPosition = (point + float2(-lonLat.x, lonLat.y) * STAR_SPACING * STARS_PER_TURN / (2.0 * PI)) / STAR_SPACING;
  float3 star = hashCell(mod(floor(skyPosition), STARS_PER_TURN));
  // A star stays clear of the edges of its square, which would cut it.
  float distanceToStar = STAR_SPACING * length(fract(skyPosition) - mix(float2(0.1), float2(0.9), star.xy));
  float magnitude = pow(star.z, STAR_MAGNITUDE_EXPONENT);
  float light = magnitude * saturate(MIN_STAR_RADIUS * (1.0 + magnitude) - distanceToStar);
  float remoteness = smoothstep(0.0, SPACE_FADE_DISTANCE, length(point - center));
  return mix(nearSpace.rgb, farSpace.rgb, remoteness) + MAX_STAR_LIGHT * light;
}

float3 getGlobeColor(float3 normal) {
  float forward = normal.z * cos(lonLat.y) - normal.y * sin(lonLat.y);
  float north = normal.z * sin(lonLat.y) + normal.y * cos(lonLat.y);
  float3 ground = readMap(float2(
    lonLat.x + atan(normal.x, forward), atan(north, length(float2(normal.x, forward)))));
  float daylight = smoothstep(TWILIGHT_COSINES.x, TWILIGHT_COSINES.y, dot(normal, SUN));
  float wetness = smoothstep(WATER_BLUENESS.x, WATER_BLUENESS.y, ground.b - ground.r);
  float glint = GLINT_STRENGTH * wetness * pow(saturate(dot(normal, SUN_HALFWAY)), GLINT_EXPONENT);
  float haze = pow(saturate(1.0 - normal.z), HAZE_EXPONENT) * mix(HAZE_STRENGTHS.x, HAZE_STRENGTHS.y, daylight);
  return mix(ground * mix(DUSK, DAYLIGHT, daylight) + glint, AIR, haze);
}

half4 main(float2 point) {
  float2 offset = float2(point.x - center.x, center.y - point.y) / radius;
  if (isFlat > 0.0) {
    float2 angles = lonLat + offset;
    return half4(abs(angles.y) < 0.5 * PI ? readMap(angles) : getSpaceColor(point), 1.0);
  }
  float distanceShare = length(offset);
  float3 color = float3(0.0);
  float coverage = saturate((1.0 - distanceShare) * radius);
  if (coverage > 0.0) {
    color = getGlobeColor(float3(offset, sqrt(1.0 - distanceShare * distanceShare)));
  }
  if (coverage < 1.0) {
    float altitude = max(0.0, distanceShare - 1.0);
    float sunward = GLOW_LIGHT.x + GLOW_LIGHT.y * dot(offset / distanceShare, SUN.xy);
    float glow = dot(GLOW_STRENGTHS, exp(-altitude / GLOW_HEIGHTS));
    color = mix(mix(getSpaceColor(point), AIR, glow * sunward), color, coverage);
  }
  return half4(color, 1.0);
}`;

/** Compiles the shader on first use. It is shared by every planet and never disposed. */
export const getPlanetEffect = once((skia: SkiaApi): SkRuntimeEffect => {
  const effect = skia.RuntimeEffect.Make(PLANET_SHADER);
  if (!effect) throw new Error('PLANET_SHADER does not compile');
  return effect;
});

/** The uniforms of `PLANET_SHADER` that change with the camera. They come first. */
export function getViewUniforms(view: PlanetView): number[] {
  'worklet';
  return [
    view.centerX,
    view.centerY,
    view.radius,
    wrapLongitude(view.lon) * RADIANS_PER_DEGREE,
    view.lat * RADIANS_PER_DEGREE,
    view.projection === 'flat' ? 1 : 0,
  ];
}
