import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@components/Card';
import { Divider } from '@components/Divider';
import { Row } from '@components/Row';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SPACING } from '@theme/tokens';

import { LIBRARY_LICENSES, type LicensedPackage } from './licenses';
import { LicenseSheet } from './LicenseSheet';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage>();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('settings.about.libraries')} />}>
      <Card isPadded={false} style={styles.list}>
        <FlashList
          data={LIBRARY_LICENSES}
          keyExtractor={({ name }) => name}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <Row
              testID="library-license"
              title={item.name}
              description={item.license}
              hasChevron
              onPress={() => setOpenPackage(item)}
            />
          )}
        />
      </Card>
      {openPackage && (
        <LicenseSheet licensedPackage={openPackage} onClose={() => setOpenPackage(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginBottom: SPACING.md } });
