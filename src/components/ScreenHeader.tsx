import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@hooks/useGoBack';
import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton
        testID="back"
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <Text role="heading" variant="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  trailing: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
});
