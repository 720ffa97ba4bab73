import { getRoutesAfterGeneration } from './viewerRoutes';

const tabs = { name: 'Tabs' };
const planetViewer = { key: 'open-planet', name: 'PlanetViewer', params: { projectId: 'planet' } };
const formRoutes = [{ name: 'Parameters', params: {} }, { name: 'Progress' }];

test('Back from a new map leads to the Library, past the input steps', () => {
  const routes = [tabs, { name: 'OutlineInput' }, ...formRoutes];
  expect(getRoutesAfterGeneration(routes, { id: 'map', mode: 'outline' })).toEqual([
    { name: 'Tabs', params: { screen: 'Library' } },
    { name: 'MapViewer', params: { projectId: 'map' } },
  ]);
});

test('Back from a new region leads to its open planet', () => {
  const region = { id: 'region', mode: 'planetRegion', parentPlanetId: 'planet' };
  expect(getRoutesAfterGeneration([tabs, planetViewer, ...formRoutes], region)[1]).toBe(
    planetViewer,
  );
});

test('a regenerated planet replaces the viewer of the original', () => {
  const routes = getRoutesAfterGeneration([tabs, planetViewer, ...formRoutes], {
    id: 'new',
    mode: 'planet',
  });
  expect(routes.slice(1)).toEqual([{ name: 'PlanetViewer', params: { projectId: 'new' } }]);
});
