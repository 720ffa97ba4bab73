import { zipSync } from 'fflate';

import { throwIfAborted } from '@model/errors';
import { MAX_BACKUP_BYTES } from '@model/limits';

import { createMemoryReader } from '../../../test/fakes/memoryFiles';
import { rewriteEntry, rewriteManifest } from '../../../test/fixtures/backupBytes';
import {
  createBackup,
  createTestLibrary,
  findFilePath,
  getFirstCountryName,
  listProjectNames,
  renameFirstCountry,
  TINY_MASK,
} from '../../../test/fixtures/testLibrary';
import { createProjectStore } from '../projectStore';
import { encodeMarker, MARKER_SIZE } from './archive';

let files, fileSystem, store;

beforeEach(async () => {
  ({ files, fileSystem, store } = await createTestLibrary());
});

async function importBackupOf(ids) {
  return store.importBackup(createMemoryReader(await createBackup(store, ids)));
}

test('an imported map equals the exported one', async () => {
  const [imported] = await importBackupOf(['island']);
  expect((await store.get(imported.id)).map).toEqual((await store.get('island')).map);
});

test('a backup holds the input mask', async () => {
  const [imported] = await importBackupOf(['island']);
  expect(await store.getMask(imported.id)).toEqual(TINY_MASK);
});

test('a name of multi-byte characters survives a backup', async () => {
  await store.update('island', { name: '새벽 "🏰"' });
  expect(await importBackupOf(['island'])).toMatchObject([{ name: '새벽 "🏰"' }]);
});

test('an import overwrites no map', async () => {
  await importBackupOf(['island']);
  expect(await listProjectNames(store)).toEqual(['island', 'island', 'north', 'planet', 'south']);
});

test('imported regions are linked to the imported planet', async () => {
  const [planet, ...regions] = await importBackupOf(['planet']);
  expect(regions.map(({ parentPlanetId }) => parentPlanetId)).toEqual([planet.id, planet.id]);
});

test('a region backed up alone stands alone with the latest names of its planet', async () => {
  await renameFirstCountry(store, 'planet', 'Arden');
  const [region] = await importBackupOf(['north']);
  expect(region.parentPlanetId).toBeUndefined();
  expect(await getFirstCountryName(store, region.id)).toBe('Arden');
});

test('an export names the damaged maps that it leaves out', async () => {
  files.delete(findFilePath(files, 'island', 'biome.bin'));
  const summary = await store.exportBackup(['island', 'planet'], { write: async () => undefined });
  expect(summary.damagedMapNames).toEqual(['island']);
});

test.each([
  ['mask.bin', (content) => content.slice(1)],
  ['elevation.bin', (content) => content.slice().fill(0xff)],
])(
  'a damaged %s does not keep the rest of a backup from being imported',
  async (fileName, corruptContent) => {
    const path = findFilePath(files, 'island', fileName);
    files.set(path, corruptContent(files.get(path)));
    expect(await importBackupOf(['island', 'planet'])).toHaveLength(3);
  },
);

test('an export that is cancelled during a validation reports no damage', async () => {
  const controller = new AbortController();
  const findMapDefects = async (_map, signal) => {
    controller.abort();
    throwIfAborted(signal);
  };
  const cancellingStore = createProjectStore({ fileSystem, findMapDefects });
  const result = cancellingStore.exportBackup(
    ['island'],
    { write: jest.fn() },
    { signal: controller.signal },
  );
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('a cancelled import changes nothing', async () => {
  const reader = createMemoryReader(await createBackup(store, ['planet']));
  const filesBefore = new Map(files);
  const controller = new AbortController();
  const result = store.importBackup(reader, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  });
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(files).toEqual(filesBefore);
});

test('a file above the size limit is refused', async () => {
  const reader = {
    ...createMemoryReader(await createBackup(store, ['island'])),
    size: MAX_BACKUP_BYTES + 1,
  };
  await expect(store.importBackup(reader)).rejects.toMatchObject({ code: 'backupTooLarge' });
});

function editFirstEntry(backup, changes) {
  return rewriteManifest(backup, ({ maps }) => Object.assign(maps[0].entries[0], changes));
}

test.each([
  ['an empty file', 'notABackup', () => Buffer.alloc(0)],
  ['a foreign file', 'notABackup', () => Buffer.from('{"formatVersion":1,"map":{}}')],
  [
    'a zipped backup',
    'zippedBackup',
    (backup) => zipSync({ 'Maps.landfold': new Uint8Array(backup) }),
  ],
  ['a truncated file', 'damagedBackup', (backup) => backup.subarray(0, -1)],
  [
    'a newer version',
    'newerVersion',
    (backup) => Buffer.concat([encodeMarker(2), backup.subarray(MARKER_SIZE)]),
  ],
  ['a changed byte', 'damagedBackup', (backup) => backup.fill(backup[100] ^ 1, 100, 101)],
  ['an oversized entry', 'backupTooLarge', (backup) => editFirstEntry(backup, { size: 2 ** 30 })],
  [
    'an entry whose path leaves the archive',
    'damagedBackup',
    (backup) => editFirstEntry(backup, { name: '../../../records/island.json' }),
  ],
  ['a missing layer', 'damagedBackup', (backup) => editFirstEntry(backup, { name: 'other.bin' })],
  [
    'an elevation that is not a number',
    'damagedBackup',
    (backup) => rewriteEntry(backup, 'elevation.bin', (content) => content.fill(0xff)),
  ],
])('%s is refused as %s and changes nothing', async (_description, code, corruptBackup) => {
  const reader = createMemoryReader(corruptBackup(await createBackup(store, ['island'])));
  const filesBefore = new Map(files);
  await expect(store.importBackup(reader)).rejects.toMatchObject({ code });
  expect(files).toEqual(filesBefore);
});
