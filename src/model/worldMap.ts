import type { MapGrid } from './geometry';
import type { Landmark } from './landmarks';
import type { Politics, UnitLevel } from './politics';
import type { NameLanguage } from './project';
import type { Terrain } from './terrain';
import type { Topology } from './topology';

/** The content of a map. It is immutable: an edit returns a value that shares unchanged parts. */
export interface WorldMap {
  grid: MapGrid;
  seed: number;
  nameLanguage: NameLanguage;
  /** Whole metres relative to the original sea level. A cell at or below it is sea. */
  seaLevel: number;
  terrain: Terrain;
  topology: Topology;
  politics: Politics;
  landmarks: Landmark[];
}

export type EntityKind =
  UnitLevel | 'settlement' | 'landmark' | 'deposit' | 'river' | 'lake' | 'range' | 'sea';

/** Identifies anything on a map that can be tapped, found or renamed. Ids are not array indices. */
export interface EntityRef<Kind extends EntityKind = EntityKind> {
  kind: Kind;
  id: number;
}
