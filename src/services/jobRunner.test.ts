import { createJobHost } from '@jobs/jobHost';
import { createAppError } from '@model/errors';

import { createInlineJobChannel } from '../../dev/inlineJobChannel';
import { createJobRunner } from './jobRunner';

function createRunner(job) {
  const runner = createJobRunner(createInlineJobChannel(createJobHost({ job })));
  return (input, options) => runner.run('job', input, options);
}

test('concurrent jobs each receive their own arrays', async () => {
  const runJob = createRunner(({ first, second }) => Uint8Array.of(first[0] + second[0]));
  const results = await Promise.all([
    runJob({ first: Uint8Array.of(1), second: Uint8Array.of(2) }),
    runJob({ first: Uint8Array.of(10), second: Uint8Array.of(20) }),
  ]);
  expect(results).toEqual([Uint8Array.of(3), Uint8Array.of(30)]);
});

test('progress arrives with its typed arrays', async () => {
  const progress = { fraction: 0.5, pixels: Uint8Array.of(7) };
  const onProgress = jest.fn();
  await createRunner((_input, context) => context.reportProgress(progress))({}, { onProgress });
  expect(onProgress.mock.calls).toEqual([[progress]]);
});

test('aborting stops a running job at its next poll', async () => {
  const controller = new AbortController();
  const finishJob = jest.fn();
  const runJob = createRunner((_input, context) => {
    controller.abort();
    context.throwIfCancelled();
    finishJob();
  });
  await expect(runJob({}, { signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(finishJob).not.toHaveBeenCalled();
});

test('a job aborted in the queue never starts', async () => {
  const controller = new AbortController();
  const job = jest.fn();
  const result = createRunner(job)({}, { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(job).not.toHaveBeenCalled();
});

test('a failed allocation is reported as outOfMemory', async () => {
  await expect(createRunner(() => new ArrayBuffer(2 ** 52))({})).rejects.toMatchObject({
    code: 'outOfMemory',
  });
});

test('an expected failure keeps its code', async () => {
  const runJob = createRunner(() => {
    throw createAppError('notAnImage', 'No pixels');
  });
  await expect(runJob({})).rejects.toMatchObject({
    name: 'AppError',
    code: 'notAnImage',
    message: 'No pixels',
  });
});
