import { createHash } from 'node:crypto';

import { mapValues, range } from 'es-toolkit';

import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { createMemoryReader } from '../../test/fakes/memoryFiles';
import { createTinyMap } from '../../test/fakes/tinyMap';
import { createTestProject } from '../../test/fixtures/generateTestMap';
import {
  createBackup,
  createTestLibrary,
  openStore,
  renameFirstCountry,
} from '../../test/fixtures/testLibrary';

const ID_OR_TIMESTAMP = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** `fails` breaks one call; `stops` breaks that call and every later one, as when the app is killed. */
const FAULT_MODELS = {
  fails: (stepIndex, faultIndex) => stepIndex === faultIndex,
  stops: (stepIndex, faultIndex) => stepIndex >= faultIndex,
};

let initialFiles, backupBytes;

const OPERATIONS = {
  'saving a new map': (store) =>
    store.save(createTestProject({ id: 'new' }), { map: createTinyMap() }),
  'saving an edit': (store) => renameFirstCountry(store, 'island', 'Brenn'),
  'saving a rename that reaches the planet': (store) => renameFirstCountry(store, 'south', 'Brenn'),
  'undoing a change': (store) => store.undoLastChange('north'),
  'duplicating a planet': (store) => store.duplicate('planet', 'Copy'),
  'deleting a planet with its regions': (store) => store.delete('planet'),
  'deleting a planet without its regions': (store) => store.delete('planet', { keepRegions: true }),
  'importing a planet': (store) => store.importBackup(createMemoryReader(backupBytes)),
};

/** Every file and its content, without the ids and timestamps that differ between runs. */
function getStateHash(files) {
  const lines = [...files].map(([path, content]) =>
    `${path} ${typeof content === 'string' ? content : createHash('md5').update(content).digest('hex')}`.replace(
      ID_OR_TIMESTAMP,
      '',
    ),
  );
  return createHash('md5').update(lines.sort().join('\n')).digest('hex');
}

/** Runs the operation with faults, restarts the store, and describes the result. */
async function runWithFaults(operation, isFaultyStep) {
  const files = new Map(initialFiles);
  const fileSystem = createKeyValueFileSystem(files);
  let stepCount = 0;
  const faultyFileSystem = mapValues(fileSystem, (call, callName) => async (path, argument) => {
    if (!isFaultyStep(stepCount++)) return call(path, argument);
    if (callName === 'write') await call(path, argument.slice(0, argument.length / 2));
    throw new Error(`Injected fault in ${callName}`);
  });
  const store = openStore({ ...faultyFileSystem, yieldToEvents: fileSystem.yieldToEvents });
  const [{ status }] = await Promise.allSettled([operation(store)]);
  await openStore(fileSystem).list();
  return { status, stepCount, stateHash: getStateHash(files) };
}

beforeAll(async () => {
  const { files, store } = await createTestLibrary();
  await renameFirstCountry(store, 'island', 'Arden');
  await renameFirstCountry(store, 'north', 'Arden');
  initialFiles = files;
  backupBytes = await createBackup(store, ['planet']);
});

describe.each(Object.entries(FAULT_MODELS))(
  'when the file system %s at any step',
  (_name, isFaulty) => {
    test.each(Object.entries(OPERATIONS))(
      '%s leaves exactly the old or the new files',
      async (_description, operation) => {
        const { stepCount, stateHash: newHash } = await runWithFaults(operation, () => false);
        const stateNames = { [getStateHash(initialFiles)]: 'old', [newHash]: 'new' };

        const outcomes = new Set();
        for (const faultIndex of range(stepCount)) {
          const { status, stateHash } = await runWithFaults(operation, (stepIndex) =>
            isFaulty(stepIndex, faultIndex),
          );
          const stateName = stateNames[stateHash] ?? `mixed at step ${faultIndex}`;
          outcomes.add(stateName === 'old' ? `old and ${status}` : stateName);
        }
        expect(outcomes).toEqual(new Set(['old and rejected', 'new']));
      },
    );
  },
);

test('a plan that a power cut left empty is discarded', async () => {
  const files = new Map([...initialFiles, ['staging/0', ''], ['staging/plan.json', '']]);
  await openStore(createKeyValueFileSystem(files)).list();
  expect(files).toEqual(initialFiles);
});
