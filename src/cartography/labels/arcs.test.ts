import { range } from 'es-toolkit';

import type { Point } from '@model/geometry';

import { advanceArc, fitArc, getReadingAngle } from './arcs';

test('a quarter turn ends one radius ahead and one radius to the side', () => {
  const { x, y } = advanceArc({ x: 0, y: 0, angle: 0, curvature: 0.1 }, 5 * Math.PI);
  expect([x, y]).toEqual([expect.closeTo(10), expect.closeTo(10)]);
});

test('fitArc recovers the vertex and curvature of a parabola', () => {
  const points = range(-5, 6).map((x): Point => [x, 3 + 0.01 * x * x]);
  expect(fitArc(points, 0, 1)).toMatchObject({
    y: expect.closeTo(3),
    curvature: expect.closeTo(0.02, 5),
  });
});

test('a line that runs west is read towards the east', () => {
  expect(getReadingAngle([10, 10], [0, 0])).toBeCloseTo(Math.PI / 4);
});
