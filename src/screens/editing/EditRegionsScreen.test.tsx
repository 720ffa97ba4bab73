import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { DialogHost } from '@components/DialogHost';
import { useReturnedPose } from '@screens/viewer/returnedPose';
import { answerDialog } from '@store/dialogStore';
import { loadMap, useMapStore } from '@store/mapStore';
import { useToastStore } from '@store/toastStore';

import { registerTestLibrary } from '../../../test/fixtures/registerTestLibrary';
import { findFilePath } from '../../../test/fixtures/testLibrary';

import { EditRegionsScreen } from './EditRegionsScreen';
import { RegionsCanvas } from './regions/RegionsCanvas';
import { useResumeEditing } from './useResumeEditing';

jest.mock('./regions/RegionsCanvas', () => ({ RegionsCanvas: jest.fn() }));

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const MERGE = { type: 'merge', payload: { unitLevel: 'country', sourceId: 0, targetId: 1 } };
const viewerCamera = { jumpTo: jest.fn() };
let files, fileSystem, store;

function Viewer({ route }) {
  useResumeEditing(route.params.projectId);
  useReturnedPose(viewerCamera);
  return null;
}

async function renderViewer(projectId) {
  useMapStore.setState({ openMaps: [await loadMap(projectId)] });
  await renderAsync(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="MapViewer" component={Viewer} initialParams={{ projectId }} />
        <Stack.Screen name="EditRegions" component={EditRegionsScreen} />
      </Stack.Navigator>
      <DialogHost />
    </NavigationContainer>,
  );
}

async function resumeWithMerge() {
  await store.saveEditSession('island', [MERGE]);
  await renderViewer('island');
  await screen.findByTestId('regions-hint');
}

function waitForRoute(name) {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}

async function countSavedCountries() {
  return (await store.get('island')).map.politics.countries.length;
}

beforeEach(async () => {
  ({ files, fileSystem, store } = await registerTestLibrary());
  answerDialog();
});

test.each([
  ['the Back button', () => fireEvent.press(screen.getByTestId('regions-back'))],
  ['Android Back', () => navigationRef.goBack()],
  [
    'the iOS swipe',
    () =>
      fireEvent(screen.getByTestId('regions-hint'), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      }),
  ],
])('leaving by %s with pending edits asks first', async (_route, leaveScreen) => {
  await resumeWithMerge();
  await act(async () => leaveScreen());
  expect(screen.getByText('Finish your edits?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('EditRegions');
});

test('Discard leaves the saved map as it was and ends the stored session', async () => {
  await resumeWithMerge();
  await fireEventAsync.press(screen.getByTestId('regions-back'));
  await fireEventAsync.press(screen.getByText('Discard'));
  await waitForRoute('MapViewer');
  expect(await countSavedCountries()).toBe(2);
  expect(await store.getEditSession('island')).toBeUndefined();
});

test('Finish and save, offered on leaving, saves the edits', async () => {
  await resumeWithMerge();
  await fireEventAsync.press(screen.getByTestId('regions-back'));
  await fireEventAsync.press(screen.getByText('Finish and save'));
  await waitForRoute('MapViewer');
  expect(await countSavedCountries()).toBe(1);
});

test('Done saves the edits and leaves without asking', async () => {
  await resumeWithMerge();
  await fireEventAsync.press(screen.getByText('Done'));
  await waitForRoute('MapViewer');
  expect(await countSavedCountries()).toBe(1);
});

test('Revert drops every pending edit and stays in the editor', async () => {
  await resumeWithMerge();
  await fireEventAsync.press(screen.getByText('Revert'));
  await fireEventAsync.press(screen.getByTestId('dialog-choice-0'));
  expect(screen.getByTestId('regions-undo')).toBeDisabled();
  expect(await store.getEditSession('island')).toBeUndefined();
});

test('Done on a full disk says so and keeps the edits pending', async () => {
  await resumeWithMerge();
  fileSystem.getAvailableBytes = async () => 0;
  await fireEventAsync.press(screen.getByText('Done'));
  await waitFor(() => expect(useToastStore.getState().toast.message).toMatch('not enough storage'));
  expect(screen.getByTestId('regions-undo')).toBeEnabled();
});

test('a damaged session can be discarded, so that the map opens again', async () => {
  await store.saveEditSession('island', [MERGE]);
  files.set(findFilePath(files, 'island', 'operations.json'), '[{');
  await renderViewer('island');
  await fireEventAsync.press(await screen.findByText('Discard'));
  await waitForRoute('MapViewer');
  expect(await store.getEditSession('island')).toBeUndefined();
});

test('in a region, the editor says that its edits stay in the region', async () => {
  await renderViewer('north');
  await act(async () => navigationRef.navigate('EditRegions', {}));
  expect(screen.getByText(/apply to this region only/)).toBeOnTheScreen();
});

test('the viewer takes over the zoom and position at which editing ended', async () => {
  await resumeWithMerge();
  RegionsCanvas.mock.lastCall[0].camera.moveTo({ centerX: 12, centerY: 8, scale: 9 });
  await fireEventAsync.press(screen.getByTestId('regions-done'));
  await waitForRoute('MapViewer');
  expect(viewerCamera.jumpTo.mock.lastCall[0]).toMatchObject({ centerX: 12, scale: 9 });
});
