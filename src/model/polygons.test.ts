import { getSignedArea } from '@grid/polyline';

import { createBlockMap } from '../../test/fixtures/blockMap';
import { getUnitPolygons } from './polygons';

/** By polygon of country A, 1 for each counterclockwise ring and -1 for each clockwise one. */
function listOrientations(rows) {
  return getUnitPolygons(createBlockMap(rows), 'country', 0).map((rings) =>
    rings.map((ring) => Math.sign(getSignedArea(ring))),
  );
}

test('an enclave is a clockwise hole in the largest polygon', () => {
  const rows = ['Aa1* Aa1 Aa1 ... Aa1', 'Aa1 Ba1* Aa1 ... ...', 'Aa1 Aa1 Aa1 ... ...'];
  expect(listOrientations(rows)).toEqual([[1, -1], [1]]);
});

test('an enclave that touches the outside at a corner is a hole, not a loop of the exterior', () => {
  expect(listOrientations(['Aa1* Aa1 Aa1', 'Aa1 Ba1* Aa1', 'Aa1 Aa1 Ca1*'])).toEqual([[1, -1]]);
});

test('two enclaves that touch at a corner are two holes', () => {
  const rows = ['Aa1* Aa1 Aa1 Aa1', 'Aa1 Ba1* Aa1 Aa1', 'Aa1 Aa1 Ba1 Aa1', 'Aa1 Aa1 Aa1 Aa1'];
  expect(listOrientations(rows)).toEqual([[1, -1, -1]]);
});

test('two parts that touch at a corner are two polygons', () => {
  expect(listOrientations(['Aa1* Ba1*', 'Ba1 Aa1'])).toEqual([[1], [1]]);
});
