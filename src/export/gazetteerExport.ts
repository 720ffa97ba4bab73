import { compact, groupBy, orderBy } from 'es-toolkit';

import { getCellIndex } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import type { Landmark, LandmarkKind } from '@model/landmarks';
import { getById } from '@model/memoize';
import { getCountyOwners, getUnitCountyIds } from '@model/ownership';
import type { Country, Economy, Province, Settlement, SettlementKind } from '@model/politics';
import {
  getCountySettlements,
  getMapStatistics,
  getUnitStatistics,
  type Statistics,
} from '@model/statistics';
import type { DepositKind } from '@model/terrain';
import { KM_PER_UNIT, type DistanceUnit } from '@model/viewSettings';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import type { EncodedExport } from './formats';
import { escapeMarkdown, formatQuote } from './markdown';

/** The gazetteer's words, in the interface language. */
export interface GazetteerText {
  labels: Record<
    'capital' | 'population' | 'area' | 'economy' | 'mines' | 'flooded' | 'landmarks',
    string
  >;
  settlementKinds: Record<SettlementKind, string>;
  economies: Record<Economy, string>;
  depositKinds: Record<DepositKind, string>;
  landmarkKinds: Record<LandmarkKind, string>;
}

export interface GazetteerRequest {
  title: string;
  map: WorldMap;
  text: GazetteerText;
  distanceUnit: DistanceUnit;
}

/** All three interface languages group digits in threes with commas. */
function formatCount(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatFacts(
  { text, distanceUnit }: GazetteerRequest,
  statistics: Statistics,
  capital?: Settlement,
): string {
  const { population, areaKm2, mainEconomy, minedKinds } = statistics;
  const facts = [
    [text.labels.capital, capital && escapeMarkdown(capital.name)],
    [text.labels.population, formatCount(population)],
    [text.labels.area, `${formatCount(areaKm2 / KM_PER_UNIT[distanceUnit] ** 2)} ${distanceUnit}²`],
    [text.labels.economy, mainEconomy && text.economies[mainEconomy]],
    [text.labels.mines, minedKinds.map((kind) => text.depositKinds[kind]).join(', ')],
  ];
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => `- ${label}: ${value}`)
    .join('\n');
}

function formatPlace({ name, note }: Settlement | Landmark, details: (string | false)[]): string {
  const item = `- **${escapeMarkdown(name)}** · ${compact(details).join(' · ')}`;
  return note ? `${item}\n${formatQuote(note, '  ')}` : item;
}

function formatSettlement({ map, text }: GazetteerRequest, settlement: Settlement): string {
  const depositKinds = new Set(
    settlement.depositIds.map((id) => getById(map.terrain.deposits, id).kind),
  );
  return formatPlace(settlement, [
    text.settlementKinds[settlement.kind],
    `${text.labels.population} ${formatCount(settlement.population)}`,
    text.economies[settlement.economy],
    Array.from(depositKinds, (kind) => text.depositKinds[kind]).join(', '),
    isFlooded(map, settlement) && text.labels.flooded,
  ]);
}

function formatLandmark({ map, text }: GazetteerRequest, landmark: Landmark): string {
  const countyId = map.terrain.layers.countyId[getCellIndex(map.grid, landmark.x, landmark.y)];
  const owners = !isFlooded(map, landmark) && getCountyOwners(map.politics, countyId);
  return formatPlace(landmark, [
    text.landmarkKinds[landmark.kind],
    owners
      ? escapeMarkdown(`${owners.province.name}, ${owners.country.name}`)
      : text.labels.flooded,
  ]);
}

function formatProvince(request: GazetteerRequest, province: Province): string[] {
  const { map } = request;
  const settlements = getCountySettlements(
    map,
    getUnitCountyIds(map.politics, 'province', province.id),
  );
  const items = orderBy(settlements, ['population', 'id'], ['desc', 'asc']).map((settlement) =>
    formatSettlement(request, settlement),
  );
  return [`### ${escapeMarkdown(province.name)}`, items.join('\n')];
}

function formatCountry(
  request: GazetteerRequest,
  country: Country,
  provinces: Province[],
): string[] {
  const { map } = request;
  const capital = getById(map.politics.settlements, country.capitalSettlementId);
  return [
    `## ${escapeMarkdown(country.name)}`,
    formatFacts(request, getUnitStatistics(map, 'country', country.id), capital),
    country.note ? formatQuote(country.note) : '',
    ...provinces.flatMap((province) => formatProvince(request, province)),
  ];
}

export function exportGazetteer(
  request: GazetteerRequest,
  context: JobContext<number>,
): EncodedExport {
  const { title, map, text } = request;
  const { countries, provinces } = map.politics;
  const provincesByCountry = groupBy(provinces, ({ countryId }) => countryId);
  const blocks = [`# ${escapeMarkdown(title)}`, formatFacts(request, getMapStatistics(map))];
  countries.forEach((country, index) => {
    context.throwIfCancelled();
    context.reportProgress(index / countries.length);
    blocks.push(...formatCountry(request, country, provincesByCountry[country.id]));
  });
  if (map.landmarks.length > 0) {
    blocks.push(
      `## ${text.labels.landmarks}`,
      map.landmarks.map((landmark) => formatLandmark(request, landmark)).join('\n'),
    );
  }
  return {
    nameSuffix: '.md',
    mimeType: 'text/markdown',
    content: `${compact(blocks).join('\n\n')}\n`,
  };
}
