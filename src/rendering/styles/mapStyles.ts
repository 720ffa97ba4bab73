import { isWrapped, type MapGrid } from '@model/geometry';
import type { MapStyleName } from '@model/viewSettings';

import { BLANK_STYLE } from './blank';
import { GEOLOGY_STYLE } from './geology';
import { POLITICAL_STYLE } from './political';
import { SEPIA_STYLE } from './sepia';
import { PLANET_TERRAIN_STYLE, TERRAIN_STYLE } from './terrain';
import type { MapStyle } from './types';

export const MAP_STYLES: Record<MapStyleName, MapStyle> = {
  political: POLITICAL_STYLE,
  blank: BLANK_STYLE,
  terrain: TERRAIN_STYLE,
  geology: GEOLOGY_STYLE,
  sepia: SEPIA_STYLE,
};

export function getMapStyle(grid: MapGrid, styleName: MapStyleName): MapStyle {
  return styleName === 'terrain' && isWrapped(grid) ? PLANET_TERRAIN_STYLE : MAP_STYLES[styleName];
}
