import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@components/ErrorState';
import { LoadingState } from '@components/LoadingState';
import { useMapScene } from '@components/map/useMapScene';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { useProjectMap } from '@hooks/useProjectMap';
import { getErrorMessage } from '@i18n/errorMessage';
import type { RootScreenProps } from '@navigation/types';
import type { OpenMap } from '@store/mapStore';

import { MapViewer } from './MapViewer';

export function MapViewerScreen({ route }: RootScreenProps<'MapViewer'>): ReactElement {
  const { t } = useTranslation();
  const { openMap, error, retry } = useProjectMap(route.params.projectId);
  if (openMap) return <SceneLoader openMap={openMap} />;
  if (!error) return <OpeningScreen />;
  return (
    <Screen header={<ScreenHeader title="" />}>
      <ErrorState title={t('viewer.openFailed')} message={getErrorMessage(error)} onRetry={retry} />
    </Screen>
  );
}

function SceneLoader({ openMap }: { openMap: OpenMap }): ReactElement {
  const scene = useMapScene(openMap.renderData);
  return scene ? <MapViewer openMap={openMap} scene={scene} /> : <OpeningScreen />;
}

function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false}>
      <LoadingState label={t('viewer.opening')} />
    </Screen>
  );
}
