import { VIEW_SKSL } from './common';

/** Stains, fibres and darkened edges, to multiply over a finished drawing. */
export const PAPER_SHADER = `
${VIEW_SKSL}

// How much of red, green and blue a full stain absorbs.
const float3 STAIN_ABSORPTION = float3(0.13, 0.2, 0.33);
const float STAINS_PER_MAP_HEIGHT = 4.5;
// Edges darken over this share of the map's height.
const float EDGE_SHARE = 0.16;

half4 main(float2 screenPoint) {
  float2 position = getPosition(screenPoint);
  // The grain keeps its size on screen but is anchored to the map, so that it pans with it.
  float2 sheetPoint = position * exp2(floor(log2(scale) + 0.5));
  float stain = readFractalNoise(position * STAINS_PER_MAP_HEIGHT / gridSize.y).x;
  float cloud = readFractalNoise(sheetPoint / 26.0).y;
  float grain = noise.eval(NEXT_OCTAVE * sheetPoint * 0.55).b - 0.5;
  float fibre = noise.eval(sheetPoint * float2(0.13, 0.9)).r - 0.5;

  float2 edgeDistances = min(position, gridSize - position) / (EDGE_SHARE * gridSize.y);
  float2 edges = 1.0 - saturate(edgeDistances);
  float edge = min(dot(edges, edges), 1.0);
  float age = 0.16 + 0.2 * stain + 0.1 * cloud + edge * (0.36 + 0.14 * stain + 0.08 * cloud);
  return half4((1.0 - STAIN_ABSORPTION * max(age, 0.0)) * (0.98 + 0.028 * grain + 0.014 * fibre), 1.0);
}`;
