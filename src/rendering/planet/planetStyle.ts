import type { MapStyleName } from '@model/viewSettings';

import type { LabelPalette } from '../labels/labelLayer';
import type { TextStyle } from '../labels/textPainter';

import type { PlanetLabel } from './planetLabels';

/** The map styles that the Planet Viewer offers. */
export type PlanetLook = Extract<MapStyleName, 'terrain' | 'political'>;

/** The sky near the planet and far from it, for each interface theme. */
export const SPACE_COLORS = {
  light: ['#1d3566', '#0c1633'],
  dark: ['#0f1c38', '#04070f'],
};

/** Lengths are in screen points. Every outline lies on a dark casing, so it shows on ice too. */
export const OUTLINE_STYLES = {
  region: { color: '#ffffff', fillAlpha: 0.14, width: 1.5 },
  validFrame: { color: '#ffd24a', fillAlpha: 0.12, width: 2.5 },
  invalidFrame: { color: '#ff5a6e', fillAlpha: 0.22, width: 2.5 },
};
export const OUTLINE_CASING = { color: '#0b1220c0', width: 3 };
export const HANDLE_RADIUS = 7;
export const REGION_TAG_COLOR = '#101a30e0';

/** The circles of each settlement symbol, in drawing order. */
export const SETTLEMENT_DOTS: Partial<
  Record<PlanetLabel['kind'], { radius: number; color: string }[]>
> = {
  capital: [
    { radius: 4, color: '#fffdf4' },
    { radius: 2.8, color: '#c22f2a' },
  ],
  city: [
    { radius: 3, color: '#fffdf4' },
    { radius: 2, color: '#231f1a' },
  ],
};

export function getLabelStyles(palette: LabelPalette): Record<PlanetLabel['kind'], TextStyle> {
  const { country, settlement, water, sea = water, halo, seaHalo } = palette;
  return {
    region: { face: 'bold', fontSize: 12, color: OUTLINE_STYLES.region.color },
    country: { face: 'bold', fontSize: 10.5, color: country, haloColor: halo },
    sea: { face: 'italic', fontSize: 12, color: sea, haloColor: seaHalo },
    capital: { face: 'bold', fontSize: 11, color: settlement, haloColor: halo },
    city: { face: 'regular', fontSize: 11, color: settlement, haloColor: halo },
  };
}
