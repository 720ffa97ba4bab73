import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Sheet } from '@components/Sheet';
import { exportBackup, type BackupSelection } from '@store/backupStore';

interface BackupSheetProps {
  selection: BackupSelection;
  onClose: () => void;
}

/** Asks where the backup file goes. */
export function BackupSheet({ selection, onClose }: BackupSheetProps): ReactElement {
  const { t } = useTranslation();

  function startExport(destination: 'share' | 'saveToFiles'): void {
    onClose();
    void exportBackup(selection, destination);
  }

  return (
    <Sheet title={t('library.backup.title')} onClose={onClose}>
      <RowGroup>
        <Row
          icon="archive"
          tone="success"
          title={selection.name}
          description={t('library.backup.description')}
        />
      </RowGroup>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.saveToFiles')}
          onPress={() => startExport('saveToFiles')}
        />
        <Button
          testID="share-backup"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => startExport('share')}
        />
      </ButtonRow>
    </Sheet>
  );
}
