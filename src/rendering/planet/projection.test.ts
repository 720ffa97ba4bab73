import { geoOrthographic } from 'd3-geo';
import fc from 'fast-check';

import { getVisibleBounds, projectLonLat, unprojectPoint } from './projection';

const globe = {
  projection: 'globe',
  lon: 175,
  lat: 25,
  radius: 160,
  centerX: 195,
  centerY: 400,
  width: 390,
  height: 800,
};
const flat = { ...globe, projection: 'flat' };

test("the globe is d3-geo's orthographic projection", () => {
  const [expectedX, expectedY] = geoOrthographic()
    .rotate([-175, -25])
    .scale(160)
    .translate([195, 400])([-160, 50]);
  expect(projectLonLat(globe, [-160, 50], -160)).toMatchObject({
    x: expect.closeTo(expectedX),
    y: expect.closeTo(expectedY),
  });
});

test.each([globe, flat])('unprojecting inverts projecting on the $projection view', (view) => {
  const offset = fc.integer({ min: -100, max: 100 });
  fc.assert(
    fc.property(offset, offset, (offsetX, offsetY) => {
      const position = unprojectPoint(view, [195 + offsetX, 400 + offsetY]);
      const { x, y } = projectLonLat(view, position, position[0]);
      return Math.hypot(x - 195 - offsetX, y - 400 - offsetY) < 1e-6;
    }),
  );
});

test.each([globe, flat])('a point in space has no position on the $projection view', (view) => {
  expect(unprojectPoint(view, [195, 10])).toBeUndefined();
});

test('a position on the far side is drawn on the horizon', () => {
  const { x, y } = projectLonLat(globe, [30, 0], 30);
  expect(Math.hypot(x - 195, y - 400)).toBeCloseTo(160);
});

test('the visible bounds run on across the antimeridian', () => {
  const { lon0, lon1 } = getVisibleBounds({ ...flat, radius: 1000 });
  expect([lon0, lon1].map(Math.round)).toEqual([164, 186]);
});
