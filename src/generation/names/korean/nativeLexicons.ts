import type { Lexicon } from '../lexicon';

/** The endings of native Korean place names. Each culture replaces some with its own. */
const COMMON_PATTERNS = {
  country: '*국 *_왕국',
  province: '*도',
  commandery: '*고을',
  city: '*성 *벌',
  town: '*벌 *장터 *거리 *들 *터',
  village: '*골 *말 *마을 *실 *뜸 *밭 *울 *목 *바위 *모루 *뜰 *배미',
  mouth: '*포 *어귀',
  harbor: '*포 *곶 *구미 *포구',
  ford: '*나루 *여울 *내 *다리',
  lakeside: '*못 *못골',
  oasis: '*샘 *우물',
  mine: '*쇠골 *쇠터 *_광산',
  hill: '*재 *뫼 *고개 *마루',
  forest: '*숲 *숲골',
  properNoun: '*',
  qualifiers: '윗* 아랫* 새* 큰* 작은* 안* 바깥* 건넛* 뒷*',
};

/** The trees and animals around a farming village. */
export const FARMLAND: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `버들 느티 싸리 갈대 찔레 억새 머루 다래 으름 오디 살구 능금 보리 메밀 모시 부들 창포 달래
    냉이 도라지 나리 패랭이 노루 사슴 여우 수달 까치 제비 두루미 기러기 소쩍 뜸북 솔개 황새
    꾀꼬리 부엉 밤 솔 곰 범 돌 느릅 박달 자작 물푸레 개암 도토리 아람 두레 방아 너른 한 대숲
    매화`,
  countryStems: '가람 누리 한울 나래 다솜 아람 가온 라온 도담 한결 새라 늘봄 온누리 다온',
  province: '*땅',
};

/** Weather and the night sky. */
export const SKYLAND: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `달 별 해 노을 구름 안개 이슬 서리 눈꽃 바람 하늬 높새 마파람 새벽 아침 햇살 햇귀 달빛 별빛
    달무리 샛별 살별 미리내 무지개 여우비 가랑비 단비 우레 번개 그믐 보름 어스름 온달 반달 으뜸 미르
    나린 아라 윤슬 너울 물결 여름 가을 겨울 봄 푸른 하얀 검은 붉은 고운 맑은 밝은 높은 고요 흰 긴`,
  countryStems: '미르 미리내 하늬 노을 윤슬 나린 아라 샛별 한별 해오름 새녘 별하 은가람 하람',
  province: '*누리',
  city: '*성 *마루',
};

/** The dialect of a volcanic island. */
export const ISLAND: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `바당 오름 한모 고내 다랑쉬 용눈 새별 따라비 거문 노꼬메 물찻 사라 도두 모슬 가파 비양 애월
    하귀 곽지 귀덕 금능 차귀 사계 예래 위미 토산 온평 종달 세화 월정 김녕 조천 와흘 선흘 송당
    덕천 수망 납읍 산방 군메 빌레 머체 너븐 고른 돔박 폭낭 숨비 테우 올레 아라 물영 아부 도너
    바리 새미 영아리`,
  countryStems: '탐모라 섭라 영주 아라 바당 사라 모슬 이어 가라 한모 다랑 고을나',
  country: '*국',
  commandery: '*군',
  city: '*성 *목',
  town: '* *진 *장 *거리',
  village: '*리 *가름 *동네 *드르 *왓 *골 *빌레 *머들 *터 *굴 *케 *마을',
  harbor: '*개 *코지 *포 *여',
  ford: '*내 *나루 *도',
  oasis: '*물 *세미',
  hill: '*오름 *메 *동산',
  forest: '*곶 *자왈 *숲',
};

/** After the names of the early kingdoms of the south. */
export const OLD_SOUTH: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `사로 서라 달구 비사 소부 고마 다라 모량 압독 골벌 이서 감문 사벌 거타 안라 반로 미오 낙노
    벽비 건마 목지 월지 신운 초리 노람 막로 여래 아림 사반 감해 만로 고랍 임소 해미 다물 가락
    가슬 하슬 아슬 미다 고타 나을 알천 소벌 모라 탁순 다벌 우진 야로 고릉 비화 가실 두량`,
  countryStems: '사로 서라 비사 고마 다라 안라 반로 건마 목지 월지 신운 노람 아림 다물',
  country: '*국 *가야 *한',
  province: '*주',
  commandery: '*군',
  city: '*벌 *부리 *성',
  town: '* *벌 *부리 *기 *화',
  village: '*촌 *실 *불 *지 *리 *모라 *골 *들 *부곡 *향 *말 *밭',
};

/** After the names of the early kingdoms of the north. */
export const OLD_NORTH: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `미추 매소 동비 달을 모을 구을 나생 내혜 노음 도랍 마홀 모치 부소 소물 수을 아단 어을 요은
    우차 을아 이진 제차 파해 졸본 흘승 환나 연나 관나 비류 개마 갈사 해모 가섭 환도 오녀 안시
    백암 오골 비사 소노 절노 순노 계루 양맥 옥저 동예 불내 해란 송양 다물 모둔`,
  countryStems: '졸본 환나 연나 비류 개마 계루 갈사 해란 해모 가섭 미추 아단 흘승 부소',
  country: '*국 *려 *부여',
  province: '*부',
  commandery: '*군',
  city: '*홀 *달 *성',
  town: '*홀 *달 *구루 *노',
  village: '*매 *단 *골 *곡 *내 *촌 *둔 *파의 *벌 *리 *터 *실',
  hill: '*달 *재 *고개',
};

/** The speech of riders from the northern grasslands, as Korean records spell it. */
export const RIDER: Lexicon = {
  ...COMMON_PATTERNS,
  stems: `알탄 바얀 나란 사란 차간 울란 보르 테무 메르겐 에르덴 오르도 아르슬 토곤 바투 오도리 올량
    여허 우라 나단 일란 아민 수러 아이신 무크 사할 송가 후룬 두만 타스 카라 소론 솔롱 키탄 우란
    투란 사얀 타미르 셀렝 오논 케룰 톨라 항가 달란 모린 부르칸 예케 하르 아무르 다얀 다구르
    부이르 이르긴 하탄 우량카 호이파`,
  countryStems: '알탄 바얀 나란 사란 차간 울란 메르겐 에르덴 아이신 후룬 솔롱 사얀 타미르 부르칸',
  country: '*_칸국 *_연맹',
  province: '*부',
  commandery: '*기',
  city: '*성 *호톤',
  town: '* *영 *역참 *장',
  village: '*둔 *아일 *막 *촌 *벌 *들 *터 *채 *골 *목 *오보 *울',
};
