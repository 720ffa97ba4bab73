import { UNNAMED } from '@generation/settlement/draftSettlement';
import { getCellKey } from '@generation/settlement/positions';
import {
  createSiteSurveyor,
  type Site,
  type SiteKind,
} from '@generation/settlement/sites/surveySite';
import { memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds } from '@model/ownership';
import type { PoliticalUnit, Politics, Settlement, UnitLevel } from '@model/politics';
import { rankByScore } from '@model/ranking';
import type { River } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

import type { NameGenerator } from './nameGenerator';

/** The chance that the name of a town or village tells of its site. */
const SITE_NAME_CHANCES: Record<Exclude<SiteKind, 'plain'>, number> = {
  mine: 0.8,
  mouth: 0.6,
  harbor: 0.7,
  lakeside: 0.7,
  ford: 0.45,
  oasis: 0.5,
  hill: 0.5,
  forest: 0.25,
};
/** A city is more often named for its rank. */
const CITY_SITE_NAME_CHANCES = {
  ...SITE_NAME_CHANCES,
  mine: 0,
  mouth: 0.4,
  harbor: 0.5,
  ford: 0.25,
  oasis: 0,
};
const RIVER_REACH_CELLS = 2;

/** By county id, the culture of its country. */
export const getCountyCultureIds = memoizeByIdentity((politics: Politics): Int32Array => {
  const cultureIds = new Map(politics.countries.map(({ id, cultureId }) => [id, cultureId]));
  return getCountyOwnerIds(politics, 'country').map((countryId) => cultureIds.get(countryId) ?? 0);
});

/** By cell key, the largest named river that has a point in the cell. */
const indexNamedRivers = memoizeByIdentity((rivers: River[]): Map<number, River> => {
  const riversByKey = new Map<number, River>();
  rankByScore(
    rivers.filter((river) => river.name),
    (river) => -river.discharge,
  ).forEach((river) =>
    river.points.forEach((point) => riversByKey.set(getCellKey(point[0], point[1]), river)),
  );
  return riversByKey;
});

function findNamedRiver(rivers: River[], site: Site): River | undefined {
  if (!site.hasRiver) return undefined;
  const riversByKey = indexNamedRivers(rivers);

  let largest: River | undefined;
  for (let deltaY = -RIVER_REACH_CELLS; deltaY <= RIVER_REACH_CELLS; deltaY++) {
    for (let deltaX = -RIVER_REACH_CELLS; deltaX <= RIVER_REACH_CELLS; deltaX++) {
      const river = riversByKey.get(getCellKey(site.x + deltaX, site.y + deltaY));
      if (river && (!largest || river.discharge > largest.discharge)) largest = river;
    }
  }
  return largest;
}

/** Makes a function that sets a settlement's river and, if it has none yet, its name. */
export function createSettlementNamer(
  map: WorldMap,
  names: NameGenerator,
): (settlement: Settlement, site: Site) => Settlement {
  const cultureIds = getCountyCultureIds(map.politics);
  const createName = ({ kind }: Settlement, site: Site, river: River | undefined): string => {
    const cultureId = cultureIds[site.countyId];
    const chances = kind === 'city' ? CITY_SITE_NAME_CHANCES : SITE_NAME_CHANCES;
    if (site.kind === 'plain' || names.random.nextFloat() >= chances[site.kind]) {
      return names.createPlaceName(cultureId, kind);
    }
    return names.createPlaceName(
      cultureId,
      site.kind,
      site.kind === 'mouth' ? river?.name : undefined,
    );
  };
  return (settlement, site) => {
    const river = findNamedRiver(map.terrain.rivers, site);
    const named = { ...settlement };
    if (named.name === UNNAMED) named.name = createName(settlement, site, river);
    if (river) named.riverId = river.id;
    return named;
  };
}

/** Names what is `UNNAMED`. A commandery takes the stem of the largest settlement of its seat. */
export function namePolitics(map: WorldMap, names: NameGenerator): Politics {
  const { politics } = map;
  const cultureIds = getCountyCultureIds(politics);
  const seatNames = new Map<number, string>();
  const nameUnits = <Unit extends PoliticalUnit>(level: UnitLevel, units: Unit[]): Unit[] =>
    units.map((unit) => {
      if (unit.name !== UNNAMED) return unit;
      const { seatCountyId } = unit;
      return {
        ...unit,
        name: names.createPlaceName(cultureIds[seatCountyId], level, seatNames.get(seatCountyId)),
      };
    });

  const countries = nameUnits('country', politics.countries);
  const provinces = nameUnits('province', politics.provinces);
  const surveySite = createSiteSurveyor(map);
  const nameSettlement = createSettlementNamer(map, names);
  const settlements = politics.settlements.map((settlement) =>
    nameSettlement(settlement, surveySite(settlement)),
  );
  settlements.forEach(({ countyId, name }) =>
    seatNames.set(countyId, seatNames.get(countyId) ?? name),
  );
  return {
    ...politics,
    countries,
    provinces,
    settlements,
    commanderies: nameUnits('commandery', politics.commanderies),
  };
}
