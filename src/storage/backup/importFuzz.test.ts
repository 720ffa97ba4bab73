import fc from 'fast-check';

import { JSON_SECTIONS } from '@export/formats';
import { exportJson } from '@export/jsonExport';
import { SILENT_CONTEXT } from '@model/jobContext';

import { createKeyValueFileSystem } from '../../../dev/keyValueFileSystem';
import { createMemoryReader } from '../../../test/fakes/memoryFiles';
import { rewriteEntry, rewriteManifest } from '../../../test/fixtures/backupBytes';
import { createBackup, createTestLibrary, openStore } from '../../../test/fixtures/testLibrary';

const FUZZ_SETTINGS = { seed: 20270108, numRuns: 500 };
const REFUSAL_CODES = ['notABackup', 'damagedBackup', 'newerVersion', 'backupTooLarge'];

const selector = fc.nat({ max: 1_000_000 });
const replacementValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer({ min: -2, max: 40 }),
  fc.constant(undefined),
);

let backup;

beforeAll(async () => {
  backup = await createBackup((await createTestLibrary()).store, ['island', 'north']);
});

/** Replaces one value, at any depth, of a parsed JSON document. */
function replaceValue(document, valueSelector, value) {
  const listSlots = (parent) =>
    Object.entries(parent).flatMap(([key, child]) => [
      { parent, key },
      ...(child && typeof child === 'object' ? listSlots(child) : []),
    ]);
  const slots = listSlots(document);
  const { parent, key } = slots[valueSelector % slots.length];
  parent[key] = value;
  return document;
}

/** An import either is refused and leaves no file, or gives maps that open and export. */
async function expectRefusalOrUsableMaps(bytes) {
  const files = new Map();
  const store = openStore(createKeyValueFileSystem(files));
  const [result] = await Promise.allSettled([store.importBackup(createMemoryReader(bytes))]);
  if (result.status === 'rejected') {
    expect(REFUSAL_CODES).toContain(result.reason.code);
    expect(files.size).toBe(0);
    return;
  }
  for (const { id } of result.value) {
    const { project, map } = await store.get(id);
    expect(() =>
      exportJson({ project, map, sections: JSON_SECTIONS }, SILENT_CONTEXT),
    ).not.toThrow();
  }
}

test('the unchanged backup imports', async () => {
  const store = openStore(createKeyValueFileSystem(new Map()));
  expect(await store.importBackup(createMemoryReader(backup))).toHaveLength(2);
});

test.each([
  ['truncation', [selector], (length) => backup.subarray(0, length % backup.length)],
  [
    'a changed byte',
    [selector, fc.nat(255)],
    (offset, byte) =>
      Buffer.from(backup).fill(byte, offset % backup.length, (offset % backup.length) + 1),
  ],
  [
    'a changed manifest value',
    [selector, replacementValue],
    (valueSelector, value) =>
      rewriteManifest(backup, (manifest) => replaceValue(manifest, valueSelector, value)),
  ],
  [
    'a changed JSON value with a valid checksum',
    [fc.constantFrom('world.json', 'terrain.json'), selector, replacementValue],
    (name, valueSelector, value) =>
      rewriteEntry(backup, name, (content) =>
        Buffer.from(JSON.stringify(replaceValue(JSON.parse(content), valueSelector, value))),
      ),
  ],
  [
    'a changed array byte with a valid checksum',
    [
      fc.constantFrom(
        'countyId.bin',
        'arcOffsets.bin',
        'arcLeftCountyIds.bin',
        'arcRightCountyIds.bin',
        'coordinates.bin',
      ),
      selector,
      fc.nat(255),
    ],
    (name, offset, byte) =>
      rewriteEntry(backup, name, (content) =>
        content.fill(byte, offset % content.length, (offset % content.length) + 1),
      ),
  ],
])('the import reader survives %s', async (_description, arbitraries, corruptBackup) => {
  await fc.assert(
    fc.asyncProperty(...arbitraries, (...values) =>
      expectRefusalOrUsableMaps(corruptBackup(...values)),
    ),
    FUZZ_SETTINGS,
  );
});
