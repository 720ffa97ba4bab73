import { MAX_NOTE_LENGTH } from '@model/limits';

import {
  catchRefusal,
  createBlockMap,
  findUnit,
  listCapitals,
  listOwnerNames,
  listUnitNames,
} from '../../test/fixtures/blockMap';
import { mergeUnits } from './merge';
import { updatePolitics } from './updates';

const map = createBlockMap(['Aa1* Ab1 Ba1* Ba2 Ca1*']);

function mergeByName(source, sourceName, targetName) {
  const { unitLevel, unitId: sourceId } = findUnit(source, sourceName);
  return mergeUnits(source, { unitLevel, sourceId, targetId: findUnit(source, targetName).unitId });
}

function addNotes(notes) {
  const countries = map.politics.countries.map((country) => ({
    ...country,
    note: notes[country.id],
  }));
  return updatePolitics(map, { countries });
}

test('a merged country hands its provinces over whole', () => {
  const merged = mergeByName(map, 'A', 'B');
  expect(listOwnerNames(merged, 'country')).toBe('B B B B C');
  expect(listOwnerNames(merged, 'province')).toBe('Aa Ab Ba Ba Ca');
});

test('two merged countries keep only the capital of the target', () => {
  expect(listCapitals(mergeByName(map, 'A', 'B')).map(({ name }) => name)).toEqual([
    'Town 2',
    'Town 4',
  ]);
});

test('a merged commandery hands its counties over', () => {
  expect(listOwnerNames(mergeByName(map, 'Ba2', 'Ba1'), 'commandery')).toBe('Aa1 Ab1 Ba1 Ba1 Ca1');
});

test('the parents that a merge leaves empty disappear with it', () => {
  const merged = mergeByName(map, 'Ca1', 'Ba2');
  expect(listUnitNames(merged, 'province')).toEqual(['Aa', 'Ab', 'Ba']);
  expect(listUnitNames(merged, 'country')).toEqual(['A', 'B']);
});

test.each(['C', 'A'])('merging A into %s, which is not its neighbour, is refused', (targetName) => {
  expect(catchRefusal(() => mergeByName(map, 'A', targetName))).toEqual({
    reason: 'notNeighbor',
    entityName: 'A',
  });
});

test('an unknown id is refused with a message that names it', () => {
  expect(() => mergeUnits(map, { unitLevel: 'province', sourceId: 0, targetId: 99 })).toThrow(
    'No province has id 99',
  );
});

test('the note of a merged country joins the note of the target', () => {
  const merged = mergeByName(addNotes(['Ruled by a lich', 'At war']), 'A', 'B');
  expect(merged.politics.countries[0].note).toBe('At war\n\nA: Ruled by a lich');
});

test('a merge is refused when the two notes do not fit together', () => {
  const annotated = addNotes(['a'.repeat(MAX_NOTE_LENGTH), 'At war']);
  expect(catchRefusal(() => mergeByName(annotated, 'A', 'B')).reason).toBe('notesTooLong');
});
