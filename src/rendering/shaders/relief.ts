import { GROUND_SKSL } from './common';

/** Hillshading, with gullies finer than a cell once a cell is large enough to look soft. */
export const RELIEF_SKSL = `
${GROUND_SKSL}
uniform float reliefStrength;

const float TAU = 6.2831853;
// The slope that is lit as if it stood at 45 degrees, in metres per cell.
const float REFERENCE_SLOPE = 330.0;
// Below 1, so that plains show their relief and mountains do not turn black.
const float SLOPE_EXPONENT = 0.7;
const float WIDEST_GULLY_CELLS = 1.9;
const int GULLY_OCTAVE_COUNT = 3;
// An octave of gullies fades in between these widths, in pixels.
const float2 GULLY_FADE_PIXELS = float2(6.0, 13.0);

// The phase of parallel waves, blended between four lattice points so that they bend and fork.
float2 getWavePhase(float2 position, float2 direction) {
  float2 corner = floor(position);
  float2 share = position - corner;
  float2 blend = share * share * (3.0 - 2.0 * share);
  float4 cornersX = corner.x + float4(0.0, 1.0, 0.0, 1.0);
  float4 cornersY = corner.y + float4(0.0, 0.0, 1.0, 1.0);
  float4 shifts = fract(fract(cornersX * 0.3183 + cornersY * 0.113) * fract(cornersY * 0.3679 + cornersX * 0.071) * 61.0);
  float4 phases = TAU * (0.6 * shifts + (position.x - cornersX) * direction.x + (position.y - cornersY) * direction.y);
  float4 weights = float4(1.0 - blend.x, blend.x, 1.0 - blend.x, blend.x) * float4(1.0 - blend.y, 1.0 - blend.y, blend.y, blend.y);
  return float2(dot(cos(phases), weights), dot(sin(phases), weights));
}

// Cuts V-shaped gullies down the slope. Each octave runs down the sides of the one before.
float2 addGullies(float2 position, float2 slope) {
  float depth = 0.5 * length(slope) + 1.5;
  float width = WIDEST_GULLY_CELLS;
  for (int octave = 0; octave < GULLY_OCTAVE_COUNT; octave++) {
    float widthPixels = width * pixelsPerCell;
    if (widthPixels <= GULLY_FADE_PIXELS.x) break;
    float2 across = float2(-slope.y, slope.x) / (length(slope) + 0.3 * depth);
    float side = getWavePhase(position / width, across).y;
    float crease = side / (abs(side) + 0.12 + 3.0 / widthPixels);
    slope += across * crease * depth * smoothstep(GULLY_FADE_PIXELS.x, GULLY_FADE_PIXELS.y, widthPixels);
    depth *= 0.72;
    width *= 0.47;
  }
  return slope;
}

// From -1 in full shadow, through 0 on level ground, to about 0.6 facing the light.
float getLight(float2 slope) {
  float2 tilt = slope / REFERENCE_SLOPE;
  tilt *= pow(length(tilt) + 0.004, SLOPE_EXPONENT - 1.0);
  float3 normal = normalize(float3(-tilt, 1.0));
  // Lights in the north-west, the west and the north-north-east, all 37 degrees high.
  float3 lights = max(normal * float3x3(-0.566, -0.566, 0.6, -0.79, 0.12, 0.6, 0.12, -0.79, 0.6), 0.0);
  return dot(lights, float3(0.6, 0.22, 0.18)) / 0.6 - 1.0;
}

float getRelief(float2 position, Ground ground) {
  float localLight = getLight(addGullies(position, ground.slope));
  float massLight = getLight(readLandform(position).xy * 1.6);
  return reliefStrength * (0.8 * localLight + 0.36 * massLight);
}

// Warm light and cool shadow, as a premultiplied colour to lay over the ground.
float4 getShading(float relief) {
  float light = min(max(relief, 0.0) * 0.85, 0.8);
  float shadow = min(max(-relief, 0.0) * 0.72, 0.85);
  return light * float4(1.0, 0.98, 0.89, 1.0) + shadow * float4(0.13, 0.16, 0.29, 1.0);
}

half4 applyRelief(float3 color, float relief) {
  float4 shading = getShading(relief);
  return half4(color * (1.0 - shading.a) + shading.rgb, 1.0);
}`;

/** Translucent shading for land that has already been filled. */
export const HILLSHADE_SHADER = `
${RELIEF_SKSL}

half4 main(float2 screenPoint) {
  float2 position = getPosition(screenPoint);
  return getShading(getRelief(position, readGround(position)));
}`;
