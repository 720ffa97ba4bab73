import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { IconLabel } from '@components/IconLabel';
import { ScalePressable } from '@components/ScalePressable';
import { createThemedStyles } from '@hooks/useTheme';
import { MAP_STYLE_NAMES, type MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { renderStylePreview } from '@rendering/thumbnail';
import type { RenderControls } from '@rendering/timeSlicing';
import { RADIUS, SPACING } from '@theme/tokens';

import { useImageUri } from '../useImageUri';

/** The selection ring and the gap inside it, in points. */
const RING_WIDTH = 2;

interface StylePickerProps {
  map: WorldMap;
  scene: Scene;
  value: MapStyleName;
  onChange: (styleName: MapStyleName) => void;
}

/** This map in each of the styles. */
export function StylePicker(props: StylePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('viewer.style.title')} style={useStyles().row}>
      {MAP_STYLE_NAMES.map((styleName) => (
        <StyleOption key={styleName} styleName={styleName} {...props} />
      ))}
    </View>
  );
}

function StyleOption({
  map,
  scene,
  value,
  onChange,
  styleName,
}: StylePickerProps & { styleName: MapStyleName }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = styleName === value;
  const renderPreview = useCallback(
    (controls: RenderControls) => renderStylePreview(scene, map, styleName, controls),
    [scene, map, styleName],
  );
  const uri = useImageUri(renderPreview);

  return (
    <ScalePressable
      testID={`style-${styleName}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(styleName)}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          {uri && <Image aria-hidden source={{ uri }} style={styles.image} />}
        </View>
      </View>
      <IconLabel label={t(`terms.styles.${styleName}`)} color={isSelected ? 'primary' : 'text'} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -2 * RING_WIDTH },
  option: { flex: 1, gap: SPACING.xs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.tile + 2 * RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  preview: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceSunken,
  },
  image: { flex: 1 },
}));
