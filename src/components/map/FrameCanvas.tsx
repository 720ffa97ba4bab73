import { Canvas, FilterMode, Group, Image, MipmapMode } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera } from './useCamera';
import type { FrameSlot } from './useFrameSlot';

interface FrameCanvasProps {
  view: FrameSlot;
  backdrop: FrameSlot;
  transform: Camera['transform'];
}

const FRAME_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

/**
 * Shows finished frames, and must render only once. On a phone, each render of a Skia canvas makes
 * a recorder that retains its images until garbage collection, even after they are disposed.
 */
export const FrameCanvas = memo(function FrameCanvas({
  view,
  backdrop,
  transform,
}: FrameCanvasProps): ReactElement {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Image image={backdrop.image} rect={backdrop.rect} fit="fill" sampling={FRAME_SAMPLING} />
        <Image image={view.image} rect={view.rect} fit="fill" sampling={FRAME_SAMPLING} />
      </Group>
    </Canvas>
  );
});
