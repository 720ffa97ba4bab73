import { BIOME_COLORS, PLANET_BIOME_COLORS } from '@cartography/biomeColors';

import type { MapStyle } from './types';

const OPEN_SEA_COLOR = '#69a5cf';
const DEPTH_COLORS = ['#c3e8e8', '#a2d5e3', '#84bedb', OPEN_SEA_COLOR, '#3c72ab'];

export const TERRAIN_STYLE: MapStyle = {
  backgroundColor: OPEN_SEA_COLOR,
  marginColor: '#f3efe6',
  sea: { depthColors: DEPTH_COLORS, shader: 'seaFloor' },
  land: {
    kind: 'landCover',
    reliefStrength: 1,
    biomeColors: BIOME_COLORS,
    tintStrengths: [0.3, 0.45, 0.6],
    sunlightStrength: 0.38,
  },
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
    water: '#0e3356',
    relief: '#4a2f1a',
  },
  hexGrid: { color: '#1d1a1666', width: 0.6 },
};

const PLANET_OCEAN_COLOR = '#143a75';

/** Oceans cover most of a planet. Deep blues make its continents, shelves and ridges stand out. */
export const PLANET_TERRAIN_STYLE: MapStyle = {
  ...TERRAIN_STYLE,
  backgroundColor: PLANET_OCEAN_COLOR,
  sea: {
    shader: 'seaFloor',
    depthColors: ['#58b0cf', '#3b8ec4', '#2766a8', PLANET_OCEAN_COLOR, '#081b45'],
  },
  land: {
    kind: 'landCover',
    reliefStrength: 1.3,
    biomeColors: PLANET_BIOME_COLORS,
    tintStrengths: [0.08, 0.3, 0.8],
    sunlightStrength: 0.22,
  },
  shoreStrokes: [{ color: '#bdeef033', width: 2 }],
  coast: { color: '#2b5a75a6', width: 0.45 },
  lakeColor: '#4d9fcf',
  river: { color: '#5aa7de', weight: 0.9 },
  labels: { ...TERRAIN_STYLE.labels, halo: '#fbf8eaf2', sea: '#d5e9fa', seaHalo: '#113266cc' },
};
