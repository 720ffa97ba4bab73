import type { Stroke } from '../painter';
import type { MapStyle } from './types';

/** The inks and washes of the drawn relief. `land` also fills a symbol to hide what is behind it. */
export const SEPIA_COLORS = {
  ink: '#3f2a18',
  land: '#faf0d2',
  shade: '#8a6238',
  foliage: '#dcd5a0',
  foliageShade: '#a9a56e',
};

const SEA_COLOR = '#e6d8b6';
const WATERLINE_WIDTH = 0.45;

/** A wide stroke of ink, all but whose edge a narrower stroke of sea then covers. */
function createWaterline(distance: number, inkColor: string, seaColor: string): Stroke[] {
  return [
    { color: inkColor, width: 2 * (distance + WATERLINE_WIDTH) },
    { color: seaColor, width: 2 * distance },
  ];
}

export const SEPIA_STYLE: MapStyle = {
  backgroundColor: SEA_COLOR,
  marginColor: SEPIA_COLORS.land,
  land: { kind: 'flat', color: SEPIA_COLORS.land },
  shoreStrokes: [
    ...createWaterline(12.5, '#c9b994', '#e2d5b3'),
    ...createWaterline(7.8, '#b3a17c', '#ddd0ae'),
    ...createWaterline(4.4, '#978460', '#d7cba9'),
    ...createWaterline(2, '#786444', '#d0c5a4'),
  ],
  inlandShoreStrokes: [
    { color: '#b98a4514', width: 13 },
    { color: '#b98a451f', width: 6 },
  ],
  coast: { color: SEPIA_COLORS.ink, width: 1.1 },
  lakeColor: '#d3cdb0',
  lakeShore: { color: SEPIA_COLORS.ink, width: 0.75 },
  river: { color: '#4f5148', weight: 1.3, density: 0.4 },
  borders: {
    country: [{ color: '#8a2f1f', width: 0.9, dash: [3.6, 2, 0.1, 2] }],
    province: [{ color: '#8a2f1fb3', width: 0.5, dash: [2.4, 2.2] }],
    commandery: [{ color: '#8a2f1f8c', width: 0.45, dash: [1, 2] }],
  },
  borderBand: { widths: [13, 8, 4], opacity: 0.13, tone: 'wash' },
  roads: {
    major: [{ color: '#4f341d', width: 1.15, dash: [0.1, 2.4] }],
    minor: [{ color: '#5f4227', width: 0.8, dash: [0.1, 2.1] }],
  },
  settlementArtwork: 'pictorial',
  symbols: {
    ink: SEPIA_COLORS.ink,
    paper: SEPIA_COLORS.land,
    accent: '#a8402a',
    water: '#4f5148',
    landmark: '#e3c996',
  },
  labels: {
    halo: '#faf0d2e6',
    seaHalo: '#e6d8b6cc',
    country: '#7a2416',
    province: '#6b4a2b',
    settlement: '#2f1e10',
    water: '#3f4740',
    relief: '#4f341d',
  },
  hexGrid: { color: '#3f2a1859', width: 0.55 },
  isHandDrawn: true,
};
