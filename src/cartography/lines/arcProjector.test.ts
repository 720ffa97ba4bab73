import { range } from 'es-toolkit';

import { isInsideRing } from '@grid/polyline';
import { getArcPoints, getRingPoints } from '@model/polygons';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { createArcProjector } from './arcProjector';
import { getLandOutline } from './outlines';
import { projectPoint } from './projection';

const { topology } = generateTestMap();
const mainland = getLandOutline(topology).rings.toSorted(
  (first, second) => second.length - first.length,
)[0];
const [coastX, coastY] = getArcPoints(topology, mainland[0])[0];
const viewport = { x: coastX - 10, y: coastY - 10, scale: 4, width: 80, height: 80 };
const wholeRing = getRingPoints(topology, mainland).map(([x, y]) => projectPoint(viewport, x, y));
const culledPoints = createArcProjector(topology, viewport).projectRings([mainland])[0].flat();

test('a culled ring encloses the same part of the viewport as the whole ring', () => {
  const probes = range(1, 80, 6).flatMap((x) => range(1, 80, 6).map((y) => [x, y]));
  const culledRing = [...culledPoints, culledPoints[0]];
  expect(probes.map((probe) => isInsideRing(probe, culledRing))).toEqual(
    probes.map((probe) => isInsideRing(probe, wholeRing)),
  );
});

test('a close view keeps a small share of the coast', () => {
  expect(culledPoints.length).toBeLessThan(wholeRing.length / 3);
});
