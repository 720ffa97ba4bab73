import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { FLOATING_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** In points, at the default text size. */
export const STATUS_CARD_HEIGHT = 56;

interface StatusCardProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  trailing?: ReactNode;
}

/** The floating header of a viewer. */
export function StatusCard({ title, subtitle, onBack, trailing }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: FLOATING_FONT_SCALE };
  return (
    <View testID="status-card" style={styles.card}>
      <IconButton
        testID="back"
        icon="chevron-back"
        variant="plain"
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.text}>
        <Text role="heading" variant="row" {...lineProps}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" {...lineProps}>
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  card: {
    minHeight: STATUS_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
  text: { flex: 1, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
}));
