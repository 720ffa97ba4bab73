import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Sheet } from '@components/Sheet';
import { TextField } from '@components/TextField';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { findNameProblem, normalizeName } from '@model/names';
import type { MapProject } from '@model/project';
import { confirmDiscard } from '@store/dialogStore';
import { renameProject, useLibraryStore } from '@store/libraryStore';

interface RenameMapSheetProps {
  project: MapProject;
  onClose: () => void;
}

export function RenameMapSheet({ project, onClose }: RenameMapSheetProps): ReactElement {
  const { t } = useTranslation();
  const projects = useLibraryStore((state) => state.projects);
  const [text, setText] = useState(project.name);
  const { runningTask, runTask } = useExclusiveTask<'save'>();
  const name = normalizeName(text);
  const isChanged = name !== project.name;
  const otherNames = projects.filter(({ id }) => id !== project.id).map((other) => other.name);
  const problem = isChanged ? findNameProblem(name, otherNames) : undefined;

  async function saveName(): Promise<void> {
    if (problem) return;
    await runTask('save', async () => {
      if (isChanged) await renameProject(project.id, name);
      onClose();
    });
  }

  async function handleDismiss(): Promise<void> {
    if (!isChanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet isOpen title={t('common.rename')} onClose={handleDismiss}>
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
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          testID="save-map-name"
          label={t('common.save')}
          isDisabled={problem !== undefined}
          isBusy={runningTask === 'save'}
          onPress={saveName}
        />
      </ButtonRow>
    </Sheet>
  );
}
