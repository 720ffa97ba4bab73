import type { Politics } from '@model/politics';
import type { Terrain } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

export function updatePolitics(map: WorldMap, changes: Partial<Politics>): WorldMap {
  return { ...map, politics: { ...map.politics, ...changes } };
}

export function updateTerrain(map: WorldMap, changes: Partial<Terrain>): WorldMap {
  return { ...map, terrain: { ...map.terrain, ...changes } };
}

/** A copy of `entities` in which the one with `id` has `changes`. */
export function updateEntity<Entity extends { id: number }>(
  entities: Entity[],
  id: number,
  changes: Partial<NoInfer<Entity>>,
): Entity[] {
  return entities.map((entity) => (entity.id === id ? { ...entity, ...changes } : entity));
}
