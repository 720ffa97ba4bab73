import { i18n } from '@i18n/i18n';
import type { MapProject } from '@model/project';
import { requestChoice } from '@store/dialogStore';
import { deleteProject, duplicateProject, useLibraryStore } from '@store/libraryStore';
import { showErrorToast, showToast } from '@store/toastStore';

import { countRegions, getCopyName } from './libraryQueries';

/** Duplicates the map under an unused name. */
export async function duplicateMap(project: MapProject): Promise<void> {
  const usedNames = useLibraryStore.getState().projects.map(({ name }) => name);
  const name = getCopyName(project.name, i18n.t('library.actions.copySuffix'), usedNames);
  await duplicateProject(project.id, name);
  showToast({ message: i18n.t('library.actions.duplicated', { name }), tone: 'success' });
}

function requestDeleteOptions(
  id: string,
  name?: string,
): Promise<{ keepRegions: boolean } | undefined> {
  const { t } = i18n;
  const title = name ? t('library.delete.title', { name }) : t('library.delete.unnamedTitle');
  // The regions of a damaged planet are always kept.
  const regionCount = name ? countRegions(useLibraryStore.getState().projects, id) : 0;
  if (regionCount === 0) {
    return requestChoice({
      title,
      message: t('library.delete.message'),
      choices: [{ value: { keepRegions: false }, label: t('common.delete'), variant: 'danger' }],
    });
  }
  return requestChoice<{ keepRegions: boolean }>({
    title,
    message: t('library.delete.planetMessage', { count: regionCount }),
    choices: [
      { value: { keepRegions: true }, label: t('library.delete.keepRegions'), variant: 'danger' },
      { value: { keepRegions: false }, label: t('library.delete.withRegions'), variant: 'danger' },
    ],
  });
}

/**
 * Asks first, and for a planet whether to keep its regions. A damaged map has no `name`.
 * Returns whether the map was deleted.
 */
export async function confirmAndDeleteMap(id: string, name?: string): Promise<boolean> {
  const options = await requestDeleteOptions(id, name);
  if (!options) return false;
  try {
    await deleteProject(id, options);
    showToast({ message: i18n.t('library.delete.done'), tone: 'success' });
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
