import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@components/FormSheet';
import { TextField } from '@components/TextField';
import { normalizeNote, setNote, type NoteRef } from '@editing/places/annotations';
import { findEntity } from '@model/entities';
import { MAX_NOTE_LENGTH } from '@model/limits';
import { countCharacters } from '@model/names';

import { usePlaceChange } from './usePlaceChange';

export function NoteSheet({
  entity,
  onClose,
}: {
  entity: NoteRef;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { map, isSaving, saveChange } = usePlaceChange();
  const { name, note: savedNote = '' } = findEntity(map, entity) ?? {};
  const [text, setText] = useState(savedNote);
  const note = normalizeNote(text);
  const excessCount = countCharacters(note) - MAX_NOTE_LENGTH;

  return (
    <FormSheet
      title={name}
      subtitle={t('campaign.note.subtitle')}
      submitLabel={t('common.save')}
      canSubmit={note !== savedNote && excessCount <= 0}
      isBusy={isSaving}
      hasUnsavedInput={note !== savedNote}
      onClose={onClose}
      onSubmit={() =>
        saveChange(
          (latestMap) => setNote(latestMap, entity, note),
          t(note ? 'campaign.note.saved' : 'campaign.note.removed'),
          onClose,
        )
      }
    >
      <TextField
        testID="note-text"
        multiline
        autoFocus
        label={t('campaign.note.title')}
        placeholder={t('campaign.note.placeholder')}
        value={text}
        error={excessCount > 0 ? t('campaign.note.tooLong', { count: excessCount }) : undefined}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
