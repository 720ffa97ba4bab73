import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { connectSettlements, trimForRouting } from './routing';
import { updatePolitics } from './updates';

test('a map trimmed for routing gives the same roads as the whole map', () => {
  const map = updatePolitics(generateTestMap(), { roads: [] });
  const capitalIds = map.politics.countries.map((country) => country.capitalSettlementId);
  const { roads } = connectSettlements(map, capitalIds).politics;
  expect(roads).not.toHaveLength(0);
  expect(connectSettlements(trimForRouting(map), capitalIds).politics.roads).toEqual(roads);
});
