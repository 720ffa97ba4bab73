import { COARSE_TEXEL_CELLS } from '@cartography/coarseTextures';
import { CLASS_COUNT } from '@cartography/terrainTexture';
import { BIOME } from '@model/terrain';

import { RELIEF_SKSL } from './relief';

/** The land of the Terrain style: biome colour, elevation tint, woods, snow and hillshade. */
export const LAND_COVER_SHADER = `
${RELIEF_SKSL}
uniform shader landCover;

const float3 UPLAND_COLOR = float3(0.85, 0.76, 0.56);
const float3 HIGHLAND_COLOR = float3(0.72, 0.6, 0.48);
const float3 SUMMIT_COLOR = float3(0.78, 0.75, 0.73);
const float3 SNOW_COLOR = float3(0.97, 0.98, 1.0);
const float3 SALT_COLOR = float3(0.97, 0.95, 0.9);
const float3 CANOPY_TINT = float3(0.8, 0.89, 0.82);

float3 applyElevationTint(float3 color, float height) {
  color = mix(color, UPLAND_COLOR, 0.34 * smoothstep(150.0, 1400.0, height));
  color = mix(color, HIGHLAND_COLOR, 0.5 * smoothstep(1100.0, 2800.0, height));
  return mix(color, SUMMIT_COLOR, 0.6 * smoothstep(2800.0, 4600.0, height));
}

// Breaks green land into woods and clearings, which appear as the view closes in.
float3 applyWoods(float3 color, float3 cover, float2 position, float3 mottle) {
  float closeness = smoothstep(1.0, 6.0, scale);
  if (closeness == 0.0) return color;
  float density = smoothstep(0.8, 0.42, cover.r);
  float3 crowns = readNoise(NEXT_OCTAVE * position * 2.6) * smoothstep(8.0, 20.0, pixelsPerCell);
  float woods = smoothstep(0.44, 0.56, density * 0.75 + 0.55 * mottle.z + 0.25 * crowns.x);
  float3 tint = mix(float3(1.03 + 0.04 * crowns.y), CANOPY_TINT * (1.06 + 0.22 * crowns.y), woods);
  return color * mix(float3(1.0), tint, closeness);
}

half4 main(float2 screenPoint) {
  float2 position = getPosition(screenPoint);
  Ground ground = readGround(position);
  float relief = getRelief(position, ground);
  float3 mottle = readFractalNoise(position * 0.45) * smoothstep(0.5, 2.0, pixelsPerCell);
  float3 cover = landCover.eval((position + 5.0 * mottle.xy) / ${COARSE_TEXEL_CELLS}.0).rgb;
  float3 color = applyWoods(applyElevationTint(cover, ground.elevation - seaLevel), cover, position, mottle);

  float3x3 biomes = float3x3(
    mod(ground.classes[0], ${CLASS_COUNT}.0), mod(ground.classes[1], ${CLASS_COUNT}.0), mod(ground.classes[2], ${CLASS_COUNT}.0));
  float edge = min(0.06 + 0.6 / pixelsPerCell, 0.4);
  float salt = getCoverage(ground, biomes, ${BIOME.saltFlat}.0);
  color = mix(color, SALT_COLOR, smoothstep(0.5 - edge, 0.5 + edge, salt * (1.0 + 0.5 * mottle.x)));
  // Snow reaches further down the shaded gullies.
  float snow = getCoverage(ground, biomes, ${BIOME.ice}.0);
  snow += snow * (1.0 - snow) * (2.0 * mottle.y - relief);
  return applyRelief(mix(color, SNOW_COLOR, smoothstep(0.5 - edge, 0.5 + edge, snow)), relief);
}`;
