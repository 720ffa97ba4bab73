import type { GridSize, Point } from '@model/geometry';

/** Something set into a corner of the map. Its size and its drawing are in sheet units. */
export interface Inset extends GridSize {
  /** 0 is left or top, 1 is right or bottom. */
  preferredAnchor: Point;
  /** Draws it with its top left corner at the origin. */
  draw: () => void;
  /** Draws, from the same origin, what lies on the sea and under the land. */
  drawUnderlay?: () => void;
}
