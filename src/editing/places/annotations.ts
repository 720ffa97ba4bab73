import type { EntityRef, WorldMap } from '@model/worldMap';

import { updateEntity, updatePolitics, updateTerrain } from '../updates';

export type NoteRef = EntityRef<'country' | 'settlement' | 'landmark'>;
export type SecretRef = EntityRef<'landmark' | 'deposit'>;

/** The stored form of a typed note: NFC, trimmed, with Unix line endings. */
export function normalizeNote(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** An empty `text` removes the note. */
export function setNote(map: WorldMap, { kind, id }: NoteRef, text: string): WorldMap {
  const note = normalizeNote(text) || undefined;
  const changes = { note, isUserEdited: true };
  switch (kind) {
    case 'country':
      return updatePolitics(map, { countries: updateEntity(map.politics.countries, id, changes) });
    case 'settlement':
      return updatePolitics(map, {
        settlements: updateEntity(map.politics.settlements, id, changes),
      });
    case 'landmark':
      return { ...map, landmarks: updateEntity(map.landmarks, id, { note }) };
  }
}

export function setSecret(map: WorldMap, { kind, id }: SecretRef, isSecret: boolean): WorldMap {
  if (kind === 'landmark')
    return { ...map, landmarks: updateEntity(map.landmarks, id, { isSecret }) };
  return updateTerrain(map, { deposits: updateEntity(map.terrain.deposits, id, { isSecret }) });
}
