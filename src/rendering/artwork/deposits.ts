import type { DepositKind } from '@model/terrain';

import { type Artwork, getCirclePath } from './artwork';

/** Each differs in outline as well as colour: sun, crescent, anvil and cut stone. */
export const DEPOSIT_ARTWORK: Record<DepositKind, Artwork> = {
  gold: [
    {
      path: 'M0-10 2.6-6.3 7.1-7.1 6.3-2.6 10 0 6.3 2.6 7.1 7.1 2.6 6.3 0 10-2.6 6.3-7.1 7.1-6.3 2.6-10 0-6.3-2.6-7.1-7.1-2.6-6.3Z',
      fill: '#ffc61a',
      stroke: 'ink',
    },
    { path: getCirclePath(3.3), fill: '#fff0a8', stroke: '#a86a00' },
  ],
  silver: [
    { path: 'M2.6-8.6A9 9 0 1 0 8.6 2.6 6.5 6.5 0 0 1 2.6-8.6Z', fill: '#f4f7fb', stroke: 'ink' },
  ],
  iron: [
    {
      path: 'M-10-5.4H-4V-6.8H9.4V-2.8Q3.6-1.6 3.6 1.2T7.4 4.8V7.4H-5.6V4.8Q-1.8 4-1.8 1.2-1.8-0.8-4.4-1-8.4-1.8-10-5.4Z',
      fill: '#2e2a2c',
      stroke: 'paper',
    },
  ],
  gem: [
    { path: 'M-5-7.6H5L9.4-2 0 9-9.4-2Z', fill: '#14b8a6', stroke: 'ink' },
    { path: 'M0-7 3.8-2 0 7.6-3.8-2Z', fill: '#b5f5ea' },
  ],
};
