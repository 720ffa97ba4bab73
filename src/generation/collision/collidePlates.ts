import { blurField } from '@grid/blur';
import { scalePoint } from '@grid/points';
import { doubleField, halveField, scaleGrid } from '@grid/resample';
import { DEFAULT_PARAMS } from '@model/project';

import { drawReliefFrame } from '../frames/reliefFrame';
import { createRandom } from '../random';
import type { PlateState, StageContext, Tectonics } from '../types';
import { findBoundarySegments } from './boundaries';
import { addBoundaryLandforms } from './boundaryLandforms';
import { addInlandRanges } from './inlandRanges';
import { addHotSpotChains } from './islandChains';
import { createLandforms } from './landforms';
import { addPaintedMountains, type PaintedMountains } from './paintedMountains';
import { composeSurface } from './surface';

/** Uplift of a massif for one overlapping footprint at the default massif strength. */
const BASE_MASSIF_UPLIFT_M = 1100;

/** The Collision stage: turns overlaps and plate boundaries into the surface before erosion. */
export function collidePlates(
  context: StageContext,
  plateState: PlateState,
  paintedMountains?: PaintedMountains,
): Tectonics {
  const { grid, coarseGrid } = context;
  const { seed, massifStrength, inlandRanges } = context.request.params;
  const massifFactor = massifStrength / DEFAULT_PARAMS.massifStrength;
  const landforms = createLandforms(context, createRandom(seed, 'collision'));
  const halfGrid = scaleGrid(coarseGrid, 1 / 2);
  const overlapCounts = blurField(halfGrid, halveField(coarseGrid, plateState.overlapCount), 1);
  landforms.fields.massif = doubleField(
    halfGrid,
    overlapCounts.map((overlapCount) => BASE_MASSIF_UPLIFT_M * massifFactor * overlapCount),
  );
  const segments = findBoundarySegments(context, plateState);
  for (const segment of segments) {
    addBoundaryLandforms(landforms, segment, massifFactor);
    context.throwIfCancelled();
  }
  addHotSpotChains(context, landforms, plateState);
  // Last in the random stream, so that the number of ranges changes nothing else.
  addInlandRanges(landforms, plateState.crust, inlandRanges);
  if (paintedMountains) addPaintedMountains(landforms, paintedMountains, massifFactor);
  context.reportProgress(1 / 2);

  const surface = composeSurface(context, landforms.fields, plateState.crust);
  context.reportProgress(1, drawReliefFrame(coarseGrid, surface.elevation));
  const plateBoundaries = segments.map(({ kind, points }) => ({
    kind,
    points: points.map((point) => scalePoint(point, grid.width / coarseGrid.width)),
  }));
  return { ...surface, plateBoundaries };
}
