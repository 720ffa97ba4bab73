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

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float stain = readNoise(position * (STAIN_TEXELS_PER_MAP_HEIGHT / gridSize.y) + 57.0).x;
  // The grain keeps its size on screen but is anchored to the map, so that it pans with it.
  float3 grain = readNoise(position * exp2(floor(log2(scale) + 0.5)) * 1.1);
  float2 edges = 1.0 - saturate(min(position, gridSize - position) / (EDGE_SHARE * gridSize.y));
  float edge = min(dot(edges, edges), 1.0);
  float age = 0.17 + 0.36 * edge + stain * (0.42 + 0.2 * edge) + 0.13 * grain.y;
  return half4(min(1.0 - STAIN_ABSORPTION * age + 0.032 * grain.z, 1.0), 1.0);
}`;
