import { getOpeningPose } from './openingPose';

const map = {
  grid: { width: 1000, height: 750 },
  topology: { coordinates: Float32Array.of(100, 100, 480, 100, 480, 300) },
};
const viewSize = { width: 400, height: 800 };
const insets = { top: 0, right: 0, bottom: 0, left: 0 };

test('a map opens with its land, not its open sea, filling the view', () => {
  expect(getOpeningPose(map, 'political', viewSize, insets)).toEqual({
    centerX: 290,
    centerY: 200,
    scale: 1,
  });
});

test('a Sepia map opens with its frame in view', () => {
  expect(getOpeningPose(map, 'sepia', viewSize, insets).scale).toBe(0.4);
});
