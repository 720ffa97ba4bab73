import { ROCK_STRIDE } from '@cartography/terrainTexture';

import { PALETTE_SKSL } from './common';
import { RELIEF_SKSL } from './relief';

/** The land of the Geology style: rock units with inked contacts, over hillshade. */
export const ROCK_SHADER = `
${RELIEF_SKSL}
${PALETTE_SKSL}
uniform shader terrain;

const float3 CONTACT_COLOR = float3(0.25, 0.2, 0.18);
const float CONTACT_HALF_WIDTH = 0.2;
const float3 SHADOW_TINT = float3(0.4, 0.38, 0.44);

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  // Noise of under a cell takes the steps out of a contact.
  float2 warped = position + 1.8 * readNoise(position * 1.6).xy;
  float2 corner = floor(warped - 0.5) + 0.5;
  float4 bytes = floor(0.5 + 255.0 * float4(
    terrain.eval(corner).b, terrain.eval(corner + float2(1.0, 0.0)).b,
    terrain.eval(corner + float2(0.0, 1.0)).b, terrain.eval(corner + 1.0).b));
  float4 rocks = floor(bytes / ${ROCK_STRIDE}.0);
  float4 majorities = max(bytes - rocks * ${ROCK_STRIDE}.0, 0.8);

  // The four cells vote, by nearness and by how firmly each lies in its unit.
  float4 shares = float4(1.0 - warped + corner, warped - corner);
  float4 nearness = shares.xzxz * shares.yyww;
  float4 weights = nearness * majorities;
  float4 votes = weights + float4(equal(rocks, rocks.yzwx)) * weights.yzwx
    + float4(equal(rocks, rocks.zwxy)) * weights.zwxy + float4(equal(rocks, rocks.wxyz)) * weights.wxyz;
  float4 finalists = mix(float4(votes.xy, rocks.xy), float4(votes.zw, rocks.zw), step(votes.xy, votes.zw).xyxy);
  float2 winner = finalists.x > finalists.y ? finalists.xz : finalists.yw;
  float4 isRival = float4(notEqual(rocks, winner.yyyy));
  float rivalVotes = dot(weights, isRival);
  float rivalNearness = dot(nearness, isRival);

  // The winner's lead, over the rate at which it changes, is the distance to the contact.
  float leadPerCell = winner.x / (1.001 - rivalNearness) + rivalVotes / (0.001 + rivalNearness);
  float contactPixels = abs(winner.x - rivalVotes) / leadPerCell * max(pixelsPerCell, 1.5);
  float ink = saturate(CONTACT_HALF_WIDTH * pixelsPerCell / scale + 0.5 - contactPixels);
  float3 color = mix(readPalette(winner.y), CONTACT_COLOR, ink * min(0.2 + 0.12 * scale, 0.6));
  return applyRelief(color, color * SHADOW_TINT, float3(1.0), getRelief(position));
}`;
