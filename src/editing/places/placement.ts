import { updateRoads } from '@generation/roads/updateRoads';
import { createSettlement } from '@generation/settlement/createSettlement';
import { getCellIndex, isInsideGrid, type Point } from '@model/geometry';
import { getNextId } from '@model/ids';
import { LANDMARK_KINDS, type LandmarkKind } from '@model/landmarks';
import { getById } from '@model/memoize';
import type { SettlementKind } from '@model/politics';
import { isDryLand } from '@model/water';
import type { EntityRef, WorldMap } from '@model/worldMap';

import { repairCapitals } from '../capitals';
import { connectSettlements, listFoundedSettlementIds } from '../routing';
import { updateEntity, updatePolitics } from '../updates';

export type PlaceRef = EntityRef<'settlement' | 'landmark'>;
export type PlaceKind = SettlementKind | LandmarkKind;
export type SiteProblem = 'outsideMap' | 'inWater' | 'occupied';

export interface NewPlace {
  kind: PlaceKind;
  /** Normalized, and unique among the settlements or the landmarks. */
  name: string;
  point: Point;
  /** Landmarks only. */
  isSecret?: boolean;
}

/** Two symbols that are any nearer overlap even at the closest zoom. */
const MIN_PLACE_SPACING_CELLS = 1.2;

export function isLandmarkKind(kind: PlaceKind): kind is LandmarkKind {
  return LANDMARK_KINDS.some((landmarkKind) => landmarkKind === kind);
}

/** Why `place` cannot stand at `point`. A place that is not yet on the map has no `id`. */
export function findSiteProblem(
  map: WorldMap,
  place: { kind: PlaceRef['kind']; id?: number },
  [x, y]: Point,
): SiteProblem | undefined {
  const { grid, terrain, politics, landmarks, seaLevel } = map;
  if (!isInsideGrid(grid, [x, y])) return 'outsideMap';
  if (place.kind === 'settlement' && !isDryLand(terrain.layers, seaLevel, getCellIndex(grid, x, y)))
    return 'inWater';

  const hasNearPlace = (
    kind: PlaceRef['kind'],
    others: { id: number; x: number; y: number }[],
  ): boolean =>
    others.some(
      (other) =>
        Math.abs(other.x - x) < MIN_PLACE_SPACING_CELLS &&
        Math.abs(other.y - y) < MIN_PLACE_SPACING_CELLS &&
        (kind !== place.kind || other.id !== place.id),
    );
  return hasNearPlace('settlement', politics.settlements) || hasNearPlace('landmark', landmarks)
    ? 'occupied'
    : undefined;
}

/** Reroutes the roads of a settlement that was added, moved or deleted, and replaces a lost capital. */
function reconcileSettlement(map: WorldMap, settlementId: number): WorldMap {
  const rerouted = updatePolitics(map, { roads: updateRoads(map, settlementId) });
  const repaired = repairCapitals(rerouted);
  return connectSettlements(repaired, listFoundedSettlementIds(rerouted, repaired));
}

/** The reference that `addPlace` gives to the next place of `kind`. */
export function getNewPlaceRef(map: WorldMap, kind: PlaceKind): PlaceRef {
  return isLandmarkKind(kind)
    ? { kind: 'landmark', id: getNextId(map.landmarks) }
    : { kind: 'settlement', id: getNextId(map.politics.settlements) };
}

/** `findSiteProblem` must have accepted the point. */
export function addPlace(
  map: WorldMap,
  { kind, name, point: [x, y], isSecret }: NewPlace,
): WorldMap {
  const { id } = getNewPlaceRef(map, kind);
  if (isLandmarkKind(kind))
    return { ...map, landmarks: [...map.landmarks, { id, kind, name, x, y, isSecret }] };
  const settlement = { ...createSettlement(map, { x, y, kind, name }), isUserEdited: true };
  const settlements = [...map.politics.settlements, settlement];
  return reconcileSettlement(updatePolitics(map, { settlements }), id);
}

/** A settlement keeps its name, size and note, and takes the county and economy of its new site. */
export function movePlace(map: WorldMap, { kind, id }: PlaceRef, [x, y]: Point): WorldMap {
  if (kind === 'landmark') return { ...map, landmarks: updateEntity(map.landmarks, id, { x, y }) };
  const settlement = getById(map.politics.settlements, id);
  const { countyId, depositIds, economy, riverId } = createSettlement(map, {
    x,
    y,
    kind: settlement.kind,
    name: settlement.name,
  });
  const changes = { x, y, countyId, depositIds, economy, riverId, isUserEdited: true };
  return reconcileSettlement(
    updatePolitics(map, { settlements: updateEntity(map.politics.settlements, id, changes) }),
    id,
  );
}

export function deletePlace(map: WorldMap, { kind, id }: PlaceRef): WorldMap {
  if (kind === 'landmark')
    return { ...map, landmarks: map.landmarks.filter((landmark) => landmark.id !== id) };
  const settlements = map.politics.settlements.filter((settlement) => settlement.id !== id);
  return reconcileSettlement(updatePolitics(map, { settlements }), id);
}
