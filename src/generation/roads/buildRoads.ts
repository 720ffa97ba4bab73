import { drawFramePolyline } from '@generation/frames/reliefFrame';
import { getPoliticalFrame } from '@generation/settlement/politicalFrames';
import type { StageContext } from '@generation/types';
import type { GeneratedMap, RgbaImage } from '@model/generationRequest';
import type { Road } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { planRoads } from './planRoads';

const ROAD_COLOR = 0x8a5a36;
const CITY_COLOR = 0x1c1410;

/** A frame is too small to show minor roads and towns. */
function drawRoadFrame(map: WorldMap, roads: Road[]): RgbaImage {
  const politicalFrame = getPoliticalFrame(map);
  const frame = { ...politicalFrame, pixels: politicalFrame.pixels.slice() };
  roads.forEach(({ rank, points }) => {
    if (rank === 'major') drawFramePolyline(frame, map.grid, points, ROAD_COLOR);
  });
  map.politics.settlements.forEach(({ kind, x, y }) => {
    if (kind === 'city') drawFramePolyline(frame, map.grid, [[x, y]], CITY_COLOR);
  });
  return frame;
}

/** The Roads stage. */
export function buildRoads(context: StageContext, { name, map }: GeneratedMap): GeneratedMap {
  const roads = planRoads(map, context.throwIfCancelled);
  context.reportProgress(1, drawRoadFrame(map, roads));
  return { name, map: { ...map, politics: { ...map.politics, roads } } };
}
