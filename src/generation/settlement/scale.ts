import { isWrapped, type MapGrid } from '@model/geometry';

/** How densely a map is divided and settled. Lengths and areas are in cells, not kilometres. */
export interface SettlementScale {
  /** The number of countries is the side of a square with the land's area, over this length. */
  countryDivisorCells: number;
  countiesPerProvince: number;
  countiesPerCommandery: number;
  landCellsPerCity: number;
  /** Between towns on the best land. Poor land has fewer. */
  townSpacingCells: number;
  minCityPopulation: number;
  /** Share of the city count that is added to every rank, which lowers the largest cities. */
  cityRankOffsetShare: number;
  hasVillages: boolean;
}

const CONTINENT_SCALE: SettlementScale = {
  countryDivisorCells: 59,
  countiesPerProvince: 24,
  countiesPerCommandery: 6,
  landCellsPerCity: 7500,
  townSpacingCells: 25,
  minCityPopulation: 8000,
  cityRankOffsetShare: 0,
  hasVillages: true,
};

/** The large cities of a region come from its planet. */
const REGION_SCALE: SettlementScale = { ...CONTINENT_SCALE, cityRankOffsetShare: 0.35 };

const PLANET_SCALE: SettlementScale = {
  countryDivisorCells: 13,
  countiesPerProvince: 6,
  countiesPerCommandery: 3,
  landCellsPerCity: 2200,
  townSpacingCells: 18,
  minCityPopulation: 25_000,
  cityRankOffsetShare: 0.005,
  hasVillages: false,
};

export function getSettlementScale(grid: MapGrid): SettlementScale {
  if (isWrapped(grid)) return PLANET_SCALE;
  return grid.bounds ? REGION_SCALE : CONTINENT_SCALE;
}
