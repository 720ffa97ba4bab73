import { mapValues } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

import { getMountainWidth, getZoomStepScale } from './peaks';

const TREE_WIDTH = { atUnitScale: 5.8, exponent: 0.3 };

/** Width and height of each landform, in mountain widths. */
const LANDFORM_SIZES = {
  highPeak: [1.45, 0.98],
  mountain: [1.15, 0.72],
  lowMountain: [0.88, 0.48],
  hill: [0.66, 0.22],
};

/** Width and height of each kind of ground cover, in tree widths. */
const COVER_SIZES = {
  broadleaf: [1, 1.25],
  broadleafGrove: [2.5, 2.05],
  conifer: [0.85, 1.5],
  coniferGrove: [2.4, 2.3],
  palm: [1.2, 1.4],
  palmGrove: [2.5, 2.2],
  crag: [1.7, 0.75],
  marsh: [1.7, 0.75],
  dune: [2.4, 0.6],
  grass: [0.8, 0.42],
};

export type LandformKind = keyof typeof LANDFORM_SIZES;
export type CoverKind = keyof typeof COVER_SIZES;
export type ReliefKind = LandformKind | CoverKind;

const RELIEF_SIZES = { ...LANDFORM_SIZES, ...COVER_SIZES };
export const RELIEF_KINDS = Object.keys(RELIEF_SIZES) as ReliefKind[];
/** How many different drawings there are of each kind. */
export const VARIANT_COUNT = 6;

/** A position, in cells, with the kinds to try there in order of preference. */
export interface ReliefSite {
  x: number;
  y: number;
  kinds: ReliefKind[];
  variant: number;
}

export interface ReliefSymbol {
  kind: ReliefKind;
  variant: number;
  /** The middle of the symbol's base, in screen points. */
  x: number;
  y: number;
}

/** In screen points. */
export function getTreeWidth(zoomStep: number): number {
  return TREE_WIDTH.atUnitScale * getZoomStepScale(zoomStep) ** TREE_WIDTH.exponent;
}

/** In screen points. */
export function getReliefSizes(zoomStep: number): Record<ReliefKind, GridSize> {
  return mapValues(RELIEF_SIZES, (size, kind) => {
    const unit = kind in LANDFORM_SIZES ? getMountainWidth(zoomStep) : getTreeWidth(zoomStep);
    return { width: size[0] * unit, height: size[1] * unit };
  });
}
