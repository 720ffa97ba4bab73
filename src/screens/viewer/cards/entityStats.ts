import { t } from 'i18next';

import { getEntityPoints } from '@cartography/entityPoints';
import type { Formatters } from '@i18n/formatters';
import { getCellIndex, getPathLengthKm, type Point } from '@model/geometry';
import { getById } from '@model/memoize';
import { getCountyOwners } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import { getUnitStatistics } from '@model/statistics';
import { NO_COUNTY, type Deposit } from '@model/terrain';
import type { EntityRef, WorldMap } from '@model/worldMap';

import type { Stat } from '../StatGrid';

const MIN_MODEST_RICHNESS = 0.35;
const MIN_RICH_RICHNESS = 0.68;

export function describeRichness({ richness }: Deposit): string {
  if (richness >= MIN_RICH_RICHNESS) return t('viewer.card.richnessGrades.rich');
  return t(`viewer.card.richnessGrades.${richness >= MIN_MODEST_RICHNESS ? 'modest' : 'poor'}`);
}

function listOwnerStats(map: WorldMap, { x, y }: { x: number; y: number }): Stat[] {
  const countyId = map.terrain.layers.countyId[getCellIndex(map.grid, x, y)];
  if (countyId === NO_COUNTY) return [];
  const { country, province } = getCountyOwners(map.politics, countyId);
  return [
    {
      label: t('terms.entityKinds.country'),
      value: country.name,
      entity: { kind: 'country', id: country.id },
    },
    {
      label: t('terms.entityKinds.province'),
      value: province.name,
      entity: { kind: 'province', id: province.id },
    },
  ];
}

function getElevationStat(
  map: WorldMap,
  { x, y }: { x: number; y: number },
  formatters: Formatters,
): Stat {
  const elevation = map.terrain.layers.elevation[getCellIndex(map.grid, x, y)] - map.seaLevel;
  return {
    label: t(elevation < 0 ? 'viewer.card.depth' : 'viewer.card.elevation'),
    value: formatters.formatHeight(Math.abs(elevation)),
  };
}

function getLengthStat(map: WorldMap, points: readonly Point[], formatters: Formatters): Stat {
  const lengthKm = getPathLengthKm(map.grid, points);
  return { label: t('viewer.card.length'), value: formatters.formatDistance(lengthKm) };
}

function listUnitStats(
  map: WorldMap,
  level: UnitLevel,
  id: number,
  formatters: Formatters,
): Stat[] {
  const { population, areaKm2, mainEconomy } = getUnitStatistics(map, level, id);
  const stats = [
    { label: t('viewer.card.population'), value: formatters.formatNumber(population) },
    { label: t('viewer.card.area'), value: formatters.formatArea(areaKm2) },
  ];
  if (!mainEconomy) return stats;
  return [
    ...stats,
    { label: t('viewer.card.economy'), value: t(`terms.economies.${mainEconomy}`) },
  ];
}

/** The figures at the top of an entity's card. */
export function listEntityStats(map: WorldMap, entity: EntityRef, formatters: Formatters): Stat[] {
  const { kind, id } = entity;
  switch (kind) {
    case 'country':
    case 'province':
    case 'commandery':
      return listUnitStats(map, kind, id, formatters);
    case 'settlement': {
      const settlement = getById(map.politics.settlements, id);
      const value = formatters.formatNumber(settlement.population);
      return [{ label: t('viewer.card.population'), value }, ...listOwnerStats(map, settlement)];
    }
    case 'deposit': {
      const deposit = getById(map.terrain.deposits, id);
      const value = describeRichness(deposit);
      return [{ label: t('viewer.card.richness'), value }, ...listOwnerStats(map, deposit)];
    }
    case 'landmark': {
      const landmark = getById(map.landmarks, id);
      return [getElevationStat(map, landmark, formatters), ...listOwnerStats(map, landmark)];
    }
    case 'lake': {
      const value = formatters.formatArea(getById(map.terrain.lakes, id).areaKm2);
      return [{ label: t('viewer.card.area'), value }];
    }
    case 'river': {
      const value = formatters.formatDischarge(getById(map.terrain.rivers, id).discharge);
      return [
        getLengthStat(map, getEntityPoints(map, entity), formatters),
        { label: t('viewer.card.discharge'), value },
      ];
    }
    case 'sea': {
      const points = getEntityPoints(map, entity);
      const [x, y] = points[Math.floor(points.length / 2)];
      return [getElevationStat(map, { x, y }, formatters)];
    }
    case 'range':
      return [getLengthStat(map, getEntityPoints(map, entity), formatters)];
  }
}
