import { createSynchronizable, runOnRuntimeAsync, scheduleOnRN } from 'react-native-worklets';

import { createJobHost } from '@jobs/jobHost';

import { createJobRunner } from '../jobRunner';
import { createWorkletJobChannel, createWorkletPngEncoder } from './backgroundRuntime';
import { loadJobHost } from './loadJobHost.generated';

jest.mock('./loadJobHost.generated', () => ({ loadJobHost: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
  scheduleOnRN: jest.fn(),
}));

beforeAll(() => {
  // As on a phone, a worklet is rebuilt from its source text and sees only what it captured.
  runOnRuntimeAsync.mockImplementation(async (_runtime, worklet, ...workletArguments) =>
    new Function(`return (${worklet.__initData.code})`)().apply(worklet, workletArguments),
  );
  scheduleOnRN.mockImplementation((callback, argument) => callback(argument));
  createSynchronizable.mockImplementation((value) => ({
    getDirty: () => value,
    setBlocking: (newValue) => (value = newValue),
  }));
});

function runJob(job, input, options) {
  loadJobHost.mockReturnValue(createJobHost({ job }));
  return createJobRunner(createWorkletJobChannel({})).run('job', input, options);
}

test('arrays cross to the runtime and back', async () => {
  expect(await runJob((cells) => cells.map((cell) => cell + 1), Uint8Array.of(1, 2))).toEqual(
    Uint8Array.of(2, 3),
  );
});

test('progress is scheduled on the React Native runtime', async () => {
  const onProgress = jest.fn();
  await runJob((_input, context) => context.reportProgress(0.5), {}, { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('aborting sets the flag that the job polls', async () => {
  const controller = new AbortController();
  const job = (_input, context) => {
    controller.abort();
    context.throwIfCancelled();
  };
  await expect(runJob(job, {}, { signal: controller.signal })).rejects.toThrow(
    'The job was cancelled',
  );
});

function createImage(bytes) {
  return { encodeToBytes: () => bytes, width: () => 8192, height: () => 6144, dispose: jest.fn() };
}

test('the image is disposed before its PNG bytes leave the runtime', () => {
  const image = createImage(Uint8Array.of(1));
  createWorkletPngEncoder({}).encode(image);
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

test('a failed PNG encoding is reported as exportFailed', async () => {
  const image = createImage(null);
  await expect(createWorkletPngEncoder({}).encode(image)).rejects.toMatchObject({
    code: 'exportFailed',
  });
});
