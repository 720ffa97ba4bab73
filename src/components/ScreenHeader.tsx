import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@hooks/useGoBack';
import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import { IconButton } from './IconButton';
import { getLabelFitProps } from './labelFit';
import { Text } from './Text';

export function ScreenHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton testID="back" icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <Text
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        {...getLabelFitProps(title)}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The margin mirrors the Back button, which centres the title.
  title: { flex: 1, marginRight: TOUCH_TARGET + SPACING.sm },
});
