import { findInvariantViolations } from '@model/invariants';

import {
  createBlockMap,
  findUnit,
  listCapitals,
  listOwnerNames,
  listUnitNames,
} from '../../test/fixtures/blockMap';
import { paintCounties } from './paint';

function paintInto(map, name, countyIds) {
  const { unitLevel, unitId: targetId } = findUnit(map, name);
  return paintCounties(map, { unitLevel, targetId, countyIds });
}

test('a county joins the commandery of the target that it borders', () => {
  const painted = paintInto(createBlockMap(['Aa1* Ab1 Ba1 Ba1*']), 'A', [2]);
  expect(listOwnerNames(painted, 'commandery')).toBe('Aa1 Ab1 Ab1 Ba1');
});

test('a county away from the target joins its nearest commandery', () => {
  const painted = paintInto(createBlockMap(['Ba1 Ba1* Aa1* Aa2 Ba1 Ba1']), 'Aa', [0, 5]);
  expect(listOwnerNames(painted, 'commandery')).toBe('Aa1 Ba1 Aa1 Aa2 Ba1 Aa2');
});

test('painting counties that the target owns returns the same map', () => {
  const map = createBlockMap(['Aa1* Ab1 Ba1*']);
  expect(paintInto(map, 'A', [0, 1])).toBe(map);
});

test('a country that keeps only sea floor disappears', () => {
  const painted = paintInto(createBlockMap(['Aa1* Ba1* Bb1~']), 'A', [1]);
  expect(listUnitNames(painted, 'country')).toEqual(['A']);
  expect(findInvariantViolations(painted)).toEqual([]);
});

test('a country that loses its capital promotes its largest settlement to a city', () => {
  const painted = paintInto(createBlockMap(['Aa1* Ba1* Ba1* Ba1*** Ba1**']), 'A', [1]);
  expect(listCapitals(painted)[1]).toMatchObject({
    name: 'Town 3',
    kind: 'city',
    minZoom: 'overview',
  });
});

test('a country that loses its only settlement founds a capital', () => {
  const painted = paintInto(createBlockMap(['Aa1* Ba1* Ba1']), 'A', [1]);
  expect(listCapitals(painted)[1]).toMatchObject({ countyId: 2, kind: 'city' });
  expect(findInvariantViolations(painted)).toEqual([]);
});

test('an unknown county is refused with a message that names it', () => {
  expect(() => paintInto(createBlockMap(['Aa1* Ba1*']), 'A', [7])).toThrow('No county has id 7');
});
