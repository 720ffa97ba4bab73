import { getCellIndex } from '@model/geometry';

import { createStageContext } from '../../../test/fixtures/createStageContext';
import { findBoundarySegments } from '../collision/boundaries';
import { driftPlates } from './drift';

const context = createStageContext();
const { width, height } = context.coarseGrid;
const seamIndex = getCellIndex(context.coarseGrid, width / 2, height / 2);
const CONTINENT = 0.3;
const OCEAN = -0.6;

/** A western continent with `velocity`, and an eastern plate with the opposite one. */
function driftTwoPlates(velocity, easternCrust) {
  const plates = [
    { id: 0, velocity },
    { id: 1, velocity: { x: -velocity.x, y: -velocity.y } },
  ];
  const plateId = new Uint16Array(width * height).map((_, index) =>
    index % width < width / 2 ? 0 : 1,
  );
  const crust = Float32Array.from(plateId, (id) => (id === 0 ? CONTINENT : easternCrust));
  return driftPlates(context, { plates, plateId }, crust);
}

test('two converging continents overlap once at their seam', () => {
  expect(driftTwoPlates({ x: 0.5, y: 0 }, CONTINENT).overlapCount[seamIndex]).toBeCloseTo(1);
});

test('an ocean plate sinks under a continent and adds no overlap', () => {
  expect(driftTwoPlates({ x: 0.5, y: 0 }, OCEAN).overlapCount[seamIndex]).toBe(0);
});

test('parting continents open a sea between them', () => {
  expect(driftTwoPlates({ x: -0.5, y: 0 }, CONTINENT).crust[seamIndex]).toBeLessThan(0);
});

test.each([
  ['collision', { x: 0.5, y: 0 }, CONTINENT],
  ['subduction', { x: 0.5, y: 0 }, OCEAN],
  ['rift', { x: -0.5, y: 0 }, CONTINENT],
  ['transform', { x: 0, y: 0.5 }, CONTINENT],
])(
  'the boundary is a %s at velocity %j against crust %d',
  (expectedKind, velocity, easternCrust) => {
    const segments = findBoundarySegments(context, driftTwoPlates(velocity, easternCrust));
    expect(segments.map(({ kind }) => kind)).toEqual([expectedKind]);
  },
);
