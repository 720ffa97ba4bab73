import { placeMarginItems } from './marginalia';

const item = { sizes: [{ width: 20, height: 10 }], preferredAnchor: [0, 0] };

function createMap(isLand) {
  const elevation = Float32Array.from({ length: 100 * 100 }, (_, index) =>
    isLand(index % 100) ? 1 : -1,
  );
  return { grid: { width: 100, height: 100 }, seaLevel: 0, terrain: { layers: { elevation } } };
}

test('an item takes its preferred corner when that is open sea', () => {
  expect(
    placeMarginItems(
      createMap(() => false),
      [item],
      5,
    ),
  ).toMatchObject([{ x: 5, y: 5 }]);
});

test('an item moves to open sea rather than hide land', () => {
  expect(
    placeMarginItems(
      createMap((x) => x < 70),
      [item],
      5,
    ),
  ).toMatchObject([{ x: 75, y: 5 }]);
});

test('an item does not hide a narrow island', () => {
  const map = createMap((x) => x === 9);
  expect(placeMarginItems(map, [item], 5)).toMatchObject([{ x: 75, y: 5 }]);
});

test('an item takes another of its sizes rather than hide land', () => {
  const sizes = [...item.sizes, { width: 10, height: 20 }];
  const map = createMap((x) => x > 16);
  expect(placeMarginItems(map, [{ ...item, sizes }], 5)).toMatchObject([{ x: 5, width: 10 }]);
});

test('two items that prefer one corner do not overlap', () => {
  const rects = placeMarginItems(
    createMap(() => false),
    [item, item],
    5,
  );
  expect(rects).toMatchObject([{ x: 5 }, { x: 75 }]);
});
