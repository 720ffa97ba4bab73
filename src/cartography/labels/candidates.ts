import type { MapStyleName, ZoomLevel } from '@model/viewSettings';

import type { Box, LabelClass, MeasureText, PlacedLabel, PlacedSymbol } from './types';

/** What the placement at one scale depends on, besides the map. */
export interface LayoutContext {
  /** Screen points per cell. */
  scale: number;
  /** The scale that decides how much is named. */
  detailScale: number;
  zoomLevel: ZoomLevel;
  styleName: MapStyleName;
  measureText: MeasureText;
}

export type Placement = PlacedSymbol | PlacedLabel;

/** Whether nothing of a higher priority occupies any of `boxes`. */
export type IsFree = (boxes: Box[]) => boolean;

/** A symbol or label that competes for room. */
export interface Candidate {
  part: 'symbol' | 'label';
  /** Lower values are placed first. */
  priority: number;
  /** Contains every position that `place` may take. */
  bounds: Box;
  /** Set on a symbol that is not shown without its label, or the reverse. */
  requiresSibling?: boolean;
  /** Returns the best position that is free. */
  place: (isFree: IsFree) => Placement | undefined;
}

/** Something on the map that has a symbol or a name. It does not depend on the scale. */
export interface MapFeature {
  /** Its candidates lie within `MAX_REACH` of this box. */
  extent: Box;
  /** A symbol comes before its label. */
  createCandidates: (context: LayoutContext) => Candidate[];
}

/** In screen points. */
export const MAX_REACH = { x: 135, y: 70 };

type PriorityClass = LabelClass | 'deposit';

const CLASS_RANKS: Record<PriorityClass, number> = {
  country: 0,
  capital: 1,
  landmark: 2,
  sea: 3,
  city: 4,
  province: 5,
  range: 6,
  lake: 7,
  town: 8,
  deposit: 9,
  river: 10,
  commandery: 11,
  village: 12,
};
const CLASS_COUNT = Object.keys(CLASS_RANKS).length;

/** Orders by class and then, within a class, by descending `weight`, which is at least 0. */
export function getPriority(priorityClass: PriorityClass, weight: number): number {
  return CLASS_RANKS[priorityClass] + 1 / (2 + weight);
}

/** Moves `priority` ahead of every label. Raised priorities keep their order. */
export function raisePriority(priority: number): number {
  return priority - CLASS_COUNT;
}
