import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { Notice } from '@components/Notice';
import { Sheet } from '@components/Sheet';
import type { MapProject, MapSize } from '@model/project';
import { getFailureMessage } from '@screens/create/generationFailure';
import { RetryButtons } from '@screens/create/RetryButtons';
import { retryGeneration } from '@store/generationStore';

import { confirmAndDeleteMap } from './libraryActions';

interface FailedMapSheetProps {
  project: MapProject;
  onClose: () => void;
}

/** Explains why a map was not finished, and offers Retry and Delete. */
export function FailedMapSheet({ project, onClose }: FailedMapSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handleRetry(size?: MapSize): void {
    onClose();
    void retryGeneration({ project, isNewProject: false }, size);
    navigation.navigate('Progress');
  }

  function handleDelete(): void {
    onClose();
    void confirmAndDeleteMap(project.id);
  }

  return (
    <Sheet
      title={t('create.failure.title')}
      subtitle={t('common.kindAndSeed', {
        kind: t(`common.modes.${project.mode}`),
        seed: project.params.seed,
      })}
      onClose={onClose}
      footer={
        <>
          <RetryButtons project={project} onRetry={handleRetry} />
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={handleDelete}
          />
        </>
      }
    >
      <Notice icon="alert-circle" tone="warning" message={getFailureMessage(t, project)} />
    </Sheet>
  );
}
