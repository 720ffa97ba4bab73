import { paintCounties } from '@editing/paint';

import { createBlockMap } from '../../../test/fixtures/blockMap';
import { getCountryOutlines } from './outlines';

test('the outlines after an edit equal those traced anew', () => {
  const map = createBlockMap(['Aa1* Ba1 Ba1* Ca1*']);
  getCountryOutlines(map);
  const edited = paintCounties(map, { unitLevel: 'country', targetId: 0, countyIds: [1] });
  const uncached = { ...edited, topology: { ...edited.topology } };
  expect(getCountryOutlines(edited)).toEqual(getCountryOutlines(uncached));
});
