import type { planet as english } from '../en/planet';
import type { Translation } from '../translation';

export const planet: Translation<typeof english> = {
  canvasLabel: '{{name}} 행성. ‘새 지역’을 눌러 일부를 지도로 만들 수 있어요.',
  hint: '끌어서 행성을 돌리고, 자세히 그릴 땅을 눌러 보세요.',
  regionCount_other: '지역 {{count, number}}개',
  projections: { globe: '지구본', flat: '평면 지도' },
  show: {
    globe: '지구본으로 보기',
    flat: '평면 지도로 보기',
    terrain: '지형 보기',
    political: '국가 보기',
    wholePlanet: '행성 전체 보기',
  },
  toolbar: { newRegion: '새 지역', regions: '지역 목록' },
  frame: {
    submit: '상세 지도 만들기',
    shrink: '범위 줄이기',
    enlarge: '범위 넓히기',
    remove: '범위 선택 취소',
    status: {
      free: '끌어서 옮기고, 모서리로 크기를 바꿔요.',
      snapped: '옆 지역에 맞췄어요. 두 지도가 이어져요.',
      overlapping: '{{name, particle(pair: 와/과)}} 겹쳐요. 땅은 같지만 도시는 따로 만들어져요.',
      tooLittleLand: '땅이 너무 적어요. 해안 쪽으로 옮겨 주세요.',
      nearPole: '극지방에 너무 가까워요. 적도 쪽으로 옮겨 주세요.',
    },
  },
  regions: {
    width: '너비 {{distance}}',
    emptyTitle: '아직 지역이 없어요',
    emptyMessage: '행성의 일부를 골라 골짜기와 도시, 도로까지 담은 상세 지도를 만들어 보세요.',
  },
};
