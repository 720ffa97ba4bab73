import { FIRST_PLANET_ID } from '@model/ids';
import type { Politics, Settlement } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

function toPlanetId(id: number): number {
  return FIRST_PLANET_ID + id;
}

function renumberEntity<Entity extends { id: number }>(entity: Entity): Entity {
  return { ...entity, id: toPlanetId(entity.id) };
}

/** Moves every id but the counties' into the range from which regions never allocate. */
export function assignPlanetIds(map: WorldMap): WorldMap {
  const { terrain } = map;
  return {
    ...map,
    terrain: {
      ...terrain,
      rivers: terrain.rivers.map(renumberEntity),
      lakes: terrain.lakes.map(renumberEntity),
      features: terrain.features.map(renumberEntity),
      deposits: terrain.deposits.map(renumberEntity),
    },
    politics: renumberPolitics(map.politics),
  };
}

function renumberPolitics(politics: Politics): Politics {
  return {
    ...politics,
    counties: politics.counties.map((county) => ({
      ...county,
      commanderyId: toPlanetId(county.commanderyId),
    })),
    commanderies: politics.commanderies.map((commandery) => ({
      ...renumberEntity(commandery),
      provinceId: toPlanetId(commandery.provinceId),
    })),
    provinces: politics.provinces.map((province) => ({
      ...renumberEntity(province),
      countryId: toPlanetId(province.countryId),
    })),
    countries: politics.countries.map((country) => ({
      ...renumberEntity(country),
      capitalSettlementId: toPlanetId(country.capitalSettlementId),
    })),
    settlements: politics.settlements.map(renumberSettlement),
    roads: politics.roads.map((road) => ({
      ...renumberEntity(road),
      fromId: toPlanetId(road.fromId),
      toId: toPlanetId(road.toId),
    })),
  };
}

function renumberSettlement(settlement: Settlement): Settlement {
  const { riverId, depositIds } = settlement;
  const renumbered = { ...renumberEntity(settlement), depositIds: depositIds.map(toPlanetId) };
  return riverId === undefined ? renumbered : { ...renumbered, riverId: toPlanetId(riverId) };
}
