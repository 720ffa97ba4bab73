import { PLANET_BOUNDS } from '@model/geometry';
import { LANDMARK_KINDS } from '@model/landmarks';
import { DEPOSIT_KINDS, ROCK_TYPE } from '@model/terrain';
import { MAP_STYLE_NAMES } from '@model/viewSettings';

import { loadNodeSkia } from '../../dev/nodeSkia';
import { takePixels } from '../../test/fixtures/renderTestMap';
import { getLegend } from './legend';
import { drawLegendSwatch, LEGEND_SWATCH_SIZE } from './swatches';

const map = {
  grid: { width: 1, height: 1 },
  seaLevel: 0,
  terrain: { layers: { elevation: [50] } },
  politics: { settlements: [{ x: 0, y: 0 }] },
  landmarks: [],
};
const floodedMapWithLandmarks = {
  ...map,
  seaLevel: 100,
  landmarks: LANDMARK_KINDS.map((kind) => ({ kind })),
};

function getKeys(legendMap, style) {
  return getLegend(legendMap, style).map(({ key }) => key);
}

test('Geology lists every rock and deposit', () => {
  expect(getKeys(map, 'geology')).toEqual(
    expect.arrayContaining([...Object.keys(ROCK_TYPE), ...DEPOSIT_KINDS]),
  );
});

test.each(['flooded', 'lair'])('%s is listed only when the map has one', (key) => {
  expect(getKeys(map, 'political')).not.toContain(key);
  expect(getKeys(floodedMapWithLandmarks, 'political')).toContain(key);
});

test('a planet lists no roads', () => {
  const planet = { ...map, grid: { ...map.grid, bounds: PLANET_BOUNDS } };
  expect(getKeys(planet, 'political')).not.toContain('majorRoad');
});

test.each(MAP_STYLE_NAMES)('no two swatches of %s look the same', async (style) => {
  const skia = await loadNodeSkia();
  const surface = skia.Surface.Make(LEGEND_SWATCH_SIZE.width, LEGEND_SWATCH_SIZE.height);
  const pictures = getLegend(floodedMapWithLandmarks, style).map(({ swatch }) => {
    drawLegendSwatch(surface.getCanvas(), skia, style, swatch);
    return takePixels(surface.makeImageSnapshot()).join();
  });
  expect(new Set(pictures).size).toBe(pictures.length);
});
