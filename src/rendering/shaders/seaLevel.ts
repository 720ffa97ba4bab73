import { TERRAIN_TEXTURE_SKSL } from './common';

/** An overlay, in cell coordinates, of what a change of sea level would drown or expose. */
export const SEA_LEVEL_SHADER = `
${TERRAIN_TEXTURE_SKSL}
uniform float seaLevel;
uniform float previewSeaLevel;
uniform float scale;
uniform float4 floodedColor;
uniform float4 exposedColor;
uniform float4 coastColor;

const float COAST_HALF_WIDTH = 0.5;
// Edges fade over the reciprocal of this, in screen points.
const float SHARPNESS = 1.6;

half4 main(float2 position) {
  // Bilinear, so that the centre of every cell is classified exactly as the model does.
  float2 corner = floor(position - 0.5);
  float2 share = position - 0.5 - corner;
  float2 north = float2(readCell(corner).x, readCell(corner + float2(1.0, 0.0)).x);
  float2 south = float2(readCell(corner + float2(0.0, 1.0)).x, readCell(corner + 1.0).x);
  float2 columns = mix(north, south, share.y);
  float elevation = mix(columns.x, columns.y, share.x);
  float2 slope = float2(columns.y - columns.x, mix(south.x - north.x, south.y - north.y, share.x));

  // Signed distances inland of the current and the previewed coast, in screen points.
  float2 inland = (elevation - 0.125 - float2(seaLevel, previewSeaLevel)) * scale / (length(slope) + 0.001);
  float2 isLand = saturate(0.5 + inland * SHARPNESS);
  float4 change = floodedColor * max(isLand.x - isLand.y, 0.0) + exposedColor * max(isLand.y - isLand.x, 0.0);
  float halfWidth = min(COAST_HALF_WIDTH, 0.6 * scale);
  return mix(change, coastColor, saturate((halfWidth - abs(inland.y)) * 2.0 / halfWidth));
}`;
