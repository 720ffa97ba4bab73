import type { Point } from './geometry';
import type { ZoomLevel } from './viewSettings';

/** The levels that a user edits, highest first. Counties are the fixed pieces below them. */
export const UNIT_LEVELS = ['country', 'province', 'commandery'] as const;
export type UnitLevel = (typeof UNIT_LEVELS)[number];

/** Ownership is one chain: county, commandery, province, country. Everything else is derived. */
export interface County {
  /** Equals the county's index in `Politics.counties` and its value in the `countyId` layer. */
  id: number;
  commanderyId: number;
}

export interface PoliticalUnit {
  id: number;
  name: string;
  /** The county from which Re-place regrows the unit. */
  seatCountyId: number;
  /** Set once the user changes the name, colour or note. Re-place keeps such a unit. */
  isUserEdited?: boolean;
}

export interface Commandery extends PoliticalUnit {
  provinceId: number;
}

export interface Province extends PoliticalUnit {
  countryId: number;
}

export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

export interface Country extends PoliticalUnit {
  /** `#rrggbb`. */
  color: string;
  capitalSettlementId: number;
  /** Selects the naming culture of the country's places. */
  cultureId: number;
  note?: string;
}

export const SETTLEMENT_KINDS = ['city', 'town', 'village'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

export const ECONOMIES = ['farming', 'fishing', 'trade', 'mining'] as const;
export type Economy = (typeof ECONOMIES)[number];

export const VILLAGE_DENSITIES = ['low', 'medium', 'high'] as const;
export type VillageDensity = (typeof VILLAGE_DENSITIES)[number];

export interface Settlement {
  id: number;
  name: string;
  kind: SettlementKind;
  x: number;
  y: number;
  population: number;
  countyId: number;
  depositIds: number[];
  minZoom: ZoomLevel;
  economy: Economy;
  /** The named river on which the settlement lies. */
  riverId?: number;
  /** Set on villages added by Fill villages. A lower density removes only these. */
  isFillVillage?: boolean;
  /** Set once the user adds or changes the settlement. Re-place and Fill villages keep it. */
  isUserEdited?: boolean;
  note?: string;
}

export interface Road {
  id: number;
  /** Settlement ids of the two ends. */
  fromId: number;
  toId: number;
  /** From `fromId` to `toId`. Roads that share a stretch have identical points along it. */
  points: Point[];
  rank: 'major' | 'minor';
}

export interface SubmergedProvince extends Province {
  countyIds: number[];
}

/** What a region inherited and Re-place found under water. A later Re-place restores it once dry. */
export interface SubmergedPolitics {
  countries: Country[];
  provinces: SubmergedProvince[];
  settlements: Settlement[];
}

export interface Politics {
  /** The sea level for which settlements and roads were placed. */
  placementSeaLevel: number;
  /** Absent until the user fills villages. */
  villageDensity?: VillageDensity;
  counties: County[];
  commanderies: Commandery[];
  provinces: Province[];
  countries: Country[];
  settlements: Settlement[];
  roads: Road[];
  submerged?: SubmergedPolitics;
}
