import type { MapStyle } from './types';

const OPEN_SEA_COLOR = '#b4cddc';
const DEPTH_COLORS = ['#dcebf1', '#d2e4ed', '#c8dde8', '#bed5e2', OPEN_SEA_COLOR];

export const GEOLOGY_STYLE: MapStyle = {
  backgroundColor: OPEN_SEA_COLOR,
  marginColor: '#f7f4ec',
  sea: { depthColors: DEPTH_COLORS, shader: 'depthBands' },
  land: {
    kind: 'rock',
    reliefStrength: 0.62,
    // Survey hues, except limestone, whose usual blue would read as water.
    rockColors: {
      oceanicBasalt: '#a5a096',
      granite: '#f2a9a8',
      gneiss: '#efcbd6',
      greenstone: '#8cbf91',
      schist: '#c9b1d3',
      andesite: '#ec9d78',
      floodBasalt: '#b98f92',
      sandstone: '#f0cf9c',
      limestone: '#d2e0b2',
      shale: '#c9c2ab',
      alluvium: '#fbf4c0',
      evaporite: '#f8e9e0',
    },
  },
  shoreStrokes: [],
  coast: { color: '#2f4756', width: 0.7 },
  lakeColor: '#d2e4ed',
  lakeShore: { color: '#44799e', width: 0.5 },
  river: { color: '#4783b0', weight: 0.85 },
  borders: {
    country: [{ color: '#332924c4', width: 0.7, dash: [4, 2, 0.1, 2] }],
    province: [{ color: '#332924a6', width: 0.5, dash: [2.6, 1.9] }],
    commandery: [{ color: '#332924a6', width: 0.65, dash: [0.1, 1.9] }],
  },
  roads: {
    major: [
      { color: '#4a3f3880', width: 1.5 },
      { color: '#fffdf7', width: 0.8 },
    ],
    minor: [{ color: '#5c4636b3', width: 0.45 }],
  },
  plateBoundaries: {
    collision: { color: '#231a1c', width: 1.2 },
    subduction: { color: '#46607a', width: 1 },
    rift: { color: '#c2574c', width: 0.9 },
    transform: { color: '#231a1c99', width: 0.8, dash: [5, 3] },
  },
  mineLine: [
    { color: '#fffdf7b3', width: 2.2 },
    { color: '#8c1d13', width: 0.95 },
  ],
  settlementArtwork: 'geometric',
  symbols: {
    ink: '#231a1c',
    paper: '#fffdf7',
    accent: '#231a1c',
    water: '#2f6d9b',
    landmark: '#fffdf7',
  },
  labels: {
    halo: '#fffdf7d9',
    seaHalo: '#d2e4ed99',
    country: '#3b302c',
    province: '#54463f',
    settlement: '#1d1718',
    water: '#214f74',
    relief: '#4a2f1a',
  },
  hexGrid: { color: '#231a1c59', width: 0.6 },
};
