import { deburr, orderBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { MAX_NAME_LENGTH } from '@model/limits';
import { countCharacters, getNameKey, normalizeName } from '@model/names';
import type { MapProject } from '@model/project';
import type { LibrarySort } from '@store/settingsStore';

/** A map with the line that says what kind it is: its mode or, for a region, its planet. */
export interface LibraryEntry {
  project: MapProject;
  kindLabel: string;
}

export function createEntries(t: TFunction, projects: MapProject[]): LibraryEntry[] {
  const namesById = new Map(projects.map(({ id, name }) => [id, name]));
  const modeLabels = t('common.modes', { returnObjects: true });
  return projects.map((project) => {
    const planet = project.parentPlanetId && namesById.get(project.parentPlanetId);
    const kindLabel = planet ? t('library.regionOf', { planet }) : modeLabels[project.mode];
    return { project, kindLabel };
  });
}

/** Folds case, accents and width. Hangul decomposes, so a half-typed syllable matches too. */
function getSearchKey(text: string): string {
  return getNameKey(deburr(text.normalize('NFKD')));
}

/** The entries whose name, kind or seed contains every word of `query`. */
export function searchEntries(entries: LibraryEntry[], query: string): LibraryEntry[] {
  const words = getSearchKey(query).match(/\S+/g);
  if (!words) return entries;
  return entries.filter(({ project, kindLabel }) => {
    const key = getSearchKey(`${project.name} ${kindLabel} ${project.params.seed}`);
    return words.every((word) => key.includes(word));
  });
}

/** Names sort in the alphabetical order of `language`; dates sort newest first. */
export function sortProjects(
  projects: MapProject[],
  sort: LibrarySort,
  language: string,
): MapProject[] {
  if (sort !== 'name') return orderBy(projects, [sort], ['desc']);
  const collator = new Intl.Collator(language, { numeric: true });
  return [...projects].sort((first, second) => collator.compare(first.name, second.name));
}

export function countRegions(projects: MapProject[], planetId: string): number {
  return projects.filter(
    ({ parentPlanetId, status }) => parentPlanetId === planetId && status === 'ready',
  ).length;
}

/** The first unused one of "Name copy", "Name copy 2"…, shortened to the name length limit. */
export function getCopyName(name: string, copySuffix: string, usedNames: string[]): string {
  const usedKeys = new Set(usedNames.map(getNameKey));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? copySuffix : `${copySuffix} ${copyNumber}`;
    const stem = Array.from(name).slice(0, MAX_NAME_LENGTH - countCharacters(suffix));
    const copyName = normalizeName(stem.join('') + suffix);
    if (!usedKeys.has(getNameKey(copyName))) return copyName;
  }
}
