import { getPlanetClimateBand } from './climate';

const getBand = (lat) => getPlanetClimateBand((90 - lat) / 180);

test.each([
  [15, 'northeast', 0],
  [-15, 'southeast', 1],
  [45, 'southwest', 2],
  [-45, 'northwest', 3],
  [75, 'northeast', 0],
  [-75, 'southeast', 1],
])('at latitude %d the wind comes from the %s', (lat, _quadrantName, expectedQuadrant) => {
  expect(Math.floor(getBand(lat).windDirDeg / 90)).toBe(expectedQuadrant);
});

test('the subtropics are drier than the equator and the westerlies', () => {
  expect(getBand(26).rainFactor).toBeLessThan(
    Math.min(getBand(0).rainFactor, getBand(50).rainFactor) / 2,
  );
});
