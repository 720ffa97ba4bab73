import { placeHexNumbers } from './hexNumbers';

const viewport = { x: 0, y: 0, scale: 1, width: 200, height: 200 };
const hexGrid = {
  spacing: 60,
  stripLines: [],
  stripOffsets: [],
  numbers: [{ text: '0101', center: [100, 100] }],
};

const placeBeside = (minY, maxY) =>
  placeHexNumbers(hexGrid, viewport, [{ minX: 60, maxX: 140, minY, maxY }]);

test('a number is at the top of its hex when a label lies across the middle', () => {
  expect(placeBeside(94, 106)).toMatchObject([{ x: 100, y: 82 }]);
});

test('a number moves to the bottom of its hex when a label covers the top', () => {
  expect(placeBeside(75, 90)).toMatchObject([{ x: 100, y: 118 }]);
});

test('a number is left out when labels cover its hex', () => {
  expect(placeBeside(75, 125)).toEqual([]);
});
