import { Canvas, FilterMode, Group, Image, MipmapMode } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Camera } from './useCamera';
import type { FrameSlot } from './useMapFrames';

interface FrameCanvasProps {
  view: FrameSlot;
  backdrop: FrameSlot;
  transform: Camera['transform'];
}

const FRAME_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };
const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

function FrameImage({ slot }: { slot: FrameSlot }): ReactElement {
  const image = useDerivedValue(() => slot.get()?.pixels ?? null);
  const rect = useDerivedValue(() => slot.get()?.rect ?? EMPTY_RECT);
  return <Image image={image} rect={rect} fit="fill" sampling={FRAME_SAMPLING} />;
}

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
        <FrameImage slot={backdrop} />
        <FrameImage slot={view} />
      </Group>
    </Canvas>
  );
});
