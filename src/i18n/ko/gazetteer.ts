import type { gazetteer as english } from '../en/gazetteer';
import type { Translation } from '../translation';

export const gazetteer: Translation<typeof english> = {
  capital: '수도',
  population: '인구',
  area: '면적',
  economy: '주요 산업',
  mines: '광산',
  flooded: '물에 잠김',
  landmarks: '랜드마크',
};
