import * as SkiaModule from '@shopify/react-native-skia';
import { act, renderHook } from '@testing-library/react-native';
import { countBy } from 'es-toolkit';
import { makeMutable } from 'react-native-reanimated';

import { useMapScene } from '@components/map/useMapScene';
import { useRasterImage } from '@hooks/useRasterImage';
import { renderViewport } from '@rendering/renderViewport';
import { usePlanetPicture } from '@screens/planet/usePlanetPicture';
import { loadScene } from '@store/loadScene';

import { trackAllocations } from './fixtures/trackAllocations';

// What a scene and `drawMap` allocate is covered by src/rendering/scene.test.ts.
jest.mock('@store/loadScene');
jest.mock('@rendering/drawMap', () => ({
  drawMap: (canvas, { skia }) => canvas.drawColor(skia.Color('blue')),
}));
jest.mock('@rendering/planet/planetLabels', () => ({ listPlanetLabels: () => [] }));
jest.mock('react-error-boundary', () => {
  const showBoundary = (error) => {
    throw error;
  };
  return { useErrorBoundary: () => ({ showBoundary }) };
});

const VISIT_COUNT = 20;
const GLOBE_VIEW = {
  projection: 'globe',
  lon: 0,
  lat: 0,
  radius: 1000,
  centerX: 20,
  centerY: 20,
  width: 40,
  height: 40,
};

const liveObjects = new Set();
const skia = trackAllocations(SkiaModule.Skia, liveObjects);
jest.replaceProperty(jest.requireMock('@shopify/react-native-skia'), 'Skia', skia);

beforeEach(() => {
  jest.useFakeTimers();
  liveObjects.clear();
});

function waitUntilSettled() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

/** Mounts `useScreen`, calls `interact` and unmounts, `VISIT_COUNT` times. */
async function visitRepeatedly(useScreen, interact) {
  for (let visitIndex = 0; visitIndex < VISIT_COUNT; visitIndex++) {
    const hook = renderHook(useScreen);
    await waitUntilSettled();
    interact?.(hook);
    await waitUntilSettled();
    hook.unmount();
    await waitUntilSettled();
  }
}

function countLiveObjects() {
  return countBy([...liveObjects], (object) => object.__typename__);
}

test('closing a map disposes its scene', async () => {
  const dispose = jest.fn();
  const renderData = {};
  loadScene.mockResolvedValue({ dispose });
  await visitRepeatedly(() => useMapScene(renderData));
  expect(dispose).toHaveBeenCalledTimes(VISIT_COUNT);
});

test('closing the last map frees the GPU surface', async () => {
  // Each Skia API object has a surface of its own, so this test shares none with another.
  const scene = { skia: Object.create(skia), dispose: jest.fn() };
  const renderData = {};
  const options = { viewport: { width: 1, height: 1 }, pixelRatio: 1 };
  (await renderViewport(scene, options, jest.fn())).pixels.dispose();
  loadScene.mockResolvedValue(scene);
  renderHook(() => useMapScene(renderData)).unmount();
  await waitUntilSettled();
  expect(countLiveObjects()).toEqual({});
});

test('a drawing screen holds one image for its mask', () => {
  const cells = new Uint8Array(4);
  renderHook(() => useRasterImage({ width: 2, height: 2 }, cells));
  expect(countLiveObjects()).toEqual({ Image: 1 });
});

test('closing a drawing screen disposes every revision of its mask', async () => {
  await visitRepeatedly(
    () => useRasterImage({ width: 2, height: 2 }, new Uint8Array(4)),
    ({ rerender }) => rerender(),
  );
  expect(countLiveObjects()).toEqual({});
});

test('closing a planet leaves only the shared empty picture, surface and shader', async () => {
  const map = { grid: { width: 64, height: 32 } };
  const options = {
    source: { scene: { skia }, map, look: 'terrain', pixelRatio: 0.25 },
    regions: [],
    view: makeMutable(GLOBE_VIEW),
    frame: makeMutable({ rect: { lon0: 0, lat0: 0, lon1: 8, lat1: 6 }, isValid: true }),
  };
  await visitRepeatedly(
    () => usePlanetPicture(options),
    () => options.view.set((view) => ({ ...view, lon: view.lon + 1 })),
  );
  expect(countLiveObjects()).toEqual({ Picture: 1, Surface: 1, RuntimeEffect: 1 });
});
