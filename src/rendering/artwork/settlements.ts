import type { SettlementKind } from '@model/politics';

import type { MapStyle } from '../styles/types';
import { type Artwork, getCirclePath } from './artwork';

type SettlementArtwork = Record<SettlementKind | 'capital' | 'flooded', Artwork>;

const GEOMETRIC: SettlementArtwork = {
  capital: [
    { path: getCirclePath(8.8), fill: 'paper', stroke: 'ink' },
    {
      path: 'M0-7.4 1.8-2.5 7-2.3 2.9 0.9 4.3 6 0 3-4.3 6-2.9 0.9-7-2.3-1.8-2.5Z',
      fill: 'accent',
    },
  ],
  city: [
    { path: getCirclePath(8.2), fill: 'paper', stroke: 'ink' },
    { path: getCirclePath(4.4), fill: 'ink' },
  ],
  town: [{ path: getCirclePath(7.4), fill: 'paper', stroke: 'ink' }],
  village: [
    { path: getCirclePath(10), fill: 'paper' },
    { path: getCirclePath(7), fill: 'ink' },
  ],
  flooded: [
    { path: getCirclePath(8.6), fill: 'water' },
    { path: 'M-6 0Q-3-5 0 0T6 0', stroke: 'paper' },
  ],
};

const PICTORIAL: SettlementArtwork = {
  capital: [
    { path: 'M0-6.5V-10L4.4-8.9 0-7.8', fill: 'accent', stroke: 'ink' },
    { path: 'M-2.4 4V-2.4H2.4V4Z', fill: 'paper', stroke: 'ink' },
    { path: 'M-5 8.5V2.4H-3V3.6H-1V2.4H1V3.6H3V2.4H5V8.5Z', fill: 'paper', stroke: 'ink' },
    { path: 'M-8.4 8.5V0.4H-4.8V8.5ZM4.8 8.5V0.4H8.4V8.5Z', fill: 'paper', stroke: 'ink' },
    {
      path: 'M-9.2 0.4-6.6-4.4-4 0.4ZM4 0.4 6.6-4.4 9.2 0.4ZM-3.2-2.4 0-7 3.2-2.4Z',
      fill: 'accent',
      stroke: 'ink',
    },
    {
      path: 'M-1.4 8.5V6.6A1.4 1.4 0 0 1 1.4 6.6V8.5ZM-7.1 2.4h1v2h-1ZM6.1 2.4h1v2h-1ZM-0.5-1.2h1v2h-1Z',
      fill: 'ink',
    },
  ],
  city: [
    { path: 'M-3.6 4V-3.2H0.4V4ZM0.4 4V0H7V4Z', fill: 'paper', stroke: 'ink' },
    {
      path: 'M-4.4-3.2-1.6-9.5 1.2-3.2ZM0.4 0.4 1.6-2.6H6L7.8 0.4ZM-8.2 3-6-0.8-3.6 3Z',
      fill: 'accent',
      stroke: 'ink',
    },
    { path: 'M-9 8.5V2.2H-6V3.6H6V2.2H9V8.5Z', fill: 'paper', stroke: 'ink' },
    { path: 'M-1.6 8.5V6.8A1.6 1.6 0 0 1 1.6 6.8V8.5Z', fill: 'ink' },
  ],
  town: [
    { path: 'M-7.4 8V-2H-2.2V8ZM-2.2 8V3H7.8V8Z', fill: 'paper', stroke: 'ink' },
    { path: 'M-8.4-2-4.8-9.4-1.2-2ZM-2.2 3V-1H6L9 3Z', fill: 'accent', stroke: 'ink' },
  ],
  village: [
    { path: 'M-6.6 7.5V0H6.6V7.5Z', fill: 'paper', stroke: 'ink' },
    { path: 'M-8.8 0-4.4-6.6H4.4L8.8 0Z', fill: 'landmark', stroke: 'ink' },
  ],
  flooded: [
    { path: 'M-2.8 3V-3L0-9 2.8-3V3', fill: 'paper', stroke: 'water' },
    { path: 'M-9 3Q-6 0-3 3T3 3 9 3M-6 7.5Q-3 4.5 0 7.5T6 7.5', stroke: 'water' },
  ],
};

export const SETTLEMENT_ARTWORK: Record<MapStyle['settlementArtwork'], SettlementArtwork> = {
  geometric: GEOMETRIC,
  pictorial: PICTORIAL,
};
