import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@components/FormSheet';
import { TextField } from '@components/TextField';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { findNameProblem, normalizeName } from '@model/names';
import type { MapProject } from '@model/project';
import { useLibraryStore } from '@store/libraryStore';
import { renameProject } from '@store/mapStore';

interface RenameMapSheetProps {
  project: MapProject;
  onClose: () => void;
}

export function RenameMapSheet({ project, onClose }: RenameMapSheetProps): ReactElement {
  const { t } = useTranslation();
  const projects = useLibraryStore((state) => state.projects);
  const [text, setText] = useState(project.name);
  const { isBusy, runTask } = useExclusiveTask();
  const name = normalizeName(text);
  const isChanged = name !== project.name;
  const otherNames = projects.filter(({ id }) => id !== project.id).map((other) => other.name);
  const problem = isChanged ? findNameProblem(name, otherNames) : undefined;

  async function saveName(): Promise<void> {
    if (problem) return;
    await runTask(async () => {
      if (isChanged) await renameProject(project.id, name);
      onClose();
    });
  }

  return (
    <FormSheet
      title={t('common.rename')}
      submitLabel={t('common.save')}
      submitTestID="save-map-name"
      canSubmit={!problem}
      isBusy={isBusy}
      hasUnsavedInput={isChanged}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField
        testID="map-name"
        label={t('library.actions.nameLabel')}
        value={text}
        onChangeText={setText}
        error={problem && t(`errors.name.${problem}`)}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
}
