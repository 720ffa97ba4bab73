import { after, intersection } from 'es-toolkit';

import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES } from '@model/viewSettings';

import { loadNodeFonts, loadNodeSkia } from '../../dev/nodeSkia';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { createViewportAt, getTestRenderData, takePixels } from '../../test/fixtures/renderTestMap';
import { trackAllocations } from '../../test/fixtures/trackAllocations';
import { renderExportImage } from './exportImage';
import { renderViewport } from './renderViewport';
import { createScene } from './scene';

const map = generateTestMap();
let liveObjects;
let skia;

beforeEach(async () => {
  liveObjects = new Set();
  skia = trackAllocations(await loadNodeSkia(), liveObjects);
});

async function openScene() {
  return createScene(skia, await loadNodeFonts(), getTestRenderData());
}

/** Returns the RGBA bytes of a small frame that has every layer. */
async function drawScene(scene, style, scale, yieldIfDue = jest.fn()) {
  const hexGrid = { ...DEFAULT_VIEW_SETTINGS.hexGrid, isVisible: true, hasNumbers: true };
  const options = {
    map,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, style, hexGrid },
    viewport: createViewportAt(map.politics.settlements[0], scale, 32),
    pixelRatio: 1,
    title: 'Test',
    mapKey: { distanceUnit: 'km', getLegendText: (key) => key },
    highlights: [{ kind: 'counties', countyIds: [0], role: 'selected' }],
  };
  return takePixels((await renderViewport(scene, options, yieldIfDue)).pixels);
}

function listLiveTypes() {
  return Array.from(liveObjects, (object) => object.__typename__);
}

test('opening and closing 20 maps leaves only the shared GPU surface alive', async () => {
  for (const style of MAP_STYLE_NAMES) {
    for (const scale of [0.5, 1.5, 4, 12]) {
      const scene = await openScene();
      await drawScene(scene, style, scale);
      scene.dispose();
    }
  }
  expect(listLiveTypes()).toEqual(['Surface']);
});

test('zooming through Sepia does not accumulate Skia objects', async () => {
  const scene = await openScene();
  await drawScene(scene, 'sepia', 1);
  const liveCount = liveObjects.size;
  await drawScene(scene, 'sepia', 3);
  expect(liveObjects.size).toBe(liveCount);
});

test.each([1, 5, 15])(
  'a frame that is aborted at yield %i leaves nothing alive',
  async (yieldCount) => {
    const scene = await openScene();
    const abortAtYield = after(yieldCount, () => Promise.reject(new Error('Aborted')));
    await expect(drawScene(scene, 'sepia', 2, abortAtYield)).rejects.toThrow('Aborted');
    scene.dispose();
    expect(listLiveTypes()).toEqual([]);
  },
);

test('frames that are drawn in alternating tasks equal those drawn one after the other', async () => {
  const scene = await openScene();
  const expected = [await drawScene(scene, 'sepia', 1), await drawScene(scene, 'sepia', 4)];
  expect(await Promise.all([1, 4].map((scale) => drawScene(scene, 'sepia', scale)))).toEqual(
    expected,
  );
});

test('a frame is unchanged when the textures are disposed between its tasks', async () => {
  const scene = await openScene();
  const expected = await drawScene(scene, 'terrain', 2);
  expect(await drawScene(scene, 'terrain', 2, scene.textures.dispose)).toEqual(expected);
});

test('a large export frees the textures and the GPU surface', async () => {
  const scene = await openScene();
  await drawScene(scene, 'terrain', 2);
  const image = await renderExportImage(scene, {
    map,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, style: 'blank', overlays: {} },
    title: 'Test',
    scale: 12,
    distanceUnit: 'km',
  });
  image.dispose();
  expect(intersection(listLiveTypes(), ['Image', 'Shader', 'Surface'])).toEqual([]);
});
