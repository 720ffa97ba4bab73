import type { ReactElement } from 'react';

import type { RootScreenProps } from '@navigation/types';

import { MapViewer } from './MapViewer';
import { ViewerLoader } from './ViewerLoader';

export function MapViewerScreen({ route }: RootScreenProps<'MapViewer'>): ReactElement {
  return <ViewerLoader projectId={route.params.projectId} Viewer={MapViewer} />;
}
