import { easeCameraMove } from './cameraEasing';

test('a move runs from its start through its middle to its end', () => {
  expect([0, 0.5, 1].map(easeCameraMove)).toEqual([0, 0.5, 1]);
});

test('a frame from before the start leaves the camera where it is', () => {
  expect(easeCameraMove(-2)).toBe(0);
});
