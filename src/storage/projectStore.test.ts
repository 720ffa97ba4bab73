import { isDeepStrictEqual } from 'node:util';

import { prepareRenderData } from '@cartography/renderData';
import { SILENT_CONTEXT } from '@model/jobContext';

import { createTestProject, generateTestMap } from '../../test/fixtures/generateTestMap';
import {
  createTestLibrary,
  findFilePath,
  getFirstCountryName,
  listProjectNames,
  openStore,
  renameFirstCountry,
  TINY_MASK,
} from '../../test/fixtures/testLibrary';

const removeOperation = { type: 'remove', payload: { unitLevel: 'country', unitId: 0 } };
let files, fileSystem, store;

// Jest's own comparison takes seconds on a map's layers.
expect.addEqualityTesters([
  (actual, expected) =>
    ArrayBuffer.isView(actual) ? isDeepStrictEqual(actual, expected) : undefined,
]);

beforeEach(async () => {
  ({ files, fileSystem, store } = await createTestLibrary());
});

describe('saving', () => {
  test('a generated map reads back whole after a restart', async () => {
    const map = generateTestMap();
    await store.save(createTestProject({ id: 'generated' }), { map });
    const stored = await openStore(fileSystem).get('generated');
    expect(stored.map).toEqual(map);
  });

  test('the render data reads back', async () => {
    const renderData = prepareRenderData((await store.get('island')).map, SILENT_CONTEXT);
    await store.update('island', {}, { renderData });
    expect((await store.get('island')).renderData).toEqual(renderData);
  });

  test('the input mask reads back', async () => {
    expect(await store.getMask('island')).toEqual(TINY_MASK);
  });

  test('renaming a project rewrites none of its content', async () => {
    const pathsBefore = [...files.keys()].sort();
    await store.update('island', { name: 'Renamed' });
    expect([...files.keys()].sort()).toEqual(pathsBefore);
  });

  test('an edit rewrites no layer', async () => {
    const elevationPath = findFilePath(files, 'island', 'elevation.bin');
    await renameFirstCountry(store, 'island', 'Arden');
    expect([...files.keys()].filter((path) => /island.*elevation/.test(path))).toEqual([
      elevationPath,
    ]);
  });

  test('two quick updates both take effect', async () => {
    await Promise.all([
      store.update('island', { name: 'Renamed' }),
      store.update('island', { generatorVersion: 7 }),
    ]);
    expect((await store.get('island')).project).toMatchObject({
      name: 'Renamed',
      generatorVersion: 7,
    });
  });

  test('a full disk is reported as storageFull', async () => {
    fileSystem.getAvailableBytes = async () => 0;
    await expect(store.update('island', { name: 'Renamed' })).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  test('a map can be deleted from a full disk', async () => {
    fileSystem.getAvailableBytes = async () => 0;
    await store.delete('island');
    expect([...files.keys()].filter((path) => path.includes('island'))).toEqual([]);
  });

  test('a duplicate outlives its original', async () => {
    const { map } = await store.get('island');
    const copy = await store.duplicate('island', 'Copy');
    await store.delete('island');
    expect((await store.get(copy.id)).map).toEqual(map);
  });
});

describe('undoLastChange', () => {
  test('restores the previous revision after a restart', async () => {
    await renameFirstCountry(store, 'island', 'Arden');
    await renameFirstCountry(store, 'island', 'Brenn');
    await openStore(fileSystem).undoLastChange('island');
    expect(await getFirstCountryName(store, 'island')).toBe('Arden');
  });

  test('leaves no file of the undone revision', async () => {
    const pathsBefore = [...files.keys()].sort();
    await renameFirstCountry(store, 'island', 'Arden');
    await store.undoLastChange('island');
    expect([...files.keys()].sort()).toEqual(pathsBefore);
  });
});

describe('an edit session', () => {
  test('survives a restart', async () => {
    await store.saveEditSession('island', [removeOperation]);
    expect((await openStore(fileSystem).getEditSession('island')).stack).toEqual([removeOperation]);
  });

  test('ends when the map is saved', async () => {
    await store.saveEditSession('island', [removeOperation]);
    await renameFirstCountry(store, 'island', 'Arden');
    expect(await store.getEditSession('island')).toBeUndefined();
  });
});

describe('listing', () => {
  test('reads records only', async () => {
    const reads = [jest.spyOn(fileSystem, 'read'), jest.spyOn(fileSystem, 'readText')];
    await store.list();
    const directories = reads.flatMap((spy) => spy.mock.calls).map(([path]) => path.split('/')[0]);
    expect(new Set(directories)).toEqual(new Set(['records']));
  });

  test.each([
    ['truncated', '{"formatVersion":1,"proj', 'damagedMap'],
    ['from a newer version', '{"formatVersion":2}', 'newerVersion'],
  ])('reports a record that is %s', async (_description, text, reason) => {
    files.set('records/island.json', text);
    expect((await store.list()).unreadableProjects).toEqual([{ id: 'island', reason }]);
  });

  test('reports a map that has lost its record', async () => {
    files.delete('records/island.json');
    expect((await store.list()).unreadableProjects).toEqual([
      { id: 'island', reason: 'damagedMap' },
    ]);
  });

  test('a damaged record hides no other map', async () => {
    files.set('records/island.json', '');
    expect(await listProjectNames(store)).toEqual(['north', 'planet', 'south']);
  });
});

test.each([
  ['elevation.bin', new Uint8Array(8)],
  ['arcOffsets.bin', new Uint8Array(0)],
  ['world.json', '{"grid":null}'],
])('opening a map with an invalid %s reports damagedMap', async (fileName, content) => {
  files.set(findFilePath(files, 'island', fileName), content);
  await expect(store.get('island')).rejects.toMatchObject({ code: 'damagedMap' });
});
