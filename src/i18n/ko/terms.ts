import type { terms as english } from '../en/terms';
import type { Translation } from '../translation';

export const terms: Translation<typeof english> = {
  entityKinds: {
    country: '국가',
    province: '주',
    commandery: '군',
    settlement: '정착지',
    landmark: '랜드마크',
    deposit: '광맥',
    river: '강',
    lake: '호수',
    range: '산맥',
    sea: '바다',
  },
  settlementKinds: {
    capital: '수도',
    city: '도시',
    town: '소도시',
    village: '마을',
  },
  landmarkKinds: {
    ruin: '유적',
    castle: '성',
    tower: '탑',
    cave: '동굴',
    temple: '신전',
    battlefield: '전장',
    lair: '소굴',
  },
  depositKinds: {
    gold: '금',
    silver: '은',
    iron: '철',
    gem: '보석',
  },
  economies: {
    farming: '농업',
    fishing: '어업',
    trade: '교역',
    mining: '광업',
  },
  styles: {
    political: '정치 지도',
    blank: '백지도',
    terrain: '지형',
    geology: '지질',
    sepia: '세피아',
  },
  zoomLevels: {
    overview: '전체',
    regional: '지역',
    detail: '상세',
    village: '마을',
  },
};
