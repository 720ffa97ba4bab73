import { memoize } from 'es-toolkit';

import { getCellWidthKm, type MapGrid } from '@model/geometry';
import { SILENT_CONTEXT, type JobContext } from '@model/jobContext';
import { GRID_EDGE_SIDE, SEA_SIDE, type Topology } from '@model/topology';

import { simplifyVertices, smoothVertices, type Vertex } from '../polyline';
import { getCoastCrossing, getCoastJunction, isLandJoined, type CoastField } from './coastContour';
import { createLabelGrid, getCornerPosition, getPaddedIndex, type LabelGrid } from './labelGrid';
import { measureCounties, scanLand, type LandRun, type TracedLayers } from './landRuns';
import { traceBoundaries, type Boundary, type SaddleRule } from './traceBoundaries';

/** Labels land with its county, the sea with `SEA_SIDE` and the padding with `GRID_EDGE_SIDE`. */
function labelCells(
  grid: MapGrid,
  runs: LandRun[],
): { labelGrid: LabelGrid; changeIndices: number[] } {
  const labelGrid = createLabelGrid(grid, GRID_EDGE_SIDE);
  for (let y = 0; y < grid.height; y++) {
    const rowStart = getPaddedIndex(labelGrid, 0, y);
    labelGrid.labels.fill(SEA_SIDE, rowStart, rowStart + grid.width);
  }
  const changeIndices: number[] = [];
  let previousEnd = -1;
  runs.forEach(({ countyId, x, y, length }) => {
    const start = getPaddedIndex(labelGrid, x, y);
    if (start !== previousEnd) changeIndices.push(start);
    previousEnd = start + length;
    changeIndices.push(previousEnd);
    labelGrid.labels.fill(countyId, start, previousEnd);
  });
  return { labelGrid, changeIndices };
}

/** Depends on `corner` alone, so all arcs that meet there get the same point. */
function getJunctionPosition(field: CoastField, labelGrid: LabelGrid, corner: number): Vertex {
  const { labels, stride } = labelGrid;
  const position = getCornerPosition(labelGrid, corner);
  const lowestLabel = Math.min(
    labels[corner - stride - 1],
    labels[corner - stride],
    labels[corner - 1],
    labels[corner],
  );
  return lowestLabel === SEA_SIDE ? getCoastJunction(field, position) : position;
}

/** Midpoints would cut the corners of the grid; the end of each edge that is nearer a corner does not. */
function moveTowardGridCorner({ width, height }: CoastField, { x, y }: Vertex): Vertex {
  return {
    x: x < width / 2 ? Math.floor(x) : Math.ceil(x),
    y: y < height / 2 ? Math.floor(y) : Math.ceil(y),
  };
}

function getEdgeVertices(field: CoastField, { rightLabel, midpoints }: Boundary): Vertex[] {
  if (rightLabel >= 0) return midpoints;
  const moveMidpoint = rightLabel === SEA_SIDE ? getCoastCrossing : moveTowardGridCorner;
  return midpoints.map((midpoint) => moveMidpoint(field, midpoint));
}

function shapeArc(
  field: CoastField,
  boundary: Boundary,
  locateJunction: (corner: number) => Vertex,
): Vertex[] {
  const edgeVertices = getEdgeVertices(field, boundary);
  const vertices = boundary.isRing
    ? edgeVertices.concat(edgeVertices[0])
    : [locateJunction(boundary.startCorner)].concat(
        edgeVertices,
        locateJunction(boundary.endCorner),
      );
  return boundary.rightLabel >= 0 ? smoothVertices(vertices) : simplifyVertices(vertices);
}

/** An arc is short enough for one cell width, taken at its middle. */
function measureArcKm(grid: MapGrid, vertices: Vertex[]): number {
  const cellWidthKm = getCellWidthKm(grid, vertices[vertices.length >> 1].y);
  let lengthKm = 0;
  for (let index = vertices.length - 1; index > 0; index--) {
    const eastKm = (vertices[index].x - vertices[index - 1].x) * cellWidthKm;
    const southKm = (vertices[index].y - vertices[index - 1].y) * grid.kmPerCell;
    lengthKm += Math.sqrt(eastKm * eastKm + southKm * southKm);
  }
  return lengthKm;
}

function appendCoordinates(coordinates: number[], vertices: Vertex[]): void {
  let offset = coordinates.length;
  vertices.forEach(({ x, y }) => {
    coordinates[offset++] = x;
    coordinates[offset++] = y;
  });
}

/** Traces the coast and the county borders. Lakes belong to their counties but add no area. */
export function traceTopology(
  grid: MapGrid,
  layers: TracedLayers,
  seaLevel: number,
  context: JobContext = SILENT_CONTEXT,
): Topology {
  const scan = scanLand(grid, layers, seaLevel, context);
  const { labelGrid, changeIndices } = labelCells(grid, scan.runs);
  const field = { width: grid.width, height: grid.height, elevation: layers.elevation, seaLevel };
  const isLeftJoined: SaddleRule = (corner, rightLabel) =>
    rightLabel !== SEA_SIDE || isLandJoined(field, getCornerPosition(labelGrid, corner));
  const locateJunction = memoize((corner: number) => getJunctionPosition(field, labelGrid, corner));

  const coordinates: number[] = [];
  const arcOffsets = [0];
  const arcLeftCountyIds: number[] = [];
  const arcRightCountyIds: number[] = [];
  const arcLengthsKm: number[] = [];
  traceBoundaries(labelGrid, changeIndices, isLeftJoined, (boundary) => {
    if (boundary.leftLabel === SEA_SIDE) return;
    context.throwIfCancelled();
    const vertices = shapeArc(field, boundary, locateJunction);
    appendCoordinates(coordinates, vertices);
    arcOffsets.push(coordinates.length / 2);
    arcLeftCountyIds.push(boundary.leftLabel);
    arcRightCountyIds.push(boundary.rightLabel);
    arcLengthsKm.push(measureArcKm(grid, vertices));
  });

  return {
    coordinates: new Float32Array(coordinates),
    arcOffsets: new Int32Array(arcOffsets),
    arcLeftCountyIds: new Int32Array(arcLeftCountyIds),
    arcRightCountyIds: new Int32Array(arcRightCountyIds),
    arcLengthsKm: new Float32Array(arcLengthsKm),
    ...measureCounties(grid, scan),
  };
}
