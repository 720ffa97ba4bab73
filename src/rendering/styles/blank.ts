import type { MapStyle } from './types';

const SEA_COLOR = '#e9eef1';

export const BLANK_STYLE: MapStyle = {
  backgroundColor: SEA_COLOR,
  marginColor: '#ffffff',
  land: { kind: 'flat', color: '#ffffff' },
  shoreStrokes: [
    { color: '#e1e8ec', width: 9 },
    { color: '#d5dee4', width: 4 },
  ],
  coast: { color: '#1f262b', width: 0.9 },
  lakeColor: '#dde5ea',
  lakeShore: { color: '#1f262b', width: 0.6 },
  river: { color: '#7c93a3', weight: 0.8 },
  borders: {
    country: [{ color: '#2e2e2e', width: 0.85, dash: [4, 2, 0.1, 2] }],
    province: [{ color: '#808080', width: 0.5, dash: [2.6, 1.9] }],
    commandery: [{ color: '#999999', width: 0.55, dash: [0.1, 1.9] }],
  },
  roads: {
    major: [
      { color: '#a3a3a3', width: 1.5 },
      { color: '#ffffff', width: 0.75 },
    ],
    minor: [{ color: '#bdbdbd', width: 0.45 }],
  },
  settlementArtwork: 'geometric',
  symbols: {
    ink: '#1f262b',
    paper: '#ffffff',
    accent: '#1f262b',
    water: '#5d7382',
    landmark: '#ffffff',
  },
  labels: {
    halo: '#ffffff',
    seaHalo: SEA_COLOR,
    country: '#1f262b',
    province: '#1f262b',
    settlement: '#1f262b',
    water: '#1f262b',
    relief: '#1f262b',
  },
  hexGrid: { color: '#1f262b59', width: 0.55 },
};
