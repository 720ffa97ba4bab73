import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getZoomLevel } from '@cartography/zoomLevels';
import { ZOOM_LEVELS, type ZoomLevel } from '@model/viewSettings';

import { getAdjustableProps } from '../adjustableProps';
import { Badge } from '../Badge';
import type { Camera } from './useCamera';
import { zoomAboutPoint, ZOOM_STEP_FACTOR } from './useMapGestures';

/** Names the zoom level. With a screen reader, swiping on it zooms. */
export function ZoomIndicator({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const { scale } = camera;
  const [zoomLevel, setZoomLevel] = useState<ZoomLevel>('overview');
  useAnimatedReaction(
    () => getZoomLevel(scale.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setZoomLevel, current);
    },
  );

  const levelName = t(`terms.zoomLevels.${zoomLevel}`);
  const adjustableProps = getAdjustableProps({
    label: t('viewer.zoomLevel'),
    value: ZOOM_LEVELS.indexOf(zoomLevel),
    min: 0,
    max: ZOOM_LEVELS.length - 1,
    valueText: levelName,
    onAdjust: (direction) => {
      const { centerX, centerY } = camera.getPose();
      zoomAboutPoint(camera, [centerX, centerY], ZOOM_STEP_FACTOR ** direction);
    },
  });
  return (
    <View testID="zoom-level" {...adjustableProps}>
      <Badge label={levelName} />
    </View>
  );
}
