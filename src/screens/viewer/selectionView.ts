import { getEntityPoints } from '@cartography/entityPoints';
import { convertBoxToRect, getBoundingBox } from '@cartography/labels/boxes';
import type { Viewport } from '@cartography/viewport';
import {
  getCenteredPose,
  getFitPose,
  type CameraPose,
  type Insets,
} from '@components/map/cameraMath';
import { findEntity } from '@model/entities';
import type { ZoomLevel } from '@model/viewSettings';
import type { EntityRef, WorldMap } from '@model/worldMap';
import type { Highlight } from '@rendering/highlights';

/** By a place's `minZoom`, a scale in the next level, where no label can displace its symbol. */
const PLACE_SCALES: Record<ZoomLevel, number> = {
  overview: 3,
  regional: 4,
  detail: 8.5,
  village: 10,
};
/** Keeps a small lake or commandery in its surroundings. */
const MAX_AREA_SCALE = 6;

export function getSelectionHighlights(map: WorldMap, entity: EntityRef | undefined): Highlight[] {
  // A sea has only the path of its label, and a line along that would strike the name out.
  if (!entity || entity.kind === 'sea') return [];
  const { kind, id } = entity;
  if (kind === 'country' || kind === 'province' || kind === 'commandery') {
    return [{ kind: 'unit', level: kind, id, role: 'selected' }];
  }
  const points = getEntityPoints(map, entity);
  if (points.length <= 1) return points.map(([x, y]) => ({ kind: 'point', x, y }));
  return [{ kind: 'route', points, isDashed: kind === 'range' }];
}

/** The pose that shows the entity clear of `insets`; undefined if nothing of it is above water. */
export function getEntityPose(
  map: WorldMap,
  entity: EntityRef,
  viewport: Viewport,
  insets: Insets,
): CameraPose | undefined {
  const points = getEntityPoints(map, entity);
  if (points.length === 0) return undefined;
  if (points.length > 1) {
    return getFitPose(convertBoxToRect(getBoundingBox(points)), viewport, insets, MAX_AREA_SCALE);
  }
  const { kind, id } = entity;
  const settlement = kind === 'settlement' ? findEntity(map, { kind, id }) : undefined;
  const scale = Math.max(viewport.scale, PLACE_SCALES[settlement?.minZoom ?? 'regional']);
  return getCenteredPose(points[0], scale, insets);
}
