import { useIsFocused } from '@react-navigation/native';
import { Canvas, Group } from '@shopify/react-native-skia';
import { wcagLuminance } from 'culori';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { findHit, type MapHit } from '@cartography/hitTest';
import { useTheme } from '@hooks/useTheme';
import type { Point } from '@model/geometry';
import type { MapDrawing } from '@rendering/frameRenderer';
import { getBackgroundColor } from '@rendering/neatline';
import type { Scene } from '@rendering/scene';

import { LoadingState } from '../LoadingState';
import { FrameCanvas } from './FrameCanvas';
import type { Camera } from './useCamera';
import { useMapFrames } from './useMapFrames';
import { useMapGestures, type StrokeHandlers } from './useMapGestures';

export interface MapTap {
  /** In cells. */
  point: Point;
  hit?: MapHit;
}

interface MapCanvasProps {
  scene: Scene;
  camera: Camera;
  /** Each new value redraws the map, so memoize it. */
  drawing: MapDrawing;
  /** Read by screen readers. */
  label: string;
  /** Called once the first frame of a new `drawing` shows. */
  onDrawn?: (drawing: MapDrawing) => void;
  onTap?: (tap: MapTap) => void;
  onLongPress?: (point: Point) => void;
  /** When set, one finger strokes and two move the camera. */
  stroke?: StrokeHandlers;
  /** A double tap zooms in, at the price of a short delay of single taps. */
  isDoubleTapEnabled?: boolean;
  /** Set once the map is drawn. */
  testID?: string;
  /** Skia elements above the map, in cells. */
  children?: ReactNode;
}

/** Above this luminance, black has more contrast than white. */
const MIN_LIGHT_LUMINANCE = 0.18;

/** A map that fills its parent. During a gesture, the UI thread only transforms finished frames. */
export function MapCanvas({
  scene,
  camera,
  drawing,
  label,
  onDrawn,
  onTap,
  onLongPress,
  stroke,
  isDoubleTapEnabled = false,
  testID,
  children,
}: MapCanvasProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { view, backdrop, hasDrawn, getLayout } = useMapFrames(scene, drawing, camera, onDrawn);
  const gesture = useMapGestures(camera, {
    onTap: (point) => onTap?.({ point, hit: findHit(getLayout(), point, camera.scale.get()) }),
    onLongPress,
    stroke,
    isDoubleTapEnabled,
  });
  const backgroundColor = getBackgroundColor(drawing.map, drawing.viewSettings.style);
  const isLight = wcagLuminance(backgroundColor) > MIN_LIGHT_LUMINANCE;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          testID={hasDrawn ? testID : undefined}
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
        >
          <FrameCanvas view={view} backdrop={backdrop} transform={camera.transform} />
          {children && (
            <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
              <Group transform={camera.transform}>{children}</Group>
            </Canvas>
          )}
        </View>
      </GestureDetector>
      {hasDrawn && isFocused && <StatusBar style={isLight ? 'dark' : 'light'} />}
      {!hasDrawn && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <LoadingState />
        </View>
      )}
    </>
  );
}
