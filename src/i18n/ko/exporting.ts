import type { exporting as english } from '../en/exporting';
import type { Translation } from '../translation';

export const exporting: Translation<typeof english> = {
  title: '내보내기',
  format: '형식',
  fullView: '전체 보기: 비밀과 메모가 포함돼요.',
  playerView: '플레이어 보기: 비밀과 메모는 빠져요.',
  preparing: '파일을 만드는 중',
  saved: '{{name}} 파일을 저장했어요',
  outOfMemory: '이 크기의 파일을 만들 메모리가 부족해요.',
  png: {
    title: 'PNG 이미지',
    preview: '이미지 미리 보기',
    resolution: '해상도',
    size: '{{style}} · {{width}} × {{height}}픽셀',
    useSmaller: '2×로 바꾸기',
  },
  json: {
    title: 'JSON 데이터',
    nothingChosen: '데이터를 하나 이상 골라 주세요.',
    sections: {
      nations: '국가',
      cities: '도시',
      deposits: '광맥',
      roads: '도로',
      rivers: '강',
      landmarks: '랜드마크',
    },
  },
  more: '다른 형식',
  formats: {
    gazetteer: {
      title: '지명 사전',
      summary: '위키나 메모 앱용 Markdown',
      details: '모든 국가와 주, 도시를 인구, 산업, 메모와 함께 읽기 좋게 정리해요.',
    },
    geoJson: {
      title: 'GeoJSON',
      summary: 'QGIS와 웹 지도용',
      details: '경계와 장소, 강, 도로를 경위도로 담아요. 모든 레이어가 정확히 겹쳐요.',
    },
    heightmapPng: {
      title: '높이 맵',
      summary: '16비트 회색조 PNG',
      details:
        '{{width}} × {{height}}픽셀. 검은색이 가장 낮고 흰색이 가장 높아요. 높이 범위는 파일 이름에 있어요.',
    },
    unityRaw: {
      title: 'Unity 지형',
      summary: '16비트 RAW 높이 맵',
      details:
        '{{width}} × {{height}} 샘플, 리틀 엔디언(바이트 순서 ‘Windows’). 높이 범위는 파일 이름에 있어요.',
    },
    unrealRaw: {
      title: 'Unreal 랜드스케이프',
      summary: '16비트 RAW 높이 맵',
      details: '{{width}} × {{height}} 샘플, 리틀 엔디언. 높이 범위는 파일 이름에 있어요.',
    },
  },
};
