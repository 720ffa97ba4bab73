import { FIRST_PLANET_ID } from '@model/ids';

import { createTinyMap } from '../../test/fakes/tinyMap';
import {
  createTestLibrary,
  getFirstCountryName,
  listProjectNames,
  renameFirstCountry,
} from '../../test/fixtures/testLibrary';

let files, store;

beforeEach(async () => {
  ({ files, store } = await createTestLibrary());
});

test.each(['planet', 'south'])('a rename in one region shows in %s', async (projectId) => {
  await renameFirstCountry(store, 'north', 'Arden');
  expect(await getFirstCountryName(store, projectId)).toBe('Arden');
});

test('undoing a rename in a region restores the name on the planet', async () => {
  await renameFirstCountry(store, 'north', 'Arden');
  await store.undoLastChange('north');
  expect(await getFirstCountryName(store, 'planet')).toBe('Westmark');
});

test('undoing a rename in a region keeps a later rename of the same country', async () => {
  await renameFirstCountry(store, 'north', 'Arden');
  await renameFirstCountry(store, 'planet', 'Brenn');
  await store.undoLastChange('north');
  expect(await getFirstCountryName(store, 'planet')).toBe('Brenn');
});

test('undoing another change keeps a rename made in a neighbouring region', async () => {
  await renameFirstCountry(store, 'south', 'Arden');
  const { map } = await store.get('north');
  await store.update('north', {}, { map: { ...map, landmarks: [] }, change: 'place' });
  await store.undoLastChange('north');
  expect(await getFirstCountryName(store, 'north')).toBe('Arden');
});

test('the related names include those that only another region has', async () => {
  await store.update('south', {}, { map: createTinyMap() });
  await renameFirstCountry(store, 'south', 'Arden');
  expect(await store.listRelatedNames('north', { kind: 'country', id: FIRST_PLANET_ID })).toContain(
    'Arden',
  );
});

test('deleting a planet deletes its regions', async () => {
  await store.delete('planet');
  expect(await listProjectNames(store)).toEqual(['island']);
});

test('a kept region stands alone with the latest names of its planet', async () => {
  await renameFirstCountry(store, 'planet', 'Arden');
  await store.delete('planet', { keepRegions: true });
  expect((await store.get('north')).project.parentPlanetId).toBeUndefined();
  expect(await getFirstCountryName(store, 'north')).toBe('Arden');
});

test('deleting an unreadable planet keeps its regions', async () => {
  files.set('records/planet.json', '');
  await store.delete('planet');
  expect(await listProjectNames(store)).toEqual(['island', 'north', 'south']);
});

test('a region opens although its planet is damaged', async () => {
  files.set('records/planet.json', '');
  expect(await getFirstCountryName(store, 'north')).toBe('Westmark');
});

test('duplicating a planet copies its regions', async () => {
  const copy = await store.duplicate('planet', 'Copy');
  const { projects } = await store.list();
  expect(projects.filter(({ parentPlanetId }) => parentPlanetId === copy.id)).toHaveLength(2);
});
