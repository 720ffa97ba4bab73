import type { GazetteerText } from '@export/gazetteerExport';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import type { UiLanguage } from './languages';

/** The gazetteer is written on the background runtime, which has no i18next. */
export function getGazetteerText(language: UiLanguage): GazetteerText {
  const { gazetteer, terms } = { en, ko, ja }[language];
  return { ...terms, labels: gazetteer };
}
