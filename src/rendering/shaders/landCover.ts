import { TERRAIN_SKSL } from './common';
import { RELIEF_SKSL } from './relief';

/** The land of the Terrain style: biome colour, elevation tint, woods, snow and hillshade. */
export const LAND_COVER_SHADER = `
${RELIEF_SKSL}
${TERRAIN_SKSL}
uniform shader biomeColor;
uniform shader coverShare;
uniform float3 tintStrengths;
uniform float sunlightStrength;

// Upland, highland and summit tints: the heights in metres over which each appears.
const float3 TINT_STARTS = float3(100.0, 1200.0, 2800.0);
const float3 TINT_ENDS = float3(1400.0, 3000.0, 4600.0);
const float3 UPLAND_COLOR = float3(0.89, 0.81, 0.6);
const float3 HIGHLAND_COLOR = float3(0.78, 0.65, 0.51);
const float3 SUMMIT_COLOR = float3(0.8, 0.77, 0.75);

// Short of white, which leaves room to model the sunlit side.
const float3 SNOW_COLOR = float3(0.92, 0.94, 0.97);
const float3 SALT_COLOR = float3(0.97, 0.95, 0.9);
const float3 CANOPY_ABSORPTION = float3(0.2, 0.1, 0.17);
const float3 SHADOW_TINT = float3(0.3, 0.36, 0.47);
const float3 SKY_LIGHT = float3(0.04, 0.06, 0.1);
// Brighter than white, so that pale ground also lightens.
const float3 SUN_COLOR = float3(1.45, 1.4, 1.1);

// Noise makes the edges of biomes ragged: its texels per cell, and its amplitude in coarse texels.
const float MOTTLE_FREQUENCY = 1.3;
const float MOTTLE_SHIFT = 1.7;
// Tree crowns fade in between these pixels per cell.
const float2 CROWN_FADE_PIXELS = float2(6.0, 18.0);
const float CROWNS_PER_CELL = 7.0;
// How far the mottle and the crowns move the edge of a wood, as shares of woodland.
const float2 WOOD_EDGE_NOISE = float2(1.1, 0.22);
const float WOOD_EDGE_HALF_WIDTH = 0.02;
// Shade from a wood, from its crowns and from lone trees; and the part that the biome colour holds.
const float4 CANOPY_SHADES = float4(0.85, 1.2, 0.2, -0.6);
// Snow and salt gain from the crowns' noise, and reach further down the shaded gullies.
const float2 CRUST_GAINS = float2(0.5, -0.7);
const float MIN_CRUST_EDGE_HALF_WIDTH = 0.04;
const float SNOW_SHADOW_LIFT = 0.2;

// From 0 on open ground to about 1 in a wood. The crowns are noise, and closeness fades them in.
float getCanopyShade(float woodShare, float mottle, float crowns, float closeness) {
  float excess = woodShare - 0.5 + dot(WOOD_EDGE_NOISE, float2(mottle, crowns));
  float wood = closeness * smoothstep(-WOOD_EDGE_HALF_WIDTH, WOOD_EDGE_HALF_WIDTH, excess);
  return dot(CANOPY_SHADES, float4(wood, wood * crowns, crowns, closeness * woodShare));
}

// Turns the shares of snow and salt into coverages with sharp edges.
float2 getCrusts(float2 shares, float crowns, float relief) {
  float2 crusts = shares * (1.0 + (1.0 - shares) * dot(CRUST_GAINS, float2(crowns, relief)));
  float halfWidth = MIN_CRUST_EDGE_HALF_WIDTH + 0.5 / (1.0 + pixelsPerCell);
  return smoothstep(0.5 - halfWidth, 0.5 + halfWidth, crusts);
}

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float relief = getRelief(position);
  float3 mottle = readNoise(position * min(MOTTLE_FREQUENCY, pixelsPerCell));
  float2 coarsePosition = position * COARSE_TEXELS_PER_CELL + MOTTLE_SHIFT * mottle.xy;
  float3 color = biomeColor.eval(coarsePosition).rgb;

  float height = readElevation(position).x - seaLevel;
  float3 tints = tintStrengths * smoothstep(TINT_STARTS, TINT_ENDS, float3(height));
  color = mix(mix(mix(color, UPLAND_COLOR, tints.x), HIGHLAND_COLOR, tints.y), SUMMIT_COLOR, tints.z);

  float3 shares = coverShare.eval(coarsePosition).rgb;
  float crowns = 0.0;
  if (pixelsPerCell > CROWN_FADE_PIXELS.x) {
    float closeness = smoothstep(CROWN_FADE_PIXELS.x, CROWN_FADE_PIXELS.y, pixelsPerCell);
    crowns = readNoise(position * CROWNS_PER_CELL).z * closeness;
    color *= 1.0 - CANOPY_ABSORPTION * getCanopyShade(shares.g, mottle.x, crowns, closeness);
  }
  float2 crusts = getCrusts(shares.rb, crowns, relief);
  color = mix(mix(color, SALT_COLOR, crusts.y), SNOW_COLOR, crusts.x);
  float3 shadowColor = color * (SHADOW_TINT + SNOW_SHADOW_LIFT * crusts.x) + SKY_LIGHT;
  float3 lightColor = min(mix(color, SUN_COLOR, sunlightStrength + crusts.x), 1.0);
  return applyRelief(color, shadowColor, lightColor, relief);
}`;
