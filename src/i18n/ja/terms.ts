import type { terms as english } from '../en/terms';
import type { Translation } from '../translation';

export const terms: Translation<typeof english> = {
  entityKinds: {
    country: '国',
    province: '州',
    commandery: '郡',
    settlement: '集落',
    landmark: 'ランドマーク',
    deposit: '鉱床',
    river: '川',
    lake: '湖',
    range: '山脈',
    sea: '海',
  },
  settlementKinds: {
    capital: '首都',
    city: '都市',
    town: '町',
    village: '村',
  },
  landmarkKinds: {
    ruin: '遺跡',
    castle: '城',
    tower: '塔',
    cave: '洞窟',
    temple: '神殿',
    battlefield: '古戦場',
    lair: '巣窟',
  },
  depositKinds: {
    gold: '金',
    silver: '銀',
    iron: '鉄',
    gem: '宝石',
  },
  economies: {
    farming: '農業',
    fishing: '漁業',
    trade: '交易',
    mining: '鉱業',
  },
  styles: {
    political: '政治地図',
    blank: '白地図',
    terrain: '地形',
    geology: '地質',
    sepia: 'セピア',
  },
  zoomLevels: {
    overview: '全体',
    regional: '地方',
    detail: '詳細',
    village: '村',
  },
};
