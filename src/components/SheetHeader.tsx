import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import { IconButton } from './IconButton';
import { getLabelFitProps } from './labelFit';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A button before the close button. */
  action?: ReactNode;
  /** Takes the position of the close button. */
  accessory?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  action,
  accessory,
  onBack,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          testID="sheet-back"
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.text}>
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          numberOfLines={3}
          {...getLabelFitProps(title)}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
      {accessory ??
        (onClose && (
          <IconButton
            testID="sheet-close"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
