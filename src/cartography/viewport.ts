import type { Rect } from '@model/geometry';

/** The part of a map that one drawing shows. */
export interface Viewport {
  /** Top left corner, in cells. */
  x: number;
  y: number;
  /** Screen points per cell. */
  scale: number;
  /** Size in screen points. */
  width: number;
  height: number;
}

/** The area that `viewport` shows, extended by `margin` screen points on each side, in cells. */
export function getVisibleRect({ x, y, scale, width, height }: Viewport, margin = 0): Rect {
  return {
    x: x - margin / scale,
    y: y - margin / scale,
    width: (width + 2 * margin) / scale,
    height: (height + 2 * margin) / scale,
  };
}
