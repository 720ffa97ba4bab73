import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { Slider } from '@components/Slider';
import { Text } from '@components/Text';
import { getSeaLevelRange } from '@editing/seaLevel';

import { formatLevelChange } from '../messages';

/** In metres. A finer step would be narrower than a point, so a finger could not choose it. */
const SLIDER_STEP = 5;
/** The Now mark needs this share of the track on each side to clear the marks at the ends. */
const MIN_MARK_SHARE = 0.25;

interface SeaLevelSliderProps {
  currentLevel: number;
  value: number;
  onChange: (seaLevel: number) => void;
  /** Follows the thumb on the UI thread while the slider is mounted, and is null otherwise. */
  previewSeaLevel: SharedValue<number | null>;
}

export function SeaLevelSlider({
  currentLevel,
  value,
  onChange,
  previewSeaLevel,
}: SeaLevelSliderProps): ReactElement {
  const { t } = useTranslation();
  const thumbLevel = useSharedValue(value);
  useAnimatedReaction(
    () => thumbLevel.get(),
    (level) => previewSeaLevel.set(level),
  );
  useEffect(() => () => previewSeaLevel.set(null), [previewSeaLevel]);

  const { min, max } = getSeaLevelRange(currentLevel);
  const currentShare = (currentLevel - min) / (max - min);
  const formatMark = (level: number): string =>
    level === currentLevel ? t('editing.seaLevel.now') : formatLevelChange(level - currentLevel);
  return (
    <View>
      <Slider
        testID="sea-level-slider"
        label={t('editing.seaLevel.title')}
        min={min}
        max={max}
        step={SLIDER_STEP}
        value={value}
        valueText={formatMark(value)}
        fillOrigin={currentLevel}
        sharedValue={thumbLevel}
        onChange={onChange}
      />
      <View aria-hidden style={styles.marks}>
        {[min, max].map((level) => (
          <Text key={level} variant="caption" color="textMuted">
            {formatMark(level)}
          </Text>
        ))}
        {Math.min(currentShare, 1 - currentShare) >= MIN_MARK_SHARE && (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            style={[styles.currentMark, { left: `${(currentShare - 0.5) * 100}%` }]}
          >
            {formatMark(currentLevel)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
  currentMark: { position: 'absolute', width: '100%' },
});
