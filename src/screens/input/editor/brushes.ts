import type { Brush, StrokeEdit } from '@imaging/maskEditing/applyMaskEdit';
import type { Point } from '@model/geometry';

export type EditorTool = Brush | 'fill';

export const BRUSH_SIZES = ['fine', 'medium', 'broad'] as const;
export type BrushSize = (typeof BRUSH_SIZES)[number];

/** In screen points, so that zooming in gives finer control. */
const BRUSH_RADII: Record<BrushSize, number> = { fine: 1.5, medium: 6, broad: 16 };
const MAX_LOOP_GAP = 28;
/** In cells. A thinner diagonal stroke would be a chain of cells that touch only at corners. */
const MIN_RADIUS = 1;

/** `scale` is the camera's, in screen points per cell. */
export function createStroke(
  brush: Brush,
  size: BrushSize,
  start: Point,
  scale: number,
): StrokeEdit {
  return {
    type: 'stroke',
    brush,
    points: [start],
    radius: Math.max(MIN_RADIUS, BRUSH_RADII[size] / scale),
    maxLoopGap: MAX_LOOP_GAP / scale,
  };
}
