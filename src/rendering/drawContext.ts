import type { ArcProjector } from '@cartography/lines/arcProjector';
import type { MapLines } from '@cartography/lines/mapLines';
import type { Viewport } from '@cartography/viewport';
import type { Rect } from '@model/geometry';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { Painter } from './painter';
import type { Scene } from './scene';
import type { MapStyle } from './styles/types';
import type { YieldIfDue } from './timeSlicing';

/** What every layer of one `drawMap` call shares. The canvas is in screen points. */
export interface DrawContext {
  painter: Painter;
  scene: Scene;
  map: WorldMap;
  viewSettings: ViewSettings;
  style: MapStyle;
  viewport: Viewport;
  pixelRatio: number;
  /** Multiplies the style's line widths: distant views have finer lines than close ones. */
  lineWeight: number;
  /** The whole grid, in screen points. */
  gridRect: Rect;
  arcProjector: ArcProjector;
  lines: MapLines;
  /** Awaited between any two steps that take some milliseconds each. */
  yieldIfDue: YieldIfDue;
}
