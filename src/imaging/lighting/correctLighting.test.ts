import { SILENT_CONTEXT } from '@model/jobContext';

import {
  drawImage,
  drawSampleMap,
  getInlandDistance,
  getShadowDepth,
} from '../../../dev/sampleImages';
import { measureLandIou } from '../../../test/fixtures/maskComparison';
import { analyzeColors } from '../colors/analyzeColors';
import { classifyColors } from '../colors/classifyColors';
import { correctLighting } from './correctLighting';

const SIZE = { width: 400, height: 300 };
const PARCHMENT = { sea: [224, 208, 178], land: [176, 156, 108] };
const BLUISH_DARKNESSES = [0.6, 0.55, 0.48];

const isIsland = (x, y) => getInlandDistance(SIZE, x, y) > 0;

test.each([
  ['light that fades across the page', (x) => 1 - (0.5 * x) / SIZE.width],
  ['a soft shadow', (x, y) => 1 - 0.5 * getShadowDepth(SIZE, x, y, 40)],
  [
    'a sharp, bluish shadow',
    (x, y, channel) => 1 - BLUISH_DARKNESSES[channel] * getShadowDepth(SIZE, x, y, 6),
  ],
])('a parchment map keeps its coast under %s', (_, getLight) => {
  const photo = drawImage(SIZE, (x, y) =>
    PARCHMENT[isIsland(x, y) ? 'land' : 'sea'].map(
      (level, channel) => level * getLight(x, y, channel),
    ),
  );
  const { image, detectedLegend } = analyzeColors(photo, SILENT_CONTEXT);
  const mask = classifyColors(image, detectedLegend, SILENT_CONTEXT);
  expect(measureLandIou(mask, SIZE, isIsland)).toBeGreaterThan(0.97);
});

test.each([
  ['an evenly lit map', () => drawSampleMap(SIZE)],
  [
    'grey land that runs off the edge',
    () => drawImage(SIZE, (x, y) => Array(3).fill(getShadowDepth(SIZE, x, y, 1) > 0 ? 120 : 220)),
  ],
  [
    'a sea that lightens toward the island',
    () =>
      drawImage(SIZE, (x, y) =>
        isIsland(x, y)
          ? PARCHMENT.land
          : Array(3).fill(Math.max(120, 200 + 4 * getInlandDistance(SIZE, x, y))),
      ),
  ],
  ['an image of one row', () => drawSampleMap({ width: 1024, height: 1 })],
])('%s is left as it is', (_, drawMap) => {
  const image = drawMap();
  expect(correctLighting(image) === image).toBe(true);
});
