import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Sheet } from '@components/Sheet';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { useTheme } from '@hooks/useTheme';
import type { BackupSelection } from '@store/backupStore';
import { useLibraryStore } from '@store/libraryStore';

import { confirmAndDeleteMap, duplicateMap } from './libraryActions';
import { countRegions, type LibraryEntry } from './libraryQueries';

interface MapActionsSheetProps {
  entry: LibraryEntry;
  onRename: () => void;
  onBackUp: (selection: BackupSelection) => void;
  onClose: () => void;
}

export function MapActionsSheet({
  entry,
  onRename,
  onBackUp,
  onClose,
}: MapActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { project, kindLabel } = entry;
  const { isBusy: isDuplicating, runTask } = useExclusiveTask();
  const regionCount = useLibraryStore((state) => countRegions(state.projects, project.id));
  const regionNote =
    regionCount > 0 ? t('library.actions.withRegions', { count: regionCount }) : undefined;

  async function handleDuplicate(): Promise<void> {
    await runTask(() => duplicateMap(project).then(onClose));
  }

  function handleDelete(): void {
    onClose();
    void confirmAndDeleteMap(project.id, project.name);
  }

  return (
    <Sheet
      title={project.name}
      subtitle={t('common.kindAndSeed', { kind: kindLabel, seed: project.params.seed })}
      isDismissible={!isDuplicating}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          testID="rename-map"
          icon="pencil"
          title={t('common.rename')}
          isDisabled={isDuplicating}
          onPress={onRename}
        />
        <Row
          testID="duplicate-map"
          icon="copy"
          tone="violet"
          title={t(isDuplicating ? 'library.actions.duplicating' : 'library.actions.duplicate')}
          description={regionNote}
          trailing={isDuplicating && <ActivityIndicator color={colors.text} />}
          isDisabled={isDuplicating}
          onPress={handleDuplicate}
        />
        <Row
          testID="back-up-map"
          icon="archive"
          tone="success"
          title={t('library.backup.backUpMap')}
          description={regionNote}
          isDisabled={isDuplicating}
          onPress={() => onBackUp({ name: project.name, projectIds: [project.id] })}
        />
        <Row
          testID="delete-map"
          icon="trash"
          isDestructive
          title={t('common.delete')}
          isDisabled={isDuplicating}
          onPress={handleDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
