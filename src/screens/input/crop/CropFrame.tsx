import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { getAdjustableProps } from '@components/adjustableProps';
import { useFormatters } from '@hooks/useFormatters';
import { createThemedStyles } from '@hooks/useTheme';
import { dragCrop, type Crop, type CropEdge } from '@imaging/framing';
import type { Rect } from '@model/geometry';
import { RADIUS } from '@theme/tokens';

/** The share of the photo by which a screen reader's swipe moves an edge. */
const ADJUSTMENT_STEP = 0.05;

const CORNERS: ViewStyle[] = [
  { left: 0, top: 0 },
  { left: '100%', top: 0 },
  { left: 0, top: '100%' },
  { left: '100%', top: '100%' },
];
const EDGES: { edge: CropEdge; style: ViewStyle }[] = [
  { edge: 'left', style: { left: 0, top: '50%', width: 9, height: 28 } },
  { edge: 'top', style: { left: '50%', top: 0, width: 28, height: 9 } },
  { edge: 'right', style: { left: '100%', top: '50%', width: 9, height: 28 } },
  { edge: 'bottom', style: { left: '50%', top: '100%', width: 28, height: 9 } },
];

interface CropFrameProps {
  crop: Crop;
  /** The crop on screen, in points. */
  rect: Rect;
  onChange: (crop: Crop) => void;
}

/** The outline and handles of a crop. A screen reader adjusts the edges; the stage handles drags. */
export function CropFrame({ crop, rect, onChange }: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  return (
    <View
      testID="crop-frame"
      style={[styles.frame, { left: rect.x, top: rect.y, width: rect.width, height: rect.height }]}
    >
      {CORNERS.map((style, index) => (
        <View key={index} style={[styles.handle, style]} />
      ))}
      {EDGES.map(({ edge, style }) => (
        <View
          key={edge}
          style={[styles.handle, style]}
          {...getAdjustableProps({
            label: t(`input.crop.edges.${edge}`),
            value: Math.round(crop[edge] * 100),
            min: 0,
            max: 100,
            valueText: formatPercent(crop[edge]),
            onAdjust(direction) {
              const delta = direction * ADJUSTMENT_STEP;
              onChange(dragCrop(crop, [edge], delta, delta));
            },
          })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', borderWidth: 1.5, borderColor: colors.primary },
  handle: {
    position: 'absolute',
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.round,
    backgroundColor: colors.thumb,
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
}));
