import { range } from 'es-toolkit';

import type { Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import { getArcIndex, getArcPoints, getStartOffset } from '@model/polygons';
import { GRID_EDGE_SIDE, type Topology } from '@model/topology';

import { createEmptyBox, doBoxesOverlap, extendBox, uniteBoxes } from '../labels/boxes';
import type { Box } from '../labels/types';
import type { Viewport } from '../viewport';
import { MIN_ROUGHENED_SCALE, roughenLine } from './curves';
import { getCullBox, type Line, projectLine, projectPoint, type Ring } from './projection';

/** Turns signed arcs into screen geometry. A fill and its outline get identical vertices. */
export interface ArcProjector {
  /** The arcs that come near the viewport. */
  projectArcs: (signedArcs: readonly number[]) => Line[];
  projectRings: (rings: readonly (readonly number[])[]) => Ring[];
}

function measureArc({ coordinates, arcOffsets }: Topology, arcIndex: number): Box {
  const box = createEmptyBox();
  for (let index = arcOffsets[arcIndex]; index < arcOffsets[arcIndex + 1]; index++) {
    extendBox(box, coordinates[2 * index], coordinates[2 * index + 1]);
  }
  return box;
}

/** Measures on demand, and each arc and ring only once. */
const getBoxLookups = memoizeByIdentity((topology: Topology) => {
  const arcBoxes = new Array<Box | undefined>(topology.arcLengthsKm.length);
  const getArcBox = (signedArc: number): Box => {
    const arcIndex = getArcIndex(signedArc);
    return (arcBoxes[arcIndex] ??= measureArc(topology, arcIndex));
  };
  const getRingBox = memoizeByIdentity((ring: readonly number[]) =>
    uniteBoxes(ring.map(getArcBox)),
  );
  return { getArcBox, getRingBox };
});

/** The bounding box of all land, in cells. */
export const getLandBox = memoizeByIdentity((topology: Topology): Box => {
  const { arcRightCountyIds } = topology;
  const outerArcs = range(arcRightCountyIds.length).filter((arc) => arcRightCountyIds[arc] < 0);
  return uniteBoxes(outerArcs.map(getBoxLookups(topology).getArcBox));
});

export function createArcProjector(topology: Topology, viewport: Viewport): ArcProjector {
  const { coordinates } = topology;
  const { getArcBox, getRingBox } = getBoxLookups(topology);
  const cullBox = getCullBox(viewport);
  const linesByArcIndex = new Map<number, Line>();
  const isVisible = (signedArc: number): boolean => doBoxesOverlap(getArcBox(signedArc), cullBox);

  function getPoints(arcIndex: number): Point[] {
    const points = getArcPoints(topology, arcIndex);
    const isGridEdge = topology.arcRightCountyIds[arcIndex] === GRID_EDGE_SIDE;
    return isGridEdge || viewport.scale < MIN_ROUGHENED_SCALE ? points : roughenLine(points);
  }

  function projectArc(signedArc: number): Line {
    const arcIndex = getArcIndex(signedArc);
    const line = linesByArcIndex.get(arcIndex) ?? projectLine(viewport, getPoints(arcIndex));
    linesByArcIndex.set(arcIndex, line);
    return signedArc < 0 ? line.slice().reverse() : line;
  }

  function projectStart(signedArc: number): Point {
    const offset = getStartOffset(topology, signedArc);
    return projectPoint(viewport, coordinates[offset], coordinates[offset + 1]);
  }

  // The chord of a hidden arc lies in the arc's box, so it encloses the same visible area.
  const projectRing = (ring: readonly number[]): Ring =>
    ring.map((arc) => (isVisible(arc) ? projectArc(arc) : [projectStart(arc)]));

  return {
    projectArcs: (signedArcs) => signedArcs.filter(isVisible).map(projectArc),
    projectRings: memoizeByIdentity((rings) =>
      rings.filter((ring) => doBoxesOverlap(getRingBox(ring), cullBox)).map(projectRing),
    ),
  };
}
