import { range } from 'es-toolkit';

import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES } from '@model/viewSettings';

import { loadNodeFonts, loadNodeSkia } from '../../dev/nodeSkia';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { createViewportAt, getTestRenderData } from '../../test/fixtures/renderTestMap';
import { trackAllocations } from '../../test/fixtures/trackAllocations';
import { renderImage } from './renderImage';
import { createScene } from './scene';

function drawScene(scene, style, scale) {
  const map = generateTestMap();
  const hexGrid = { ...DEFAULT_VIEW_SETTINGS.hexGrid, isVisible: true, hasNumbers: true };
  renderImage(scene, {
    map,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, style, hexGrid },
    viewport: createViewportAt(map.politics.settlements[0], scale, 32),
    pixelRatio: 1,
    title: 'Test',
    mapKey: { distanceUnit: 'km', getLegendText: (key) => key },
    highlights: [{ kind: 'counties', countyIds: [0], role: 'selected' }],
  }).dispose();
}

test('opening and closing 20 maps leaves only the shared tile surface alive', async () => {
  const liveObjects = new Set();
  const skia = trackAllocations(await loadNodeSkia(), liveObjects);
  for (const style of MAP_STYLE_NAMES) {
    for (const scale of [0.5, 1.5, 4, 12]) {
      const scene = createScene(skia, await loadNodeFonts(), getTestRenderData());
      drawScene(scene, style, scale);
      scene.dispose();
    }
  }
  expect(Array.from(liveObjects, (object) => object.__typename__)).toEqual(['Surface']);
});

test('zooming through Sepia does not accumulate Skia objects', async () => {
  const liveObjects = new Set();
  const skia = trackAllocations(await loadNodeSkia(), liveObjects);
  const scene = createScene(skia, await loadNodeFonts(), getTestRenderData());
  const liveCounts = range(1, 4).map((scale) => {
    drawScene(scene, 'sepia', scale);
    return liveObjects.size;
  });
  expect(new Set(liveCounts).size).toBe(1);
});
