import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/Card';
import { Icon } from '@components/Icon';
import { getLabelFitProps } from '@components/labelFit';
import { ScalePressable } from '@components/ScalePressable';
import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { playHaptic } from '@store/haptics';
import { RADIUS, SPACING, TOUCH_TARGET, type Tone } from '@theme/tokens';

/** Half of the space between two cards, in points. */
export const CARD_MARGIN = SPACING.md / 2;

interface MapCardProps {
  picture: ReactNode;
  title: string;
  caption: string;
  captionTone?: Tone;
  onPress: () => void;
  onOpenOptions: () => void;
}

export function MapCard({
  picture,
  title,
  caption,
  captionTone = 'textMuted',
  onPress,
  onOpenOptions,
}: MapCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <ScalePressable
        testID="map-card"
        aria-label={`${title}, ${caption}`}
        onPress={onPress}
        onLongPress={() => {
          playHaptic('press');
          onOpenOptions();
        }}
        style={styles.fill}
      >
        <Card isPadded={false} style={styles.fill}>
          {picture}
          <View style={styles.text}>
            <Text variant="row" numberOfLines={2} {...getLabelFitProps(title)}>
              {title}
            </Text>
            <Text variant="caption" color={captionTone} numberOfLines={3}>
              {caption}
            </Text>
          </View>
        </Card>
      </ScalePressable>
      <ScalePressable
        testID="map-options"
        aria-label={t('library.actions.open', { name: title })}
        onPress={onOpenOptions}
        style={styles.optionsTarget}
      >
        <View style={styles.optionsButton}>
          <Icon name="ellipsis-horizontal" size={16} />
        </View>
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  fill: { flexGrow: 1 },
  text: { padding: SPACING.md, gap: 2 },
  optionsTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: SPACING.sm,
  },
  optionsButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.floatingSurface,
  },
}));
