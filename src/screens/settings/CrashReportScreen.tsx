import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Text } from '@components/Text';
import { getServices } from '@services/registry';
import { useCrashReportStore, type CrashReport } from '@store/crashReportStore';

export function CrashReportScreen(): ReactElement | null {
  const { t } = useTranslation();
  const report = useCrashReportStore((state) => state.report);
  const [mailStatus, setMailStatus] = useState<'opening' | 'opened' | 'noAccount' | 'failed'>();
  if (!report) return null;

  function emailReport({ text }: CrashReport): void {
    const message = {
      subject: t('settings.crashReport.subject'),
      body: t('settings.crashReport.body'),
      attachment: { name: 'landfold-crash-report.txt', text },
    };
    setMailStatus('opening');
    // A failure is not recorded as a crash, which would replace the report that is being sent.
    getServices()
      .mail.compose(message)
      .then(setMailStatus, () => setMailStatus('failed'));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.crashReport.title')} />}
      footer={
        <>
          {mailStatus === 'noAccount' && (
            <Notice
              icon="mail-unread"
              tone="warning"
              message={t('settings.crashReport.noAccount')}
            />
          )}
          {mailStatus === 'failed' && (
            <Notice icon="alert-circle" tone="danger" message={t('errors.unknown')} />
          )}
          <Button
            testID="email-report"
            icon="mail"
            label={t('settings.crashReport.send')}
            isBusy={mailStatus === 'opening'}
            onPress={() => emailReport(report)}
          />
        </>
      }
    >
      <Notice
        icon="shield-checkmark"
        tone="success"
        message={t('settings.crashReport.explanation')}
      />
      <Card>
        <Text testID="crash-report-text" selectable variant="caption" style={styles.report}>
          {report.text}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
