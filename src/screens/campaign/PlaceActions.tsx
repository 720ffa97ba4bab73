import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import type { IconName } from '@components/Icon';
import { IconTile } from '@components/IconTile';
import { ScalePressable } from '@components/ScalePressable';
import { Text } from '@components/Text';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET } from '@theme/tokens';

import type { CampaignTool } from './useCampaignTools';
import { usePlaceActions, type PlaceAction } from './usePlaceActions';

const ACTION_ICONS = {
  travel: 'walk',
  note: 'document-text',
  move: 'move',
  resize: 'people',
  capital: 'star',
  delete: 'trash',
} as const satisfies Record<PlaceAction['name'], IconName>;

/** So few actions are full-width buttons, because tiles would leave the row nearly empty. */
const MAX_BUTTON_COUNT = 2;

interface PlaceActionsProps {
  /** Holds `entity`. The store's map loses a deleted place one render before its card closes. */
  map: WorldMap;
  entity: EntityRef;
  onOpenTool: (tool: CampaignTool) => void;
}

/** The row of campaign actions on an entity's card. */
export function PlaceActions({ map, entity, onOpenTool }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const actions = usePlaceActions(map, entity, onOpenTool);
  if (actions.length <= MAX_BUTTON_COUNT) {
    return (
      <ButtonRow>
        {actions.map(({ name, onPress }) => (
          <Button
            key={name}
            testID={`action-${name}`}
            variant="secondary"
            icon={ACTION_ICONS[name]}
            label={t(`campaign.actions.${name}`)}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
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
