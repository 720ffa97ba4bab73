import type { GenerationProgress } from '@model/generationRequest';
import type { MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import type { Country, Province, Settlement } from '@model/politics';
import type { NameLanguage } from '@model/project';
import type { NaturalFeature, Terrain, TerrainLayers } from '@model/terrain';

/** The flow of water on the full grid, at the original sea level. */
export interface Drainage {
  /** By cell index, the adjacent cell that a land or lake cell drains to; itself for a sink. */
  receivers: Int32Array;
  /** The indices of all land and lake cells, each after its receiver. */
  order: Int32Array;
}

/** A river, lake or feature that already has a `name` keeps it. */
export interface UnnamedTerrain extends Omit<Terrain, 'layers' | 'features'> {
  layers: Omit<TerrainLayers, 'countyId'>;
  features: (Omit<NaturalFeature, 'name'> & { name?: string })[];
}

/** What a region takes over from its planet, with the planet's ids. */
export interface InheritedPolitics {
  /** By cell index, the id of one of `provinces`. Required wherever a sea level exposes land. */
  provinceIds: Int32Array;
  countries: Country[];
  provinces: Province[];
  /** In the region's coordinates. One that is not on dry land moves to the nearest shore. */
  settlements: Settlement[];
  /** Names that the region must not generate. */
  reservedNames: string[];
}

export interface UnsettledWorld {
  grid: MapGrid;
  seed: number;
  nameLanguage: NameLanguage;
  terrain: UnnamedTerrain;
  drainage: Drainage;
  inherited?: InheritedPolitics;
}

/** `fraction` runs from 0 to 1 over the Settlement and Roads stages. */
export type SettlementContext = JobContext<GenerationProgress>;
