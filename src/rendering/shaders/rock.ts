import { CLASS_COUNT } from '@cartography/terrainTexture';
import { ROCK_TYPE } from '@model/terrain';

import { RELIEF_SKSL } from './relief';

const ROCK_COUNT = Object.keys(ROCK_TYPE).length;

/** The land of the Geology style: rock units with inked contacts, over hillshade. */
export const ROCK_SHADER = `
${RELIEF_SKSL}
uniform float3 rockColors[${ROCK_COUNT}];

const float3 CONTACT_COLOR = float3(0.25, 0.2, 0.18);
const float CONTACT_HALF_WIDTH = 0.22;

float3 getRockColor(float rock) {
  float3 color = rockColors[0];
  for (int index = 1; index < ${ROCK_COUNT}; index++) {
    color = mix(color, rockColors[index], float(float(index) == rock));
  }
  return color;
}

// The rock that covers most, other than the excluded one, and its coverage.
float2 findLeadingRock(Ground ground, float3x3 rocks, float excludedRock) {
  float2 leader = float2(excludedRock, 0.0);
  for (int row = 0; row < 3; row++) {
    for (int column = 0; column < 3; column++) {
      float rock = rocks[row][column];
      if (rock != excludedRock && rock != leader.x) {
        float coverage = getCoverage(ground, rocks, rock);
        if (coverage > leader.y) leader = float2(rock, coverage);
      }
    }
  }
  return leader;
}

half4 main(float2 screenPoint) {
  float2 position = getPosition(screenPoint);
  float2 wobble = readNoise(NEXT_OCTAVE * position * 0.3).xy * 0.7;
  Ground ground = readGround(position + wobble);
  float3x3 shifted = ground.classes / ${CLASS_COUNT}.0;
  float3x3 rocks = float3x3(floor(shifted[0]), floor(shifted[1]), floor(shifted[2]));
  float2 first = findLeadingRock(ground, rocks, -1.0);
  float2 second = findLeadingRock(ground, rocks, first.x);

  // Across a straight contact, the lead in coverage grows by 1.5 per cell.
  float contactPixels = (first.y - second.y) / 1.5 * max(pixelsPerCell, 1.0);
  float3 color = mix(getRockColor(second.x), getRockColor(first.x), min(0.5 + contactPixels, 1.0));
  float halfWidthPixels = CONTACT_HALF_WIDTH * pixelsPerCell / scale;
  float ink = saturate(halfWidthPixels + 0.5 - contactPixels) * saturate(second.y * 8.0);
  color = mix(color, CONTACT_COLOR, ink * mix(0.2, 0.6, smoothstep(0.4, 3.0, scale)));
  return applyRelief(color, getRelief(position, ground));
}`;
