import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { FIRST_PLANET_ID } from '@model/ids';
import { answerDialog, useDialogStore } from '@store/dialogStore';
import { loadMap, updateViewSettings, useMapStore } from '@store/mapStore';
import { useToastStore } from '@store/toastStore';

import { createBlockMap } from '../../../test/fixtures/blockMap';
import { createTestProject } from '../../../test/fixtures/generateTestMap';
import { registerTestLibrary } from '../../../test/fixtures/registerTestLibrary';
import { RenameSheet } from './RenameSheet';
import { SeaLevelSheet } from './SeaLevelSheet';
import { SettlementsSheet } from './SettlementsSheet';

jest.mock('@components/Sheet', () => ({
  Sheet: jest.requireActual('@components/SheetPanel').SheetPanel,
}));

const onClose = jest.fn();
let fileSystem, store;

beforeEach(async () => {
  ({ fileSystem, store } = await registerTestLibrary());
  answerDialog();
  onClose.mockClear();
});

async function renderOverMap(projectId, sheet) {
  useMapStore.setState({ openMaps: [await loadMap(projectId)] });
  await renderAsync(sheet);
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function renderOverBlocks(map, sheet) {
  await store.save(createTestProject({ id: 'blocks' }), { map });
  await renderOverMap('blocks', sheet);
}

function waitForToast(message) {
  return waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(message));
}

describe('rename', () => {
  async function typeCountryName(projectId, id, text) {
    await renderOverMap(
      projectId,
      <RenameSheet entity={{ kind: 'country', id }} onClose={onClose} />,
    );
    fireEvent.changeText(screen.getByTestId('rename-name'), text);
  }

  test('a duplicate shows an inline error and cannot be saved', async () => {
    await typeCountryName('island', 1, ' WESTMARK');
    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
    expect(screen.getByTestId('rename-save')).toBeDisabled();
  });

  test('an inherited country cannot take a name that another region uses', async () => {
    const region = createTestProject({
      id: 'east',
      mode: 'planetRegion',
      parentPlanetId: 'planet',
    });
    await store.save(region, { map: createBlockMap(['Za1*']) });
    await typeCountryName('north', FIRST_PLANET_ID, 'Z');
    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  test('Cancel asks before it discards a typed name', async () => {
    await typeCountryName('island', 0, 'Arden');
    await fireEventAsync.press(screen.getByText('Cancel'));
    expect(onClose).not.toHaveBeenCalled();
    await act(async () => answerDialog(0));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a failed save keeps the sheet open with the typed name', async () => {
    await typeCountryName('island', 0, 'Arden');
    fileSystem.getAvailableBytes = async () => 0;
    await fireEventAsync.press(screen.getByText('Save'));
    await waitForToast('not enough storage');
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByDisplayValue('Arden')).toBeOnTheScreen();
  });
});

describe('sea level', () => {
  async function raiseBy60Meters(map) {
    await renderOverBlocks(
      map,
      <SeaLevelSheet onClose={onClose} previewSeaLevel={makeMutable(null)} />,
    );
    await fireEventAsync(screen.getByTestId('sea-level-slider'), 'change', 60);
  }

  test('the summary counts the land and settlements that go under', async () => {
    await raiseBy60Meters(createBlockMap(['Aa1* Aa1 Aa1 Aa1*_']));
    expect(screen.getByText('25% of the land and 1 settlement go under water.')).toBeOnTheScreen();
  });

  test('a refused level gives the reason and disables Apply', async () => {
    await raiseBy60Meters(createBlockMap(['Aa1* Ba1*_']));
    expect(screen.getByText(/^B would have no land left/)).toBeOnTheScreen();
    expect(screen.getByTestId('sea-level-apply')).toBeDisabled();
  });

  async function getRegenerationPromptForFloodedNote(viewSettings) {
    const map = createBlockMap(['Aa1* Aa1*_']);
    Object.assign(map.politics.settlements[1], { note: 'Smugglers', isUserEdited: true });
    await raiseBy60Meters(map);
    await act(() => updateViewSettings('blocks', viewSettings));
    fireEvent.press(screen.getByTestId('sea-level-regenerate'));
    await fireEventAsync.press(screen.getByText('Apply'));
    return useDialogStore.getState().dialog.message;
  }

  test('Re-place asks before it removes a flooded settlement that has a note', async () => {
    expect(await getRegenerationPromptForFloodedNote({ isPlayerView: false })).toMatch(
      'Your notes on Town 1 will be removed',
    );
  });

  test('in player view, Re-place does not reveal which settlement has a note', async () => {
    expect(await getRegenerationPromptForFloodedNote({ isPlayerView: true })).not.toMatch(
      'notes on Town 1',
    );
  });

  test('the toast’s Undo restores the earlier level', async () => {
    await raiseBy60Meters(createBlockMap(['Aa1* Aa1*_']));
    await fireEventAsync.press(screen.getByText('Apply'));
    await waitForToast(/The sea rose 60\sm/);
    await act(async () => useToastStore.getState().toast.action.onPress());
    expect((await store.get('blocks')).map.seaLevel).toBe(0);
  });
});

test('repeating a village density saves nothing', async () => {
  const map = createBlockMap(['Aa1*']);
  map.politics.villageDensity = 'low';
  await renderOverBlocks(map, <SettlementsSheet onClose={onClose} />);
  await fireEventAsync.press(screen.getByTestId('fill-villages'));
  await waitForToast('already at this density');
  expect((await store.get('blocks')).project.undoableChange).toBeUndefined();
});
