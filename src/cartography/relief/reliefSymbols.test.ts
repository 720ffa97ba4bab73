import { SILENT_CONTEXT } from '@model/jobContext';
import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';
import { isFlooded } from '@model/water';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { createArcProjector } from '../lines/arcProjector';
import { getMapLines } from '../lines/mapLines';
import { createClearances } from './clearances';
import { findPeaks, getZoomStep } from './peaks';
import { getReliefSizes } from './reliefKinds';
import { placeReliefSymbols } from './reliefSymbols';

const SCALE = 2;
const map = generateTestMap();
const peaks = findPeaks(map.grid, map.terrain.layers.elevation, SILENT_CONTEXT);
const wholeMap = { x: 0, y: 0, scale: SCALE, width: 1024, height: 768 };
const centralBox = { minX: 200, minY: 150, maxX: 320, maxY: 240 };

/** The symbols with the position of their centres, in cells. */
function placeSymbols(viewport, obstacles = []) {
  const arcProjector = createArcProjector(map.topology, viewport);
  const lines = getMapLines(map, DEFAULT_VIEW_SETTINGS.overlays, viewport, arcProjector);
  const clearances = createClearances(viewport, lines, obstacles);
  return placeReliefSymbols({ map, peaks, viewport, clearances }).map(({ kind, x, y }) => ({
    kind,
    x: Math.fround(viewport.x + x / SCALE),
    y: Math.fround(viewport.y + (y - getReliefSizes(getZoomStep(SCALE))[kind].height / 2) / SCALE),
  }));
}

function isInCentralBox({ x, y }) {
  return x > centralBox.minX && x < centralBox.maxX && y > centralBox.minY && y < centralBox.maxY;
}

test('symbols are cleared from under a label', () => {
  expect(placeSymbols(wholeMap).filter(isInCentralBox)).not.toEqual([]);
  expect(placeSymbols(wholeMap, [centralBox]).filter(isInCentralBox)).toEqual([]);
});

test('no symbol stands in the sea', () => {
  expect(placeSymbols(wholeMap).filter((symbol) => isFlooded(map, symbol))).toEqual([]);
});

test('symbols stay in place when the view pans', () => {
  const panned = { ...wholeMap, x: 197.3, y: 148.9, width: 260, height: 200 };
  expect(placeSymbols(panned).filter(isInCentralBox)).toEqual(
    placeSymbols(wholeMap).filter(isInCentralBox),
  );
});
