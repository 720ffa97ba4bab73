import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import type { BackupSelection } from '@store/backupStore';
import { useLibraryStore } from '@store/libraryStore';

interface BackupRowsProps {
  onBackUp: (selection: BackupSelection) => void;
  onImport: () => void;
}

/** Today's local date as YYYY-MM-DD, so that backups sort by name. */
function getDateStamp(): string {
  const today = new Date();
  const parts = [today.getFullYear(), today.getMonth() + 1, today.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Backup and import of the whole library, offered by both the Library and Settings. */
export function BackupRows({ onBackUp, onImport }: BackupRowsProps): ReactElement {
  const { t } = useTranslation();
  const projects = useLibraryStore((state) => state.projects);
  const projectIds = projects.filter(({ status }) => status === 'ready').map(({ id }) => id);
  return (
    <RowGroup>
      <Row
        testID="back-up-library"
        icon="archive"
        tone="success"
        title={t('library.backup.backUpLibrary')}
        description={t('library.mapCount', { count: projectIds.length })}
        isDisabled={projectIds.length === 0}
        onPress={() => onBackUp({ name: `${t('common.appName')} ${getDateStamp()}`, projectIds })}
      />
      <Row
        icon="download"
        title={t('library.backup.import')}
        description={t('library.backup.importDescription')}
        onPress={onImport}
      />
    </RowGroup>
  );
}
