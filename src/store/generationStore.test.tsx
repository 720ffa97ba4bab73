import { delay } from 'es-toolkit';

import { createAppError } from '@model/errors';
import { DEFAULT_PARAMS } from '@model/project';
import { registerServices } from '@services/registry';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeGenerator } from '../../test/fakes/fakeGenerator';
import { useCrashReportStore } from './crashReportStore';
import {
  cancelGeneration,
  retryGeneration,
  startGeneration,
  useGenerationStore,
} from './generationStore';
import { refreshLibrary, useLibraryStore } from './libraryStore';
import { createThumbnail } from './thumbnails';

jest.mock('./thumbnails', () => ({ createThumbnail: jest.fn(async () => Uint8Array.of(1)) }));

const recipe = { mode: 'random', params: { ...DEFAULT_PARAMS, seed: 42 }, nameLanguage: 'en' };
let services;

function setNextRun(options) {
  services.generator.run.mockImplementationOnce(createFakeGenerator(options).run);
}

function getGeneration() {
  return useGenerationStore.getState().generation;
}

async function listStoredProjects() {
  return (await services.projectStore.list()).projects;
}

async function listLibraryProjects() {
  await refreshLibrary();
  return useLibraryStore.getState().projects;
}

async function waitUntilGeneratorRuns() {
  while (services.generator.run.mock.calls.length === 0) await delay(0);
}

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(services.generator, 'run');
  registerServices(services);
  useGenerationStore.setState({ generation: undefined });
  useCrashReportStore.setState({ report: undefined });
});

test('a finished map is stored with its name, render data and thumbnail', async () => {
  await startGeneration(recipe);
  expect(await services.projectStore.get(getGeneration().project.id)).toMatchObject({
    project: { name: 'Tiny Isle', status: 'ready', thumbnailPath: expect.stringMatching(/png$/) },
    renderData: expect.anything(),
  });
});

test('a map is kept when its thumbnail fails', async () => {
  createThumbnail.mockRejectedValueOnce(new Error('No surface'));
  await startGeneration(recipe);
  expect(await listStoredProjects()).toMatchObject([{ status: 'ready', thumbnailPath: '' }]);
});

test('a map is stored while its thumbnail still waits for the foreground', async () => {
  await new Promise((resolve) => {
    createThumbnail.mockImplementationOnce(() => new Promise(() => resolve()));
    void startGeneration(recipe);
  });
  expect(await listStoredProjects()).toMatchObject([{ status: 'ready' }]);
});

test('a double tap on Generate makes one map', async () => {
  await Promise.all([startGeneration(recipe), startGeneration(recipe)]);
  expect(await listStoredProjects()).toHaveLength(1);
});

test('a map whose app was killed during generation is listed as interrupted', async () => {
  setNextRun({ isSlow: true });
  void startGeneration(recipe);
  await waitUntilGeneratorRuns();
  useGenerationStore.setState({ generation: undefined });
  expect(await listLibraryProjects()).toMatchObject([
    { status: 'failed', failureReason: 'interrupted' },
  ]);
});

test('cancelling a new map leaves nothing stored', async () => {
  setNextRun({ isSlow: true });
  const run = startGeneration(recipe);
  await waitUntilGeneratorRuns();
  cancelGeneration();
  await run;
  expect(await listStoredProjects()).toEqual([]);
});

test('cancelling while the thumbnail is drawn leaves nothing stored', async () => {
  createThumbnail.mockImplementationOnce(async () => {
    cancelGeneration();
    return Uint8Array.of(1);
  });
  await startGeneration(recipe);
  expect(await listStoredProjects()).toEqual([]);
});

test('a cancelled run does not disturb the next one', async () => {
  const cancelledRun = startGeneration(recipe);
  cancelGeneration();
  await Promise.all([cancelledRun, startGeneration(recipe)]);
  expect(await listStoredProjects()).toMatchObject([
    { id: getGeneration().project.id, status: 'ready' },
  ]);
});

test('cancelling a retry from the Library keeps the map and its failure', async () => {
  setNextRun({ error: new Error('Broken') });
  await startGeneration(recipe);
  const [project] = await listLibraryProjects();
  const run = retryGeneration({ project, isNewProject: false });
  cancelGeneration();
  await run;
  expect(await listLibraryProjects()).toMatchObject([{ id: project.id, failureReason: 'unknown' }]);
});

test('running out of memory is stored as the reason of the failure', async () => {
  setNextRun({ error: createAppError('outOfMemory', 'Allocation failed') });
  await startGeneration(recipe);
  expect(await listStoredProjects()).toMatchObject([
    { status: 'failed', failureReason: 'outOfMemory' },
  ]);
});

test('a generator failure leaves a crash report with the mode and parameters', async () => {
  setNextRun({ error: new Error('Broken') });
  await startGeneration(recipe);
  expect(useCrashReportStore.getState().report.text).toMatch(/Mode: random\n.*"seed":42/);
});

test('a full disk fails the generation', async () => {
  jest.spyOn(services.projectStore, 'save').mockRejectedValue(createAppError('storageFull', ''));
  await startGeneration(recipe);
  expect(getGeneration()).toMatchObject({
    status: 'failed',
    project: { failureReason: 'storageFull' },
  });
});

test('a retry at a smaller size finishes the same project', async () => {
  setNextRun({ error: createAppError('outOfMemory', 'Allocation failed') });
  await startGeneration(recipe);
  await retryGeneration(getGeneration(), 'small');
  const projects = await listStoredProjects();
  expect(projects).toMatchObject([{ status: 'ready', params: { size: 'small' } }]);
  expect(projects[0].failureReason).toBeUndefined();
});

test('a retry from the Library uses the stored drawing', async () => {
  const mask = { width: 1024, height: 768, cells: new Uint8Array(1024 * 768).fill(1, 5000) };
  setNextRun({ error: new Error('Broken') });
  await startGeneration({ ...recipe, mode: 'outline' }, mask);
  const [project] = await listLibraryProjects();
  await retryGeneration({ project, isNewProject: false });
  const [, , retriedMask] = services.generator.run.mock.lastCall;
  expect(Buffer.compare(retriedMask.cells, mask.cells)).toBe(0);
});
