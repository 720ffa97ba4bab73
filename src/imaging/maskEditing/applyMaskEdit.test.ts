import { range } from 'es-toolkit';

import { labelComponents } from '@grid/components';
import { MASK_CLASS } from '@model/project';

import { padWithSea } from '../maskGrid';
import { applyMaskEdit } from './applyMaskEdit';

const { sea, land, mountain } = MASK_CLASS;
const SIDE = 200;
const EMPTY_MASK = {
  width: SIDE,
  height: SIDE,
  cells: new Uint8Array(SIDE * SIDE),
  areaIds: new Uint8Array(SIDE * SIDE).fill(1),
  landShare: 0,
};

function createArc(radius, startDeg = 0, endDeg = 360) {
  return range(startDeg, endDeg + 1, 5).map((degrees) => [
    100 + radius * Math.cos((degrees * Math.PI) / 180),
    100 + radius * Math.sin((degrees * Math.PI) / 180),
  ]);
}

const createStroke = (brush, points, radius = 2) => ({
  type: 'stroke',
  brush,
  points,
  radius,
  maxLoopGap: 20,
});
const applyEdits = (...edits) => edits.reduce(applyMaskEdit, EMPTY_MASK);
const getClass = (mask, x, y) => mask.cells[y * mask.width + x];

const ISLAND = createStroke('pen', createArc(70));
const LAKE = createStroke('eraser', [[100, 100]], 50);

test('a closed loop becomes land up to the outer edge of the line', () => {
  expect(applyEdits(ISLAND).landShare).toBeCloseTo((Math.PI * 72 ** 2) / SIDE ** 2, 2);
});

test('a loop that ends near its start is closed', () => {
  expect(getClass(applyEdits(createStroke('pen', createArc(70, 0, 345))), 100, 100)).toBe(land);
});

test('an open arc encloses nothing', () => {
  expect(getClass(applyEdits(createStroke('pen', createArc(70, 0, 270))), 100, 100)).toBe(sea);
});

test('two strokes that form a loop together enclose land', () => {
  const mask = applyEdits(
    createStroke('pen', createArc(70, 0, 180)),
    createStroke('pen', createArc(70, 180, 360)),
  );
  expect(getClass(mask, 100, 100)).toBe(land);
});

test('a loop inside a lake makes an island and keeps the lake', () => {
  const mask = applyEdits(ISLAND, LAKE, createStroke('pen', createArc(15)));
  expect([getClass(mask, 100, 100), getClass(mask, 135, 100)]).toEqual([land, sea]);
});

test('the finest eraser cuts a connected diagonal strait', () => {
  const mask = applyEdits(
    ISLAND,
    createStroke(
      'eraser',
      [
        [10, 20],
        [190, 175],
      ],
      1,
    ),
  );
  const { components } = labelComponents(mask, mask.cells, 4);
  expect(components.map(({ value }) => value)).toEqual([sea, land, land]);
});

test('a stroke beyond the right edge does not wrap to the left', () => {
  const mask = applyEdits(
    createStroke('pen', [
      [150, 100],
      [260, 100],
    ]),
  );
  expect([getClass(mask, 199, 100), getClass(mask, 0, 101)]).toEqual([land, sea]);
});

test('the mountain brush paints only on land', () => {
  const mask = applyEdits(
    ISLAND,
    createStroke('mountain', [
      [100, 100],
      [195, 100],
    ]),
  );
  expect([getClass(mask, 150, 100), getClass(mask, 190, 100)]).toEqual([mountain, sea]);
});

test('a fill turns a lake into land', () => {
  expect(applyEdits(ISLAND, LAKE, { type: 'fill', point: [100, 100] }).landShare).toBe(
    applyEdits(ISLAND).landShare,
  );
});

test('a fill removes an island with its mountains', () => {
  const mountainStroke = createStroke('mountain', [
    [80, 100],
    [120, 100],
  ]);
  expect(applyEdits(ISLAND, mountainStroke, { type: 'fill', point: [100, 60] }).landShare).toBe(0);
});

test('clear leaves only sea', () => {
  expect(applyEdits(ISLAND, { type: 'clear' }).landShare).toBe(0);
});

test('invert keeps the padding as sea', () => {
  const mask = padWithSea({ width: 512, height: 768 }, new Uint8Array(512 * 768));
  expect(applyMaskEdit(mask, { type: 'invert' }).landShare).toBe(0.5);
});

test('an edit leaves its input unchanged', () => {
  applyMaskEdit(EMPTY_MASK, ISLAND);
  expect(EMPTY_MASK.cells.includes(land)).toBe(false);
});
