import { generateTestMap } from '../../../../test/fixtures/generateTestMap';
import { listUnshownCountyIds } from './regionsDrawing';

const map = generateTestMap();
const { counties } = map.politics;
const selectedId = counties[0].commanderyId;
const toolState = { level: 'commandery', tool: 'paint', selectedId };
const county = counties.find(({ commanderyId }) => commanderyId !== selectedId);
const paintedCounties = counties.with(county.id, { ...county, commanderyId: selectedId });
const paintedMap = { ...map, politics: { ...map.politics, counties: paintedCounties } };

test('a painted county is unshown while the frame is of the old map', () => {
  expect(listUnshownCountyIds(paintedMap, map, toolState)).toEqual([county.id]);
});

test('no county is unshown once the frame is of the painted map', () => {
  expect(listUnshownCountyIds(paintedMap, paintedMap, toolState)).toEqual([]);
});
