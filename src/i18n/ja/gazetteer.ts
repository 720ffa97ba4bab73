import type { gazetteer as english } from '../en/gazetteer';
import type { Translation } from '../translation';

export const gazetteer: Translation<typeof english> = {
  capital: '首都',
  population: '人口',
  area: '面積',
  economy: '主な産業',
  mines: '鉱山',
  flooded: '水没',
  landmarks: 'ランドマーク',
};
