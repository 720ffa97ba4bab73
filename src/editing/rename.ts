import { getEntities, type NamedEntityKind } from '@model/entities';
import { MAX_NAME_LENGTH } from '@model/limits';
import { findNameProblem, normalizeName, type NameProblem } from '@model/names';
import type { EntityRef, WorldMap } from '@model/worldMap';

import { createRefusalError } from './refusal';
import { updateEntity, updatePolitics, updateTerrain } from './updates';

export interface RenamePayload {
  unitLevel: NamedEntityKind;
  unitId: number;
  name: string;
  /** A country's new colour, as `#rrggbb`. Other entities have none. */
  color?: string;
}

const PROBLEM_DESCRIPTIONS: Record<NameProblem, string> = {
  empty: 'is empty',
  tooLong: `exceeds ${MAX_NAME_LENGTH} characters`,
  duplicate: 'is a duplicate within its level',
};

/** The names that the entity may not take: those of the other entities of its kind. */
export function listOtherNames(map: WorldMap, { kind, id }: EntityRef<NamedEntityKind>): string[] {
  const names: string[] = [];
  getEntities(map, kind).forEach((entity) => {
    if (entity.id !== id && entity.name !== undefined) names.push(entity.name);
  });
  return names;
}

function writeName(map: WorldMap, { unitLevel, unitId: id, name, color }: RenamePayload): WorldMap {
  const { terrain, landmarks } = map;
  const { countries, provinces, commanderies, settlements } = map.politics;
  const changes = { name, isUserEdited: true };
  switch (unitLevel) {
    case 'country': {
      const countryChanges = color ? { ...changes, color: color.toLowerCase() } : changes;
      return updatePolitics(map, { countries: updateEntity(countries, id, countryChanges) });
    }
    case 'province':
      return updatePolitics(map, { provinces: updateEntity(provinces, id, changes) });
    case 'commandery':
      return updatePolitics(map, { commanderies: updateEntity(commanderies, id, changes) });
    case 'settlement':
      return updatePolitics(map, { settlements: updateEntity(settlements, id, changes) });
    case 'landmark':
      return { ...map, landmarks: updateEntity(landmarks, id, { name }) };
    case 'river':
      return updateTerrain(map, { rivers: updateEntity(terrain.rivers, id, { name }) });
    case 'lake':
      return updateTerrain(map, { lakes: updateEntity(terrain.lakes, id, { name }) });
    case 'range':
    case 'sea':
      return updateTerrain(map, { features: updateEntity(terrain.features, id, { name }) });
  }
}

/** Stores the normalized name, and marks a unit or settlement as one that Re-place keeps. */
export function renameEntity(map: WorldMap, payload: RenamePayload): WorldMap {
  const { unitLevel: kind, unitId: id } = payload;
  if (!getEntities(map, kind).some((entity) => entity.id === id)) {
    throw createRefusalError({ reason: 'unknownEntity' }, `No ${kind} has id ${id}`);
  }
  const name = normalizeName(payload.name);
  const problem = findNameProblem(name, listOtherNames(map, { kind, id }));
  if (problem) {
    throw createRefusalError(
      { reason: problem },
      `Cannot rename ${kind} ${id}: name "${name}" ${PROBLEM_DESCRIPTIONS[problem]}`,
    );
  }
  return writeName(map, { ...payload, name });
}
