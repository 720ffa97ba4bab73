import {
  catchRefusal,
  createBlockMap,
  findUnit,
  listOwnerNames,
} from '../../test/fixtures/blockMap';
import { removeUnit } from './remove';

function removeByName(rows, name) {
  const map = createBlockMap(rows);
  return removeUnit(map, findUnit(map, name));
}

test('a county goes to the unit with the longest border, summed over that unit’s counties', () => {
  const removed = removeByName(['Aa1* Xa1* Ba1*', '...  Ba2  Ba1'], 'X');
  expect(listOwnerNames(removed, 'country')).toBe('A B B B B');
});

test('interior counties are assigned inward from both sides', () => {
  const removed = removeByName(['Aa1* Xa1* Xa1 Xa1 Xa1 Ba1*'], 'X');
  expect(listOwnerNames(removed, 'country')).toBe('A A A B B B');
});

test('islands and sea floor go to the nearest recipient', () => {
  const removed = removeByName(['Xa1* ... Aa1* Xa1 Xa1 Ba1* Xa1~'], 'X');
  expect(listOwnerNames(removed, 'country')).toBe('A A A B B B');
});

test('a country that is only near by sea receives nothing', () => {
  const removed = removeByName(['Aa1* Xa1* ... ... Xa1 ... Ba1*'], 'X');
  expect(listOwnerNames(removed, 'country')).toBe('A A A B');
});

test('the counties of a removed province can pass to another country', () => {
  const removed = removeByName(['Aa1* Ab1 Ab1 Ba1*'], 'Ab');
  expect(listOwnerNames(removed, 'commandery')).toBe('Aa1 Aa1 Ba1 Ba1');
});

test('a unit without a land neighbour cannot be removed', () => {
  expect(catchRefusal(() => removeByName(['Aa1* Aa1~ Ba1*'], 'B'))).toEqual({
    reason: 'noLandNeighbor',
    entityName: 'B',
  });
});
