import { delay, range } from 'es-toolkit';

import { createRedrawScheduler, SETTLE_DELAY_MS } from './redrawScheduler';

const MARGIN = 100;
const FRAME_DURATION_MS = 100;
const viewport = { x: 0, y: 0, scale: 2, width: 400, height: 800 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A scheduler whose first frame was drawn a second ago. */
async function createIdleScheduler() {
  const draw = jest.fn();
  const scheduler = createRedrawScheduler(draw, MARGIN);
  scheduler.requestRedraw(viewport);
  await jest.advanceTimersByTimeAsync(1000);
  draw.mockClear();
  return { draw, ...scheduler };
}

test('a pan within the margin draws once, where the camera settles', async () => {
  const { draw, handleCameraMove } = await createIdleScheduler();
  [10, 20, 30].forEach((x) => handleCameraMove({ ...viewport, x }));
  jest.advanceTimersByTime(SETTLE_DELAY_MS);
  expect(draw.mock.calls).toEqual([[{ ...viewport, x: 30 }]]);
});

test.each([
  ['a pan beyond the margin', { x: 60 }],
  ['a large zoom in', { scale: 4 }],
  ['a zoom out beyond the margin', { scale: 1 }],
])('%s draws before the camera settles', async (_description, change) => {
  const { draw, handleCameraMove } = await createIdleScheduler();
  handleCameraMove({ ...viewport, ...change });
  expect(draw).toHaveBeenCalledTimes(1);
});

test('a slow frame postpones the next one of the same gesture', async () => {
  const { draw, handleCameraMove } = await createIdleScheduler();
  draw.mockImplementation(() => jest.advanceTimersByTime(200));
  handleCameraMove({ ...viewport, x: 60 });
  await jest.advanceTimersByTimeAsync(300);
  handleCameraMove({ ...viewport, x: 200 });
  expect(draw).toHaveBeenCalledTimes(1);
});

test('of the changes that arrive during a frame, only the latest is drawn next', async () => {
  const { draw, requestRedraw } = await createIdleScheduler();
  draw.mockImplementation(() => delay(FRAME_DURATION_MS));
  for (const x of range(8)) {
    requestRedraw({ ...viewport, x });
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS / 4);
  }
  expect(draw.mock.calls.map(([{ x }]) => x)).toEqual([0, 3, 7]);
});

test('cancel drops a request that waits for the frame in progress', async () => {
  const { draw, requestRedraw, cancel } = await createIdleScheduler();
  draw.mockImplementation(() => delay(FRAME_DURATION_MS));
  [10, 20].forEach((x) => requestRedraw({ ...viewport, x }));
  cancel();
  await jest.runAllTimersAsync();
  expect(draw).toHaveBeenCalledTimes(1);
});

test('a camera that has not moved draws nothing', async () => {
  const { draw, handleCameraMove } = await createIdleScheduler();
  handleCameraMove({ ...viewport });
  jest.runAllTimers();
  expect(draw).not.toHaveBeenCalled();
});

test('nothing is drawn after cancel', async () => {
  const { draw, handleCameraMove, cancel } = await createIdleScheduler();
  handleCameraMove({ ...viewport, x: 10 });
  cancel();
  jest.runAllTimers();
  expect(draw).not.toHaveBeenCalled();
});
