import { startTimeSlicing, TIME_SLICE_MS } from './timeSlicing';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

/** How many tasks a drawing takes whose two checks are `elapsedMs` apart. */
async function countTasks(elapsedMs) {
  const waitForGpu = jest.fn();
  const yieldIfDue = startTimeSlicing({ waitForGpu });
  await yieldIfDue();
  jest.advanceTimersByTime(elapsedMs);
  await yieldIfDue();
  return waitForGpu.mock.calls.length;
}

test('a pending timer runs before a drawing starts', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout);
  await startTimeSlicing({})();
  expect(handleTimeout).toHaveBeenCalled();
});

test('a drawing stays in one task within its time slice', async () => {
  expect(await countTasks(TIME_SLICE_MS - 1)).toBe(1);
});

test('a drawing starts a new task after its time slice', async () => {
  expect(await countTasks(TIME_SLICE_MS)).toBe(2);
});

test('an aborted drawing stops within its time slice', async () => {
  const controller = new AbortController();
  const yieldIfDue = startTimeSlicing({ signal: controller.signal });
  await yieldIfDue();
  controller.abort();
  await expect(yieldIfDue()).rejects.toMatchObject({ code: 'cancelled' });
});
