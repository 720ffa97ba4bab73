import { convertDragToDegrees, findFrameGrab } from './planetCameraMath';

/** One degree is five points, and the frame spans 100 by 80 points around the centre. */
const view = {
  projection: 'flat',
  lon: 180,
  lat: 0,
  radius: 900 / Math.PI,
  centerX: 200,
  centerY: 400,
  width: 400,
  height: 800,
};
const frame = { lon0: 170, lat0: -8, lon1: 190, lat1: 8 };

test('a touch inside the frame holds the whole frame', () => {
  expect(findFrameGrab(view, frame, [210, 400])).toEqual({ rect: frame, position: [-178, 0] });
});

test('a touch just outside a corner holds that corner', () => {
  expect(findFrameGrab(view, frame, [260, 450]).cornerIndex).toBe(2);
});

test('a touch away from the frame holds nothing', () => {
  expect(findFrameGrab(view, frame, [320, 400])).toBeUndefined();
});

test('the middle of a frame smaller than a finger still moves it', () => {
  expect(findFrameGrab({ ...view, radius: 60 }, frame, [200, 400])).not.toHaveProperty(
    'cornerIndex',
  );
});

test('dragging right and down turns the view west and north', () => {
  expect(convertDragToDegrees(view, [50, 25])).toEqual([expect.closeTo(-10), expect.closeTo(5)]);
});
