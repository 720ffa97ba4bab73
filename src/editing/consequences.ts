import { union } from 'es-toolkit';

import { getUnitParts } from '@model/adjacency';
import { indexById } from '@model/memoize';
import { getUnit, getUnits } from '@model/ownership';
import { UNIT_LEVELS, type Politics, type UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { getSuccessor, listDissolvedCountries } from './notes';
import type { RegionOperation } from './operations';
import type { PaintPayload } from './paint';
import { getMovedCountyIds, listOwnerIds } from './units';

/** An effect of an operation that the user did not ask for directly, and so is told about. */
export interface Consequence {
  kind: 'disconnected' | 'landTransferred' | 'dissolved' | 'noteTransferred' | 'capitalChanged';
  /** The units that it affects. */
  names: string[];
  /** The country that took the note, or the new capital. */
  otherName?: string;
}

/** The target and the units that gave it counties, where they are now in more pieces. */
function listDisconnectedNames(before: WorldMap, after: WorldMap, payload: PaintPayload): string[] {
  const { unitLevel, targetId, countyIds } = payload;
  return union([targetId], listOwnerIds(before.politics, unitLevel, countyIds))
    .filter((id) => {
      const partCount = getUnitParts(after, unitLevel, id).length;
      return partCount > 1 && partCount > getUnitParts(before, unitLevel, id).length;
    })
    .map((id) => getUnit(after.politics, unitLevel, id).name);
}

function listReceivingCountryNames(before: Politics, after: Politics): string[] {
  return listOwnerIds(after, 'country', getMovedCountyIds(before, after, 'country')).map(
    (id) => getUnit(after, 'country', id).name,
  );
}

function listDissolvedNames(before: Politics, after: Politics, levels: UnitLevel[]): string[] {
  return levels.flatMap((level) => {
    const remainingUnits = indexById(getUnits(after, level));
    return getUnits(before, level)
      .filter(({ id }) => !remainingUnits.has(id))
      .map(({ name }) => name);
  });
}

function listCapitalChanges(before: Politics, after: Politics): Consequence[] {
  return after.countries.flatMap(({ id, name, capitalSettlementId }): Consequence[] => {
    if (indexById(before.countries).get(id)?.capitalSettlementId === capitalSettlementId) return [];
    const capital = after.settlements.find((settlement) => settlement.id === capitalSettlementId);
    return capital ? [{ kind: 'capitalChanged', names: [name], otherName: capital.name }] : [];
  });
}

function listNoteTransfers(before: Politics, after: Politics): Consequence[] {
  return listDissolvedCountries(before, after)
    .filter((country) => country.note)
    .map((country) => ({
      kind: 'noteTransferred',
      names: [country.name],
      otherName: getSuccessor(after, country).name,
    }));
}

export function listConsequences(
  before: WorldMap,
  after: WorldMap,
  { type, payload }: RegionOperation,
): Consequence[] {
  const levelIndex = UNIT_LEVELS.indexOf(payload.unitLevel);
  // Merge and Remove dissolve their own unit on purpose, so only higher levels are news.
  const reportedLevels = UNIT_LEVELS.slice(0, type === 'paint' ? levelIndex + 1 : levelIndex);
  const canTransferUnasked = payload.unitLevel !== 'country' && type !== 'split';
  const consequences: Consequence[] = [
    {
      kind: 'disconnected',
      names: type === 'paint' ? listDisconnectedNames(before, after, payload) : [],
    },
    {
      kind: 'landTransferred',
      names: canTransferUnasked ? listReceivingCountryNames(before.politics, after.politics) : [],
    },
    {
      kind: 'dissolved',
      names: listDissolvedNames(before.politics, after.politics, reportedLevels),
    },
    ...listNoteTransfers(before.politics, after.politics),
    ...listCapitalChanges(before.politics, after.politics),
  ];
  return consequences.filter(({ names }) => names.length > 0);
}
