import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { IconButton } from '../IconButton';
import { getLabelFitProps } from '../labelFit';
import { Text } from '../Text';

import { STATUS_CARD_HEIGHT } from './viewerLayout';

interface StatusCardProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  trailing?: ReactNode;
  /** Puts the text below the Back button, for a narrow column. */
  isStacked?: boolean;
}

/** The floating header of a viewer. */
export function StatusCard({
  title,
  subtitle,
  onBack,
  trailing,
  isStacked,
}: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = (
    <View style={isStacked ? styles.stackedText : styles.text}>
      <Text
        role="heading"
        variant="row"
        {...(isStacked ? { numberOfLines: 3, ...getLabelFitProps(title) } : { numberOfLines: 1 })}
      >
        {title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {subtitle}
      </Text>
    </View>
  );
  return (
    <View testID="status-card" style={styles.card}>
      <View style={styles.row}>
        <IconButton
          testID="back"
          icon="chevron-back"
          variant="plain"
          label={t('common.back')}
          onPress={onBack}
        />
        {!isStacked && text}
        {trailing}
      </View>
      {isStacked && text}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  row: {
    minHeight: STATUS_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
  text: { flex: 1, paddingRight: SPACING.sm, paddingVertical: 2 },
  stackedText: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
