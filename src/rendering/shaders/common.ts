import { COARSE_TEXEL_CELLS } from '@cartography/coarseTextures';
import { ELEVATION_STEPS_PER_METRE, MIN_PACKED_ELEVATION } from '@cartography/terrainTexture';

export const NOISE_TEXTURE_SIDE = 128;

/** What `createShader` gives every ground shader. Positions are in cells. */
export const VIEW_SKSL = `
uniform float2 origin;
uniform float scale;
uniform float pixelsPerCell;
uniform float2 gridSize;
uniform float seaLevel;

const float COARSE_TEXELS_PER_CELL = 1.0 / ${COARSE_TEXEL_CELLS}.0;`;

/** Decodes the terrain texture, which must be sampled with the nearest filter. */
export const TERRAIN_SKSL = `
uniform shader terrain;

// Elevation in metres, then its slope in metres per cell. It is exact at the centre of every cell.
float3 readElevation(float2 position) {
  float2 corner = floor(position - 0.5) + 0.5;
  float2 share = position - corner;
  float4 north = float4(terrain.eval(corner).gr, terrain.eval(corner + float2(1.0, 0.0)).gr);
  float4 south = float4(terrain.eval(corner + float2(0.0, 1.0)).gr, terrain.eval(corner + 1.0).gr);
  // The high bytes are rounded, because a GPU may return them in half precision.
  float4 steps = floor(float4(north.xz, south.xz) * 255.0 + 0.5) * 256.0 + float4(north.yw, south.yw) * 255.0;
  float4 heights = steps / ${ELEVATION_STEPS_PER_METRE}.0 + ${MIN_PACKED_ELEVATION}.0;
  float2 rises = heights.zw - heights.xy;
  float2 sides = heights.xy + rises * share.y;
  return float3(mix(sides.x, sides.y, share.x), sides.y - sides.x, mix(rises.x, rises.y, share.x));
}`;

export const NOISE_SKSL = `
uniform shader noise;

const float NOISE_SIDE = ${NOISE_TEXTURE_SIDE}.0;
// Turns a noise by 37 degrees, so that its texels do not line up with the cells.
const float2x2 NOISE_ROTATION = float2x2(0.8, 0.6, -0.6, 0.8);

// Two fractal noises and a white one, from -0.5 to 0.5. The position is in texels.
float3 readNoise(float2 position) {
  return noise.eval(abs(mod(NOISE_ROTATION * position, 2.0 * NOISE_SIDE) - NOISE_SIDE)).rgb - 0.5;
}`;

export const LANDFORM_SKSL = `
uniform shader landform;

float2 decodeTilt(float2 channels) {
  return channels * (255.0 / 127.0) - 128.0 / 127.0;
}

float2 readLandformTilt(float2 position) {
  return decodeTilt(landform.eval(position * COARSE_TEXELS_PER_CELL - 0.5).rg);
}`;

/** A row of the style's colours. A fractional index blends two neighbours. */
export const PALETTE_SKSL = `
uniform shader palette;

float3 readPalette(float index) {
  return palette.eval(float2(index + 0.5, 0.5)).rgb;
}`;
