import { DISTANCE_UNITS } from '@model/viewSettings';

import { findHexSizeIndex, getHexSizeKm, getHexSizeUnit, HEX_SIZES } from './hexSizes';

test.each(DISTANCE_UNITS)('every size chosen in %s is shown again in that unit', (unit) => {
  const units = HEX_SIZES.map((_, index) => getHexSizeUnit(getHexSizeKm(index, unit)));
  expect(new Set(units)).toEqual(new Set([unit]));
});

test('the size in miles nearest to 10 km is 6', () => {
  expect(HEX_SIZES[findHexSizeIndex(10, 'mi')]).toBe(6);
});
