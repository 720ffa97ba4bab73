import { SILENT_CONTEXT } from '@model/jobContext';

import { createTinyMap } from '../../test/fakes/tinyMap';
import { prepareRenderData, trimForRendering } from './renderData';

test('a trimmed map gives the same render data as the whole map', () => {
  const map = createTinyMap();
  expect(prepareRenderData(trimForRendering(map), SILENT_CONTEXT)).toEqual(
    prepareRenderData(map, SILENT_CONTEXT),
  );
});
