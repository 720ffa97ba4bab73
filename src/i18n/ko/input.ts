import type { input as english } from '../en/input';
import type { Translation } from '../translation';

export const input: Translation<typeof english> = {
  source: {
    intro: {
      outline: '해안선을 준비해 주세요. 그 모양 그대로 땅이 솟아올라요.',
      fromMap: '색이 칠해진 지도를 고르세요. 바다, 육지, 산을 읽어 그린 그대로 만들어요.',
    },
    resume: { title: '이어서 하기', description: '작업하던 해안선이 남아 있어요.' },
    photos: { title: '사진 선택', description: '종이에 그린 해안선의 사진이나 스캔을 불러와요.' },
    image: { title: '이미지 선택', description: '채색 지도, 지도책, 스크린샷을 불러와요.' },
    camera: { title: '사진 촬영', description: '종이를 평평하게 놓고 위에서 찍으세요.' },
    draw: { title: '직접 그리기', description: '손가락으로 해안선을 그려요.' },
    opening: '이미지를 여는 중…',
    privacy: '땅의 모양만 저장하고 이미지는 저장하지 않아요.',
    denied: {
      camera:
        '지도를 촬영하려면 카메라 권한이 필요해요. 설정에서 허용하거나 다른 방법으로 시작하세요.',
      photos:
        '이미지를 열려면 사진 접근 권한이 필요해요. 설정에서 허용하거나 다른 방법으로 시작하세요.',
    },
    openSettings: '설정 열기',
    replaceTitle: '새로 시작할까요?',
    replaceMessage: '작업하던 해안선이 사라져요.',
    replace: '새로 시작',
  },
  crop: {
    title: '자르기',
    subtitle: '모서리를 끌어 지도에 맞추세요',
    rotate: '시계 방향으로 회전',
    shape: '자르기 모양',
    whole: '이미지 전체',
    mapShaped: '지도에 꽉 차게',
    result: '지도에 놓인 이미지의 모습',
    note: '이미지 비율은 그대로 유지하고, 남는 곳은 바다로 채워요.',
    edges: {
      left: '왼쪽 가장자리',
      top: '위쪽 가장자리',
      right: '오른쪽 가장자리',
      bottom: '아래쪽 가장자리',
    },
    next: '다음',
    busy: { outline: '해안선을 찾는 중…', fromMap: '색을 읽는 중…' },
    replaceTitle: '새로 자른 이미지를 쓸까요?',
    replaceMessage: '해안선을 다시 찾으며, 다듬은 내용은 사라져요.',
    replace: '새로 자르기',
  },
  detection: {
    touchUp: '다듬기',
    reset: '자동 결과로 되돌리기',
    failed: '해안선을 갱신하지 못했어요.',
    touchUpsReplaced:
      '다듬은 내용이 새 결과로 바뀌었어요. 다듬기 화면에서 실행 취소하면 되살릴 수 있어요.',
  },
  threshold: {
    title: '해안선 찾기',
    subtitle: '초록은 육지, 파랑은 바다예요',
    threshold: '임계값',
    gapWidth: '틈 메우기',
    hint: '육지가 빠졌나요? 임계값을 낮추거나 틈을 더 메워 보세요.',
  },
  legend: {
    title: '색 맞추기',
    subtitles: {
      sea: '지도를 눌러 바다 색을 추가하세요',
      land: '지도를 눌러 육지 색을 추가하세요',
      mountain: '지도를 눌러 산 색을 추가하세요',
    },
    classes: { sea: '바다', land: '육지', mountain: '산' },
    classPicker: '색의 종류',
    empty: {
      sea: '아직 바다 색이 없어요.',
      land: '아직 육지 색이 없어요.',
      mountain: '선택 사항이에요. 비워 두면 판의 움직임이 산맥을 만들어요.',
    },
    missing: { sea: '계속하려면 바다 색을 추가하세요.', land: '계속하려면 육지 색을 추가하세요.' },
    removeSample: '{{position}}번 색 {{color}} 삭제',
    showPicture: '원본 이미지 보기',
    hint: '누른 채 움직이면 돋보기로 고를 수 있어요. 색 견본을 누르면 삭제돼요.',
  },
  editor: {
    drawTitle: '해안선 그리기',
    toolPicker: '도구',
    tools: { pen: '펜', eraser: '지우개', fill: '채우기', mountain: '산' },
    subtitles: {
      pen: '선을 이어 닫으면 육지가 돼요',
      eraser: '만, 호수, 해협을 파내세요',
      fill: '바꿀 영역을 누르세요',
      mountain: '육지 위에 산맥을 칠하세요',
    },
    sizePicker: '붓 굵기',
    sizes: { fine: '가늘게', medium: '보통', broad: '굵게' },
    fillNote: '육지는 바다로, 바다는 육지로 바뀌어요.',
    invert: '육지와 바다 뒤바꾸기',
    hint: '두 손가락으로 확대하고 이동할 수 있어요.',
  },
  mask: {
    canvas: '육지와 바다 미리 보기',
    fit: '화면에 맞추기',
    updating: '해안선을 갱신하는 중…',
    shares: '육지 {{land}} · 바다 {{sea}}',
    tooLittleLand: '육지가 지도의 {{share}} 이상이어야 해요.',
    tooLittleSea: '바다가 지도의 {{share}} 이상이어야 해요.',
  },
};
