import type { MapProject } from '@model/project';

export function getViewerRouteName({ mode }: MapProject): 'PlanetViewer' | 'MapViewer' {
  return mode === 'planet' ? 'PlanetViewer' : 'MapViewer';
}

interface StackRoute {
  name: string;
  params?: object;
}

/** The stack that shows a new map: Back leads to its planet, if that is open, then to the Library. */
export function getRoutesAfterGeneration(
  routes: readonly StackRoute[],
  project: MapProject,
): StackRoute[] {
  const planetRoutes = routes.filter(
    ({ params }) => params && 'projectId' in params && params.projectId === project.parentPlanetId,
  );
  return [
    { ...routes[0], params: { screen: 'Library' } },
    ...planetRoutes,
    { name: getViewerRouteName(project), params: { projectId: project.id } },
  ];
}
