import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/Notice';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Sheet } from '@components/Sheet';
import type { UnreadableProject } from '@storage/types';
import { importBackup } from '@store/backupStore';

import { confirmAndDeleteMap } from './libraryActions';

interface UnreadableMapSheetProps {
  project: UnreadableProject;
  onClose: () => void;
}

export function UnreadableMapSheet({ project, onClose }: UnreadableMapSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleImport(): void {
    onClose();
    void importBackup();
  }

  function handleDelete(): void {
    onClose();
    void confirmAndDeleteMap(project.id);
  }

  return (
    <Sheet title={t(`library.problems.${project.reason}`)} onClose={onClose}>
      <Notice icon="warning" tone="danger" message={t(`errors.${project.reason}`)} />
      <RowGroup>
        {project.reason === 'damagedMap' && (
          <Row icon="download" title={t('library.backup.import')} onPress={handleImport} />
        )}
        <Row icon="trash" isDestructive title={t('common.delete')} onPress={handleDelete} />
      </RowGroup>
    </Sheet>
  );
}
