import { delay } from 'es-toolkit';

import { createDeviceErrorMonitor } from './deviceErrorMonitor';

const error = new Error('Broken');

function startMonitor(listener) {
  const runtime = { defaultHandler: jest.fn() };
  globalThis.ErrorUtils = {
    getGlobalHandler: () => runtime.defaultHandler,
    setGlobalHandler: (handler) => (runtime.throwError = handler),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => (runtime.rejectPromise = onUnhandled),
  };
  createDeviceErrorMonitor().setListener(listener);
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

test('a fatal error ends the app only after its report is stored', async () => {
  const { throwError, defaultHandler } = startMonitor(() => delay(100));
  throwError(error, true);
  await jest.advanceTimersByTimeAsync(99);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('a fatal error ends the app even if storing never finishes', async () => {
  const { throwError, defaultHandler } = startMonitor(() => new Promise(() => undefined));
  throwError(error, true);
  await jest.runAllTimersAsync();
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('an unhandled rejection reaches the listener', () => {
  const listener = jest.fn(async () => undefined);
  startMonitor(listener).rejectPromise(1, error);
  expect(listener).toHaveBeenCalledWith('unhandledRejection', error);
});
