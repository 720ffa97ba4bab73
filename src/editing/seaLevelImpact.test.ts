import { SILENT_CONTEXT } from '@model/jobContext';
import { getMapStatistics } from '@model/statistics';

import { catchRefusal, createBlockMap } from '../../test/fixtures/blockMap';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { changeSeaLevel } from './seaLevel';
import { getSeaLevelImpact } from './seaLevelImpact';
import { measureSeaLevelProfile } from './seaLevelProfile';

function previewChange(map, change) {
  const input = {
    grid: map.grid,
    layers: map.terrain.layers,
    countyCount: map.politics.counties.length,
  };
  return getSeaLevelImpact(map, measureSeaLevelProfile(input, SILENT_CONTEXT), change);
}

test.each([-400, -35, 1, 100])('the preview of %i m matches what Apply gives', (seaLevel) => {
  const map = generateTestMap();
  const change = { seaLevel, shouldRegeneratePolitics: false };
  const before = getMapStatistics(map);
  const after = getMapStatistics(changeSeaLevel(map, change, SILENT_CONTEXT));
  expect(previewChange(map, change)).toEqual({
    landShareChange: expect.closeTo(after.areaKm2 / before.areaKm2 - 1, 9),
    floodedCountChange: before.settlementCount - after.settlementCount,
  });
});

test.each([
  [49, undefined],
  [50, 'countryFlooded'],
  [300, 'tooLittleLand'],
])('at %i m the preview and Apply both refuse with %s', (seaLevel, expectedReason) => {
  const map = createBlockMap(['Aa1* Ba1*_']);
  const change = { seaLevel, shouldRegeneratePolitics: false };
  expect(previewChange(map, change).refusal?.reason).toBe(expectedReason);
  expect(catchRefusal(() => changeSeaLevel(map, change, SILENT_CONTEXT))?.reason).toBe(
    expectedReason,
  );
});
