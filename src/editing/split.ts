import { suggestName } from '@generation/names/suggestName';
import { chooseCountryColor } from '@generation/settlement/countryColors';
import { getCountyPosition, getUnitBorders, hasDryLand } from '@model/adjacency';
import { getNextId } from '@model/ids';
import {
  getCountyOwnerIds,
  getCountyOwners,
  getUnit,
  getUnitCountyIds,
  getUnits,
} from '@model/ownership';
import type { Country, PoliticalUnit, Politics } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { NO_CAPITAL } from './capitals';
import { repairHierarchy } from './hierarchy';
import { createRefusalError, type Refusal } from './refusal';
import { requireDryUnit, type UnitPayload } from './units';
import { updateEntity, updatePolitics } from './updates';

/** A split is refused unless the unit has a parent that survives it on other dry land. */
export function findSplitRefusal(
  { politics, topology }: WorldMap,
  { unitLevel, unitId }: UnitPayload,
): Refusal | undefined {
  if (unitLevel === 'country') return { reason: 'highestLevel' };
  const isProvince = unitLevel === 'province';
  const parentLevel = isProvince ? 'country' : 'province';
  const { seatCountyId } = getUnit(politics, unitLevel, unitId);
  const parent = getCountyOwners(politics, seatCountyId)[parentLevel];
  const ownerIds = getCountyOwnerIds(politics, unitLevel);
  const hasOtherLand = getUnitCountyIds(politics, parentLevel, parent.id).some(
    (countyId) => ownerIds[countyId] !== unitId && hasDryLand(topology, countyId),
  );
  if (hasOtherLand) return undefined;
  return { reason: isProvince ? 'onlyProvince' : 'onlyCommandery', entityName: parent.name };
}

function createParent(
  map: WorldMap,
  kind: 'country' | 'province',
  { seatCountyId }: PoliticalUnit,
): PoliticalUnit {
  const [x, y] = getCountyPosition(map, seatCountyId);
  const id = getNextId(getUnits(map.politics, kind));
  return { id, name: suggestName(map, { kind, x, y }, 0), seatCountyId };
}

function splitProvince(map: WorldMap, provinceId: number): Partial<Politics> {
  const { politics } = map;
  const province = getUnit(politics, 'province', provinceId);
  const neighborColors = [provinceId, ...getUnitBorders(map, 'province', provinceId).keys()].map(
    (id) => getUnit(politics, 'country', getUnit(politics, 'province', id).countryId).color,
  );
  const usedColors = politics.countries.map(({ color }) => color);
  const country: Country = {
    ...createParent(map, 'country', province),
    color: chooseCountryColor(neighborColors, usedColors),
    capitalSettlementId: NO_CAPITAL,
    cultureId: getUnit(politics, 'country', province.countryId).cultureId,
  };
  return {
    countries: [...politics.countries, country],
    provinces: updateEntity(politics.provinces, provinceId, { countryId: country.id }),
  };
}

function splitCommandery(map: WorldMap, commanderyId: number): Partial<Politics> {
  const { provinces, commanderies } = map.politics;
  const commandery = getUnit(map.politics, 'commandery', commanderyId);
  const { countryId } = getUnit(map.politics, 'province', commandery.provinceId);
  const province = { ...createParent(map, 'province', commandery), countryId };
  return {
    provinces: [...provinces, province],
    commanderies: updateEntity(commanderies, commanderyId, { provinceId: province.id }),
  };
}

/** Makes a province a new country, or a commandery a new province. */
export function splitUnit(map: WorldMap, payload: UnitPayload): WorldMap {
  const { unitLevel, unitId } = payload;
  requireDryUnit(map, unitLevel, unitId);
  const refusal = findSplitRefusal(map, payload);
  if (refusal) {
    const cause =
      refusal.reason === 'highestLevel'
        ? 'only a province or commandery can split off'
        : `its parent has no other ${unitLevel} with dry land`;
    throw createRefusalError(refusal, `Cannot split ${unitLevel} ${unitId}: ${cause}`);
  }
  const split = unitLevel === 'province' ? splitProvince : splitCommandery;
  return repairHierarchy(map.politics, updatePolitics(map, split(map, unitId)));
}
