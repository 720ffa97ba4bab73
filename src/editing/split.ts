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
import type { Country, PoliticalUnit, Politics, Province } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { NO_CAPITAL } from './capitals';
import { repairHierarchy } from './hierarchy';
import { createRefusalError } from './refusal';
import { requireDryUnit, updateEntity, updatePolitics, type UnitPayload } from './units';

export const PARENT_LEVELS = { province: 'country', commandery: 'province' } as const;
type SplitLevel = keyof typeof PARENT_LEVELS;

function getParent(politics: Politics, level: SplitLevel, unitId: number): Country | Province {
  const { seatCountyId } = getUnit(politics, level, unitId);
  return getCountyOwners(politics, seatCountyId)[PARENT_LEVELS[level]];
}

/** Whether the unit's parent has other dry land, on which it survives the split. */
export function canSplitUnit(map: WorldMap, level: SplitLevel, unitId: number): boolean {
  const { politics, topology } = map;
  const ownerIds = getCountyOwnerIds(politics, level);
  return getUnitCountyIds(
    politics,
    PARENT_LEVELS[level],
    getParent(politics, level, unitId).id,
  ).some((countyId) => ownerIds[countyId] !== unitId && hasDryLand(topology, countyId));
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
export function splitUnit(map: WorldMap, { unitLevel, unitId }: UnitPayload): WorldMap {
  requireDryUnit(map, unitLevel, unitId);
  if (unitLevel === 'country') {
    throw createRefusalError(
      { reason: 'highestLevel' },
      `Cannot split country ${unitId}: unitLevel must be province or commandery`,
    );
  }
  const isProvince = unitLevel === 'province';
  if (!canSplitUnit(map, unitLevel, unitId)) {
    const parent = getParent(map.politics, unitLevel, unitId);
    throw createRefusalError(
      { reason: isProvince ? 'onlyProvince' : 'onlyCommandery', entityName: parent.name },
      `Cannot split ${unitLevel} ${unitId}: it is the only one of ${PARENT_LEVELS[unitLevel]} ${parent.id} with dry land`,
    );
  }
  const changes = isProvince ? splitProvince(map, unitId) : splitCommandery(map, unitId);
  return repairHierarchy(map.politics, updatePolitics(map, changes));
}
