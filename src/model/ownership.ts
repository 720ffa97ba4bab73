import { range } from 'es-toolkit';

import { groupByNumber } from './grouping';
import { getById, memoizeByIdentity } from './memoize';
import type { Commandery, Country, County, Politics, Province, UnitLevel } from './politics';

export interface UnitByLevel {
  country: Country;
  province: Province;
  commandery: Commandery;
}

export function getUnits<Level extends UnitLevel>(
  politics: Politics,
  level: Level,
): UnitByLevel[Level][] {
  const unitsByLevel: { [Key in UnitLevel]: UnitByLevel[Key][] } = {
    country: politics.countries,
    province: politics.provinces,
    commandery: politics.commanderies,
  };
  return unitsByLevel[level];
}

export function getUnit<Level extends UnitLevel>(
  politics: Politics,
  level: Level,
  unitId: number,
): UnitByLevel[Level] {
  return getById(getUnits(politics, level), unitId);
}

const getCommanderyIds = memoizeByIdentity(
  (counties: County[]): Int32Array => new Int32Array(counties.map((county) => county.commanderyId)),
);

/** Only a map that breaks the invariants has such an owner. */
const UNRESOLVED_ID = -1;

/** Makes a memoized step up the chain, from each county's unit to the parent of that unit. */
function createParentLookup<Unit extends { id: number }>(
  getParentId: (unit: Unit) => number,
): (unitIds: Int32Array) => (units: Unit[]) => Int32Array {
  return memoizeByIdentity((unitIds) =>
    memoizeByIdentity((units) => {
      const parentIds = new Map<number, number>();
      units.forEach((unit) => parentIds.set(unit.id, getParentId(unit)));
      return unitIds.map((unitId) => parentIds.get(unitId) ?? UNRESOLVED_ID);
    }),
  );
}

const getProvinceIds = createParentLookup((commandery: Commandery) => commandery.provinceId);
const getCountryIds = createParentLookup((province: Province) => province.countryId);

/** By county id, the id of the unit at `level` that owns the county. */
export function getCountyOwnerIds(politics: Politics, level: UnitLevel): Int32Array {
  const commanderyIds = getCommanderyIds(politics.counties);
  if (level === 'commandery') return commanderyIds;
  const provinceIds = getProvinceIds(commanderyIds)(politics.commanderies);
  return level === 'province' ? provinceIds : getCountryIds(provinceIds)(politics.provinces);
}

export function getCountyOwners(politics: Politics, countyId: number): UnitByLevel {
  const commandery = getById(politics.commanderies, politics.counties[countyId].commanderyId);
  const province = getById(politics.provinces, commandery.provinceId);
  return { commandery, province, country: getById(politics.countries, province.countryId) };
}

/** The country that a unit is, or belongs to. */
export function getUnitCountry(politics: Politics, level: UnitLevel, unitId: number): Country {
  return getCountyOwners(politics, getUnit(politics, level, unitId).seatCountyId).country;
}

const groupCountyIds = memoizeByIdentity((ownerIds: Int32Array) =>
  groupByNumber(range(ownerIds.length), (countyId) => ownerIds[countyId]),
);

/** In ascending order, counties under water included. */
export function getUnitCountyIds(politics: Politics, level: UnitLevel, unitId: number): number[] {
  return groupCountyIds(getCountyOwnerIds(politics, level)).get(unitId) ?? [];
}

export function getCapitalIds({ countries }: Politics): Set<number> {
  return new Set(countries.map((country) => country.capitalSettlementId));
}
