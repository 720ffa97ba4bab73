import { countBy } from 'es-toolkit';

import { SILENT_CONTEXT } from '@model/jobContext';
import { getById } from '@model/memoize';
import { BIOME } from '@model/terrain';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { countSplitLandmasses, findWetRoadIds } from '../../../test/fixtures/roadChecks';
import { planRoads } from './planRoads';

/** Plans the roads between towns at (20, 40) and (100, 40) on grassland of the given elevation. */
function planBetweenTwoTowns(getElevation) {
  const grid = { width: 120, height: 80, kmPerCell: 2 };
  const cellCount = grid.width * grid.height;
  const layers = {
    elevation: new Float32Array(cellCount).map((_, cell) =>
      getElevation(cell % grid.width, Math.floor(cell / grid.width)),
    ),
    biome: new Uint8Array(cellCount).fill(BIOME.grassland),
    flowAccum: new Float32Array(cellCount),
  };
  const settlements = [20.5, 100.5].map((x, id) => ({
    id,
    x,
    y: 40.5,
    kind: 'town',
    population: 2000,
    depositIds: [],
  }));
  const map = { grid, seaLevel: 0, terrain: { layers }, politics: { settlements, countries: [] } };
  return {
    ...map,
    politics: { settlements, roads: planRoads(map, SILENT_CONTEXT.throwIfCancelled) },
  };
}

test('a road crosses a range at its pass', () => {
  const getElevation = (x, y) =>
    10 + Math.max(0, 1 - Math.abs(x - 60) / 12) * Math.min(2500, 15 * (y - 60) ** 2);
  const [{ points }] = planBetweenTwoTowns(getElevation).politics.roads;
  const [, crossingY] = points.find(([x]) => x >= 58);
  expect(Math.abs(crossingY - 60)).toBeLessThan(6);
});

test('a road finds a remote isthmus one cell wide', () => {
  const map = planBetweenTwoTowns((x, y) => (Math.abs(x - 60) < 15 && y !== 3 ? -10 : 10));
  expect([map.politics.roads.length, findWetRoadIds(map)]).toEqual([1, []]);
});

test('no road crosses a strait one cell wide', () => {
  expect(planBetweenTwoTowns((x) => (x === 60 ? -10 : 10)).politics.roads).toEqual([]);
});

describe('on a generated map', () => {
  const map = generateTestMap();
  const { roads, settlements } = map.politics;

  test('roads connect all cities and towns of each landmass', () => {
    expect(countSplitLandmasses(map)).toBe(0);
  });

  test('no road touches water', () => {
    expect(findWetRoadIds(map)).toEqual([]);
  });

  test('each road runs from its first settlement to its second', () => {
    for (const { fromId, toId, points } of roads) {
      const ends = [fromId, toId].map((id) => getById(settlements, id));
      expect([points[0], points.at(-1)]).toEqual(ends.map(({ x, y }) => [x, y]));
    }
  });

  test('more than a tenth of the segments carry several roads', () => {
    const segmentKeys = roads.flatMap(({ points }) =>
      points.slice(1).map((point, index) => [points[index], point].sort().join()),
    );
    const roadCounts = Object.values(countBy(segmentKeys, (key) => key));
    expect(roadCounts.filter((count) => count > 1).length).toBeGreaterThan(roadCounts.length / 10);
  });
});
