import type { ReactElement } from 'react';

import type { RootScreenProps } from '@navigation/types';
import { ViewerLoader } from '@screens/viewer/ViewerLoader';

import { PlanetViewer } from './PlanetViewer';

export function PlanetViewerScreen({ route }: RootScreenProps<'PlanetViewer'>): ReactElement {
  return <ViewerLoader projectId={route.params.projectId} Viewer={PlanetViewer} />;
}
