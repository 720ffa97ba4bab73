import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { DEFAULT_PARAMS } from '@model/project';
import { registerServices } from '@services/registry';
import { startGeneration } from '@store/generationStore';
import { setMaskDraft } from '@store/maskDraftStore';

import { ParametersScreen } from './ParametersScreen';

jest.mock('@store/generationStore', () => ({ startGeneration: jest.fn() }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: jest.fn() }),
}));

const mask = { width: 2, height: 1, cells: Uint8Array.of(0, 1) };
const regionRect = { lon0: 0, lat0: 0, lon1: 20, lat1: 15 };
const params = { seed: 4_000_000_000, massifStrength: 80, inlandRanges: 1, windDirDeg: 90 };
const projects = [
  { id: 'planet', name: 'Oros', mode: 'planet', params, nameLanguage: 'ko' },
  {
    id: 'sketch',
    name: 'Varn',
    mode: 'outline',
    params: { ...params, inputMaskPath: 'mask.bin' },
    nameLanguage: 'en',
  },
  {
    id: 'detached',
    name: 'Eastmarch',
    mode: 'planetRegion',
    params,
    regionRect,
    nameLanguage: 'en',
  },
];

function renderScreen(routeParams) {
  return renderAsync(<ParametersScreen route={{ params: routeParams }} />);
}

function submitForm() {
  fireEvent.press(screen.getByText('Generate'));
  const [recipe, submittedMask] = startGeneration.mock.lastCall;
  return { ...recipe, mask: submittedMask };
}

beforeEach(() => {
  startGeneration.mockClear();
  registerServices({
    projectStore: { list: async () => ({ projects }), getMask: async () => mask },
  });
});

test('a random map starts from the default parameters', async () => {
  await renderScreen({ mode: 'random' });
  expect(submitForm()).toMatchObject({ mode: 'random', params: DEFAULT_PARAMS });
});

test('From Map generates from the mask draft and its legend, without a size', async () => {
  const legend = { sea: ['#0000ff'], land: ['#00ff00'], mountain: [] };
  setMaskDraft({ mask, legend });
  await renderScreen({ mode: 'fromMap' });
  expect(submitForm()).toMatchObject({ mask, params: { legend, size: undefined } });
});

test('a planet has an explanation in place of the wind dial', async () => {
  await renderScreen({ mode: 'planet' });
  expect(screen.getByText(/trade winds/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Wind direction')).toBeNull();
});

test("a region starts from its planet's seed and name language", async () => {
  await renderScreen({ mode: 'planetRegion', planetId: 'planet', regionRect });
  expect(submitForm()).toMatchObject({
    params,
    nameLanguage: 'ko',
    parentPlanetId: 'planet',
    regionRect,
  });
});

test('Regenerate changes only the seed', async () => {
  await renderScreen({ regenerateProjectId: 'sketch' });
  const recipe = submitForm();
  expect(recipe.params.seed).not.toBe(params.seed);
  expect(recipe).toMatchObject({
    mode: 'outline',
    mask,
    params: { ...params, seed: recipe.params.seed },
  });
});

test('a region whose planet was deleted cannot be regenerated', async () => {
  await renderScreen({ regenerateProjectId: 'detached' });
  expect(screen.getByText('The planet is gone')).toBeOnTheScreen();
});

test.each([
  ['Massif strength', { massifStrength: 55 }],
  ['Inland ranges', { inlandRanges: 4 }],
  ['Wind direction', { windDirDeg: 315 }],
])('a screen reader can increase %s', async (label, expectedParams) => {
  await renderScreen({ mode: 'random' });
  await fireEventAsync(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(submitForm().params).toMatchObject(expectedParams);
});
