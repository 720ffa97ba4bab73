import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { popOperation, pushOperation, replayOperations } from '@editing/history';
import { applyOperation, applyOperations } from '@editing/operations';
import { changeSeaLevel, getSeaLevelRange } from '@editing/seaLevel';
import { regeneratePolitics, setVillageDensity } from '@editing/settlements';
import { getDryCountyIds } from '@editing/units';
import { createRandom } from '@generation/random';
import { getEntities, NAMED_ENTITY_KINDS } from '@model/entities';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { getUnits } from '@model/ownership';
import { UNIT_LEVELS, VILLAGE_DENSITIES } from '@model/politics';
import { isFlooded } from '@model/water';

import { createKeyValueFileSystem } from '../dev/keyValueFileSystem';
import { createRandomOperation, OPERATION_TYPES } from '../dev/randomOperation';
import { catchRefusal } from './fixtures/blockMap';
import { createTestProject, generateTestMap } from './fixtures/generateTestMap';
import { openStore } from './fixtures/testLibrary';

const RUN_OPTIONS = { seed: 20270108, numRuns: 6, endOnFailure: true };
const project = createTestProject();

/** The changes that the sheets make. Each takes the map and a random stream. */
const SHEET_CHANGES = {
  seaLevel(map, random) {
    const { min, max } = getSeaLevelRange(map.seaLevel);
    const seaLevel = Math.round(random.nextInRange(min, max));
    const change = { seaLevel, shouldRegeneratePolitics: random.pickItem([true, false]) };
    let changed = map;
    catchRefusal(() => (changed = changeSeaLevel(map, change, SILENT_CONTEXT)));
    return changed;
  },
  regenerate: (map) => regeneratePolitics(map, SILENT_CONTEXT),
  villages: (map, random) =>
    setVillageDensity(map, random.pickItem(VILLAGE_DENSITIES), SILENT_CONTEXT),
  renameLabel(map, random) {
    const unitLevel = random.pickItem(
      NAMED_ENTITY_KINDS.filter((kind) => getEntities(map, kind).length > 0),
    );
    const { id: unitId } = random.pickItem(getEntities(map, unitLevel));
    return applyOperation(map, {
      type: 'rename',
      payload: { unitLevel, unitId, name: `Label ${random.nextSeed()}` },
    });
  },
};

function createStepsArbitrary(types: readonly string[], length: number) {
  const step = fc.record({
    type: fc.constantFrom(...types),
    level: fc.constantFrom(...UNIT_LEVELS),
    seed: fc.nat(),
  });
  return fc.noBias(fc.array(step, { minLength: length, maxLength: length }));
}

const regionSteps = createStepsArbitrary(OPERATION_TYPES, 30);
const ALL_TYPES = [...OPERATION_TYPES, ...Object.keys(SHEET_CHANGES)];

function applyStep(map, { type, level, seed }) {
  const random = createRandom(seed, type);
  if (type in SHEET_CHANGES) return SHEET_CHANGES[type](map, random);
  const operation = createRandomOperation(map, type, level, random);
  return operation ? applyOperations(map, [operation]) : map;
}

function pushStep(history, { type, level, seed }) {
  const operation = createRandomOperation(history.map, type, level, createRandom(seed, type));
  return operation ? pushOperation(history, operation) : history;
}

/** Saves through the real project store, and returns the store as it opens after a restart. */
async function saveAndRestart(map, pendingOperations = []) {
  const fileSystem = createKeyValueFileSystem(new Map());
  const store = openStore(fileSystem);
  await store.save(project, { map });
  await store.saveEditSession(project.id, pendingOperations);
  return openStore(fileSystem);
}

/** Jest's own comparison takes seconds on a map's layers, so it runs only to describe a difference. */
function expectEqual(actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

function listEditedPlacesOnLand(map) {
  const units = UNIT_LEVELS.flatMap((level) =>
    getUnits(map.politics, level).filter(({ id }) => getDryCountyIds(map, level, id).length > 0),
  );
  const settlements = map.politics.settlements.filter((settlement) => !isFlooded(map, settlement));
  return [...units, ...settlements]
    .filter(({ isUserEdited }) => isUserEdited)
    .map(({ name, color }) => `${name} ${color}`)
    .sort();
}

test('the invariants hold after each step of any sequence of edits', () => {
  const property = fc.property(createStepsArbitrary(ALL_TYPES, 16), (steps) => {
    let map = generateTestMap();
    for (const step of steps) {
      map = applyStep(map, step);
      expect({ step, violations: findInvariantViolations(map) }).toEqual({ step, violations: [] });
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

test('Undo restores each earlier state exactly', () => {
  const property = fc.property(regionSteps, (steps) => {
    let history = { map: generateTestMap(), entries: [] };
    const snapshots = [];
    for (const step of steps) {
      snapshots[history.entries.length] = JSON.stringify(history.map.politics);
      history = pushStep(history, step);
    }
    while (history.entries.length > 0) {
      history = popOperation(history);
      expect(JSON.stringify(history.map.politics)).toBe(snapshots[history.entries.length]);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a save and reload in the middle of a sequence changes nothing', async () => {
  const halves = [createStepsArbitrary(ALL_TYPES, 4), createStepsArbitrary(ALL_TYPES, 4)] as const;
  const property = fc.asyncProperty(...halves, async (firstSteps, laterSteps) => {
    const map = firstSteps.reduce(applyStep, generateTestMap());
    const { map: reloadedMap } = await (await saveAndRestart(map)).get(project.id);
    expectEqual(laterSteps.reduce(applyStep, reloadedMap), laterSteps.reduce(applyStep, map));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('pending edits replay to the same politics after a restart', async () => {
  const property = fc.asyncProperty(regionSteps, async (steps) => {
    const history = steps.reduce(pushStep, { map: generateTestMap(), entries: [] });
    const store = await saveAndRestart(
      generateTestMap(),
      history.entries.map(({ operation }) => operation),
    );
    const { map } = await store.get(project.id);
    const { stack } = await store.getEditSession(project.id);
    expectEqual(replayOperations(map, stack, SILENT_CONTEXT).map.politics, history.map.politics);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('Re-place keeps the name and colour of every edited place that has dry land', () => {
  const steps = createStepsArbitrary(['rename', 'renameLabel', 'paint', 'split'], 24);
  const property = fc.property(steps, createStepsArbitrary(['seaLevel'], 1), (edits, flood) => {
    const map = [...edits, ...flood].reduce(applyStep, generateTestMap());
    expect(listEditedPlacesOnLand(regeneratePolitics(map, SILENT_CONTEXT))).toEqual(
      listEditedPlacesOnLand(map),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});
