import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { RenderData } from '@cartography/renderData';
import { disposeGpuSurface } from '@rendering/rasterizer';
import type { Scene } from '@rendering/scene';
import { loadScene } from '@store/loadScene';

interface SharedScene {
  scenePromise: Promise<Scene>;
  userCount: number;
}

/** Outlasts a screen transition, during which the UI thread may still draw a scene's shader. */
const DISPOSAL_DELAY_MS = 1000;

const sharedScenes = new Map<RenderData, SharedScene>();

function acquireScene(renderData: RenderData): SharedScene {
  const shared = sharedScenes.get(renderData) ?? {
    scenePromise: loadScene(renderData),
    userCount: 0,
  };
  sharedScenes.set(renderData, shared);
  shared.userCount += 1;
  return shared;
}

function disposeScene(scene: Scene): void {
  scene.dispose();
  // The surface has grown to the size of a frame, and the next generation needs that memory.
  if (sharedScenes.size === 0) disposeGpuSurface(scene.skia);
}

function releaseScene(renderData: RenderData, shared: SharedScene): void {
  shared.userCount -= 1;
  if (shared.userCount > 0) return;
  sharedScenes.delete(renderData);
  // A failure to create the scene has already been shown by its users.
  shared.scenePromise.then(
    (scene) => setTimeout(() => disposeScene(scene), DISPOSAL_DELAY_MS),
    noop,
  );
}

/** Undefined while it loads. Screens that show the same terrain share one scene. */
export function useMapScene(renderData: RenderData): Scene | undefined {
  const { showBoundary } = useErrorBoundary();
  const [loaded, setLoaded] = useState<{ renderData: RenderData; scene: Scene }>();

  useEffect(() => {
    const shared = acquireScene(renderData);
    shared.scenePromise.then((scene) => setLoaded({ renderData, scene }), showBoundary);
    return () => releaseScene(renderData, shared);
  }, [renderData, showBoundary]);

  return loaded?.renderData === renderData ? loaded.scene : undefined;
}
