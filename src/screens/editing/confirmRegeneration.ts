import { compact } from 'es-toolkit';
import { t } from 'i18next';

import type { RegenerationForecast } from '@editing/regenerationForecast';
import type { ViewSettings } from '@model/viewSettings';
import { requestConfirmation } from '@store/dialogStore';

import { formatNames } from './messages';

/** In player view the sentence is the same whether or not a note exists. */
function describeLostNotes(
  lostEntities: RegenerationForecast['lostEntities'],
  { isPlayerView }: ViewSettings,
): string | undefined {
  if (isPlayerView) return t('editing.regenerate.losesAnyNotes');
  const names = lostEntities.filter(({ note }) => note).map(({ name }) => name);
  if (names.length === 0) return undefined;
  return t('editing.regenerate.losesNotes', { names: formatNames(names) });
}

/** Says what Re-place will replace, keep and remove, and asks whether to go on. */
export function confirmRegeneration(
  { keptCount, lostEntities }: RegenerationForecast,
  viewSettings: ViewSettings,
): Promise<boolean> {
  const lostNames = lostEntities.map(({ name }) => name);
  const paragraphs = compact([
    t('editing.regenerate.replaces'),
    keptCount > 0 && t('editing.regenerate.keeps', { count: keptCount }),
    lostNames.length > 0 && t('editing.regenerate.loses', { names: formatNames(lostNames) }),
    lostNames.length > 0 && describeLostNotes(lostEntities, viewSettings),
    t('editing.regenerate.canUndo'),
  ]);
  return requestConfirmation({
    title: t('editing.regenerate.confirmTitle'),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('editing.regenerate.confirm'),
    isDestructive: lostNames.length > 0,
  });
}
