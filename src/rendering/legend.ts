import type { BiomeColors } from '@cartography/biomeColors';
import type { ReliefKind } from '@cartography/relief/reliefKinds';
import { isWrapped } from '@model/geometry';
import { LANDMARK_KINDS } from '@model/landmarks';
import { SETTLEMENT_KINDS } from '@model/politics';
import { DEPOSIT_KINDS, type PlateBoundary, type RockName } from '@model/terrain';
import type { MapStyleName } from '@model/viewSettings';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import type { ArtworkName } from './layers/pointSymbols';
import type { Stroke } from './painter';
import { getMapStyle } from './styles/mapStyles';
import type { MapStyle } from './styles/types';
import type { Swatch } from './swatches';

const RELIEF_SAMPLES = {
  mountains: 'lowMountain',
  hills: 'hill',
  forest: 'broadleafGrove',
  coniferForest: 'coniferGrove',
  marsh: 'marsh',
  desert: 'dune',
} satisfies Record<string, ReliefKind>;

type LineKey = keyof ReturnType<typeof getLineStrokes> | 'mineLine';

export type LegendKey =
  | ArtworkName
  | RockName
  | PlateBoundary['kind']
  | LineKey
  | keyof BiomeColors
  | keyof typeof RELIEF_SAMPLES;

const ROAD_KEYS: LegendKey[] = ['majorRoad', 'minorRoad'];

export interface LegendEntry {
  key: LegendKey;
  swatch: Swatch;
}

function getLineStrokes({
  borders,
  roads,
  river,
}: MapStyle): Record<
  'countryBorder' | 'provinceBorder' | 'commanderyBorder' | 'majorRoad' | 'minorRoad' | 'river',
  Stroke[]
> {
  return {
    countryBorder: borders.country,
    provinceBorder: borders.province,
    commanderyBorder: borders.commandery,
    majorRoad: roads.major,
    minorRoad: roads.minor,
    river: [{ color: river.color, width: river.weight }],
  };
}

function createEntries<Key extends LegendKey, Value>(
  values: Record<Key, Value> | undefined,
  createSwatch: (value: Value, key: Key) => Swatch,
): LegendEntry[] {
  if (!values) return [];
  const keys = Object.keys(values) as Key[];
  return keys.map((key) => ({ key, swatch: createSwatch(values[key], key) }));
}

function createSymbolEntries(names: readonly ArtworkName[]): LegendEntry[] {
  return names.map((name) => ({ key: name, swatch: { kind: 'symbol', name } }));
}

/** What only this style shows: its biomes, rocks, deposits, plate boundaries or drawn relief. */
export function getThematicLegend(style: MapStyle): LegendEntry[] {
  const { land, mineLine, plateBoundaries, isHandDrawn } = style;
  const createFill = (color: string): Swatch => ({ kind: 'fill', color });
  return [
    ...createEntries(land.kind === 'landCover' ? land.biomeColors : undefined, createFill),
    ...createEntries(land.kind === 'rock' ? land.rockColors : undefined, createFill),
    ...createSymbolEntries(mineLine ? DEPOSIT_KINDS : []),
    ...createEntries(mineLine && { mineLine }, (strokes) => ({ kind: 'line', strokes })),
    ...createEntries(plateBoundaries, (stroke, boundaryKind) => ({
      kind: 'boundary',
      boundaryKind,
      stroke,
    })),
    ...createEntries(isHandDrawn ? RELIEF_SAMPLES : undefined, (reliefKind) => ({
      kind: 'relief',
      reliefKind,
    })),
  ];
}

export function getLegend(map: WorldMap, styleName: MapStyleName): LegendEntry[] {
  const style = getMapStyle(map.grid, styleName);
  const hasFlooded = map.politics.settlements.some((settlement) => isFlooded(map, settlement));
  // The Planet Viewer draws no roads.
  const lineEntries = createEntries(getLineStrokes(style), (strokes) => ({
    kind: 'line',
    strokes,
  })).filter(({ key }) => !isWrapped(map.grid) || !ROAD_KEYS.includes(key));
  return [
    ...getThematicLegend(style),
    ...createSymbolEntries(['capital', ...SETTLEMENT_KINDS]),
    ...createSymbolEntries(hasFlooded ? ['flooded'] : []),
    ...createSymbolEntries(
      LANDMARK_KINDS.filter((kind) => map.landmarks.some((landmark) => landmark.kind === kind)),
    ),
    ...lineEntries,
  ];
}
