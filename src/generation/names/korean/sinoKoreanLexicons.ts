import type { Lexicon } from '../lexicon';

/** The endings of Sino-Korean place names. Each culture replaces some with its own. */
const COMMON_PATTERNS = {
  country: '*국 *_왕국',
  province: '*도',
  commandery: '*군',
  city: '* *성',
  town: '* * *읍 *원',
  village: '*리 *리 *촌 *촌 *동 *평 *곡 *골 *마을 *말 *들',
  mouth: '*포 *진',
  harbor: '*포 *항 *곶',
  ford: '*진 *나루 *탄 *천',
  lakeside: '*담 *포',
  oasis: '*정 *천',
  mine: '*_광산 *_광산촌',
  hill: '*령 *대 *치 *관',
  forest: '*림 *곡',
  properNoun: '*',
  qualifiers: '상* 하* 동* 서* 남* 북* 신* 내* 외*',
};

/** Frost, iron and northern birds, with the endings of frontier garrisons. */
export const FRONTIER: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `설한 설봉 설원 설령 한월 한천 한림 백설 백랑 백야 백암 북령 북원 북청 삭풍 삭녕 상백 빙옥
    현무 현암 현철 흑림 흑수 철령 철옹 철마 은령 은설 웅산 웅진 낭림 응봉 무령 진북 안변 회령
    온성 경흥 벽동 창성 후창 장진 풍산 갑령 강계 초산 운총 혜령 동림 서빙 설악 한령 백령 은랑
    북설 현랑`,
  countryStems: '설한 설원 한월 백랑 북연 삭녕 현무 현철 흑수 은령 무령 진북 대설 백야',
  country: '*국 *_제국',
  commandery: '*진관 *군',
  city: '*성 *부',
  town: '* *보 *영 *관',
  village: '*둔 *리 *리 *채 *참 *덕 *평 *동 *곡 *촌 *골',
};

/** Virtues and good omens, with the endings of an old court. */
export const COURT: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `경덕 경원 경화 광덕 광릉 덕양 덕원 덕흥 명덕 명원 문덕 문창 보령 보은 선덕 선화 숭덕 숭인
    순안 순흥 승평 안덕 안흥 연경 영덕 영창 예안 예원 의령 의흥 인덕 인화 장락 장경 정안 창녕
    창덕 태안 태화 태흥 평원 함양 함덕 현덕 홍경 홍인 화령 효령 흥덕 흥례 희원 가례 건원 정덕
    영흥 연흥`,
  countryStems: '경화 광덕 대연 명원 선화 숭인 승평 연경 영창 예원 장락 태화 홍경 건원',
  country: '*국 *_제국 *_왕조',
  province: '*도 *부',
  commandery: '*군',
  city: '*경 *성 *',
};

/** Flowers and orchards. */
export const GARDEN: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `매화 매원 매향 난향 국향 죽림 죽향 연화 연향 도화 도원 이화 행화 앵화 목련 모란 작약 동백
    부용 자미 자란 홍매 홍련 백련 백화 청매 청란 옥매 옥란 금란 금화 화양 화림 화순 방초 향림
    향원 춘양 유림 계화 계림 단풍 단향 송화 송향 녹양 녹원 채화 영란 설매 방림 난정 유원 춘원
    소하 운란`,
  countryStems: '매향 난향 연화 도원 이화 부용 자란 홍련 백련 청란 옥란 금란 화양 단향',
  country: '*국 *_공국',
  province: '*주',
  commandery: '*군',
  town: '* *원 *각 *읍',
  village: '*리 *리 *촌 *원 *정 *동 *평 *곡 *골 *마을',
};

