import { NOISE_SKSL, VIEW_SKSL } from './common';

/** Stains, grain and darkened edges, to multiply over a finished drawing. */
export const PAPER_SHADER = `
${VIEW_SKSL}
${NOISE_SKSL}

// How much of red, green and blue a full stain absorbs.
const float3 STAIN_ABSORPTION = float3(0.13, 0.2, 0.33);
const float STAIN_TEXELS_PER_MAP_HEIGHT = 64.0;
// Edges darken over this share of the map's height.
const float EDGE_SHARE = 0.16;
// Moves the lines along which the noise mirrors off the map's corner, in texels.
const float STAIN_OFFSET = 57.0;
const float GRAIN_TEXELS_PER_POINT = 1.1;
// Shares of a full stain: everywhere; then from the edge, stains, stains on the edge, and fibres.
const float BASE_AGE = 0.17;
const float4 AGE_WEIGHTS = float4(0.36, 0.42, 0.2, 0.13);
const float SPECKLE_STRENGTH = 0.032;

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float stain = readNoise(position * (STAIN_TEXELS_PER_MAP_HEIGHT / gridSize.y) + STAIN_OFFSET).x;
  // The grain keeps its size on screen but is anchored to the map, so that it pans with it.
  float3 grain = readNoise(position * exp2(floor(log2(scale) + 0.5)) * GRAIN_TEXELS_PER_POINT);
  float2 edges = 1.0 - saturate(min(position, gridSize - position) / (EDGE_SHARE * gridSize.y));
  float edge = min(dot(edges, edges), 1.0);
  float age = BASE_AGE + dot(AGE_WEIGHTS, float4(edge, stain, stain * edge, grain.y));
  return half4(min(1.0 - STAIN_ABSORPTION * age + SPECKLE_STRENGTH * grain.z, 1.0), 1.0);
}`;
