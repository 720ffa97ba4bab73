import { differenceBy } from 'es-toolkit';

import { UNNAMED } from '@generation/settlement/draftSettlement';
import { getNextId, isPlanetId } from '@model/ids';
import { indexById } from '@model/memoize';
import { getNameKey } from '@model/names';
import { getCountyOwners, getUnitCountyIds } from '@model/ownership';
import type { Politics, SubmergedProvince } from '@model/politics';

/** The user may have given the name of a submerged entity to another meanwhile. */
function selectUniquelyNamed<Entity extends { name: string }>(
  submerged: Entity[],
  current: { name: string }[],
): Entity[] {
  return differenceBy(submerged, current, ({ name }) => getNameKey(name));
}

/** A county stays with a unit that the user made, and with one whose seat it is. */
function canReturnCounty(politics: Politics, countyId: number): boolean {
  const { province, country } = getCountyOwners(politics, countyId);
  return [province, country].every((unit) => isPlanetId(unit.id) && unit.seatCountyId !== countyId);
}

/** Gives the province its counties back, as one commandery. */
function restoreProvince(politics: Politics, submerged: SubmergedProvince): Politics {
  const { countyIds: formerCountyIds, ...province } = submerged;
  const countyIds = formerCountyIds.filter((countyId) => canReturnCounty(politics, countyId));
  if (countyIds.length === 0) return politics;
  const seatCountyId = countyIds.includes(province.seatCountyId)
    ? province.seatCountyId
    : countyIds[0];
  // The user may have merged its country into another.
  const countryId = indexById(politics.countries).has(province.countryId)
    ? province.countryId
    : getCountyOwners(politics, seatCountyId).country.id;
  const commanderyId = getNextId(politics.commanderies);
  const commandery = { id: commanderyId, name: UNNAMED, seatCountyId, provinceId: province.id };
  return {
    ...politics,
    counties: politics.counties.map((county) =>
      countyIds.includes(county.id) ? { ...county, commanderyId } : county,
    ),
    commanderies: [...politics.commanderies, commandery],
    provinces: [...politics.provinces, { ...province, seatCountyId, countryId }],
  };
}

/** A country that did not get its seat back takes another of its counties. Without any, it is lost. */
function repairCountrySeats(politics: Politics): Politics {
  const countries = politics.countries.flatMap((country) => {
    const countyIds = getUnitCountyIds(politics, 'country', country.id);
    if (countyIds.includes(country.seatCountyId)) return [country];
    return countyIds.length > 0 ? [{ ...country, seatCountyId: countyIds[0] }] : [];
  });
  return { ...politics, countries };
}

/** The politics that Re-place starts from: with what it set aside before, dry or not. */
export function restoreSubmerged({ submerged, ...politics }: Politics): Politics {
  if (!submerged) return politics;
  const { countries, provinces, settlements } = politics;
  const editedSettlements = settlements.filter(({ isUserEdited }) => isUserEdited);
  const restored = selectUniquelyNamed(submerged.provinces, provinces).reduce(restoreProvince, {
    ...politics,
    countries: countries.concat(selectUniquelyNamed(submerged.countries, countries)),
    settlements: settlements.concat(selectUniquelyNamed(submerged.settlements, editedSettlements)),
  });
  return repairCountrySeats(restored);
}

function listDropped<Entity extends { id: number }>(former: Entity[], current: Entity[]): Entity[] {
  return former.filter(({ id }) => isPlanetId(id) && !indexById(current).has(id));
}

/** Sets aside the planet's entities of `former` that Re-place left out of `politics`. */
export function recordSubmerged(politics: Politics, former: Politics): Politics {
  const submerged = {
    countries: listDropped(former.countries, politics.countries),
    provinces: listDropped(former.provinces, politics.provinces).map((province) => ({
      ...province,
      countyIds: getUnitCountyIds(former, 'province', province.id),
    })),
    settlements: listDropped(former.settlements, politics.settlements),
  };
  return Object.values(submerged).some(({ length }) => length > 0)
    ? { ...politics, submerged }
    : politics;
}
