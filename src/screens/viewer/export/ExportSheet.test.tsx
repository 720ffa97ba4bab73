import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';

import { createAppError } from '@model/errors';
import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';
import { renderExportImage } from '@rendering/exportImage';
import { registerServices } from '@services/registry';
import { useMapStore } from '@store/mapStore';

import { createFakeExporter } from '../../../../test/fakes/fakeExporter';
import { ExportSheet } from './ExportSheet';

jest.mock('@components/Sheet', () => ({
  Sheet: jest.requireActual('@components/SheetPanel').SheetPanel,
}));
jest.mock('@rendering/exportImage', () => ({
  ...jest.requireActual('@rendering/exportImage'),
  renderExportImage: jest.fn(),
}));
jest.mock('../useImageUri', () => ({ useImageUri: () => undefined }));

const map = {
  grid: { width: 2048, height: 1536 },
  terrain: { deposits: [] },
  politics: { countries: [], settlements: [] },
  landmarks: [{ id: 0, name: 'Hidden Lair', isSecret: true }],
};

function renderSheet({ name = 'Varn', isPlayerView = false } = {}) {
  const exporter = createFakeExporter();
  registerServices({
    exporter,
    projectStore: { update: () => new Promise(jest.fn()) },
    pngEncoder: { encode: async () => Uint8Array.of(1) },
  });
  const project = { name, viewSettings: { ...DEFAULT_VIEW_SETTINGS, isPlayerView } };
  useMapStore.setState({ openMaps: [{ project, map }] });
  render(<ExportSheet onClose={jest.fn()} scene={undefined} />);
  return exporter.exportedFiles;
}

function pressText(text: string) {
  return fireEventAsync.press(screen.getByText(text));
}

beforeEach(() => {
  renderExportImage.mockReset().mockResolvedValue({ dispose: jest.fn() });
});

test('the pixel size follows the resolution', async () => {
  renderSheet();
  await pressText('4×');
  expect(screen.getByText('Political · 8192 × 6144 pixels')).toBeOnTheScreen();
});

test('a name with path characters makes a safe file name', async () => {
  const exportedFiles = renderSheet({ name: '../North: "Varn"?' });
  await pressText('Share');
  expect(exportedFiles[0].name).toMatch(/^[^./:"?]*Varn[^/:"?]*-political-2x\.png$/);
});

test('JSON cannot be exported with no box checked', async () => {
  renderSheet();
  await pressText('JSON data');
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save to Files' })).toBeDisabled();
});

test('Cancel leaves no file, even when the image is finished afterwards', async () => {
  let finishImage;
  renderExportImage.mockReturnValue(new Promise((resolve) => (finishImage = resolve)));
  const exportedFiles = renderSheet();
  fireEvent.press(screen.getByText('Share'));
  await pressText('Cancel');
  finishImage({ dispose: jest.fn() });
  await screen.findByText('Share');
  expect(exportedFiles).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('an export that runs out of memory at 4×', () => {
  let exportedFiles;

  beforeEach(async () => {
    renderExportImage.mockRejectedValue(createAppError('outOfMemory', 'No surface'));
    exportedFiles = renderSheet();
    await pressText('4×');
    await pressText('Share');
  });

  test('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/enough free memory/);
  });

  test('leaves no file', () => {
    expect(exportedFiles).toEqual([]);
  });

  test('offers 2×', async () => {
    await pressText('Try 2× instead');
    expect(screen.getByRole('radio', { name: '2×' })).toBeChecked();
  });
});

test('the sheet says that player view is on', () => {
  renderSheet({ isPlayerView: true });
  expect(screen.getByText(/^Player view:/)).toBeOnTheScreen();
});

test('player view can be switched on without leaving the sheet', async () => {
  renderSheet();
  await fireEventAsync.press(screen.getByRole('switch'));
  expect(screen.getByText(/^Player view:/)).toBeOnTheScreen();
});

test('a PNG in player view draws no secret', async () => {
  renderSheet({ isPlayerView: true });
  await pressText('Share');
  expect(renderExportImage.mock.lastCall[1].map.landmarks).toEqual([]);
});
