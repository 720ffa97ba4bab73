import { applyPlayerView } from '@model/playerView';
import { trimLayers } from '@model/trimLayers';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

function renumberEntities<Entity extends { id: number }>(entities: Entity[]): Entity[] {
  return entities.map((entity, id) => ({ ...entity, id, isSecret: undefined }));
}

/** The map that a data export writes. For players, no gap in the ids shows where a secret was. */
export function getExportedMap(fullMap: WorldMap, { isPlayerView }: ViewSettings): WorldMap {
  if (!isPlayerView) return fullMap;
  const { terrain, politics, landmarks } = applyPlayerView(fullMap);
  const oldDepositIds = terrain.deposits.map(({ id }) => id);
  return {
    ...fullMap,
    terrain: { ...terrain, deposits: renumberEntities(terrain.deposits) },
    politics: {
      ...politics,
      settlements: politics.settlements.map((settlement) => ({
        ...settlement,
        depositIds: settlement.depositIds.map((id) => oldDepositIds.indexOf(id)),
      })),
    },
    landmarks: renumberEntities(landmarks),
  };
}

/** Empties what no data export reads, so that it is not copied to the job. */
export function trimForExport(map: WorldMap): WorldMap {
  const layers = trimLayers(map.terrain.layers, ['elevation', 'countyId']);
  const rivers = map.terrain.rivers.map((river) => ({ ...river, pointDischarges: [] }));
  const terrain = { ...map.terrain, layers, rivers, plateBoundaries: [], lakes: [], features: [] };
  return { ...map, terrain };
}
