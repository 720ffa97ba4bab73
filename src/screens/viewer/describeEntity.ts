import { t } from 'i18next';

import type { IconName } from '@components/Icon';
import { getEntityName } from '@model/entities';
import { getById } from '@model/memoize';
import { getCountyOwners, getUnitCountry } from '@model/ownership';
import type { Economy, Settlement } from '@model/politics';
import type { DepositKind } from '@model/terrain';
import type { EntityKind, EntityRef, WorldMap } from '@model/worldMap';
import type { Tone } from '@theme/tokens';

interface Tile {
  icon: IconName;
  tone: Tone;
}

/** How an entity appears in a row or at the top of its card. */
export interface EntitySummary extends Tile {
  title: string;
  description: string;
}

const KIND_TILES: Record<Exclude<EntityKind, 'settlement' | 'deposit'>, Tile> = {
  country: { icon: 'flag', tone: 'primary' },
  province: { icon: 'map', tone: 'primary' },
  commandery: { icon: 'shield', tone: 'primary' },
  landmark: { icon: 'location', tone: 'violet' },
  river: { icon: 'water', tone: 'primary' },
  lake: { icon: 'water', tone: 'primary' },
  range: { icon: 'triangle', tone: 'warning' },
  sea: { icon: 'boat', tone: 'primary' },
};

const CAPITAL_TILE: Tile = { icon: 'star', tone: 'danger' };

const ECONOMY_TILES: Record<Economy, Tile> = {
  farming: { icon: 'leaf', tone: 'success' },
  fishing: { icon: 'fish', tone: 'primary' },
  trade: { icon: 'storefront', tone: 'violet' },
  mining: { icon: 'hammer', tone: 'warning' },
};

const DEPOSIT_TILES: Record<DepositKind, Tile> = {
  gold: { icon: 'sparkles', tone: 'warning' },
  silver: { icon: 'disc', tone: 'textMuted' },
  iron: { icon: 'magnet', tone: 'textMuted' },
  gem: { icon: 'diamond', tone: 'violet' },
};

function describeSettlement(map: WorldMap, settlement: Settlement): EntitySummary {
  const { country } = getCountyOwners(map.politics, settlement.countyId);
  const isCapital = country.capitalSettlementId === settlement.id;
  const description = t(`terms.settlementKinds.${isCapital ? 'capital' : settlement.kind}`);
  return {
    ...(isCapital ? CAPITAL_TILE : ECONOMY_TILES[settlement.economy]),
    title: settlement.name,
    description: t('viewer.card.inCountry', { description, country: country.name }),
  };
}

function describeKind({ politics, landmarks }: WorldMap, { kind, id }: EntityRef): string {
  if (kind === 'landmark') return t(`terms.landmarkKinds.${getById(landmarks, id).kind}`);
  const description = t(`terms.entityKinds.${kind}`);
  if (kind !== 'province' && kind !== 'commandery') return description;
  const country = getUnitCountry(politics, kind, id).name;
  return t('viewer.card.inCountry', { description, country });
}

/** `ref` must resolve on `map`. */
export function describeEntity(map: WorldMap, ref: EntityRef): EntitySummary {
  if (ref.kind === 'settlement') {
    return describeSettlement(map, getById(map.politics.settlements, ref.id));
  }
  const description = describeKind(map, ref);
  if (ref.kind === 'deposit') {
    const { kind } = getById(map.terrain.deposits, ref.id);
    return { ...DEPOSIT_TILES[kind], title: t(`terms.depositKinds.${kind}`), description };
  }
  return { ...KIND_TILES[ref.kind], title: getEntityName(map, ref) ?? description, description };
}

/** Such as "Capital · Mining city on the River Ash". */
export function describeEconomy(map: WorldMap, settlement: Settlement): string {
  const { id, kind, economy, countyId, riverId } = settlement;
  const description = t(`viewer.card.descriptions.${kind}.${economy}`);
  const river =
    riverId === undefined ? undefined : getEntityName(map, { kind: 'river', id: riverId });
  const economyText = river ? t('viewer.card.onRiver', { description, river }) : description;
  const isCapital = getCountyOwners(map.politics, countyId).country.capitalSettlementId === id;
  return isCapital ? `${t('terms.settlementKinds.capital')} · ${economyText}` : economyText;
}

export function formatMinerals(kinds: DepositKind[]): string {
  return kinds.map((kind) => t(`terms.depositKinds.${kind}`)).join(t('common.listSeparator'));
}
