import { uniq } from 'es-toolkit';

import { getCellCenter, getCellIndex } from '@model/geometry';
import { SILENT_CONTEXT } from '@model/jobContext';
import { MIN_SEA_LEVEL } from '@model/limits';
import { BIOME, DEPOSIT_KINDS, ROCK_TYPE } from '@model/terrain';

import { LAND_MEASURES } from '../../../dev/realism/landMeasures';
import { createStageContext } from '../../../test/fixtures/createStageContext';
import { generatePhysicalWorld } from '../pipeline';

const world = generatePhysicalWorld(createStageContext({ size: 'medium' }).request, SILENT_CONTEXT);
const { grid, terrain, drainage } = world;
const { elevation, biome, rockType } = terrain.layers;

test.each(LAND_MEASURES)('$name lies between $min and $max', ({ compute, min, max }) => {
  const value = compute(world);
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
});

test('no sea level brings land to the edge of a random map', () => {
  const edgeIndices = drainage.order.filter((index) => {
    const [x, y] = getCellCenter(grid, index);
    return Math.min(x, y, grid.width - x, grid.height - y) < 1;
  });
  expect(edgeIndices).toHaveLength(0);
});

test('no cell drains to a higher one', () => {
  const climbingIndices = drainage.order.filter(
    (index) => elevation[drainage.receivers[index]] > elevation[index],
  );
  expect(climbingIndices).toHaveLength(0);
});

test('rivers continue across the shelf to the lowest sea level', () => {
  const endElevations = terrain.rivers.map(
    ({ points }) => elevation[getCellIndex(grid, ...points.at(-1))],
  );
  expect(endElevations.filter((height) => height <= MIN_SEA_LEVEL).length).toBeGreaterThan(20);
});

test('every lake is level', () => {
  const lakeIndices = drainage.order.filter(
    (index) => biome[index] === BIOME.lake && biome[index + 1] === BIOME.lake,
  );
  expect(lakeIndices.length).toBeGreaterThan(0);
  expect(lakeIndices.filter((index) => elevation[index] !== elevation[index + 1])).toHaveLength(0);
});

test('the highest peak is the highest cell', () => {
  const { x, y } = terrain.highestPeak;
  expect(elevation[getCellIndex(grid, x, y)]).toBe(
    elevation.reduce((first, second) => Math.max(first, second)),
  );
});

test('the land has at least eight rock types', () => {
  expect(new Set(rockType.filter((_, index) => elevation[index] > 0)).size).toBeGreaterThanOrEqual(
    8,
  );
});

test('all four kinds of deposit occur', () => {
  expect(new Set(terrain.deposits.map(({ kind }) => kind))).toEqual(new Set(DEPOSIT_KINDS));
});

test.each([
  ['silver', [ROCK_TYPE.andesite]],
  ['iron', [ROCK_TYPE.gneiss, ROCK_TYPE.greenstone]],
])('%s lies only in its host rocks', (kind, hostRocks) => {
  const rocks = terrain.deposits
    .filter((deposit) => deposit.kind === kind)
    .map(({ x, y }) => rockType[getCellIndex(grid, x, y)]);
  expect(hostRocks).toEqual(expect.arrayContaining(uniq(rocks)));
});
