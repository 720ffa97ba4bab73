import { memoize, once } from 'es-toolkit';

import { halveField, scaleGrid } from '@grid/resample';
import type { MapGrid } from '@model/geometry';
import { MASK_CLASS, type GenParams, type InputMask } from '@model/project';

import { collidePlates } from './collision/collidePlates';
import { createContinentSetup } from './continentMode';
import { drawReliefFrame } from './frames/reliefFrame';
import { createMaskCrust, restoreMaskCrust } from './plates/maskCrust';
import { fitPlates } from './plates/simulatePlates';
import type { Constraints, GenerationMode } from './types';

/** A coarse cell with less land is sea, so that a strait one cell wide is open at every level. */
const MIN_LAND_SHARE = 0.8;
/** Bounds of the height or depth that a cell gets when it is moved to its side of the coast. */
const MIN_SHORE_OFFSET_M = 3;
const MAX_SHORE_OFFSET_M = 60;
/** Height of a painted mountain on land too narrow for the coarser levels to hold. */
const NARROW_MOUNTAIN_HEIGHT_M = 1400;
/** Sets the colour of the sea in the first progress frame. */
const OUTLINE_SEA_ELEVATION_M = -600;

/** By cell of a level, the share of the mask's cells in it that are land, and that are mountain. */
interface ClassShares {
  land: ArrayLike<number>;
  /** Absent when the mask has no mountain. */
  mountain?: ArrayLike<number>;
}

/** Outline and From Map modes: the coast is the mask's, cell for cell, and its mountains rise. */
export function createMaskMode(
  mode: 'outline' | 'fromMap',
  mask: InputMask,
  params: GenParams,
): GenerationMode {
  const setup = createContinentSetup(mask, params);
  const { grid, coarseGrid } = setup;
  const getShares = createShareLevels(grid, mask);
  const { land, mountain: mountainShares } = getShares(coarseGrid.width);
  const mountain = new Float32Array(mountainShares ?? new Uint8Array(land.length));
  const isLand = Uint8Array.from(land, (share) => (share >= MIN_LAND_SHARE ? 1 : 0));
  const getMaskCrust = once(() => createMaskCrust(setup, isLand, mountain, params.seed));
  return {
    ...setup,
    hasFixedCoast: true,
    constrainCrust: (_, crust) => restoreMaskCrust(crust, getMaskCrust()),
    constraints: {
      constrainElevation: ({ width }, elevation) => imposeMask(elevation, getShares(width)),
    },
    stages: {
      plates: (context) => {
        // Fitting plates to the outline is too slow for the first frame, which shows the outline.
        const outline = new Float32Array(isLand).map((value) => value || OUTLINE_SEA_ELEVATION_M);
        context.reportProgress(0, drawReliefFrame(coarseGrid, outline));
        const maskCrust = getMaskCrust();
        context.throwIfCancelled();
        return fitPlates(context, maskCrust);
      },
      collision: (context, plateState) =>
        collidePlates(context, plateState, {
          shares: mountain,
          isComplete: mode === 'fromMap' && mountainShares !== undefined,
        }),
    },
  };
}

/** Makes the function that puts each cell of a level on its side of the coast of `mask`. */
export function createMaskConstraint(
  grid: MapGrid,
  mask: InputMask,
): Constraints['constrainElevation'] {
  const getShares = createShareLevels(grid, mask);
  return ({ width }, elevation) => imposeMask(elevation, getShares(width));
}

/** Makes the function that gives the shares of the level with `width` columns. */
function createShareLevels(grid: MapGrid, mask: InputMask): (width: number) => ClassShares {
  const getShares = memoize((width: number): ClassShares => {
    if (width === grid.width) return splitClasses(mask);
    const finerGrid = scaleGrid(grid, (2 * width) / grid.width);
    const { land, mountain } = getShares(2 * width);
    return {
      land: halveField(finerGrid, land),
      mountain: mountain && halveField(finerGrid, mountain),
    };
  });
  return getShares;
}

function splitClasses({ cells }: InputMask): ClassShares {
  if (!cells.includes(MASK_CLASS.mountain)) return { land: cells };
  const land = cells.slice();
  const mountain = new Uint8Array(cells.length);
  for (
    let index = cells.indexOf(MASK_CLASS.mountain);
    index >= 0;
    index = cells.indexOf(MASK_CLASS.mountain, index + 1)
  ) {
    land[index] = mountain[index] = 1;
  }
  return { land, mountain };
}

/** Mirrors each cell that lies on the wrong side of sea level to the right side. */
function imposeMask(elevation: Float32Array, { land, mountain }: ClassShares): void {
  for (let index = elevation.length - 1; index >= 0; index--) {
    const isLand = land[index] >= MIN_LAND_SHARE;
    if (isLand === elevation[index] > 0) continue;
    const offsetM = Math.min(MAX_SHORE_OFFSET_M, MIN_SHORE_OFFSET_M + Math.abs(elevation[index]));
    elevation[index] = isLand
      ? offsetM + NARROW_MOUNTAIN_HEIGHT_M * (mountain?.[index] ?? 0)
      : -offsetM;
  }
}
