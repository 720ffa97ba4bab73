import type { Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import { getArcPoints } from '@model/polygons';
import type { Topology } from '@model/topology';

import type { Box } from '../labels/types';
import type { Viewport } from '../viewport';
import {
  doBoxesIntersect,
  extendBox,
  getCullBox,
  type Line,
  projectLine,
  projectPoint,
  type Ring,
} from './projection';

/** Turns signed arcs into screen geometry. A fill and its outline get identical vertices. */
export interface ArcProjector {
  /** The arcs that come near the viewport. */
  projectArcs: (signedArcs: readonly number[]) => Line[];
  projectRings: (rings: readonly (readonly number[])[]) => Ring[];
}

/** By arc index. Filled on demand, so that no frame measures the arcs that it does not draw. */
const getArcBoxCache = memoizeByIdentity(
  (topology: Topology) => new Array<Box | undefined>(topology.arcLengthsKm.length),
);

function measureArc({ coordinates, arcOffsets }: Topology, arcIndex: number): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let index = arcOffsets[arcIndex]; index < arcOffsets[arcIndex + 1]; index++) {
    extendBox(box, coordinates[2 * index], coordinates[2 * index + 1]);
  }
  return box;
}

export function getArcIndex(signedArc: number): number {
  return signedArc < 0 ? ~signedArc : signedArc;
}

export function createArcProjector(topology: Topology, viewport: Viewport): ArcProjector {
  const { coordinates, arcOffsets } = topology;
  const arcBoxes = getArcBoxCache(topology);
  const cullBox = getCullBox(viewport);
  const linesByArcIndex = new Map<number, Line>();

  function isVisible(signedArc: number): boolean {
    const arcIndex = getArcIndex(signedArc);
    return doBoxesIntersect((arcBoxes[arcIndex] ??= measureArc(topology, arcIndex)), cullBox);
  }

  function projectArc(signedArc: number): Line {
    const arcIndex = getArcIndex(signedArc);
    const line =
      linesByArcIndex.get(arcIndex) ?? projectLine(viewport, getArcPoints(topology, arcIndex));
    linesByArcIndex.set(arcIndex, line);
    return signedArc < 0 ? line.slice().reverse() : line;
  }

  function projectStart(signedArc: number): Point {
    const index = signedArc < 0 ? arcOffsets[~signedArc + 1] - 1 : arcOffsets[signedArc];
    return projectPoint(viewport, coordinates[2 * index], coordinates[2 * index + 1]);
  }

  // The chord of a hidden arc lies in the arc's box, so it encloses the same visible area.
  const projectRing = (ring: readonly number[]): Ring =>
    ring.map((arc) => (isVisible(arc) ? projectArc(arc) : [projectStart(arc)]));

  return {
    projectArcs: (signedArcs) => signedArcs.filter(isVisible).map(projectArc),
    projectRings: (rings) =>
      rings.filter((ring) => ring.length > 2 || ring.some(isVisible)).map(projectRing),
  };
}
