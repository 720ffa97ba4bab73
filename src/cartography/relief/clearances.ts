import type { Box } from '../labels/types';
import type { MapLines } from '../lines/mapLines';
import { projectBox } from '../lines/projection';
import type { Viewport } from '../viewport';
import { type ClearanceMask, createClearanceMask } from './clearanceMask';
import { getZoomStep } from './peaks';
import { getTreeWidth } from './reliefKinds';

/** What Sepia's relief symbols keep clear of. */
export interface Clearances {
  /** Names, point symbols and shores, which the bulk of a symbol must not touch. */
  solids: ClearanceMask;
  /** Rivers and roads, which may pass behind a mountain's flank or a tree's crown. */
  routes: ClearanceMask;
}

const BUCKETS_PER_TREE_WIDTH = 3;

/** `obstacles` are the boxes of labels and point symbols, in cells. */
export function createClearances(
  viewport: Viewport,
  lines: MapLines,
  obstacles: Box[],
): Clearances {
  const bucketSize = getTreeWidth(getZoomStep(viewport.scale)) / BUCKETS_PER_TREE_WIDTH;
  const solids = createClearanceMask(viewport, bucketSize);
  obstacles.forEach((box) => solids.blockBox(projectBox(viewport, box)));
  lines.getCoast().concat(lines.getLakeShores()).forEach(solids.blockLine);
  const routes = createClearanceMask(viewport, bucketSize);
  lines.getRivers().forEach((reaches) => reaches.lines.forEach(routes.blockLine));
  lines.getRoads('major').concat(lines.getRoads('minor')).forEach(routes.blockLine);
  return { solids, routes };
}
