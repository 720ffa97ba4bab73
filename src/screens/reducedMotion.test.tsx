import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { useCamera } from '@components/map/useCamera';
import { ScalePressable } from '@components/ScalePressable';

import { useCurrentFrame } from './create/useCurrentFrame';
import { usePlanetCamera } from './planet/usePlanetCamera';

// Reanimated's native module sets this global from the system setting, before the library loads.
jest.mock('react-native-reanimated', () => {
  globalThis._REANIMATED_IS_REDUCED_MOTION = true;
  // The library warns about the setting in development.
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  return jest.requireActual('react-native-reanimated');
});

const FRAME_MS = 17;

beforeEach(() => jest.useFakeTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('the map camera arrives within one frame', async () => {
  const size = { width: 400, height: 400 };
  const pose = { centerX: 10, centerY: 20, scale: 4 };
  const { result } = renderHook(() =>
    useCamera({ contentSize: size, viewSize: size, maxScale: 8 }),
  );
  result.current.moveTo(pose);
  await advanceTime(FRAME_MS);
  expect(result.current.getPose()).toEqual(pose);
});

test('the globe arrives within one frame', async () => {
  const { result } = renderHook(() => usePlanetCamera('globe', [0, 0]));
  result.current.moveTo([90, 30], 800);
  await advanceTime(FRAME_MS);
  expect(result.current.view.get()).toMatchObject({ lon: 90, lat: 30, radius: 800 });
});

test('a pressed button dims and does not shrink', async () => {
  render(<ScalePressable />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  await advanceTime(2 * FRAME_MS);
  expect(getAnimatedStyle(screen.getByRole('button'))).toEqual({ opacity: 0.6 });
});

test('the simulation skips to its newest frame', async () => {
  const shownFrames = new Set();
  renderHook(() => shownFrames.add(useCurrentFrame(['first', 'second', 'third'])));
  await advanceTime(5000);
  expect([...shownFrames]).toEqual(['first', 'third']);
});
