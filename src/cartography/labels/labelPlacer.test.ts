import { once } from 'es-toolkit';
import RBush from 'rbush';

import { setVillageDensity } from '@editing/settlements';
import { generateWorld } from '@generation/pipeline';
import { getCellIndex, PLANET_BOUNDS } from '@model/geometry';
import { SILENT_CONTEXT } from '@model/jobContext';
import { MAX_NAME_LENGTH } from '@model/limits';
import { getCountyOwnerIds } from '@model/ownership';
import { DEFAULT_PARAMS } from '@model/project';
import { BIOME } from '@model/terrain';
import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { loadNodeFonts } from '../../../dev/nodeSkia';
import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { convertRectToBox, doBoxesOverlap, isBoxInside } from './boxes';
import { createLabelPlacer } from './labelPlacer';
import type { Box, LabelLayout, MeasureText } from './types';

const LEVEL_SCALES = { overview: 0.76, regional: 1.5, detail: 4, village: 9 };

let measureText: MeasureText;
beforeAll(async () => {
  ({ measureText } = await loadNodeFonts());
});

const getEnglishMap = once(() => setVillageDensity(generateTestMap(), 'high', SILENT_CONTEXT));

const getKoreanMap = once(() => {
  const params = { ...DEFAULT_PARAMS, seed: 7, size: 'small' } as const;
  return generateWorld({ mode: 'random', params, nameLanguage: 'ko' }, SILENT_CONTEXT).map;
});

function renameEverything(map: WorldMap, pattern: string): WorldMap {
  const name = pattern.repeat(MAX_NAME_LENGTH).slice(0, MAX_NAME_LENGTH);
  const rename = <Entity>(entities: Entity[]) => entities.map((entity) => ({ ...entity, name }));
  const { politics, terrain } = map;
  return {
    ...map,
    terrain: {
      ...terrain,
      rivers: rename(terrain.rivers),
      lakes: rename(terrain.lakes),
      features: rename(terrain.features),
    },
    politics: {
      ...politics,
      countries: rename(politics.countries),
      provinces: rename(politics.provinces),
      commanderies: rename(politics.commanderies),
      settlements: rename(politics.settlements),
    },
  };
}

function layOutMap(map: WorldMap, scale: number, settings = {}, request = {}): LabelLayout {
  const { width, height } = map.grid;
  return createLabelPlacer(measureText)({
    map,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, ...settings },
    viewport: { x: 0, y: 0, scale, width: width * scale, height: height * scale },
    ...request,
  });
}

/** Derives each box from what is drawn, so that it also catches a collision box that is too small. */
function findOverlaps({ labels, symbols }: LabelLayout, scale: number) {
  const createBox = (x: number, y: number, width: number, height: number): Box =>
    convertRectToBox({ x: x - width / 2, y: y - height / 2, width, height });
  const boxes = [
    ...symbols.map((owner) => {
      const side = (2 * owner.radius) / scale;
      return { owner, ...createBox(owner.x, owner.y, side, side) };
    }),
    ...labels.flatMap((owner) =>
      owner.runs.map(({ text, x, y, angle }) => {
        const [width, height] = [measureText(text, owner.face) * owner.fontSize, owner.fontSize];
        const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
        return {
          owner,
          ...createBox(x, y, width * cosine + height * sine, width * sine + height * cosine),
        };
      }),
    ),
  ];
  const tree = new RBush<(typeof boxes)[number]>().load(boxes);
  return boxes.flatMap((box) =>
    tree
      .search(box)
      .filter((other) => other.owner !== box.owner)
      .map((other) => [box.owner.ref, other.owner.ref]),
  );
}

function listLabelClasses(map: WorldMap, scale: number): string[] {
  return layOutMap(map, scale).labels.map((label) => label.labelClass);
}

describe.each([
  ['English names with villages', getEnglishMap],
  ['Korean names on another seed', getKoreanMap],
  ['40 wide letters', () => renameEverything(getEnglishMap(), 'W')],
  ['40 characters in words', () => renameEverything(getKoreanMap(), 'Long Marsh ')],
  ['40 Japanese characters', () => renameEverything(getKoreanMap(), 'ひがしの王国')],
])('%s', (_description, getMap) => {
  test.each(Object.entries(LEVEL_SCALES))('nothing overlaps at the %s level', (_level, scale) => {
    const layout = layOutMap(getMap(), scale);
    expect(layout.labels.length).toBeGreaterThan(0);
    expect(findOverlaps(layout, scale)).toEqual([]);
  });

  test('every letter of a nation’s name lies on that nation’s land', () => {
    const map = getMap();
    const countryIds = getCountyOwnerIds(map.politics, 'country');
    const labels = Object.values(LEVEL_SCALES)
      .flatMap((scale) => layOutMap(map, scale).labels)
      .filter((label) => label.ref.kind === 'country');
    const strayRuns = labels.flatMap(({ ref, runs }) =>
      runs.filter((run) => {
        const countyId = map.terrain.layers.countyId[getCellIndex(map.grid, run.x, run.y)];
        return isFlooded(map, run) || countryIds[countyId] !== ref.id;
      }),
    );
    expect(labels.length).toBeGreaterThan(0);
    expect(strayRuns).toEqual([]);
  });
});

test.each(Object.entries(LEVEL_SCALES))(
  'no label covers a deposit at the %s level',
  (_level, scale) => {
    const layout = layOutMap(getEnglishMap(), scale, { style: 'geology' });
    expect(layout.symbols.map((symbol) => symbol.ref.kind)).toContain('deposit');
    expect(findOverlaps(layout, scale)).toEqual([]);
  },
);

