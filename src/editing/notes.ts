import { MAX_NOTE_LENGTH } from '@model/limits';
import { indexById } from '@model/memoize';
import { countCharacters } from '@model/names';
import { getCountyOwners } from '@model/ownership';
import type { Country, Politics } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { createRefusalError } from './refusal';
import { updateEntity, updatePolitics } from './updates';

export function listDissolvedCountries(before: Politics, after: Politics): Country[] {
  return before.countries.filter(({ id }) => !indexById(after.countries).has(id));
}

/** The country that now holds the seat of a dissolved one. */
export function getSuccessor(politics: Politics, dissolved: Country): Country {
  return getCountyOwners(politics, dissolved.seatCountyId).country;
}

function appendNote(map: WorldMap, dissolved: Country): WorldMap {
  const successor = getSuccessor(map.politics, dissolved);
  const addition = `${dissolved.name}: ${dissolved.note}`;
  const note = successor.note ? `${successor.note}\n\n${addition}` : addition;
  if (countCharacters(note) > MAX_NOTE_LENGTH) {
    throw createRefusalError(
      { reason: 'notesTooLong', entityName: dissolved.name },
      `The notes of countries ${dissolved.id} and ${successor.id} exceed ${MAX_NOTE_LENGTH} characters together`,
    );
  }
  const changes = { note, isUserEdited: true };
  return updatePolitics(map, {
    countries: updateEntity(map.politics.countries, successor.id, changes),
  });
}

/** Appends the note of each country that an edit dissolved to the note of its successor. */
export function transferNotes(before: Politics, map: WorldMap): WorldMap {
  return listDissolvedCountries(before, map.politics)
    .filter((country) => country.note)
    .reduce(appendNote, map);
}
