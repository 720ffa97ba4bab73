import { memoizeByIdentity } from './memoize';
import type { Settlement } from './politics';
import type { ViewSettings } from './viewSettings';
import type { WorldMap } from './worldMap';

function removeNote<Entity extends { note?: string }>(entity: Entity): Entity {
  return entity.note === undefined ? entity : { ...entity, note: undefined };
}

function unlinkDeposits(settlement: Settlement, secretIds: Set<number>): Settlement {
  if (!settlement.depositIds.some((id) => secretIds.has(id))) return settlement;
  const depositIds = settlement.depositIds.filter((id) => !secretIds.has(id));
  // A mining town with nothing to mine would give the secret away.
  const isSecretMine = settlement.economy === 'mining' && depositIds.length === 0;
  return { ...settlement, depositIds, economy: isSecretMine ? 'farming' : settlement.economy };
}

/** The map without its secrets and notes. It is for showing and exporting: never save it. */
export const applyPlayerView = memoizeByIdentity((map: WorldMap): WorldMap => {
  const { terrain, politics, landmarks } = map;
  const secretIds = new Set(
    terrain.deposits.filter(({ isSecret }) => isSecret).map(({ id }) => id),
  );
  return {
    ...map,
    terrain: { ...terrain, deposits: terrain.deposits.filter(({ isSecret }) => !isSecret) },
    politics: {
      ...politics,
      countries: politics.countries.map(removeNote),
      settlements: politics.settlements.map((settlement) =>
        removeNote(unlinkDeposits(settlement, secretIds)),
      ),
      submerged: undefined,
    },
    landmarks: landmarks.filter(({ isSecret }) => !isSecret).map(removeNote),
  };
});

/** Whether player view has anything to hide. */
export function hasSecretsOrNotes({ terrain, politics, landmarks }: WorldMap): boolean {
  return (
    [...terrain.deposits, ...landmarks].some(({ isSecret }) => isSecret) ||
    [...politics.countries, ...politics.settlements, ...landmarks].some(({ note }) => note)
  );
}

export function getVisibleMap(map: WorldMap, { isPlayerView }: ViewSettings): WorldMap {
  return isPlayerView ? applyPlayerView(map) : map;
}
