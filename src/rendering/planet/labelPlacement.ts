import type { Rect } from '@model/geometry';

import type { LabelSprite } from './labelSheet';
import { projectLonLat, type PlanetView } from './projection';

export interface PlacedSprite {
  source: Rect;
  target: Rect;
  opacity: number;
}

/** A label fades out between these values of `ScreenPosition.facing`, towards the horizon. */
const OPAQUE_FACING = 0.5;
const HIDDEN_FACING = 0.46;

/** The clear distance between two rectangles along one axis; negative when they overlap. */
function getGap(first: Rect, second: Rect): number {
  'worklet';
  return Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  );
}

/** The sprites that `view` shows, upright. An earlier sprite hides a later one that overlaps it. */
export function placeSprites(view: PlanetView, sprites: readonly LabelSprite[]): PlacedSprite[] {
  'worklet';
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const placed: PlacedSprite[] = [];
  sprites.forEach(({ position, minRadius, source, width, height, anchorX }) => {
    if (view.radius < minRadius) return;
    const { x, y, facing } = projectLonLat(view, position, position[0]);
    const target = { x: x - anchorX, y: y - height / 2, width, height };
    if (facing <= HIDDEN_FACING || getGap(target, screen) > 0) return;
    if (placed.some((other) => getGap(target, other.target) < 0)) return;
    const opacity = Math.min(1, (facing - HIDDEN_FACING) / (OPAQUE_FACING - HIDDEN_FACING));
    placed.push({ source, target, opacity });
  });
  return placed;
}
