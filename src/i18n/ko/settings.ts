import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '설정',
  subtitle: '랜드폴드를 나에게 맞게',
  sections: { language: '언어', preferences: '사용 환경', storage: '저장 공간', app: '앱' },
  uiLanguage: '앱 언어',
  nameLanguage: '지명 언어',
  nameLanguageDescription: '새 지도에 기본으로 적용돼요.',
  theme: '테마',
  themes: { system: '시스템', light: '라이트', dark: '다크' },
  distanceUnit: '거리 단위',
  haptics: '햅틱',
  hapticsDescription: '누를 때 가볍게 진동해요.',
  storageUsed: '사용 중인 공간',
  storageUnknown: '확인할 수 없음',
  storageNote: '지도는 이 기기에만 저장돼요. 소중한 지도는 백업해 두세요.',
  about: {
    title: '앱 정보',
    version: '버전 {{version}}',
    privacy:
      '랜드폴드는 인터넷 없이 작동해요. 계정이 필요 없고, 직접 공유하지 않는 한 아무것도 전송하지 않아요.',
    licenses: '라이선스',
    mapFont: '지도 글꼴',
    libraries: '오픈 소스 라이브러리',
    licensedUnder: '라이선스: {{license}}',
  },
  crashReport: {
    row: '최근 오류 보고서 보내기',
    title: '오류 보고서',
    explanation: '아래 내용만 전송돼요. 직접 입력한 이름과 메모, 이미지는 들어 있지 않아요.',
    send: '이메일로 보내기',
    subject: '랜드폴드 오류 보고서',
    body: '오류 보고서를 첨부합니다. 오류가 났을 때 하던 작업:',
    noAccount:
      '이 기기에 설정된 메일 계정이 없어요. 보고서는 보관해 두었으니 나중에 보낼 수 있어요.',
  },
  recovery: {
    title: '예상치 못한 오류가 났어요',
    message:
      '화면을 표시하지 못했어요. 저장한 지도는 안전해요. 설정에서 오류 보고서를 확인하고 이메일로 보낼 수 있어요.',
    restart: '보관함으로 돌아가기',
  },
};
