import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@components/FormSheet';
import { TextField } from '@components/TextField';
import type { RenamePayload } from '@editing/rename';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { getEntityName, type NamedEntityKind } from '@model/entities';
import { isPlanetId } from '@model/ids';
import { normalizeName } from '@model/names';
import { getUnit } from '@model/ownership';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { useOpenMap } from '@store/mapStore';

import { CountryColorPicker } from './CountryColorPicker';
import { NameSuggestions } from './NameSuggestions';
import { useNameCheck } from './useNameCheck';

interface RenameFormProps {
  map: WorldMap;
  entity: EntityRef<NamedEntityKind>;
  /** If it rejects, the sheet stays open with what the user typed. */
  onSubmit: (payload: RenamePayload) => Promise<void> | void;
  onClose: () => void;
  onHeightChange?: (height: number) => void;
}

/** The sheet that edits an entity's name, and a country's colour. */
export function RenameForm({
  map,
  entity,
  onSubmit,
  onClose,
  onHeightChange,
}: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { project } = useOpenMap();
  const { isBusy, runTask } = useExclusiveTask();
  const currentName = getEntityName(map, entity) ?? '';
  const currentColor =
    entity.kind === 'country' ? getUnit(map.politics, 'country', entity.id).color : undefined;
  const [text, setText] = useState(currentName);
  const [color, setColor] = useState(currentColor);

  const name = normalizeName(text);
  const { problem, isAccepted } = useNameCheck(map, entity, name);
  const isChanged = name !== currentName || color !== currentColor;
  const isShared = project.parentPlanetId !== undefined && isPlanetId(entity.id);

  async function handleSave(): Promise<void> {
    if (!isAccepted) return;
    await runTask(async () => {
      if (isChanged) await onSubmit({ unitLevel: entity.kind, unitId: entity.id, name, color });
      onClose();
    });
  }

  return (
    <FormSheet
      title={t(`editing.rename.title.${entity.kind}`)}
      subtitle={isShared ? t('editing.rename.shared') : undefined}
      submitLabel={t('common.save')}
      submitTestID="rename-save"
      canSubmit={isAccepted && isChanged}
      isBusy={isBusy}
      hasUnsavedInput={isChanged}
      onSubmit={handleSave}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <TextField
        testID="rename-name"
        label={t('common.name')}
        value={text}
        error={problem && name !== currentName ? t(`errors.name.${problem}`) : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      <NameSuggestions map={map} entity={entity} onChoose={setText} />
      {color ? (
        <CountryColorPicker map={map} countryId={entity.id} value={color} onChange={setColor} />
      ) : null}
    </FormSheet>
  );
}
