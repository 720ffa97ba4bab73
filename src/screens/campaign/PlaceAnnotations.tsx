import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/Card';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { setSecret } from '@editing/places/annotations';
import { findEntity } from '@model/entities';
import { getVisibleMap } from '@model/playerView';
import type { EntityRef } from '@model/worldMap';
import { useOpenMap } from '@store/mapStore';

import { SecretSwitch } from './SecretSwitch';
import { usePlaceChange } from './usePlaceChange';

/** The game master's part of a card: the entity's note, and whether it is secret. */
export function PlaceAnnotations({ entity }: { entity: EntityRef }): ReactElement {
  const { t } = useTranslation();
  const { map, saveChange } = usePlaceChange();
  const { viewSettings } = useOpenMap().project;
  const { kind, id } = entity;
  const record = findEntity(getVisibleMap(map, viewSettings), entity);
  const note = record && 'note' in record ? record.note : undefined;
  return (
    <>
      {note ? (
        <Section title={t('campaign.note.title')}>
          <Card>
            <Text testID="card-note" selectable>
              {note}
            </Text>
          </Card>
        </Section>
      ) : null}
      {(kind === 'landmark' || kind === 'deposit') && (
        <SecretSwitch
          value={findEntity(map, { kind, id })?.isSecret ?? false}
          onChange={(isSecret) =>
            saveChange(
              (latestMap) => setSecret(latestMap, { kind, id }, isSecret),
              t(isSecret ? 'campaign.secret.hidden' : 'campaign.secret.revealed'),
            )
          }
        />
      )}
    </>
  );
}
