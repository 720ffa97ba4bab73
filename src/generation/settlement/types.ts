import type { Country, Province, Settlement } from '@model/politics';
import type { NaturalFeature, Terrain } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

/** The parts of a map from which politics are placed. A stored map has all of them. */
export interface Geography extends Pick<WorldMap, 'grid' | 'seaLevel' | 'topology'> {
  terrain: Pick<Terrain, 'layers' | 'rivers' | 'lakes' | 'deposits'>;
}

/** A position in cells. */
export interface Position {
  x: number;
  y: number;
}

/** What a region takes over from its planet, with the planet's ids. */
export interface InheritedPolitics {
  /** By cell index, the id of one of `provinces`. Required wherever a sea level exposes land. */
  provinceIds: Int32Array;
  countries: Country[];
  provinces: Province[];
  /** In the region's coordinates, on dry land. */
  settlements: Settlement[];
  /** The planet's ranges and seas, clipped to the region. */
  features: NaturalFeature[];
  /** Names that the region must not generate. */
  reservedNames: string[];
}
