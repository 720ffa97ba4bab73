import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Screen } from '@components/Screen';
import { Section } from '@components/Section';
import { TabHeader } from '@components/TabHeader';
import { useFormatters } from '@hooks/useFormatters';
import { useCrashReportStore } from '@store/crashReportStore';
import { APP_VERSION } from '@utils/appVersion';

import { LanguageSection, PreferencesSection } from './PreferenceSections';
import { StorageSection } from './StorageSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const report = useCrashReportStore((state) => state.report);
  return (
    <Screen header={<TabHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />}>
      <LanguageSection />
      <PreferencesSection />
      <StorageSection />
      <Section title={t('settings.sections.app')}>
        <RowGroup>
          {report && (
            <Row
              testID="crash-report"
              icon="mail"
              tone="warning"
              title={t('settings.crashReport.row')}
              description={formatDate(report.createdAt)}
              hasChevron
              onPress={() => navigation.navigate('CrashReport')}
            />
          )}
          <Row
            testID="about"
            icon="information-circle"
            title={t('settings.about.title')}
            description={t('settings.about.version', { version: APP_VERSION })}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
