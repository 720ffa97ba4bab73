import { estimateLandShare, findFrameProblem } from './frameProblems';
import { PLANET_BOUNDS } from './geometry';
import { createFrame } from './regionFrame';

/** The western hemisphere is land and the eastern one is sea. */
const planet = {
  grid: { width: 2, height: 1, kmPerCell: 20_015, bounds: PLANET_BOUNDS },
  seaLevel: 0,
  terrain: { layers: { elevation: Float32Array.of(100, -100), biome: new Uint8Array(2) } },
};

test('a frame on land has no problem', () => {
  expect(findFrameProblem(planet, createFrame([-90, 30], 2000))).toBeUndefined();
});

test('a frame on open sea has too little land', () => {
  expect(findFrameProblem(planet, createFrame([90, 30], 2000))).toBe('tooLittleLand');
});

test.each([72, -72])('a frame centred on latitude %d is too near the pole', (lat) => {
  expect(findFrameProblem(planet, createFrame([-90, lat], 2000))).toBe('nearPole');
});

test('the land share counts both sides of the antimeridian', () => {
  expect(estimateLandShare(planet, createFrame([180, 0], 2000))).toBe(0.5);
});
