import { applyNames } from '@model/inheritedNames';

import { registerTestLibrary } from '../../test/fixtures/registerTestLibrary';
import {
  addOpenMap,
  commitChange,
  getLatestMap,
  loadMap,
  renameProject,
  undoLastChange,
  updateViewSettings,
  useMapStore,
} from './mapStore';

let fileSystem, store;

beforeEach(async () => {
  ({ fileSystem, store } = await registerTestLibrary());
  useMapStore.setState({ openMaps: [] });
});

async function openAndRenameCountry(projectId) {
  const openMap = await loadMap(projectId);
  addOpenMap(openMap);
  return applyNames(openMap.map, [
    { kind: 'country', id: openMap.map.politics.countries[0].id, name: 'Arden' },
  ]);
}

function listShownCountryNames() {
  return useMapStore.getState().openMaps.map(({ map }) => map.politics.countries[0].name);
}

test('opening a map rebuilds and stores missing render data', async () => {
  const { renderData } = await loadMap('island');
  expect((await store.get('island')).renderData).toEqual(renderData);
});

test('an open map shows its new name', async () => {
  addOpenMap(await loadMap('island'));
  await renameProject('island', 'The Three Crowns');
  expect(useMapStore.getState().openMaps[0].project.name).toBe('The Three Crowns');
});

test('a change that cannot be saved is not shown', async () => {
  const renamedMap = await openAndRenameCountry('island');
  fileSystem.getAvailableBytes = async () => 0;
  await expect(commitChange('island', renamedMap, 'rename')).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(listShownCountryNames()).toEqual(['Westmark']);
});

test('a rename in a region shows on the planet that is open under it', async () => {
  addOpenMap(await loadMap('planet'));
  await commitChange('north', await openAndRenameCountry('north'), 'rename');
  expect(listShownCountryNames()).toEqual(['Arden', 'Arden']);
});

test('an undo on a planet shows in the region that is open above it', async () => {
  await commitChange('planet', await openAndRenameCountry('planet'), 'rename');
  addOpenMap(await loadMap('north'));
  await undoLastChange('planet');
  expect(listShownCountryNames()).toEqual(['Westmark', 'Westmark']);
});

test('a change that starts during an undo is based on the restored map', async () => {
  await commitChange('island', await openAndRenameCountry('island'), 'rename');
  const [, map] = await Promise.all([undoLastChange('island'), getLatestMap('island')]);
  expect(map.politics.countries[0].name).toBe('Westmark');
});

test('a map remembers its style', async () => {
  addOpenMap(await loadMap('island'));
  await updateViewSettings('island', { style: 'sepia' });
  expect((await store.get('island')).project.viewSettings.style).toBe('sepia');
});
