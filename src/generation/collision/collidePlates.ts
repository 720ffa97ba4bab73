import { blurField } from '@grid/blur';
import { DEFAULT_PARAMS } from '@model/project';

import { scalePoint } from '../curves';
import { drawReliefFrame } from '../frames/reliefFrame';
import { createRandom } from '../random';
import type { PlateState, StageContext, Tectonics } from '../types';
import { findBoundarySegments } from './boundaries';
import { addBoundaryLandforms } from './boundaryLandforms';
import { addInlandRanges } from './inlandRanges';
import { createLandforms } from './landforms';
import { composeSurface } from './surface';

/** Uplift of a massif for one overlapping footprint at the default massif strength. */
const BASE_MASSIF_UPLIFT_M = 1200;

/** The Collision stage: turns overlaps and plate boundaries into the surface before erosion. */
export function collidePlates(context: StageContext, plateState: PlateState): Tectonics {
  const { grid, coarseGrid } = context;
  const { seed, massifStrength, inlandRanges } = context.request.params;
  const massifFactor = massifStrength / DEFAULT_PARAMS.massifStrength;
  const massif = blurField(coarseGrid, plateState.overlapCount, 2).map(
    (overlapCount) => BASE_MASSIF_UPLIFT_M * massifFactor * overlapCount,
  );
  const segments = findBoundarySegments(context, plateState);
  const landforms = createLandforms(context, createRandom(seed, 'collision'));
  for (const segment of segments) {
    addBoundaryLandforms(landforms, segment, massifFactor);
    context.throwIfCancelled();
  }
  addInlandRanges(landforms, plateState.crust, inlandRanges);
  const surface = composeSurface(context, landforms, plateState.crust, massif);
  context.reportProgress(1, drawReliefFrame(coarseGrid, surface.elevation));
  const plateBoundaries = segments.map(({ kind, points }) => ({
    kind,
    points: points.map((point) => scalePoint(point, grid.width / coarseGrid.width)),
  }));
  return { ...surface, plateBoundaries };
}
