import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@components/Icon';
import { IconTile } from '@components/IconTile';
import { ScalePressable } from '@components/ScalePressable';
import { Text } from '@components/Text';
import { deletePlace, type PlaceRef } from '@editing/places/placement';
import { isCapital, makeCapital } from '@editing/places/settlementSize';
import { getEntityName } from '@model/entities';
import { getById } from '@model/memoize';
import { isFlooded } from '@model/water';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { requestConfirmation } from '@store/dialogStore';
import { useOpenMap } from '@store/mapStore';
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET } from '@theme/tokens';

import type { CampaignTool } from './useCampaignTools';
import { usePlaceChange } from './usePlaceChange';
import { createWaypoint } from './waypoints';

const ACTION_ICONS = {
  travel: 'walk',
  note: 'document-text',
  move: 'move',
  resize: 'people',
  capital: 'star',
  delete: 'trash',
} as const satisfies Record<string, IconName>;

interface Action {
  name: keyof typeof ACTION_ICONS;
  onPress: () => void;
}

interface PlaceActionsProps {
  /** Holds `entity`. The store's map loses a deleted place one render before its card closes. */
  map: WorldMap;
  entity: EntityRef;
  onOpenTool: (tool: CampaignTool) => void;
}

/** The row of campaign actions on an entity's card. */
export function PlaceActions({ map, entity, onOpenTool }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const { saveChange } = usePlaceChange();
  const { isPlayerView } = useOpenMap().project.viewSettings;
  const { kind, id } = entity;
  const name = getEntityName(map, entity);

  async function confirmDeletion(place: PlaceRef): Promise<void> {
    const consequence = place.kind === 'settlement' && isCapital(map, id) ? 'capital' : place.kind;
    const isConfirmed = await requestConfirmation({
      title: t('campaign.delete.title', { name }),
      message: t(`campaign.delete.message.${consequence}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await saveChange(
        (latestMap) => deletePlace(latestMap, place),
        t('campaign.delete.done', { name }),
      );
  }

  const actions: Action[] = [
    {
      name: 'travel',
      onPress: () => onOpenTool({ name: 'travel', from: createWaypoint(map, entity) }),
    },
  ];
  if (!isPlayerView && (kind === 'country' || kind === 'settlement' || kind === 'landmark')) {
    actions.push({
      name: 'note',
      onPress: () => onOpenTool({ name: 'note', entity: { kind, id } }),
    });
  }
  if (kind === 'settlement') {
    actions.push({
      name: 'resize',
      onPress: () => onOpenTool({ name: 'resize', entity: { kind, id } }),
    });
  }
  if (
    kind === 'settlement' &&
    !isCapital(map, id) &&
    !isFlooded(map, getById(map.politics.settlements, id))
  ) {
    actions.push({
      name: 'capital',
      onPress: () =>
        saveChange((latestMap) => makeCapital(latestMap, id), t('campaign.capitalDone', { name })),
    });
  }
  if (kind === 'settlement' || kind === 'landmark') {
    actions.push(
      { name: 'move', onPress: () => onOpenTool({ name: 'move', entity: { kind, id } }) },
      { name: 'delete', onPress: () => confirmDeletion({ kind, id }) },
    );
  }

  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <ScalePressable
          key={action.name}
          testID={`action-${action.name}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <IconTile
            icon={ACTION_ICONS[action.name]}
            tone={action.name === 'delete' ? 'danger' : 'primary'}
          />
          <Text variant="micro" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`campaign.actions.${action.name}`)}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center' },
  action: { flex: 1, maxWidth: 2 * TOUCH_TARGET, alignItems: 'center', gap: SPACING.xs },
});
