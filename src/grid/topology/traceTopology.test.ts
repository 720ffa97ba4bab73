import { range, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { KM_PER_DEGREE, PLANET_BOUNDS, PLANET_RADIUS_KM } from '@model/geometry';
import { getArcPoints, getBoundaryRings, getRingPoints } from '@model/polygons';
import { BIOME } from '@model/terrain';
import { SEA_SIDE } from '@model/topology';

import { getSignedArea, isInsideRing } from '../polyline';
import { traceTopology } from './traceTopology';

const GRID = { width: 40, height: 20, kmPerCell: 2 };

/** Each layer is a function of the cell's centre. */
function traceFields({
  grid = GRID,
  seaLevel = 0,
  elevation = () => 100,
  countyId = () => 0,
  biome = () => BIOME.grassland,
}) {
  const centers = range(grid.width * grid.height).map((index) => [
    (index % grid.width) + 0.5,
    Math.floor(index / grid.width) + 0.5,
  ]);
  const layers = {
    elevation: Float32Array.from(centers, elevation),
    countyId: Int32Array.from(centers, countyId),
    biome: Uint8Array.from(centers, biome),
  };
  return traceTopology(grid, layers, seaLevel);
}

function listRings(topology, countyIds) {
  return getBoundaryRings(topology, countyIds).map((ring) => getRingPoints(topology, ring));
}

function getArcFacing(topology, rightSide) {
  return getArcPoints(topology, topology.arcRightCountyIds.indexOf(rightSide));
}

test('the coast follows the elevation contour between cell centres', () => {
  const topology = traceFields({
    seaLevel: 270,
    elevation: ([x, y]) => 1000 - 100 * Math.hypot(x - 20, y - 10),
  });
  const errors = getArcFacing(topology, SEA_SIDE).map(([x, y]) =>
    Math.abs(Math.hypot(x - 20, y - 10) - 7.3),
  );
  expect(Math.max(...errors)).toBeLessThan(0.2);
});

test('a slanted border stays near its line, with far fewer points than cell steps', () => {
  const border = getArcFacing(traceFields({ countyId: ([x, y]) => (y > 4 + 0.3 * x ? 1 : 0) }), 0);
  expect(Math.max(...border.map(([x, y]) => Math.abs(y - 4 - 0.3 * x)))).toBeLessThan(0.3);
  expect(border.length).toBeLessThan(26);
});

test('a one-cell islet in deep sea keeps a ring around its centre', () => {
  const [ring] = listRings(
    traceFields({ elevation: ([x, y]) => (x === 5.5 && y === 5.5 ? 1 : -300) }),
    [0],
  );
  expect(isInsideRing([5.5, 5.5], ring)).toBe(true);
});

test('a one-cell strait between high shores stays open', () => {
  const rings = listRings(traceFields({ elevation: ([x]) => (x === 20.5 ? 0 : 900) }), [0]);
  expect(rings).toHaveLength(2);
  expect(rings.some((ring) => isInsideRing([20.5, 10], ring))).toBe(false);
});

test('counties that fill the grid have rings that tile it exactly', () => {
  const topology = traceFields({ countyId: ([x, y]) => (x + y < 25 ? 0 : Number(y > 8) + 1) });
  expect(
    sumBy(
      [0, 1, 2].flatMap((id) => listRings(topology, [id])),
      getSignedArea,
    ),
  ).toBeCloseTo(800, 6);
});

test('the arcs of any pattern of counties and sea join into closed rings', () => {
  const grid = { width: 8, height: 6, kmPerCell: 2 };
  const cell = fc.record({ elevation: fc.integer({ min: -40, max: 60 }), countyId: fc.nat(3) });
  const property = fc.property(fc.array(cell, { minLength: 48, maxLength: 48 }), (cells) => {
    const topology = traceFields({
      grid,
      elevation: (_, index) => cells[index].elevation,
      countyId: (_, index) => cells[index].countyId,
    });
    range(topology.countyAreasKm2.length).forEach((countyId) => {
      const rings = listRings(topology, [countyId]);
      expect(rings.length > 0).toBe(topology.countyAreasKm2[countyId] > 0);
      expect(rings.map((ring) => ring.at(-1))).toEqual(rings.map((ring) => ring[0]));
    });
  });
  fc.assert(property, { seed: 1 });
});

describe('a county with a lake', () => {
  const topology = traceFields({ biome: ([x]) => (x > 10 ? BIOME.lake : BIOME.grassland) });

  test('has only the area of its dry land', () => {
    expect(topology.countyAreasKm2[0]).toBe(10 * 20 * 4);
  });

  test('has its centre beside the lake', () => {
    expect(topology.countyCenterCellIndices[0] % GRID.width).toBe(5);
  });
});

test('the counties of an all-land planet add up to the area of the sphere', () => {
  const grid = { width: 180, height: 90, kmPerCell: 2 * KM_PER_DEGREE, bounds: PLANET_BOUNDS };
  const { countyAreasKm2 } = traceFields({ grid, countyId: ([, y]) => Math.floor(y / 10) });
  expect(sum([...countyAreasKm2]) / (4 * Math.PI * PLANET_RADIUS_KM ** 2)).toBeCloseTo(1, 3);
});
