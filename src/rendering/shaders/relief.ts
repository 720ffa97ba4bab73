import { LANDFORM_SKSL, NOISE_SKSL, VIEW_SKSL } from './common';

/** Hillshading, with gullies finer than a cell once a cell is large enough to look soft. */
export const RELIEF_SKSL = `
${VIEW_SKSL}
${NOISE_SKSL}
${LANDFORM_SKSL}
uniform shader slope;
uniform float reliefStrength;

const float TAU = 6.2831853;
const float PLAIN_ROUGHNESS = 0.06;
const float WIDEST_GULLY_CELLS = 2.2;
const int GULLY_OCTAVE_COUNT = 3;
// An octave of gullies fades in between these widths, in screen points.
const float2 GULLY_FADE_WIDTHS = float2(4.4, 7.0);
// The sides of the widest gullies: their share of the ground's tilt, and their tilt on level ground.
const float GULLY_TILT_SHARE = 0.4;
const float MIN_GULLY_TILT = 0.008;
// From one octave of gullies to the next.
const float GULLY_TILT_RATIO = 0.7;
const float GULLY_WIDTH_RATIO = 0.46;
// Noise bends the gullies: its amplitude in gully widths, and its texels per width.
const float GULLY_BEND = 1.3;
const float GULLY_BEND_FREQUENCY = 4.0;
// A gully's floor is rounded by a share of its sides, plus a length in pixels against aliasing.
const float CREASE_ROUNDING_SHARE = 0.1;
const float CREASE_ROUNDING_PIXELS = 2.5;
// Noise hides the cells in a close view: its amplitude in cells, and its texels per cell.
const float ROUGHNESS_SHIFT = 0.9;
const float ROUGHNESS_FREQUENCY = 3.5;
// In a close view a tilt approaches the first value, and reaches half of it at the second.
const float2 CLOSE_TILT_CURVE = float2(0.5, 0.26);
// The landform's share of the tilt from afar and up close, where a negative one sharpens spurs.
const float2 MASS_SHARES = float2(0.5, -0.22);
// Pixels per cell at which the share is halfway between those.
const float MASS_HALFWAY_PIXELS = 5.9;
// A light's response is tilt / (x * |tilt| + y).
const float2 LIGHT_CURVE = float2(0.7, 0.32);
const float STEEP_DARKENING = 0.16;
// Lights in the north-west, the west and the north, as directions in which lit ground rises.
const float3 LIGHTS_X = float3(0.707, 0.98, -0.1);
const float3 LIGHTS_Y = float3(0.707, -0.2, 0.995);
const float3 LIGHT_WEIGHTS = float3(0.5, 0.28, 0.22);

// From -1 to 1 across each of a family of gullies, which bend and fork between lattice points.
float getGullySide(float2 position, float2 across) {
  float2 corner = floor(position);
  float2 share = position - corner;
  float2 blend = smoothstep(0.0, 1.0, share);
  float4 phases = dot(share, across) - float4(0.0, across, across.x + across.y);
  float2 sides = mix(sin(TAU * phases.xy), sin(TAU * phases.zw), blend.y);
  return mix(sides.x, sides.y, blend.x);
}

// Cuts V-shaped gullies down the slope. Each octave runs down the sides of the one before.
float2 addGullies(float2 position, float2 tilt) {
  float depth = GULLY_TILT_SHARE * length(tilt) + MIN_GULLY_TILT;
  float width = WIDEST_GULLY_CELLS;
  for (int octave = 0; octave < GULLY_OCTAVE_COUNT; octave++) {
    float screenWidth = width * scale;
    if (screenWidth <= GULLY_FADE_WIDTHS.x) break;
    float2 lattice = position / width;
    // The vector shrinks on level ground, where the gullies have no direction.
    float2 across = float2(-tilt.y, tilt.x) / (length(tilt) + 0.2 * depth);
    float side = getGullySide(lattice + GULLY_BEND * readNoise(lattice * GULLY_BEND_FREQUENCY).xy, across);
    float crease = side / (abs(side) + CREASE_ROUNDING_SHARE + CREASE_ROUNDING_PIXELS / (width * pixelsPerCell));
    tilt += across * (crease * depth * smoothstep(GULLY_FADE_WIDTHS.x, GULLY_FADE_WIDTHS.y, screenWidth));
    depth *= GULLY_TILT_RATIO;
    width *= GULLY_WIDTH_RATIO;
  }
  return tilt;
}

// From -1 in full shadow, through 0 on level ground, to 1 facing the light.
float getRelief(float2 position) {
  // From 0 at the scale of the largest export to 1 at village zoom.
  float closeness = saturate(log2(scale / 2.0) / 2.0);
  float2 roughness = float2(0.0);
  if (closeness > 0.0) roughness = min(8.0 * closeness, 1.0) * readNoise(position * ROUGHNESS_FREQUENCY).xy;
  float3 texel = slope.eval(position + ROUGHNESS_SHIFT * roughness - 0.5).rgb;
  float2 tilt = decodeTilt(texel.rg);
  // Filtering shortens the tilt across a crest or valley floor. Restoring it keeps them sharp.
  float rounding = 0.01 + texel.b / pixelsPerCell;
  tilt *= (texel.b + rounding) / (length(tilt) + rounding);
  if (closeness > 0.0) {
    // One plain or one shadow can fill a close view, so it evens out their contrast.
    tilt = mix(tilt, tilt * CLOSE_TILT_CURVE.x / (texel.b + CLOSE_TILT_CURVE.y) + PLAIN_ROUGHNESS * roughness, closeness);
    tilt = addGullies(position, tilt);
  }

  // A distant view shows ranges as masses, and a close one their spurs.
  float massShare = mix(MASS_SHARES.x, MASS_SHARES.y, pixelsPerCell / (pixelsPerCell + MASS_HALFWAY_PIXELS));
  tilt = mix(tilt, readLandformTilt(position), massShare);
  float3 lights = tilt.x * LIGHTS_X + tilt.y * LIGHTS_Y;
  // Each light saturates by itself, so the others still model a face that one lights squarely.
  float light = dot(lights / (abs(lights) * LIGHT_CURVE.x + LIGHT_CURVE.y), LIGHT_WEIGHTS);
  return reliefStrength * (light - STEEP_DARKENING * dot(tilt, tilt));
}

half4 applyRelief(float3 color, float3 shadowColor, float3 lightColor, float relief) {
  return half4(mix(color, relief < 0.0 ? shadowColor : lightColor, abs(relief)), 1.0);
}`;

/** One colour, shaded towards a darker and a lighter one. */
export const HILLSHADE_SHADER = `
${RELIEF_SKSL}
uniform float3 levelColor;
uniform float3 shadowColor;

const float3 LIGHT_COLOR = float3(1.0, 0.995, 0.96);
// Makes up for the shadows, which would leave a mountainous nation darker than its colour.
const float AMBIENT_LIGHT = 0.15;

half4 main(float2 screenPoint) {
  float3 color = mix(levelColor, LIGHT_COLOR, AMBIENT_LIGHT);
  return applyRelief(color, shadowColor, LIGHT_COLOR, getRelief(origin + screenPoint / scale));
}`;
