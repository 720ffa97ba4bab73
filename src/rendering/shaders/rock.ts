import { ROCK_STRIDE } from '@cartography/terrainTexture';

import { PALETTE_SKSL } from './common';
import { RELIEF_SKSL } from './relief';

/** The land of the Geology style: rock units with inked contacts, over hillshade. */
export const ROCK_SHADER = `
${RELIEF_SKSL}
${PALETTE_SKSL}
uniform shader terrain;

const float3 CONTACT_COLOR = float3(0.25, 0.2, 0.18);
// In screen points.
const float CONTACT_HALF_WIDTH = 0.2;
// A contact's opacity: at the smallest scale, its gain per point per cell, and its limit.
const float3 CONTACT_OPACITY = float3(0.2, 0.12, 0.6);
// A smaller cell counts as this many pixels wide, so that contacts do not blacken a distant view.
const float MIN_CELL_PIXELS = 1.5;
// Noise takes the steps out of a contact: its amplitude in cells, and its texels per cell.
const float WARP_SHIFT = 1.8;
const float WARP_FREQUENCY = 1.6;
// The vote of a cell that has no neighbour of its own rock.
const float MIN_MAJORITY = 0.8;
const float3 SHADOW_TINT = float3(0.4, 0.38, 0.44);

half4 main(float2 screenPoint) {
  float2 position = origin + screenPoint / scale;
  float2 warped = position + WARP_SHIFT * readNoise(position * WARP_FREQUENCY).xy;
  float2 corner = floor(warped - 0.5) + 0.5;
  float4 bytes = floor(0.5 + 255.0 * float4(
    terrain.eval(corner).b, terrain.eval(corner + float2(1.0, 0.0)).b,
    terrain.eval(corner + float2(0.0, 1.0)).b, terrain.eval(corner + 1.0).b));
  float4 rocks = floor(bytes / ${ROCK_STRIDE}.0);
  float4 majorities = max(bytes - rocks * ${ROCK_STRIDE}.0, MIN_MAJORITY);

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
  float contactPixels = abs(winner.x - rivalVotes) / leadPerCell * max(pixelsPerCell, MIN_CELL_PIXELS);
  float ink = saturate(CONTACT_HALF_WIDTH * pixelsPerCell / scale + 0.5 - contactPixels);
  float opacity = min(CONTACT_OPACITY.x + CONTACT_OPACITY.y * scale, CONTACT_OPACITY.z);
  float3 color = mix(readPalette(winner.y), CONTACT_COLOR, ink * opacity);
  return applyRelief(color, color * SHADOW_TINT, float3(1.0), getRelief(position));
}`;
