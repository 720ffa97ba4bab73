import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@components/Icon';
import { ScalePressable } from '@components/ScalePressable';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

interface SwatchRowProps {
  colors: string[];
  onRemove: (color: string) => void;
}

/** The sample colours of one legend class. */
export function SwatchRow({ colors, onRemove }: SwatchRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {colors.map((color, index) => (
        <ScalePressable
          key={color}
          testID="legend-swatch"
          aria-label={t('input.legend.removeSample', { position: index + 1, color })}
          onPress={() => onRemove(color)}
          style={[styles.swatch, { backgroundColor: color }]}
        >
          <View style={styles.badge}>
            <Icon name="close" size={12} />
          </View>
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: SPACING.sm },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
  },
  badge: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.floatingSurface,
  },
}));
