import { maxBy, range } from 'es-toolkit';

import { traceTopology } from '@grid/topology/traceTopology';
import { getCountyOwners } from '@model/ownership';
import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES, OVERLAY_NAMES } from '@model/viewSettings';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import {
  createViewportAt,
  getDifferingShare,
  renderTestPixels,
} from '../../test/fixtures/renderTestMap';
import { getBackgroundColor } from './neatline';
import { MAP_STYLES } from './styles/mapStyles';

const map = generateTestMap();
const city = maxBy(map.politics.settlements, ({ population }) => population);
const cityView = createViewportAt(city, 2, 320);
const peakView = createViewportAt(map.terrain.highestPeak, 2, 64);

function getPixelColor(pixels, pixelIndex) {
  return `#${Buffer.from(pixels.slice(4 * pixelIndex, 4 * pixelIndex + 3)).toString('hex')}`;
}

function renderBlank(options = {}, viewSettings = {}) {
  return renderTestPixels({
    viewport: cityView,
    ...options,
    viewSettings: { style: 'blank', ...viewSettings },
  });
}

test.each(MAP_STYLE_NAMES)('%s draws the same pixels every time', async (style) => {
  const render = () => renderTestPixels({ viewport: peakView, viewSettings: { style } });
  expect(Buffer.compare(await render(), await render())).toBe(0);
});

test.each(MAP_STYLE_NAMES.filter((style) => style !== 'blank'))(
  '%s keeps fine texture at the closest zoom',
  async (style) => {
    const viewport = createViewportAt(map.terrain.highestPeak, 20, 40);
    const pixels = await renderTestPixels({
      viewport,
      viewSettings: { style, overlays: {} },
      isUnannotated: true,
    });
    const colors = new Set(range(40 * 40).map((index) => getPixelColor(pixels, index)));
    expect(colors.size).toBeGreaterThan(25);
  },
);

test.each(OVERLAY_NAMES)('switching off %s changes the picture', async (overlay) => {
  const overlays = { ...DEFAULT_VIEW_SETTINGS.overlays, [overlay]: false };
  const options = overlay === 'labels' ? { viewport: createViewportAt(city, 2, 90) } : {};
  const style = overlay === 'labels' ? 'political' : 'blank';
  const [shown, hidden] = [
    await renderBlank(options, { style }),
    await renderBlank(options, { style, overlays }),
  ];
  expect(getDifferingShare(shown, hidden)).toBeGreaterThan(0);
});

test('roads that the sea has covered are not drawn', async () => {
  const seaLevel = Math.ceil(map.terrain.highestPeak.elevation);
  const drownedMap = {
    ...map,
    seaLevel,
    topology: traceTopology(map.grid, map.terrain.layers, seaLevel),
  };
  const options = { map: drownedMap, isUnannotated: true };
  expect(
    getDifferingShare(await renderBlank(options), await renderBlank(options, { overlays: {} })),
  ).toBe(0);
});

test('the hex grid shows when it is switched on', async () => {
  const hexGrid = { ...DEFAULT_VIEW_SETTINGS.hexGrid, isVisible: true };
  expect(
    getDifferingShare(await renderBlank(), await renderBlank({}, { hexGrid })),
  ).toBeGreaterThan(0.01);
});

test.each([
  { kind: 'point', x: city.x, y: city.y },
  {
    kind: 'route',
    points: [
      [city.x, city.y],
      [city.x + 20, city.y],
    ],
  },
  { kind: 'counties', countyIds: [city.countyId], role: 'dimmed' },
  {
    kind: 'unit',
    level: 'province',
    id: getCountyOwners(map.politics, city.countyId).province.id,
    role: 'selected',
  },
])('a $kind highlight shows', async (highlight) => {
  expect(
    getDifferingShare(await renderBlank(), await renderBlank({ highlights: [highlight] })),
  ).toBeGreaterThan(0);
});

test.each(['political', 'terrain', 'geology'])(
  'the sea of %s crosses the edge of the grid without a seam',
  async (style) => {
    const renderRow = (y) =>
      renderTestPixels({
        viewport: { x: 0, y, scale: 1, width: map.grid.width, height: 1 },
        viewSettings: { style },
        isUnannotated: true,
      });
    expect(getDifferingShare(await renderRow(-1), await renderRow(0))).toBeLessThan(0.05);
  },
);

test.each(['political', 'blank', 'terrain', 'geology'])(
  'far from the grid, %s is its background colour',
  async (style) => {
    const viewport = createViewportAt({ x: -300, y: -300 }, 1, 4);
    const pixels = await renderTestPixels({ viewport, viewSettings: { style } });
    expect(getPixelColor(pixels, 0)).toBe(getBackgroundColor(map, style));
  },
);

test('a region of a planet ends at a margin instead of open sea', async () => {
  const region = { ...map, grid: { ...map.grid, bounds: { lon0: 0, lat0: 0, lon1: 8, lat1: 6 } } };
  const pixels = await renderTestPixels({
    map: region,
    viewport: createViewportAt({ x: -12, y: 50 }, 1, 4),
  });
  expect(getPixelColor(pixels, 0)).toBe(MAP_STYLES.political.marginColor);
});
