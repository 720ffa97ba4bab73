import { delay, noop, uniq } from 'es-toolkit';
import { decode } from 'fast-png';

import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES } from '@model/viewSettings';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import {
  createViewportAt,
  getDifferingShare,
  loadTestScene,
  takePixels,
} from '../../test/fixtures/renderTestMap';
import { renderExportImage } from './exportImage';
import { renderImage } from './renderImage';
import { renderThumbnail } from './thumbnail';
import { createTargetSurface, drawTile } from './tileRenderer';

const map = generateTestMap();
const blankSettings = { ...DEFAULT_VIEW_SETTINGS, style: 'blank' };
const exportOptions = {
  map,
  viewSettings: blankSettings,
  title: 'Test',
  scale: 1,
  distanceUnit: 'km',
  getLegendText: (key) => key,
};

/** The test scene with some of its surface factories replaced. */
async function loadSceneWith(createFactories) {
  const scene = await loadTestScene();
  const makeSurface = (width, height) => scene.skia.Surface.Make(width, height);
  const Surface = {
    Make: makeSurface,
    MakeOffscreen: makeSurface,
    ...createFactories(makeSurface),
  };
  return { ...scene, skia: { ...scene.skia, Surface } };
}

/** Like a surface whose GPU context is lost, it accepts drawing and stays empty. */
function createLostSurface(makeSurface, width, height) {
  return Object.assign(makeSurface(width, height), {
    getCanvas: () => makeSurface(1, 1).getCanvas(),
  });
}

test('an export has `scale` pixels per cell', async () => {
  const image = await renderExportImage(await loadTestScene(), { ...exportOptions, scale: 2 });
  expect([image.width(), image.height()]).toEqual([1024, 768]);
});

test('an export reports progress after each tile', async () => {
  const onProgress = jest.fn();
  await renderExportImage(await loadTestScene(), { ...exportOptions, scale: 4, onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('cancelling stops an export before its next tile', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const options = { ...exportOptions, scale: 4, onProgress, signal: controller.signal };
  await expect(renderExportImage(await loadTestScene(), options)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('an export waits for the GPU before it draws', async () => {
  const events = [];
  await renderExportImage(await loadTestScene(), {
    ...exportOptions,
    scale: 1,
    waitForGpu: () => delay(0).then(() => events.push('ready')),
    onProgress: () => events.push('drawn'),
  });
  expect(uniq(events)).toEqual(['ready', 'drawn']);
});

test('an image that does not fit in memory rejects with outOfMemory', async () => {
  const scene = await loadSceneWith(() => ({ Make: () => null }));
  await expect(renderExportImage(scene, exportOptions)).rejects.toMatchObject({
    code: 'outOfMemory',
  });
});

test('a GPU that draws nothing rejects rather than give a blank image', async () => {
  const scene = await loadSceneWith((makeSurface) => ({
    MakeOffscreen: (width, height) => createLostSurface(makeSurface, width, height),
  }));
  await expect(renderExportImage(scene, exportOptions)).rejects.toMatchObject({
    code: 'exportFailed',
  });
});

test('an export recovers from one lost GPU context', async () => {
  const scene = await loadSceneWith((makeSurface) => ({
    MakeOffscreen: jest
      .fn(makeSurface)
      .mockImplementationOnce((width, height) => createLostSurface(makeSurface, width, height)),
  }));
  const recovered = takePixels(await renderExportImage(scene, exportOptions));
  const expected = takePixels(await renderExportImage(await loadTestScene(), exportOptions));
  expect(Buffer.compare(recovered, expected)).toBe(0);
});

test.each(MAP_STYLE_NAMES)('%s drawn in tiles matches the picture drawn whole', async (style) => {
  const scene = await loadTestScene();
  const viewport = createViewportAt(map.terrain.highestPeak, 2, 140);
  const options = {
    map,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, style },
    viewport,
    pixelRatio: 1,
  };
  const target = createTargetSurface(scene.skia, viewport);
  for (const x of [0, 70]) {
    for (const y of [0, 70]) {
      await drawTile(target, scene, options, { x, y, width: 70, height: 70 }, noop);
    }
  }
  const [tiled, whole] = [target.makeImageSnapshot(), await renderImage(scene, options)].map(
    takePixels,
  );
  expect(getDifferingShare(tiled, whole)).toBeLessThan(0.005);
});

test('a thumbnail is a PNG of 480 by 360 pixels', async () => {
  expect(decode(await renderThumbnail(await loadTestScene(), map, blankSettings))).toMatchObject({
    width: 480,
    height: 360,
  });
});
