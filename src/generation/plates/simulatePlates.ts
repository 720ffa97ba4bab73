import { blurField } from '@grid/blur';

import { createRandom } from '../random';
import type { PlateState, StageContext } from '../types';
import { driftPlates } from './drift';
import { layOutPlates } from './layout';
import { createRandomCrust } from './randomCrust';

/** The Plates stage of Random mode. */
export function simulatePlates(context: StageContext): PlateState {
  const random = createRandom(context.request.params.seed, 'plates');
  const crust = createRandomCrust(context, random);
  const plateState = driftPlates(context, layOutPlates(context, crust, random), crust);
  return { ...plateState, crust: blurField(context.coarseGrid, plateState.crust, 1) };
}
