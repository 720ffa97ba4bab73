import { FilterMode, ImageShader, MipmapMode, Rect, Shader } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Camera } from '@components/map/useCamera';
import type { WorldMap } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { getSeaLevelPreview, getSeaLevelPreviewUniforms } from '@rendering/seaLevelPreview';

/** The texture holds packed elevations, which the shader decodes before it interpolates. */
const PACKED_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

interface SeaLevelPreviewProps {
  scene: Scene;
  camera: Camera;
  map: WorldMap;
  /** In metres relative to the original sea level; null for the current level. */
  level: SharedValue<number | null>;
}

/** The coast at another sea level. It follows `level` on the UI thread. */
export function SeaLevelPreview({
  scene,
  camera: { scale },
  map,
  level,
}: SeaLevelPreviewProps): ReactElement {
  const { effect, image } = getSeaLevelPreview(scene);
  // The worklet copies what it captures, so it takes the number and not the map.
  const { grid, seaLevel } = map;
  const uniforms = useDerivedValue(() =>
    getSeaLevelPreviewUniforms({
      seaLevel,
      previewSeaLevel: level.get() ?? seaLevel,
      scale: scale.get(),
    }),
  );
  return (
    <Rect x={0} y={0} width={grid.width} height={grid.height}>
      <Shader source={effect} uniforms={uniforms}>
        <ImageShader image={image} tx="clamp" ty="clamp" sampling={PACKED_SAMPLING} />
      </Shader>
    </Rect>
  );
}
