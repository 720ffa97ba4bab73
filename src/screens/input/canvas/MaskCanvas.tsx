import { Canvas, Fill, Group } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@components/IconButton';
import type { ViewArea } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';
import { useMapGestures, type StrokeHandlers } from '@components/map/useMapGestures';
import { getImageRect, MASK_SIZE } from '@imaging/maskGrid';
import { PREVIEW_CELL_SIZE } from '@imaging/outline/analyzeOutline';
import type { InputMode } from '@model/project';
import { getCurrentMask, useInputDraft } from '@store/inputDraftStore';
import { MASK_COLORS } from '@theme/maskColors';

import { StageControls } from '../StageControls';

import { MaskLayer } from './MaskLayer';
import { PhotoLayer } from './PhotoLayer';

/** In cells. */
const GRID_OUTLINE = { rect: { x: 0, y: 0, ...MASK_SIZE }, rx: 24, ry: 24 };
/** The photo shows through the mask: enough for pencil, but not so much that colours compete. */
const FILL_OPACITIES: Record<InputMode, number> = { outline: 0.58, fromMap: 0.78 };

interface MaskCanvasProps {
  mode: InputMode;
  stage: ViewArea;
  camera: Camera;
  /** When set, one finger strokes and two move the camera. */
  stroke?: StrokeHandlers;
  /** Shows the photo unfaded, under the coastline alone. */
  isPhotoShown?: boolean;
  /** Round buttons beside the one that fits the view. */
  controls?: ReactNode;
  /** Skia elements above the mask, in cells. */
  children?: ReactNode;
  /** Skia elements above everything, in screen points. */
  overlay?: ReactNode;
}

/** The draft's mask over its faded photo. */
export function MaskCanvas({
  mode,
  stage,
  camera,
  stroke,
  isPhotoShown,
  controls,
  children,
  overlay,
}: MaskCanvasProps): ReactElement {
  const { t } = useTranslation();
  const mask = useInputDraft(mode, getCurrentMask);
  const previewMask = useInputDraft(mode, (draft) => draft.previewMask);
  const image = useInputDraft(mode, (draft) => draft.framed?.image);
  const gesture = useMapGestures(camera, { onTap: noop, stroke, isDoubleTapEnabled: true });

  const imageRect = getImageRect(image ?? MASK_SIZE);
  const opacityOverPhoto = isPhotoShown ? 0 : FILL_OPACITIES[mode];
  const layerProps = { fillOpacity: image ? opacityOverPhoto : 1, scale: camera.scale };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="mask-canvas"
          accessible
          role="img"
          aria-label={t('input.mask.canvas')}
          style={StyleSheet.absoluteFill}
        >
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            <Group transform={camera.transform} clip={GRID_OUTLINE}>
              <Fill color={MASK_COLORS.sea} />
              {image && <PhotoLayer image={image} rect={imageRect} />}
              {mask && !previewMask && <MaskLayer mask={mask} {...layerProps} />}
              {previewMask && (
                <MaskLayer
                  mask={previewMask}
                  origin={[imageRect.x, imageRect.y]}
                  cellSize={PREVIEW_CELL_SIZE}
                  {...layerProps}
                />
              )}
              {children}
            </Group>
            {overlay}
          </Canvas>
        </View>
      </GestureDetector>
      <StageControls stage={stage}>
        {controls}
        <IconButton
          testID="mask-fit"
          variant="floating"
          icon="scan-outline"
          label={t('input.mask.fit')}
          onPress={camera.fitContent}
        />
      </StageControls>
    </>
  );
}
