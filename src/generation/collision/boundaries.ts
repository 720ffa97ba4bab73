import { isEqual, meanBy, range } from 'es-toolkit';

import { getLeftNormal, relaxCurve, resampleCurve } from '@grid/curves';
import { scalePoint } from '@grid/points';
import { sampleField } from '@grid/resample';
import { traceArcs, type LabelArc } from '@grid/topology/traceArcs';
import type { Point } from '@model/geometry';
import type { PlateBoundary } from '@model/terrain';

import { CONTINENTAL_CRUST, type ModeSetup, type PlateState } from '../types';

const NODE_SPACING_CELLS = 3.5;
/** A boundary is classified in pieces of about this many nodes. */
const PIECE_NODE_COUNT = 5;
/** Plates that close or part more slowly than this slide past each other. */
const MIN_CLOSING_SPEED = 0.15;
/** How far to each side of a boundary its crust is sampled. */
const CRUST_PROBE_CELLS = 4;

/** A stretch of one kind, with `points` on the coarse grid. The overriding plate is on its left. */
export interface BoundarySegment extends PlateBoundary {
  closingSpeed: number;
  /** Whether the overriding side is continental. */
  isContinental: boolean;
}

/** Classifies the edges between plates by relative motion and crust. Enclosed slivers have none. */
export function findBoundarySegments(setup: ModeSetup, plateState: PlateState): BoundarySegment[] {
  return traceArcs(setup.coarseGrid, plateState.plateId)
    .filter((edge) => !isEqual(edge.points[0], edge.points[edge.points.length - 1]))
    .flatMap((edge) => {
      const nodes = relaxCurve(resampleCurve(edge.points, NODE_SPACING_CELLS));
      const pieceCount = Math.ceil((nodes.length - 1) / PIECE_NODE_COUNT);
      const getPieceStart = (piece: number): number =>
        Math.round((piece * (nodes.length - 1)) / pieceCount);
      const classifyPieces = (first: number, end: number): BoundarySegment =>
        classifySegment(
          setup,
          plateState,
          edge,
          nodes.slice(getPieceStart(first), getPieceStart(end) + 1),
        );
      const kinds = range(pieceCount).map((piece) => classifyPieces(piece, piece + 1).kind);
      const runStarts = range(pieceCount).filter((piece) => kinds[piece] !== kinds[piece - 1]);
      return runStarts.map((first, run) => classifyPieces(first, runStarts[run + 1] ?? pieceCount));
    });
}

function classifySegment(
  { grid, coarseGrid }: ModeSetup,
  { crust, getVelocity }: PlateState,
  { leftLabel, rightLabel }: LabelArc,
  points: Point[],
): BoundarySegment {
  const probes = points.map((point, index) => {
    const [normalX, normalY] = getLeftNormal(points, index);
    const gridPoint = scalePoint(point, grid.width / coarseGrid.width);
    const leftVelocity = getVelocity(leftLabel, gridPoint);
    const rightVelocity = getVelocity(rightLabel, gridPoint);
    const sampleCrust = (offset: number): number =>
      sampleField(coarseGrid, crust, point[0] + offset * normalX, point[1] + offset * normalY);
    return {
      closingSpeed:
        (rightVelocity.x - leftVelocity.x) * normalX + (rightVelocity.y - leftVelocity.y) * normalY,
      leftCrust: sampleCrust(CRUST_PROBE_CELLS),
      rightCrust: sampleCrust(-CRUST_PROBE_CELLS),
    };
  });
  const closingSpeed = meanBy(probes, (probe) => probe.closingSpeed);
  const leftCrust = meanBy(probes, (probe) => probe.leftCrust);
  const rightCrust = meanBy(probes, (probe) => probe.rightCrust);
  return {
    kind: getBoundaryKind(closingSpeed, Math.min(leftCrust, rightCrust)),
    points: leftCrust >= rightCrust ? points : [...points].reverse(),
    closingSpeed,
    isContinental: Math.max(leftCrust, rightCrust) > CONTINENTAL_CRUST,
  };
}

function getBoundaryKind(closingSpeed: number, lowerCrust: number): PlateBoundary['kind'] {
  if (closingSpeed < -MIN_CLOSING_SPEED) return 'rift';
  if (closingSpeed < MIN_CLOSING_SPEED) return 'transform';
  return lowerCrust > CONTINENTAL_CRUST ? 'collision' : 'subduction';
}
