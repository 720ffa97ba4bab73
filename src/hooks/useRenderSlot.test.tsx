import { act, renderHook } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { useRenderSlot } from './useRenderSlot';

const RENDER_DURATION_MS = 500;

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

function advanceTime(durationMs = 2 * RENDER_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function renderSlot() {
  const wrapper = ({ children }) => <ErrorBoundary fallback={null}>{children}</ErrorBoundary>;
  const { result, unmount } = renderHook(useRenderSlot, { wrapper });
  return { ...result.current, unmount };
}

/** Starts a redraw that ignores its signal. */
function startRedraw(slot, name) {
  const redraw = { dispose: jest.fn() };
  slot.redraw(async ({ signal, waitForGpu }) => {
    redraw.signal = signal;
    await waitForGpu();
    await delay(RENDER_DURATION_MS);
    return { name, pixels: { dispose: redraw.dispose } };
  });
  return redraw;
}

test('the old content stays while a redraw is in progress', async () => {
  const slot = renderSlot();
  startRedraw(slot, 'old');
  await advanceTime();
  startRedraw(slot, 'new');
  await advanceTime(RENDER_DURATION_MS / 2);
  expect(slot.content.get().name).toBe('old');
});

describe.each([
  ['a newer redraw', (slot) => startRedraw(slot, 'new')],
  ['unmounting', (slot) => slot.unmount()],
])('%s', (_description, interrupt) => {
  test('aborts the redraw in progress', () => {
    const slot = renderSlot();
    const { signal } = startRedraw(slot, 'old');
    interrupt(slot);
    expect(signal.aborted).toBe(true);
  });

  test('disposes a result that arrives too late', async () => {
    const slot = renderSlot();
    const { dispose } = startRedraw(slot, 'old');
    interrupt(slot);
    await advanceTime();
    expect(dispose).toHaveBeenCalledTimes(1);
  });

  test('disposes the content that was showing', async () => {
    const slot = renderSlot();
    const { dispose } = startRedraw(slot, 'old');
    await advanceTime();
    interrupt(slot);
    await advanceTime();
    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

test('a redraw waits while the app is in the background', async () => {
  AppState.currentState = 'background';
  const slot = renderSlot();
  startRedraw(slot, 'new');
  await advanceTime();
  expect(slot.content.get()).toBeUndefined();
});

test('a redraw finishes on the return to the foreground', async () => {
  AppState.currentState = 'background';
  const slot = renderSlot();
  startRedraw(slot, 'new');
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');
  await advanceTime();
  expect(slot.content.get().name).toBe('new');
});
