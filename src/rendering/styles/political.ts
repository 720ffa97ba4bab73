import type { MapStyle } from './types';

const OPEN_SEA_COLOR = '#98c1de';
const DEPTH_COLORS = ['#cbe5f0', '#bfddec', '#b2d4e8', '#a5cbe3', OPEN_SEA_COLOR];

export const POLITICAL_STYLE: MapStyle = {
  backgroundColor: OPEN_SEA_COLOR,
  marginColor: '#f3efe6',
  sea: { depthColors: DEPTH_COLORS, shader: 'depthBands' },
  land: { kind: 'nations', reliefStrength: 0.8 },
  shoreStrokes: [{ color: '#5b93b826', width: 3.4 }],
  coast: { color: '#35607f', width: 0.75 },
  lakeColor: '#bfddec',
  lakeShore: { color: '#4a84ad', width: 0.55 },
  river: { color: '#4a8bbb', weight: 1 },
  borders: {
    country: [
      { color: '#4a3a4a66', width: 0.7 },
      { color: '#43323f', width: 0.85, dash: [4, 2, 0.1, 2] },
    ],
    province: [
      { color: '#ffffff73', width: 1.9 },
      { color: '#4a3a45cc', width: 0.6, dash: [2.6, 1.7] },
    ],
    commandery: [{ color: '#54434f8c', width: 0.6, dash: [0.1, 1.7] }],
  },
  borderBand: { widths: [13, 8.5, 4.4], opacity: 0.32, tone: 'band' },
  roads: {
    major: [
      { color: '#fffaf0b3', width: 1.7 },
      { color: '#b5452f', width: 0.75 },
    ],
    minor: [{ color: '#9c5a3ccc', width: 0.5 }],
  },
  settlementArtwork: 'geometric',
  symbols: {
    ink: '#2b2326',
    paper: '#fffdf7',
    accent: '#c22f2a',
    water: '#2f6d9b',
    landmark: '#e9c46a',
  },
  labels: {
    halo: '#fffdf7d9',
    seaHalo: '#b2d4e899',
    country: '#3a2a38',
    province: '#5f4a5a',
    settlement: '#211b1d',
    water: '#1c4c74',
    relief: '#5c4330',
  },
  hexGrid: { color: '#2b232659', width: 0.6 },
};
