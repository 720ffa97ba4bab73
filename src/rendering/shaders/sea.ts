import { LANDFORM_SKSL, PALETTE_SKSL, TERRAIN_SKSL, VIEW_SKSL } from './common';

const SEA_SKSL = `
${VIEW_SKSL}
${TERRAIN_SKSL}
${PALETTE_SKSL}

const float OPEN_SEA_DEPTH = 3300.0;
// Beyond the grid, the floor reaches the open sea's depth within this share of the map's height.
const float FADE_SHARE = 0.07;
// About how fast the fade deepens the floor, in metres per cell.
const float FADE_SLOPE = 40.0;

// 0 on the grid, rising to 1 where only open sea remains.
float getFade(float2 position) {
  float overshoot = length(position - clamp(position, float2(0.0), gridSize));
  return smoothstep(0.0, FADE_SHARE * gridSize.y, overshoot);
}

float getMetresPerPixel(float3 seaFloor, float fade) {
  return (mix(length(seaFloor.yz), FADE_SLOPE, fade) + 0.1) / pixelsPerCell;
}

float2 mirrorIntoGrid(float2 position) {
  return gridSize - abs(gridSize - abs(position));
}`;

/** Five flat depth bands, of which the last is the open sea. */
export const DEPTH_BANDS_SHADER = `
${SEA_SKSL}

// The depths at which each colour gives way to the next, in metres.
const float4 BAND_LIMITS = float4(50.0, 170.0, 800.0, 2200.0);

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float fade = getFade(position);
  float3 seaFloor = readElevation(mirrorIntoGrid(position));
  float depth = mix(seaLevel - seaFloor.x, OPEN_SEA_DEPTH, fade);
  float metresPerPixel = getMetresPerPixel(seaFloor, fade);
  return half4(readPalette(dot(saturate(0.5 + (depth - BAND_LIMITS) / metresPerPixel), float4(1.0))), 1.0);
}`;

/** A blend of five tints, for shoals, shelf, slope, open sea and trenches, over a shaded floor. */
export const SEA_FLOOR_SHADER = `
${SEA_SKSL}
${LANDFORM_SKSL}
uniform shader coverShare;

// The depths over which each colour blends into the next, in metres.
const float4 BLEND_STARTS = float4(0.0, 130.0, 1200.0, 4600.0);
const float4 BLEND_ENDS = float4(130.0, 1200.0, 3000.0, 7000.0);
const float FLOOR_RELIEF = 0.24;
// Faint steps in the tint trace the floor's contours, which a smooth blend would only blur.
const float STEPS_PER_COLOR = 3.0;
const float STEP_STRENGTH = 0.6;
const float3 SEA_ICE_COLOR = float3(0.95, 0.97, 0.99);
// Drift ice and pack ice: the shares of frozen sea over which each appears, and the opacity it adds.
const float2 ICE_STARTS = float2(0.0, 0.5);
const float2 ICE_ENDS = float2(0.25, 0.7);
const float2 ICE_OPACITIES = float2(0.35, 0.55);

float getColorIndex(float depth) {
  return dot(saturate((depth - BLEND_STARTS) / (BLEND_ENDS - BLEND_STARTS)), float4(1.0));
}

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float fade = getFade(position);
  position = mirrorIntoGrid(position);
  float3 seaFloor = readElevation(position);
  float depth = mix(seaLevel - seaFloor.x, OPEN_SEA_DEPTH, fade);
  float index = getColorIndex(depth);
  float indexPerPixel = getColorIndex(depth + getMetresPerPixel(seaFloor, fade)) - index + 0.0001;
  float steps = index * STEPS_PER_COLOR;
  float stepped = floor(steps) + saturate(0.5 + (fract(steps) - 0.5) / (indexPerPixel * STEPS_PER_COLOR));
  float3 color = readPalette(mix(index, stepped / STEPS_PER_COLOR, STEP_STRENGTH));
  color *= 1.0 + dot(readLandformTilt(position), float2(FLOOR_RELIEF)) * (1.0 - fade);
  float ice = coverShare.eval(position * COARSE_TEXELS_PER_CELL).r - fade;
  return half4(mix(color, SEA_ICE_COLOR, dot(ICE_OPACITIES, smoothstep(ICE_STARTS, ICE_ENDS, float2(ice)))), 1.0);
}`;
