import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { importBackup } from '@store/backupStore';

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={
        <Image
          aria-hidden
          source={require('../../../assets/images/emptyLibrary.png')}
          style={styles.illustration}
        />
      }
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        icon="add"
        label={t('library.empty.create')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Create' })}
      />
      <Button
        testID="import-backup"
        variant="plain"
        label={t('library.backup.import')}
        onPress={importBackup}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ illustration: { width: 216, height: 153 } });
