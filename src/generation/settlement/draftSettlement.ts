import { sumBy } from 'es-toolkit';

import { MAX_VILLAGE_POPULATION } from '@model/limits';
import type { Economy, Settlement, SettlementKind } from '@model/politics';

import { getMinZoom } from './minZoom';
import { isAtMine, type Site } from './sites/surveySite';

/** The name of a unit or settlement until its country, and so its culture, is known. */
export const UNNAMED = '';

/** The share by which a deposit of richness 1 raises the population. */
const ORE_POPULATION_GAIN = 0.5;
const MAX_COUNTED_RICHNESS = 1.5;
/** Populations are rounded to a multiple of this. */
const POPULATION_STEP = 10;
/** Linked deposits of this total richness make a mining town even at a distance. */
const MINING_RICHNESS = 0.7;
/** The `Site.riverSize` from which a river brings trade. */
const TRADE_RIVER_SIZE = 0.7;
/** Land this fertile supports more people than its river's trade does. */
const GRANARY_FERTILITY = 0.8;

interface SettlementOptions {
  id: number;
  kind: SettlementKind;
  /** Before the gain from linked deposits. */
  basePopulation: number;
}

function chooseEconomy(site: Site, kind: SettlementKind, richness: number): Economy {
  if (site.kind === 'mine' || (kind === 'town' && richness >= MINING_RICHNESS)) return 'mining';
  const hasRiverTrade = kind !== 'village' && site.riverSize >= TRADE_RIVER_SIZE;
  if (site.hasShore) return hasRiverTrade ? 'trade' : 'fishing';
  return hasRiverTrade && site.fertility < GRANARY_FERTILITY ? 'trade' : 'farming';
}

/** An unnamed settlement whose deposits, economy and population follow from its site. */
export function draftSettlement(
  site: Site,
  { id, kind, basePopulation }: SettlementOptions,
): Settlement {
  const isVillage = kind === 'village';
  const deposits = site.deposits.filter((deposit) => !isVillage || isAtMine(site, deposit));
  const richness = Math.min(
    MAX_COUNTED_RICHNESS,
    sumBy(deposits, (deposit) => deposit.richness),
  );
  const grownPopulation =
    POPULATION_STEP *
    Math.round((basePopulation * (1 + ORE_POPULATION_GAIN * richness)) / POPULATION_STEP);
  const population = Math.min(grownPopulation, isVillage ? MAX_VILLAGE_POPULATION : Infinity);
  return {
    id,
    name: UNNAMED,
    kind,
    x: site.x,
    y: site.y,
    population,
    countyId: site.countyId,
    depositIds: deposits.map((deposit) => deposit.id),
    minZoom: getMinZoom(kind, population, false),
    economy: chooseEconomy(site, kind, richness),
  };
}
