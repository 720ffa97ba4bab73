import { COARSE_TEXEL_CELLS, PACKED_SLOPE_MIDPOINT } from '@cartography/coarseTextures';
import { ELEVATION_STEPS_PER_METRE, MIN_PACKED_ELEVATION } from '@cartography/terrainTexture';

/** Decodes the terrain texture, which must be sampled with the nearest filter. */
export const TERRAIN_TEXTURE_SKSL = `
uniform shader terrain;

// Elevation in metres, and the packed rock and biome.
float2 readCell(float2 position) {
  float3 bytes = floor(float3(terrain.eval(floor(position) + 0.5).rgb) * 255.0 + 0.5);
  float steps = bytes.r * 256.0 + bytes.g;
  return float2(steps / ${ELEVATION_STEPS_PER_METRE}.0 + ${MIN_PACKED_ELEVATION}.0, bytes.b);
}`;

export const VIEW_SKSL = `
uniform shader noise;
uniform float2 origin;
uniform float scale;
uniform float pixelsPerCell;
uniform float2 gridSize;

float2 getPosition(float2 screenPoint) {
  return origin + screenPoint / scale;
}

// Three independent value noises from -0.5 to 0.5, with one feature per unit.
float3 readNoise(float2 position) {
  float2 share = fract(position);
  return noise.eval(floor(position) + 0.5 + share * share * (3.0 - 2.0 * share)).rgb - 0.5;
}

// Each octave is rotated, so that the lattice does not show.
const float2x2 NEXT_OCTAVE = float2x2(1.7, 1.3, -1.3, 1.7);

float3 readFractalNoise(float2 position) {
  float2 finer = NEXT_OCTAVE * position;
  return readNoise(position) + 0.55 * readNoise(finer) + 0.3 * readNoise(NEXT_OCTAVE * finer);
}`;

/** A smooth surface through the cells: a quadratic B-spline over the nearest nine. */
export const GROUND_SKSL = `
${TERRAIN_TEXTURE_SKSL}
${VIEW_SKSL}
uniform shader landform;
uniform float seaLevel;
uniform float2 latitudeRange;

struct Ground {
  float elevation;
  // Metres per cell.
  float2 slope;
  // Metres above the mean of the neighbours: positive on a ridge, negative in a valley.
  float convexity;
  float3x3 classes;
  float3 weightsX;
  float3 weightsY;
};

// Cells of a planet narrow towards the poles, which steepens their east-west slope.
float2 getSlopeFactors(float y) {
  float latitude = mix(latitudeRange.x, latitudeRange.y, y / gridSize.y);
  return float2(1.0 / max(cos(latitude), 0.4), 1.0);
}

Ground readGround(float2 position) {
  // Taps are at least a pixel apart, so that a distant view does not sparkle.
  float stride = max(1.0, floor(1.0 / pixelsPerCell + 0.3));
  float2 center = (floor(position / stride) + 0.5) * stride;
  float2 offset = (position - center) / stride;
  float3x3 heights;
  Ground ground;
  for (int row = 0; row < 3; row++) {
    float2 middle = center + float2(0.0, float(row - 1) * stride);
    float2 west = readCell(middle - float2(stride, 0.0));
    float2 here = readCell(middle);
    float2 east = readCell(middle + float2(stride, 0.0));
    heights[row] = float3(west.x, here.x, east.x);
    ground.classes[row] = float3(west.y, here.y, east.y);
  }
  float2 before = offset - 0.5;
  float2 after = offset + 0.5;
  ground.weightsX = float3(0.5 * before.x * before.x, 0.75 - offset.x * offset.x, 0.5 * after.x * after.x);
  ground.weightsY = float3(0.5 * before.y * before.y, 0.75 - offset.y * offset.y, 0.5 * after.y * after.y);
  float3 columnHeights = heights * ground.weightsY;
  float3 rowHeights = ground.weightsX * heights;
  ground.elevation = dot(columnHeights, ground.weightsX);
  ground.slope = getSlopeFactors(position.y) / stride * float2(
    dot(columnHeights, float3(before.x, -2.0 * offset.x, after.x)),
    dot(rowHeights, float3(before.y, -2.0 * offset.y, after.y)));
  ground.convexity = dot(columnHeights + rowHeights, float3(-0.25, 0.5, -0.25));
  return ground;
}

// The smooth share, from 0 to 1, of the nine cells whose value equals the given one.
float getCoverage(Ground ground, float3x3 values, float value) {
  float3 target = float3(value);
  float3x3 matches = float3x3(
    float3(equal(values[0], target)), float3(equal(values[1], target)), float3(equal(values[2], target)));
  return dot(matches * ground.weightsY, ground.weightsX);
}

// The generalized slope in metres per cell, and ruggedness from 0 to 1.
float3 readLandform(float2 position) {
  float3 texel = landform.eval(position / ${COARSE_TEXEL_CELLS}.0).rgb;
  float2 compressed = clamp(texel.rg * 2.0 - 1.0, -0.98, 0.98);
  float2 slope = ${PACKED_SLOPE_MIDPOINT}.0 * compressed / (1.0 - abs(compressed));
  return float3(slope * getSlopeFactors(position.y), texel.b);
}`;
