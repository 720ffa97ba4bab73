import { generatePhysicalWorld } from '@generation/pipeline';
import { SILENT_CONTEXT } from '@model/jobContext';
import { MIN_SEA_LEVEL } from '@model/limits';
import { DEFAULT_PARAMS } from '@model/project';
import { NO_COUNTY } from '@model/terrain';

import { createCountyLayer } from './createCountyLayer';

const params = { ...DEFAULT_PARAMS, seed: 3, size: 'small' };
const world = generatePhysicalWorld({ mode: 'random', params, nameLanguage: 'en' }, SILENT_CONTEXT);
const { elevation } = world.terrain.layers;

test('exactly the cells that a sea level can expose have a county', () => {
  const countyIds = createCountyLayer(world, SILENT_CONTEXT);
  const isWrong = (countyId, cell) =>
    elevation[cell] > MIN_SEA_LEVEL ? countyId < 0 : countyId !== NO_COUNTY;
  expect(countyIds.filter(isWrong)).toHaveLength(0);
});

test('no county straddles two imposed provinces', () => {
  const { width } = world.grid;
  const provinceIds = new Int32Array(elevation.length).map(
    (_, cell) => ((cell % width) + cell / width) / 37,
  );
  const countyIds = createCountyLayer(world, SILENT_CONTEXT, provinceIds);
  const provinceIdsByCounty = [];
  countyIds.forEach((countyId, cell) => (provinceIdsByCounty[countyId] = provinceIds[cell]));
  const isStraddling = (countyId, cell) =>
    countyId !== NO_COUNTY && provinceIdsByCounty[countyId] !== provinceIds[cell];
  expect(countyIds.filter(isStraddling)).toHaveLength(0);
});
