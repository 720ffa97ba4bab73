import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ErrorState } from '@components/ErrorState';
import { LoadingState } from '@components/LoadingState';
import { useMapScene } from '@components/map/useMapScene';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { useGoBack } from '@hooks/useGoBack';
import { useProjectMap } from '@hooks/useProjectMap';
import { getErrorMessage } from '@i18n/errorMessage';
import { getErrorCode } from '@model/errors';
import type { Scene } from '@rendering/scene';
import { confirmAndDeleteMap } from '@screens/library/libraryActions';
import { useLibraryStore } from '@store/libraryStore';
import type { OpenMap } from '@store/mapStore';

type Viewer = ComponentType<{ openMap: OpenMap; scene: Scene }>;

/** Opens a project and its scene, with loading and error states, and then shows `Viewer`. */
export function ViewerLoader({
  projectId,
  Viewer,
}: {
  projectId: string;
  Viewer: Viewer;
}): ReactElement {
  const { t } = useTranslation();
  const { openMap, error, retry } = useProjectMap(projectId);
  const goBack = useGoBack();

  async function handleDelete(): Promise<void> {
    const project = useLibraryStore.getState().projects.find(({ id }) => id === projectId);
    if (await confirmAndDeleteMap(projectId, project?.name)) goBack();
  }

  if (openMap) return <SceneLoader openMap={openMap} Viewer={Viewer} />;
  if (!error) return <OpeningScreen />;
  return (
    <Screen header={<ScreenHeader title="" />}>
      <ErrorState title={t('viewer.openFailed')} message={getErrorMessage(error)} onRetry={retry}>
        {getErrorCode(error) === 'damagedMap' && (
          <Button
            testID="delete-damaged-map"
            variant="plainDanger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={handleDelete}
          />
        )}
      </ErrorState>
    </Screen>
  );
}

function SceneLoader({ openMap, Viewer }: { openMap: OpenMap; Viewer: Viewer }): ReactElement {
  const scene = useMapScene(openMap.renderData);
  return scene ? <Viewer openMap={openMap} scene={scene} /> : <OpeningScreen />;
}

function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false}>
      <LoadingState label={t('viewer.opening')} />
    </Screen>
  );
}
