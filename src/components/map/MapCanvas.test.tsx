import { Canvas } from '@shopify/react-native-skia';
import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';
import { useFrameSuspensionStore } from '@store/frameSuspensionStore';

import { toContentPoint } from './cameraMath';
import { MapCanvas } from './MapCanvas';
import { useCamera } from './useCamera';

const mockRenderFrame = () => ({
  pixels: { dispose: jest.fn() },
  rect: { x: 0, y: 0, width: 1, height: 1 },
  layout: { symbols: [{ ref: { kind: 'settlement', id: 3 }, x: 500, y: 400 }], labels: [] },
});
const mockRenderer = {
  renderView: jest.fn(mockRenderFrame),
  renderBackdrop: jest.fn(mockRenderFrame),
};
jest.mock('@rendering/frameRenderer', () => ({
  FRAME_MARGIN: 96,
  createFrameRenderer: () => mockRenderer,
}));
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: jest.fn(),
  Group: jest.fn(),
  Image: jest.fn(),
  FilterMode: {},
  MipmapMode: {},
}));
jest.mock('@rendering/neatline', () => ({ getBackgroundColor: () => '#ffffff' }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const drawing = { map: {}, viewSettings: DEFAULT_VIEW_SETTINGS };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useFrameSuspensionStore.setState({ isSuspended: false });
});

function waitUntilSettled() {
  return act(() => jest.advanceTimersByTimeAsync(5000));
}

function TestCanvas({ onCamera, ...canvasProps }) {
  const camera = useCamera({
    contentSize: { width: 1000, height: 800 },
    viewSize: { width: 400, height: 800 },
    maxScale: 20,
    initialPose: { centerX: 500, centerY: 400, scale: 2 },
  });
  onCamera(camera);
  return (
    <MapCanvas scene={undefined} camera={camera} drawing={drawing} label="Map" {...canvasProps} />
  );
}

async function renderCanvas(canvasProps = {}) {
  const onRender = jest.fn();
  const onCamera = jest.fn();
  const onError = jest.fn();
  const { unmount } = render(
    <Profiler id="map" onRender={onRender}>
      <ErrorBoundary fallback={null} onError={onError}>
        <TestCanvas onCamera={onCamera} {...canvasProps} />
      </ErrorBoundary>
    </Profiler>,
  );
  await waitUntilSettled();
  onRender.mockClear();
  return { camera: onCamera.mock.lastCall[0], onRender, onError, unmount };
}

async function performGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await waitUntilSettled();
}

function panBy(translationX: number, velocityX = 0) {
  const start = { translationX: 0 };
  const end = { translationX, velocityX };
  return performGesture('camera-pan', [start, start, end, end]);
}

function pinchBy(scale: number) {
  const start = { scale: 1, focalX: 50, focalY: 100 };
  const end = { ...start, scale };
  return performGesture('camera-pinch', [start, start, end, end]);
}

function setSuspended(isSuspended: boolean) {
  act(() => useFrameSuspensionStore.setState({ isSuspended }));
  return waitUntilSettled();
}

test('pan and pinch redraw the map without a React render', async () => {
  const { onRender } = await renderCanvas();
  await panBy(150);
  await pinchBy(3);
  expect(mockRenderer.renderView.mock.lastCall[1].scale).toBeCloseTo(6);
  expect(onRender).not.toHaveBeenCalled();
});

test('the map follows the finger', async () => {
  const { camera } = await renderCanvas();
  await panBy(100);
  expect(camera.getPose().centerX).toBeCloseTo(450);
});

test('a flung map keeps moving after the finger lifts', async () => {
  const { camera } = await renderCanvas();
  await panBy(100, 800);
  expect(camera.getPose().centerX).toBeLessThan(440);
});

test('a pan cannot move the map off the screen', async () => {
  const { camera } = await renderCanvas();
  await panBy(100_000);
  expect(toContentPoint(camera.viewport.get(), 400, 0)[0]).toBeGreaterThan(0);
});

test('a pinch keeps its focal point still', async () => {
  const { camera } = await renderCanvas();
  const [x, y] = toContentPoint(camera.viewport.get(), 50, 100);
  await pinchBy(3);
  expect(toContentPoint(camera.viewport.get(), 50, 100)).toEqual([
    expect.closeTo(x),
    expect.closeTo(y),
  ]);
});

test('a pinch stops at the closest zoom', async () => {
  const { camera } = await renderCanvas();
  await pinchBy(100);
  expect(camera.getPose().scale).toBeCloseTo(20);
});

test('a double tap doubles the scale', async () => {
  const { camera } = await renderCanvas({ isDoubleTapEnabled: true });
  await performGesture('map-double-tap', [{ x: 200, y: 400 }]);
  expect(camera.getPose().scale).toBeCloseTo(4);
});

test('a tap reports the symbol under the finger', async () => {
  const onTap = jest.fn();
  const touch = { x: 210, y: 400 };
  await renderCanvas({ onTap });
  await performGesture('map-tap', [touch, touch]);
  expect(onTap).toHaveBeenCalledWith({
    point: [505, 400],
    hit: { part: 'symbol', ref: { kind: 'settlement', id: 3 } },
  });
});

test('every image is disposed once after the canvas unmounts', async () => {
  const { unmount } = await renderCanvas();
  await panBy(150);
  unmount();
  await waitUntilSettled();
  const frames = Object.values(mockRenderer).flatMap(({ mock }) => mock.results);
  expect(frames.length).toBeGreaterThan(2);
  frames.forEach(({ value }) => expect(value.pixels.dispose).toHaveBeenCalledTimes(1));
});

test('a suspended canvas frees its frame', async () => {
  await renderCanvas();
  await setSuspended(true);
  expect(mockRenderer.renderView.mock.results.at(-1).value.pixels.dispose).toHaveBeenCalled();
});

test('a canvas draws a new frame when its suspension ends', async () => {
  await renderCanvas();
  await setSuspended(true);
  mockRenderer.renderView.mockClear();
  await setSuspended(false);
  expect(mockRenderer.renderView).toHaveBeenCalledTimes(1);
});

test('the canvas of the frames renders only once', async () => {
  await renderCanvas();
  expect(Canvas).toHaveBeenCalledTimes(1);
});

test('a frame that fails reaches the error boundary', async () => {
  const error = new Error('No surface');
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  mockRenderer.renderView.mockImplementationOnce(() => {
    throw error;
  });
  const { onError } = await renderCanvas();
  expect(onError).toHaveBeenCalledWith(error, expect.anything());
});

test('a drawing is reported once, however many frames show it', async () => {
  const onDrawn = jest.fn();
  await renderCanvas({ onDrawn });
  await panBy(150);
  expect(onDrawn.mock.calls).toEqual([[drawing]]);
});

test.each([
  ['END', 'onEnd'],
  ['CANCELLED', 'onCancel'],
])('a stroke that finishes as %s calls %s', async (stateName, handlerName) => {
  const stroke = { onStart: jest.fn(), onMove: jest.fn(), [handlerName]: jest.fn() };
  await renderCanvas({ stroke });
  const states = [State.BEGAN, State.ACTIVE, State[stateName]];
  await performGesture(
    'map-stroke',
    states.map((state) => ({ state })),
  );
  expect(stroke[handlerName]).toHaveBeenCalledTimes(1);
});
