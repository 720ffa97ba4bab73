import { Directory, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { AppState } from 'react-native';

import { createTinyMap } from '../../../test/fakes/tinyMap';
import { createTestProject } from '../../../test/fixtures/generateTestMap';
import {
  getFirstCountryName,
  openStore,
  renameFirstCountry,
} from '../../../test/fixtures/testLibrary';
import { createDeviceFileSystem } from './fileSystem';

jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));

// These tests run on the in-memory native module that expo-file-system ships for Jest.
const fileSystem = createDeviceFileSystem('library');

afterEach(() => {
  jest.useRealTimers();
  AppState.currentState = 'active';
  return fileSystem.delete('');
});

test('a missing directory has no entries', async () => {
  expect(await fileSystem.list('records')).toEqual([]);
});

test('content of several chunks is written whole', async () => {
  const bytes = new Uint8Array(9_000_000).fill(1, 5_000_000);
  await fileSystem.write('maps/large.bin', bytes);
  expect(Buffer.compare(await fileSystem.read('maps/large.bin'), bytes)).toBe(0);
});

test('a large write finishes in the background, where Android runs no timers', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  AppState.currentState = 'background';
  await fileSystem.write('maps/large.bin', new Uint8Array(9_000_000));
  expect(await fileSystem.getUsedBytes()).toBe(9_000_000);
});

test('a file is described by its size and MD5', async () => {
  getInfoAsync.mockImplementation(async (_uri, { md5 }) => ({
    exists: true,
    size: 3,
    md5: md5 && 'ab12',
  }));
  expect(await fileSystem.describe('maps/mask.bin')).toEqual({ size: 3, md5: 'ab12' });
});

test('describing a missing file fails', async () => {
  getInfoAsync.mockResolvedValue({ exists: false, isDirectory: false });
  await expect(fileSystem.describe('maps/mask.bin')).rejects.toThrow('cannot be read');
});

test('a map that is saved, edited and duplicated reads back', async () => {
  const store = openStore(fileSystem);
  await store.save(createTestProject({ id: 'island' }), { map: createTinyMap() });
  await renameFirstCountry(store, 'island', '아르덴');
  const copy = await store.duplicate('island', 'Copy');
  expect(await getFirstCountryName(store, copy.id)).toBe('아르덴');
});

test('deleting the only map frees all space', async () => {
  const store = openStore(fileSystem);
  await store.save(createTestProject({ id: 'island' }), { map: createTinyMap() });
  await store.delete('island');
  expect(new Directory(Paths.document).size).toBe(0);
});
