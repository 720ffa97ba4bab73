import { getBearing, getCompassPoint } from './compass';

test.each([
  [22, 'north'],
  [23, 'northeast'],
  [270, 'west'],
  [359, 'north'],
  [-90, 'west'],
])('a bearing of %d degrees is %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});

test.each([
  ['up', 0, -1, 0],
  ['right', 1, 0, 90],
  ['left', -1, 0, 270],
])('an offset %s on the screen has its compass bearing', (_direction, x, y, expectedDeg) => {
  expect(getBearing(x, y)).toBe(expectedDeg);
});
