import { ELEVATION_STEPS_PER_METRE } from '@cartography/terrainTexture';

import { TERRAIN_SKSL } from './common';

/** An overlay, in cell coordinates, of what a change of sea level would drown or expose. */
export const SEA_LEVEL_SHADER = `
${TERRAIN_SKSL}
uniform float seaLevel;
uniform float previewSeaLevel;
uniform float scale;
uniform float4 floodedColor;
uniform float4 exposedColor;
uniform float4 coastColor;

// Half of the packed elevation's resolution: a cell exactly at sea level is sea.
const float HALF_STEP = 0.5 / ${ELEVATION_STEPS_PER_METRE}.0;
const float COAST_HALF_WIDTH = 0.5;
// Edges fade over the reciprocal of this, in screen points.
const float SHARPNESS = 1.6;

half4 main(float2 position) {
  float3 ground = readElevation(position);
  // Signed distances inland of the current and the previewed coast, in screen points.
  float2 inland = (ground.x - HALF_STEP - float2(seaLevel, previewSeaLevel)) * scale / (length(ground.yz) + 0.001);
  float2 isLand = saturate(0.5 + inland * SHARPNESS);
  float4 change = floodedColor * max(isLand.x - isLand.y, 0.0) + exposedColor * max(isLand.y - isLand.x, 0.0);
  float halfWidth = min(COAST_HALF_WIDTH, 0.6 * scale);
  return mix(change, coastColor, saturate((halfWidth - abs(inland.y)) * 2.0 / halfWidth));
}`;
