import { maxBy } from 'es-toolkit';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { keepInheritedPolitics } from './keptPolitics';

const map = generateTestMap();
const [town] = map.politics.settlements;

function inheritDepositIds(depositIds) {
  const settlements = [{ ...town, depositIds }];
  const inherited = { provinceIds: [], countries: [], provinces: [], settlements };
  return keepInheritedPolitics(map, inherited).settlements[0].depositIds;
}

test('an inherited town keeps its deposit, however many region cells lie between them', () => {
  const { id } = maxBy(map.terrain.deposits, ({ x, y }) => Math.hypot(x - town.x, y - town.y));
  expect(inheritDepositIds([id])).toContain(id);
});

test('an inherited town loses a deposit that lies outside the region', () => {
  const absentId = map.terrain.deposits.length;
  expect(inheritDepositIds([absentId])).not.toContain(absentId);
});
