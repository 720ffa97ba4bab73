import type { NamedEntityKind } from '@model/entities';
import type { LandmarkKind } from '@model/landmarks';
import type { SettlementKind, UnitLevel } from '@model/politics';
import type { DepositKind } from '@model/terrain';
import type { EntityRef } from '@model/worldMap';

export type SymbolKind = 'capital' | SettlementKind | DepositKind | LandmarkKind;

export type LabelClass =
  UnitLevel | 'capital' | SettlementKind | 'landmark' | 'river' | 'lake' | 'range' | 'sea';

export type FontFace = 'regular' | 'bold' | 'italic';

/** Measures the advance of `text` in ems. The rendering layer supplies it from the real fonts. */
export type MeasureText = (text: string, face: FontFace) => number;

/** An axis-aligned collision box, in cells. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A point symbol for which the layout found room. */
export interface PlacedSymbol {
  ref: EntityRef<'settlement' | 'deposit' | 'landmark'>;
  kind: SymbolKind;
  /** Centre, in cells. */
  x: number;
  y: number;
  /** Half the side of the square reserved for the artwork, in screen points. */
  radius: number;
  isFlooded: boolean;
  isSecret: boolean;
  boxes: Box[];
}

/** Text on one straight baseline: a whole line, or one character of a spaced or curved label. */
export interface TextRun {
  text: string;
  /** Centre of the run. */
  x: number;
  y: number;
  /** Clockwise rotation about the centre, in radians. */
  angle: number;
}

/** Positioned text. Every length is in cells, the font size included. */
export interface TextShape {
  face: FontFace;
  fontSize: number;
  runs: TextRun[];
  boxes: Box[];
}

export interface PlacedLabel extends TextShape {
  ref: EntityRef<NamedEntityKind>;
  labelClass: LabelClass;
}

/** The symbols and labels of one viewport. No two of them overlap. */
export interface LabelLayout {
  symbols: PlacedSymbol[];
  labels: PlacedLabel[];
}
