import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { useOpenMap } from '@store/mapStore';

import { undoWithToast } from './changeToasts';

/** Offers the open map's previous revision, while the project store holds one. */
export function UndoLastChangeRow(): ReactElement | null {
  const { t } = useTranslation();
  const { project } = useOpenMap();
  const { isBusy, runTask } = useExclusiveTask();
  if (!project.undoableChange) return null;
  return (
    <RowGroup>
      <Row
        testID="undo-last-change"
        icon="arrow-undo-outline"
        title={t('editing.undo.action')}
        description={t(`editing.undo.changes.${project.undoableChange}`)}
        isDisabled={isBusy}
        onPress={() => runTask(() => undoWithToast(project.id))}
      />
    </RowGroup>
  );
}
