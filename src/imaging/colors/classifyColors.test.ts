import { SILENT_CONTEXT } from '@model/jobContext';
import { MASK_CLASS } from '@model/project';

import {
  drawImage,
  drawSampleMap,
  getInlandDistance,
  getSampleMapColor,
  MAP_COLORS,
} from '../../../dev/sampleImages';
import { getClassAtPixel, measureLandIou } from '../../../test/fixtures/maskComparison';
import { classifyColors } from './classifyColors';
import { detectLegend } from './detectLegend';

const SIZE = { width: 400, height: 300 };
const BLACK = [20, 20, 20];

const isIsland = (x, y) => getInlandDistance(SIZE, x, y) > 0;
const classifyImage = (image) => classifyColors(image, detectLegend(image), SILENT_CONTEXT);
const drawOverMap = (color, isMarked) =>
  drawImage(SIZE, (x, y) => (isMarked(x, y) ? color : getSampleMapColor(SIZE, x, y)));

describe('the detected legend gives the coast of', () => {
  const getNoise = (x, y, channel) =>
    ((x * 7919 + y * y * 104729 + channel * x * y * 31) % 21) - 10;

  test.each([
    ['a physical map with two sea colours', () => drawSampleMap(SIZE)],
    [
      'a map with lettering on land and at sea',
      () => drawOverMap(BLACK, (x, y) => Math.abs(y - 150) < 10 && x % 9 < 2),
    ],
    [
      'a map with white lettering at sea and white snow',
      () =>
        drawOverMap(
          [250, 250, 250],
          (x, y) => (y < 24 && x % 9 < 4) || Math.hypot(x - 200, y - 150) < 25,
        ),
    ],
    [
      'a map with a border from edge to edge',
      () => drawOverMap([200, 30, 40], (x, y) => Math.abs(x - y - 50) < 2),
    ],
    [
      'a map with a river in the colour of the sea',
      () => drawOverMap(MAP_COLORS.shallowSea, (x, y) => x > 200 && Math.abs(y - 150) < 2),
    ],
    [
      'a noisy map',
      () =>
        drawImage(SIZE, (x, y) =>
          getSampleMapColor(SIZE, x, y).map((value, channel) => value + getNoise(x, y, channel)),
        ),
    ],
    [
      'a map whose grey sea has a vignette and JPEG blocks',
      () =>
        drawImage(SIZE, (x, y) => {
          if (isIsland(x, y)) return MAP_COLORS.upland;
          if (Math.min(x, y, SIZE.width - x, SIZE.height - y) < 15) return [104, 127, 136];
          return (Math.floor(x / 16) + Math.floor(y / 16)) % 2 ? [90, 107, 132] : [82, 115, 123];
        }),
    ],
    [
      'a parchment map without blue',
      () => drawImage(SIZE, (x, y) => (isIsland(x, y) ? [176, 156, 108] : [224, 208, 178])),
    ],
  ])('%s', (_, drawMap) => {
    expect(measureLandIou(classifyImage(drawMap()), SIZE, isIsland)).toBeGreaterThan(0.995);
  });
});

test('blue is the sea even when land covers most of the map', () => {
  const image = drawImage(SIZE, (x, y) =>
    isIsland(x, y) ? MAP_COLORS.deepSea : MAP_COLORS.lowland,
  );
  expect(getClassAtPixel(classifyImage(image), SIZE, 200, 150)).toBe(MASK_CLASS.sea);
});

test('brown above green lowlands is mountain', () => {
  expect(getClassAtPixel(classifyImage(drawSampleMap(SIZE)), SIZE, 200, 150)).toBe(
    MASK_CLASS.mountain,
  );
});

test('a political map has no mountain colour', () => {
  const pastels = [
    [236, 200, 200],
    [200, 226, 190],
    [232, 224, 170],
  ];
  const image = drawImage(SIZE, (x, y) =>
    isIsland(x, y) ? pastels[Math.floor(x / 70) % 3] : MAP_COLORS.deepSea,
  );
  expect(detectLegend(image).mountain).toEqual([]);
});

test('a one-pixel strait that divides the land stays sea', () => {
  const mask = classifyImage(drawOverMap(MAP_COLORS.shallowSea, (x) => x === 150));
  expect(getClassAtPixel(mask, SIZE, 150, 150)).toBe(MASK_CLASS.sea);
});

test('a diagonal one-pixel strait stays sea', () => {
  const mask = classifyImage(drawOverMap(MAP_COLORS.shallowSea, (x, y) => x === y));
  expect(getClassAtPixel(mask, SIZE, 150, 150)).toBe(MASK_CLASS.sea);
});

test('a one-pixel strait that is blended into two pixels stays sea', () => {
  const { deepSea, lowland } = MAP_COLORS;
  const blend = deepSea.map((value, channel) => (value + lowland[channel]) / 2);
  const image = drawImage(SIZE, (x, y) => {
    if (!isIsland(x, y)) return deepSea;
    return x === 151 || x === 152 ? blend : lowland;
  });
  expect(getClassAtPixel(classifyImage(image), SIZE, 151, 150)).toBe(MASK_CLASS.sea);
});

test('a blue lake is water on a map with a white background', () => {
  const image = drawImage(SIZE, (x, y) => {
    if (Math.hypot(x - 200, y - 150) < 20) return MAP_COLORS.deepSea;
    return isIsland(x, y) ? MAP_COLORS.lowland : [255, 255, 255];
  });
  expect(getClassAtPixel(classifyImage(image), SIZE, 200, 150)).toBe(MASK_CLASS.sea);
});

test('a colour outside the legend takes the class of the nearest sample', () => {
  const legend = { sea: ['#3c78c8'], land: ['#50a050'], mountain: [] };
  const mask = classifyColors(drawSampleMap(SIZE), legend, SILENT_CONTEXT);
  expect(measureLandIou(mask, SIZE, isIsland)).toBeGreaterThan(0.995);
});

test('an image of one colour has no land', () => {
  expect(classifyImage(drawImage(SIZE, () => MAP_COLORS.lowland)).landShare).toBe(0);
});
