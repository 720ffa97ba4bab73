import { useIsFocused } from '@react-navigation/native';
import { Canvas, Picture } from '@shopify/react-native-skia';
import { StatusBar } from 'expo-status-bar';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LoadingState } from '@components/LoadingState';
import { useTheme } from '@hooks/useTheme';
import type { WorldMap } from '@model/worldMap';
import type { NamedRegion } from '@rendering/planet/planetLabels';
import type { PlanetLook } from '@rendering/planet/planetStyle';
import type { Scene } from '@rendering/scene';

import { usePlanetGestures, type PlanetGestureOptions } from './usePlanetGestures';
import { usePlanetPicture } from './usePlanetPicture';

interface PlanetCanvasProps extends PlanetGestureOptions {
  scene: Scene;
  map: WorldMap;
  look: PlanetLook;
  regions: readonly NamedRegion[];
  /** Read by screen readers. */
  label: string;
}

/** The globe or flat map. It is memoized, because its parent renders on each step of a frame drag. */
export const PlanetCanvas = memo(function PlanetCanvas(props: PlanetCanvasProps): ReactElement {
  const { scene, map, look, regions, label, camera, frame } = props;
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  // A rename in an open region changes `map`. Redrawing waits until the planet shows again.
  const [shownMap, setShownMap] = useState(map);
  if (isFocused && shownMap !== map) setShownMap(map);
  const source = useMemo(
    () => ({ scene, map: shownMap, look, pixelRatio: PixelRatio.get() }),
    [scene, shownMap, look],
  );
  const { picture, hasDrawn } = usePlanetPicture({ source, regions, view: camera.view, frame });
  // On a phone, new children make a new recorder, and the old one retains the picture's textures.
  const pictureElement = useMemo(() => <Picture picture={picture} />, [picture]);
  const gesture = usePlanetGestures(props);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          testID={hasDrawn ? 'planet-viewer' : undefined}
          style={StyleSheet.absoluteFill}
        >
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            {pictureElement}
          </Canvas>
        </View>
      </GestureDetector>
      {hasDrawn && isFocused && <StatusBar style="light" />}
      {!hasDrawn && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <LoadingState />
        </View>
      )}
    </>
  );
});
