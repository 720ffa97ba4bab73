import { loadNodeFonts, loadNodeSkia } from '../../../dev/nodeSkia';
import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { getTestRenderData } from '../../../test/fixtures/renderTestMap';
import { trackAllocations } from '../../../test/fixtures/trackAllocations';
import { createScene } from '../scene';
import { renderOverviewTexture } from './planetTextures';

test('closing a planet while its overview is being drawn leaves no Skia object alive', async () => {
  const liveObjects = new Set();
  const skia = trackAllocations(await loadNodeSkia(), liveObjects);
  const scene = createScene(skia, await loadNodeFonts(), getTestRenderData());
  const controller = new AbortController();
  const rendering = renderOverviewTexture(
    { scene, map: generateTestMap(), look: 'political', pixelRatio: 1 },
    { signal: controller.signal },
  );

  controller.abort();
  scene.dispose();

  await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
  expect(liveObjects.size).toBe(0);
});
