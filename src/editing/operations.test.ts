import { createBlockMap } from '../../test/fixtures/blockMap';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { applyOperations, connectSettlements, trimForRouting } from './operations';
import { updatePolitics } from './units';

test('a map trimmed for routing gives the same roads as the whole map', () => {
  const map = updatePolitics(generateTestMap(), { roads: [] });
  const capitalIds = map.politics.countries.map((country) => country.capitalSettlementId);
  const { roads } = connectSettlements(map, capitalIds).politics;
  expect(roads).not.toHaveLength(0);
  expect(connectSettlements(trimForRouting(map), capitalIds).politics.roads).toEqual(roads);
});

test('a refusal in a list of operations names the index of its operation', () => {
  const removal = { type: 'remove', payload: { unitLevel: 'country', unitId: 1 } } as const;
  expect(() => applyOperations(createBlockMap(['Aa1* Ba1*']), [removal, removal])).toThrow(
    'Operation at index 1 (remove): No country has id 1',
  );
});