/** Sun, moon and stars. */
export const CELESTIAL: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `월영 월하 월명 월계 월성 명월 신월 청월 은월 은하 은한 성하 성운 성광 성류 칠성 삼태 북두
    천궁 천류 천랑 천추 천선 천기 옥형 요광 자하 자운 채운 백운 청운 비운 운학 일영 조양 석양
    여명 효성 효월 광한 태백 태미 금성 유성 혜성 창천 벽공 남두 직녀 견우 항아 명하 서광 운월
    은성 소월`,
  countryStems: '월영 월하 은월 은한 성하 천궁 천랑 요광 자하 채운 여명 효월 태미 창천',
  country: '*국 *_신국 *_왕국',
  province: '*부',
  commandery: '*군',
  city: '*궁 *성 *경',
  town: '* *대 *단 *루',
};

/** Crags, pines and the beasts of the mountains. */
export const HIGHLAND: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `청암 청학 청송 청룡 백학 백호 백록 황룡 흑룡 비룡 와룡 용문 용암 용두 호암 호계 봉황 봉암
    봉래 학림 학성 송암 송악 송학 운암 운악 운문 석문 석림 석계 옥계 옥룡 금오 금학 금강 구룡 구암
    기린 녹문 마령 검단 검암 도봉 천마 천주 천왕 영취 영암 오봉 삼악 팔봉 만덕 태악 고령 단양 적성`,
  countryStems: '청학 청룡 백록 황룡 비룡 용문 봉래 송악 운악 옥룡 금오 기린 천마 태악',
  province: '*주',
  city: '*성 *산성',
  town: '* *관 *읍 *채',
};

/** Waves, pearls and clear water. */
export const WATERSIDE: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `청해 청파 청류 청담 벽파 벽해 벽계 창해 창랑 은파 은린 은호 금파 금린 금사 옥파 옥류 옥천
    백사 백구 백로 명사 명주 진주 산호 해월 해송 해룡 해령 해연 수연 녹수 녹파 연파 하연 하림
    강월 호연 호림 낙월 조운 풍랑 순풍 만경 만리 망해 아란 수운 청호 벽수 해랑 유파 은해 옥해`,
  countryStems: '청해 청파 벽해 창랑 은파 은린 금린 옥류 해월 해연 은해 연파 만경 아란',
  country: '*국 *_연맹 *_왕국',
  province: '*도',
  city: '* *부 *성',
  town: '* *창 *장 *읍',
};

/** Sand, sun and caravan goods. */
export const CARAVAN: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `적하 적령 적암 적연 홍사 홍염 홍옥 황사 황옥 황원 금천 금령 금주 은사 은천 염천 염호 화염
    화주 열풍 양관 옥문 옥수 감천 감로 주천 월아 월천 누란 소륵 낙타 천축 마노 비취 청금 향로
    몰약 주작 낙일 서역 풍사 고월 금류 적운 홍운 황령 낙양 적월 화령 금봉 사란 홍원 단하`,
  countryStems: '적하 적연 홍염 홍옥 금령 적월 감로 월아 누란 소륵 비취 청금 주작 낙일',
  country: '*국 *_왕국',
  province: '*주',
  commandery: '*군',
  city: '*성 *부',
  town: '* *관 *역참 *장',
  village: '*정 *참 *촌 *막 *둔 *리 *원 *평 *곡 *마을',
};

/** Jade, bamboo and warm rain. */
export const RAINLAND: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `취죽 취림 취운 취옥 취연 녹우 녹죽 청죽 청우 청람 자죽 감우 세우 연우 운우 우림 무림 무릉
    남화 남령 남풍 훈풍 온화 온정 파초 침향 백단 자단 앵무 채홍 채봉 금봉 옥봉 비봉 난봉 수림
    상춘 장춘 영춘 가릉 나란 가야 도솔 수미 취봉 녹연 벽운 남림 우담 향운 취령 죽운 청화 운림
    옥림 남봉`,
  countryStems: '취운 취옥 청람 연우 무릉 남화 침향 자단 채홍 상춘 가릉 나란 도솔 수미',
  province: '*부',
  commandery: '*군',
  town: '* *사 *원 *읍',
  village: '*리 *촌 *암 *장 *동 *전 *평 *곡 *정 *당 *탑 *루',
};
