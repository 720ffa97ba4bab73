import type { LandmarkKind } from '@model/landmarks';

import type { Artwork } from './artwork';

/** An outlined body in the style's landmark colour, with solid details in ink. */
function createLandmark(bodyPath: string, detailPath: string): Artwork {
  return [
    { path: bodyPath, fill: 'landmark', stroke: 'ink' },
    { path: detailPath, fill: 'ink' },
  ];
}

export const LANDMARK_ARTWORK: Record<LandmarkKind, Artwork> = {
  ruin: createLandmark(
    'M-7.4 6V-5H-4.2V6ZM-1.6 6V-5H1.6V6ZM4.2 6V0.4L5.8 1.6 7.4-1V6ZM-8.8-5V-8H1L2.2-6.8 3.6-6.4 3-5ZM-9 6H9V8.6H-9Z',
    'M-5.4-5H-4.2V6H-5.4ZM0.4-5H1.6V6H0.4ZM6.2 1 7.4-1V6H6.2Z',
  ),
  castle: createLandmark(
    'M-9 8.4V-7.4H-7.2V-5.4H-5.4V-7.4H-3.6V-1H-1V-3H1V-1H3.6V-7.4H5.4V-5.4H7.2V-7.4H9V8.4Z',
    'M-2.3 8.4V4.4A2.3 2.3 0 0 1 2.3 4.4V8.4ZM-7-2.6h1.4v3.4H-7ZM5.6-2.6H7v3.4H5.6Z',
  ),
  tower: createLandmark(
    'M-4.8 9-3.4-3.4-5.4-5V-9.2H-3V-7.2H-1.1V-9.2H1.1V-7.2H3V-9.2H5.4V-5L3.4-3.4 4.8 9Z',
    'M-1.7 9V6.2A1.7 1.7 0 0 1 1.7 6.2V9ZM-0.8-1.8h1.6v3.4H-0.8ZM-3.8-4.2H3.8V-3.4H-3.8Z',
  ),
  cave: createLandmark(
    'M-9.6 7.6-7.6-0.4-4.6-2.6-2.4-7 2.4-7.6 5-3.4 7.6-1.4 9.6 7.6Z',
    'M-4.6 7.6Q-4.4-0.2-1.6-1.4L-0.6 1.2 0.6-1.8Q4.4-0.8 4.6 7.6Z',
  ),
  temple: createLandmark(
    'M-7.2-3H7.2V6H-7.2ZM-9.2-3 0-9 9.2-3ZM-9.2 6H9.2V8.6H-9.2Z',
    'M-5-2.6h1.9V6H-5ZM-0.95-2.6h1.9V6h-1.9ZM3.1-2.6H5V6H3.1ZM0-6.6 1.2-5.4 0-4.2-1.2-5.4Z',
  ),
  battlefield: createLandmark(
    'M9-9 8.2-5.2-3 5.2-5.2 3 5.2-8.2ZM-9-9-5.2-8.2 5.2 3 3 5.2-8.2-5.2Z',
    'M-7 0.4-0.4 7-1.6 8.2-4.1 5.7-8 9.6-9.6 8-5.7 4.1-8.2 1.6ZM7 0.4 0.4 7 1.6 8.2 4.1 5.7 8 9.6 9.6 8 5.7 4.1 8.2 1.6Z',
  ),
  lair: createLandmark(
    'M-3.4-4.6Q0-6.4 3.4-4.6 7-5 7.4-9.4 11-3 5.8-0.8L5.8 2.4 3.4 4.4 2.8 9.2 1.2 6.8 0 8.4-1.2 6.8-2.8 9.2-3.4 4.4-5.8 2.4-5.8-0.8Q-11-3-7.4-9.4-7-5-3.4-4.6Z',
    'M-4.4-1.6-0.9 0.6-2.2 2.2-4 1.4ZM4.4-1.6 0.9 0.6 2.2 2.2 4 1.4ZM0 2.6 1 5H-1Z',
  ),
};
