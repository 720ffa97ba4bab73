import { getUnitBorders } from '@model/adjacency';
import { SILENT_CONTEXT } from '@model/jobContext';
import { isFlooded } from '@model/water';

import { catchRefusal, createBlockMap } from '../../test/fixtures/blockMap';
import { changeSeaLevel, getSeaLevelRange } from './seaLevel';

function setSeaLevel(map, seaLevel, shouldRegeneratePolitics = false) {
  return changeSeaLevel(map, { seaLevel, shouldRegeneratePolitics }, SILENT_CONTEXT);
}

test('a rise floods low settlements without removing them', () => {
  const raised = setSeaLevel(createBlockMap(['Aa1* Aa1*_']), 100);
  expect(raised.politics.settlements.map((town) => isFlooded(raised, town))).toEqual([false, true]);
});

test('+100 m then -100 m restores the map', () => {
  const map = createBlockMap(['Aa1* Ab1*_ Ba1*']);
  expect(setSeaLevel(setSeaLevel(map, 100), 0)).toEqual(map);
});

test('a fall makes neighbours of countries that a strait separated', () => {
  const map = createBlockMap(['Aa1* Aa1~ Ba1*']);
  expect(getUnitBorders(map, 'country', 0).has(1)).toBe(false);
  expect(getUnitBorders(setSeaLevel(map, -100), 'country', 0).has(1)).toBe(true);
});

test('a level that floods a whole country is refused with its name', () => {
  expect(catchRefusal(() => setSeaLevel(createBlockMap(['Aa1* Ba1*_']), 100))).toEqual({
    reason: 'countryFlooded',
    entityName: 'B',
  });
});

test('Re-place accepts a level that floods a whole country', () => {
  const raised = setSeaLevel(createBlockMap(['Aa1* Ba1*_']), 100, true);
  expect(raised.politics.countries).toHaveLength(1);
});

test('a level that leaves too little land is refused even with Re-place', () => {
  expect(catchRefusal(() => setSeaLevel(createBlockMap(['Aa1*']), 300, true))).toEqual({
    reason: 'tooLittleLand',
  });
});

test.each([401, -401, 12.5])('a sea level of %s m is refused', (seaLevel) => {
  expect(catchRefusal(() => setSeaLevel(createBlockMap(['Aa1*']), seaLevel)).reason).toBe(
    'seaLevelOutOfRange',
  );
});

test('one step reaches 200 m either way', () => {
  expect(getSeaLevelRange(0)).toEqual({ min: -200, max: 200 });
});

test('a step ends at most 400 m from the original level', () => {
  expect(getSeaLevelRange(300)).toEqual({ min: 100, max: 400 });
});
