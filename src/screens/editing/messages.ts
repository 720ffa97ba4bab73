import { t } from 'i18next';

import type { Refusal } from '@editing/refusal';

const MAX_LISTED_NAMES = 6;

export function formatNames(names: readonly string[]): string {
  const listed = names.slice(0, MAX_LISTED_NAMES).join(t('common.listSeparator'));
  const count = names.length - MAX_LISTED_NAMES;
  return count > 0 ? t('editing.moreNames', { names: listed, count }) : listed;
}

export function getRefusalMessage({ reason, entityName }: Refusal): string {
  if (reason === 'empty' || reason === 'tooLong' || reason === 'duplicate') {
    return t(`errors.name.${reason}`);
  }
  return t(`editing.refusals.${reason}`, { name: entityName ?? '' });
}

/** A change of sea level with its sign, such as "+40 m". */
export function formatLevelChange(meters: number): string {
  const value = meters > 0 ? `+${meters}` : String(meters).replace('-', '−');
  return t('editing.seaLevel.meters', { value });
}
