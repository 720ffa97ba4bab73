import { useFrameSuspensionStore, withFramesSuspended } from './frameSuspensionStore';

const isSuspended = () => useFrameSuspensionStore.getState().isSuspended;

test('frames are suspended while the task runs', async () => {
  expect(await withFramesSuspended(async () => isSuspended())).toBe(true);
});

test('frames resume after a task that fails', async () => {
  await Promise.allSettled([withFramesSuspended(() => Promise.reject(new Error('No memory')))]);
  expect(isSuspended()).toBe(false);
});
