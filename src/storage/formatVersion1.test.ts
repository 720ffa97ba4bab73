import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, posix, sep } from 'node:path';

import { findStructuralDefects } from '@model/structuralDefects';

import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { createMemoryReader } from '../../test/fakes/memoryFiles';
import {
  getFirstCountryName,
  listProjectNames,
  openStore,
  TINY_MASK,
} from '../../test/fixtures/testLibrary';

// These files stand for those on users' phones. If a test fails, add a migration: never rewrite them.
const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/format-1');

function readFiles(directory) {
  const paths = readdirSync(directory, { recursive: true }).filter((path) =>
    statSync(join(directory, path)).isFile(),
  );
  return new Map(
    paths.map((path) => [
      path.replaceAll(sep, posix.sep),
      new Uint8Array(readFileSync(join(directory, path))),
    ]),
  );
}

let store;

beforeEach(() => {
  store = openStore(createKeyValueFileSystem(readFiles(join(FIXTURE_DIRECTORY, 'library'))));
});

test('every project is listed', async () => {
  expect(await listProjectNames(store)).toEqual(['failed', 'island', 'planet', 'region']);
});

test.each(['island', 'planet', 'region'])('the %s opens without defects', async (id) => {
  expect(findStructuralDefects((await store.get(id)).map)).toEqual([]);
});

test('a landmark keeps its note and stays secret', async () => {
  const { map } = await store.get('island');
  expect(map.landmarks).toMatchObject([{ note: 'A lich sleeps here.', isSecret: true }]);
});

test('the input mask is read', async () => {
  expect(await store.getMask('island')).toEqual(TINY_MASK);
});

test('pending edits are read', async () => {
  const { stack } = await store.getEditSession('island');
  expect(stack.map(({ type }) => type)).toEqual(['rename', 'merge', 'split', 'paint']);
});

test("a region's last rename can be undone on its planet", async () => {
  await store.undoLastChange('region');
  expect(await getFirstCountryName(store, 'planet')).toBe('Westmark');
});

test('the backup is imported', async () => {
  const reader = createMemoryReader(readFileSync(join(FIXTURE_DIRECTORY, 'backup.landfold')));
  const projects = await store.importBackup(reader);
  expect(projects.map(({ name }) => name).sort()).toEqual(['island', 'planet', 'region']);
});
