import { DEFAULT_PARAMS } from '@model/project';
import { registerServices } from '@services/registry';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { startGeneration } from './generationStore';
import { persistInputDrafts } from './inputDraftPersistence';
import { getCurrentMask, getDraft, startDrawing, useInputDraftStore } from './inputDraftStore';
import { editMask, undoEdit } from './inputEditing';

jest.mock('./thumbnails', () => ({ createThumbnail: async () => Uint8Array.of(1) }));

const DOT = { type: 'stroke', brush: 'pen', points: [[300, 300]], radius: 100, maxLoopGap: 0 };
const getMask = () => getCurrentMask(getDraft('outline'));

let services;

/** Clears the drafts while another library is registered, so that the stored ones remain. */
async function restartApp() {
  registerServices(createFakeServices());
  useInputDraftStore.setState(useInputDraftStore.getInitialState());
  registerServices(services);
  await persistInputDrafts();
}

beforeEach(async () => {
  services = createFakeServices();
  await restartApp();
  startDrawing('outline');
  await editMask('outline', DOT);
});

test('a drawing survives a restart', async () => {
  const { cells } = getMask();
  await restartApp();
  expect(Buffer.compare(getMask().cells, cells)).toBe(0);
});

test('an undone stroke is not restored', async () => {
  await undoEdit('outline');
  await restartApp();
  expect(getMask()).toBeUndefined();
});

test('a drawing that has become a map is not restored', async () => {
  const params = { ...DEFAULT_PARAMS, seed: 1 };
  await startGeneration({ mode: 'outline', params, nameLanguage: 'en' }, getMask());
  await restartApp();
  expect(getMask()).toBeUndefined();
});

test('a truncated draft is ignored', async () => {
  await services.projectStore.saveDraftMask('outline', getMask().cells.slice(1));
  await restartApp();
  expect(getMask()).toBeUndefined();
});
