import { SILENT_CONTEXT } from '@model/jobContext';

import {
  ELEVATION_STEPS_PER_METRE,
  MIN_PACKED_ELEVATION,
  packTerrainTexture,
} from './terrainTexture';

function roundTripElevation(elevation) {
  const layers = { elevation: Float32Array.of(elevation), rockType: Uint8Array.of(0) };
  const [red, green] = packTerrainTexture({ width: 1, height: 1 }, layers, SILENT_CONTEXT).pixels;
  return (green * 256 + red) / ELEVATION_STEPS_PER_METRE + MIN_PACKED_ELEVATION;
}

test.each([-400, 0, 137])('packing keeps cells on their side of sea level %i', (seaLevel) => {
  const isLand = [-0.001, 0, 0.001].map(
    (offset) => roundTripElevation(seaLevel + offset) > seaLevel,
  );
  expect(isLand).toEqual([false, false, true]);
});

test('a trench below the packed range is clamped rather than wrapped', () => {
  expect(roundTripElevation(-11000)).toBe(MIN_PACKED_ELEVATION);
});

test('a summit above the packed range is clamped rather than wrapped', () => {
  expect(roundTripElevation(12000)).toBeGreaterThan(9000);
});
