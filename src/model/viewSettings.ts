import type { MapMode } from './project';

export const MAP_STYLE_NAMES = ['political', 'blank', 'terrain', 'geology', 'sepia'] as const;
export type MapStyleName = (typeof MAP_STYLE_NAMES)[number];

/** From farthest to closest. */
export const ZOOM_LEVELS = ['overview', 'regional', 'detail', 'village'] as const;
export type ZoomLevel = (typeof ZOOM_LEVELS)[number];

export const OVERLAY_NAMES = ['labels', 'borders', 'roads', 'rivers', 'settlements'] as const;
export type OverlayName = (typeof OVERLAY_NAMES)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export interface HexGridSettings {
  isVisible: boolean;
  orientation: 'pointy' | 'flat';
  /** Distance between the centres of neighbouring hexes. */
  sizeKm: number;
  hasNumbers: boolean;
}

/** How a map is shown and exported. Each map remembers its own. */
export interface ViewSettings {
  style: MapStyleName;
  overlays: Record<OverlayName, boolean>;
  hexGrid: HexGridSettings;
  /** Hides secrets and notes. */
  isPlayerView: boolean;
}

export const DEFAULT_VIEW_SETTINGS: ViewSettings = {
  style: 'political',
  overlays: { labels: true, borders: true, roads: true, rivers: true, settlements: true },
  hexGrid: { isVisible: false, orientation: 'pointy', sizeKm: 50, hasNumbers: false },
  isPlayerView: false,
};

/** A new planet opens as a physical globe. */
export function getInitialViewSettings(mode: MapMode): ViewSettings {
  return mode === 'planet' ? { ...DEFAULT_VIEW_SETTINGS, style: 'terrain' } : DEFAULT_VIEW_SETTINGS;
}