test.each(Object.entries(LEVEL_SCALES))(
  'a small viewport at the %s level shows the same labels as the whole map does there',
  (_level, scale) => {
    const map = getEnglishMap();
    const area = { x: 190, y: 130, width: 130, height: 110 };
    const viewport = { ...area, scale, width: area.width * scale, height: area.height * scale };
    const listVisibleLabels = ({ labels }: LabelLayout) =>
      new Set(
        labels.filter(({ boxes }) =>
          boxes.some((box) => doBoxesOverlap(box, convertRectToBox(area))),
        ),
      );
    const expectedLabels = listVisibleLabels(layOutMap(map, scale));
    expect(expectedLabels.size).toBeGreaterThan(0);
    expect(listVisibleLabels(layOutMap(map, scale, {}, { viewport }))).toEqual(expectedLabels);
  },
);

test('a slight change of scale moves nothing', () => {
  expect(layOutMap(getEnglishMap(), 2.1)).toEqual(layOutMap(getEnglishMap(), 2.02));
});

test.each([
  ['overview', false],
  ['regional', false],
  ['detail', true],
  ['village', true],
] as const)('village labels at the %s level: %s', (level, isExpected) => {
  expect(listLabelClasses(getEnglishMap(), LEVEL_SCALES[level]).includes('village')).toBe(
    isExpected,
  );
});

test('the village level shows the symbol of every settlement', () => {
  const map = getEnglishMap();
  expect(layOutMap(map, LEVEL_SCALES.village).symbols).toHaveLength(
    map.politics.settlements.length,
  );
});

test('every nation is named at some level', () => {
  const map = getEnglishMap();
  const namedIds = Object.values(LEVEL_SCALES)
    .flatMap((scale) => layOutMap(map, scale).labels)
    .flatMap(({ ref }) => (ref.kind === 'country' ? [ref.id] : []));
  expect(new Set(namedIds)).toEqual(new Set(map.politics.countries.map(({ id }) => id)));
});

test.each([
  ['English', getEnglishMap],
  ['Korean', getKoreanMap],
  ['40-letter', () => renameEverything(getEnglishMap(), 'W')],
])(
  'every nation with %s names is named when the map is 300 points wide',
  (_description, getMap) => {
    const map = getMap();
    const classes = listLabelClasses(map, 300 / map.grid.width);
    expect(classes.filter((labelClass) => labelClass === 'country')).toHaveLength(
      map.politics.countries.length,
    );
  },
);

test('at one point per cell, a planet shows fewer settlements than a flat map', () => {
  const map = getEnglishMap();
  const planet = { ...map, grid: { ...map.grid, bounds: PLANET_BOUNDS } };
  expect(layOutMap(planet, 1).symbols.length).toBeLessThan(layOutMap(map, 1).symbols.length);
});

test.each(['river', 'range', 'sea', 'province'])('the regional level names a %s', (labelClass) => {
  expect(listLabelClasses(getEnglishMap(), 2)).toContain(labelClass);
});

test('a river is not named where it crosses a lake', () => {
  const map = getEnglishMap();
  const { layers } = map.terrain;
  const biome = layers.biome.map(() => BIOME.lake);
  const terrain = { ...map.terrain, layers: { ...layers, biome } };
  expect(listLabelClasses({ ...map, terrain }, LEVEL_SCALES.detail)).not.toContain('river');
});

test('no label is upside down', () => {
  const { labels } = layOutMap(getEnglishMap(), LEVEL_SCALES.detail);
  const middleAngles = labels.map(
    ({ runs }) => Math.abs(runs[0].angle + runs[runs.length - 1].angle) / 2,
  );
  expect(Math.max(...middleAngles)).toBeLessThan(Math.PI / 2 + 0.05);
});

test('no label crosses the edge of the map', () => {
  const map = renameEverything(getEnglishMap(), 'W');
  const mapBox = convertRectToBox({ x: 0, y: 0, ...map.grid });
  const boxes = layOutMap(map, LEVEL_SCALES.overview).labels.flatMap((label) => label.boxes);
  expect(boxes.filter((box) => !isBoxInside(box, mapBox))).toEqual([]);
});

test('a reserved area stays clear', () => {
  const rect = { x: 150, y: 100, width: 200, height: 180 };
  const { labels, symbols } = layOutMap(getEnglishMap(), 2, {}, { reservedRects: [rect] });
  const boxes = [...labels, ...symbols].flatMap((placement) => placement.boxes);
  expect(boxes.filter((box) => doBoxesOverlap(box, convertRectToBox(rect)))).toEqual([]);
});

test.each([
  ['the Blank style', { style: 'blank' }],
  ['the labels switch', { overlays: { ...DEFAULT_VIEW_SETTINGS.overlays, labels: false } }],
])('%s leaves symbols without names', (_description, settings) => {
  const { labels, symbols } = layOutMap(getEnglishMap(), 2, settings);
  expect(labels).toEqual([]);
  expect(symbols.length).toBeGreaterThan(0);
});

test.each([
  ['settlements', 'settlement'],
  ['rivers', 'river'],
])('switching %s off removes their names', (overlayName, kind) => {
  const overlays = { ...DEFAULT_VIEW_SETTINGS.overlays, [overlayName]: false };
  const { labels } = layOutMap(getEnglishMap(), 2, { overlays });
  expect(labels.map((label) => label.ref.kind)).not.toContain(kind);
});

test('a landmark has a symbol and a name', () => {
  const landmarks = [{ id: 0, kind: 'ruin' as const, name: 'Old Keep', x: 256, y: 192 }];
  const { labels, symbols } = layOutMap({ ...generateTestMap(), landmarks }, LEVEL_SCALES.village);
  expect(symbols.map((symbol) => symbol.kind)).toContain('ruin');
  expect(labels.map((label) => label.labelClass)).toContain('landmark');
});
