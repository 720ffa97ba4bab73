import type { SkImage, SkRuntimeEffect, Uniforms } from '@shopify/react-native-skia';

import type { Scene } from './scene';

interface SeaLevelPreviewState {
  seaLevel: number;
  previewSeaLevel: number;
  /** Screen points per cell. */
  scale: number;
}

/** The overlay's shader and its one child, which must be sampled with the nearest filter. */
export function getSeaLevelPreview(scene: Scene): { effect: SkRuntimeEffect; image: SkImage } {
  return { effect: scene.getEffect('seaLevel'), image: scene.textures.getImage('terrain') };
}

/** The colours are premultiplied, and chosen to stand out from the land and sea of every style. */
export function getSeaLevelPreviewUniforms(state: SeaLevelPreviewState): Uniforms {
  'worklet';
  return {
    seaLevel: state.seaLevel,
    previewSeaLevel: state.previewSeaLevel,
    scale: state.scale,
    floodedColor: [0.15, 0.37, 0.6, 0.68],
    exposedColor: [0.84, 0.75, 0.51, 0.94],
    coastColor: [0.08, 0.2, 0.36, 1],
  };
}
