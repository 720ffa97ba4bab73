import { compact } from 'es-toolkit';
import { t } from 'i18next';

import { listConsequences, type Consequence } from '@editing/consequences';
import type { RegionOperation } from '@editing/operations';
import type { Refusal } from '@editing/refusal';
import { getCountyOwners, getUnit } from '@model/ownership';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { formatNames, getRefusalMessage } from '../messages';

export interface EditFeedback {
  message: string;
  tone: 'success' | 'warning' | 'danger';
}

/** Paint has no sentence of its own: the map shows its result. */
function describeResult(
  before: WorldMap,
  after: WorldMap,
  { type, payload }: RegionOperation,
): string | undefined {
  const getName = (unitId: number): string =>
    getUnit(before.politics, payload.unitLevel, unitId).name;
  switch (type) {
    case 'merge':
      return t('editing.regions.results.merge', {
        name: getName(payload.sourceId),
        otherName: getName(payload.targetId),
      });
    case 'remove':
      return t('editing.regions.results.remove', { name: getName(payload.unitId) });
    case 'split': {
      const { seatCountyId } = getUnit(after.politics, payload.unitLevel, payload.unitId);
      const { country, province } = getCountyOwners(after.politics, seatCountyId);
      return t('editing.regions.results.split', {
        name: getName(payload.unitId),
        otherName: payload.unitLevel === 'province' ? country.name : province.name,
      });
    }
    case 'paint':
      return undefined;
  }
}

function describeConsequence({ kind, names, otherName = '' }: Consequence): string {
  return t(`editing.regions.consequences.${kind}`, { names: formatNames(names), otherName });
}

/** What to tell the user about an operation; undefined when there is nothing to add to the map. */
export function describeEdit(
  before: WorldMap,
  after: WorldMap,
  operation: RegionOperation,
  { isPlayerView }: ViewSettings,
): EditFeedback | undefined {
  const consequences = listConsequences(before, after, operation).filter(
    ({ kind }) => !isPlayerView || kind !== 'noteTransferred',
  );
  const sentences = compact([
    describeResult(before, after, operation),
    ...consequences.map(describeConsequence),
  ]);
  if (sentences.length === 0) return undefined;
  const isWarning = consequences.some(({ kind }) => kind !== 'capitalChanged');
  return { message: sentences.join('\n'), tone: isWarning ? 'warning' : 'success' };
}

/** In player view, the message does not reveal that a note exists. */
export function describeRefusal(refusal: Refusal, { isPlayerView }: ViewSettings): EditFeedback {
  const isReasonHidden = isPlayerView && refusal.reason === 'notesTooLong';
  const message = isReasonHidden ? t('editing.regions.needsFullView') : getRefusalMessage(refusal);
  return { message, tone: 'danger' };
}
