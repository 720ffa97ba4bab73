import type { GridSize } from '@model/geometry';

import { getMountainWidth, getZoomStepScale } from './peaks';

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

export interface ReliefSymbol {
  kind: ReliefKind;
  variant: number;
  /** The middle of the symbol's base, in screen points. */
  x: number;
  y: number;
}

/** In screen points. */
export function getTreeWidth(zoomStep: number): number {
  return 5.4 * getZoomStepScale(zoomStep) ** 0.33;
}

/** In screen points. */
export function getReliefSize(kind: ReliefKind, zoomStep: number): GridSize {
  const unit = kind in LANDFORM_SIZES ? getMountainWidth(zoomStep) : getTreeWidth(zoomStep);
  return { width: RELIEF_SIZES[kind][0] * unit, height: RELIEF_SIZES[kind][1] * unit };
}
