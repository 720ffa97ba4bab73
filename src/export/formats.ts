import type { GridSize } from '@model/geometry';

export const JSON_SECTIONS = [
  'nations',
  'cities',
  'deposits',
  'roads',
  'rivers',
  'landmarks',
] as const;
export type JsonSection = (typeof JSON_SECTIONS)[number];

export type RawFormat = 'unityRaw' | 'unrealRaw';
export type HeightmapFormat = 'heightmapPng' | RawFormat;

export type DataExportOptions =
  | { format: 'json'; sections: JsonSection[] }
  | { format: 'geoJson' | 'gazetteer' | HeightmapFormat };

export interface EncodedExport {
  /** What follows the map's name in the file name, extension included. */
  nameSuffix: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** The terrain sizes that each engine imports, for maps up to `MAX_NARROW_WIDTH` and for wider ones. */
const RAW_SIZES: Record<RawFormat, { narrow: number; wide: number }> = {
  unityRaw: { narrow: 1025, wide: 2049 },
  unrealRaw: { narrow: 1009, wide: 2017 },
};
const MAX_NARROW_WIDTH = 1024;

/** The side of the square RAW heightmap, in samples. */
export function getRawHeightmapSize(grid: GridSize, format: RawFormat): number {
  return RAW_SIZES[format][grid.width <= MAX_NARROW_WIDTH ? 'narrow' : 'wide'];
}
