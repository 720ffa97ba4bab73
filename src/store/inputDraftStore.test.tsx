import { waitFor } from '@testing-library/react-native';

import { createAppError } from '@model/errors';
import { registerServices } from '@services/registry';

import { drawSampleMap, drawSampleSketch } from '../../dev/sampleImages';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakePhoto } from '../../test/fakes/fakeImageSource';
import { applyFraming, changeLegend, changeOutlineSettings, detectMask } from './inputDetection';
import {
  getCurrentMask,
  getDraft,
  returnToPreviousStep,
  startDrawing,
  startFromPhoto,
} from './inputDraftStore';
import { editMask, undoEdit } from './inputEditing';

const IMAGE_SIZE = { width: 160, height: 120 };

const createDot = (x) => ({
  type: 'stroke',
  brush: 'pen',
  points: [[x, 300]],
  radius: 100,
  maxLoopGap: 0,
});
const getLandShare = (mode = 'outline') => getCurrentMask(getDraft(mode)).landShare;

let runJob;
beforeEach(() => {
  const services = createFakeServices();
  runJob = jest.spyOn(services.jobRunner, 'run');
  registerServices(services);
});

async function detectInPhoto(mode, image) {
  await startFromPhoto(mode, createFakePhoto(image));
  await applyFraming(mode, new AbortController().signal);
  await waitFor(() => expect(getDraft(mode).isDetecting).toBe(false), { timeout: 30_000 });
}

describe('a drawing', () => {
  beforeEach(() => startDrawing('outline'));

  test('keeps a stroke that starts before the previous one is applied', async () => {
    await Promise.all([editMask('outline', createDot(200)), editMask('outline', createDot(600))]);
    expect(getLandShare()).toBeCloseTo(0.08, 2);
  });

  test('undoes a stroke that is still pending', async () => {
    await Promise.all([editMask('outline', createDot(200)), undoEdit('outline')]);
    expect(getLandShare()).toBe(0);
  });

  test('does not receive a pending stroke of the previous drawing', async () => {
    const editing = editMask('outline', createDot(200));
    startDrawing('outline');
    await editing;
    expect(getLandShare()).toBe(0);
  });
});

describe('an outline photo', () => {
  beforeEach(() => detectInPhoto('outline', drawSampleSketch(IMAGE_SIZE)));

  test('previews only the first and the last of rapid slider steps', async () => {
    runJob.mockClear();
    await Promise.all([20, 21, 22, 23].map((threshold) => changeOutlineSettings({ threshold })));
    expect(runJob.mock.calls.map(([, input]) => input.settings.threshold)).toEqual([20, 23]);
  });

  test('keeps its corrections through Back and an unchanged crop', async () => {
    await editMask('outline', { type: 'clear' });
    returnToPreviousStep('outline');
    await applyFraming('outline', new AbortController().signal);
    expect(getLandShare()).toBe(0);
  });

  test('restores the corrections that a new detection replaced', async () => {
    await editMask('outline', { type: 'clear' });
    await detectMask('outline');
    expect(getLandShare()).toBeGreaterThan(0);
    await undoEdit('outline');
    expect(getLandShare()).toBe(0);
  });

  test('is marked as failed when the detection job rejects', async () => {
    runJob.mockRejectedValueOnce(createAppError('outOfMemory', 'Allocation failed'));
    await detectMask('outline');
    expect(getDraft('outline')).toMatchObject({ isDetecting: false, hasDetectionFailed: true });
  });

  test('is released when another draft starts', () => {
    const { photo } = getDraft('outline').source;
    startDrawing('outline');
    expect(photo.release).toHaveBeenCalledTimes(1);
  });
});

test('a photo whose pixels cannot be read is released', async () => {
  const photo = createFakePhoto(IMAGE_SIZE);
  photo.readPixels.mockRejectedValue(new Error('No space'));
  await expect(startFromPhoto('outline', photo)).rejects.toThrow('No space');
  expect(photo.release).toHaveBeenCalledTimes(1);
});

test('the mask follows the last of rapid legend changes', async () => {
  await detectInPhoto('fromMap', drawSampleMap(IMAGE_SIZE));
  const expectedShare = getLandShare('fromMap');
  const swapClasses = (legend) => ({ ...legend, sea: legend.land, land: legend.sea });
  await Promise.all([changeLegend(swapClasses), changeLegend(swapClasses)]);
  expect(getLandShare('fromMap')).toBe(expectedShare);
});
