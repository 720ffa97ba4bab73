import type { Point } from '@model/geometry';
import type { Landmark } from '@model/landmarks';
import type { Country, Economy, Road, Settlement } from '@model/politics';
import type { Deposit } from '@model/terrain';

interface ExportedProvince {
  id: number;
  name: string;
  commanderies: { id: number; name: string; countyIds: number[] }[];
}

interface ExportedNation extends Pick<
  Country,
  'id' | 'name' | 'color' | 'capitalSettlementId' | 'note'
> {
  population: number;
  economy?: Economy;
  polygons: Point[][][];
  provinces: ExportedProvince[];
}

interface ExportedCity extends Omit<Settlement, 'minZoom'> {
  provinceId: number;
  countryId: number;
  isFlooded: boolean;
}

/** The arrays of the JSON export. docs/file-formats.md describes each field. */
export interface ExportSections {
  nations: ExportedNation[];
  cities: ExportedCity[];
  deposits: Deposit[];
  roads: (Road & { countryIds: number[] })[];
  rivers: { id: number; name: string | null; discharge: number; points: Point[] }[];
  landmarks: Landmark[];
}
