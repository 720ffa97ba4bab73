import { getCellIndex } from '@model/geometry';

import { createRandom } from '../random';
import type { PlateState, StageContext } from '../types';
import { driftPlates, getPlateShifts } from './drift';
import { layOutPlates } from './layout';
import { restoreMaskCrust } from './maskCrust';
import { createRandomCrust } from './randomCrust';

/** The Plates stage of Random mode. */
export function simulatePlates(context: StageContext): PlateState {
  const random = createRandom(context.request.params.seed, 'plates');
  const crust = createRandomCrust(context, random);
  context.throwIfCancelled();
  return driftPlates(context, layOutPlates(context, crust, random), crust);
}

/** The Plates stage for a given outline: the plates carry the pieces of `finalCrust` into place. */
export function fitPlates(context: StageContext, finalCrust: Float32Array): PlateState {
  const { coarseGrid, request } = context;
  const { width } = coarseGrid;
  const layout = layOutPlates(context, finalCrust, createRandom(request.params.seed, 'plates'));
  const { columns, rows } = getPlateShifts(context, layout, 1);
  const initialCrust = finalCrust.map((_, index) => {
    const id = layout.plateId[index];
    return finalCrust[
      getCellIndex(coarseGrid, (index % width) + columns[id], index / width + rows[id])
    ];
  });
  const plateState = driftPlates(context, layout, initialCrust);
  restoreMaskCrust(plateState.crust, finalCrust);
  return plateState;
}
