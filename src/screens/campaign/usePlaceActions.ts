import { compact } from 'es-toolkit';
import { t } from 'i18next';

import { deletePlace, type PlaceRef } from '@editing/places/placement';
import { isCapital, makeCapital } from '@editing/places/settlementSize';
import { getEntityName } from '@model/entities';
import { getById } from '@model/memoize';
import { isFlooded } from '@model/water';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { requestConfirmation } from '@store/dialogStore';
import { useOpenMap } from '@store/mapStore';

import type { CampaignTool } from './useCampaignTools';
import { usePlaceChange } from './usePlaceChange';
import { createWaypoint } from './waypoints';

export interface PlaceAction {
  name: 'travel' | 'note' | 'resize' | 'capital' | 'move' | 'delete';
  onPress: () => void;
}

function confirmDeletion(map: WorldMap, place: PlaceRef): Promise<boolean> {
  const consequence =
    place.kind === 'settlement' && isCapital(map, place.id) ? 'capital' : place.kind;
  return requestConfirmation({
    title: t('campaign.delete.title', { name: getEntityName(map, place) }),
    message: t(`campaign.delete.message.${consequence}`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}

function canBecomeCapital(map: WorldMap, settlementId: number): boolean {
  const settlement = getById(map.politics.settlements, settlementId);
  return !isCapital(map, settlementId) && !isFlooded(map, settlement);
}

/** The campaign actions that apply to `entity`. */
export function usePlaceActions(
  map: WorldMap,
  entity: EntityRef,
  onOpenTool: (tool: CampaignTool) => void,
): PlaceAction[] {
  const { saveChange } = usePlaceChange();
  const { isPlayerView } = useOpenMap().project.viewSettings;
  const { kind, id } = entity;
  const name = getEntityName(map, entity);
  const isPlace = kind === 'settlement' || kind === 'landmark';

  function createToolAction(tool: Exclude<CampaignTool, { name: 'add' }>): PlaceAction {
    return { name: tool.name, onPress: () => onOpenTool(tool) };
  }

  function handleMakeCapital(): void {
    void saveChange((latestMap) => makeCapital(latestMap, id), t('campaign.capitalDone', { name }));
  }

  async function handleDelete(place: PlaceRef): Promise<void> {
    if (!(await confirmDeletion(map, place))) return;
    await saveChange(
      (latestMap) => deletePlace(latestMap, place),
      t('campaign.delete.done', { name }),
    );
  }

  return compact<PlaceAction | false>([
    {
      name: 'travel',
      onPress: () => onOpenTool({ name: 'travel', from: createWaypoint(map, entity) }),
    },
    (isPlace || kind === 'country') &&
      !isPlayerView &&
      createToolAction({ name: 'note', entity: { kind, id } }),
    kind === 'settlement' && createToolAction({ name: 'resize', entity: { kind, id } }),
    kind === 'settlement' &&
      canBecomeCapital(map, id) && { name: 'capital', onPress: handleMakeCapital },
    isPlace && createToolAction({ name: 'move', entity: { kind, id } }),
    isPlace && { name: 'delete', onPress: () => handleDelete({ kind, id }) },
  ]);
}
