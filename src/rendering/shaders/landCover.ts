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

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float relief = getRelief(position);
  float3 mottle = readNoise(position * min(1.3, pixelsPerCell));
  float2 coarsePosition = position * COARSE_TEXELS_PER_CELL + 1.7 * mottle.xy;
  float3 color = biomeColor.eval(coarsePosition).rgb;

  float height = readElevation(position).x - seaLevel;
  float3 tints = tintStrengths * smoothstep(TINT_STARTS, TINT_ENDS, float3(height));
  color = mix(mix(mix(color, UPLAND_COLOR, tints.x), HIGHLAND_COLOR, tints.y), SUMMIT_COLOR, tints.z);

  float3 shares = coverShare.eval(coarsePosition).rgb;
  float grain = 0.0;
  if (pixelsPerCell > 6.0) {
    // Tree crowns, which gather into woods.
    float closeness = smoothstep(6.0, 18.0, pixelsPerCell);
    grain = readNoise(position * 7.0).z * closeness;
    float woods = smoothstep(0.48, 0.52, shares.g + 1.1 * mottle.x + 0.22 * grain);
    color *= 1.0 - CANOPY_ABSORPTION * (closeness * (woods * (0.85 + 1.2 * grain) - 0.6 * shares.g) + 0.2 * grain);
  }
  // Snow reaches further down the shaded gullies.
  float2 crusts = shares.rb * (1.0 + (1.0 - shares.rb) * (0.5 * grain - 0.7 * relief));
  float edge = 0.04 + 0.5 / (1.0 + pixelsPerCell);
  crusts = smoothstep(0.5 - edge, 0.5 + edge, crusts);
  color = mix(mix(color, SALT_COLOR, crusts.y), SNOW_COLOR, crusts.x);
  float3 shadowColor = color * (SHADOW_TINT + 0.2 * crusts.x) + SKY_LIGHT;
  float3 lightColor = min(mix(color, SUN_COLOR, sunlightStrength + crusts.x), 1.0);
  return applyRelief(color, shadowColor, lightColor, relief);
}`;
