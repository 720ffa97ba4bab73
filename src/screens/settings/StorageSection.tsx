import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { useFormatters } from '@hooks/useFormatters';
import { BackupRows } from '@screens/library/BackupRows';
import { BackupSheet } from '@screens/library/BackupSheet';
import { TransferSheet } from '@screens/library/TransferSheet';
import { getServices } from '@services/registry';
import { importBackup, type BackupSelection } from '@store/backupStore';

export function StorageSection(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [usedBytes, setUsedBytes] = useState<number | 'loading' | 'unknown'>('loading');
  const [backupSelection, setBackupSelection] = useState<BackupSelection>();

  const measureStorage = useCallback(() => {
    getServices()
      .projectStore.getUsedBytes()
      .then(setUsedBytes, () => setUsedBytes('unknown'));
  }, []);
  useFocusEffect(measureStorage);

  function formatUsage(): string {
    if (usedBytes === 'loading') return t('common.loading');
    return usedBytes === 'unknown' ? t('settings.storageUnknown') : formatBytes(usedBytes);
  }

  return (
    <Section title={t('settings.sections.storage')} note={t('settings.storageNote')}>
      <RowGroup>
        <Row
          testID="storage-used"
          icon="pie-chart"
          tone="violet"
          title={t('settings.storageUsed')}
          value={formatUsage()}
        />
      </RowGroup>
      <BackupRows
        onBackUp={setBackupSelection}
        onImport={() => void importBackup().then(measureStorage)}
      />
      {backupSelection && (
        <BackupSheet selection={backupSelection} onClose={() => setBackupSelection(undefined)} />
      )}
      <TransferSheet />
    </Section>
  );
}
