import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@components/FormSheet';
import { IconButton } from '@components/IconButton';
import { getRevealingPose } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';
import { useRevealAboveSheet } from '@components/map/useRevealAboveSheet';
import { Notice } from '@components/Notice';
import { TextField } from '@components/TextField';
import {
  addPlace,
  findSiteProblem,
  getNewPlaceRef,
  isLandmarkKind,
  type PlaceKind,
  type PlaceRef,
} from '@editing/places/placement';
import { listOtherNames } from '@editing/rename';
import { suggestName } from '@generation/names/suggestName';
import type { Point } from '@model/geometry';
import { findNameProblem, normalizeName } from '@model/names';
import { SPACING } from '@theme/tokens';

import { PlaceKindPicker } from './PlaceKindPicker';
import { SecretSwitch } from './SecretSwitch';
import { usePlaceChange } from './usePlaceChange';

/** Leaves room above the sheet for the site. */
const MAX_HEIGHT_SHARE = 0.68;

interface AddPlaceSheetProps {
  point: Point;
  camera: Camera;
  onAdded: (place: PlaceRef) => void;
  onClose: () => void;
}

export function AddPlaceSheet({
  point,
  camera,
  onAdded,
  onClose,
}: AddPlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { map, isSaving, saveChange } = usePlaceChange();
  const [kind, setKind] = useState<PlaceKind>(() =>
    findSiteProblem(map, { kind: 'settlement' }, point) ? 'ruin' : 'town',
  );
  const [typedName, setTypedName] = useState<string>();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isSecret, setIsSecret] = useState(false);
  const setSheetHeight = useRevealAboveSheet(camera, {
    target: point,
    clearance: SPACING.xl,
    getPose: getRevealingPose,
  });

  const { place, suggestedName, otherNames, siteProblem } = useMemo(() => {
    const newPlace = getNewPlaceRef(map, kind);
    const subject = {
      kind: newPlace.kind,
      x: point[0],
      y: point[1],
      landmarkKind: isLandmarkKind(kind) ? kind : undefined,
    };
    return {
      place: newPlace,
      suggestedName: suggestName(map, subject, attemptIndex),
      otherNames: listOtherNames(map, newPlace),
      siteProblem: findSiteProblem(map, newPlace, point),
    };
  }, [map, kind, point, attemptIndex]);
  const name = normalizeName(typedName ?? suggestedName);
  // Once it is saved, the place would collide with itself until the sheet closes.
  const nameProblem = isSaving ? undefined : findNameProblem(name, otherNames);

  return (
    <FormSheet
      hasBackdrop={false}
      maxHeightShare={MAX_HEIGHT_SHARE}
      onHeightChange={setSheetHeight}
      title={t('campaign.add.title')}
      submitLabel={t('campaign.add.submit')}
      canSubmit={!nameProblem && !siteProblem}
      isBusy={isSaving}
      hasUnsavedInput={Boolean(typedName)}
      onClose={onClose}
      onSubmit={() =>
        saveChange(
          (latestMap) => addPlace(latestMap, { kind, name, point, isSecret }),
          t('campaign.add.done', { name }),
          () => onAdded(place),
        )
      }
    >
      <PlaceKindPicker value={kind} onChange={setKind} />
      {siteProblem && !isSaving && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t(`campaign.siteProblems.${siteProblem}`)}
        />
      )}
      <TextField
        testID="place-name"
        label={t('common.name')}
        value={typedName ?? suggestedName}
        error={nameProblem && t(`errors.name.${nameProblem}`)}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTypedName}
        trailing={
          <IconButton
            icon="dice"
            variant="tinted"
            label={t('campaign.add.suggest')}
            onPress={() => {
              setTypedName(undefined);
              setAttemptIndex(attemptIndex + 1);
            }}
          />
        }
      />
      {isLandmarkKind(kind) && <SecretSwitch value={isSecret} onChange={setIsSecret} />}
    </FormSheet>
  );
}
