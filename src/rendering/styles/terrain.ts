import type { MapStyle } from './types';

const OPEN_SEA_COLOR = '#7ab2d4';
const DEPTH_COLORS = ['#d2eeea', '#b0dce5', '#93c7de', OPEN_SEA_COLOR, '#4a80b4'];

export const TERRAIN_STYLE: MapStyle = {
  backgroundColor: OPEN_SEA_COLOR,
  marginColor: '#f3efe6',
  sea: { depthColors: DEPTH_COLORS, shader: 'seaFloor' },
  land: { kind: 'landCover', reliefStrength: 1 },
  shoreStrokes: [{ color: '#f0fbf859', width: 3 }],
  coast: { color: '#35657f', width: 0.55 },
  lakeColor: '#a6d6e6',
  lakeShore: { color: '#3a7aa6', width: 0.5 },
  river: { color: '#3d83b8', weight: 1.1 },
  borders: {
    country: [
      { color: '#8e3a6b38', width: 2.8 },
      { color: '#6b2850d9', width: 0.7, dash: [4, 2, 0.1, 2] },
    ],
    province: [{ color: '#6b28509e', width: 0.5, dash: [2.6, 1.9] }],
    commandery: [{ color: '#6b28508c', width: 0.55, dash: [0.1, 1.9] }],
  },
  roads: {
    major: [
      { color: '#fff6dc8c', width: 1.6 },
      { color: '#a3452b', width: 0.7 },
    ],
    minor: [
      { color: '#fff6dc59', width: 1.2 },
      { color: '#7a4a2cd9', width: 0.45 },
    ],
  },
  settlementArtwork: 'geometric',
  symbols: {
    ink: '#231f1a',
    paper: '#fffdf4',
    accent: '#c22f2a',
    water: '#1d527d',
    landmark: '#f3dfae',
  },
  labels: {
    halo: '#fbf8ead1',
    seaHalo: '#a3d3e073',
    country: '#47203a',
    province: '#57384b',
    settlement: '#1d1a16',
    water: '#143f66',
    relief: '#4a2f1a',
  },
  hexGrid: { color: '#1d1a1666', width: 0.6 },
};

const PLANET_OCEAN_COLOR = '#1c4b8a';

/** Oceans cover most of a planet. Deep blues make its continents, shelves and ridges stand out. */
export const PLANET_TERRAIN_STYLE: MapStyle = {
  ...TERRAIN_STYLE,
  backgroundColor: PLANET_OCEAN_COLOR,
  sea: {
    shader: 'seaFloor',
    depthColors: ['#86cfdc', '#54a6d0', '#3379b8', PLANET_OCEAN_COLOR, '#0c2555'],
  },
  land: { kind: 'landCover', reliefStrength: 1.45 },
  shoreStrokes: [{ color: '#bdeef033', width: 2 }],
  coast: { color: '#2b5a75a6', width: 0.45 },
  lakeColor: '#6db7dc',
  river: { color: '#3f8ccb', weight: 0.9 },
  labels: { ...TERRAIN_STYLE.labels, sea: '#d5e9fa', seaHalo: '#173f78cc' },
};
