import type { gazetteer as english } from '../en/gazetteer';
import type { Translation } from '../translation';

export const gazetteer: Translation<typeof english> = {
  capital: '수도',
  population: '인구',
  area: '면적',
  economy: '주요 산업',
  mines: '광물',
  flooded: '수몰됨',
  landmarks: '명소',
};
