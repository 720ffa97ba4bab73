import { prepareRenderData } from '@cartography/renderData';
import { generateWorld } from '@generation/pipeline';
import { fillVillages } from '@generation/settlement/fillVillages';
import { SILENT_CONTEXT } from '@model/jobContext';
import { DEFAULT_PARAMS } from '@model/project';
import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES, ZOOM_LEVELS } from '@model/viewSettings';

import { createFrameCounter } from '../../dev/bench/frameCounter';
import { getWidestViewports } from '../../dev/bench/phoneView';

const FRAME_LIMITS = { drawCalls: 2000, pathPoints: 110_000, sprites: 4000, textureReads: 14 };

const params = { ...DEFAULT_PARAMS, seed: 42, size: 'continent' };
const continent = generateWorld({ mode: 'random', params, nameLanguage: 'en' }, SILENT_CONTEXT).map;
const map = { ...continent, politics: fillVillages(continent, 'high', SILENT_CONTEXT) };
const { countFrame } = createFrameCounter(prepareRenderData(map, SILENT_CONTEXT));

describe.each(MAP_STYLE_NAMES)('%s on a continent full of villages', (style) => {
  test.each(ZOOM_LEVELS)('a %s frame is within the limits', async (level) => {
    const viewSettings = { ...DEFAULT_VIEW_SETTINGS, style };
    const cost = await countFrame({
      map,
      viewSettings,
      viewport: getWidestViewports(map)[level],
      pixelRatio: 3,
    });
    expect(cost.pathPoints).toBeGreaterThan(0);
    expect(Object.entries(cost).filter(([name, count]) => count > FRAME_LIMITS[name])).toEqual([]);
  });
});
