import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Notice } from '@components/Notice';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { RootScreenProps } from '@navigation/types';
import { RADIUS, SPACING } from '@theme/tokens';
import { APP_VERSION } from '@utils/appVersion';

import { FONT_LICENSES, LIBRARY_LICENSES, type LicensedPackage } from './licenses';
import { LicenseSheet } from './LicenseSheet';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const [openFont, setOpenFont] = useState<LicensedPackage>();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <Image
          aria-hidden
          source={require('../../../assets/images/icon.png')}
          style={styles.icon}
        />
        <Text variant="title" isCentered>
          {t('common.appName')}
        </Text>
        <Text color="textMuted">{t('settings.about.version', { version: APP_VERSION })}</Text>
      </View>
      <Notice icon="lock-closed" message={t('settings.about.privacy')} />
      <Section title={t('settings.about.licenses')}>
        <RowGroup>
          {FONT_LICENSES.map((font) => (
            <Row
              key={font.name}
              icon="text"
              tone="warning"
              title={font.name}
              description={t('settings.about.mapFont')}
              hasChevron
              onPress={() => setOpenFont(font)}
            />
          ))}
          <Row
            testID="library-licenses"
            icon="code-slash"
            tone="violet"
            title={t('settings.about.libraries')}
            value={String(LIBRARY_LICENSES.length)}
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </Section>
      {openFont && (
        <LicenseSheet licensedPackage={openFont} onClose={() => setOpenFont(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  icon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADIUS.sheet },
});
