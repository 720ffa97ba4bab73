import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ErrorState } from '@components/ErrorState';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { RootScreenProps } from '@navigation/types';
import { getRoutesAfterGeneration } from '@navigation/viewerRoutes';
import { cancelGeneration, retryGeneration, useGenerationStore } from '@store/generationStore';
import { playHaptic } from '@store/haptics';

import { getFailureMessage } from './generationFailure';
import { ProgressDetails } from './ProgressDetails';
import { RetryButtons } from './RetryButtons';

/** Cancel lies where Generate was, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Shows the generation store's run. Leaving the screen in any way cancels it. */
export function ProgressScreen({ navigation }: RootScreenProps<'Progress'>): ReactElement | null {
  const { t } = useTranslation();
  const generation = useGenerationStore((state) => state.generation);
  const finishedProject = generation?.status === 'done' ? generation.project : undefined;
  const [isCancelEnabled, setIsCancelEnabled] = useState(false);

  useEffect(() => navigation.addListener('beforeRemove', cancelGeneration), [navigation]);

  useEffect(() => {
    const timer = setTimeout(() => setIsCancelEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!finishedProject) return;
    playHaptic('success');
    const routes = getRoutesAfterGeneration(navigation.getState().routes, finishedProject);
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }, [finishedProject, navigation]);

  if (!generation) return null;
  const { project, status } = generation;

  if (status === 'failed') {
    return (
      <Screen header={<ScreenHeader title={t(`create.modeTitles.${project.mode}`)} />}>
        <ErrorState title={t('create.failure.title')} message={getFailureMessage(t, project)}>
          <RetryButtons
            project={project}
            onRetry={(size) => void retryGeneration(generation, size)}
          />
        </ErrorState>
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('create.progress.title')} />}
      footer={
        <Button
          testID="cancel-generation"
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={!isCancelEnabled || status !== 'running'}
          onPress={navigation.goBack}
        />
      }
    >
      <ProgressDetails generation={generation} />
    </Screen>
  );
}
