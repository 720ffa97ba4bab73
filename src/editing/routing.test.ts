import { createRoutingRequest, routeNewRoads } from '@generation/roads/updateRoads';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { connectSettlements } from './routing';
import { updatePolitics } from './updates';

test('routing on a trimmed map gives the same roads as on the whole map', () => {
  const map = updatePolitics(generateTestMap(), { roads: [] });
  const capitalIds = map.politics.countries.map((country) => country.capitalSettlementId);
  const expectedRoads = routeNewRoads({ ...createRoutingRequest(map, capitalIds), geography: map });
  expect(expectedRoads).not.toHaveLength(0);
  expect(connectSettlements(map, capitalIds).politics.roads).toEqual(expectedRoads);
});
