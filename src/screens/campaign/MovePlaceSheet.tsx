import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompactFontScale } from '@components/fontScale';
import { FormSheet } from '@components/FormSheet';
import { Notice } from '@components/Notice';
import { findSiteProblem, movePlace, type PlaceRef } from '@editing/places/placement';
import { getEntityName } from '@model/entities';
import type { Point } from '@model/geometry';

import { usePlaceChange } from './usePlaceChange';

interface MovePlaceSheetProps {
  entity: PlaceRef;
  /** Where the user last tapped. */
  point?: Point;
  onClose: () => void;
}

export function MovePlaceSheet({ entity, point, onClose }: MovePlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { map, isSaving, saveChange } = usePlaceChange();
  const name = getEntityName(map, entity);
  const problem = point && findSiteProblem(map, entity, point);
  return (
    <FormSheet
      hasBackdrop={false}
      title={t('campaign.move.title', { name })}
      submitLabel={t('campaign.move.submit')}
      canSubmit={point !== undefined && !problem}
      isBusy={isSaving}
      onClose={onClose}
      onSubmit={() =>
        point &&
        saveChange(
          (latestMap) => movePlace(latestMap, entity, point),
          t('campaign.move.done', { name }),
          onClose,
        )
      }
    >
      <CompactFontScale>
        {problem ? (
          <Notice
            icon="alert-circle"
            tone="warning"
            message={t(`campaign.siteProblems.${problem}`)}
          />
        ) : (
          <Notice icon="locate" message={t(`campaign.move.hint.${entity.kind}`)} />
        )}
      </CompactFontScale>
    </FormSheet>
  );
}
