import { compact } from 'es-toolkit';
import { t } from 'i18next';

import type { RegenerationForecast } from '@editing/regenerationForecast';
import { requestConfirmation } from '@store/dialogStore';

import { formatNames } from './messages';

/** Says what Re-place will replace, keep and remove, and asks whether to go on. */
export function confirmRegeneration({
  keptCount,
  lostEntities,
}: RegenerationForecast): Promise<boolean> {
  const lostNames = lostEntities.map(({ name }) => name);
  const annotatedNames = lostEntities.filter(({ note }) => note).map(({ name }) => name);
  const paragraphs = compact([
    t('editing.regenerate.replaces'),
    keptCount > 0 && t('editing.regenerate.keeps', { count: keptCount }),
    lostNames.length > 0 && t('editing.regenerate.loses', { names: formatNames(lostNames) }),
    annotatedNames.length > 0 &&
      t('editing.regenerate.losesNotes', { names: formatNames(annotatedNames) }),
    t('editing.regenerate.canUndo'),
  ]);
  return requestConfirmation({
    title: t('editing.regenerate.confirmTitle'),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('editing.regenerate.confirm'),
    isDestructive: lostNames.length > 0,
  });
}
