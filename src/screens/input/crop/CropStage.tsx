import { Canvas, Rect as RectShape, rect as createRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ViewArea } from '@components/map/cameraMath';
import {
  dragCrop,
  getCropRect,
  getRotatedSize,
  type Crop,
  type CropEdge,
  type Framing,
} from '@imaging/framing';
import { fitInside } from '@imaging/maskGrid';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize, Rect } from '@model/geometry';
import { MASK_COLORS } from '@theme/maskColors';

import { CropFrame } from './CropFrame';
import { RotatedPhoto } from './RotatedPhoto';

/** A touch this near an edge, in points, drags that edge. */
const GRAB_DISTANCE = 28;
/** In points. Keeps the side handles out of the strip where Android's back swipe starts. */
const SIDE_CLEARANCE = 20;

interface CropStageProps {
  stage: ViewArea;
  overview: RgbaImage;
  framing: Framing;
  onChange: (crop: Crop) => void;
}

function fitPhoto(photoSize: GridSize, { size, insets }: ViewArea): Rect {
  const fitted = fitInside(photoSize, {
    width: size.width - insets.left - insets.right - 2 * SIDE_CLEARANCE,
    height: size.height - insets.top - insets.bottom,
  });
  return { ...fitted, x: fitted.x + insets.left + SIDE_CLEARANCE, y: fitted.y + insets.top };
}

/** The nearer edge on each axis, if it is within reach: two at a corner, none in the middle. */
function findGrabbedEdges(
  { x, y, width, height }: Rect,
  touchX: number,
  touchY: number,
): CropEdge[] {
  const distances = {
    left: touchX - x,
    right: x + width - touchX,
    top: touchY - y,
    bottom: y + height - touchY,
  };
  const nearerEdges: CropEdge[] = [
    distances.left < distances.right ? 'left' : 'right',
    distances.top < distances.bottom ? 'top' : 'bottom',
  ];
  return nearerEdges.filter((edge) => Math.abs(distances[edge]) <= GRAB_DISTANCE);
}

export function CropStage({ stage, overview, framing, onChange }: CropStageProps): ReactElement {
  const { crop, quarterTurns } = framing;
  const [grab, setGrab] = useState<{ crop: Crop; edges: CropEdge[] }>();
  const photoRect = fitPhoto(getRotatedSize(overview, quarterTurns), stage);
  const { x, y, width, height } = getCropRect(photoRect, crop);
  const cropRect = { x: photoRect.x + x, y: photoRect.y + y, width, height };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin((touch) => setGrab({ crop, edges: findGrabbedEdges(cropRect, touch.x, touch.y) }))
    .onUpdate(({ translationX, translationY }) => {
      if (!grab) return;
      onChange(
        dragCrop(
          grab.crop,
          grab.edges,
          translationX / photoRect.width,
          translationY / photoRect.height,
        ),
      );
    })
    .onFinalize(() => setGrab(undefined));

  return (
    <GestureDetector gesture={pan}>
      <View style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <RotatedPhoto image={overview} quarterTurns={quarterTurns} rect={photoRect} />
          <RectShape
            {...photoRect}
            color={MASK_COLORS.guideShadow}
            clip={createRect(cropRect.x, cropRect.y, width, height)}
            invertClip
          />
        </Canvas>
        <CropFrame crop={crop} rect={cropRect} onChange={onChange} />
      </View>
    </GestureDetector>
  );
}
