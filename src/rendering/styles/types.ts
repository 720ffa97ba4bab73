import type { BiomeColors } from '@cartography/biomeColors';
import type { Road, UnitLevel } from '@model/politics';
import type { PlateBoundary, RockName } from '@model/terrain';

import type { LabelPalette } from '../labels/labelLayer';
import type { Stroke } from '../painter';

interface SeaStyle {
  /** The five colours of `shader`, shallowest first. */
  depthColors: string[];
  shader: 'depthBands' | 'seaFloor';
}

interface LandCoverStyle {
  kind: 'landCover';
  reliefStrength: number;
  /** For the legend. The shader reads them from the `biomeColor` texture. */
  biomeColors: BiomeColors;
  /** How much of the biome's colour the upland, highland and summit tints replace, from 0 to 1. */
  tintStrengths: [upland: number, highland: number, summit: number];
  /** How far a sunlit slope pales toward the colour of the sun, from 0 to 1. */
  sunlightStrength: number;
}

type LandStyle =
  | { kind: 'flat'; color: string }
  | { kind: 'nations'; reliefStrength: number }
  | LandCoverStyle
  | { kind: 'rock'; reliefStrength: number; rockColors: Record<RockName, string> };

/** The colours that artwork refers to by role. */
export interface SymbolPalette {
  ink: string;
  paper: string;
  accent: string;
  water: string;
  /** The body of a landmark. */
  landmark: string;
}

/** Everything that tells one style from another. Colours are `#rrggbb` or `#rrggbbaa`. */
export interface MapStyle {
  /** The open sea, which continues beyond the grid. */
  backgroundColor: string;
  /** Surrounds a map that ends at a neatline. */
  marginColor: string;
  /** Without it, the sea is the background colour. */
  sea?: SeaStyle;
  land: LandStyle;
  /** Drawn in order along the coast and under the land, so only their seaward half shows. */
  shoreStrokes: Stroke[];
  /** Drawn along the coast and clipped to the land. */
  inlandShoreStrokes?: Stroke[];
  coast: Stroke;
  lakeColor: string;
  lakeShore: Stroke;
  /** `weight` scales the widths of rivers, and `density` the smallest catchment's reciprocal. */
  river: { color: string; weight: number; density?: number };
  /** Each border is its strokes drawn in order. */
  borders: Record<UnitLevel, Stroke[]>;
  /** Strokes of a deeper shade of each nation's colour, inside its border. */
  borderBand?: { widths: number[]; opacity: number; tone: 'band' | 'wash' };
  roads: Record<Road['rank'], Stroke[]>;
  plateBoundaries?: Record<PlateBoundary['kind'], Stroke>;
  mineLine?: Stroke[];
  settlementArtwork: 'geometric' | 'pictorial';
  symbols: SymbolPalette;
  labels: LabelPalette;
  hexGrid: Stroke;
  /** Drawn mountains and woods, aged paper, a frame, a compass rose and a title. */
  isHandDrawn?: boolean;
}
