import type { campaign as english } from '../en/campaign';
import type { Translation } from '../translation';

export const campaign: Translation<typeof english> = {
  hint: '지도를 길게 누르면 도시나 랜드마크를 추가할 수 있어요.',
  actions: {
    travel: '여정',
    note: '메모',
    move: '옮기기',
    resize: '규모',
    capital: '수도 지정',
    delete: '삭제',
  },
  siteProblems: {
    outsideMap: '지도 바깥이에요.',
    inWater: '정착지는 육지에만 세울 수 있어요.',
    occupied: '그 자리에는 이미 다른 장소가 있어요.',
  },

  add: {
    title: '장소 추가',
    kind: '장소 종류',
    suggest: '다른 이름 추천',
    submit: '추가',
    done: '{{name, particle(pair: 을/를)}} 추가했어요',
  },
  move: {
    title: '{{name}} 옮기기',
    hint: {
      settlement: '옮길 위치를 누르세요. 도로도 함께 이어져요.',
      landmark: '옮길 위치를 누르세요.',
    },
    submit: '여기로 옮기기',
    done: '{{name, particle(pair: 을/를)}} 옮겼어요',
  },
  resize: {
    range: '{{min, number}}부터 {{max, number}}까지의 정수를 입력해 주세요.',
    done: '{{name}}의 규모를 바꿨어요',
  },
  capitalDone: '이제 {{name, particle(pair: 이/가)}} 수도예요',
  delete: {
    title: '{{name, particle(pair: 을/를)}} 삭제할까요?',
    message: {
      capital: '메모와 도로도 함께 사라지고, 국가에서 가장 큰 정착지가 새 수도가 돼요.',
      settlement: '메모와 도로도 함께 사라져요.',
      landmark: '메모도 함께 사라져요.',
    },
    done: '{{name, particle(pair: 을/를)}} 삭제했어요',
  },
  note: {
    title: '메모',
    subtitle: '플레이어 보기에서는 메모가 숨겨져요.',
    placeholder: '누가 다스리나요? 땅속에는 무엇이 있나요?',
    tooLong_other: '메모가 너무 길어요. {{count, number}}자를 줄여 주세요.',
    saved: '메모를 저장했어요',
    removed: '메모를 지웠어요',
  },
  secret: {
    title: '비밀',
    description: '플레이어 보기에서 숨겨요',
    hidden: '플레이어가 볼 수 없게 숨겼어요',
    revealed: '플레이어에게 공개했어요',
  },
  travel: {
    chooseFrom: '출발지를 누르세요.',
    chooseTo: '도착지를 누르세요.',
    from: '출발',
    to: '도착',
    point: '지도 위의 지점',
    swap: '출발지와 도착지 바꾸기',
    modes: { foot: '도보', horse: '말', cart: '수레' },
    days_other: '{{count, number}}일',
    byRoad: '도로 {{distance}}',
    offRoad: '도로 없는 구간 {{distance}}',
    straight: '직선거리 {{distance}}',
    ascent: '오르막 {{height}}',
    noRoad: '두 곳을 잇는 도로가 없어요. 들판을 곧장 가로지를 때 걸리는 시간이에요.',
    noLand: '두 곳을 잇는 도로가 없고, 사이가 물로 막혀 있어요.',
  },
};
