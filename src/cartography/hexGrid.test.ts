import { getPointDistance } from '@grid/points';

import { getHexGrid } from './hexGrid';

const grid = { width: 200, height: 150, kmPerCell: 2 };
const viewport = { x: 0, y: 0, scale: 2, width: 400, height: 300 };
const settings = { isVisible: true, orientation: 'pointy', sizeKm: 40, hasNumbers: true };

function findCenter(hexGrid, text) {
  return hexGrid.numbers.find((number) => number.text === text).center;
}

describe.each(['pointy', 'flat'])('%s hexes', (orientation) => {
  const hexGrid = getHexGrid(grid, { ...settings, orientation }, viewport);

  test.each(['0201', '0102'])('hex %s is sizeKm from the first hex', (text) => {
    const distanceCells =
      getPointDistance(findCenter(hexGrid, '0101'), findCenter(hexGrid, text)) / viewport.scale;
    expect(distanceCells * grid.kmPerCell).toBeCloseTo(settings.sizeKm);
  });

  test('a hex is enclosed by six edges, each drawn once', () => {
    const [x, y] = findCenter(hexGrid, '0303');
    const lines = hexGrid.stripOffsets.flatMap((offset) =>
      hexGrid.stripLines.map((line) =>
        line.map((point) => [point[0] + offset[0], point[1] + offset[1]]),
      ),
    );
    const edgeDistances = lines.flatMap((line) =>
      line
        .slice(1)
        .map((to, index) =>
          Math.hypot((to[0] + line[index][0]) / 2 - x, (to[1] + line[index][1]) / 2 - y),
        ),
    );
    expect(edgeDistances.filter((distance) => distance < 0.51 * hexGrid.spacing)).toHaveLength(6);
  });
});

test('a hex keeps its number when the view pans', () => {
  const [x, y] = findCenter(getHexGrid(grid, settings, viewport), '0605');
  const panned = findCenter(getHexGrid(grid, settings, { ...viewport, x: 55, y: 40 }), '0605');
  expect(panned).toEqual([expect.closeTo(x - 110), expect.closeTo(y - 80)]);
});

test('hexes too small to see are left out', () => {
  expect(getHexGrid(grid, { ...settings, sizeKm: 2 }, viewport)).toBeUndefined();
});
